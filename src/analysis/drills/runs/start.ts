import { cross, deviation, least, range } from 'd3-array';
import type { Point } from '../../contract';
import { frameIndices } from '../../frames/select';
import type { Plane } from '../../frames/types';
import { clamp, distance, lerp } from '../../maths/geometry';
import { cameraShiftFrom } from '../../tracking/cameraShift';
import { changeBetween, withoutRepeats } from '../../tracking/repeats';
import type { DrillContext } from '../types';
import { type Body, bodyIn, cropAround } from './body';
import type { Course } from './course';
import { follow } from './follow';
import { between, type Leg, passingSec } from './legs';
import type { Travel } from './onset';
import { type Grid, gridOver, readView, unlikeness, type View } from './view';

const START_HZ = 60;
/** Fine enough to see a few millimetres of travel, once a whole trunk is averaged. */
const CELLS_PER_M = 56;
/** The view reaches this far behind and ahead of the set position, and at least this high. */
const VIEW_M = 1.1;
const VIEW_TOP_M = 2;
/** The survey's start is rough, so frames are read from this long before it, and the pose a little before it. */
const LEAD_IN_SEC = 1;
const SET_BEFORE_SEC = 0.15;
/** Travel is followed this far; by the second distance the trunk's place is empty. */
const FOLLOW_M = 0.6;
const CLEAR_M = 1.15;
/** Half the width of the head and trunk with some margin, in body heights. */
const TRUNK_RADIUS = 0.13;
/** Levels by which a cell differs from the empty scene when the athlete is in it. */
const ATHLETE_DIFFERENCE = 24;
/** The scenery is looked for this far from where it was, and a shake under the second figure is only noise. */
const TREMOR_REACH_M = 0.06;
const MIN_TREMOR_M = 0.004;

export interface StartWatch {
  /** A moment just before the start, and where the hips were then. */
  setSec: number;
  hips: Point;
  /** Whether the pose model saw a person there. If not, the outline stood in. */
  posed: boolean;
  travel: Travel[];
}

type Spine = Pick<Body, 'head' | 'hips'>;

interface Look {
  timeSec: number;
  view: View;
}

const brightnessOf = ({ width, height }: Grid, [data]: View): Plane => ({ width, height, data });

function distanceToSpine(point: Point, { head, hips }: Spine): number {
  const along = (point.x - head.x) * (hips.x - head.x) + (point.y - head.y) * (hips.y - head.y);
  const share = clamp(along / distance(head, hips) ** 2, 0, 1);
  return distance(point, { x: lerp(head.x, hips.x, share), y: lerp(head.y, hips.y, share) });
}

/** The cells of the head and trunk: near the spine, and unlike the empty scene. */
function trunkCells(grid: Grid, set: View, empty: View, spine: Spine, radius: number): Point[] {
  return cross(range(grid.height), range(grid.width), (y, x) => ({ x, y })).filter(({ x, y }) => {
    const cell = y * grid.width + x;
    if (unlikeness(set, empty, cell) < ATHLETE_DIFFERENCE) return false;
    return distanceToSpine(grid.toPixel({ x: x + 0.5, y: y + 0.5 }), spine) < radius;
  });
}

/** How far the scenery slid sideways in each view, in cells, so that a trembling phone does not start the clock. */
function tremorIn(grid: Grid, views: View[], empty: View): number[] {
  const shiftIn = cameraShiftFrom(brightnessOf(grid, empty));
  const reach = Math.round(TREMOR_REACH_M * CELLS_PER_M);
  const shifts: number[] = [];
  for (let i = views.length - 1, around = { x: 0, y: 0 }; i >= 0; i--) {
    around = shiftIn(brightnessOf(grid, views[i]), { reach: { x: reach, y: reach }, around }).shift;
    shifts.unshift(around.x);
  }
  return (deviation(shifts) ?? 0) < MIN_TREMOR_M * CELLS_PER_M ? shifts.fill(0) : shifts;
}

/** The trunk's travel to the right, in metres, from the first look in which it is seen in its set shape. */
function travelOf(grid: Grid, looks: Look[], set: View, empty: View, cells: Point[]): Travel[] {
  const views = looks.map(({ view }) => view);
  const tremor = tremorIn(grid, views, empty);
  const places = follow({ ...grid, view: set, cells }, views);
  const travel = places.map(({ shift }, i) => ({
    timeSec: looks[i].timeSec,
    ahead: (shift.x - tremor[i]) / CELLS_PER_M,
    change: changeBetween(brightnessOf(grid, views[Math.max(0, i - 1)]), brightnessOf(grid, views[i])),
  }));
  const lastLost = places.slice(0, views.indexOf(set)).findLastIndex(({ found }) => !found);
  return withoutRepeats(travel.slice(lastLost + 1));
}

/** Every frame around a leg's start, and one more in which the athlete has left. */
function framesAround(times: readonly number[], leg: Leg): { watched: number[]; emptyIndex: number } {
  const [followedSec, clearSec] = [FOLLOW_M, CLEAR_M].map(
    (aheadM) => passingSec(leg, leg.from.alongM + leg.direction * aheadM) ?? leg.to.timeSec,
  );
  const fromSec = leg.from.timeSec - LEAD_IN_SEC;
  const emptyIndex = times.findIndex((timeSec) => timeSec >= clearSec);
  const watched = frameIndices({ times }, { fromSec, toSec: followedSec, maxHz: START_HZ });
  return { watched: watched.filter((index) => index < emptyIndex), emptyIndex };
}

/** Looks closely at the start of a leg, by a runner of a given height. */
export async function watchStart(
  { clip, people, onProgress }: DrillContext,
  course: Course,
  leg: Leg,
  heightM: number,
): Promise<StartWatch> {
  const { alongM, topM, timeSec: roughSec } = leg.from;
  const { watched, emptyIndex } = framesAround(clip.times, leg);
  const setIndex = least(watched, (index) => Math.abs(clip.times[index] - roughSec + SET_BEFORE_SEC)) ?? 0;
  const crop = cropAround(course, alongM, between(leg.path, roughSec - SET_BEFORE_SEC, roughSec));
  const box = course.boxOf(
    { alongM: alongM - VIEW_M, upM: 0 },
    { alongM: alongM + VIEW_M, upM: Math.max(VIEW_TOP_M, topM + TRUNK_RADIUS * heightM) },
  );
  const grid = gridOver(box, course.pixelsPerM, CELLS_PER_M);

  const looks: Look[] = [];
  let body: Body | undefined;
  for await (const { index, timeSec, picture } of clip.frames([...watched, emptyIndex])) {
    looks.push({ timeSec, view: readView(picture, grid) });
    onProgress(looks.length / (watched.length + 1));
    if (index === setIndex) body = await bodyIn(people, picture, crop);
  }

  const spine = body ?? {
    head: course.pixelOf({ alongM, upM: topM }),
    hips: course.pixelOf({ alongM, upM: topM / 2 }),
  };
  const [{ view: empty }] = looks.splice(-1);
  const set = looks[watched.indexOf(setIndex)];
  const cells = trunkCells(grid, set.view, empty, spine, TRUNK_RADIUS * heightM * course.pixelsPerM);
  const travel = travelOf(grid, looks, set.view, empty, cells).map(({ timeSec, ahead }) => ({
    timeSec,
    ahead: (leg.direction * course.direction * ahead) / heightM,
  }));
  return { setSec: set.timeSec, hips: spine.hips, posed: body !== undefined, travel };
}

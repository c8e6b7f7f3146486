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
/** The view reaches this far behind and ahead of the set position. */
const VIEW_M = 1.1;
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
/** The scenery is looked for this far from where it was, and a shift under the second figure is only noise. */
const TREMOR_REACH_M = 0.06;
const MIN_TREMOR_M = 0.008;

export interface StartWatch {
  /** The athlete in the set position. */
  body: Body;
  travel: Travel[];
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const along =
    ((point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y)) / distance(from, to) ** 2;
  const share = clamp(along, 0, 1);
  return distance(point, { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) });
}

const brightnessOf = (grid: Grid, [data]: View): Plane => ({ width: grid.width, height: grid.height, data });

/** The cells of the head and trunk: near the pose's spine, and unlike the empty scene. */
function trunkCells(grid: Grid, set: View, empty: View, { head, hips, height }: Body): Point[] {
  return cross(range(grid.height), range(grid.width), (y, x) => ({ x, y })).filter(({ x, y }) => {
    const cell = y * grid.width + x;
    if (unlikeness(set, cell, empty, cell) < ATHLETE_DIFFERENCE) return false;
    return distanceToSegment(grid.toPixel({ x: x + 0.5, y: y + 0.5 }), head, hips) < TRUNK_RADIUS * height;
  });
}

/** How far the scenery slid sideways in each view, in cells, so that a trembling phone does not start the clock. */
function tremorIn(grid: Grid, views: View[], empty: View): number[] {
  const shiftIn = cameraShiftFrom(brightnessOf(grid, empty));
  const reach = Math.round(TREMOR_REACH_M * CELLS_PER_M);
  let around = { x: 0, y: 0 };
  const shifts = views.reduceRight<number[]>((later, view) => {
    around = shiftIn(brightnessOf(grid, view), { reach: { x: reach, y: reach }, around }).shift;
    return [around.x, ...later];
  }, []);
  return (deviation(shifts) ?? 0) < (MIN_TREMOR_M * CELLS_PER_M) / 2 ? shifts.fill(0) : shifts;
}

/** Looks closely at the start of a leg. Undefined when the pose model sees nobody there. */
export async function watchStart(
  { clip, people, onProgress }: DrillContext,
  course: Course,
  leg: Leg,
  heightM: number,
): Promise<StartWatch | undefined> {
  const { from, to, direction, path } = leg;
  const [followedSec, clearSec] = [FOLLOW_M, CLEAR_M].map(
    (aheadM) => passingSec(leg, from.alongM + direction * aheadM) ?? to.timeSec,
  );
  const watched = frameIndices(clip, {
    fromSec: from.timeSec - LEAD_IN_SEC,
    toSec: followedSec,
    maxHz: START_HZ,
  });
  const [emptyIndex] = frameIndices(clip, { fromSec: clearSec }).filter((index) => !watched.includes(index));
  const setIndex = least(watched, (index) => Math.abs(clip.times[index] - from.timeSec + SET_BEFORE_SEC));
  const outlines = between(path, from.timeSec - SET_BEFORE_SEC, from.timeSec);
  const box = course.boxOf(
    { alongM: from.alongM - VIEW_M, upM: 0 },
    { alongM: from.alongM + VIEW_M, upM: Math.max(2, from.topM + 0.3) },
  );
  const grid = gridOver(box, course.pixelsPerM, CELLS_PER_M);

  const seen: { timeSec: number; view: View; change: number }[] = [];
  let set: { view: View; body: Body } | undefined;
  for await (const { index, timeSec, picture } of clip.frames([...watched, emptyIndex])) {
    const view = readView(picture, grid);
    const before = seen.at(-1)?.view ?? view;
    seen.push({ timeSec, view, change: changeBetween(brightnessOf(grid, before), brightnessOf(grid, view)) });
    onProgress(seen.length / (watched.length + 1));
    if (index !== setIndex) continue;
    const rough = await bodyIn(people, picture, cropAround(course, from.alongM, outlines));
    if (!rough) return undefined;
    set = { view, body: (await bodyIn(people, picture, rough.nextCrop)) ?? rough };
  }
  if (!set) return undefined;

  const views = seen.map(({ view }) => view);
  const [empty] = views.splice(-1);
  const cells = trunkCells(grid, set.view, empty, set.body);
  const tremor = tremorIn(grid, views, empty);
  const travel = follow({ ...grid, view: set.view, cells }, views).map(({ x }, i) => ({
    timeSec: seen[i].timeSec,
    change: seen[i].change,
    ahead: (direction * course.direction * (x - tremor[i])) / CELLS_PER_M / heightM,
  }));
  return { body: set.body, travel: withoutRepeats(travel) };
}

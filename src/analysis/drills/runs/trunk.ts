import { deviation, median, pairs, range } from 'd3-array';
import type { Point } from '../../contract';
import type { Plane } from '../../frames/types';
import { clamp, distance, lerp } from '../../maths/geometry';
import { cameraShiftFrom } from '../../tracking/cameraShift';
import { changeBetween, withoutRepeats } from '../../tracking/repeats';
import { follow, type Subject } from './follow';
import type { Travel } from './onset';
import { type Grid, unlikeness, type View } from './view';

/** In body heights: half the width of the head and trunk with some margin, and the travel that bends them. */
const TRUNK_RADIUS = 0.13;
const RECUT_AFTER = 0.025;
/** A cell holds the athlete when it differs from the empty scene by these levels, and these times the usual noise. */
const ATHLETE_DIFFERENCE = { levels: 24, noises: 2.5 };
/** With less than this share of its cells in view, the trunk is out of frame or hidden. */
const MIN_SEEN_SHARE = 0.4;
/** How far the scenery is looked for from frame to frame, in body heights, and the share of it that must agree. */
const TREMOR_REACH = 0.03;
const MIN_AGREEMENT = 0.2;

export interface Look {
  timeSec: number;
  view: View;
}

/** The frames around a start. */
export interface StartFrames {
  grid: Grid;
  cellsPerHeight: number;
  looks: Look[];
  /** The look just before the start, and the ends of the athlete's spine in it, in cells. */
  setAt: number;
  spine: [Point, Point];
  /** The same place once the athlete has left. */
  empty: View;
}

const brightnessOf = ({ width, height }: Grid, [data]: View): Plane => ({ width, height, data });

function distanceToSegment(point: Point, [from, to]: [Point, Point]): number {
  const along = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  const share = clamp(along / distance(from, to) ** 2, 0, 1);
  return distance(point, { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) });
}

/** The head and trunk: cells near the spine that are unlike the empty scene. */
function trunkIn({
  grid: { width, height },
  cellsPerHeight,
  looks,
  setAt,
  spine,
  empty,
}: StartFrames): Subject {
  const noise =
    median(range(0, width * height, 5), (cell) => unlikeness(looks[setAt].view, empty, cell)) ?? 0;
  const threshold = Math.max(ATHLETE_DIFFERENCE.levels, ATHLETE_DIFFERENCE.noises * noise);
  function cellsIn(view: View, shift: Point): Point[] {
    const cells: Point[] = [];
    for (let cell = 0; cell < width * height; cell++) {
      if (unlikeness(view, empty, cell) < threshold) continue;
      const [x, y] = [cell % width, Math.floor(cell / width)];
      const whenSet = { x: x + 0.5 - shift.x, y: y + 0.5 - shift.y };
      if (distanceToSegment(whenSet, spine) < TRUNK_RADIUS * cellsPerHeight) cells.push({ x, y });
    }
    return cells;
  }
  return { width, height, cellsIn, recutAfter: RECUT_AFTER * cellsPerHeight };
}

/** How far the scenery slid sideways in each look, in cells. */
function tremorIn({ grid, cellsPerHeight, looks, empty }: StartFrames): number[] {
  const shiftIn = cameraShiftFrom(brightnessOf(grid, empty));
  const reach = Math.round(TREMOR_REACH * cellsPerHeight);
  const shifts: number[] = [];
  for (let i = looks.length - 1, around = { x: 0, y: 0 }; i >= 0; i--) {
    const { shift, agreement } = shiftIn(brightnessOf(grid, looks[i].view), {
      reach: { x: reach, y: reach },
      around,
    });
    if (agreement >= MIN_AGREEMENT) around = shift;
    shifts.unshift(around.x);
  }
  return shifts;
}

/** Takes out a trembling phone's share of the shifts, unless that adds more noise to the hold than it removes. */
function steadied(shifts: number[], frames: StartFrames): number[] {
  const jitterOf = (some: number[]): number =>
    deviation(pairs(some.slice(0, frames.setAt), (before, after) => after - before)) ?? 0;
  const corrected = tremorIn(frames).map((tremor, i) => shifts[i] - tremor);
  return jitterOf(corrected) < jitterOf(shifts) ? corrected : shifts;
}

/** The trunk's travel to the right, in body heights, from as far back as it can be followed. */
export function trunkTravel(frames: StartFrames): Travel[] {
  const { grid, cellsPerHeight, looks, setAt } = frames;
  const views = looks.map(({ view }) => view);
  const trunk = trunkIn(frames);
  const before = follow(trunk, views.slice(0, setAt + 1).reverse())
    .reverse()
    .slice(0, -1);
  const places = [...before, ...follow(trunk, views.slice(setAt))];
  const sizes = places.map(({ shift }, i) => trunk.cellsIn(views[i], shift).length);
  const minSize = MIN_SEEN_SHARE * Math.max(...sizes.slice(setAt));
  const lastLost = places.findLastIndex(({ found }, i) => i <= setAt && !(found && sizes[i] > minSize));

  const shifts = steadied(
    places.map(({ shift }) => shift.x),
    frames,
  );
  const travel = shifts.map((shift, i) => ({
    timeSec: looks[i].timeSec,
    ahead: shift / cellsPerHeight,
    change: changeBetween(brightnessOf(grid, views[Math.max(0, i - 1)]), brightnessOf(grid, views[i])),
  }));
  return withoutRepeats(travel.slice(lastLost + 1));
}

import { deviation } from 'd3-array';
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
/** Levels by which a cell differs from the empty scene when the athlete is in it. */
const ATHLETE_DIFFERENCE = 24;
/** In body heights: how far the scenery is looked for from frame to frame, and the shake that is only noise. */
const TREMOR_REACH = 0.03;
const MIN_TREMOR = 0.0025;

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
function trunkIn({ grid: { width, height }, cellsPerHeight, spine, empty }: StartFrames): Subject {
  function cellsIn(view: View, shift: Point): Point[] {
    const cells: Point[] = [];
    for (let cell = 0; cell < width * height; cell++) {
      if (unlikeness(view, empty, cell) < ATHLETE_DIFFERENCE) continue;
      const [x, y] = [cell % width, Math.floor(cell / width)];
      const whenSet = { x: x + 0.5 - shift.x, y: y + 0.5 - shift.y };
      if (distanceToSegment(whenSet, spine) < TRUNK_RADIUS * cellsPerHeight) cells.push({ x, y });
    }
    return cells;
  }
  return { width, height, cellsIn, recutAfter: RECUT_AFTER * cellsPerHeight };
}

/** How far the scenery slid sideways in each look, in cells, so that a trembling phone does not start the clock. */
function tremorIn({ grid, cellsPerHeight, looks, empty }: StartFrames): number[] {
  const shiftIn = cameraShiftFrom(brightnessOf(grid, empty));
  const reach = Math.round(TREMOR_REACH * cellsPerHeight);
  const shifts: number[] = [];
  for (let i = looks.length - 1, around = { x: 0, y: 0 }; i >= 0; i--) {
    around = shiftIn(brightnessOf(grid, looks[i].view), { reach: { x: reach, y: reach }, around }).shift;
    shifts.unshift(around.x);
  }
  return (deviation(shifts) ?? 0) < MIN_TREMOR * cellsPerHeight ? shifts.fill(0) : shifts;
}

/** The trunk's travel to the right, in body heights, from as far back as it can be followed. */
export function trunkTravel(frames: StartFrames): Travel[] {
  const { grid, cellsPerHeight, looks, setAt } = frames;
  const views = looks.map(({ view }) => view);
  const trunk = trunkIn(frames);
  const before = follow(trunk, views.slice(0, setAt + 1).reverse())
    .reverse()
    .slice(0, -1);
  const tremor = tremorIn(frames);
  const travel = [...before, ...follow(trunk, views.slice(setAt))].map(({ shift }, i) => ({
    timeSec: looks[i].timeSec,
    ahead: (shift.x - tremor[i]) / cellsPerHeight,
    change: changeBetween(brightnessOf(grid, views[Math.max(0, i - 1)]), brightnessOf(grid, views[i])),
  }));
  return withoutRepeats(travel.slice(before.findLastIndex(({ found }) => !found) + 1));
}

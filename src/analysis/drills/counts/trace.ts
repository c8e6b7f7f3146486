import { bisector } from 'd3-array';
import type { Point } from '../../contract';
import { type Stance, stanceAt } from './athlete';

/** In ball widths a second squared, for a ball 23 cm wide: between a football and a basketball. */
export const GRAVITY = 9.81 / 0.23;

/** The ball in one frame, in upright pixels. */
export interface BallFix extends Point {
  timeSec: number;
  width: number;
}

/** The ball at one moment. Lengths are in ball widths, and up is positive. */
export interface Moment {
  timeSec: number;
  /** Of the ball's underside above the athlete's soles. As good as the pose, so good to about half a width. */
  height: number;
  /** From an arbitrary zero. Smooth, because it owes nothing to the pose. */
  rise: number;
  /** From the athlete's hips, to either side. */
  aside: number;
}

export function traceOf(fixes: BallFix[], stances: Stance[]): Moment[] {
  let rise = 0;
  return fixes.flatMap(({ timeSec, x, y, width }, index) => {
    rise += ((fixes[index - 1]?.y ?? y) - y) / width;
    const stance = stanceAt(stances, timeSec);
    if (!stance) return [];
    return {
      timeSec,
      rise,
      height: (stance.floorY - y) / width - 0.5,
      aside: Math.abs(x - stance.x) / width,
    };
  });
}

const byTime = bisector((moment: Moment) => moment.timeSec);

/** Both ends included. */
export const momentsBetween = (trace: Moment[], fromSec: number, toSec: number): Moment[] =>
  trace.slice(byTime.left(trace, fromSec), byTime.right(trace, toSec));

/** Splits a trace wherever the ball goes unseen for longer than this. */
export function unbrokenRuns<One extends { timeSec: number }>(trace: One[], maxGapSec: number): One[][] {
  const runs: One[][] = [];
  trace.forEach((moment, index) => {
    if (index === 0 || moment.timeSec - trace[index - 1].timeSec > maxGapSec) runs.push([]);
    runs[runs.length - 1].push(moment);
  });
  return runs;
}

import { median } from 'd3-array';
import type { Point } from '../../contract';
import { during, spanAround, valueAt } from '../../maths/series';
import type { Stance } from '../../vision/athlete/track';

/** In ball widths a second squared, for a ball 23 cm wide: between a football and a basketball. */
export const GRAVITY = 9.81 / 0.23;

/** Bending shortens the athlete for less than this each way, and walking off for longer. */
const SIZING_SEC = 4;

/** The ball in one frame, in upright pixels. */
export interface BallFix extends Point {
  timeSec: number;
  width: number;
  /** Log odds, from its looks alone, that it is the ball. */
  odds: number;
}

/** The ball at one moment. Lengths are in ball widths, and up is positive. */
export interface Moment extends Pick<BallFix, 'timeSec' | 'odds'> {
  /** Of the ball's underside above the athlete's soles. As good as the pose, so good to about half a width. */
  height: number;
  /** From an arbitrary zero. Smooth, because it owes nothing to the pose. */
  rise: number;
  /** From the athlete's hips, to either side. */
  aside: number;
}

export function traceOf(fixes: readonly BallFix[], stances: readonly Stance[]): Moment[] {
  // Any one pose is rough, and the ball is sized by it.
  const steady = stances.map(({ timeSec }, i) => ({
    timeSec,
    floorY: median(stances.slice(Math.max(0, i - 1), i + 2), ({ floorY }) => floorY) ?? 0,
    width: median(during(fixes, spanAround(timeSec, SIZING_SEC)), ({ width }) => width) ?? fixes[0]?.width,
  }));
  let rise = 0;
  return fixes.map(({ timeSec, x, y, odds }, index) => {
    const width = valueAt(steady, timeSec, (one) => one.width);
    rise += ((fixes[index - 1]?.y ?? y) - y) / width;
    const height = (valueAt(steady, timeSec, ({ floorY }) => floorY) - y) / width - 0.5;
    return {
      timeSec,
      odds,
      rise,
      height,
      aside: Math.abs(x - valueAt(stances, timeSec, (one) => one.x)) / width,
    };
  });
}

import fc from 'fast-check';
import type { Play } from '@/analysis/drills/counts/followBall';
import type { BallScript } from './ballScript';
import { steadyTimes } from './paintedClip';

const BALL_WIDTH = 0.23;
/** In ball widths, as measured on real clips. */
const TRACKING_JITTER = 0.07;

export interface Filming {
  fps?: number;
  seed?: number;
  /** In ball widths: how far the pose misplaces the floor. */
  floorError?: number;
  /** The ball's true width over the tracker's estimate. */
  sizeError?: number;
  isHidden?: (timeSec: number) => boolean;
  /** In pixels of a 720-pixel frame. */
  floorY?: number;
}

/** What the tracker would report of a script, without painting or decoding anything. */
export function scriptedPlay(script: BallScript, filming: Filming = {}): Play {
  const { fps = 30, seed = 1, floorError = 0, sizeError = 1, isHidden, floorY = 650 } = filming;
  const times = steadyTimes(script.nowSec, fps);
  const jitter = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), { seed, numRuns: times.length });
  const trace = times.flatMap((timeSec, index) => {
    const { x, y } = script.at(timeSec);
    const rise = (sizeError * y) / BALL_WIDTH + (TRACKING_JITTER * jitter[index]) / 100;
    return isHidden?.(timeSec)
      ? []
      : { timeSec, rise, height: rise + floorError, aside: Math.abs(x) / BALL_WIDTH };
  });
  const stances = steadyTimes(script.nowSec, 1).map((timeSec) => ({
    timeSec,
    x: 640,
    floorY,
    height: 500,
  }));
  return { trace, stances, frameHeight: 720, startSec: 0, endSec: script.nowSec };
}

/** Ordinary differences between one filming and the next, with the floor misplaced by up to this many ball widths. */
export const filmingsWithin = (floorError: number) =>
  fc.record({
    fps: fc.constantFrom(24, 25, 30),
    seed: fc.nat(),
    floorError: fc.integer({ min: -10, max: 10 }).map((tenths) => (floorError * tenths) / 10),
    sizeError: fc.integer({ min: 88, max: 112 }).map((hundredths) => hundredths / 100),
  });

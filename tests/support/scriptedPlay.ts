import fc from 'fast-check';
import type { Play } from '@/analysis/drills/counts/followBall';
import { ALL_TIME, sharedSec } from '@/analysis/maths/series';
import { evidenceOfTrouble, type Trouble } from '@/analysis/vision/watch/troubles';
import type { BallScript } from './ballScript';
import { steadyTimes } from './paintedClip';

const BALL_WIDTH = 0.23;
const HIP_HEIGHT = 0.92;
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
  /** The ball is hidden while the view is blocked or stalled. */
  trouble?: Trouble;
}

/** What the tracker would report of a script, without painting or decoding anything. */
export function scriptedPlay(script: BallScript, filming: Filming = {}): Play {
  const { fps = 30, seed = 1, floorError = 0, sizeError = 1, isHidden, floorY = 650, trouble } = filming;
  const times = steadyTimes(script.nowSec, fps);
  const jitter = fc.sample(fc.noBias(fc.integer({ min: -100, max: 100 })), { seed, numRuns: times.length });
  const trace = times.flatMap((timeSec, index) => {
    const { x, y } = script.at(timeSec);
    const rise = (sizeError * y) / BALL_WIDTH + (TRACKING_JITTER * jitter[index]) / 100;
    const isCovered =
      trouble && trouble.kind !== 'shaken' && timeSec > trouble.fromSec && timeSec < trouble.toSec;
    return isCovered || isHidden?.(timeSec)
      ? []
      : { timeSec, odds: 3, rise, height: rise + floorError, aside: Math.abs(x) / BALL_WIDTH };
  });
  const stances = steadyTimes(script.nowSec, 1).map((timeSec) => ({
    timeSec,
    x: 640,
    floorY,
    height: 500,
  }));
  const troubles = (span = ALL_TIME) => (trouble && sharedSec(trouble, span) >= 0 ? [trouble] : []);
  const evidenceAt: Play['log']['evidenceAt'] = (spans, levels = {}) =>
    spans
      .flatMap(troubles)
      .flatMap(({ kind }) => (levels[kind] === 'high' ? [] : evidenceOfTrouble(kind, 'low')));
  const reachAt = async (timesSec: number[]) =>
    [...timesSec]
      .sort((a, b) => a - b)
      .map((timeSec) => {
        const { y, move } = script.at(timeSec);
        const isTapped = script.handTapsSec.some((tapSec) => Math.abs(tapSec - timeSec) < 0.1);
        const aboveHips = (y - HIP_HEIGHT) / BALL_WIDTH + 0.5;
        return { timeSec, over: move.by === 'hand' ? 0.2 : 1.5, under: isTapped ? 0.2 : 1.5, aboveHips };
      });
  const log = { troubles, evidenceAt };
  return { trace, otherTrace: [], stances, frameHeight: 720, fromSec: 0, toSec: script.nowSec, log, reachAt };
}

/** Ordinary differences between one filming and the next, with the floor misplaced by up to this many ball widths. */
export const filmingsWithin = (floorError: number) =>
  fc.record({
    fps: fc.constantFrom(24, 25, 30),
    seed: fc.nat(),
    floorError: fc.integer({ min: -10, max: 10 }).map((tenths) => (floorError * tenths) / 10),
    sizeError: fc.integer({ min: 88, max: 112 }).map((hundredths) => hundredths / 100),
  });

import { bisector, max, median } from 'd3-array';
import type { Point } from '../../contract';
import type { Box } from '../../frames/types';
import { centreOf, distance, lerp, midpoint } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import type { Pose } from '../../models/types';

/** Where the athlete is at one moment, in upright pixels. */
export interface Stance {
  timeSec: number;
  /** Halfway between the hips. */
  x: number;
  /** The sole of the lower foot. */
  floorY: number;
  /** As if standing straight. */
  height: number;
  /** Between sightings of a moving athlete: how far to either side of `x` they may really be. */
  leeway?: number;
}

/** Shoulder to ankle, as a share of standing height. */
const TRUNK_AND_LEG_SHARE = 0.76;
/** Someone on the move with a ball is bent to about this share of their height. */
const MOVING_HEIGHT_SHARE = 0.93;
/** Heel and toe landmarks sit this many body heights above the sole. */
const SOLE_DEPTH = 0.01;
/** An athlete unseen for longer than this is not assumed to be between the two sightings. */
const MAX_UNSEEN_SEC = 2;
/** Bending shortens limbs in the picture for a moment; walking away shortens them for longer than this. */
const HEIGHT_WINDOW_SEC = 0.8;

export function stanceOf({ landmarks }: Pose, timeSec: number): Stance {
  const at = (joint: keyof typeof JOINT): Point => landmarks[JOINT[joint]];
  const hips = midpoint(at('leftHip'), at('rightHip'));
  const trunk = distance(hips, midpoint(at('leftShoulder'), at('rightShoulder')));
  const leg = (side: 'left' | 'right'): number =>
    distance(at(`${side}Hip`), at(`${side}Knee`)) + distance(at(`${side}Knee`), at(`${side}Ankle`));
  const height = (trunk + Math.max(leg('left'), leg('right'))) / TRUNK_AND_LEG_SHARE;
  const lowest = max([at('leftHeel'), at('rightHeel'), at('leftToe'), at('rightToe')], ({ y }) => y) ?? 0;
  return { timeSec, x: hips.x, floorY: lowest + SOLE_DEPTH * height, height };
}

export const stanceOfBox = (person: Box, timeSec: number): Stance => ({
  timeSec,
  x: centreOf(person).x,
  floorY: person.y + person.height,
  height: person.height / MOVING_HEIGHT_SHARE,
});

const byTime = bisector((stance: Stance) => stance.timeSec);

export function stancesWithin(stances: Stance[], timeSec: number, reachSec: number): Stance[] {
  return stances.slice(byTime.left(stances, timeSec - reachSec), byTime.right(stances, timeSec + reachSec));
}

export function withSteadyHeight(stances: Stance[]): Stance[] {
  return stances.map((stance) => ({
    ...stance,
    height: median(stancesWithin(stances, stance.timeSec, HEIGHT_WINDOW_SEC), ({ height }) => height) ?? 0,
  }));
}

/** Interpolates between sightings. Undefined while the athlete is out of view. */
export function stanceAt(stances: Stance[], timeSec: number): Stance | undefined {
  const next = byTime.right(stances, timeSec);
  const [before, after] = [stances[next - 1], stances[next]];
  if (!before || !after || after.timeSec - before.timeSec > MAX_UNSEEN_SEC) {
    const near = [before, after].find((one) => one && Math.abs(one.timeSec - timeSec) <= MAX_UNSEEN_SEC / 2);
    return near && { ...near, timeSec };
  }
  const share = (timeSec - before.timeSec) / (after.timeSec - before.timeSec);
  const between = (key: 'x' | 'floorY' | 'height'): number => lerp(before[key], after[key], share);
  return {
    timeSec,
    x: between('x'),
    floorY: between('floorY'),
    height: between('height'),
    leeway: Math.abs(after.x - before.x) * Math.min(share, 1 - share),
  };
}

import { bisector, median } from 'd3-array';
import type { Box } from '../../frames/types';
import { centreOf, lerp } from '../../maths/geometry';
import type { Body } from './body';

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

/** Someone on the move is bent to about this share of their height. */
const MOVING_HEIGHT_SHARE = 0.93;
/** In body heights: an outline's width, with the arms in. */
const OUTLINE_WIDTH = 0.3;
/** An athlete unseen for longer than this is not assumed to be between the two sightings. */
const MAX_UNSEEN_SEC = 2;
/** Bending shortens limbs in the picture for a moment; walking away shortens them for longer than this. */
const HEIGHT_WINDOW_SEC = 0.8;

export const stanceOf = ({ hips, sole, height }: Body, timeSec: number): Stance => ({
  timeSec,
  x: hips.x,
  floorY: sole.y,
  height,
});

export const stanceOfBox = (person: Box, timeSec: number): Stance => ({
  timeSec,
  x: centreOf(person).x,
  floorY: person.y + person.height,
  height: person.height / MOVING_HEIGHT_SHARE,
});

/** About the box that the detector would draw. */
export function outlineOf({ x, floorY, height }: Omit<Stance, 'timeSec'>): Box {
  const width = OUTLINE_WIDTH * height;
  return { x: x - width / 2, y: floorY - height, width, height };
}

const byTime = bisector((stance: Stance) => stance.timeSec);

export function stancesWithin(stances: readonly Stance[], timeSec: number, reachSec: number): Stance[] {
  return stances.slice(byTime.left(stances, timeSec - reachSec), byTime.right(stances, timeSec + reachSec));
}

export function withSteadyHeight(stances: readonly Stance[]): Stance[] {
  return stances.map((stance) => ({
    ...stance,
    height: median(stancesWithin(stances, stance.timeSec, HEIGHT_WINDOW_SEC), ({ height }) => height) ?? 0,
  }));
}

/** Interpolates between sightings. Undefined while the athlete is out of view. */
export function stanceAt(stances: readonly Stance[], timeSec: number): Stance | undefined {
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

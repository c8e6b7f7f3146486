import type { Box, Clip, Size } from './types';

export interface FrameChoice {
  fromSec?: number;
  toSec?: number;
  maxHz?: number;
}

/** Lets through a frame that is a little early, so that a jittery 30 fps clip keeps every frame at 30 Hz. */
const SPACING_SLACK = 0.25;

/** The frames within a span (both ends included), thinned to about `maxHz`. */
export function frameIndices(clip: Pick<Clip, 'times'>, choice: FrameChoice = {}): number[] {
  const { fromSec = -Infinity, toSec = Infinity, maxHz = Infinity } = choice;
  const spacingSec = 1 / maxHz;
  const indices: number[] = [];
  let dueSec = -Infinity;
  clip.times.forEach((timeSec, index) => {
    if (timeSec < fromSec || timeSec > toSec || timeSec < dueSec - SPACING_SLACK * spacingSec) return;
    indices.push(index);
    // Keeping to a grid holds the rate; after a gap, the grid starts again.
    dueSec = (timeSec - dueSec < spacingSec / 2 ? dueSec : timeSec) + spacingSec;
  });
  return indices;
}

export const wholeFrame = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

/** The same shape, in whole pixels, with this longest side. */
export function sizeWithin({ width, height }: Size, longestSide: number): Size {
  const scale = longestSide / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

import type { Box, Clip, Size } from './types';

export interface FrameChoice {
  fromSec?: number;
  toSec?: number;
  maxHz?: number;
}

/** Lets through a frame that is a little early, so that a jittery 30 fps clip keeps every frame at 30 Hz. */
const SPACING_SLACK = 0.25;

/** Is told each moment in turn, and says which to take so as to keep to about `maxHz`. */
export function keepsPace(maxHz: number): (timeSec: number) => boolean {
  const spacingSec = 1 / maxHz;
  let dueSec = -Infinity;
  return (timeSec) => {
    if (timeSec < dueSec - SPACING_SLACK * spacingSec) return false;
    // Keeping to a grid holds the rate; after a gap, the grid starts again.
    dueSec = (timeSec - dueSec < spacingSec / 2 ? dueSec : timeSec) + spacingSec;
    return true;
  };
}

/** The frames within a span (both ends included), thinned to about `maxHz`. */
export function frameIndices(clip: Pick<Clip, 'times'>, choice: FrameChoice = {}): number[] {
  const { fromSec = -Infinity, toSec = Infinity, maxHz = Infinity } = choice;
  const isDue = keepsPace(maxHz);
  return clip.times.flatMap((timeSec, index) =>
    timeSec >= fromSec && timeSec <= toSec && isDue(timeSec) ? [index] : [],
  );
}

export const wholeFrame = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });

/** The same shape, in whole pixels, with this longest side. */
export function sizeWithin({ width, height }: Size, longestSide: number): Size {
  const scale = longestSide / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

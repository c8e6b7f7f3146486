import { max } from 'd3-array';
import type { Plane } from '../frames/types';

/** Re-encoding a doubled frame changes pixels by less than this many grey levels. */
const CODEC_NOISE = 6;
/** A doubled frame changes far less than the real frames on both sides of it; slowing down is gentler. */
const REPEAT_SHARE = 0.15;
/** No camera delivers under 20 fps in usable light, so a real frame lies within this of a doubled one. */
const REAL_FRAME_WITHIN_SEC = 1 / 20;

/** How much changed between two planes of one size, beyond what a codec adds. */
export function changeBetween({ data: before }: Plane, { data: after }: Plane): number {
  let change = 0;
  for (let i = 0; i < after.length; i++) change += Math.max(0, Math.abs(after[i] - before[i]) - CODEC_NOISE);
  return change / after.length;
}

/**
 * Drops frames that only repeat the one before, as when a 60 fps file holds 30 fps video. Each frame carries
 * its `changeBetween` from the previous one. Still scenes are kept whole, since nothing is lost there.
 */
export function withoutRepeats<Frame extends { timeSec: number; change: number }>(frames: Frame[]): Frame[] {
  function busiestBeside(index: number, step: 1 | -1): number {
    const near: number[] = [];
    for (let i = index + step; frames[i]; i += step) {
      if (near.length > 0 && Math.abs(frames[i].timeSec - frames[index].timeSec) > REAL_FRAME_WITHIN_SEC)
        break;
      near.push(frames[i].change);
    }
    return max(near) ?? 0;
  }
  return frames.filter(
    ({ change }, index) =>
      change >= REPEAT_SHARE * Math.min(busiestBeside(index, -1), busiestBeside(index, 1)),
  );
}

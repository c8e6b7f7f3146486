import { clamp } from '@/analysis/maths/geometry';
import { formatClipTime } from '@/lib/formatMoment';

/** For a failed attempt, and for results of the first release. Phones film at about this rate. */
export const USUAL_FRAME_SEC = 1 / 30;

export interface Frames {
  frameSec: number;
  /** Infinity while the player does not know. */
  durationSec: number;
}

/** The time of the frame nearest to `atSec`, or of the one that is `steps` on from it. */
export function frameNear(atSec: number, { frameSec, durationSec }: Frames, steps = 0): number {
  const last = Math.max(0, Math.round(durationSec / frameSec) - 1);
  return clamp(Math.round(atSec / frameSec) + steps, 0, last) * frameSec;
}

/** Where to seek for a frame. At its very start, a player's rounding can show the one before. */
export function seekTimeFor(frameStartSec: number, frameSec: number): number {
  return frameStartSec + frameSec / 2;
}

/** "1:05.37". */
export function formatFrameTime(seconds: number): string {
  const hundredths = Math.round(seconds * 100);
  return `${formatClipTime(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
}

const MB = 1_000_000;

export const MIN_FREE_BYTES = 200 * MB;
/** A recording is stopped with this much left, so that the result can be saved and the phone still works. */
const RESERVED_BYTES = 100 * MB;
/** Enough for a sharp ball at 720p. Ten minutes take 375 MB. */
export const VIDEO_BITS_PER_SEC = 5_000_000;
/** Encoders overshoot their target in busy scenes. */
const OVERSHOOT = 1.2;
/** Android reads the size limit as a 32-bit integer. */
const LARGEST_CLIP_BYTES = 2000 * MB;

export interface Allowance {
  maxSec: number;
  /** A backstop for the camera. It is set beyond the reserve, so that the app normally stops first. */
  maxBytes: number;
}

/** How much may be recorded, or null when recording is blocked. Unknown free space blocks nothing. */
export function recordingAllowance(maxClipSec: number, freeBytes: number | null): Allowance | null {
  const free = freeBytes ?? Infinity;
  if (free < MIN_FREE_BYTES) return null;
  const secondsThatFit = Math.floor((free - RESERVED_BYTES) / ((VIDEO_BITS_PER_SEC / 8) * OVERSHOOT));
  return {
    maxSec: Math.min(maxClipSec, secondsThatFit),
    maxBytes: Math.floor(Math.min(free - RESERVED_BYTES / 2, LARGEST_CLIP_BYTES)),
  };
}

export function isDiskNearlyFull(freeBytes: number | null): boolean {
  return freeBytes !== null && freeBytes < RESERVED_BYTES;
}

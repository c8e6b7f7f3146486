// A still scene and a frozen picture look alike. Only the movement on each side tells them apart.
import { distance } from '../../maths/geometry';
import type { FrameHealth } from './health';

/** In the dimmest light a camera still gives a frame more often than this. */
export const STALL_SEC = 0.11;
/** Long enough to hold two real frames of any usable video. */
export const LOOK_AHEAD_SEC = 0.15;
/** A repeat changes by under this share of what the real frames beside it do. No body stops or starts that fast. */
const REPEAT_SHARE = 0.15;
/** A share of the longer side. A view that slid further is a new picture, however little change steadying leaves. */
const SLID_SHARE = 0.0005;
/** A sensor's grain is new in every frame. A repeat has under this share of it, or only the levels that a codec adds. */
const REPEAT_GRAIN = { share: 0.5, levels: 3 };
/** A far athlete who sets off changes the picture by more than this. */
const MOVEMENT = 0.01;
/** A codec that catches up with a slow drift makes smaller leaps than this, and a lost start a larger one. */
const LEAP_CHANGE = 0.04;
/** A picture that rests for longer than this was at rest. */
const LONGEST_FREEZE_SEC = 1;
/**
 * Movement from rest gathers speed, but after a freeze the first step spans all the lost time. This is that step over
 * the next ones: where the picture had stopped dead, and where it had been at rest.
 */
const LEAP = { afterDeadStop: 0.9, afterRest: 1.1 };

/** The largest change in the frames that follow one, in a direction: within half the look ahead, or up to the next real frame. */
function changeBeyond(frames: readonly FrameHealth[], from: number, step: 1 | -1): number {
  let most = frames[from + step]?.change ?? 0;
  const reachSec = (): number => (most < MOVEMENT ? STALL_SEC : LOOK_AHEAD_SEC / 2);
  for (let i = from + step; Math.abs(frames[i]?.timeSec - frames[from].timeSec) <= reachSec(); i += step) {
    most = Math.max(most, frames[i].change);
  }
  return most;
}

/** How much movement goes on from a frame. A key frame or a light switched on is one change alone, and is none. */
const movementFrom = (frames: readonly FrameHealth[], from: number, step: 1 | -1): number =>
  Math.min(frames[from].change, changeBeyond(frames, from, step));

/** Marks the frames that were frozen just before this one. It needs the look ahead after it. */
export function markRepeatsBefore(frames: FrameHealth[], index: number, longerSide: number): void {
  const frame = frames[index];
  const after = movementFrom(frames, index, 1);
  if (index === 0 || after < MOVEMENT) return;
  let last = index - 1;
  const isRecent = (i: number): boolean => frame.timeSec - frames[i].timeSec <= LONGEST_FREEZE_SEC;
  const isAtRest = (i: number): boolean =>
    frames[i].change < REPEAT_SHARE * after &&
    frames[i].noise <=
      Math.max(REPEAT_GRAIN.levels * frame.correction.gain, REPEAT_GRAIN.share * frame.noise) &&
    distance(frames[i].correction.shift, frames[i - 1].correction.shift) < SLID_SHARE * longerSide;
  while (last > 0 && isAtRest(last) && isRecent(last)) last--;
  const resting = frames.slice(last + 1, index);
  if (resting.length === 0) return;
  const before = movementFrom(frames, last, -1);
  const stoppedDead = before >= MOVEMENT && resting.every(({ change }) => change < REPEAT_SHARE * before);
  const isBrief = frame.timeSec - frames[last].timeSec <= STALL_SEC;
  // A dropped frame lengthens a step too, and its timestamps say so.
  const gapBefore = (i: number): number => frames[i].timeSec - frames[i - 1].timeSec;
  const steps = Math.max(1, gapBefore(index) / gapBefore(index + 1));
  const leap = frame.change / steps / changeBeyond(frames, index, 1);
  if (stoppedDead && (isBrief || leap >= LEAP.afterDeadStop))
    resting.forEach((each) => (each.repeated = true));
  else frame.leaps = !isBrief && leap >= LEAP.afterRest && frame.change >= LEAP_CHANGE;
}

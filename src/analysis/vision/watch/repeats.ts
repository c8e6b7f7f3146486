// A still scene and a frozen picture look alike. Only the movement on each side tells them apart.
import { max, sort } from 'd3-array';
import type { FrameHealth } from './health';

/** Long enough to hold two real frames of any usable video. */
export const LOOK_AHEAD_SEC = 0.15;
/** A repeat changes by under this share of what the real frames beside it do. No body stops or starts that fast. */
const REPEAT_SHARE = 0.15;
/** A far athlete who sets off changes the picture by more than this. */
const MOVEMENT = 0.004;
/** A picture that rests for longer than this was at rest. */
const LONGEST_FREEZE_SEC = 1;
/** Movement from rest gathers speed, so a first step this much larger than the next ones spans lost time. */
const LEAP = 1.3;

/** The changes from one frame on, in a direction, for as long as the look ahead. */
function changesFrom(frames: readonly FrameHealth[], from: number, step: 1 | -1): number[] {
  const changes: number[] = [];
  for (
    let i = from;
    frames[i] && Math.abs(frames[i].timeSec - frames[from].timeSec) <= LOOK_AHEAD_SEC;
    i += step
  ) {
    changes.push(frames[i].change);
  }
  return changes;
}

/** How much movement goes on from a frame. A key frame or a light switched on is one change alone, and is none. */
const movementIn = (changes: number[]): number => Math.min(changes[0], sort(changes).at(-2) ?? 0);

/** Marks the frames that were frozen just before this one. It needs the look ahead after it. */
export function markRepeatsBefore(frames: FrameHealth[], index: number): void {
  const frame = frames[index];
  if (index === 0 || frames[index - 1].change >= REPEAT_SHARE * frame.change) return;
  const ahead = changesFrom(frames, index, 1);
  const after = movementIn(ahead);
  if (after < MOVEMENT) return;
  let last = index - 1;
  const isRecent = (i: number): boolean => frame.timeSec - frames[i].timeSec <= LONGEST_FREEZE_SEC;
  while (last > 0 && frames[last].change < REPEAT_SHARE * after && isRecent(last)) last--;
  const resting = frames.slice(last + 1, index);
  if (resting.length === 0) return;
  const before = movementIn(changesFrom(frames, last, -1));
  const stoppedDead =
    before >= MOVEMENT && (max(resting, ({ change }) => change) ?? 0) < REPEAT_SHARE * before;
  if (stoppedDead) resting.forEach((each) => (each.repeated = true));
  const restedSec = frame.timeSec - frames[last].timeSec;
  frame.leaps =
    !stoppedDead && restedSec >= LOOK_AHEAD_SEC && frame.change > LEAP * (max(ahead.slice(1)) ?? 0);
}

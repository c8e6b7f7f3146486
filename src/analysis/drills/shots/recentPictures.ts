import { least } from 'd3-array';
import type { Picture } from '../../frames/types';
import type { Hoop } from './hoop';

/** Enough pictures to follow a ball back to the hands. */
const EVERY_SEC = 0.095;
/** The longest flight and the jump before it, plus the time that it takes to recognise a shot. */
const KEPT_SEC = 4.2;

/** A kept picture, and the hoop in it. */
export interface Snapshot {
  timeSec: number;
  picture: Picture;
  hoop: Hoop;
}

/** The last few seconds of the clip, so that a shot's release can be looked at without decoding it again. */
export class RecentPictures {
  readonly snapshots: Snapshot[] = [];

  add(picture: Picture, hoop: Hoop, timeSec: number): void {
    if (timeSec - (this.snapshots.at(-1)?.timeSec ?? -Infinity) < EVERY_SEC) return;
    const spare =
      timeSec - (this.snapshots.at(0)?.timeSec ?? timeSec) > KEPT_SEC ? this.snapshots.shift() : undefined;
    this.snapshots.push({ timeSec, picture: picture.copy(spare?.picture), hoop });
  }
}

export const snapshotNear = (snapshots: readonly Snapshot[], timeSec: number): Snapshot =>
  least(snapshots, (snapshot) => Math.abs(snapshot.timeSec - timeSec)) ?? snapshots[0];

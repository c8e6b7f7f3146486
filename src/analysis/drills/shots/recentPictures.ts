import { least } from 'd3-array';
import { YuvPicture } from '../../frames/picture';
import { sizeWithin, wholeFrame } from '../../frames/select';
import type { Picture } from '../../frames/types';
import { packedI420 } from '../../frames/yuvLayout';
import type { Hoop } from './hoop';

/** Enough pictures to follow a ball back to the hands. */
const EVERY_SEC = 0.095;
/** The longest flight and the jump before it, plus the time that it takes to recognise a shot. */
const KEPT_SEC = 4.2;
/** Larger frames are shrunk to this longest side, which holds the pictures to about 60 MB. */
const MAX_SIDE = 1280;

/** A kept picture, and the hoop in its own pixels. */
export interface Snapshot {
  timeSec: number;
  picture: Picture;
  hoop: Hoop;
}

function shrunk(picture: Picture): Picture {
  const size = sizeWithin(picture, 0.75 * MAX_SIDE);
  const { channels, byteLength } = packedI420(size);
  const bytes = new Uint8Array(byteLength);
  const { u, v } = picture.chroma(wholeFrame(picture), channels.u);
  picture.luma(wholeFrame(picture), size, bytes);
  bytes.set(u.data, channels.u.offset);
  bytes.set(v.data, channels.v.offset);
  return new YuvPicture({ ...size, ...channels, bytes, fullRange: true });
}

/** The last few seconds of the clip, so that a shot's release can be looked at without decoding it again. */
export class RecentPictures {
  readonly snapshots: Snapshot[] = [];

  add(frame: Picture, { centre, width }: Hoop, timeSec: number): void {
    if (timeSec - (this.snapshots.at(-1)?.timeSec ?? -Infinity) < EVERY_SEC) return;
    const spare =
      timeSec - (this.snapshots.at(0)?.timeSec ?? timeSec) > KEPT_SEC ? this.snapshots.shift() : undefined;
    const picture =
      Math.max(frame.width, frame.height) > MAX_SIDE ? shrunk(frame) : frame.copy(spare?.picture);
    const scale = picture.width / frame.width;
    const hoop = { centre: { x: centre.x * scale, y: centre.y * scale }, width: width * scale };

    this.snapshots.push({ timeSec, picture, hoop });
  }
}

export const snapshotNear = (snapshots: readonly Snapshot[], timeSec: number): Snapshot =>
  least(snapshots, (snapshot) => Math.abs(snapshot.timeSec - timeSec)) ?? snapshots[0];

import { frameIndices, wholeFrame } from '../../frames/select';
import type { Box, Clip, Frame, Picture } from '../../frames/types';
import { shifted, times } from '../../maths/geometry';
import { nearestInTime } from '../../maths/series';
import { changeMeter } from './change';
import type { FrameHealth } from './health';
import { OPENING_SEC, PictureLog } from './pictureLog';
import { type Reading, Scene } from './scene';

/** A view that stays lost for this long is replaced, although it is still looked for. */
const GIVE_UP_SEC = 0.5;

/** Its picture is steadied to the first frame's view, and brought to one well-lit exposure. */
export interface WatchedFrame extends Frame {
  health: FrameHealth;
  /** The part of the steadied picture that was filmed. It is the whole frame until the phone moves. */
  inView: Box;
}

/** The one pass that a drill makes over its clip. */
export class Watch {
  /** What the drill looks at, in steadied pixels: the view is blocked when this is hidden. It may change at any time. */
  focus?: Box;
  readonly log: PictureLog;
  private scene?: Scene;
  /** The longest-held of the views that were lost. */
  private former?: Scene;
  private seenSec = 0;

  constructor(
    private readonly clip: Clip,
    private readonly onProgress: (fraction: number) => void,
  ) {
    this.log = new PictureLog(Math.max(clip.width, clip.height));
  }

  /** The whole clip, at up to `maxHz` frames a second. Under 15, a stall cannot be told. */
  async *frames(maxHz: number): AsyncGenerator<WatchedFrame> {
    const indices = frameIndices(this.clip, { maxHz });
    const changeOf = changeMeter();
    for await (const frame of this.clip.frames(indices)) {
      const { timeSec } = frame;
      const { correction, thumbnail, hiddenShare, sharpness, scene } = this.read(frame);
      const { change, noise } = changeOf(thumbnail, correction.gain);
      const health = {
        timeSec,
        correction,
        scene,
        hiddenShare,
        sharpness,
        change,
        noise,
        repeated: false,
        leaps: false,
      };
      this.log.add(health);
      yield watched(frame, health);
      this.onProgress(this.log.frames.length / indices.length);
    }
    this.log.finish();
  }

  /** Decodes a short stretch that has been watched again, with the corrections that it had. */
  async *revisit(indices: readonly number[]): AsyncGenerator<WatchedFrame> {
    for await (const frame of this.clip.frames(indices)) {
      const health = nearestInTime(this.log.frames, frame.timeSec);
      if (health) yield watched(frame, health);
    }
  }

  private read({ picture, timeSec }: Frame): Reading {
    const last = this.log.frames.at(-1);
    const elapsedSec = last ? timeSec - last.timeSec : 0;
    let scene = this.scene ?? this.newScene(picture, timeSec);
    let reading = scene.read(picture, timeSec, elapsedSec, this.focus);
    const { former } = this;
    if (
      former &&
      (reading.scene === undefined || former.heldSec > scene.heldSec) &&
      former.isFoundIn(picture, timeSec)
    ) {
      [this.former, scene] = [undefined, former];
      reading = scene.read(picture, timeSec, elapsedSec, this.focus);
    }
    if (reading.scene !== undefined) this.seenSec = timeSec;
    else if (timeSec - this.seenSec > GIVE_UP_SEC) {
      if (scene.heldSec > (former?.heldSec ?? 0)) this.former = scene;
      scene = this.newScene(picture, timeSec);
      this.seenSec = timeSec;
    }
    this.scene = scene;
    return reading;
  }

  private newScene(picture: Picture, timeSec: number): Scene {
    // What moved in a brief opening view was the athlete's back, and not the phone.
    const keepsPlace = (this.former?.heldSec ?? 0) >= OPENING_SEC;
    const origin = keepsPlace ? this.log.frames[this.log.frames.length - 1].correction.shift : { x: 0, y: 0 };
    return new Scene(picture, timeSec, origin);
  }
}

const watched = ({ index, timeSec, picture }: Frame, health: FrameHealth): WatchedFrame => ({
  index,
  timeSec,
  picture: picture.corrected(health.correction),
  health,
  inView: shifted(wholeFrame(picture), times(health.correction.shift, -1)),
});

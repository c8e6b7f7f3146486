import type { Point } from '../../contract';
import { wholeFrame } from '../../frames/select';
import type { Box, Picture, Plane } from '../../frames/types';
import { centreOf, distance, plus, shifted } from '../../maths/geometry';
import { CameraFollower } from './camera';
import type { FrameHealth } from './health';
import { brighteningOf, LightMeter } from './light';
import { BLOCKED_SHARE, MIN_SHARPNESS } from './troubles';

/** With no landmark found and this much of the frame changed, it is no longer the same view. */
const LOST_SHARE = 0.5;
/** Landmarks are chosen again when under this share has been found for this long: the light or the angle has changed. */
const WORN = { grip: 0.6, sec: 0.3 };
/** A phone in the hand turns as it moves, so its landmarks are chosen again at once when this much of the frame has changed. */
const DRIFTED_SHARE = 0.25;
/** A lens that stays blurred this long is not hunting for focus. */
const STAYS_BLURRED_SEC = 2;
/** A far search is slow. It runs all through a knock, which is this short, and then once in every such time. */
const KNOCK_SEC = 0.2;

export interface Reading extends Pick<FrameHealth, 'correction' | 'scene' | 'hiddenShare' | 'sharpness'> {
  thumbnail: Plane;
}

/** One view of the world, followed for as long as it can be recognised. */
export class Scene {
  /** How long it has been in sight. */
  heldSec = 0;
  private camera: CameraFollower;
  private light: LightMeter;
  private readonly frame: Box;
  private foundSec: number;
  private grippedSec: number;
  private searchedSec = -Infinity;

  /** `origin` is how far the scenery had already moved by this picture. */
  constructor(
    first: Picture,
    private readonly beganSec: number,
    private origin: Point,
  ) {
    const gain = brighteningOf(first);
    this.frame = wholeFrame(first);
    this.camera = new CameraFollower(first.corrected({ gain, colourGain: gain, shift: { x: 0, y: 0 } }));
    this.light = new LightMeter(first, gain, gain);
    this.foundSec = this.grippedSec = beganSec;
  }

  /** Whether its landmarks are in the picture. */
  isFoundIn(picture: Picture, timeSec: number): boolean {
    const mayLookFar = timeSec - this.foundSec <= KNOCK_SEC || timeSec - this.searchedSec >= KNOCK_SEC;
    const found = this.camera.follow(this.lit(picture), mayLookFar);
    if (found) this.foundSec = timeSec;
    else if (mayLookFar) this.searchedSec = timeSec;
    return found;
  }

  /** `focus` is in steadied pixels. The picture is held stillest there. */
  read(picture: Picture, timeSec: number, elapsedSec: number, focus: Box | undefined): Reading {
    const { camera, light, frame } = this;
    const before = camera.shiftAt(centreOf(frame));
    const found = this.isFoundIn(picture, timeSec);
    const now = camera.shiftAt(centreOf(frame));
    const watched = focus ? shifted(focus, this.origin) : frame;
    light.read(picture, shifted(frame, now));
    const hiddenShare = light.hiddenShareOf(watched);
    const lost = !found && Math.max(light.hiddenShareOf(frame), light.strangeShare) >= LOST_SHARE;
    const shift = plus(this.origin, camera.shiftAt(centreOf(watched)));
    const { gain, colourGain, thumbnail } = light;
    const reading = {
      correction: { gain, colourGain, shift },
      thumbnail,
      hiddenShare,
      sharpness: camera.sharpness,
    };
    if (lost) return reading;

    this.heldSec += elapsedSec;
    const blocked = hiddenShare >= BLOCKED_SHARE;
    if (!blocked) light.settle(elapsedSec);
    if (blocked || (found && camera.grip >= WORN.grip)) this.grippedSec = timeSec;
    const patienceSec = camera.sharpness < MIN_SHARPNESS ? STAYS_BLURRED_SEC : WORN.sec;
    const drifts = !blocked && distance(before, now) > 1 && camera.sharpness >= MIN_SHARPNESS;
    const hasDrifted = drifts && (camera.grip < WORN.grip || light.hiddenShareOf(frame) > DRIFTED_SHARE);
    if (hasDrifted || timeSec - this.grippedSec > patienceSec) {
      this.origin = shift;
      this.camera = new CameraFollower(this.lit(picture));
      this.light = new LightMeter(picture, gain, colourGain);
      this.grippedSec = timeSec;
    }
    return { ...reading, scene: this.beganSec };
  }

  private lit(picture: Picture): Picture {
    const { gain, colourGain } = this.light;
    return picture.corrected({ gain, colourGain, shift: { x: 0, y: 0 } });
  }
}

import type { Point } from '../../contract';
import type { Box, Size } from '../../frames/types';
import { distance, midpoint } from '../../maths/geometry';

// Everything here is measured in rim widths from the rim's centre, with y downwards.

export const RIM_WIDTH_M = 0.457;
/** In rim widths a second squared, for a ball as far from the camera as the hoop is. */
export const GRAVITY = 9.81 / RIM_WIDTH_M;
export const BALL_WIDTH = 0.24 / RIM_WIDTH_M;
export const RIM_CENTRE: Point = { x: 0, y: 0 };
/** A ball's centre is this high when it touches the rim, and this low when it is clear of the net. */
export const RIM_TOUCH_Y = -0.3;
export const BELOW_NET_Y = 1.2;
/** Within this of the rim's centre, the rim, the board or the net can stop or hide a ball. */
export const HOOP_REACH = 1.3;

/** A rim, in upright pixels of the steadied picture. */
export interface Hoop {
  centre: Point;
  width: number;
}

export const hoopBetween = ([left, right]: [Point, Point]): Hoop => ({
  centre: midpoint(left, right),
  width: distance(left, right),
});

/** A rim that spans this share of the frame's longer side is about 2 m from the phone, and so well above it. */
const CLOSE_UP_SHARE = 0.16;

export const isCloseUp = ({ width }: Hoop, frame: Size): boolean =>
  width >= CLOSE_UP_SHARE * Math.max(frame.width, frame.height);

export const toRimWidths = ({ centre, width }: Hoop, { x, y }: Point): Point => ({
  x: (x - centre.x) / width,
  y: (y - centre.y) / width,
});

export const toPixels = ({ centre, width }: Hoop, { x, y }: Point): Point => ({
  x: centre.x + x * width,
  y: centre.y + y * width,
});

export const endsOf = (hoop: Hoop): [Point, Point] => [
  toPixels(hoop, { x: -0.5, y: 0 }),
  toPixels(hoop, { x: 0.5, y: 0 }),
];

export const boxInPixels = (hoop: Hoop, box: Box): Box => ({
  ...toPixels(hoop, box),
  width: box.width * hoop.width,
  height: box.height * hoop.width,
});

/** The whole frame, in rim widths. */
export const frameAround = (hoop: Hoop, { width, height }: Size): Box => ({
  ...toRimWidths(hoop, { x: 0, y: 0 }),
  width: width / hoop.width,
  height: height / hoop.width,
});

/** Something round that moved, in rim widths. */
export interface Sighting extends Point {
  timeSec: number;
  width: number;
  /** From 0 to 1: how well it matches a solid disc with nothing moving around it. */
  roundness: number;
  /** How far it stands out from the background, in grey levels. */
  contrast: number;
  /** How much else moved near it, in areas of itself: nothing for a ball in the air, a body for a head. */
  crowding: number;
}

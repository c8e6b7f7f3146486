import type { Point } from '../../../contract';
import type { Picture, Size } from '../../../frames/types';
import type { Stance } from '../athlete';

/** A ball is then about 12 pixels wide: the least at which its outline reads as round. */
export const VIEW_BODY_HEIGHT = 88;
/** In body heights: an arm's reach to each side, a header above, and a ball on the floor nearer the lens. */
const REACH = { side: 0.8, above: 1.35, below: 0.3 };
/** In body heights: the most that a view is widened on each side for an athlete on the move. */
const MAX_LEEWAY = 0.4;
/** In view pixels. The frame's edge repeats this far, so that a ball half out of it is still found. */
const BORDER = 12;

/** The space around the athlete, at a scale that makes every athlete and ball about the same size. */
export interface View extends Size {
  stance: Stance;
  /** The top left corner, in upright pixels. */
  origin: Point;
  /** Upright pixels in one of the view's. */
  step: number;
  y: Uint8Array;
  u: Uint8Array;
  v: Uint8Array;
}

/** A circle in a view's pixels. */
export interface Disc extends Point {
  radius: number;
}

/** Room for any view's three planes. */
export const viewMemory = (): Uint8Array =>
  new Uint8Array(
    3 *
      Math.ceil(2 * (REACH.side + MAX_LEEWAY) * VIEW_BODY_HEIGHT) *
      Math.ceil((REACH.above + REACH.below) * VIEW_BODY_HEIGHT),
  );

/** Overwrites any view that was made in the same `memory`. */
export function viewAround(picture: Picture, stance: Stance, memory = viewMemory()): View {
  const step = stance.height / VIEW_BODY_HEIGHT;
  const span = (from: number, to: number, limit: number): [number, number] => {
    const start = Math.max(from, -BORDER * step);
    return [start, Math.max(1, Math.round((Math.min(to, limit + BORDER * step) - start) / step))];
  };
  const { x: centre, floorY, height: body, leeway = 0 } = stance;
  const side = REACH.side * body + Math.min(leeway, MAX_LEEWAY * body);
  const [x, width] = span(centre - side, centre + side, picture.width);
  const [y, height] = span(floorY - REACH.above * body, floorY + REACH.below * body, picture.height);
  const box = { x, y, width: width * step, height: height * step };
  const size = { width, height };
  const area = width * height;
  const light = picture.luma(box, size, memory.subarray(0, area));
  const { u, v } = picture.chroma(box, size, memory.subarray(area));
  return { ...size, stance, origin: { x, y }, step, y: light.data, u: u.data, v: v.data };
}

/** View coordinates name pixel centres. */
export const toFrame = ({ origin, step }: View, { x, y }: Point): Point => ({
  x: origin.x + (x + 0.5) * step,
  y: origin.y + (y + 0.5) * step,
});

export const toView = ({ origin, step }: View, { x, y }: Point): Point => ({
  x: (x - origin.x) / step - 0.5,
  y: (y - origin.y) / step - 0.5,
});

/** The index of the nearest pixel inside the view. */
export function pixelAt({ width, height }: Size, x: number, y: number): number {
  const column = x < 0 ? 0 : x > width - 1 ? width - 1 : (x + 0.5) | 0;
  const row = y < 0 ? 0 : y > height - 1 ? height - 1 : (y + 0.5) | 0;
  return row * width + column;
}

export function pixelsIn(view: View, { x, y, radius }: Disc): number[] {
  const pixels: number[] = [];
  for (let row = Math.ceil(y - radius); row <= y + radius; row++) {
    const half = Math.sqrt(Math.max(0, radius ** 2 - (row - y) ** 2));
    for (let column = Math.ceil(x - half); column <= x + half; column++)
      pixels.push(pixelAt(view, column, row));
  }
  return pixels;
}

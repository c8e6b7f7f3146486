import type { Point } from '@/analysis/contract';
import { clamp, distance, minus, plus, times } from '@/analysis/maths/geometry';
import type { PreviewSize } from './markDraft';

/** Makes a rim of 14 points about as wide as a thumb. */
export const MAGNIFICATION = 3;
/** In screen points. A finger that travels further than this is moving the mark, not adjusting it. */
const FINE_TRAVEL = 72;
/** How far from the touch a mark must be shown for the finger not to hide it. */
const CLEAR_OF_FINGER = 72;
/** Keeps some of the picture around a mark that is at its edge. */
const EDGE = 40;

/** A magnified picture, in screen points: what was at `spot` is shown at `shownAt`. */
export interface Lens {
  spot: Point;
  shownAt: Point;
}

/** Above the finger, or beside it at the top of the picture. A mark that was picked up from afar stays put. */
export function lensFor(spot: Point, finger: Point, { width, height }: PreviewSize): Lens {
  const inside = ({ x, y }: Point): Point => ({
    x: clamp(x, EDGE, width - EDGE),
    y: clamp(y, EDGE, height - EDGE),
  });
  const inward = finger.x < width / 2 ? CLEAR_OF_FINGER : -CLEAR_OF_FINGER;
  const places = [
    spot,
    { x: spot.x, y: finger.y - CLEAR_OF_FINGER },
    { x: finger.x + inward, y: spot.y },
  ].map(inside);
  return {
    spot,
    shownAt: places.find((place) => distance(place, finger) >= CLEAR_OF_FINGER - 1) ?? places[2],
  };
}

export function throughLens({ spot, shownAt }: Lens, point: Point): Point {
  return plus(shownAt, times(minus(point, spot), MAGNIFICATION));
}

/**
 * How far a mark moves on the plain picture for a finger's travel. While it is magnified it keeps pace with the
 * finger on screen, and so moves a third as far. Beyond that the picture is whole again.
 */
export function markTravel(fingerTravel: Point): { by: Point; magnified: boolean } {
  const length = distance(fingerTravel, { x: 0, y: 0 });
  const fine = Math.min(length, FINE_TRAVEL);
  const moved = fine / MAGNIFICATION + (length - fine);
  return { by: times(fingerTravel, length && moved / length), magnified: length <= FINE_TRAVEL };
}

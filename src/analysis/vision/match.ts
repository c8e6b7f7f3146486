import type { Point } from '../contract';
import type { Box, Plane } from '../frames/types';

export interface Match {
  /** How far the patch moved, in the planes' pixels, to a fraction of one. */
  shift: Point;
  /** Normalised correlation: 1 for the same pattern under any exposure, 0 for none. */
  score: number;
}

export interface Search {
  /** Whole pixels to look to each side of `around`. */
  reach: Point;
  around?: Point;
}

/** A patch with its mean taken out, and the root of its summed squares. */
export function patternOf({ width, data }: Plane, patch: Box): { values: Float32Array; norm: number } {
  const values = new Float32Array(patch.width * patch.height);
  let total = 0;
  for (let row = 0, i = 0; row < patch.height; row++) {
    const start = (patch.y + row) * width + patch.x;
    for (let column = 0; column < patch.width; column++) total += values[i++] = data[start + column];
  }
  let squares = 0;
  for (let i = 0; i < values.length; i++) squares += (values[i] -= total / values.length) ** 2;
  return { values, norm: Math.sqrt(squares) };
}

/** Where the parabola through three evenly spaced scores peaks, from -0.5 to 0.5 about the middle one. */
export function peakOffset(before: number, middle: number, after: number): number {
  const bend = before - 2 * middle + after;
  return bend < 0 && middle >= before && middle >= after ? (before - after) / (2 * bend) : 0;
}

/** Finds a whole-pixel patch of one plane in another. Places that reach outside it score nothing. */
export function matchPatch(
  from: Plane,
  patch: Box,
  to: Plane,
  { reach, around = { x: 0, y: 0 } }: Search,
): Match {
  const { values, norm } = patternOf(from, patch);

  function scoreAt(dx: number, dy: number): number {
    const left = patch.x + dx;
    const top = patch.y + dy;
    if (left < 0 || top < 0 || left + patch.width > to.width || top + patch.height > to.height) return NaN;
    let total = 0;
    let squares = 0;
    let product = 0;
    for (let row = 0, i = 0; row < patch.height; row++) {
      for (let at = (top + row) * to.width + left, end = at + patch.width; at < end; at++) {
        const level = to.data[at];
        total += level;
        squares += level * level;
        product += level * values[i++];
      }
    }
    const spread = norm * Math.sqrt(squares - (total * total) / values.length);
    return spread > 0 ? product / spread : 0;
  }

  const centre = { x: Math.round(around.x), y: Math.round(around.y) };
  let best = { ...centre, score: 0 };
  for (let y = centre.y - reach.y; y <= centre.y + reach.y; y++) {
    for (let x = centre.x - reach.x; x <= centre.x + reach.x; x++) {
      const score = scoreAt(x, y);
      if (score > best.score) best = { x, y, score };
    }
  }
  const { x, y, score } = best;
  const shift = {
    x: x + peakOffset(scoreAt(x - 1, y), score, scoreAt(x + 1, y)),
    y: y + peakOffset(scoreAt(x, y - 1), score, scoreAt(x, y + 1)),
  };
  return { shift, score };
}

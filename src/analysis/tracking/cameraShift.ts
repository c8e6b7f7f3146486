import { cross, greatest, median, range } from 'd3-array';
import type { Point } from '../contract';
import type { Box, Plane } from '../frames/types';
import { distance } from '../maths/geometry';
import { type Match, matchPatch, type Search } from './match';

const PATCH_SIDE = 12;
/** Patches come from all over the picture, so that one moving person cannot outvote the scenery. */
const CELLS_PER_SIDE = 4;
/** Mean squared slope, in grey levels, that a patch needs in its weaker direction: above sensor noise. */
const MIN_TEXTURE = 2;
const MIN_SCORE = 0.7;
/** Patches agree when their shifts are within this many of the plane's pixels. */
const AGREEMENT = 0.75;

export interface CameraShift {
  /** How far the scenery moved, in the planes' pixels. */
  shift: Point;
  /** The share of patches that moved that way: 0 when there is nothing to hold on to. */
  agreement: number;
}

/** The smaller eigenvalue of the slopes' moments. An edge or a blank wall scores nothing; a corner scores well. */
function textureOf({ width, data }: Plane, patch: Box): number {
  let xx = 0;
  let yy = 0;
  let xy = 0;
  for (let row = patch.y; row < patch.y + patch.height - 1; row++) {
    for (let at = row * width + patch.x, end = at + patch.width - 1; at < end; at++) {
      const across = data[at + 1] - data[at];
      const down = data[at + width] - data[at];
      xx += across * across;
      yy += down * down;
      xy += across * down;
    }
  }
  return (xx + yy - Math.hypot(xx - yy, 2 * xy)) / (2 * patch.width * patch.height);
}

/** The most corner-like patch in each part of a small plane (about 160 to 320 pixels long). */
export function sceneryPatches(plane: Plane): Box[] {
  const startsIn = (length: number): number[][] => {
    const cell = (length - 2 * PATCH_SIDE) / CELLS_PER_SIDE;
    const startOf = (i: number): number => Math.round(PATCH_SIDE / 2 + i * cell);
    return range(CELLS_PER_SIDE).map((i) => range(startOf(i), startOf(i + 1), PATCH_SIDE / 2));
  };
  return cross(startsIn(plane.width), startsIn(plane.height)).flatMap(([xs, ys]) => {
    const patches = cross(xs, ys, (x, y) => ({ x, y, width: PATCH_SIDE, height: PATCH_SIDE }));
    const best = greatest(patches, (patch) => textureOf(plane, patch));
    return best && textureOf(plane, best) >= MIN_TEXTURE ? [best] : [];
  });
}

/** Prepares a reference picture, and returns a function that says how far the camera has moved since it. */
export function cameraShiftFrom(
  reference: Plane,
  patches: Box[] = sceneryPatches(reference),
): (plane: Plane, search: Search) => CameraShift {
  return (plane, search) => {
    const matches = patches
      .map((patch) => matchPatch(reference, patch, plane, search))
      .filter(({ score }) => score >= MIN_SCORE);
    const agreeingWith = ({ shift }: Match): Match[] =>
      matches.filter((other) => distance(other.shift, shift) <= AGREEMENT);
    const agreeing = greatest(matches.map(agreeingWith), (group) => group.length) ?? [];
    const along = (axis: keyof Point): number =>
      median(agreeing, ({ shift }) => shift[axis]) ?? search.around?.[axis] ?? 0;
    return {
      shift: { x: along('x'), y: along('y') },
      agreement: agreeing.length / Math.max(1, patches.length),
    };
  };
}

// How much a place looks like a hoop: a thin red or dark ring that ends, over a net that narrows.
import type { Box, Picture } from '../../frames/types';
import { gridOver, toCell, type View, viewOf } from '../../vision/view';
import type { Hoop } from './hoop';

/** `openness` is the ring's height over its width: 0 from its own level, 1 from straight underneath. */
export interface Ring extends Hoop {
  openness: number;
}

/** Cells to a rim's width, at which its tube is two thick. */
const DETAIL = 56;
/** In rim widths: half the sides of a piece of the tube, and how far above and below the ring its backdrop is read. */
const TUBE = { halfLength: 0.07, halfHeight: 0.04, clear: 0.1 };
/** In rim widths from the centre: pieces of the ring, and a piece past its end. */
const ALONG = [-0.44, -0.27, -0.09, 0.09, 0.27, 0.44];
const PAST_END = 0.62;
/** In rim widths: a net's half width with its blur at three depths, and half the sides of the patch read on each side of its edge. */
const NET_EDGE = [
  { down: 0.2, across: 0.47 },
  { down: 0.4, across: 0.4 },
  { down: 0.6, across: 0.35 },
];
const PATCH = { halfWidth: 0.08, halfHeight: 0.1 };
/** In levels: the contrast that counts for half of the most that any can. */
const PLAIN = { red: 14, dark: 50, light: 30, mesh: 2 };
/** Dark lines and pale patches are everywhere in a gym, so they count for less than red and mesh do. */
const WEIGHT = { darkRing: 0.7, paleNet: 0.6, darkNet: 0.2 };
/** What a ring with no net under it still counts for. */
const NETLESS = 0.1;

type MeanAround = (x: number, y: number, halfWidth: number, halfHeight: number) => number;

/** Means over boxes of cells, at a cost that does not grow with the box. */
function meansOf(levels: Uint8Array, { width, height }: View): MeanAround {
  const stride = width + 1;
  const sums = new Int32Array(stride * (height + 1));
  for (let row = 0; row < height; row++) {
    for (let column = 0, run = 0; column < width; column++) {
      run += levels[row * width + column];
      sums[(row + 1) * stride + column + 1] = sums[row * stride + column + 1] + run;
    }
  }
  return (x, y, halfWidth, halfHeight) => {
    const left = Math.max(0, Math.min(x - halfWidth + 0.5, width - 1)) | 0;
    const right = Math.max(left + 1, Math.min(x + halfWidth + 0.5, width)) | 0;
    const top = Math.max(0, Math.min(y - halfHeight + 0.5, height - 1)) | 0;
    const bottom = Math.max(top + 1, Math.min(y + halfHeight + 0.5, height)) | 0;
    const [above, below] = [top * stride, bottom * stride];
    const total = sums[below + right] - sums[below + left] - sums[above + right] + sums[above + left];
    return total / ((right - left) * (bottom - top));
  };
}

/** How much the brightness bends in the direction that it bends least: much in a mesh, and none along an edge. */
function meshOf({ y, width, step }: View): Uint8Array {
  const mesh = new Uint8Array(y.length);
  // As thick as a tube, but never finer than the video.
  const across = Math.max(2, Math.round(1.2 / step));
  const down = across * width;
  const bend = (at: number, by: number): number => Math.abs(2 * y[at] - y[at - by] - y[at + by]);
  for (let at = down + across; at < y.length - down - across; at++) {
    const slanting = Math.min(bend(at, down + across), bend(at, down - across));
    mesh[at] = Math.min(255, bend(at, across), bend(at, down), slanting);
  }
  return mesh;
}

/** From -1 to 1, so that no single bright thing outweighs the rest of the shape. */
const soften = (contrast: number, plain: number): number => contrast / (Math.abs(contrast) + plain);

/** Every part must be there, so the weakest counts as much as the mean does. */
const allOf = (parts: number[]): number =>
  (parts.reduce((total, part) => total + part) / parts.length + Math.min(...parts)) / 2;

/** `plain` is negative for a ring that has less of the channel than its backdrop does. */
function ringIn(mean: MeanAround, plain: number, { centre, width, openness }: Ring): number {
  const [halfLength, halfHeight] = [TUBE.halfLength * width, TUBE.halfHeight * width];
  function standsOut(along: number): number {
    const x = centre.x + along * width;
    const at = (down: number): number => mean(x, centre.y + down * width, halfLength, halfHeight) / plain;
    const rise = openness * Math.sqrt(Math.max(0, 0.25 - along ** 2));
    // From below, the upper arc is the near one, and the net hides some of the other.
    const tube = 0.6 * at(-rise) + 0.4 * at(rise);
    return soften(tube - Math.max(at(-rise - TUBE.clear), at(rise + TUBE.clear)), 1);
  }
  // The bracket may carry on past one end. What carries on past both is the board's edge.
  return allOf(ALONG.map(standsOut)) - 0.7 * Math.max(0, Math.min(standsOut(-PAST_END), standsOut(PAST_END)));
}

function netEdgeIn(light: MeanAround, mesh: MeanAround, side: number, { centre, width }: Ring): number {
  const [half, halfHeight] = [PATCH.halfWidth * width, PATCH.halfHeight * width];
  let [meshier, paler, darker] = [0, 0, 0];
  for (const { down, across } of NET_EDGE) {
    const [edge, y] = [centre.x + side * across * width, centre.y + down * width];
    const at = (mean: MeanAround, out: number, reach: number): number =>
      mean(edge + side * out * half, y, reach * half, halfHeight);
    // Two patches outside, since a painted line would pass for an edge against one.
    const [inside, near, far] = [at(light, -1.5, 1.5), at(light, 1, 1), at(light, 3, 1)];
    paler += soften(inside - Math.max(near, far), PLAIN.light);
    darker += soften(Math.min(near, far) - inside, PLAIN.light);
    const [cords, backdrop] = [at(mesh, -1.5, 1.5), at(mesh, 2, 2)];
    meshier += (cords - backdrop) / (cords + backdrop + PLAIN.mesh);
  }
  return (meshier + Math.max(WEIGHT.paleNet * paler, WEIGHT.darkNet * darker)) / NET_EDGE.length;
}

/** Scores rings of about this width in an area, all in upright pixels: 0 for no hoop, and 0.7 for a very plain one. */
export function hoopLikenessIn(picture: Picture, area: Box, width: number): (ring: Ring) => number {
  const view = viewOf(picture, gridOver(area, width / DETAIL));
  const [light, red, mesh] = [view.y, view.v, meshOf(view)].map((levels) => meansOf(levels, view));
  return (inPixels) => {
    const ring = { ...inPixels, centre: toCell(view, inPixels.centre), width: inPixels.width / view.step };
    const rim = Math.max(ringIn(red, PLAIN.red, ring), WEIGHT.darkRing * ringIn(light, -PLAIN.dark, ring));
    if (rim <= 0) return 0;
    const net = allOf([-1, 1].map((side) => netEdgeIn(light, mesh, side, ring)));
    return Math.sqrt(rim * (Math.max(0, net) + NETLESS));
  };
}

import { range } from 'd3-array';
import { type Disc, pixelAt, type View } from './view';

/** Enough for the ball, both shoes, both hands, a head and some scenery. */
const MAX_DISCS = 8;
const DIRECTIONS = 16;
export const COS = Float32Array.from(range(DIRECTIONS), (k) => Math.cos((2 * Math.PI * k) / DIRECTIONS));
export const SIN = Float32Array.from(range(DIRECTIONS), (k) => Math.sin((2 * Math.PI * k) / DIRECTIONS));
/** A step in colour of this many levels is half an edge; sensor noise and grass are below it. */
const FAINT_EDGE = 14;
/** Video keeps less contrast in colour than in brightness. */
const CHROMA_WEIGHT = 4;
/** The ball's size in the picture strays this far from the athlete's scale as it comes nearer or goes away. */
const SIZE_STRAY = 1.25;

/** A view, with how much each pixel's colour says ball (0 to 255). */
export interface Scene {
  view: View;
  map: Uint8Array;
  /** What brightens the clip to a usual level. */
  gain: number;
}

let sums = new Int32Array(0);

/** Squares of ball colour that stand out from what is around them, on a two-pixel grid, strongest first. */
function patchesOfColour({ view: { width, height }, map }: Scene, radius: number): Disc[] {
  const stride = width + 1;
  if (sums.length < stride * (height + 1)) sums = new Int32Array(stride * (height + 1));
  const table = sums.fill(0, 0, stride);
  for (let y = 0; y < height; y++) {
    table[(y + 1) * stride] = 0;
    for (let x = 0, run = 0; x < width; x++) {
      run += map[y * width + x];
      table[(y + 1) * stride + x + 1] = table[y * stride + x + 1] + run;
    }
  }
  const meanAround = (x: number, y: number, reach: number): number => {
    const [left, right] = [Math.max(0, x - reach), Math.min(width, x + reach + 1)];
    const [top, bottom] = [Math.max(0, y - reach) * stride, Math.min(height, y + reach + 1) * stride];
    return (
      (table[bottom + right] - table[bottom + left] - table[top + right] + table[top + left]) /
      (2 * reach + 1) ** 2
    );
  };
  const [inner, outer] = [Math.round(0.75 * radius), Math.round(1.6 * radius)];
  const [columns, rows] = [width >> 1, height >> 1];
  const strengths = new Float32Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const core = meanAround(2 * column, 2 * row, inner);
      if (core > 8) strengths[row * columns + column] = core - 0.7 * meanAround(2 * column, 2 * row, outer);
    }
  }
  const peaks: number[] = [];
  for (let at = columns + 1; at < strengths.length - columns - 1; at++) {
    const here = strengths[at];
    if (here <= strengths[at - 1] || here < strengths[at + 1]) continue;
    if (here > strengths[at - columns] && here >= strengths[at + columns]) peaks.push(at);
  }
  const discs: Disc[] = [];
  for (const at of peaks.sort((a, b) => strengths[b] - strengths[a])) {
    const [x, y] = [2 * (at % columns), 2 * Math.floor(at / columns)];
    if (discs.every((disc) => (disc.x - x) ** 2 + (disc.y - y) ** 2 > radius ** 2))
      discs.push({ x, y, radius });
    if (discs.length === MAX_DISCS) break;
  }
  return discs;
}

export function squaredStep({ y, u, v }: View, a: number, b: number): number {
  return (y[a] - y[b]) ** 2 + CHROMA_WEIGHT * ((u[a] - u[b]) ** 2 + (v[a] - v[b]) ** 2);
}

/** From 0 to 1: how much of a circle lies on an edge that runs along it. */
export function roundness({ view, gain }: Omit<Scene, 'map'>, { x, y, radius }: Disc): number {
  const faint = (FAINT_EDGE / gain) ** 2;
  let total = 0;
  for (let k = 0; k < DIRECTIONS; k++) {
    const dx = 1.2 * COS[k];
    const dy = 1.2 * SIN[k];
    const px = x + radius * COS[k];
    const py = y + radius * SIN[k];
    const across = squaredStep(view, pixelAt(view, px + dx, py + dy), pixelAt(view, px - dx, py - dy));
    const along = squaredStep(view, pixelAt(view, px - dy, py + dx), pixelAt(view, px + dy, py - dx));
    total += across / (across + 3 * along + faint);
  }
  return total / DIRECTIONS;
}

/** From 0 to 1: the mean ball colour on a circle of this many radii. */
export function colourOnRing({ view, map }: Scene, { x, y, radius }: Disc, radii: number): number {
  const reach = radii * radius;
  let total = 0;
  for (let k = 0; k < DIRECTIONS; k++) total += map[pixelAt(view, x + reach * COS[k], y + reach * SIN[k])];
  return total / DIRECTIONS / 255;
}

/** Climbs from a rough disc to the nearby one that fits best. */
export function settled(start: Disc, fitOf: (disc: Disc) => number, steps = [1.5, 0.7]): Disc {
  let [best, bestFit] = [start, fitOf(start)];
  const consider = (x: number, y: number, radius: number): void => {
    if (radius > start.radius * SIZE_STRAY || radius < start.radius / SIZE_STRAY) return;
    const disc = { x, y, radius };
    const fit = fitOf(disc);
    if (fit > bestFit) [best, bestFit] = [disc, fit];
  };
  for (const step of steps) {
    for (const way of [-step, step]) consider(best.x, best.y + way, best.radius);
    for (const way of [-step, step]) consider(best.x + way, best.y, best.radius);
    for (const way of [-step, step]) consider(best.x, best.y, best.radius + way / 2);
  }
  return best;
}

export function fitToBall(scene: Scene, disc: Disc): number {
  return roundness(scene, disc) + colourOnRing(scene, disc, 0.75) - 0.7 * colourOnRing(scene, disc, 1.25);
}

/** The places in a view that might be the ball. */
export function discsIn(scene: Scene, radius: number): Disc[] {
  return patchesOfColour(scene, radius).map((disc) => settled(disc, (one) => fitToBall(scene, one)));
}

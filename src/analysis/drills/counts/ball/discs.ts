import { range } from 'd3-array';
import { scratch } from '../../../frames/memory';
import type { Size } from '../../../frames/types';
import { distance } from '../../../maths/geometry';
import { cellOf, type Palette } from './colours';
import { type Disc, pixelAt, type View } from './view';

/** Enough for the ball, both shoes, both hands, a head and some scenery. */
const MAX_DISCS = 8;
/** The first search reads every second pixel, which is about thirty on the ball. */
const GRID = 2;
/** Out of 255. A patch with less has next to none of the ball's colours. */
const MIN_BALLNESS = 8;
/** Even a half-hidden ball stands out more than this share of the strongest patch. */
const MIN_CONTRAST_SHARE = 0.15;
const DIRECTIONS = 16;
export const COS = Float32Array.from(range(DIRECTIONS), (k) => Math.cos((2 * Math.PI * k) / DIRECTIONS));
export const SIN = Float32Array.from(range(DIRECTIONS), (k) => Math.sin((2 * Math.PI * k) / DIRECTIONS));
/** A step in colour of this many levels is half an edge; sensor noise and grass are below it. */
const FAINT_EDGE = 14;
/** Video keeps less contrast in colour than in brightness. */
const CHROMA_WEIGHT = 4;
/** The ball's size in the picture strays this far from the athlete's scale as it comes nearer or goes away. */
const SIZE_STRAY = 1.25;

/** A view, with what is known of the ball's colours. */
export interface Scene {
  view: View;
  palette: Palette;
  /** From `ballColours`. */
  colours: Uint8Array;
}

/** From 0 to 255: how much a pixel's colour says ball. */
export const ballnessAt = ({ view, palette, colours }: Scene, pixel: number): number =>
  colours[cellOf(palette, view, pixel)];

const sumsScratch = scratch(Int32Array);
const contrastScratch = scratch(Float32Array);

/** Sums of ball colour above and left of each point of the grid, with a margin of empty cells all round. */
function summedColour(scene: Scene, { width, height }: Size, margin: number): Int32Array {
  const stride = width + 2 * margin;
  const sums = sumsScratch(stride * (height + 2 * margin));
  for (let row = 0; row < height + margin; row++) {
    const start = (row + margin) * stride + margin;
    for (let column = 0, run = 0; column < width + margin; column++) {
      if (row < height && column < width) run += ballnessAt(scene, GRID * (row * scene.view.width + column));
      sums[start + column] = sums[start + column - stride] + run;
    }
  }
  return sums;
}

/** For each point of the grid: how much a ball-sized square of ball colour stands out from what is around it. */
function contrasts(scene: Scene, grid: Size, radius: number): Float32Array {
  const inner = Math.max(1, Math.round((0.7 * radius) / GRID));
  const outer = 2 * inner;
  const stride = grid.width + 2 * (outer + 1);
  const sums = summedColour(scene, grid, outer + 1);
  const meanAround = (at: number, reach: number): number => {
    const across = 2 * reach + 1;
    const last = at + reach * (stride + 1);
    const above = last - across * stride;
    return (sums[last] - sums[last - across] - sums[above] + sums[above - across]) / (across * across);
  };
  const found = contrastScratch(grid.width * grid.height);
  for (let row = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++) {
      const at = (row + outer + 1) * stride + column + outer + 1;
      const core = meanAround(at, inner);
      if (core > MIN_BALLNESS) found[row * grid.width + column] = core - 0.7 * meanAround(at, outer);
    }
  }
  return found;
}

/** Where the contrast peaks, strongest first. */
function patchesOfColour(scene: Scene, radius: number): Disc[] {
  const [width, height] = [scene.view.width, scene.view.height].map((length) => Math.floor(length / GRID));
  const contrast = contrasts(scene, { width, height }, radius);
  const peaks: number[] = [];
  for (let at = width + 1; at < contrast.length - width - 1; at++) {
    const here = contrast[at];
    if (here <= 0 || here <= contrast[at - 1] || here < contrast[at + 1]) continue;
    if (here > contrast[at - width] && here >= contrast[at + width]) peaks.push(at);
  }
  const discs: Disc[] = [];
  for (const at of peaks.sort((a, b) => contrast[b] - contrast[a])) {
    const disc = { x: GRID * (at % width), y: GRID * Math.floor(at / width), radius };
    if (discs.every((other) => distance(other, disc) > radius)) discs.push(disc);
    if (discs.length === MAX_DISCS || contrast[at] < MIN_CONTRAST_SHARE * contrast[peaks[0]]) break;
  }
  return discs;
}

function squaredStep({ y, u, v }: View, a: number, b: number): number {
  const light = y[a] - y[b];
  const blue = u[a] - u[b];
  const red = v[a] - v[b];
  return light * light + CHROMA_WEIGHT * (blue * blue + red * red);
}

/** From 0 to 1: how much of a circle lies on an edge that runs along it. */
export function roundness({ view, palette }: Omit<Scene, 'colours'>, { x, y, radius }: Disc): number {
  const faint = (FAINT_EDGE / palette.gain) ** 2;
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
export function colourOnRing(scene: Scene, { x, y, radius }: Disc, radii: number): number {
  const reach = radii * radius;
  let total = 0;
  for (let k = 0; k < DIRECTIONS; k++)
    total += ballnessAt(scene, pixelAt(scene.view, x + reach * COS[k], y + reach * SIN[k]));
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

function fitToBall(scene: Scene, disc: Disc): number {
  return roundness(scene, disc) + colourOnRing(scene, disc, 0.75) - 0.7 * colourOnRing(scene, disc, 1.25);
}

/** The places in a view that might be the ball. */
export function discsIn(scene: Scene, radius: number): Disc[] {
  return patchesOfColour(scene, radius).map((disc) => settled(disc, (one) => fitToBall(scene, one)));
}

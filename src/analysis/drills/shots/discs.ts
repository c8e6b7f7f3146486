import type { Box, Size } from '../../frames/types';
import { clamp, distance } from '../../maths/geometry';
import { type Backdrop, boxInView, changeFrom, type View } from './backdrop';
import type { Sighting } from './hoop';

export type Disc = Omit<Sighting, 'timeSec'>;

type RoughDisc = Omit<Disc, 'contrast' | 'crowding'>;

/** In rim widths. */
export interface DiscSearch {
  widths: readonly number[];
  /** What the view shows. */
  area: Box;
  frame: Box;
  most: number;
}

/** A pixel's full weight. It gets there at twice its tolerance. */
const SOLID = 16;
/** A ball half hidden by the net still reaches this. */
const MIN_ROUNDNESS = 0.3;
/** When more of the view than this changes, the phone or the light has moved, or someone is at the lens. */
const MAX_CHANGED_SHARE = 0.4;
/** Half the side of a square that a disc just fills, and of the square around it that should be still. */
const CORE = 0.42;
const SURROUND = 0.85;
/** Movement within this many rim widths crowds a disc: far enough to take in the body under a head. */
const NEARBY = 2;

interface Movement {
  width: number;
  height: number;
  change: Uint8Array;
  weights: Uint8Array;
  /** Summed-area table of `weights`, with a leading row and column of zeros. */
  sums: Int32Array;
  moved: number[];
}

/** Used again from frame to frame: fresh buffers pile up faster than they are collected. */
let scratch: Movement | undefined;

function blankMovement({ width, height }: Size): Movement {
  if (scratch?.width !== width || scratch.height !== height) {
    const [change, weights] = [new Uint8Array(width * height), new Uint8Array(width * height)];
    scratch = { width, height, change, weights, sums: new Int32Array((width + 1) * (height + 1)), moved: [] };
  }
  return { ...scratch, weights: scratch.weights.fill(0), moved: [] };
}

function sumWeights({ width, height, weights, sums }: Movement): void {
  const stride = width + 1;
  for (let row = 0; row < height; row++) {
    for (let column = 0, total = 0, at = (row + 1) * stride + 1; column < width; column++, at++) {
      total += weights[row * width + column];
      sums[at] = sums[at - stride] + total;
    }
  }
}

function movementIn(view: View, backdrop: Backdrop, within: Box): Movement {
  const movement = blankMovement(view);
  const { width, height, change, weights, moved } = movement;
  const { tolerance } = backdrop;
  changeFrom(backdrop, view, change);
  const left = Math.max(0, Math.ceil(within.x));
  const right = Math.min(width, Math.floor(within.x + within.width));
  const bottom = Math.min(height, Math.floor(within.y + within.height));
  for (let row = Math.max(0, Math.ceil(within.y)); row < bottom; row++) {
    for (let i = row * width + left, end = row * width + right; i < end; i++) {
      if (change[i] <= tolerance[i]) continue;
      weights[i] = Math.min(SOLID, (SOLID * (change[i] - tolerance[i])) / tolerance[i]);
      if (weights[i] >= SOLID / 2) moved.push(i);
    }
  }
  if (moved.length > 0) sumWeights(movement);
  return movement;
}

function weightAround({ width, height, sums }: Movement, x: number, y: number, reach: number): number {
  const left = Math.max(0, x - reach);
  const right = Math.min(width, x + reach + 1);
  const top = Math.max(0, y - reach) * (width + 1);
  const bottom = Math.min(height, y + reach + 1) * (width + 1);
  return sums[bottom + right] - sums[bottom + left] - sums[top + right] + sums[top + left];
}

/** Every place and width where a moving core stands in still surroundings. */
function roughDiscs(movement: Movement, widths: readonly number[]): RoughDisc[] {
  const found: RoughDisc[] = [];
  for (const width of widths) {
    const core = Math.max(1, Math.round(CORE * width - 0.5));
    const surround = Math.max(core + 2, Math.round(SURROUND * width - 0.5));
    const coreWeight = SOLID * (2 * core + 1) ** 2;
    const ringWeight = SOLID * (2 * surround + 1) ** 2 - coreWeight;
    for (const at of movement.moved) {
      const x = at % movement.width;
      const y = (at - x) / movement.width;
      const inside = weightAround(movement, x, y, core);
      if (inside < MIN_ROUNDNESS * coreWeight) continue;
      const ring = weightAround(movement, x, y, surround) - inside;
      const roundness = inside / coreWeight - (1.5 * ring) / ringWeight;
      if (roundness >= MIN_ROUNDNESS) found.push({ x: x + 0.5, y: y + 0.5, width, roundness });
    }
  }
  return found;
}

/** Takes the centre and the width from the moving pixels themselves, to a fraction of a pixel. */
function refined(movement: Movement, rough: RoughDisc, nearby: number): Disc {
  const { width, height, weights, change } = movement;
  const reach = 0.7 * rough.width;
  const span = (centre: number, length: number): number[] =>
    [centre - reach, centre + reach].map((edge) => clamp(Math.floor(edge), 0, length - 1));
  const [[left, right], [top, bottom]] = [span(rough.x, width), span(rough.y, height)];
  const total = { weight: 0, x: 0, y: 0, change: 0 };
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      if ((column + 0.5 - rough.x) ** 2 + (row + 0.5 - rough.y) ** 2 > reach ** 2) continue;
      const weight = weights[row * width + column];
      total.weight += weight;
      total.x += weight * (column + 0.5);
      total.y += weight * (row + 0.5);
      total.change += weight * change[row * width + column];
    }
  }
  return {
    x: total.x / total.weight,
    y: total.y / total.weight,
    width: 2 * Math.sqrt(total.weight / SOLID / Math.PI),
    roundness: rough.roundness,
    contrast: total.change / total.weight,
    crowding: weightAround(movement, Math.floor(rough.x), Math.floor(rough.y), nearby) / total.weight - 1,
  };
}

/** The round things that differ from the backdrop, roundest first. Colour is not assumed: balls come in many. */
export function findDiscs(view: View, backdrop: Backdrop, { widths, area, frame, most }: DiscSearch): Disc[] {
  const movement = movementIn(view, backdrop, boxInView(frame, area, view));
  if (movement.moved.length > MAX_CHANGED_SHARE * view.width * view.height) return [];
  const detail = view.width / area.width;
  const kept: RoughDisc[] = [];
  for (const disc of roughDiscs(
    movement,
    widths.map((width) => width * detail),
  ).sort((a, b) => b.roundness - a.roundness)) {
    if (kept.every((other) => distance(disc, other) > 0.6 * (disc.width + other.width))) kept.push(disc);
    if (kept.length === most) break;
  }
  return kept.map((rough) => {
    const { x, y, width, ...looks } = refined(movement, rough, Math.round(NEARBY * detail));
    return { ...looks, x: area.x + x / detail, y: area.y + y / detail, width: width / detail };
  });
}

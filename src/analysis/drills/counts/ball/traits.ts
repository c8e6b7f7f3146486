// What a disc of a glimpse looks like, read from a few rings of cells.
import { range } from 'd3-array';
import type { Disc } from '../../../vision/discs';
import { cellAt, toCell, toPixel } from '../../../vision/view';
import { binAt, type ColourTable, weightOfMotion } from './colours';
import type { Glimpse } from './glimpses';

const DIRECTIONS = 16;
const COS = Float32Array.from(range(DIRECTIONS), (k) => Math.cos((2 * Math.PI * k) / DIRECTIONS));
const SIN = Float32Array.from(range(DIRECTIONS), (k) => Math.sin((2 * Math.PI * k) / DIRECTIONS));
/** A step of this many levels is half an edge, or half a movement; sensor noise and grass are below it. */
const FAINT_STEP = 13;
/** Video keeps less contrast in colour than in brightness. */
const CHROMA_WEIGHT = 4;
/** In ball widths from the centre. */
export const RING = { middle: 0.18, rim: 0.37, outside: 0.65, beyond: 0.9 };

/** A glimpse, with what is known of the ball's colours. */
export interface Tinted {
  glimpse: Glimpse;
  /** Without it, whatever moves is taken to be of the ball's colour. */
  colours?: ColourTable;
}

/** In levels squared, between a place in one glimpse and a place in another or the same. */
function squaredStep(a: Glimpse, ax: number, ay: number, b: Glimpse, bx: number, by: number): number {
  const light = a.view.data[cellAt(a.view, ax, ay)] - b.view.data[cellAt(b.view, bx, by)];
  const inA = cellAt(a.coarse, ax / 2, ay / 2);
  const inB = cellAt(b.coarse, bx / 2, by / 2);
  const blue = a.coarse.u[inA] - b.coarse.u[inB];
  const red = a.coarse.v[inA] - b.coarse.v[inB];
  return light * light + CHROMA_WEIGHT * (blue * blue + red * red);
}

/** From 0 to 1: how much of a circle lies on an edge that runs along it. */
export function outlineAt(glimpse: Glimpse, { x, y, width }: Disc): number {
  let total = 0;
  for (let k = 0; k < DIRECTIONS; k++) {
    const dx = 1.2 * COS[k];
    const dy = 1.2 * SIN[k];
    const px = x + (width / 2) * COS[k];
    const py = y + (width / 2) * SIN[k];
    const across = squaredStep(glimpse, px + dx, py + dy, glimpse, px - dx, py - dy);
    const along = squaredStep(glimpse, px - dy, py + dx, glimpse, px + dy, py - dx);
    total += across / (across + 3 * along + FAINT_STEP ** 2);
  }
  return total / DIRECTIONS;
}

const motionAt = ({ coarse, motion }: Glimpse, x: number, y: number): number =>
  motion[cellAt(coarse, x / 2, y / 2)];

/** From 0 to 1: ball colour in one direction. Outside the disc, that of the background counts for less. */
function ballnessAt({ glimpse, colours }: Tinted, disc: Disc, ring: number, k: number): number {
  const x = disc.x + ring * disc.width * COS[k];
  const y = disc.y + ring * disc.width * SIN[k];
  if (!colours) return motionAt(glimpse, x, y) / 255;
  const colour = colours[binAt(glimpse, x, y)] / 255;
  return ring < 0.5 ? colour : colour * weightOfMotion(motionAt(glimpse, x, y));
}

export function ballnessOn(tinted: Tinted, disc: Disc, ring: number): number {
  let total = 0;
  for (let k = 0; k < DIRECTIONS; k++) total += ballnessAt(tinted, disc, ring, k);
  return total / DIRECTIONS;
}

/** From 0 to 1: ball colour that carries on out of both sides of the disc, as a limb's does. */
function runsThrough(tinted: Tinted, disc: Disc): number {
  const out = (k: number): number =>
    ballnessAt(tinted, disc, RING.outside, k) + ballnessAt(tinted, disc, RING.beyond, k);
  let most = 0;
  for (let k = 0; k < DIRECTIONS / 2; k++) most = Math.max(most, Math.min(out(k), out(k + DIRECTIONS / 2)));
  return most / 2;
}

/** Each from 0 to 1: ball colour within, at the rim and around; a limb; a round outline. */
export const shapeOf = (tinted: Tinted, disc: Disc): number[] => [
  ballnessOn(tinted, disc, RING.middle),
  ballnessOn(tinted, disc, RING.rim),
  ballnessOn(tinted, disc, RING.outside),
  runsThrough(tinted, disc),
  outlineAt(tinted.glimpse, disc),
];

/** A disc's mean brightness, blue and red difference, and spread of brightness, in levels. */
export function toneOf({ view, coarse }: Glimpse, { x, y, width }: Disc): number[] {
  let [brightness, squares, blue, red] = [0, 0, 0, 0];
  const count = 2 * DIRECTIONS;
  for (let i = 0; i < count; i++) {
    const reach = width * (i % 2 ? RING.rim : RING.middle);
    const px = x + reach * COS[i >> 1];
    const py = y + reach * SIN[i >> 1];
    const level = view.data[cellAt(view, px, py)];
    const cell = cellAt(coarse, px / 2, py / 2);
    brightness += level / count;
    squares += (level * level) / count;
    blue += coarse.u[cell] / count;
    red += coarse.v[cell] / count;
  }
  return [brightness, blue, red, Math.sqrt(Math.max(0, squares - brightness ** 2))];
}

/** From 0 to 1: how much of a disc is neither the background nor what was there a moment before. */
export function movementOf(glimpse: Glimpse, disc: Disc, before: Glimpse): number {
  const { view } = glimpse;
  const there = toCell(before.view, toPixel(view, disc));
  const scale = view.step / before.view.step;
  let [changed, foreground] = [0, 0];
  for (let k = 0; k < DIRECTIONS; k++) {
    const reach = disc.width * (k % 2 ? RING.rim : RING.middle);
    const [dx, dy] = [reach * COS[k], reach * SIN[k]];
    const step = Math.sqrt(
      squaredStep(glimpse, disc.x + dx, disc.y + dy, before, there.x + scale * dx, there.y + scale * dy),
    );
    changed += step / (step + FAINT_STEP);
    foreground += motionAt(glimpse, disc.x + dx, disc.y + dy) / 255;
  }
  return Math.min(changed, foreground) / DIRECTIONS;
}

import { mean } from 'd3-array';
import { clamp } from '../../../maths/geometry';
import { type Disc, pixelsIn, type View } from './view';

const BINS = { y: 16, u: 32, v: 32 };
const CELLS = BINS.y * BINS.u * BINS.v;
/** Only the middle of a disc is surely ball. */
const CORE = 0.85;
/** Dim clips are stretched towards this mean brightness, so that their colours fill as many bins. */
const USUAL_BRIGHTNESS = 120;
const MAX_GAIN = 3;
/** A colour must be this many times commoner on the ball than around it to be an even bet. */
const EVEN_ODDS = 3;
/** Shared by the whole table, so that a colour seen nowhere is not taken for the ball. */
const UNSEEN_SHARE = 0.5 / CELLS;

/** Sorts a clip's colours into the cells of a table. */
export interface Palette {
  gain: number;
  y: Uint16Array;
  u: Uint16Array;
  v: Uint16Array;
}

export interface DiscInView {
  view: View;
  disc: Disc;
}

export function paletteFor(views: View[]): Palette {
  const brightness = mean(views, (view) => mean(view.y)) ?? USUAL_BRIGHTNESS;
  const gain = clamp(USUAL_BRIGHTNESS / brightness, 1, MAX_GAIN);
  const axis = (bins: number, stride: number, shareOf: (level: number) => number): Uint16Array =>
    Uint16Array.from(
      { length: 256 },
      (_, level) => stride * clamp(Math.floor(bins * shareOf(level)), 0, bins - 1),
    );
  // Real colours lie within about 80 levels of grey.
  const chromaShare = (level: number): number => 0.5 + (gain * (level - 128)) / 160;
  return {
    gain,
    y: axis(BINS.y, BINS.u * BINS.v, (level) => Math.sqrt((gain * level) / 256 / Math.min(gain, 1.5))),
    u: axis(BINS.u, BINS.v, chromaShare),
    v: axis(BINS.v, 1, chromaShare),
  };
}

export const cellOf = (palette: Palette, { y, u, v }: View, pixel: number): number =>
  palette.y[y[pixel]] + palette.u[u[pixel]] + palette.v[v[pixel]];

/** Spreads each cell to its neighbours, since light and blur shift a colour a little. */
function blurred(table: Float32Array): Float32Array {
  return [1, BINS.v, BINS.u * BINS.v].reduce((source, stride) => {
    const spread = new Float32Array(CELLS);
    for (let cell = 0; cell < CELLS; cell++) {
      const share = source[cell] / 4;
      if (share === 0) continue;
      spread[cell] += 2 * share;
      if (cell >= stride) spread[cell - stride] += share;
      if (cell + stride < CELLS) spread[cell + stride] += share;
    }
    return spread;
  }, table);
}

function addDiscs(table: Float32Array, palette: Palette, discs: DiscInView[], weight: number): void {
  for (const { view, disc } of discs) {
    const pixels = pixelsIn(view, { ...disc, radius: CORE * disc.radius });
    for (const pixel of pixels) table[cellOf(palette, view, pixel)] += weight / pixels.length / discs.length;
  }
}

/** The share of a disc in each cell. */
export function coloursOf(palette: Palette, disc: DiscInView): Float32Array {
  const table = new Float32Array(CELLS);
  addDiscs(table, palette, [disc], 1);
  return blurred(table);
}

/** From 0 for no colour in common to 1 for the same colours (the Bhattacharyya coefficient). */
export function likeness(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let cell = 0; cell < CELLS; cell++) if (a[cell] > 0) total += Math.sqrt(a[cell] * b[cell]);
  return total;
}

/** For each cell, from 0 to 255: how much its colour says ball rather than scenery, athlete or look-alike. */
export function ballColours(palette: Palette, balls: DiscInView[][], lookAlikes: DiscInView[]): Uint8Array {
  const [ball, other] = [new Float32Array(CELLS), new Float32Array(CELLS)];
  const groups = balls.filter((group) => group.length > 0);
  for (const group of groups) addDiscs(ball, palette, group, 1 / groups.length);
  addDiscs(other, palette, lookAlikes, 0.15);
  const scenes = groups.flat();
  // A prime stride samples every part of a view, whatever its width.
  const stride = 23;
  for (const { view } of scenes) {
    const weight = stride / view.y.length / scenes.length;
    for (let pixel = 0; pixel < view.y.length; pixel += stride) other[cellOf(palette, view, pixel)] += weight;
  }
  const [onBall, around] = [blurred(ball), blurred(other)];
  const table = new Uint8Array(CELLS);
  for (let cell = 0; cell < CELLS; cell++) {
    table[cell] = (255 * onBall[cell]) / (onBall[cell] + EVEN_ODDS * (around[cell] + UNSEEN_SHARE));
  }
  return table;
}

import { clamp } from '../../../maths/geometry';
import type { Disc } from '../../../vision/discs';
import { cellAt, type View } from '../../../vision/view';
import type { Glimpse } from './glimpses';

const BINS = { y: 16, u: 32, v: 32 };
const ALL_BINS = BINS.y * BINS.u * BINS.v;
/** Real colours lie within this many levels of grey. */
const CHROMA_REACH = 80;
/** In ball widths: only the middle of a disc is surely ball. */
const CORE_REACH = 0.42;
/** A colour must be this many times commoner on the ball than around it to be an even bet. */
const EVEN_ODDS = 3;
/** Things that were taken for the ball count as this share of a whole view. */
const LOOK_ALIKE_SHARE = 0.15;
/** The background counts for this much of what moves: enough to find a ball that is held still. */
const STILL_WEIGHT = 0.35;

/** A disc in the cells of a glimpse's view. */
export interface Example {
  glimpse: Glimpse;
  disc: Disc;
}

/** For each bin, from 0 to 255: how much its colour says ball rather than scenery, athlete or look-alike. */
export type ColourTable = Uint8Array;

const axis = (bins: number, stride: number, shareOf: (level: number) => number): Uint16Array =>
  Uint16Array.from(
    { length: 256 },
    (_, level) => stride * clamp(Math.floor(bins * shareOf(level)), 0, bins - 1),
  );
const chromaShare = (level: number): number => 0.5 + (level - 128) / (2 * CHROMA_REACH);
const Y_BINS = axis(BINS.y, BINS.u * BINS.v, (level) => Math.sqrt(level / 256));
const U_BINS = axis(BINS.u, BINS.v, chromaShare);
const V_BINS = axis(BINS.v, 1, chromaShare);

export const binOf = ({ y, u, v }: View, cell: number): number =>
  Y_BINS[y[cell]] + U_BINS[u[cell]] + V_BINS[v[cell]];

/** At a place in the cells of the glimpse's view. */
export function binAt({ view, coarse }: Glimpse, x: number, y: number): number {
  const cell = cellAt(coarse, x / 2, y / 2);
  return Y_BINS[view.data[cellAt(view, x, y)]] + U_BINS[coarse.u[cell]] + V_BINS[coarse.v[cell]];
}

/** From `STILL_WEIGHT` to 1, for a cell of a glimpse's `motion`. */
export const weightOfMotion = (motion: number): number => STILL_WEIGHT + ((1 - STILL_WEIGHT) / 255) * motion;

/** Spreads each bin to its neighbours, since light and blur shift a colour a little. */
function blurred(table: Float32Array): Float32Array {
  return [1, BINS.v, BINS.u * BINS.v].reduce((source, stride) => {
    const spread = new Float32Array(ALL_BINS);
    for (let bin = 0; bin < ALL_BINS; bin++) {
      const share = source[bin] / 4;
      if (share === 0) continue;
      spread[bin] += 2 * share;
      if (bin >= stride) spread[bin - stride] += share;
      if (bin + stride < ALL_BINS) spread[bin + stride] += share;
    }
    return spread;
  }, table);
}

function addDiscs(table: Float32Array, examples: Example[], weight: number): void {
  for (const { glimpse, disc } of examples) {
    const reach = CORE_REACH * disc.width;
    const share = weight / (Math.PI * reach ** 2) / examples.length;
    for (let down = 0.5 - reach; down < reach; down++) {
      const half = Math.sqrt(reach ** 2 - down ** 2);
      for (let across = 0.5 - half; across < half; across++) {
        table[binAt(glimpse, disc.x + across, disc.y + down)] += share;
      }
    }
  }
}

/** Each group of balls counts equally. */
export function ballColours(groups: Example[][], lookAlikes: Example[]): ColourTable {
  const [ball, other] = [new Float32Array(ALL_BINS), new Float32Array(ALL_BINS)];
  for (const group of groups) addDiscs(ball, group, 1 / groups.length);
  addDiscs(other, lookAlikes, LOOK_ALIKE_SHARE);
  const examples = groups.flat();
  // A prime stride samples every part of a view, whatever its width.
  const stride = 7;
  for (const { coarse, motion } of examples.map(({ glimpse }) => glimpse)) {
    const share = stride / coarse.y.length / examples.length;
    for (let cell = 0; cell < coarse.y.length; cell += stride) {
      other[binOf(coarse, cell)] += share * weightOfMotion(motion[cell]);
    }
  }
  const [onBall, around] = [blurred(ball), blurred(other)];
  const table = new Uint8Array(ALL_BINS);
  for (let bin = 0; bin < ALL_BINS; bin++) {
    // Half a view, spread over the whole table, keeps a colour seen nowhere from being taken for the ball's.
    table[bin] = (255 * onBall[bin]) / (onBall[bin] + EVEN_ODDS * (around[bin] + 0.5 / ALL_BINS));
  }
  return table;
}

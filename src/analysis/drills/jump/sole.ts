import { cumsum, max, maxIndex, mean, median, range } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { clamp } from '../../maths/geometry';
import type { Sighting } from './body';
import type { Lift } from './contact';
import type { Still } from './excerpt';

/** In body heights: half the width of the strip that is watched, enough for a toe that swings back. */
const STRIP_HALF_WIDTH = 0.07;
/** In body heights: how far above and below the model's toe the sole can be. */
const SOLE_ABOVE = 0.02;
const SOLE_BELOW = 0.1;
/** In body heights: the toe of a shoe, and the depth over which a sole's edge is sharp. */
const TOE_WIDTH = 0.017;
const EDGE_DEPTH = 0.01;
/** Shadows and reflections change brightness far more than colour, so colour counts double. */
const COLOUR_WEIGHT = 2;
/** The lowest edge that is at least this share of the sharpest is the sole; higher ones are trim. */
const SOLE_SHARPNESS = 0.5;
/** In body heights: how far the smear of a moving foot can trail below it. */
const BLUR_DEPTH = 0.04;
/** Anything that keeps more of the foot's contrast than this cannot be told from the foot. */
const MAX_SHADOW_SHARE = 0.5;
/** Only this share of the toe's rise is used: above it, the empty floor's picture holds the feet. */
const USABLE_RISE = 0.85;

export interface SoleTrace {
  lifts: Lift[];
  /** The planted foot's contrast, over that of the same rows once it has left. */
  clarity: number;
}

export interface SoleScene {
  /** From the planted foot to the apex. */
  stills: Still[];
  apex: Sighting;
  apexSec: number;
  /** The planted toe. */
  toe: { x: number; y: number };
  /** How far the toes have risen, and drifted, at the apex. */
  rise: number;
  drift: number;
}

function channelsOf(picture: Picture, strip: Box): Uint8Array[] {
  const { u, v } = picture.chroma(strip, strip);
  return [picture.luma(strip, strip).data, u.data, v.data];
}

/** For each row of the strip, the most that a toe's width of it differs from the empty floor. */
function rowContrasts([y, u, v]: Uint8Array[], empty: Uint8Array[], strip: Box, toeWidth: number): number[] {
  const [emptyY, emptyU, emptyV] = empty;
  const running = new Float32Array(strip.width + 1);
  return range(strip.height).map((row) => {
    let most = 0;
    for (let column = 0, at = row * strip.width; column < strip.width; column++, at++) {
      const colour = (u[at] - emptyU[at]) ** 2 + (v[at] - emptyV[at]) ** 2;
      running[column + 1] =
        running[column] + Math.sqrt((y[at] - emptyY[at]) ** 2 + COLOUR_WEIGHT ** 2 * colour);
      most = Math.max(most, running[column + 1] - running[Math.max(0, column + 1 - toeWidth)]);
    }
    return most / toeWidth;
  });
}

/** The first row below the planted sole. */
function floorRow(planted: number[], fromRow: number, depth: number): number {
  const meanOver = (row: number): number => mean(planted.slice(Math.max(0, row), row + depth)) ?? 0;
  const drops = planted.map((_, row) =>
    row < fromRow || row + depth > planted.length ? 0 : meanOver(row - depth) - meanOver(row),
  );
  const sharpest = drops[maxIndex(drops)];
  let row = drops.findLastIndex((drop) => drop >= SOLE_SHARPNESS * sharpest);
  while (drops[row - 1] > drops[row]) row--;
  return row;
}

/** The first row below the foot: the split that best leaves covered rows above it and clear ones below. */
function edgeRow(contrasts: number[], covered: number[], clear: number[]): number {
  const spans = clear.map((level, row) => covered[row] - level);
  const typical = median(spans) ?? 0;
  const votes = spans.map((span, row) => {
    // A row where the foot matches its background says little either way.
    const weight = Math.min(1, span / typical) ** 2;
    return weight * (clamp((contrasts[row] - clear[row]) / span, 0, 1) - 0.5);
  });
  return maxIndex([0, ...cumsum(votes)]);
}

/** Finds the edges twice. The first pass shows how dark the foot's shadow makes each row once it has left. */
function edgeRows(rows: number[][], planted: number[], floor: number, blur: number): number[] {
  const rough = rows.map((contrasts) => edgeRow(contrasts, planted, new Array<number>(floor).fill(0)));
  const down = rows.filter((_, i) => rough[i] === floor);
  const covered = range(floor).map((row) => median(down, (contrasts) => contrasts[row]) ?? planted[row]);
  const shadowed = covered.map((level, row) => {
    const darkest = max(rows, (contrasts, i) => (rough[i] < row - blur ? contrasts[row] : 0)) ?? 0;
    return Math.min(darkest, MAX_SHADOW_SHARE * level);
  });
  return rows.map((contrasts) => edgeRow(contrasts, covered, shadowed));
}

/**
 * Follows the lowest edge of one foot. The still at the apex shows the floor without it, so each row's
 * difference from that still says whether the foot is there.
 */
export function traceSole({ stills, apex, apexSec, toe, rise, drift }: SoleScene): SoleTrace | undefined {
  const inPixels = (bodyHeights: number): number => Math.max(1, Math.round(bodyHeights * apex.height));
  const top = Math.round(toe.y - USABLE_RISE * rise);
  const strip = {
    x: Math.round(toe.x + Math.min(0, drift / 2)) - inPixels(STRIP_HALF_WIDTH),
    y: top,
    width: 2 * inPixels(STRIP_HALF_WIDTH) + Math.round(Math.abs(drift / 2)),
    height: Math.round(toe.y) + inPixels(SOLE_BELOW + EDGE_DEPTH) - top,
  };
  const [empty, ...others] = stills.map(({ picture }) => channelsOf(picture, strip)).reverse();
  const rows = others.reverse().map((channels) => rowContrasts(channels, empty, strip, inPixels(TOE_WIDTH)));
  if (rows.length < 3) return undefined;

  const planted = rows[0].map((contrast, row) => (contrast + rows[1][row]) / 2);
  const floor = floorRow(planted, toe.y - top - inPixels(SOLE_ABOVE), inPixels(EDGE_DEPTH));
  const edges = edgeRows(rows, planted, floor, inPixels(BLUR_DEPTH));
  const lifts = edges.flatMap((edge, i) =>
    edge === 0
      ? []
      : { fromApexSec: Math.abs(stills[i].timeSec - apexSec), lift: (floor - edge) / apex.height },
  );
  const nearFloor = (contrasts: number[]): number =>
    mean(contrasts.slice(Math.max(0, floor - inPixels(SOLE_ABOVE)), floor)) ?? 0;
  const vacated = rows.filter((_, i) => floor - edges[i] > inPixels(SOLE_ABOVE));
  return { lifts, clarity: nearFloor(planted) / (median(vacated, nearFloor) ?? Infinity) };
}

import { extent, mean, median, range } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import type { Sighting } from './body';
import type { Lift } from './contact';
import { edgeRows, floorRows } from './edges';
import type { Still } from './excerpt';

/** In body heights: how far the strip that is watched reaches past the toes, which swing back as they rise. */
const STRIP_MARGIN = 0.06;
/** In body heights: how far above and below the model's toe the sole can be. */
const SOLE_ABOVE = 0.02;
const SOLE_BELOW = 0.11;
/** In body heights: the toe of a shoe. */
const TOE_WIDTH = 0.017;
/** Shadows darken the floor and leave its hue, so a change of hue counts most and darkening least. */
const COLOUR_WEIGHT = 3;
const DARKER_WEIGHT = 0.7;
const GREY = 128;
/** A planted foot with less than this contrast over the shadow that it leaves is not seen by its edge. */
const MIN_CLARITY = 1.5;
/** Only this share of the toe's rise is used: above it, the empty floor's picture holds the feet. */
const USABLE_RISE = 0.85;

export interface SoleScene {
  /** From the planted foot to the apex. */
  stills: Still[];
  apex: Sighting;
  apexSec: number;
  /** The planted toe's level, and every place along the floor where its tip may be. */
  toeY: number;
  toesX: number[];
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
      // A shadow scales the floor's colour with its brightness, so only the rest of the change counts as colour.
      const shade = y[at] < emptyY[at] ? y[at] / emptyY[at] : 1;
      const blue = u[at] - GREY - shade * (emptyU[at] - GREY);
      const red = v[at] - GREY - shade * (emptyV[at] - GREY);
      const light = (y[at] - emptyY[at]) * (shade < 1 ? DARKER_WEIGHT : 1);
      running[column + 1] =
        running[column] + Math.sqrt(light ** 2 + COLOUR_WEIGHT ** 2 * (blue ** 2 + red ** 2));
      most = Math.max(most, running[column + 1] - running[Math.max(0, column + 1 - toeWidth)]);
    }
    return most / toeWidth;
  });
}

/**
 * Follows the lowest edge of one foot. The still at the apex shows the floor without it, so each row's
 * difference from that still says whether the foot is there. Yields one trace for each level that
 * the floor could be at, the likeliest first.
 */
export function* traceSole({
  stills,
  apex,
  apexSec,
  toeY,
  toesX,
  rise,
  drift,
}: SoleScene): Generator<Lift[]> {
  const inPixels = (bodyHeights: number): number => Math.max(1, Math.round(bodyHeights * apex.height));
  const top = Math.round(toeY - USABLE_RISE * rise);
  const [left = 0, right = 0] = extent(toesX.flatMap((x) => [x, x + drift / 2]));
  const strip = {
    x: Math.round(left) - inPixels(STRIP_MARGIN),
    y: top,
    width: Math.round(right - left) + 2 * inPixels(STRIP_MARGIN),
    height: Math.round(toeY) + inPixels(SOLE_BELOW) - top,
  };
  const [empty, ...others] = stills.map(({ picture }) => channelsOf(picture, strip)).reverse();
  const rows = others.reverse().map((channels) => rowContrasts(channels, empty, strip, inPixels(TOE_WIDTH)));
  if (rows.length < 3) return;

  const planted = rows[0].map((contrast, row) => (contrast + rows[1][row]) / 2);
  const toeDepth = inPixels(SOLE_ABOVE);
  for (const floor of floorRows(planted, toeY - top - toeDepth, apex.height)) {
    const edges = edgeRows(rows, planted, floor, apex.height);
    const atToe = (contrasts: number[]): number =>
      mean(contrasts.slice(Math.max(0, floor - toeDepth), floor)) ?? 0;
    const vacated = rows.filter((_, i) => floor - edges[i] > toeDepth);
    if (atToe(planted) < MIN_CLARITY * (median(vacated, atToe) ?? Infinity)) continue;
    yield edges.flatMap((edge, i) =>
      edge === 0
        ? []
        : { fromApexSec: Math.abs(stills[i].timeSec - apexSec), lift: (floor - edge) / apex.height },
    );
  }
}

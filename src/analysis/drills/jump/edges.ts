// Each still of a foot is reduced to one contrast for every row of pixels, from the top down.
import { cumsum, max, maxIndex, mean, median, range } from 'd3-array';
import { clamp, lerp } from '../../maths/geometry';

/** In body heights: the depth over which a sharp sole's edge falls away, and how far a blurred one trails. */
const EDGE_DEPTH = 0.01;
const BLUR_DEPTH = 0.04;
/** The lowest edge that is at least this share of the sharpest is the sole; higher ones are trim. */
const SOLE_SHARPNESS = 0.5;
/** Where a dark shoe meets its own shadow, the edge can be this faint. */
const SHADED_SOLE_SHARPNESS = 0.15;
/** Anything that keeps more of the foot's contrast than this cannot be told from the foot. */
const MAX_SHADOW_SHARE = 0.5;
/** A sharp foot ends where it covers half of a row. A blurred toe is a faint smear, and covers far less. */
const COVER = { blurred: 0.25, sharp: 0.48 };
/** The share of the foot's contrast that falls away at its edge, when it is that blurred or that sharp. */
const EDGE_DROP = { blurred: 0.35, sharp: 0.6 };

/** Each row's contrast with the foot on it, and with only the foot's shadow. */
interface Levels {
  covered: number[];
  clear: number[];
}

const edgeDepth = (bodyHeight: number): number => Math.max(1, Math.round(EDGE_DEPTH * bodyHeight));

function dropsDown(values: number[], bodyHeight: number): number[] {
  const depth = edgeDepth(bodyHeight);
  const meanFrom = (row: number): number => mean(values.slice(row, row + depth)) ?? 0;
  return values.map((_, row) =>
    row < depth || row + depth > values.length ? 0 : meanFrom(row - depth) - meanFrom(row),
  );
}

/**
 * Rows that could be the first below the planted sole, no higher than `fromRow`. The likeliest comes first;
 * the higher ones after it are for when that is the edge of a hard shadow.
 */
export function floorRows(planted: number[], fromRow: number, bodyHeight: number): number[] {
  const depth = edgeDepth(bodyHeight);
  const foot = median(planted.slice(Math.max(0, fromRow), fromRow + BLUR_DEPTH * bodyHeight)) ?? 0;
  const underFoot = (row: number): boolean =>
    row >= fromRow && planted[row - depth] >= MAX_SHADOW_SHARE * foot;
  const drops = dropsDown(planted, bodyHeight).map((drop, row) => (underFoot(row) ? drop : 0));
  const sharpest = max(drops) ?? 0;
  const peaks = range(1, drops.length - 1).filter(
    (row) => drops[row] > drops[row - 1] && drops[row] >= drops[row + 1],
  );
  const lowest = peaks.findLast((row) => drops[row] >= SOLE_SHARPNESS * sharpest) ?? 0;
  return peaks.filter((row) => row <= lowest && drops[row] >= SHADED_SOLE_SHARPNESS * sharpest).reverse();
}

const coverOf = (contrasts: number[], { covered, clear }: Levels): number[] =>
  clear.map((level, row) => clamp((contrasts[row] - level) / (covered[row] - level) || 0, 0, 1));

/** The first row below the foot: the split that best leaves covered rows above it and clear ones below. */
function edgeRow(contrasts: number[], levels: Levels, minCover: number): number {
  const spans = levels.clear.map((level, row) => levels.covered[row] - level);
  const typical = median(spans) ?? 0;
  const votes = coverOf(contrasts, levels).map((cover, row) => {
    // A row where the foot matches its background says little either way.
    const weight = Math.min(1, spans[row] / typical) ** 2;
    return weight * (Math.min(cover, 2 * minCover) - minCover);
  });
  return maxIndex([0, ...cumsum(votes)]);
}

/**
 * The foot's edge in each still, from 0 (above the top row) to `floor`. A rough pass comes first, to learn
 * how dark the foot's shadow is and how blurred the moving foot.
 */
export function edgeRows(stills: number[][], planted: number[], floor: number, bodyHeight: number): number[] {
  const blur = BLUR_DEPTH * bodyHeight;
  const unshadowed = { covered: planted, clear: new Array<number>(floor).fill(0) };
  const rough = stills.map((contrasts) => edgeRow(contrasts, unshadowed, COVER.sharp));

  const down = stills.filter((_, i) => rough[i] === floor);
  const covered = range(floor).map((row) => median(down, (contrasts) => contrasts[row]) ?? planted[row]);
  const clear = covered.map((level, row) => {
    const darkest = max(stills, (contrasts, i) => (rough[i] < row - blur ? contrasts[row] : 0)) ?? 0;
    return Math.min(darkest, MAX_SHADOW_SHARE * level);
  });

  const edgeDrop = median(stills, (contrasts, i) => {
    if (rough[i] < blur || rough[i] > floor - blur / 2) return undefined;
    const drops = dropsDown(coverOf(contrasts, { covered, clear }), bodyHeight);
    return max(drops.slice(rough[i] - blur / 2, rough[i] + blur / 2));
  });
  const sharpness = ((edgeDrop ?? 1) - EDGE_DROP.blurred) / (EDGE_DROP.sharp - EDGE_DROP.blurred);
  const minCover = lerp(COVER.blurred, COVER.sharp, clamp(sharpness, 0, 1));
  return stills.map((contrasts) => edgeRow(contrasts, { covered, clear }, minCover));
}

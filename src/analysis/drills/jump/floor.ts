// Tells a foot from the floor and from its own shadow. A shadow dims the floor by a steady factor and keeps its hue.
import { range } from 'd3-array';
import type { View } from '../../vision/view';

/** A view of the floor under a foot, and the first row that the foot is surely above. */
export interface FloorView {
  view: View;
  clearFromRow: number;
}

export interface EmptyFloor {
  /** Each cell's brightness out of any shadow, and its two colour differences for each level of brightness. */
  lit: Float32Array;
  blue: Float32Array;
  red: Float32Array;
  /** The brightness of each row's lit part, for cells that the athlete's shadow never left. */
  rowLit: number[];
}

interface FloorLevels {
  darkest: Float32Array;
  brightest: Float32Array;
}

const GREY = 128;
/** Video's colour differences span about a third of the levels that its brightness does. */
const HUE_WEIGHT = 3;
/** The floor's own grain changes its brightness by about this factor. */
const SHADED_SLACK = 0.88;
/** A shadow leaves the brightest fifth of a row alone. */
const LIT_QUANTILE = 0.8;

/** The floor as it looks while the foot is above it. Rows that are never clear are taken from the first view. */
export function emptyFloorOf(views: FloorView[]): EmptyFloor {
  const [{ view: first }] = views;
  const [lit, total, blue, red] = range(4).map(() => new Float32Array(first.y.length));
  const clearFrom = ({ view, clearFromRow }: FloorView): number => Math.ceil(clearFromRow) * view.width;
  for (const seen of views) {
    const { y, u, v } = seen.view;
    for (let at = seen.view === first ? 0 : Math.max(0, clearFrom(seen)); at < y.length; at++) {
      lit[at] = Math.max(lit[at], y[at], 1);
      total[at] += y[at] + 1;
      blue[at] += u[at] - GREY;
      red[at] += v[at] - GREY;
    }
  }
  for (let at = 0; at < total.length; at++) {
    blue[at] /= total[at];
    red[at] /= total[at];
  }
  const { width, height } = first;
  const rowLit = range(height).map(
    (row) => lit.slice(row * width, (row + 1) * width).sort()[Math.floor(LIT_QUANTILE * width)],
  );
  return { lit, blue, red, rowLit };
}

/** How far the toe's width that ends at each cell is from the floor's hue, in levels squared. */
export function hueContrasts(
  { y, u, v, width, height }: View,
  floor: EmptyFloor,
  toeCells: number,
): Float32Array {
  const contrasts = new Float32Array(y.length);
  const [blues, reds] = [new Float32Array(width + 1), new Float32Array(width + 1)];
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at++) {
      const level = Math.min(y[at], floor.lit[at]);
      blues[column + 1] = blues[column] + u[at] - GREY - level * floor.blue[at];
      reds[column + 1] = reds[column] + v[at] - GREY - level * floor.red[at];
      const from = Math.max(0, column + 1 - toeCells);
      const blue = (blues[column + 1] - blues[from]) / toeCells;
      const red = (reds[column + 1] - reds[from]) / toeCells;
      contrasts[at] = blue * blue + red * red;
    }
  }
  return contrasts;
}

/** The levels between which each cell of the floor stays, if a shadow leaves this share of the light. */
export function floorLevels({ lit, rowLit }: EmptyFloor, shade: number): FloorLevels {
  const width = lit.length / rowLit.length;
  const [darkest, brightest] = [new Float32Array(lit.length), new Float32Array(lit.length)];
  for (let at = 0; at < lit.length; at++) {
    // At noon a shadow fills whole rows, so the floor nearest the lens counts too.
    const beside = Math.max(rowLit[Math.floor(at / width)], rowLit[rowLit.length - 1]);
    // A cell as dark as a shadow is taken to have lain in the athlete's all along, and can get little darker.
    const isShaded = lit[at] * SHADED_SLACK < shade * beside;
    darkest[at] = (isShaded ? SHADED_SLACK : shade) * lit[at];
    brightest[at] = Math.max(lit[at], Math.min(lit[at] / shade, beside));
  }
  return { darkest, brightest };
}

/**
 * For each row, the most that a toe's width of it differs from the floor in light or shadow, in
 * levels. One reading counts hue fully, and the other, for dim or compressed colour, little.
 */
export function rowContrasts(
  { y, width, height }: View,
  hues: Float32Array,
  { darkest, brightest }: FloorLevels,
  toeCells: number,
): [byHue: number[], byLight: number[]] {
  const [byHue, byLight]: number[][] = [[], []];
  const running = new Float32Array(width + 1);
  for (let row = 0, at = 0; row < height; row++) {
    let mostByHue = 0;
    let mostByLight = 0;
    for (let column = 0; column < width; column++, at++) {
      const darker = darkest[at] - y[at];
      const brighter = y[at] - brightest[at];
      running[column + 1] = running[column] + (darker > 0 ? darker : brighter > 0 ? brighter : 0);
      const light = (running[column + 1] - running[column < toeCells ? 0 : column + 1 - toeCells]) / toeCells;
      const withHue = light * light + HUE_WEIGHT * HUE_WEIGHT * hues[at];
      const withLittle = light * light + hues[at];
      if (withHue > mostByHue) mostByHue = withHue;
      if (withLittle > mostByLight) mostByLight = withLittle;
    }
    byHue.push(Math.sqrt(mostByHue));
    byLight.push(Math.sqrt(mostByLight));
  }
  return [byHue, byLight];
}

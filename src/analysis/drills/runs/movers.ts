import { range, sum } from 'd3-array';
import type { Point } from '../../contract';
import type { Plane } from '../../frames/types';
import { clamp } from '../../maths/geometry';
import { type Grid, toCell, toPixel, type View } from '../../vision/view';
import type { Course } from './course';

/** Something of a person's size that is not background, placed as though it were on the cones' line. */
export interface Mover {
  timeSec: number;
  /** Which of the survey's looks saw it. A stalled camera makes no looks, so it loses nobody. */
  look: number;
  centre: Point;
  alongM: number;
  topM: number;
  areaM2: number;
  /** The middle of the outline at the height of the chest, and how much of it there is. */
  chest: Point;
  chestM2: number;
  /** Mean brightness and colour differences, which tell people apart. */
  colour: number[];
}

/** Shadows and floor reflections lie below this height in the picture. */
const ABOVE_SHADOWS_M = 0.4;
/** Half the width that holds a trunk and most of the limbs. People nearer together than this are one mover. */
const HALF_BODY_M = 0.5;
/** From over a ball's outline, which is half that of a crouching child, to someone close to the lens. */
const AREA_M2 = { min: 0.08, max: 2.8 };
/** A small athlete's outline. */
const BODY_M2 = 0.25;
/** The share of an outline that lies above its top: stray specks should not raise it. */
const TOP_SHARE = 0.03;
/** From the lower ribs to the shoulders, as shares of the height of a runner's top. */
const CHEST_BAND = { from: 0.7, to: 0.88 };
/** In the same terms, half the width that holds a chest and leaves out the hands. */
const HALF_CHEST = 0.17;
const CENTRING_ROUNDS = 4;

/** 1 for a mover as large as a body, and less for a speck. */
export const solidityOf = ({ areaM2 }: Mover): number => Math.min(1, areaM2 / BODY_M2);

/** The total within reach of a column, counting less towards the edges, and where its weight is centred. */
function weighAround(totals: Float32Array, x: number, reach: number): { weight: number; centre: number } {
  let weight = 0;
  let moment = 0;
  for (let at = Math.max(0, Math.ceil(x - reach)); at <= Math.min(totals.length - 1, x + reach); at++) {
    const share = totals[at] * (1 - ((at - x) / reach) ** 2);
    weight += share;
    moment += share * at;
  }
  return { weight, centre: weight > 0 ? moment / weight : x };
}

const centreNear = (totals: Float32Array, from: number, reach: number): number =>
  range(CENTRING_ROUNDS).reduce((x) => weighAround(totals, x, reach).centre, from);

function peaksOf(totals: Float32Array, reach: number, minWeight: number): number[] {
  const weights = totals.map((total, x) => (total > 0 ? weighAround(totals, x, reach).weight : 0));
  const isPeak = (x: number): boolean =>
    weights[x] >= minWeight &&
    range(-Math.round(reach), reach).every((step) => !(weights[x + step] > weights[x])) &&
    weights[x - 1] !== weights[x];
  return range(totals.length)
    .filter(isPeak)
    .map((peak) => centreNear(totals, peak, reach));
}

/** Each column's foreground, down to its own number of rows. */
function columnTotals({ data, width }: Plane, rowsOf: number[], scale: number): Float32Array {
  const totals = new Float32Array(width);
  for (let x = 0; x < width; x++) {
    let total = 0;
    for (let cell = x, end = rowsOf[x] * width; cell < end; cell += width) total += data[cell];
    totals[x] = scale * total;
  }
  return totals;
}

/** Returns a function that finds the movers in a strip of the course, from its foreground's column totals. */
export function moverFinder(
  course: Course,
  grid: Grid,
): (timeSec: number, view: View, foreground: Plane) => Omit<Mover, 'look'>[] {
  const { width, height } = grid;
  const cellM = grid.step / course.pixelsPerM;
  const [reach, solidM2] = [HALF_BODY_M / cellM, cellM ** 2 / 255];
  const [near, far] = [0, course.lengthM].map((alongM) =>
    toCell(grid, course.pixelOf({ alongM, upM: ABOVE_SHADOWS_M })),
  );
  const rowsOf = range(width).map((x) =>
    clamp(Math.round(near.y + ((x - near.x) * (far.y - near.y)) / (far.x - near.x)), 0, height),
  );
  const columnsNear = (x: number): number[] =>
    range(Math.max(0, Math.ceil(x - reach)), Math.min(width, Math.floor(x + reach) + 1));

  function chestOf(x: number, top: number, topM: number, { data }: Plane): Pick<Mover, 'chest' | 'chestM2'> {
    const [upper, lower] = [CHEST_BAND.to, CHEST_BAND.from].map(
      (share) => top + ((1 - share) * topM) / cellM,
    );
    const totals = new Float32Array(width);
    for (let row = Math.floor(upper); row < Math.min(height, lower); row++) {
      const share = solidM2 * (Math.min(row + 1, lower) - Math.max(row, upper));
      for (const column of columnsNear(x)) totals[column] += share * data[row * width + column];
    }
    const centre = centreNear(totals, x, (HALF_CHEST * topM) / cellM);
    return {
      chest: toPixel(grid, { x: centre + 0.5, y: (upper + lower) / 2 }),
      chestM2: weighAround(totals, centre, reach).weight,
    };
  }

  function describe(x: number, view: View, foreground: Plane): Omit<Mover, 'timeSec' | 'look'> {
    const rowTotals = new Float64Array(height);
    const colour = [0, 0, 0];
    for (const column of columnsNear(x)) {
      for (let row = 0, cell = column; row < rowsOf[column]; row++, cell += width) {
        const share = solidM2 * foreground.data[cell];
        rowTotals[row] += share;
        colour[0] += share * view.y[cell];
        colour[1] += share * view.u[cell];
        colour[2] += share * view.v[cell];
      }
    }
    const areaM2 = sum(rowTotals);
    let above = 0;
    const top = rowTotals.findIndex((rowTotal) => (above += rowTotal) > TOP_SHARE * areaM2);
    const middle = sum(rowTotals, (rowTotal, row) => rowTotal * (row + 0.5)) / areaM2;
    const centre = toPixel(grid, { x: x + 0.5, y: middle });
    const topM = course.placeOf(toPixel(grid, { x: x + 0.5, y: top })).upM;
    return {
      centre,
      alongM: course.placeOf(centre).alongM,
      topM,
      areaM2,
      ...chestOf(x, top, topM, foreground),
      colour: colour.map((level) => level / areaM2),
    };
  }

  return (timeSec, view, foreground) => {
    return peaksOf(columnTotals(foreground, rowsOf, solidM2), reach, AREA_M2.min / 2)
      .map((x) => ({ timeSec, ...describe(x, view, foreground) }))
      .filter(({ areaM2 }) => areaM2 >= AREA_M2.min && areaM2 <= AREA_M2.max);
  };
}

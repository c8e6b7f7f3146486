import { range, sum } from 'd3-array';
import { clamp } from '../../maths/geometry';
import type { Course } from './course';
import type { Grid, View } from './view';

/** Something of a person's size that is not scenery, placed as though it were on the cones' line. */
export interface Mover {
  timeSec: number;
  alongM: number;
  topM: number;
  areaM2: number;
  /** Mean brightness and colour differences, which tell people apart. */
  look: number[];
}

/** Shadows and floor reflections lie below this height in the picture. */
const ABOVE_SHADOWS_M = 0.4;
/** Half the width that holds a trunk and most of the limbs. People nearer together than this are one mover. */
const HALF_BODY_M = 0.5;
/** Over a ball's outline, and under half that of a crouching child. */
const MIN_AREA_M2 = 0.08;
/** An outline this large is someone close to the lens, or a change of light. */
const MAX_AREA_M2 = 2.8;
/** The share of an outline that lies above its top: stray specks should not raise it. */
const TOP_SHARE = 0.03;
const CENTRING_ROUNDS = 4;

/** A small athlete's outline. */
const BODY_M2 = 0.25;

/** 1 for a mover as large as a body, and less for a speck. */
export const solidityOf = ({ areaM2 }: Mover): number => Math.min(1, areaM2 / BODY_M2);

/** Returns a function that finds the movers in a strip of the course, from its foreground's column totals. */
export function moverFinder(
  course: Course,
  grid: Grid,
): (timeSec: number, view: View, foreground: Float32Array) => Mover[] {
  const { width, height, cellsPerM } = grid;
  const reach = HALF_BODY_M * cellsPerM;
  const [near, far] = [0, course.lengthM].map((alongM) =>
    grid.toCell(course.pixelOf({ alongM, upM: ABOVE_SHADOWS_M })),
  );
  const rowsOf = range(width).map((x) =>
    clamp(Math.round(near.y + ((x - near.x) * (far.y - near.y)) / (far.x - near.x)), 0, height),
  );
  const columnsNear = (x: number): number[] =>
    range(Math.max(0, Math.ceil(x - reach)), Math.min(width, Math.floor(x + reach) + 1));

  function describe(x: number, view: View, foreground: Float32Array): Omit<Mover, 'timeSec'> {
    const rowTotals = new Float64Array(height);
    const look = [0, 0, 0];
    for (const column of columnsNear(x)) {
      for (let row = 0, cell = column; row < rowsOf[column]; row++, cell += width) {
        const share = foreground[cell];
        rowTotals[row] += share;
        for (let channel = 0; share > 0 && channel < 3; channel++)
          look[channel] += share * view[channel][cell];
      }
    }
    const total = sum(rowTotals);
    let above = 0;
    const top = rowTotals.findIndex((rowTotal) => (above += rowTotal) > TOP_SHARE * total);
    const middle = sum(rowTotals, (rowTotal, row) => rowTotal * (row + 0.5)) / total;
    return {
      alongM: course.placeOf(grid.toPixel({ x: x + 0.5, y: middle })).alongM,
      topM: course.placeOf(grid.toPixel({ x: x + 0.5, y: top })).upM,
      areaM2: total / cellsPerM ** 2,
      look: look.map((level) => level / total),
    };
  }

  return (timeSec, view, foreground) => {
    const totals = new Float32Array(width);
    for (let x = 0; x < width; x++) {
      for (let row = 0; row < rowsOf[x]; row++) totals[x] += foreground[row * width + x];
    }
    return peaksOf(totals, reach, (MIN_AREA_M2 * cellsPerM ** 2) / 2)
      .map((x) => ({ timeSec, ...describe(x, view, foreground) }))
      .filter(({ areaM2 }) => areaM2 >= MIN_AREA_M2 && areaM2 <= MAX_AREA_M2);
  };
}

/** The total within reach of a place, counting less towards the edges, and where its weight is centred. */
function weighAround(totals: Float32Array, x: number, reach: number): { weight: number; centre: number } {
  let weight = 0;
  let moment = 0;
  for (let at = Math.max(0, Math.ceil(x - reach)); at <= Math.min(totals.length - 1, x + reach); at++) {
    const share = totals[at] * (1 - ((at - x) / reach) ** 2);
    weight += share;
    moment += share * at;
  }
  return { weight, centre: moment / weight };
}

function peaksOf(totals: Float32Array, reach: number, minWeight: number): number[] {
  const weights = totals.map((_, x) => weighAround(totals, x, reach).weight);
  const isPeak = (x: number): boolean =>
    weights[x] >= minWeight &&
    range(-Math.round(reach), reach).every((step) => !(weights[x + step] > weights[x])) &&
    weights[x - 1] !== weights[x];
  return range(totals.length)
    .filter(isPeak)
    .map((peak) => range(CENTRING_ROUNDS).reduce((x) => weighAround(totals, x, reach).centre, peak));
}

import { extent, groups, max, mean, range } from 'd3-array';
import type { Point } from '../../contract';
import { distanceToSegment } from '../../maths/geometry';
import { cellAt, toCell, toPixel, type View } from '../../vision/view';
import type { Course } from './course';

/** From a flat disc to a traffic cone. */
const HEIGHT_M = { min: 0.035, max: 0.55 };
const WIDTH_M = { min: 0.07, max: 0.45 };
/** A triangle fills half of its box. A slanting line fills far less. */
const MIN_FILL = 0.35;
/** The middle of a triangle is two thirds of the way down, and of a trouser leg half. A flat cone is too low to tell. */
const MIN_TAPER = 0.53;
const FLAT_M = 0.15;
/** Cones are made to stand out: by this many levels of colour, which grass, boards and brick do not. */
const MIN_CONTRAST = 22;
/** Brightness varies more than colour does on any ground. Darkness counts for nothing: that is shadows and shoes. */
const BRIGHTNESS_WEIGHT = 0.3;
/** The base's rows are at least this share of the widest. */
const BASE_SHARE = 0.85;

export interface Cone {
  /** The pixel under its centre, on the ground. */
  foot: Point;
  widthM: number;
  heightM: number;
  areaM2: number;
  /** In levels: the colour that it has of its own. White paint only dilutes the ground's. */
  vividness: number;
}

const within = (value: number, { min, max }: typeof HEIGHT_M): boolean => value >= min && value <= max;

/** How far one cell stands out from another, in levels. */
function contrastOf({ y, u, v }: View, cell: number, other: number): number {
  const brighter = BRIGHTNESS_WEIGHT * Math.max(0, y[cell] - y[other]);
  return Math.sqrt(brighter ** 2 + (u[cell] - u[other]) ** 2 + (v[cell] - v[other]) ** 2);
}

/** Lanes, skirting and the horizon run along the course, so a cone is what differs from both of its sides. */
function contrastsIn(ground: View, { markers: [first, second], pixelsPerM }: Course): Uint8Array {
  const across = Math.round((WIDTH_M.max * pixelsPerM) / ground.step);
  const down = Math.round((across * (second.y - first.y)) / (second.x - first.x));
  const contrasts = new Uint8Array(ground.y.length);
  for (let y = 0, cell = 0; y < ground.height; y++) {
    for (let x = 0; x < ground.width; x++, cell++) {
      contrasts[cell] = Math.min(
        contrastOf(ground, cell, cellAt(ground, x - across, y - down)),
        contrastOf(ground, cell, cellAt(ground, x + across, y + down)),
      );
    }
  }
  return contrasts;
}

/** The cells around a seed that are more like it than like the ground beside them. Each is taken only once. */
function growFrom(seed: number, ground: View, contrasts: Uint8Array): number[] {
  const cells = [seed];
  contrasts[seed] = 0;
  for (const cell of cells) {
    for (const next of [cell - 1, cell + 1, cell - ground.width, cell + ground.width]) {
      if (!(contrasts[next] > Math.max(MIN_CONTRAST / 2, contrastOf(ground, next, seed)))) continue;
      contrasts[next] = 0;
      cells.push(next);
    }
  }
  return cells;
}

function coneOf(grown: number[], ground: View, cellM: number): Cone[] {
  const columnOf = (cell: number): number => cell % ground.width;
  const rowOf = (cell: number): number => Math.floor(cell / ground.width);
  // A cone is widest where it stands. What narrows again below that is its reflection in a polished floor.
  const rows = groups(grown, rowOf);
  const widest = max(rows, ([, row]) => row.length) ?? 0;
  const base = max(rows, ([at, row]) => (row.length >= BASE_SHARE * widest ? at : 0)) ?? 0;
  const isFlat = rows.length * cellM < FLAT_M;
  const cells = grown.filter((cell) => isFlat || rowOf(cell) <= base);
  const [[left = 0, right = 0], [top = 0, bottom = 0]] = [extent(cells, columnOf), extent(cells, rowOf)];
  const [width, height] = [right - left + 1, bottom - top + 1];
  const isCone =
    within(width * cellM, WIDTH_M) &&
    within(height * cellM, HEIGHT_M) &&
    cells.length >= MIN_FILL * width * height &&
    (isFlat || (mean(cells, rowOf) ?? 0) + 0.5 - top > MIN_TAPER * height) &&
    top > 0;
  if (!isCone) return [];
  const foot = { x: (mean(cells, columnOf) ?? 0) + 0.5, y: base + 1 };
  const colourAt = (cell: number): Point => ({ x: ground.u[cell] - 128, y: ground.v[cell] - 128 });
  const vividness = mean(cells, (cell) => {
    const beside = colourAt(cellAt(ground, left - WIDTH_M.max / 2 / cellM, rowOf(cell)));
    return distanceToSegment(colourAt(cell), [{ x: 0, y: 0 }, beside]);
  });
  const size = { widthM: width * cellM, heightM: height * cellM, areaM2: cells.length * cellM ** 2 };
  return [{ foot: toPixel(ground, foot), ...size, vividness: vividness ?? 0 }];
}

/** Everything of a cone's size and shape in a view of the ground along the course, whatever its colour. */
export function conesIn(ground: View, course: Course): Cone[] {
  const contrasts = contrastsIn(ground, course);
  return range(contrasts.length)
    .filter((cell) => contrasts[cell] >= MIN_CONTRAST)
    .sort((a, b) => contrasts[b] - contrasts[a])
    .flatMap((seed) =>
      contrasts[seed] > 0
        ? coneOf(growFrom(seed, ground, contrasts), ground, ground.step / course.pixelsPerM)
        : [],
    );
}

/** A shadow leaves a cone about half of its colour. A leg or a shoe in front of it leaves less than this. */
const HIDDEN_COLOUR_SHARE = 0.35;

/** Whether anything passed in front of a cone's middle, in views of the same grid as the empty one. */
export function wasHidden(cone: Cone, course: Course, empty: View, views: View[]): boolean {
  const { x, y } = toCell(empty, { ...cone.foot, y: cone.foot.y - (cone.heightM * course.pixelsPerM) / 3 });
  const cell = cellAt(empty, x, y);
  const colourIn = ({ u, v }: View): number =>
    (u[cell] - 128) * (empty.u[cell] - 128) + (v[cell] - 128) * (empty.v[cell] - 128);
  return views.some((view) => colourIn(view) < HIDDEN_COLOUR_SHARE * colourIn(empty));
}

import { cumsum, extent, max, maxIndex, median, sort, sum, transpose } from 'd3-array';
import type { Picture } from '../../frames/types';
import { clamp } from '../../maths/geometry';
import { middleOf } from '../../maths/series';
import { gridOver, viewOf } from '../../vision/view';
import { type FloorContact, fitContact, type Lift } from './contact';
import { emptyFloorOf, floorLevels, hueContrasts, rowContrasts } from './floor';
import { dropIn, fallSec } from './gravity';

/** A cell is then 6 mm, which a foot leaving the floor covers in about 2 ms. */
const CELLS_PER_BODY = 300;
/** In body heights: how far the strip that is watched reaches past the toes, above the floor and below it. */
const STRIP = { beside: 0.06, above: 0.22, below: 0.1 };
/** In body heights: the toe of a shoe. */
const TOE = 0.017;
/** In body heights: how far the floor's expected level may be from its true one. */
const FLOOR_ERROR = 0.03;
/** A row is the foot's from this share of the way between the floor's contrast and the foot's. */
const MIN_COVER = 0.4;
/** A shoe tapers to its tip, so it ends where it has this share of its contrast left, and not a half. */
const TIP_COVER = 1 / 3;
/** A guess at the foot's lift is surely under this share of the true one. */
const SURE_LIFT = 0.75;
/** While the foot is above the strip, one still in this many shows enough of the floor. */
const FLOOR_STILL_STRIDE = 3;
/** The share of the light that a shadow may leave: from a gym's lamps to full sun on a shoe's own shade. */
const SHADES = [0.85, 0.7, 0.56, 0.44];
/** A planted foot with less than this contrast over the empty floor's noise is not seen by its edge. */
const MIN_CLARITY = 1.5;
/** A clear foot's path fits better than this. */
const POOR_MISFIT = 0.6;
/** Past this, the edges are not a foot's path at all. */
const MAX_MISFIT = 1.2;
/** In body heights: a level this far above the pose model's sole is a sock's edge, and this far below it a shadow's. */
const MAX_FLOOR_ERROR = { above: 0.045, below: 0.08 };
/** About how many stills tell one reading's path from another's. */
const TELLING_STILLS = 8;

/** One end of a flight, as the pose model expects it. Lengths are in upright pixels. */
export interface SoleScene {
  /** From the apex outward, until the foot is planted. */
  stills: { fromApexSec: number; picture: Picture }[];
  bodyHeight: number;
  floorY: number;
  /** Every place along the floor where the shoe's tip may be. */
  toesX: number[];
  /** The sole's level at the apex. Above it, no still shows the floor alone. */
  apexY: number;
  roughSec: number;
}

export interface SoleContact extends FloorContact {
  /** How far gravity or another reading of the same stills puts it, discounted by how much worse that reading fits. */
  disputeSec: number;
  /** The planted sole's level, in upright pixels. */
  floorY: number;
}

const inCells = (bodyHeights: number): number => Math.round(bodyHeights * CELLS_PER_BODY);

/** The foot's lowest edge, in rows: the split that best leaves it above and the floor below. */
function edgeOf(contrasts: number[], floor: number, foot: number): number | undefined {
  const covers = contrasts.map((contrast) => (contrast - floor) / (foot - floor));
  const rough = maxIndex([0, ...cumsum(covers, (cover) => clamp(cover, 0, 2 * MIN_COVER) - MIN_COVER)]);
  if (rough < inCells(TOE)) return undefined;
  // The foot's contrast changes with what is behind it, so the edge is where this still's own falls away.
  const level = TIP_COVER * (max(covers.slice(rough - inCells(TOE), rough)) ?? 0);
  let row = covers.findLastIndex((cover, at) => at < rough && cover >= level);
  while (row < rough + inCells(TOE) && covers[row + 1] >= level) row++;
  return row + 0.5 + clamp((covers[row] - level) / (covers[row] - covers[row + 1]) || 0, 0, 1);
}

/**
 * Allowing for too faint a shadow takes it for the foot, and for too deep a one loses a dark shoe. Neither
 * falls as a body does, so readings count by how well they fit, and what they dispute adds to the error.
 */
function agreedOn(readings: SoleContact[]): SoleContact | undefined {
  const weightOf = ({ misfit }: SoleContact): number => Math.exp(-TELLING_STILLS * misfit ** 2);
  const inOrder = sort(readings, ({ fromApexSec }) => fromApexSec);
  const total = sum(inOrder, weightOf);
  const middle = inOrder.at(cumsum(inOrder, weightOf).findIndex((weight) => weight >= total / 2));
  if (!middle) return undefined;
  const disputeOf = (one: SoleContact): number =>
    Math.SQRT1_2 *
    Math.min(1, weightOf(one) / weightOf(middle)) *
    Math.abs(one.fromApexSec - middle.fromApexSec);
  return { ...middle, disputeSec: Math.max(Math.SQRT1_2 * middle.earlySec, ...inOrder.map(disputeOf)) };
}

function readSole(scene: SoleScene): SoleContact | undefined {
  const { stills, bodyHeight, floorY, roughSec } = scene;
  const [left = 0, right = 0] = extent(scene.toesX);
  const top = Math.max(scene.apexY, floorY - STRIP.above * bodyHeight);
  const beside = STRIP.beside * bodyHeight;
  const area = { x: left - beside, y: top, width: right - left + 2 * beside };
  const grid = gridOver(
    { ...area, height: floorY + STRIP.below * bodyHeight - top },
    bodyHeight / CELLS_PER_BODY,
  );
  const floorRow = (floorY - top) / grid.step;
  const seen = stills.flatMap(({ fromApexSec, picture }, i) => {
    const lift = dropIn(roughSec) - dropIn(fromApexSec);
    const sureLift = SURE_LIFT * lift - FLOOR_ERROR;
    const isAbove = i === 0 || lift > STRIP.above + 2 * FLOOR_ERROR;
    if (isAbove && i % FLOOR_STILL_STRIDE > 0) return [];
    const clearFromRow = sureLift > 0 ? Math.max(0, floorRow - inCells(sureLift)) : Infinity;
    return { fromApexSec, view: viewOf(picture, grid), clearFromRow, isAbove };
  });
  const empty = emptyFloorOf(seen);
  const near = seen.filter(({ isAbove }) => !isAbove);
  const hues = near.map(({ view }) => hueContrasts(view, empty, inCells(TOE)));

  function read(rows: number[][]): SoleContact[] {
    const planted = rows.filter((_, i) => near[i].fromApexSec > roughSec);
    const toeRow = Math.max(0, floorRow - inCells(FLOOR_ERROR + TOE));
    const foot = median(planted, (contrasts) => middleOf(contrasts.slice(toeRow, floorRow))) ?? 0;
    const clutter = median(rows, (contrasts, i) => middleOf(contrasts.slice(near[i].clearFromRow))) ?? 0;
    if (foot < MIN_CLARITY * (clutter + 1)) return [];
    const lifts = rows.flatMap((contrasts, i): Lift[] => {
      const edge = edgeOf(contrasts, clutter, foot);
      return edge ? [{ fromApexSec: near[i].fromApexSec, lift: (floorRow - edge) / CELLS_PER_BODY }] : [];
    });
    const contact = fitContact(lifts, roughSec);
    if (!contact || contact.misfit > MAX_MISFIT) return [];
    if (contact.floor > MAX_FLOOR_ERROR.above || contact.floor < -MAX_FLOOR_ERROR.below) return [];
    return [{ ...contact, disputeSec: 0, floorY: floorY - contact.floor * bodyHeight }];
  }

  const readings = SHADES.flatMap((shade) => {
    const levels = floorLevels(empty, shade);
    return transpose<number[]>(near.map(({ view }, i) => rowContrasts(view, hues[i], levels, inCells(TOE))));
  });
  return agreedOn(readings.flatMap(read));
}

/** Follows the lowest edge of one foot against the floor that it leaves, and times its contact. */
export function timeSole(scene: SoleScene): SoleContact | undefined {
  const first = readSole(scene);
  if (!first || first.misfit < POOR_MISFIT || first.floor > -FLOOR_ERROR / 2) return first;
  // The pose put the floor too high and so the contact too early, and the reading starts from both.
  const roughSec = fallSec(dropIn(scene.roughSec) - first.floor);
  const second = readSole({ ...scene, floorY: first.floorY, roughSec });
  return second && second.misfit < first.misfit ? second : first;
}

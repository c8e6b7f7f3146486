import type { Point } from '../../contract';
import { peakOffset } from '../../vision/match';
import type { View } from '../../vision/view';

/** A cell this unlike its original has been covered or has changed shape, and counts no further. */
const MAX_SQUARED_LEVELS = 60 ** 2;
const MAX_CLIMB_STEPS = 12;

/** Any set of cells in one view. Leaving the scenery out keeps it from holding a slow start back. */
interface Patch {
  view: View;
  cells: Point[];
}

interface Subject {
  /** The subject's cells in a view, given how far it has moved. */
  cellsIn(view: View, shift: Point): Point[];
  /** After this many cells of travel its shape has changed, and it is cut out afresh. */
  recutAfter: number;
}

function mismatch(
  { view: { y: y0, u: u0, v: v0 }, cells }: Patch,
  { y, u, v, width, height }: View,
  shift: Point,
): number {
  let total = 0;
  for (const cell of cells) {
    const column = cell.x + shift.x;
    const row = cell.y + shift.y;
    const from = cell.y * width + cell.x;
    const to = row * width + column;
    const inside = column >= 0 && column < width && row >= 0 && row < height;
    const squares = inside
      ? (y[to] - y0[from]) ** 2 + (u[to] - u0[from]) ** 2 + (v[to] - v0[from]) ** 2
      : Infinity;
    total += Math.min(MAX_SQUARED_LEVELS, squares);
  }
  return total;
}

/** Walks downhill from a guess, looking two cells around so that stripes and noise do not trap it. */
function findPatch(patch: Patch, view: View, guess: Point): Point {
  const known = new Map<string, number>();
  function fitAt(x: number, y: number): number {
    const fit = known.get(`${x},${y}`) ?? -mismatch(patch, view, { x, y });
    known.set(`${x},${y}`, fit);
    return fit;
  }
  let best = { x: Math.round(guess.x), y: Math.round(guess.y) };
  for (let step = 0, centre; step < MAX_CLIMB_STEPS && centre !== best; step++) {
    centre = best;
    for (let y = centre.y - 2; y <= centre.y + 2; y++) {
      for (let x = centre.x - 2; x <= centre.x + 2; x++)
        if (fitAt(x, y) > fitAt(best.x, best.y)) best = { x, y };
    }
  }
  const { x, y } = best;
  return {
    x: x + peakOffset(fitAt(x - 1, y), fitAt(x, y), fitAt(x + 1, y)),
    y: y + peakOffset(fitAt(x, y - 1), fitAt(x, y), fitAt(x, y + 1)),
  };
}

/** Where a subject is in each of a sequence of views, in cells from where it is in the first. */
export function follow({ cellsIn, recutAfter }: Subject, views: View[]): Point[] {
  const cutFrom = (view: View, shift: Point): Patch => ({ view, cells: cellsIn(view, shift) });
  const none = { x: 0, y: 0 };
  let [patch, cutAt, guess] = [cutFrom(views[0], none), none, none];
  return views.map((view) => {
    const sinceCut = findPatch(patch, view, guess);
    const shift = { x: cutAt.x + sinceCut.x, y: cutAt.y + sinceCut.y };
    guess = sinceCut;
    if (Math.hypot(sinceCut.x, sinceCut.y) > recutAfter)
      [patch, cutAt, guess] = [cutFrom(view, shift), shift, none];
    return shift;
  });
}

import type { Point } from '../../contract';
import type { Size } from '../../frames/types';
import { distanceToSegment } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import type { Body } from '../../vision/athlete/body';
import type { Background } from '../../vision/background';
import { toCell, type View } from '../../vision/view';
import { figuresIn } from './figures';
import { follow } from './follow';
import type { Travel } from './onset';

/** In body heights: half the width of the head and trunk with some margin, and the travel that bends them. */
const TRUNK_RADIUS = 0.13;
const RECUT_AFTER = 0.025;
/** With less than this share of its cells in view, the trunk is out of frame or hidden. */
const MIN_SEEN_SHARE = 0.4;
/** Half of a head and trunk, in square body heights: more than loose clothes, a misplaced arm or slipped scenery. */
const RIVAL_AREA = 0.035;

export interface StartLook {
  timeSec: number;
  view: View;
}

/** The frames around a start. */
export interface StartFrames {
  cellsPerHeight: number;
  looks: StartLook[];
  /** The look just before the start. */
  setAt: number;
  /** The same place once the athlete has left. */
  empty: Background;
}

type Bone = [Point, Point];

/** The cells of a view that pass a test. */
function cellsWhere(
  { width, height }: Size,
  holds: (cell: number, x: number, y: number) => boolean,
): Point[] {
  const cells: Point[] = [];
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) if (holds(cell, x, y)) cells.push({ x, y });
  }
  return cells;
}

/** The travel of the head and trunk in body heights, from as far back as it can be followed. `forwards` is 1 to the right. */
export function trunkTravel(frames: StartFrames, [head, hips]: Bone, forwards: number): Travel[] {
  const { cellsPerHeight, looks, setAt, empty } = frames;
  const spine: Bone = [toCell(empty, head), toCell(empty, hips)];
  function cellsIn(view: View, shift: Point): Point[] {
    const { data } = figuresIn(view, empty);
    return cellsWhere(
      view,
      (cell, x, y) =>
        data[cell] > 0 &&
        distanceToSegment({ x: x + 0.5 - shift.x, y: y + 0.5 - shift.y }, spine) <
          TRUNK_RADIUS * cellsPerHeight,
    );
  }
  const views = looks.map(({ view }) => view);
  const [before, after] = [views.slice(0, setAt + 1).reverse(), views.slice(setAt)].map((some) =>
    follow({ cellsIn, recutAfter: RECUT_AFTER * cellsPerHeight }, some),
  );
  const shifts = [...before.slice(1).reverse(), ...after];
  const sizes = shifts.map((shift, i) => cellsIn(views[i], shift).length);
  const minSize = MIN_SEEN_SHARE * Math.max(...sizes.slice(setAt));
  const lastLost = sizes.findLastIndex((size, i) => i <= setAt && size <= minSize);
  return shifts
    .map(({ x }, i) => ({ timeSec: looks[i].timeSec, ahead: (forwards * x) / cellsPerHeight }))
    .slice(lastLost + 1);
}

/** Whether somebody else's upper body waited beside the athlete's. A passer-by does not wait, and a spectator stays. */
export function hasRival({ cellsPerHeight, looks, setAt, empty }: StartFrames, body: Body): boolean {
  const { head, shoulders, hips, landmarks } = body;
  const hands = [landmarks[JOINT.leftWrist], landmarks[JOINT.rightWrist]];
  const bones = [head, hips, ...hands].map((end): Bone => [toCell(empty, shoulders), toCell(empty, end)]);
  const [earlier, set] = [0, setAt].map((at) => figuresIn(looks[at].view, empty).data.slice());
  // Only solid cells count, which the slipped edges of the scenery are not.
  const around = [-2, 2, -2 * empty.width, 2 * empty.width];
  const others = cellsWhere(
    empty,
    (cell, x, y) =>
      earlier[cell] > 0 &&
      around.every((step) => set[cell + step] > 0) &&
      y < toCell(empty, hips).y &&
      bones.every((bone) => distanceToSegment({ x, y }, bone) > TRUNK_RADIUS * cellsPerHeight),
  );
  return others.length > RIVAL_AREA * cellsPerHeight ** 2;
}

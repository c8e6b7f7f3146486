import { greatest, least, median, range } from 'd3-array';
import type { Point } from '../../contract';
import type { Picture } from '../../frames/types';
import { distance } from '../../maths/geometry';
import { type Blob, findBlobs } from '../../tracking/blobs';
import { gridOver, readView } from './view';

const CELLS_PER_M = 96;
/** The view reaches this far past the area searched, so that a whole cone fits with ground around it. */
const MARGIN_M = 0.3;
const CONE_HEIGHT_M = { min: 0.05, max: 0.55 };
const CONE_WIDTH_M = { min: 0.08, max: 0.45 };
/** Cones are made to stand out: their colour is this many levels from the ground's, where paint and turf are not. */
const MIN_VIVIDNESS = 30;
/** Seen from the phone, the base's front edge lies below its centre by this share of its width. */
const BASE_DEPTH = 0.06;
/** How far above or below the ground a thumb lands on a cone. */
const TAP_SLACK_M = 0.15;

const within = (value: number, { min, max }: { min: number; max: number }): boolean =>
  value >= min && value <= max;

/** Where the cone near a point meets the ground. Undefined when there is none, as with a taped line. */
export function findCone(
  picture: Picture,
  near: Point,
  reachM: number,
  pixelsPerM: number,
): Point | undefined {
  const [sideM, aboveM] = [reachM + MARGIN_M, CONE_HEIGHT_M.max + TAP_SLACK_M];
  const area = {
    x: near.x - sideM * pixelsPerM,
    y: near.y - aboveM * pixelsPerM,
    width: 2 * sideM * pixelsPerM,
    height: 2 * aboveM * pixelsPerM,
  };
  const grid = gridOver(area, pixelsPerM, CELLS_PER_M);
  const [, u, v] = readView(picture, grid);
  const tap = grid.toCell(near);
  const groundCells = range(Math.round(tap.y) * grid.width, u.length, 7);
  const [groundU = 0, groundV = 0] = [u, v].map((plane) => median(groundCells, (cell) => plane[cell]));
  // Only colour that is stronger than the ground's counts, which leaves out white lines and shadows.
  const groundStrength = Math.hypot(groundU - 128, groundV - 128);
  const vividness = u.map((_, cell) =>
    Math.hypot(u[cell] - 128, v[cell] - 128) > groundStrength
      ? Math.hypot(u[cell] - groundU, v[cell] - groundV)
      : 0,
  );
  const gapTo = (x: number, y: number): number =>
    Math.hypot((x - tap.x) / reachM, (y - tap.y) / TAP_SLACK_M) / CELLS_PER_M;
  const peak = greatest(vividness.filter((_, cell) => gapTo(cell % grid.width, cell / grid.width) <= 1)) ?? 0;
  if (peak < MIN_VIVIDNESS) return undefined;

  const { blobs } = findBlobs({ ...grid, data: vividness.map((level) => Number(level > peak / 2)) });
  const isCone = ({ box }: Blob): boolean =>
    within(box.height / CELLS_PER_M, CONE_HEIGHT_M) &&
    within(box.width / CELLS_PER_M, CONE_WIDTH_M) &&
    box.y - tap.y < TAP_SLACK_M * CELLS_PER_M &&
    tap.y - box.y - box.height < TAP_SLACK_M * CELLS_PER_M &&
    Math.abs(box.x + box.width / 2 - tap.x) < reachM * CELLS_PER_M;
  const bases = blobs
    .filter(isCone)
    .map(({ box, centre }) => grid.toPixel({ x: centre.x, y: box.y + box.height - BASE_DEPTH * box.width }));
  return least(bases, (base) => distance(base, near));
}

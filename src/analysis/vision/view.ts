import type { Point } from '../contract';
import { bytesFrom } from '../frames/memory';
import type { Box, Picture, Plane, Size } from '../frames/types';

/** A box of the frame, cut into square cells. */
export interface Grid extends Size {
  box: Box;
  /** Upright pixels along a cell's side. */
  step: number;
}

/** A grid's brightness and two colour differences, row by row. 128 is grey. */
export interface View extends Grid {
  y: Uint8Array;
  u: Uint8Array;
  v: Uint8Array;
}

/** The grid that starts at the area's corner and covers it to the nearest whole cell. */
export function gridOver(area: Box, step: number): Grid {
  const [width, height] = [area.width, area.height].map((side) => Math.max(1, Math.round(side / step)));
  return { width, height, step, box: { x: area.x, y: area.y, width: width * step, height: height * step } };
}

/** Cells are counted from the grid's corner, and the first covers 0 to 1. */
export const toPixel = ({ box, step }: Grid, { x, y }: Point): Point => ({
  x: box.x + x * step,
  y: box.y + y * step,
});

export const toCell = ({ box, step }: Grid, { x, y }: Point): Point => ({
  x: (x - box.x) / step,
  y: (y - box.y) / step,
});

/** The index of the cell that holds a place, or of the nearest one. */
export function cellAt({ width, height }: Size, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
  return row * width + column;
}

/** A `spare` view that is no longer needed gives up its memory, if it is large enough. */
export function viewOf(picture: Picture, grid: Grid, spare?: View): View {
  const area = grid.width * grid.height;
  const roomy = spare && spare.y.buffer.byteLength >= 3 * area;
  const memory = roomy ? new Uint8Array(spare.y.buffer) : new Uint8Array(3 * area);
  const { data: y } = picture.luma(grid.box, grid, memory.subarray(0, area));
  const { u, v } = picture.chroma(grid.box, grid, memory.subarray(area));
  return { width: grid.width, height: grid.height, step: grid.step, box: grid.box, y, u: u.data, v: v.data };
}

/** The mean of each square of four cells. */
export function halved({ data, width: fineWidth, height: fineHeight }: Plane, into?: Uint8Array): Plane {
  const [width, height] = [fineWidth >> 1, fineHeight >> 1];
  const means = into ?? new Uint8Array(width * height);
  for (let row = 0, cell = 0; row < height; row++) {
    for (let at = 2 * row * fineWidth, end = cell + width; cell < end; cell++, at += 2) {
      means[cell] = (data[at] + data[at + 1] + data[at + fineWidth] + data[at + fineWidth + 1] + 2) >> 2;
    }
  }
  return { width, height, data: means };
}

/** Brightness alone, at a third of a view's cost. */
export const brightnessOf = (picture: Picture, grid: Grid, spare?: Plane): Plane =>
  picture.luma(grid.box, grid, bytesFrom(spare?.data, grid.width * grid.height));

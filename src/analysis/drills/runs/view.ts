import type { Point } from '../../contract';
import type { Box, Picture, Size } from '../../frames/types';

/** A box of the frame, resampled to square cells of a fixed size in metres. */
export interface Grid extends Size {
  box: Box;
  cellsPerM: number;
  /** Cells are counted from the corner, where the first covers 0 to 1. */
  toPixel(cell: Point): Point;
  toCell(pixel: Point): Point;
}

/** Brightness and the two colour differences of a grid's cells. */
export type View = [y: Uint8Array, u: Uint8Array, v: Uint8Array];

/** Every view is brought to this mean brightness, so that thresholds hold at dusk and under auto-exposure. */
const STANDARD_LEVEL = 110;
/** Brightening by more than this shows only noise. */
const MAX_GAIN = 6;
/** Colour differences are smaller than brightness differences, and shadows do not cause them. */
const COLOUR_WEIGHT = 1.5;

export function gridOver(area: Box, pixelsPerM: number, cellsPerM: number): Grid {
  const cellSide = pixelsPerM / cellsPerM;
  const [width, height] = [area.width, area.height].map((side) => Math.max(1, Math.round(side / cellSide)));
  return {
    width,
    height,
    cellsPerM,
    box: { x: area.x, y: area.y, width: width * cellSide, height: height * cellSide },
    toPixel: ({ x, y }) => ({ x: area.x + x * cellSide, y: area.y + y * cellSide }),
    toCell: ({ x, y }) => ({ x: (x - area.x) / cellSide, y: (y - area.y) / cellSide }),
  };
}

function stretch(cells: Uint8Array, gain: number, about: number): Uint8Array {
  const levels = new Uint8ClampedArray(256);
  for (let level = 0; level < 256; level++) levels[level] = about + (level - about) * gain;
  for (let i = 0; i < cells.length; i++) cells[i] = levels[cells[i]];
  return cells;
}

export function readView(picture: Picture, grid: Grid): View {
  const { data } = picture.luma(grid.box, grid);
  const { u, v } = picture.chroma(grid.box, grid);
  let total = 0;
  for (let i = 0; i < data.length; i++) total += data[i];
  const gain = Math.min(MAX_GAIN, (STANDARD_LEVEL * data.length) / total);
  return [stretch(data, gain, 0), stretch(u.data, gain, 128), stretch(v.data, gain, 128)];
}

/** How much two views differ at a cell, in levels. */
export function unlikeness(a: View, b: View, cell: number): number {
  const colour = Math.abs(a[1][cell] - b[1][cell]) + Math.abs(a[2][cell] - b[2][cell]);
  return Math.abs(a[0][cell] - b[0][cell]) + COLOUR_WEIGHT * colour;
}

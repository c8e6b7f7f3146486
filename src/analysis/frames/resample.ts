import { clamp } from '../maths/geometry';
import type { Channel } from './channel';
import { scratch } from './memory';
import type { Box, Plane } from './types';

/** One channel of a frame, and the table that turns its stored levels into full-range ones. */
export interface Samples {
  bytes: Uint8Array;
  channel: Channel;
  levels: Uint8ClampedArray;
}

interface Axis {
  from: number;
  length: number;
  samples: number;
  step: number;
}

/** Each output position along an axis has two buffer offsets, and the second's weight out of 256. */
const TAP_LENGTH = 3;
const columnScratch = scratch(Int32Array);
const rowScratch = scratch(Int32Array);

/** Interpolates when enlarging. When shrinking, spreads the two taps across the cell, which averages noise. */
function placeTaps({ from, length, samples, step }: Axis, taps: Int32Array): Int32Array {
  const cell = length / (taps.length / TAP_LENGTH);
  const shrinking = cell > 2;
  for (let i = 0, at = 0; at < taps.length; i++, at += TAP_LENGTH) {
    const centre = from + (i + 0.5) * cell - 0.5;
    const low = shrinking ? Math.round(centre - cell / 4) : Math.floor(centre);
    const high = shrinking ? Math.round(centre + cell / 4) : low + 1;
    taps[at] = clamp(low, 0, samples - 1) * step;
    taps[at + 1] = clamp(high, 0, samples - 1) * step;
    taps[at + 2] = Math.round((256 * (centre - low)) / (high - low));
  }
  return taps;
}

/** 256 times the weighted mean. In 32-bit arithmetic, which spares the engine its overflow checks. */
const mix = (a: number, b: number, weight: number): number => ((a << 8) + Math.imul(b - a, weight)) | 0;

function fillRow(
  { bytes, channel, levels }: Samples,
  columns: Int32Array,
  rows: Int32Array,
  row: number,
  { data, width }: Plane,
): void {
  const upperRow = channel.offset + rows[TAP_LENGTH * row];
  const lowerRow = channel.offset + rows[TAP_LENGTH * row + 1];
  const lowerWeight = rows[TAP_LENGTH * row + 2];
  for (let tap = 0, at = row * width; tap < columns.length; tap += TAP_LENGTH, at++) {
    const left = columns[tap];
    const right = columns[tap + 1];
    const upper = mix(bytes[(upperRow + left) | 0], bytes[(upperRow + right) | 0], columns[tap + 2]);
    const lower = mix(bytes[(lowerRow + left) | 0], bytes[(lowerRow + right) | 0], columns[tap + 2]);
    data[at] = levels[(mix(upper, lower, lowerWeight) + 32768) >> 16];
  }
}

/** Fills a plane from a box that is given in the channel's own samples. */
export function resample(samples: Samples, box: Box, plane: Plane): Plane {
  const { width, height, xStep, yStep } = samples.channel;
  const across = { from: box.x, length: box.width, samples: width, step: xStep };
  const down = { from: box.y, length: box.height, samples: height, step: yStep };
  const columns = placeTaps(across, columnScratch(TAP_LENGTH * plane.width));
  const rows = placeTaps(down, rowScratch(TAP_LENGTH * plane.height));
  for (let row = 0; row < plane.height; row++) fillRow(samples, columns, rows, row, plane);
  return plane;
}

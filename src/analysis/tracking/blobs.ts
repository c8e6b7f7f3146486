import type { Point } from '../contract';
import type { Box, Plane } from '../frames/types';

/** In the mask's own pixels, where the first pixel covers 0 to 1. */
export interface Blob {
  area: number;
  box: Box;
  centre: Point;
  /** The value that its pixels have in `labels`. */
  label: number;
}

/** Groups a mask's non-zero pixels that touch, diagonals included. Largest first. */
export function findBlobs(
  { width, height, data }: Plane,
  minArea = 1,
): { blobs: Blob[]; labels: Int32Array } {
  const labels = new Int32Array(width * height);
  const blobs: Blob[] = [];
  const open: number[] = [];
  let label = 0;
  for (let seed = 0; seed < labels.length; seed++) {
    if (data[seed] === 0 || labels[seed] !== 0) continue;
    labels[seed] = ++label;
    let area = 0;
    let xSum = 0;
    let ySum = 0;
    let left = width;
    let right = 0;
    let bottom = 0;
    for (let at: number | undefined = seed; at !== undefined; at = open.pop()) {
      const x = at % width;
      const y = (at - x) / width;
      area++;
      xSum += x;
      ySum += y;
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          const neighbour = row * width + column;
          if (data[neighbour] === 0 || labels[neighbour] !== 0) continue;
          labels[neighbour] = label;
          open.push(neighbour);
        }
      }
    }
    if (area < minArea) continue;
    const top = Math.floor(seed / width);
    const box = { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
    blobs.push({ area, box, label, centre: { x: xSum / area + 0.5, y: ySum / area + 0.5 } });
  }
  return { blobs: blobs.sort((a, b) => b.area - a.area), labels };
}

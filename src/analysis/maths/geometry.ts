import type { Point } from '../contract';
import type { Box } from '../frames/types';

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;

export const roundTo = (value: number, decimals: number): number => Number(value.toFixed(decimals));

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const plus = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });

export const times = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });

export const shifted = (box: Box, by: Point): Box => ({
  x: box.x + by.x,
  y: box.y + by.y,
  width: box.width,
  height: box.height,
});

export const holds = (box: Box, { x, y }: Point): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export function distanceToSegment(point: Point, [from, to]: readonly [Point, Point]): number {
  const [x, y, across, down] = [point.x - from.x, point.y - from.y, to.x - from.x, to.y - from.y];
  const share = clamp((x * across + y * down) / (across ** 2 + down ** 2) || 0, 0, 1);
  return Math.sqrt((x - share * across) ** 2 + (y - share * down) ** 2);
}

export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const centreOf = (box: Box): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

export const squareAround = (centre: Point, side: number): Box => ({
  x: centre.x - side / 2,
  y: centre.y - side / 2,
  width: side,
  height: side,
});

/** Shared area over joint area: 1 for the same box, 0 for boxes apart. */
export function overlapOf(a: Box, b: Box): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  const shared = Math.max(0, width) * Math.max(0, height);
  return shared / (a.width * a.height + b.width * b.height - shared);
}

import type { Point } from '../contract';
import { scratch } from '../frames/memory';
import type { Picture, Size, TurnedBox } from '../frames/types';
import { centreOf, distance, squareAround } from '../maths/geometry';

/** BlazePose was trained on crops this much wider than the circle around the body. */
const CROP_MARGIN = 1.25;

const inputScratch = scratch(Float32Array);

/** A crop as a model takes it. The next call overwrites it. */
export const modelInput = (picture: Picture, crop: TurnedBox, side: number): Float32Array =>
  picture.rgb(crop, { width: side, height: side }, inputScratch(3 * side * side));

/** From fractions of a crop to upright pixels. */
export function fromCrop(crop: TurnedBox, { x, y }: Point): Point {
  const centre = centreOf(crop);
  const across = (x - 0.5) * crop.width;
  const down = (y - 0.5) * crop.height;
  const [cos, sin] = [Math.cos(crop.angle ?? 0), Math.sin(crop.angle ?? 0)];
  return { x: centre.x + across * cos - down * sin, y: centre.y + across * sin + down * cos };
}

/** The pose model's crop, from the hips and the point above the head on the circle around the body. */
export function bodyCrop(hips: Point, above: Point): TurnedBox {
  const angle = Math.atan2(above.x - hips.x, hips.y - above.y);
  return { ...squareAround(hips, 2 * CROP_MARGIN * distance(hips, above)), angle };
}

export const squareAroundFrame = ({ width, height }: Size): TurnedBox =>
  squareAround({ x: width / 2, y: height / 2 }, Math.max(width, height));

import type { Point } from '@/analysis/contract';
import type { PreviewSize } from './markDraft';

export type ControlsPlace = { top: number } | { bottom: number };

/** In screen points: a row of controls with its margins, and all of them stacked on a narrow screen. */
export const CONTROLS_DEPTH = { row: 64, stacked: 160 };

/**
 * Under the picture when there is room. Otherwise over it: along the top, unless that would cover a mark
 * and the bottom is clearer. `margin` is the room above the picture, and also below it.
 */
export function controlsPlace(
  points: Point[],
  size: PreviewSize,
  margin: number,
  rows: number,
): ControlsPlace {
  if (margin >= CONTROLS_DEPTH.stacked) return { top: margin + size.height };
  const above = Math.min(...points.map(({ y }) => margin + y * size.height));
  const below = Math.min(...points.map(({ y }) => margin + (1 - y) * size.height));
  return above < rows * CONTROLS_DEPTH.row && below > above ? { bottom: 0 } : { top: 0 };
}

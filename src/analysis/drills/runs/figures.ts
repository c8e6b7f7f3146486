import { median, range } from 'd3-array';
import type { Plane } from '../../frames/types';
import { type Background, foregroundOf } from '../../vision/background';
import type { View } from '../../vision/view';

/** A person differs from what is behind them by more than compression does, in levels, and than the usual cell. */
const LEAST_CHANGE = { levels: 14, usuals: 2.5 };
const SAMPLED_CELLS = 200;

/** The foreground, less what dusk's grain or a slip of focus does to the whole view. People fill little of it. */
export function figuresIn(view: View, background: Background): Plane {
  const foreground = foregroundOf(view, background);
  const { data, change } = foreground;
  const usual = median(range(0, data.length, data.length / SAMPLED_CELLS), (cell) => change[cell | 0]) ?? 0;
  const least = Math.max(LEAST_CHANGE.levels, LEAST_CHANGE.usuals * usual);
  for (let cell = 0; cell < data.length; cell++) {
    if (data[cell] > 0) data[cell] = Math.min(data[cell], Math.max(0, 255 * (change[cell] / least - 1)));
  }
  return foreground;
}

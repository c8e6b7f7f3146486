// Helpers for samples in time. Each takes them in ascending order.
import { bisector, median, pairs, range } from 'd3-array';
import { clamp, lerp } from './geometry';

export interface Timed {
  timeSec: number;
}

export interface Span {
  fromSec: number;
  toSec: number;
}

const byTime = bisector((sample: Timed) => sample.timeSec);

export const ALL_TIME: Span = { fromSec: -Infinity, toSec: Infinity };

export const spanAround = (timeSec: number, reachSec: number): Span => ({
  fromSec: timeSec - reachSec,
  toSec: timeSec + reachSec,
});

export const lengthOf = ({ fromSec, toSec }: Span): number => toSec - fromSec;

/** How long two spans share. It is negative when they are apart. */
export const sharedSec = (a: Span, b: Span): number =>
  Math.min(a.toSec, b.toSec) - Math.max(a.fromSec, b.fromSec);

/** The samples in a span, both ends included. */
export const during = <Sample extends Timed>(
  samples: readonly Sample[],
  { fromSec, toSec }: Span,
): Sample[] => samples.slice(byTime.left(samples, fromSec), byTime.right(samples, toSec));

export const nearestInTime = <Sample extends Timed>(
  samples: readonly Sample[],
  timeSec: number,
): Sample | undefined => samples[byTime.center(samples, timeSec)];

/** A quantity on the line between the samples each side of a moment. Outside them, it keeps the nearer's value. */
export function valueAt<Sample extends Timed>(
  samples: readonly Sample[],
  timeSec: number,
  valueOf: (sample: Sample) => number,
): number {
  const next = Math.min(byTime.left(samples, timeSec), samples.length - 1);
  const [before, after] = [samples[Math.max(0, next - 1)], samples[next]];
  const share = (timeSec - before.timeSec) / (after.timeSec - before.timeSec || 1);
  return lerp(valueOf(before), valueOf(after), clamp(share, 0, 1));
}

/** Cuts a list wherever two neighbours do not belong together. */
export function splitWhere<Item>(
  items: readonly Item[],
  breaks: (before: Item, after: Item) => boolean,
): Item[][] {
  const pieces: Item[][] = [];
  items.forEach((item, i) => {
    if (i === 0 || breaks(items[i - 1], item)) pieces.push([]);
    pieces[pieces.length - 1].push(item);
  });
  return pieces;
}

/** The unbroken stretches of items for which something holds. */
export const stretchesWhere = <Item>(items: readonly Item[], holds: (item: Item) => boolean): Item[][] =>
  splitWhere(items, (before, after) => holds(before) !== holds(after)).filter(([first]) => holds(first));

export const spanOf = (samples: readonly Timed[]): Span => ({
  fromSec: samples[0].timeSec,
  toSec: samples[samples.length - 1].timeSec,
});

/** The median time from one moment to the next. */
export const usualGapSec = (timesSec: readonly number[]): number | undefined =>
  median(pairs(timesSec, (before, after) => after - before));

/** At most this many of a list, spread through it. */
export const evenlyChosen = <Item>(items: readonly Item[], most: number): Item[] =>
  items.length <= most
    ? [...items]
    : range(most).map((i) => items[Math.floor(((i + 0.5) * items.length) / most)]);

/** The median, or NaN of nothing. In pixel loops, it is several times faster than d3's. */
export const middleOf = (values: ArrayLike<number>): number =>
  new Float32Array(values).sort()[values.length >> 1] ?? NaN;

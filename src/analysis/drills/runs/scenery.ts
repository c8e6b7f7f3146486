import { unlikeness, type View } from './view';

/** What a view shows when nobody is in it. */
export interface Scenery {
  view: View;
  /** For each cell, the difference that means somebody is there. */
  threshold: Float32Array;
}

/** Levels of difference that compression and light flicker cause on their own. */
const QUIET_DIFFERENCE = 14;
/** Leaves, a trembling phone and sensor noise raise a cell's threshold by this many times its own spread. */
const SPREADS = 2;

/** A cell whose values all lie within this many levels never changed, and needs no sorting. */
const UNCHANGED_LEVELS = 6;

/** Fills in each cell's usual level in one channel, and raises its threshold by its spread. */
function settleChannel(planes: Uint8Array[], levels: Uint8Array, threshold: Float32Array): void {
  const [lowest, highest] = [planes[0].slice(), planes[0].slice()];
  for (const plane of planes) {
    for (let cell = 0; cell < plane.length; cell++) {
      lowest[cell] = Math.min(lowest[cell], plane[cell]);
      highest[cell] = Math.max(highest[cell], plane[cell]);
    }
  }
  const sorted = new Int32Array(planes.length);
  const half = planes.length >> 1;
  for (let cell = 0; cell < levels.length; cell++) {
    levels[cell] = (lowest[cell] + highest[cell]) >> 1;
    if (highest[cell] - lowest[cell] <= UNCHANGED_LEVELS) continue;
    for (let count = 0; count < planes.length; count++) {
      const level = planes[count][cell];
      let at = count;
      for (; at > 0 && sorted[at - 1] > level; at--) sorted[at] = sorted[at - 1];
      sorted[at] = level;
    }
    let low = 0;
    for (let at = 1; at + half < planes.length; at++) {
      if (sorted[at + half] - sorted[at] < sorted[low + half] - sorted[low]) low = at;
    }
    levels[cell] = (sorted[low] + sorted[low + half]) >> 1;
    threshold[cell] += SPREADS * (sorted[low + half] - sorted[low]);
  }
}

/** Each cell takes the middle of its tightest majority of values, so people who pass or pause drop out. */
export function sceneryOf(views: View[]): Scenery {
  const cells = views[0][0].length;
  const view: View = [new Uint8Array(cells), new Uint8Array(cells), new Uint8Array(cells)];
  const threshold = new Float32Array(cells).fill(QUIET_DIFFERENCE);
  view.forEach((levels, channel) =>
    settleChannel(
      views.map((each) => each[channel]),
      levels,
      threshold,
    ),
  );
  return { view, threshold };
}

/** For each cell, from 0 to 1: how surely it shows something other than the scenery. */
export function foregroundOf(view: View, { view: empty, threshold }: Scenery): Float32Array {
  const shares = new Float32Array(threshold.length);
  for (let cell = 0; cell < shares.length; cell++) {
    const difference = unlikeness(view, empty, cell);
    if (difference > threshold[cell]) shares[cell] = Math.min(1, difference / threshold[cell] - 1);
  }
  return shares;
}

import { shareOver, unlikeness, type View } from './view';

/** What a view shows when nobody is in it. */
export interface Scenery {
  view: View;
  /** For each cell, the difference that means somebody is there. */
  threshold: Float32Array;
}

/** Levels of difference that compression and light flicker cause on their own. */
const QUIET_DIFFERENCE = 12;
/** Leaves, a trembling phone and sensor noise raise a cell's threshold by this many times its own spread. */
const SPREADS = 2;

/** Each cell takes the middle of its tightest majority of values, so people who pass or pause drop out. */
export function sceneryOf(views: View[]): Scenery {
  const cells = views[0][0].length;
  const view: View = [new Uint8Array(cells), new Uint8Array(cells), new Uint8Array(cells)];
  const threshold = new Float32Array(cells).fill(QUIET_DIFFERENCE);
  const sorted = new Int32Array(views.length);
  const half = views.length >> 1;
  view.forEach((levels, channel) => {
    const planes = views.map((each) => each[channel]);
    for (let cell = 0; cell < cells; cell++) {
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
  });
  return { view, threshold };
}

/** For each cell, from 0 to 1: how surely it shows something other than the scenery. */
export function foregroundOf(view: View, { view: empty, threshold }: Scenery): Float32Array {
  const shares = new Float32Array(threshold.length);
  for (let cell = 0; cell < shares.length; cell++) {
    shares[cell] = shareOver(unlikeness(view, empty, cell), threshold[cell]);
  }
  return shares;
}

import { median } from 'd3-array';
import { clamp, lerp } from '../../maths/geometry';
import type { Span } from '../../maths/series';
import { GRAVITY, type Moment } from './trace';

/** A stretch in which the ball's height follows one parabola. */
export interface Arc extends Span {
  moments: Moment[];
  /** False when the ball is held, resting or rolling. */
  isFlight: boolean;
  /** Its downward acceleration, in ball widths a second squared. */
  gravity: number;
  riseAt(timeSec: number): number;
  speedAt(timeSec: number): number;
}

/** In ball widths: how well the tracker places the ball, at best and at worst. */
const PLACING_ERROR = { least: 0.05, most: 0.12 };
/** The median bend of three jittering points, in their errors. */
const BEND_PER_ERROR = 0.83;
/** How far a frame's timestamp may be from when it was taken, as in video converted between rates. */
const TIMING_ERROR_SEC = 0.012;
/**
 * Accelerations, in gravities. Gravity seems to vary, because the ball's width is known to only about a fifth.
 * A flight that fits on both sides of a gap had no touch in it, but a hold could be the tops of several flights.
 */
const MOTIONS = [
  { isFlight: true, usual: -1, spread: 0.17, maxGapSec: Infinity },
  { isFlight: false, usual: 0, spread: 0.25, maxGapSec: 0.2 },
];
/** In squared errors: what one more arc must explain. */
const ARC_COST = 14;
/** Longer than any flight that stays near the athlete. A longer hold is just several arcs. */
const MAX_ARC_SEC = 2;

/**
 * Weighted sums for fitting `rise = a + b t + c t²` one moment at a time. The search tries about sixty fits
 * for each frame, which a general least-squares routine would take seconds over.
 */
class Sums {
  private readonly ofTime = [0, 0, 0, 0, 0];
  private readonly ofRise = [0, 0, 0];
  private ofSquares = 0;

  add(time: number, rise: number, weight: number): void {
    for (let power = 0, term = weight; power < 5; power++, term *= time) {
      this.ofTime[power] += term;
      if (power < 3) this.ofRise[power] += term * rise;
    }
    this.ofSquares += weight * rise * rise;
  }

  /** The best fit whose acceleration is drawn towards a motion's, and its cost in squared errors. */
  fit({ usual, spread }: (typeof MOTIONS)[number]): { a: number; b: number; c: number; cost: number } {
    const [s0, s1, s2, s3, s4] = this.ofTime;
    const [r0, r1, r2] = this.ofRise;
    const [curve, pull] = [(usual * GRAVITY) / 2, (2 / (spread * GRAVITY)) ** 2];
    // With the mean taken out, two equations are left. The small term settles the slope of a lone moment.
    const [tt, tq, qq] = [s2 - (s1 * s1) / s0 + 1e-6, s3 - (s1 * s2) / s0, s4 - (s2 * s2) / s0 + pull];
    const [tr, qr] = [r1 - (s1 * r0) / s0, r2 - (s2 * r0) / s0 + pull * curve];
    const c = (qr * tt - tr * tq) / (qq * tt - tq * tq);
    const b = (tr - c * tq) / tt;
    const cost = this.ofSquares - (r0 * r0) / s0 + pull * curve ** 2 - b * tr - c * qr;
    return { a: (r0 - b * s1 - c * s2) / s0, b, c, cost };
  }
}

/** From how far each moment lies off the flight through its neighbours. */
function placingErrorOf(run: Moment[]): number {
  const bends = run.slice(1, -1).map(({ timeSec, rise }, i) => {
    const [since, until] = [timeSec - run[i].timeSec, run[i + 2].timeSec - timeSec];
    return Math.abs(
      rise - lerp(run[i].rise, run[i + 2].rise, since / (since + until)) - (GRAVITY * since * until) / 2,
    );
  });
  return clamp((median(bends) ?? 0) / BEND_PER_ERROR, PLACING_ERROR.least, PLACING_ERROR.most);
}

function weightOf(run: Moment[], index: number, placingError: number): number {
  const speeds = [run[index - 1], run[index + 1]].map((other) =>
    other ? Math.abs((other.rise - run[index].rise) / (other.timeSec - run[index].timeSec)) : 0,
  );
  return 1 / (placingError ** 2 + (TIMING_ERROR_SEC * Math.max(...speeds)) ** 2);
}

/** Cuts a trace into the fewest parabolas that explain it. */
export function arcsOf(run: Moment[]): Arc[] {
  const placingError = placingErrorOf(run);
  const weights = run.map((_, index) => weightOf(run, index, placingError));
  // For each moment: the cheapest way to explain the run up to it, and that way's last arc.
  const best: { total: number; first: number; isFlight: boolean; a: number; b: number; c: number }[] = [];
  run.forEach((end, last) => {
    const sums = new Sums();
    let gapSec = 0;
    for (let first = last; first >= 0 && end.timeSec - run[first].timeSec <= MAX_ARC_SEC; first--) {
      sums.add(run[first].timeSec - end.timeSec, run[first].rise - end.rise, weights[first]);
      if (first < last) gapSec = Math.max(gapSec, run[first + 1].timeSec - run[first].timeSec);
      for (const motion of MOTIONS) {
        if (gapSec > motion.maxGapSec) continue;
        const { a, b, c, cost } = sums.fit(motion);
        // Where a few moments fit either way, the ball is taken to be flying.
        const total = (best[first - 1]?.total ?? 0) + cost + ARC_COST + (motion.isFlight ? 0 : 1);
        if (!best[last] || total < best[last].total)
          best[last] = { total, first, isFlight: motion.isFlight, a, b, c };
      }
    }
  });
  const arcs: Arc[] = [];
  for (let last = run.length - 1; last >= 0; last = best[last].first - 1) {
    const { first, isFlight, a, b, c } = best[last];
    const end = run[last];
    arcs.push({
      moments: run.slice(first, last + 1),
      fromSec: run[first].timeSec,
      toSec: end.timeSec,
      isFlight,
      gravity: -2 * c,
      riseAt: (timeSec) => end.rise + a + (b + c * (timeSec - end.timeSec)) * (timeSec - end.timeSec),
      speedAt: (timeSec) => b + 2 * c * (timeSec - end.timeSec),
    });
  }
  return arcs.reverse();
}

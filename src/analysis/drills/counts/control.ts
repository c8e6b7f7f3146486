import { max, mean, pairs } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { during } from '../../maths/series';
import type { Bounce } from './bounces';
import { GRAVITY, type Moment } from './trace';

/** From one bounce to the next. */
interface Hop {
  /** In ball widths above the floor. */
  peak: number;
  /** Its length over a free flight's to the same peak. A pushed ball is quicker, and a carried one slower. */
  pace: number;
  /** Whether it has a free flight's shape. */
  isParabola: boolean;
}

/** A ball left alone keeps at most this share of its height at each bounce. */
const MAX_REBOUND = 0.85;
/** The ball's width is known to about a fifth, and so the pace of a free flight to about a tenth. */
const FREE_PACE = { min: 0.84, max: 1.2 };
/** The last small hops are measured roughly and some are missed, so they need only not be pushed. */
const MIN_FADING_PACE = 0.75;
/** In ball widths: tracking jitter. */
const JITTER = 0.1;
/** A free hop strays from its parabola by less than this share of its peak, beyond jitter. */
const MAX_STRAY = 0.06;
/** A rebound has peaked by then. */
const PEAK_WITHIN_SEC = 0.6;

/** How far the ball fell to a bounce. */
const dropTo = (trace: Moment[], { timeSec, rise }: Bounce): number =>
  max(
    during(trace, { fromSec: timeSec - PEAK_WITHIN_SEC, toSec: timeSec }),
    (moment) => moment.rise - rise,
  ) ?? 0;

function hopBetween(trace: Moment[], from: Bounce, to: Bounce | undefined): Hop {
  const lengthSec = (to?.timeSec ?? Infinity) - from.timeSec;
  const lands = to && lengthSec < 3 * PEAK_WITHIN_SEC;
  const endSec = lands ? to.timeSec : from.timeSec + PEAK_WITHIN_SEC;
  const moments = during(trace, { fromSec: from.timeSec, toSec: endSec });
  const shareOf = ({ timeSec }: Moment): number => (timeSec - from.timeSec) / lengthSec;
  const above = (moment: Moment): number => moment.rise - lerp(from.rise, (to ?? from).rise, shareOf(moment));
  const seenPeak = max(moments, above) ?? 0;
  // The clip may end, or the ball leave it, while it is still rising.
  const isCutShort = !lands && (moments.at(-1)?.timeSec ?? 0) < from.timeSec + from.lift / GRAVITY;
  const peak = isCutShort ? Math.max(seenPeak, from.lift ** 2 / (2 * GRAVITY)) : seenPeak;
  const stray =
    mean(moments, (one) => Math.abs(above(one) - 4 * peak * shareOf(one) * (1 - shareOf(one)))) ?? 0;
  const pace = lengthSec / (2 * Math.sqrt((2 * peak) / GRAVITY));
  return { peak, pace, isParabola: stray <= JITTER + MAX_STRAY * peak };
}

const startsFading = ({ pace, peak, isParabola }: Hop, next: Hop): boolean =>
  isParabola && pace >= FREE_PACE.min && pace <= FREE_PACE.max && next.peak <= MAX_REBOUND * peak;

const keepsFading = ({ pace, peak }: Hop, next: Hop): boolean =>
  pace >= MIN_FADING_PACE && pace <= 2 * FREE_PACE.max && next.peak <= MAX_REBOUND * peak + 2 * JITTER;

/** Leaves out the bounces of a ball that is dying out: free hops, each lower than the last. */
export function underControl(bounces: Bounce[], trace: Moment[]): Bounce[] {
  const hops = bounces.map((bounce, index) => hopBetween(trace, bounce, bounces[index + 1]));
  const loose = new Set<number>();
  pairs(hops).forEach(([hop, next], first) => {
    if (!startsFading(hop, next)) return;
    let last = first + 1;
    while (hops[last + 1] && keepsFading(hops[last], hops[last + 1])) last++;
    // One free hop before a lower one is also how a dribbler changes pace, unless it was itself lower.
    if (last === first + 1 && hop.peak > MAX_REBOUND * dropTo(trace, bounces[first])) return;
    for (let index = first; index <= last; index++) loose.add(index);
  });
  return bounces.filter((_, index) => !loose.has(index));
}

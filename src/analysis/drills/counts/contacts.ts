import { least, pairs, range } from 'd3-array';
import { type Arc, arcsOf } from './flights';
import { GRAVITY, type Moment, momentsBetween } from './trace';

/** What ends one flight of the ball. */
export interface Contact {
  /** It flew up again; a hand pushed it down; it was caught or came to rest; or it was not seen again in time. */
  kind: 'rebound' | 'push' | 'stop' | 'lost';
  timeSec: number;
  /** As in `Moment`. */
  height: number;
  rise: number;
  aside: number;
  /** In ball widths a second: down before it, and up after it. */
  fall: number;
  lift: number;
}

/** Anything briefer is the contact itself, or a glitch. */
const MIN_FLIGHT_SEC = 0.09;
/** Hands that dip to toss the ball can pass for a flight this brief and this slow (ball widths a second). */
const TOSS_DIP = { maxSec: 0.15, maxSpeed: 6 };
/** A foot or thigh carries the ball for less than this; longer is a catch or a stall. */
const MAX_CARRY_SEC = 0.25;
/** Only one contact fits in a gap this short. */
const MAX_HIDDEN_SEC = 0.45;
/** A kick to about 8 m stays out of the picture this long. */
const MAX_OVERHEAD_SEC = 2.5;
/** In ball widths a second: the change of speed from the gentlest keep-up is twice this. */
const MIN_KICK = 5;
/** In ball widths a second. A ball that leaves more slowly was brushed, not kept up. */
const MIN_LIFT = 2;
/** In ball widths a second. A dribbling hand adds more than this, and a shaking camera less. */
const MIN_PUSH = 7;
/** In ball widths. A ball seen to turn this far above where two flights would meet was in the hands. */
const MAX_CUSHION = 0.5;
/** The share of gravity by which a fit may be off, which adds up over a gap. */
const GRAVITY_ERROR = 0.3;

const startOf = ({ moments }: Arc): Moment => moments[0];
const endOf = ({ moments }: Arc): Moment => moments[moments.length - 1];
const lengthSec = (arc: Arc): number => endOf(arc).timeSec - startOf(arc).timeSec;

const ending = (kind: Contact['kind'], last: Moment): Contact => ({ ...last, kind, fall: 0, lift: 0 });

const isTossDip = (arc: Arc): boolean =>
  lengthSec(arc) < TOSS_DIP.maxSec && -arc.speedAt(endOf(arc).timeSec) < TOSS_DIP.maxSpeed;

/** Undefined when the two arcs are one flight. */
function contactBetween(before: Arc, after: Arc, between: Moment[]): Contact | undefined {
  const [from, to] = [endOf(before), startOf(after)];
  const gapSec = to.timeSec - from.timeSec;
  const [down, up] = [-before.speedAt(from.timeSec), after.speedAt(to.timeSec)];
  const kick = up + down + GRAVITY * gapSec;
  const isOneFlight = kick < MIN_KICK + GRAVITY_ERROR * GRAVITY * gapSec;
  if (gapSec > MAX_HIDDEN_SEC) {
    const wentOverhead = isOneFlight && down < 0 && up < 0 && gapSec <= MAX_OVERHEAD_SEC;
    return wentOverhead ? undefined : ending('lost', from);
  }
  if (kick < -MIN_PUSH - GRAVITY_ERROR * GRAVITY * gapSec) return ending('push', from);
  if (isOneFlight) return undefined;
  // The frame nearest the contact may have been given to either arc.
  const timesSec = range(from.timeSec - 0.03, to.timeSec + 0.03, 0.005);
  const timeSec =
    least(timesSec, (time) => Math.abs(before.riseAt(time) - after.riseAt(time))) ?? from.timeSec;
  const [fall, lift] = [-before.speedAt(timeSec), after.speedAt(timeSec)];
  if (lift < MIN_LIFT) return undefined;
  const rise = before.riseAt(timeSec);
  const isCarried = between.length > 2 && between.every((moment) => moment.rise > rise + MAX_CUSHION);
  if (isCarried) return ending('stop', from);
  const height = from.height + rise - from.rise;
  return { kind: 'rebound', timeSec, height, rise, aside: from.aside, fall, lift };
}

/** How each flight of the ball ends. A flight's start from a hand or the ground, such as a flick-up, is no contact. */
export function contactsOf(trace: Moment[], endSec: number): Contact[] {
  const arcs = arcsOf(trace).filter(
    (arc) => lengthSec(arc) >= (arc.isFlight ? MIN_FLIGHT_SEC : MAX_CARRY_SEC),
  );
  const contacts = pairs(arcs).flatMap(([before, after], index) => {
    if (!before.isFlight || (!arcs[index - 1]?.isFlight && isTossDip(before))) return [];
    const [last, next] = [endOf(before), startOf(after)];
    const between = momentsBetween(trace, last.timeSec, next.timeSec).slice(1, -1);
    if (after.isFlight) return contactBetween(before, after, between) ?? [];
    return next.timeSec - last.timeSec > MAX_HIDDEN_SEC ? ending('lost', last) : ending('stop', next);
  });
  const final = arcs.at(-1);
  const vanishes = final?.isFlight && endSec - endOf(final).timeSec > MAX_OVERHEAD_SEC;
  return vanishes ? [...contacts, ending('lost', endOf(final))] : contacts;
}

import { median, pairs, sum } from 'd3-array';
import { clamp } from '../../maths/geometry';
import { during, lengthOf, sharedSec, type Span, spanAround } from '../../maths/series';
import { type Arc, arcsOf } from './flights';
import { GRAVITY, type Moment } from './trace';

/** What comes between two flights of the ball. Its span runs from the end of one to the start of the next. */
export interface Contact extends Span, Omit<Moment, 'odds'> {
  /** It flew up again; it was caught or came to rest; or no one rebound explains what went unseen. */
  kind: 'rebound' | 'hold' | 'loss';
  /** In ball widths a second: down before a rebound, and up after it. */
  fall: number;
  lift: number;
  /** How long it was seen held or at rest. */
  heldSec: number;
  /** How many more flights would fit in the time that it went unseen, low enough to play. */
  room: number;
}

/** Anything briefer is the contact itself, or a glitch. */
const MIN_FLIGHT_SEC = 0.09;
/** So few points fit a flight by chance, so most of them must look like the ball. */
const CHANCE_POINTS = 4;
/** Hands that dip to toss the ball can pass for a flight this brief and this slow (ball widths a second). */
const TOSS_DIP = { maxSec: 0.15, maxSpeed: 6 };
/** A foot or thigh carries the ball for less than this; longer is a catch or a stall. */
export const MAX_CARRY_SEC = 0.25;
/** While the ball passes a shirt of its own colour, the path may rest on a sleeve for this long. */
export const MAX_SLIP_SEC = 0.45;
/** In ball widths a second: the change of speed from the gentlest keep-up is twice this. */
export const MIN_KICK = 5;

/** In ball widths. A ball seen to turn this far above where two flights would meet was in the hands. */
const MAX_CUSHION = 0.5;
/** The share of gravity by which a fit may be off, which adds up over a gap. */
const GRAVITY_ERROR = 0.25;
/** The frame nearest a contact may have been given to either flight. */
const FRAME_SEC = 0.04;
/** In ball widths: no ground looks this far below the soles. */
const UNDERGROUND = -1.2;
/** A keep-up to the knee, for a clip with too few to tell. */
const USUAL_FLIGHT_SEC = 0.5;

/** A flight carried on past one of its ends, under the gravity that the clip's flights show. */
class Onward {
  readonly rise: number;
  readonly speed: number;

  constructor(
    arc: Arc,
    readonly timeSec: number,
    private readonly gravity: number,
  ) {
    [this.rise, this.speed] = [arc.riseAt(timeSec), arc.speedAt(timeSec)];
  }

  speedAt = (timeSec: number): number => this.speed - this.gravity * (timeSec - this.timeSec);

  riseAt = (timeSec: number): number =>
    this.rise + ((this.speed + this.speedAt(timeSec)) / 2) * (timeSec - this.timeSec);

  /** When it falls to a level (`way` is 1), or rose from it. */
  passes(level: number, way: 1 | -1): number {
    const speed = Math.sqrt(Math.max(0, this.speed ** 2 + 2 * this.gravity * (this.rise - level)));
    return this.timeSec + (this.speed + way * speed) / this.gravity;
  }
}

function isSeen({ moments }: Arc): boolean {
  const stepsSec = pairs(moments, (before, after) => after.timeSec - before.timeSec);
  const seenSec = sum(stepsSec.filter((sec) => sec <= USUAL_FLIGHT_SEC));
  // Some parabola joins any two glimpses, so a gap that could hide a whole flight needs more than that beside it.
  if (seenSec < MAX_CARRY_SEC && stepsSec.some((sec) => sec > USUAL_FLIGHT_SEC)) return false;
  return moments.length > CHANCE_POINTS || moments.filter(({ odds }) => odds > 0).length > moments.length / 2;
}

interface Rhythm {
  gravity: number;
  flightSec: number;
}

/** Undefined when the two are one flight. Either is missing at an end of the clip. */
function contactBetween(
  before: Arc | undefined,
  after: Arc | undefined,
  gap: Span & { holds: Arc[]; seen: Moment[] },
  { gravity, flightSec }: Rhythm,
): Contact | undefined {
  const { fromSec, toSec, holds, seen } = gap;
  const last = before?.moments.at(-1) ?? (after as Arc).moments[0];
  const [down, up] = [
    before && new Onward(before, fromSec, gravity),
    after && new Onward(after, toSec, gravity),
  ];
  // The far ends of the two flights show how high the ball is being played.
  const level = Math.min(before?.moments[0].rise ?? Infinity, after?.moments.at(-1)?.rise ?? Infinity);
  const low = {
    fromSec: Math.max(fromSec, down?.passes(level, 1) ?? fromSec),
    toSec: Math.min(toSec, up?.passes(level, -1) ?? toSec),
  };
  const heldSec = sum(holds, lengthOf);
  // Between two sights of a held ball, it was held.
  const held = { fromSec: holds.at(0)?.fromSec ?? 0, toSec: holds.at(-1)?.toSec ?? 0 };
  const lowSec = lengthOf(low) - (heldSec < MAX_CARRY_SEC ? 0 : Math.max(0, sharedSec(low, held)));
  const common = {
    ...last,
    fromSec,
    toSec,
    heldSec,
    fall: 0,
    lift: 0,
    room: Math.max(0, lowSec / flightSec),
  };
  const unexplained: Contact =
    heldSec >= MAX_CARRY_SEC
      ? { ...common, ...holds[0].moments[0], kind: 'hold' }
      : { ...common, kind: 'loss' };
  if (heldSec >= MAX_SLIP_SEC) return unexplained;
  if (!down || !up) return lowSec > MIN_FLIGHT_SEC ? unexplained : undefined;

  const kick = up.speedAt(fromSec) - down.speed;
  const slack = GRAVITY_ERROR * gravity * lengthOf(gap);
  const isBrief = lengthOf(gap) < MAX_CARRY_SEC;
  if (kick < MIN_KICK + slack) return isBrief || common.room === 0 ? undefined : unexplained;
  // Under one gravity, the two flights close on each other at a steady speed.
  const meetSec = fromSec + (down.rise - up.riseAt(fromSec)) / kick;
  const timeSec = clamp(meetSec, fromSec - FRAME_SEC, toSec + FRAME_SEC);
  const rise = (timeSec - fromSec < toSec - timeSec ? down : up).riseAt(timeSec);
  const height = last.height + rise - last.rise;
  if (!isBrief && (height < UNDERGROUND || Math.abs(meetSec - timeSec) > MIN_FLIGHT_SEC)) return unexplained;
  const turning = during(seen, spanAround(timeSec, FRAME_SEC));
  if (turning.length > 1 && turning.every((one) => one.rise > rise + MAX_CUSHION))
    return { ...common, kind: 'hold' };
  const [fall, lift] = [-down.speedAt(timeSec), up.speedAt(timeSec)];
  return { ...common, kind: 'rebound', timeSec, height, rise, fall, lift };
}

/** What comes between the ball's flights. A flight's start from a hand or the ground, such as a flick-up, is no rebound. */
export function contactsOf(trace: Moment[], clip: Span): Contact[] {
  const arcs = arcsOf(trace).filter((arc) => lengthOf(arc) >= MIN_FLIGHT_SEC);
  const isTossDip = (arc: Arc, i: number): boolean =>
    !arcs[i - 1]?.isFlight && lengthOf(arc) < TOSS_DIP.maxSec && -arc.speedAt(arc.toSec) < TOSS_DIP.maxSpeed;
  const flights = arcs.filter((arc, i) => arc.isFlight && isSeen(arc) && !isTossDip(arc, i));
  if (flights.length === 0) return [];
  const holds = arcs.filter(({ isFlight }) => !isFlight).map((arc) => ({ ...arc, timeSec: arc.fromSec }));
  const whole = flights.filter((arc) => lengthOf(arc) > MAX_CARRY_SEC);
  const rhythm = {
    gravity: median(whole, ({ gravity }) => gravity) ?? GRAVITY,
    flightSec: median(whole, (arc) => lengthOf(arc) + FRAME_SEC) ?? USUAL_FLIGHT_SEC,
  };
  return pairs([undefined, ...flights, undefined]).flatMap(([before, after]) => {
    const gap = { fromSec: before?.toSec ?? clip.fromSec, toSec: after?.fromSec ?? clip.toSec };
    return (
      contactBetween(
        before,
        after,
        { ...gap, holds: during(holds, gap), seen: during(trace, gap).slice(1, -1) },
        rhythm,
      ) ?? []
    );
  });
}

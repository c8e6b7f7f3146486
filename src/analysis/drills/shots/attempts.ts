import { least, median, min, pairs } from 'd3-array';
import { distance } from '../../maths/geometry';
import { type Arc, firstOf, flown, lastOf, velocityAtEnd } from './arcs';
import { GRAVITY, RIM_CENTRE, type Sighting } from './hoop';

/** One ball's visit to the hoop. */
export interface Attempt {
  /** The flight that brought it, up to its arrival. */
  approach: Arc;
  /** Every arc that may be this ball, the first included. */
  arcs: Arc[];
}

export const arrivalOf = ({ approach }: Attempt): Sighting => lastOf(approach);

/** A ball's centre is this high, in rim widths, when it touches the rim. */
export const RIM_TOUCH_Y = -0.3;
/** A ball this far down is clear of the net, and its shot is over. */
export const BELOW_NET_Y = 1.2;
/** An air ball comes down within this many rim widths (1.4 m) of the hoop; further off it is a pass or a toss. */
const AIR_BALL_REACH = 3;
/** A ball may be lost against the board for the last part of its fall. In rim widths above the rim. */
const LAST_SEEN_HEIGHT = 1.6;
/** The least fall, in rim widths, that shows free flight, and its least pace as a share of a fall from rest. */
const FALL = { drop: 0.35, pace: 0.6 };
/** Wider than this, in rim widths, it is a head or a ball much nearer the camera than the hoop is. */
const MAX_BALL_WIDTH = 1.05;
/** Hands and heads have a body attached, so they match a disc less well than this. */
const MIN_BALL_ROUNDNESS = 0.58;
/** Within this many rim widths of the rim's centre, the rim, board or net can stop or hide a ball. */
const HOOP_REACH = 1.3;
/** The longest that a ball rolls on the rim or hangs in the net unseen, and that a rebound stays in the air. */
const MAX_HIDDEN_SEC = 1.2;
const MAX_REBOUND_SEC = 2.2;
/** Two arcs of one ball may share a moment around a bounce. */
const OVERLAP_SEC = 0.15;
/** Nobody shoots twice within this: a second arrival is the ball's shadow or its reflection in the board. */
const SAME_SHOT_SEC = 0.5;

/** The arc up to where it first comes down to the rim's level, or is turned back just above it. */
function untilArrival(arc: Arc): Arc | undefined {
  const at = arc.findIndex((now, i) => {
    if (i === 0 || now.y <= arc[i - 1].y || arc[i - 1].y > 0) return false;
    const turnsBack = !arc[i + 1] || arc[i + 1].y < now.y;
    return now.y >= RIM_TOUCH_Y || (turnsBack && now.y >= -LAST_SEEN_HEIGHT);
  });
  return at < 0 ? undefined : arc.slice(0, at + 1);
}

function looksLikeBall(sightings: Arc): boolean {
  const width = median(sightings.slice(-4), (sighting) => sighting.width) ?? Infinity;
  return (
    width <= MAX_BALL_WIDTH && (median(sightings, ({ roundness }) => roundness) ?? 0) >= MIN_BALL_ROUNDNESS
  );
}

function fallsFreely(approach: Arc): boolean {
  const top = least(approach, ({ y }) => y) ?? firstOf(approach);
  const drop = lastOf(approach).y - top.y;
  const fallSec = lastOf(approach).timeSec - top.timeSec;
  const fall = approach.slice(approach.indexOf(top));
  return drop >= FALL.drop && fallSec * FALL.pace <= Math.sqrt((2 * drop) / GRAVITY) && looksLikeBall(fall);
}

/** From underneath, a ball over the hoop shows inside the ring, and its fall is mostly towards the camera. */
function approachFromBelow(arc: Arc): Arc | undefined {
  const nearest = least(arc, (sighting) => distance(sighting, RIM_CENTRE)) ?? firstOf(arc);
  const approach = arc.slice(0, arc.indexOf(nearest) + 1);
  const gain = distance(firstOf(arc), RIM_CENTRE) - distance(nearest, RIM_CENTRE);
  const reachesRim =
    distance(nearest, RIM_CENTRE) <= HOOP_REACH && (min(arc, ({ y }) => y) ?? 0) <= -RIM_TOUCH_Y;
  return reachesRim && gain >= FALL.drop && looksLikeBall(approach) ? approach : undefined;
}

function approachIn(arc: Arc, closeUp: boolean): Arc | undefined {
  const approach = untilArrival(arc);
  if (approach && Math.abs(lastOf(approach).x) <= AIR_BALL_REACH && fallsFreely(approach)) return approach;
  return closeUp ? approachFromBelow(arc) : undefined;
}

const atHoop = (sighting: Sighting): boolean => distance(sighting, { x: 0, y: -0.1 }) <= HOOP_REACH;

/** Whether `next` can be the same ball as `arc`, after a bounce, a spell out of sight, or a trip out of view. */
function follows(arc: Arc, next: Arc): boolean {
  const end = lastOf(arc);
  const start = next.find(({ timeSec }) => timeSec > end.timeSec);
  if (!start || firstOf(next).timeSec < end.timeSec - OVERLAP_SEC) return false;
  const gapSec = start.timeSec - end.timeSec;
  const velocity = velocityAtEnd(arc);
  const speed = Math.hypot(velocity.x, velocity.y);
  if (gapSec <= 2 * OVERLAP_SEC && distance(end, start) <= end.width + speed * gapSec) return true;
  const reachesHoop =
    atHoop(end) || atHoop({ ...end, ...flown(end, velocity, Math.min(gapSec, OVERLAP_SEC)) });
  if (reachesHoop && gapSec <= MAX_HIDDEN_SEC && distance(start, RIM_CENTRE) <= 1.5 * HOOP_REACH) return true;
  if (gapSec > MAX_REBOUND_SEC || end.y > 0) return false;
  // Errors in the speed and in gravity grow with the time out of sight.
  return (
    distance(flown(end, velocity, gapSec), start) <= 1 + 3 * gapSec + 0.2 * GRAVITY * gapSec ** 2 &&
    velocity.y < 3
  );
}

/** Whether the ball has come down past the net since it arrived. */
function hasDropped(attempt: Attempt, bySec: number): boolean {
  const { timeSec: arrivedSec } = arrivalOf(attempt);
  return attempt.arcs.some((arc) =>
    pairs(arc).some(
      ([a, b]) => a.timeSec >= arrivedSec && b.timeSec <= bySec && b.y > a.y && b.y >= 2 * BELOW_NET_Y,
    ),
  );
}

/** Sorts arcs, in the order that they end, into attempts. A rebound belongs to the shot that caused it. */
export class AttemptLog {
  readonly attempts: Attempt[] = [];

  /** `closeUp`: the rim fills so much of the frame that the camera must be looking up at it. */
  constructor(private readonly closeUp: boolean) {}

  /** Returns the attempt that this arc begins, if it begins one. */
  add(arc: Arc): Attempt | undefined {
    const approach = approachIn(arc, this.closeUp);
    const recent = this.attempts.slice(-3).reverse();
    const owner = recent.find(
      (attempt) =>
        !hasDropped(attempt, firstOf(arc).timeSec) && attempt.arcs.some((earlier) => follows(earlier, arc)),
    );
    if (owner) owner.arcs.push(arc);
    if (owner || !approach) return undefined;

    const attempt = { approach, arcs: [arc] };
    const twin = recent.find(
      (other) => Math.abs(arrivalOf(other).timeSec - lastOf(approach).timeSec) < SAME_SHOT_SEC,
    );
    const contrastOf = (some: Attempt): number => median(some.approach, ({ contrast }) => contrast) ?? 0;
    if (twin && contrastOf(twin) >= contrastOf(attempt)) return undefined;
    if (twin) this.attempts.splice(this.attempts.indexOf(twin), 1);
    this.attempts.push(attempt);
    return attempt;
  }
}

import { least, median, min } from 'd3-array';
import { distance } from '../../maths/geometry';
import { splitWhere } from '../../maths/series';
import { type Arc, firstOf, flown, lastOf, velocityAtEnd } from './arcs';
import { BELOW_NET_Y, GRAVITY, HOOP_REACH, RIM_CENTRE, RIM_TOUCH_Y } from './hoop';

/** An air ball comes down within this many rim widths (1.4 m) of the hoop; further off it is a pass or a toss. */
const AIR_BALL_REACH = 3;
/** A ball may be lost against the board, or turned back by it, this long before it would reach the rim. */
const UNSEEN_FALL_SEC = 0.25;
/** The least fall, in rim widths, that shows free flight, and its least pace as a share of a fall from rest. */
const FALL = { drop: 0.35, pace: 0.6 };
/** Wider than this, in rim widths, it is a head or a ball much nearer the camera than the hoop is. */
const MAX_BALL_WIDTH = 1.05;
/** Hands and heads have a body attached, so they match a disc less well than this. */
const MIN_BALL_ROUNDNESS = 0.56;
/** A flying ball has little moving near it, unlike part of a body. So many such sightings show a ball. */
const ALONE = { crowding: 0.8, sightings: 3 };
/** Among swaying leaves nothing is alone, but no body part stays this round through so many sightings of a fall. */
const UNMISTAKABLE = { roundness: 0.62, sightings: 8 };
/** A ball touches the rim, or leaves the net, within this many rim widths of its middle. */
const TOUCHING = 0.8;
/** A shot flies further than this many rim widths (1.1 m), and a hand, a toss or a kick does not. */
const THROWN = 2.5;

export const isThrown = (arc: Arc): boolean => distance(firstOf(arc), lastOf(arc)) >= THROWN;

export const startsOnRim = ([start, next]: Arc): boolean =>
  distance(start, RIM_CENTRE) <= TOUCHING && start.y <= 0 && distance(next, RIM_CENTRE) <= HOOP_REACH;

function looksLikeBall(sightings: Arc): boolean {
  const width = median(sightings.slice(-4), (sighting) => sighting.width) ?? Infinity;
  const roundness = median(sightings, (sighting) => sighting.roundness) ?? 0;
  const isAlone = sightings.filter(({ crowding }) => crowding <= ALONE.crowding).length >= ALONE.sightings;
  const isUnmistakable = sightings.length >= UNMISTAKABLE.sightings && roundness >= UNMISTAKABLE.roundness;
  return width <= MAX_BALL_WIDTH && roundness >= MIN_BALL_ROUNDNESS && (isAlone || isUnmistakable);
}

/** Whether the path ends in a fall as quick as a ball's. Arms and heads come down more slowly. */
function endsFalling(path: Arc): boolean {
  const fall = path.slice(path.findLastIndex(({ y }, i) => i === 0 || path[i - 1].y >= y));
  const drop = lastOf(fall).y - firstOf(fall).y;
  const fallSec = lastOf(fall).timeSec - firstOf(fall).timeSec;
  return drop >= FALL.drop && fallSec * FALL.pace <= Math.sqrt((2 * drop) / GRAVITY) && looksLikeBall(fall);
}

/** Where, and how long after its last sighting, a ball would come down to the rim's level. */
export function landingOf(path: Arc): { x: number; inSec: number } {
  const end = lastOf(path);
  const velocity = velocityAtEnd(path);
  const drop = Math.max(0, RIM_TOUCH_Y - end.y);
  const inSec = (Math.sqrt(velocity.y ** 2 + 2 * GRAVITY * drop) - velocity.y) / GRAVITY;
  return { x: flown(end, velocity, inSec).x, inSec };
}

/** Whether the arc comes down to the rim's level at this sighting, or was about to when it turned or was lost. */
function arrivesAt(arc: Arc, i: number): boolean {
  const [before, now, after] = [arc[i - 1], arc[i], arc.at(i + 1)];
  if (i === 0 || now.y <= before.y || before.y > 0) return false;
  if (now.y < RIM_TOUCH_Y && after && after.y > now.y) return false;
  const approach = arc.slice(0, i + 1);
  const { x, inSec } = landingOf(approach);
  // Wide of the hoop, a hand coming down after the release can pass for a short fall.
  const fall = splitWhere(arc, (a, b) => b.y <= a.y).find((stretch) => stretch.includes(now)) ?? arc;
  const reach = isThrown(fall) ? AIR_BALL_REACH : HOOP_REACH;
  return inSec <= UNSEEN_FALL_SEC && Math.abs(x) <= reach && endsFalling(approach);
}

/** From underneath, a ball over the hoop shows inside the ring, and its fall is mostly towards the camera. */
function approachFromBelow(arc: Arc): Arc | undefined {
  const nearest = least(arc, (sighting) => distance(sighting, RIM_CENTRE)) ?? firstOf(arc);
  const reachesRing =
    distance(nearest, RIM_CENTRE) <= HOOP_REACH && (min(arc, ({ y }) => y) ?? 0) <= -RIM_TOUCH_Y;
  return reachesRing && looksLikeBall(arc) ? arc.slice(0, Math.max(2, arc.indexOf(nearest) + 1)) : undefined;
}

/** The part of an arc that is a shot coming in, if it is one. Dribbles and passes stay under the rim. */
export function approachIn(arc: Arc, closeUp: boolean): Arc | undefined {
  const at = arc.findIndex((_, i) => arrivesAt(arc, i));
  if (at >= 0) return arc.slice(0, at + 1);
  return closeUp ? approachFromBelow(arc) : undefined;
}

/** Whether the arc is a ball that appears in the net and falls clear of it. */
export function dropsFromNet(arc: Arc): boolean {
  const { x, y } = firstOf(arc);
  const startsInNet = Math.abs(x) <= TOUCHING && y >= RIM_TOUCH_Y && y <= 1.25 * BELOW_NET_Y;
  return (
    startsInNet && lastOf(arc).y >= 2 * BELOW_NET_Y && endsFalling(arc.filter((at) => at.y > BELOW_NET_Y))
  );
}

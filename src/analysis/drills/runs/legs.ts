import { greatest, sum } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { ALL_TIME, during, type Span, valueAt } from '../../maths/series';
import { type Mover, solidityOf } from './movers';
import type { Path } from './paths';

/** A stretch of one person's path in one direction. */
export interface Leg {
  path: Path;
  from: Mover;
  to: Mover;
  /** 1 towards the second marker, -1 towards the first. */
  direction: number;
}

/** Over sway, and under the slowest walk. */
const MOVING_MPS = 0.5;
/** Speeds are taken over this long to each side, about a stride in all, which evens out the limbs. */
const SPEED_SPAN_SEC = 0.15;
/** Shorter than this is a step or a shuffle. */
const MIN_LEG_M = 1.2;
/** Leaves and flicker can be chained into a path too, but not one with a body in this share of the looks. */
const MIN_SEEN_SHARE = 0.4;

const alongAt = (path: Path, timeSec: number): number => valueAt(path, timeSec, ({ alongM }) => alongM);

export const speedAt = (path: Path, timeSec: number): number =>
  (alongAt(path, timeSec + SPEED_SPAN_SEC) - alongAt(path, timeSec - SPEED_SPAN_SEC)) / (2 * SPEED_SPAN_SEC);

export const spanOfLeg = ({ from, to }: Leg): Span => ({ fromSec: from.timeSec, toSec: to.timeSec });

export const moversOn = (leg: Leg): Mover[] => during(leg.path, spanOfLeg(leg));

/** Large for a sprint that was seen all the way; small for a walk, a false start or a chain of specks. */
export const effortOf = (leg: Leg, span = ALL_TIME): number =>
  sum(during(moversOn(leg), span), (mover) => solidityOf(mover) * speedAt(leg.path, mover.timeSec) ** 2);

export function legsOf(path: Path): Leg[] {
  const legs: Leg[] = [];
  let heading = 0;
  path.forEach((mover, index) => {
    const speedMps = speedAt(path, mover.timeSec);
    const direction = Math.abs(speedMps) < MOVING_MPS ? 0 : Math.sign(speedMps);
    if (direction !== 0 && direction !== heading) {
      legs.push({ path, from: path[Math.max(0, index - 1)], to: mover, direction });
    } else if (heading !== 0) {
      legs[legs.length - 1].to = mover;
    }
    heading = direction;
  });
  return legs.filter(
    (leg) =>
      Math.abs(leg.to.alongM - leg.from.alongM) >= MIN_LEG_M &&
      sum(moversOn(leg), solidityOf) >= MIN_SEEN_SHARE * (leg.to.look - leg.from.look + 1),
  );
}

/** When a leg first passes a place, between sightings. Undefined if it stops short. */
export function passingSec(leg: Leg, alongM: number): number | undefined {
  const seen = moversOn(leg);
  const index = seen.findIndex((mover) => leg.direction * (mover.alongM - alongM) >= 0);
  if (index < 1) return undefined;
  const [before, after] = [seen[index - 1], seen[index]];
  return lerp(before.timeSec, after.timeSec, (alongM - before.alongM) / (after.alongM - before.alongM));
}

/** The furthest sighting between one leg and the next. */
export const turnBetween = ({ path, to, direction }: Leg, next: Leg): Mover =>
  greatest(
    during(path, { fromSec: to.timeSec - SPEED_SPAN_SEC, toSec: next.from.timeSec + SPEED_SPAN_SEC }),
    ({ alongM }) => direction * alongM,
  ) ?? to;

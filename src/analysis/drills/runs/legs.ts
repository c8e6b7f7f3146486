import { bisector, greatest, pairs, sum } from 'd3-array';
import { clamp, lerp } from '../../maths/geometry';
import { type Mover, solidityOf } from './movers';
import { type Path, UNBROKEN_SEC } from './paths';

/** A stretch of one person's path in one direction. */
export interface Leg {
  path: Path;
  from: Mover;
  to: Mover;
  /** 1 towards the second marker, -1 towards the first. */
  direction: number;
  /** Whether the person was in view, not yet on their way, before it. */
  fromRest: boolean;
}

/** Over sway, and under the slowest walk. */
const MOVING_MPS = 0.5;
/** Speeds are taken over this long to each side, about a stride in all, which evens out the limbs. */
const SPEED_SPAN_SEC = 0.15;
/** Shorter than this is a step or a shuffle. */
const MIN_LEG_M = 1.2;
/** Leaves and flicker can be chained into a path too, but not one of solid sightings that follow closely. */
const MIN_SEEN_SHARE = 0.4;

/** An outline that is leaving the frame's edge, or fading in, seems still for less time than this. */
const MIN_REST_SEC = 0.1;

const byTime = bisector((mover: Mover) => mover.timeSec);

export function alongAt(path: Path, timeSec: number): number {
  const index = clamp(byTime.left(path, timeSec), 1, path.length - 1);
  const [before, after] = [path[index - 1], path[index]];
  const share = (timeSec - before.timeSec) / (after.timeSec - before.timeSec);
  return lerp(before.alongM, after.alongM, clamp(share, 0, 1));
}

export const speedAt = (path: Path, timeSec: number): number =>
  (alongAt(path, timeSec + SPEED_SPAN_SEC) - alongAt(path, timeSec - SPEED_SPAN_SEC)) / (2 * SPEED_SPAN_SEC);

export const between = (path: Path, fromSec: number, toSec: number): Mover[] =>
  path.filter(({ timeSec }) => timeSec >= fromSec && timeSec <= toSec);

const lengthOf = ({ from, to }: Leg): number => Math.abs(to.alongM - from.alongM);

/** Large for a sprint that was seen all the way; small for a walk, a false start or a chain of specks. */
export const effortOf = ({ path, from, to }: Leg): number =>
  sum(
    between(path, from.timeSec, to.timeSec),
    (mover) => solidityOf(mover) * speedAt(path, mover.timeSec) ** 2,
  );

/** The share of a leg's time in which something of a body's size was in view. */
function seenShareOf({ path, from, to }: Leg): number {
  const seen = pairs(between(path, from.timeSec, to.timeSec), (before, mover) =>
    mover.timeSec - before.timeSec < UNBROKEN_SEC ? solidityOf(mover) * (mover.timeSec - before.timeSec) : 0,
  );
  return sum(seen) / (to.timeSec - from.timeSec);
}

export function legsOf(path: Path): Leg[] {
  const legs: Leg[] = [];
  let heading = 0;
  path.forEach((mover, index) => {
    const speedMps = speedAt(path, mover.timeSec);
    const direction = Math.abs(speedMps) < MOVING_MPS ? 0 : Math.sign(speedMps);
    if (direction !== 0 && direction !== heading) {
      const from = path[Math.max(0, index - 1)];
      legs.push({
        path,
        from,
        to: mover,
        direction,
        fromRest: mover.timeSec - path[0].timeSec >= MIN_REST_SEC,
      });
    } else if (heading !== 0) {
      legs[legs.length - 1].to = mover;
    }
    heading = direction;
  });
  return legs.filter((leg) => lengthOf(leg) >= MIN_LEG_M && seenShareOf(leg) >= MIN_SEEN_SHARE);
}

/** When a leg first passes a place, between sightings. Undefined if it stops short. */
export function passingSec({ path, from, to, direction }: Leg, alongM: number): number | undefined {
  const seen = between(path, from.timeSec, to.timeSec);
  const index = seen.findIndex((mover) => direction * (mover.alongM - alongM) >= 0);
  if (index < 1) return undefined;
  const [before, after] = [seen[index - 1], seen[index]];
  return lerp(before.timeSec, after.timeSec, (alongM - before.alongM) / (after.alongM - before.alongM));
}

/** The furthest sighting between one leg and the next. */
export const turnBetween = ({ path, to, direction }: Leg, next: Leg): Mover =>
  greatest(
    between(path, to.timeSec - SPEED_SPAN_SEC, next.from.timeSec + SPEED_SPAN_SEC),
    ({ alongM }) => direction * alongM,
  ) ?? to;

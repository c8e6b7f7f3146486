import type { Point } from '../../contract';
import { distance } from '../../maths/geometry';
import { type Arc, firstOf, flown, lastOf, velocityAtEnd, velocityAtStart } from './arcs';
import { GRAVITY, HOOP_REACH, RIM_CENTRE } from './hoop';

/** Two arcs of one ball may share this long around a bounce, or leave twice as long between them. */
const BOUNCE_SEC = 0.15;
/** The longest that a rebound stays in the air. */
export const MAX_REBOUND_SEC = 2.2;

const atHoop = (place: Point): boolean => distance(place, RIM_CENTRE) <= HOOP_REACH;

/** Whether a ball flying for this long gets from a place to the hoop. Errors grow with the time unseen. */
function fliesToHoop(from: Point, velocity: Point, sec: number): boolean {
  const { x, y } = flown(from, velocity, sec);
  const slack = 1 + 2 * Math.abs(sec);
  return Math.abs(x) <= slack && Math.abs(y) <= slack + 0.2 * GRAVITY * sec ** 2;
}

/** Whether `next` can be the same ball as `arc`: after a bounce, or after a spell in the hoop. */
export function follows(arc: Arc, next: Arc): boolean {
  const end = lastOf(arc);
  const start = next.find(({ timeSec }) => timeSec > end.timeSec);
  if (!start || firstOf(next).timeSec < end.timeSec - BOUNCE_SEC) return false;
  const gapSec = start.timeSec - end.timeSec;
  if (gapSec > MAX_REBOUND_SEC) return false;

  const velocity = velocityAtEnd(arc);
  const reach = end.width + Math.hypot(velocity.x, velocity.y) * gapSec;
  if (gapSec <= 2 * BOUNCE_SEC && distance(end, start) <= reach) return true;

  const reachedHoop = [0, 1, 2].some((step) =>
    atHoop(flown(end, velocity, Math.min(gapSec, step * BOUNCE_SEC))),
  );
  return reachedHoop && fliesToHoop(start, velocityAtStart(next), -gapSec);
}

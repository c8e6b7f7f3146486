import { least, median, pairs } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { type Arc, firstOf, lastOf, strengthOf } from './arcs';
import type { Attempt } from './attempts';
import { BELOW_NET_Y, GRAVITY, RIM_TOUCH_Y, type Sighting } from './hoop';

/** How the ball came down past the rim and the net. Places are in rim widths. */
export interface Passage {
  /** Its distance to the side of the rim's centre, at the rim's level. */
  offRim: number;
  /** How much longer it took to pass the net than falling freely would. */
  delaySec: number;
  /** When it was clear of the net. */
  clearSec: number;
  /** How clearly it showed beside the net, compared with the open air. The net's cords dim a ball inside. */
  clarity: number;
}

const NET_MOUTH_Y = 0.9;
/** The net is too high to slow a ball above this level. */
const NET_TOP_Y = 0;
/** The fall above the rim, in rim widths, over which the entering speed is read. */
const RUN_UP = 1.2;

/** One sighting a moment. Where arcs overlap, the stronger is the ball and the other is the swinging net. */
export function pathOf({ arcs }: Attempt): Sighting[] {
  const kept: Arc[] = [];
  for (const arc of [...arcs].sort((a, b) => strengthOf(b) - strengthOf(a))) {
    const isFree = ({ timeSec }: Sighting): boolean =>
      kept.every((other) => timeSec < firstOf(other).timeSec || timeSec > lastOf(other).timeSec);
    const free = arc.filter(isFree);
    if (free.length > Math.min(arc.length / 2, 3)) kept.push(free);
  }
  return kept.flat().sort((a, b) => a.timeSec - b.timeSec);
}

/** Where and when the path last comes down through a level; its nearest end when it never does. */
function crossing(path: Arc, y: number): { x: number; timeSec: number } {
  const step = pairs(path).findLast(([from, to]) => from.y < y && to.y >= y);
  if (!step) return least(path, (sighting) => Math.abs(sighting.y - y)) ?? firstOf(path);
  const [from, to] = step;
  const share = (y - from.y) / (to.y - from.y);
  return { x: lerp(from.x, to.x, share), timeSec: lerp(from.timeSec, to.timeSec, share) };
}

/** The path from its last high point over the rim until it is well clear of the net. */
function lastDescent(path: Arc, arrivedSec: number): Arc | undefined {
  const out = path.findIndex(
    (now, i) => i > 0 && now.timeSec >= arrivedSec && now.y >= NET_MOUTH_Y && now.y > path[i - 1].y,
  );
  if (out < 0) return undefined;
  let top = path.findLastIndex(({ y }, i) => i < out && y <= RIM_TOUCH_Y);
  if (top < 0) top = path.indexOf(least(path.slice(0, out), ({ y }) => y) ?? path[0]);
  while (top > 0 && path[top - 1].y < path[top].y) top--;
  let end = out;
  while (path[end + 1]?.y > path[end].y - 0.1 && path[end].y < 2 * BELOW_NET_Y) end++;
  return path.slice(top, end + 1);
}

function delayOf(descent: Arc): number {
  const topY = firstOf(descent).y;
  const touchY = Math.max(RIM_TOUCH_Y, topY);
  const levels = [
    Math.max(touchY - RUN_UP, topY),
    touchY,
    Math.max(NET_TOP_Y, topY),
    Math.min(1.5 * BELOW_NET_Y, lastOf(descent).y),
  ];
  const [runUp, touch, entry, exit] = levels.map((y) => ({ y, timeSec: crossing(descent, y).timeSec }));
  const runUpSec = touch.timeSec - runUp.timeSec;
  const meanSpeed = runUpSec > 0 ? (touch.y - runUp.y) / runUpSec : 0;
  const touchSpeed = meanSpeed + Math.min(meanSpeed, (GRAVITY * runUpSec) / 2);
  const speedAt = (y: number): number => Math.sqrt(touchSpeed ** 2 + 2 * GRAVITY * Math.max(0, y - touchY));
  return exit.timeSec - entry.timeSec - (speedAt(exit.y) - speedAt(entry.y)) / GRAVITY;
}

/** Undefined when the ball was not seen to come down as far as the net's mouth. */
export function passageOf(path: Arc, approach: Arc): Passage | undefined {
  const descent = lastDescent(path, lastOf(approach).timeSec);
  if (!descent) return undefined;
  const roundnessOf = (some: Arc): number => median(some, ({ roundness }) => roundness) ?? 0;
  const beside = descent.filter(({ y }) => y > NET_TOP_Y && y < NET_MOUTH_Y);
  return {
    offRim: Math.abs(crossing(descent, NET_TOP_Y).x),
    delaySec: delayOf(descent),
    clearSec: crossing(descent, BELOW_NET_Y).timeSec,
    clarity: roundnessOf(beside) / roundnessOf(approach.slice(-4)),
  };
}

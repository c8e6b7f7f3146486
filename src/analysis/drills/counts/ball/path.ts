import { greatest } from 'd3-array';
import { distance } from '../../../maths/geometry';
import { nearestInTime, splitWhere } from '../../../maths/series';
import { bestPath } from '../../../vision/bestPath';
import type { BallFix } from '../trace';

/** A place that might be the ball. */
export interface Candidate extends BallFix {
  /** What the path gains by passing through it. */
  reward: number;
}

/** A ball in play has left its place after this long. */
export const MOVE_SEC = 0.13;
/** In ball widths a second. Heads, shoes and spare balls are mostly slower. */
const PLAYING_SPEED = 3;
/** However like the ball a slow thing looks, it earns no more: enough to follow a held ball, and less than a faint flying one. */
const SLOW_REWARD = 1;
/** A stretch of path is the ball's if it looks like it in this share of its frames, or in this many. */
const PLAIN = { share: 0.3, frames: 6 };
/** A reward that little but the ball in play earns. */
const PLAIN_REWARD = 4;
/** A ball hidden for longer than this is looked for afresh. */
const MAX_HIDDEN_SEC = 0.4;
/** About two clear frames' worth, so that a stray match does not start a stretch. */
const FRESH_START_COST = 9;
/** In ball widths a second: a hard dribble, about 6 m/s. */
const BRISK_SPEED = 25;
/** In ball widths: how well a candidate's centre is known. */
const PLACING_ERROR = 0.2;
/** In ball widths a second squared: gravity and a pushing hand. */
const USUAL_ACCELERATION = 120;
/** A turn upwards, as at a bounce or a touch, breaks the prediction at no more than the first cost. Nothing else is as sudden. */
const TURN_COST = { up: 2, other: 6 };

function stepCost(from: BallFix, to: BallFix, before: BallFix = from): number {
  const elapsedSec = to.timeSec - from.timeSec;
  const dx = (to.x - from.x) / to.width;
  const dy = (to.y - from.y) / to.width;
  const lastX = (from.x - before.x) / to.width;
  const lastY = (from.y - before.y) / to.width;
  // A hidden ball seldom keeps going one way for long, so its reach grows ever more slowly.
  const reach = PLACING_ERROR + (BRISK_SPEED * elapsedSec) / (1 + 6 * elapsedSec);
  const cost = (dx * dx + dy * dy) / (2 * reach * reach);
  if (before === from) return cost + TURN_COST.up / 2;
  const onward = elapsedSec / (from.timeSec - before.timeSec);
  const leeway = PLACING_ERROR + (USUAL_ACCELERATION * elapsedSec * elapsedSec) / 2;
  const missX = dx - lastX * onward;
  const missY = dy - lastY * onward;
  const miss = (missX * missX + missY * missY) / (2 * leeway * leeway);
  const turn = miss + Math.min(TURN_COST.up, Math.log(leeway / PLACING_ERROR));
  return cost + Math.min(turn, missY < 0 ? TURN_COST.up : TURN_COST.other);
}

/** Those that have hardly moved for two moments running, which is longer than the top of a flight lasts. */
function slowAmong(frames: BallFix[][]): Set<BallFix> {
  const timed = frames.flatMap((fixes) => (fixes.length > 0 ? { timeSec: fixes[0].timeSec, fixes } : []));
  const slow = new Set<BallFix>();
  const stayed = new Set<BallFix>();
  for (const { timeSec, fixes } of timed) {
    const earlier = nearestInTime(timed, timeSec - MOVE_SEC)?.fixes ?? [];
    for (const fix of fixes) {
      const was = earlier.find(
        (one) => distance(one, fix) < PLAYING_SPEED * (timeSec - one.timeSec) * fix.width,
      );
      if (was) stayed.add(fix);
      if (was && stayed.has(was)) slow.add(fix).add(was);
    }
  }
  return slow;
}

/** Where a path moves as a ball in play does. */
export const movingOn = <One extends BallFix>(path: One[]): One[] =>
  path.filter((fix, i) =>
    [path[i - 1], path[i + 1]].every((other) => {
      const elapsedSec = Math.abs(other?.timeSec - fix.timeSec);
      return elapsedSec < MOVE_SEC && distance(other, fix) / fix.width / elapsedSec > PLAYING_SPEED;
    }),
  );

function breaks(from: BallFix, to: BallFix): boolean {
  const elapsedSec = to.timeSec - from.timeSec;
  return elapsedSec > MOVE_SEC || distance(from, to) / to.width > 3 * BRISK_SPEED * elapsedSec;
}

/** The ball in a frame, if it is plain there and was in the frame before. One stray match would lead the view off it. */
export function plainBall<One extends Candidate>(now: One[], before: One[]): One | undefined {
  const isPlain = ({ reward }: One): boolean => reward > PLAIN_REWARD;
  const cameOn = (one: One): boolean => before.some((was) => isPlain(was) && !breaks(was, one));
  return greatest(now.filter(isPlain).filter(cameOn), ({ reward }) => reward);
}

/**
 * The most rewarding way through each frame's candidates that a ball could take, with gaps where it is hidden.
 * `last` is where it was before these frames.
 */
export function ballPath<One extends Candidate>(frames: One[][], last?: BallFix): One[] {
  const slow = slowAmong(frames);
  const rewardOf = (one: One): number => (slow.has(one) ? Math.min(one.reward, SLOW_REWARD) : one.reward);
  const rules = { maxGapSec: MAX_HIDDEN_SEC, restartCost: FRESH_START_COST, rewardOf, stepCost };
  const kept: One[] = [];
  // While the ball is away the path settles for something else, which seldom looks right for long or goes anywhere.
  for (const run of splitWhere(bestPath<One>(frames, rules), breaks)) {
    const isNear = (fix?: BallFix): boolean => !!fix && distance(fix, run[0]) < fix.width;
    const lingers = run[run.length - 1].timeSec - run[0].timeSec > MOVE_SEC && run.every(isNear);
    const isElsewhere = lingers && !isNear(kept.at(-1) ?? last);
    const plain = run.filter(({ odds }) => odds > 0).length;
    if (!isElsewhere && plain >= Math.min(PLAIN.frames, PLAIN.share * run.length)) kept.push(...run);
  }
  return kept;
}

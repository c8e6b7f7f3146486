import type { Point } from '../../../contract';
import type { BallFix } from '../trace';

/** A place that might be the ball, in upright pixels. */
export interface Candidate extends BallFix {
  /** What the path gains by passing through it; a frame left out gains nothing. */
  reward: number;
}

interface Step<One> {
  candidate: One;
  total: number;
  previous?: Step<One>;
  /** In ball widths a second; unknown at the start of a stretch. */
  velocity?: Point;
}

/** A ball hidden for longer than this is looked for afresh. */
const MAX_HIDDEN_SEC = 0.4;
/** About two clear frames' worth, so that a stray match does not start a stretch. */
const FRESH_START_COST = 7;
/** In ball widths a second: a hard dribble, about 6 m/s. */
const BRISK_SPEED = 25;
/** In ball widths: how well a candidate's centre is known. */
const PLACING_ERROR = 0.2;
/** In ball widths a second squared: gravity and a pushing hand. */
const USUAL_ACCELERATION = 120;
/** A bounce or a touch breaks the prediction at no more than this cost. */
const REBOUND_COST = 2;

function follow<One extends Candidate>(previous: Step<One>, candidate: One): Step<One> {
  const { candidate: from, velocity } = previous;
  const elapsedSec = candidate.timeSec - from.timeSec;
  const dx = (candidate.x - from.x) / candidate.width;
  const dy = (candidate.y - from.y) / candidate.width;
  // A hidden ball seldom keeps going one way for long, so its reach grows ever more slowly.
  const reach = PLACING_ERROR + (BRISK_SPEED * elapsedSec) / (1 + 6 * elapsedSec);
  const leeway = PLACING_ERROR + (USUAL_ACCELERATION * elapsedSec ** 2) / 2;
  const miss = velocity
    ? ((dx - velocity.x * elapsedSec) ** 2 + (dy - velocity.y * elapsedSec) ** 2) / leeway ** 2 / 2
    : REBOUND_COST / 2;
  const cost =
    (dx * dx + dy * dy) / reach ** 2 / 2 + Math.min(REBOUND_COST, miss + Math.log(leeway / PLACING_ERROR));
  return {
    candidate,
    previous,
    total: previous.total + candidate.reward - cost,
    velocity: { x: dx / elapsedSec, y: dy / elapsedSec },
  };
}

/** The most rewarding way through each frame's candidates that a ball could take, with gaps where it is hidden. */
export function bestPath<One extends Candidate>(frames: One[][]): One[] {
  let recent: Step<One>[] = [];
  let best: Step<One> | undefined;
  for (const candidates of frames) {
    const timeSec = candidates.at(0)?.timeSec ?? -Infinity;
    recent = recent.filter(({ candidate }) => timeSec - candidate.timeSec <= MAX_HIDDEN_SEC);
    const steps = candidates.map((candidate) => {
      const total = candidate.reward + (best ? best.total - FRESH_START_COST : 0);
      let step: Step<One> = { candidate, previous: best, total };
      for (const previous of recent) {
        if (previous.total + candidate.reward <= step.total) continue;
        const next = follow(previous, candidate);
        if (next.total > step.total) step = next;
      }
      return step;
    });
    for (const step of steps) if (step.total > (best?.total ?? 0)) best = step;
    recent.push(...steps);
  }
  const path: One[] = [];
  for (let step = best; step; step = step.previous) path.push(step.candidate);
  return path.reverse();
}

import { extent, greatest, median, range, sum } from 'd3-array';
import type { Size } from '../../frames/types';
import type { Motion, MotionStep, Mover } from './motion';
import { GRAVITY } from './scale';

/** Something that rose and fell as if under gravity. It may yet prove to be an arm swing or a squat. */
export interface Arc {
  apexSec: number;
  /** Roughly how long it rose, and so how long it fell. */
  riseSec: number;
  /** The body height, in upright pixels, of an athlete who would fall at this rate. */
  bodyHeight: number;
  /** Where it moved, in upright pixels. */
  x: number;
  top: number;
  bottom: number;
}

interface Guess {
  apexSec: number;
  bodyHeight: number;
}

/** Athletes from a tenth of the frame's height to half as tall again as it, in steps of 12%. */
const BODY_SHARES = range(25).map((step) => 0.1 * 1.12 ** step);
const APEX_STEP_SEC = 1 / 60;
/** Every flight that is measured lasts about this long on each side of its apex. */
const CORE_SEC = 0.2;
/** This near the apex, the body is too slow to outvote its arms. */
const HANG_SEC = 0.08;
const MAX_RISE_SEC = 0.6;
/** No one lands and reaches the top of another jump sooner. */
const MIN_APART_SEC = 0.4;
/** Limbs stray from the body's speed by about this share. */
const SPEED_TOLERANCE = 0.25;
/** In blocks a step: one thumbnail pixel, the smallest shift that the scan resolves. */
const SPEED_RESOLUTION = 1 / 8;
/** In those smallest shifts: the bob of a walk, and any jitter, is slower. */
const MIN_TELLING_SPEED = 1.6;
/** Each half of an arc needs this many blocks to follow it, and this many for each block of the body's height. */
const MIN_VOTES_EACH_WAY = 3;
const MIN_VOTES_PER_BLOCK = 0.7;
/** Of all that moves near the arc, the share that has to follow it. */
const MIN_FOLLOWING = 0.3;
/** In body heights: how far to each side of its centre a jumping body reaches. */
const HALF_WIDTH = 0.2;
/** In body heights: a whole body in flight sweeps more than this, and a lone hand less. */
const MIN_SWEEP = 0.4;
/** Something that sweeps more than this falls too slowly for its size. */
const MAX_SWEEP = 2;
/** A slow arc that is over sooner is the bob of a walk. A longer one may be a jump in slow motion. */
export const MIN_SLOW_RISE_SEC = 0.3;

function followers(step: MotionStep, { apexSec, bodyHeight }: Guess, blockSide: number): Mover[] {
  const expected = GRAVITY * bodyHeight * (apexSec - step.timeSec);
  const resolution = (SPEED_RESOLUTION * blockSide) / step.durationSec;
  const tolerance = Math.max(resolution, SPEED_TOLERANCE * Math.abs(expected));
  if (Math.abs(expected) < MIN_TELLING_SPEED * resolution) return [];
  return step.movers.filter(({ upSpeed }) => Math.abs(upSpeed - expected) <= tolerance);
}

/** An arc needs both halves, so the weaker one counts. */
function votesFor(guess: Guess, steps: MotionStep[], blockSide: number): number {
  const votes = { rising: 0, falling: 0 };
  for (const step of steps) {
    votes[step.timeSec < guess.apexSec ? 'rising' : 'falling'] += followers(step, guess, blockSide).length;
  }
  return Math.min(votes.rising, votes.falling) + Math.max(votes.rising, votes.falling) / 4;
}

const around = (steps: MotionStep[], atSec: number, withinSec: number): MotionStep[] =>
  steps.filter(({ timeSec }) => Math.abs(timeSec - atSec) <= withinSec);

function bestGuessAt(apexSec: number, { steps, blockSide }: Motion, frame: Size): Guess & { votes: number } {
  const core = around(steps, apexSec, CORE_SEC);
  let best = { apexSec, bodyHeight: 0, votes: 0 };
  for (const share of BODY_SHARES) {
    const guess = { apexSec, bodyHeight: share * frame.height };
    const votes = votesFor(guess, core, blockSide);
    if (votes > best.votes) best = { ...guess, votes };
  }
  return best;
}

function arcFrom(guess: Guess, { steps, blockSide }: Motion): Arc | undefined {
  const { apexSec, bodyHeight } = guess;
  const reach = Math.max(HALF_WIDTH * bodyHeight, blockSide);
  const near = (movers: Mover[], x: number): Mover[] =>
    movers.filter((mover) => Math.abs(mover.x - x) <= reach);
  const all = around(steps, apexSec, CORE_SEC).flatMap((step) => followers(step, guess, blockSide));
  const crowd = greatest(
    all.map(({ x }) => near(all, x)),
    (movers) => movers.length,
  );
  const x = median(crowd ?? [], (mover) => mover.x) ?? 0;

  const column = around(steps, apexSec, MAX_RISE_SEC).map((step) => {
    const following = near(followers(step, guess, blockSide), x);
    return { ...step, movers: near(step.movers, x), following, offsetSec: step.timeSec - apexSec };
  });
  const core = column.filter(
    ({ offsetSec }) => Math.abs(offsetSec) <= CORE_SEC && Math.abs(offsetSec) > HANG_SEC,
  );
  const halves = [-1, 1].map((side) => core.filter(({ offsetSec }) => side * offsetSec > 0));
  const minVotes = Math.max(MIN_VOTES_EACH_WAY, (MIN_VOTES_PER_BLOCK * bodyHeight) / blockSide);
  const holds = halves.every((half) => {
    const votes = sum(half, ({ following }) => following.length);
    return votes >= minVotes && votes >= MIN_FOLLOWING * sum(half, ({ movers }) => movers.length);
  });
  const flight = column.filter(
    ({ following, movers }) => following.length > Math.max(1, MIN_FOLLOWING * movers.length),
  );
  const [top = 0, bottom = 0] = extent(flight.flatMap(({ following }) => following.map(({ y }) => y)));
  if (!holds || bottom - top < MIN_SWEEP * bodyHeight) return undefined;
  const riseSec = Math.max(...flight.map(({ offsetSec }) => Math.abs(offsetSec)));
  if (bottom - top > MAX_SWEEP * bodyHeight && riseSec < MIN_SLOW_RISE_SEC) return undefined;
  return { apexSec, riseSec, bodyHeight, x, top, bottom };
}

/** Finds where upward speed falls steadily through zero, as it does for every body in free flight. */
export function findArcs(motion: Motion, frame: Size): Arc[] {
  const [firstSec = 0, lastSec = 0] = extent(motion.steps, ({ timeSec }) => timeSec);
  const guesses = range(firstSec, lastSec, APEX_STEP_SEC)
    .map((apexSec) => bestGuessAt(apexSec, motion, frame))
    .filter(({ votes }) => votes >= MIN_VOTES_EACH_WAY)
    .sort((a, b) => b.votes - a.votes);

  const arcs: Arc[] = [];
  for (const guess of guesses) {
    if (arcs.some(({ apexSec }) => Math.abs(apexSec - guess.apexSec) < MIN_APART_SEC)) continue;
    const arc = arcFrom(guess, motion);
    if (arc) arcs.push(arc);
  }
  return arcs.sort((a, b) => a.apexSec - b.apexSec);
}

import { extent, greatest, maxIndex, median, range, sum } from 'd3-array';
import type { Size } from '../../frames/types';
import { during, spanAround } from '../../maths/series';
import type { Motion, MotionStep, MovingBlock } from './motion';
import { GRAVITY } from './gravity';

/** Something that rose and fell as if under gravity. It may yet prove to be an arm swing or a squat. */
export interface JumpArc {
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
  votes: number;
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
/** Where converted video skips a frame, a step holds three frames' movement in the time of two. */
const SKIP_SPEED = 1.5;
/** In body heights: how far to each side of its centre a jumping body reaches. */
const HALF_WIDTH = 0.2;
/** In body heights: something that sweeps more than this falls too slowly for its size. */
const MAX_SWEEP = 2;
/** A slow arc that is over sooner is the bob of a walk. A longer one may be a jump in slow motion. */
export const MIN_SLOW_RISE_SEC = 0.3;

/** Whether a block's speed is the one expected of the body, where the scan resolves speeds this finely. */
const follows = (upSpeed: number, expected: number, resolution: number): boolean =>
  Math.abs(expected) >= MIN_TELLING_SPEED * resolution &&
  Math.abs(upSpeed - expected) <= Math.max(resolution, SPEED_TOLERANCE * Math.abs(expected));

const resolutionOf = ({ durationSec }: MotionStep, blockSide: number): number =>
  (SPEED_RESOLUTION * blockSide) / durationSec;

function followers(step: MotionStep, { apexSec, bodyHeight }: Guess, blockSide: number): MovingBlock[] {
  const expected = GRAVITY * bodyHeight * (apexSec - step.timeSec);
  return step.movers.filter(({ upSpeed }) => follows(upSpeed, expected, resolutionOf(step, blockSide)));
}

const minVotesFor = (bodyHeight: number, blockSide: number): number =>
  Math.max(MIN_VOTES_EACH_WAY, (MIN_VOTES_PER_BLOCK * bodyHeight) / blockSide);

const around = (steps: MotionStep[], atSec: number, withinSec: number): MotionStep[] =>
  during(steps, spanAround(atSec, withinSec));

/** The size of athlete whose fall the most blocks follow. An arc needs both halves, so the weaker one counts. */
function bestGuessAt(apexSec: number, { steps, blockSide }: Motion, frame: Size): Guess {
  const [rising, falling] = [BODY_SHARES.map(() => 0), BODY_SHARES.map(() => 0)];
  for (const step of around(steps, apexSec, CORE_SEC)) {
    const fullSpeed = GRAVITY * frame.height * (apexSec - step.timeSec);
    const [tally, resolution] = [fullSpeed > 0 ? rising : falling, resolutionOf(step, blockSide)];
    for (const { upSpeed } of step.movers) {
      for (let size = 0; upSpeed * fullSpeed > 0 && size < tally.length; size++) {
        if (follows(upSpeed, BODY_SHARES[size] * fullSpeed, resolution)) tally[size]++;
      }
    }
  }
  const votes = rising.map((up, size) => Math.min(up, falling[size]) + Math.max(up, falling[size]) / 4);
  const best = maxIndex(votes);
  const bodyHeight = BODY_SHARES[best] * frame.height;
  const hasBoth = Math.min(rising[best], falling[best]) >= minVotesFor(bodyHeight, blockSide);
  return { apexSec, bodyHeight, votes: hasBoth ? votes[best] : 0 };
}

function arcFrom(guess: Guess, { steps, blockSide }: Motion): JumpArc | undefined {
  const { apexSec, bodyHeight } = guess;
  const reach = Math.max(HALF_WIDTH * bodyHeight, blockSide);
  const near = (movers: MovingBlock[], x: number): MovingBlock[] =>
    movers.filter((mover) => Math.abs(mover.x - x) <= reach);
  const all = around(steps, apexSec, CORE_SEC).flatMap((step) => followers(step, guess, blockSide));
  const crowd = greatest(
    [...new Set(all.map(({ x }) => x))].map((x) => near(all, x)),
    (movers) => movers.length,
  );
  const x = median(crowd ?? [], (mover) => mover.x) ?? 0;

  const columnWithin = (
    withinSec: number,
  ): (Record<'movers' | 'following' | 'skipping', MovingBlock[]> & { offsetSec: number })[] =>
    around(steps, apexSec, withinSec).map((step) => ({
      movers: near(step.movers, x),
      following: near(followers(step, guess, blockSide), x),
      skipping: near(followers(step, { ...guess, bodyHeight: SKIP_SPEED * bodyHeight }, blockSide), x),
      offsetSec: step.timeSec - apexSec,
    }));
  const core = columnWithin(CORE_SEC);
  for (const side of [-1, 1]) {
    const half = core.filter(({ offsetSec }) => side * offsetSec > HANG_SEC);
    const explained = sum(half, ({ following, skipping }) => Math.max(following.length, skipping.length));
    if (explained < MIN_FOLLOWING * sum(half, ({ movers }) => movers.length)) return undefined;
    if (sum(half, ({ following }) => following.length) < minVotesFor(bodyHeight, blockSide)) return undefined;
  }
  const flight = columnWithin(MAX_RISE_SEC).filter(
    ({ following, movers }) => following.length > Math.max(1, MIN_FOLLOWING * movers.length),
  );
  const [top = 0, bottom = 0] = extent(flight.flatMap(({ following }) => following.map(({ y }) => y)));
  if (flight.length === 0) return undefined;
  const riseSec = Math.max(...flight.map(({ offsetSec }) => Math.abs(offsetSec)));
  if (bottom - top > MAX_SWEEP * bodyHeight && riseSec < MIN_SLOW_RISE_SEC) return undefined;
  return { apexSec, riseSec, bodyHeight, x, top, bottom };
}

/** Finds where upward speed falls steadily through zero, as it does for every body in free flight. */
export class ArcFinder {
  /** One for each moment that has been weighed and not yet decided, in order. */
  private readonly guesses: Guess[] = [];
  private nextSec?: number;
  private lastApexSec = -Infinity;

  constructor(
    private readonly motion: Motion,
    private readonly frame: Size,
  ) {}

  /** The arcs not yet given whose apex is before this time. The motion must reach `MAX_RISE_SEC` past it, or have ended. */
  until(untilSec: number): JumpArc[] {
    const { motion, guesses } = this;
    const lastSec = Math.min(untilSec + MIN_APART_SEC, motion.steps.at(-1)?.timeSec ?? -Infinity);
    this.nextSec ??= motion.steps.at(0)?.timeSec;
    for (; this.nextSec !== undefined && this.nextSec <= lastSec; this.nextSec += APEX_STEP_SEC) {
      const guess = bestGuessAt(this.nextSec, motion, this.frame);
      if (guess.votes > 0) guesses.push(guess);
    }
    const due = guesses.splice(0, guesses.findLastIndex(({ apexSec }) => apexSec <= untilSec) + 1);
    return due.flatMap((guess, i) => {
      const arc = guess.apexSec - this.lastApexSec >= MIN_APART_SEC && arcFrom(guess, motion);
      const isBetter = (later: Guess): boolean =>
        later.votes > guess.votes &&
        later.apexSec - guess.apexSec < MIN_APART_SEC &&
        !!arcFrom(later, motion);
      if (!arc || [...due.slice(i), ...guesses].some(isBetter)) return [];
      this.lastApexSec = arc.apexSec;
      return [arc];
    });
  }
}

/** Slow motion understates the height that gravity gives, and plain clothes the height swept. */
export const likelyHeight = (arc: JumpArc): number => Math.max(arc.bodyHeight, 0.8 * (arc.bottom - arc.top));

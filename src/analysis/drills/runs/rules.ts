import { max, sum } from 'd3-array';
import { effortOf, type Leg, legsOf, passingSec, speedAt, turnBetween } from './legs';
import type { Mover } from './movers';
import { type Path, RUNNING_MPS } from './paths';
import type { RunRefusalCode } from './refusals';

/** Places are metres from the first marker. */
export interface RunRules {
  lengthM: number;
  startM: number;
  finishM: number;
  turns: number;
  /** How far the trunk may be behind and ahead of the start line when set. */
  setWithinM: { behind: number; ahead: number };
  /** From a little under the best ever run, timed from first movement, to a walk. */
  humanSec: { min: number; max: number };
  /** Times under this are world class, so the cones are likelier to be misplaced. */
  eliteSec: number;
}

const SHUTTLE_M = 9.144;

export const DASH: RunRules = {
  lengthM: 10,
  startM: 0,
  finishM: 10,
  turns: 0,
  setWithinM: { behind: 1.4, ahead: 0.7 },
  humanSec: { min: 1.45, max: 5 },
  eliteSec: 1.65,
};

export const SHUTTLE: RunRules = {
  lengthM: SHUTTLE_M,
  startM: SHUTTLE_M / 2,
  finishM: SHUTTLE_M / 2,
  turns: 2,
  setWithinM: { behind: 1, ahead: 1 },
  humanSec: { min: 3.6, max: 11 },
  eliteSec: 4,
};

/** A stretched arm or leg touches a line from about a metre. A trunk that turns further off than this did not. */
export const MAX_TURN_GAP_M = 1.3;
/** The survey cannot see depth, and a run well behind the cones looks this much shorter at each end. */
const PERSPECTIVE_SLACK_M = 0.6;
/** A runner who leaves the picture at speed is carried on for this long, so a cone at its edge is reached. */
const CARRY_SEC = 0.15;
/** Anyone on their way this soon after the clip opens was not seen to be still. */
const MIN_WAIT_SEC = 0.15;
/** From any fair set position, the line is reached sooner than this. */
const MIN_APPROACH_SEC = 0.5;
/** A longer stop than this at a line ends the attempt. */
const MAX_TURN_SEC = 1.5;

/** Consecutive legs that might be the drill, as the survey saw them. */
export interface Attempt {
  legs: Leg[];
  turns: Mover[];
  /** Either the rough moment of the finish, or why there is none to time. */
  outcome: { finishSec: number } | { fault: RunRefusalCode };
}

/** In the order that a run meets them: an attempt that fails later got further. */
const FAULTS: RunRefusalCode[] = ['not_at_start', 'no_still_start', 'short_turn', 'finish_not_reached'];

/**
 * Someone who walks behind a waiting athlete merges with them, so the survey sees a walk up to the line.
 * Such a leg is cut at the line, and the close look decides whether the start was still.
 */
function withoutApproach({ startM }: RunRules, leg: Leg): Leg {
  const lineSec = passingSec(leg, startM);
  if (lineSec === undefined || lineSec - leg.from.timeSec < MIN_APPROACH_SEC) return leg;
  if (Math.abs(speedAt(leg.path, lineSec)) > RUNNING_MPS) return leg;
  return { ...leg, from: leg.path.findLast(({ timeSec }) => timeSec <= lineSec) ?? leg.from };
}

function startFault(rules: RunRules, leg: Leg, openingSec: number): RunRefusalCode | undefined {
  if (rules.turns === 0 && leg.direction < 0) return 'not_at_start';
  if (leg.from.timeSec - openingSec < MIN_WAIT_SEC) return 'no_still_start';
  const aheadM = leg.direction * (leg.from.alongM - rules.startM);
  if (aheadM <= rules.setWithinM.ahead && -aheadM <= rules.setWithinM.behind) return undefined;
  return leg.fromRest ? 'not_at_start' : 'no_still_start';
}

function roughFinishSec(leg: Leg, lineM: number): number | undefined {
  const { path, to } = leg;
  const toGoSec = (lineM - to.alongM) / speedAt(path, to.timeSec - CARRY_SEC);
  const carried = to === path.at(-1) && toGoSec > 0 && toGoSec < CARRY_SEC;
  return passingSec(leg, lineM) ?? (carried ? to.timeSec + toGoSec : undefined);
}

function attemptFrom(rules: RunRules, following: Leg[], openingSec: number): Attempt {
  const legs = [withoutApproach(rules, following[0])];
  for (const leg of following.slice(1, rules.turns + 1)) {
    const last = legs[legs.length - 1];
    if (leg.direction === last.direction || leg.from.timeSec - last.to.timeSec > MAX_TURN_SEC) break;
    legs.push(leg);
  }
  const turns = legs.slice(1).map((leg, i) => turnBetween(legs[i], leg));
  const turnGapM =
    max(turns, ({ alongM }, i) => (legs[i].direction > 0 ? rules.lengthM - alongM : alongM)) ?? 0;
  const finishSec = legs[rules.turns] && roughFinishSec(legs[rules.turns], rules.finishM);
  const fault =
    startFault(rules, legs[0], openingSec) ??
    (turnGapM > MAX_TURN_GAP_M + PERSPECTIVE_SLACK_M ? 'short_turn' : undefined);
  const outcome = fault || finishSec === undefined ? { fault: fault ?? 'finish_not_reached' } : { finishSec };
  return { legs, turns, outcome };
}

/** Every way of reading the paths as the drill, the likeliest first, in a clip that opens at `openingSec`. */
export function attemptsOn(rules: RunRules, paths: Path[], openingSec: number): Attempt[] {
  const attempts = paths
    .map(legsOf)
    .flatMap((legs) => legs.map((_, i) => attemptFrom(rules, legs.slice(i), openingSec)));
  const likelihoodOf = ({ legs, outcome }: Attempt): number =>
    sum(legs, effortOf) * (1 + ('fault' in outcome ? FAULTS.indexOf(outcome.fault) : FAULTS.length) / 2);
  return attempts.sort((a, b) => likelihoodOf(b) - likelihoodOf(a));
}

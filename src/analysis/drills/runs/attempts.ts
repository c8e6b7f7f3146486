import { max, sum } from 'd3-array';
import type { Span } from '../../maths/series';
import { effortOf, type Leg, passingSec, speedAt, turnBetween } from './legs';
import type { Mover } from './movers';
import type { RunRefusalCode } from './refusals';
import { MAX_TURN_GAP_M, type RunRules, startLineM } from './rules';

/** A trunk that is set further than this from where it should be was not at the start. */
const SET_WITHIN_M = 1.05;
/** The survey cannot see depth, and a run well behind the cones looks this much shorter at each end. */
const PERSPECTIVE_SLACK_M = 0.6;
/** A runner who leaves the picture at speed is carried on for this long, so a cone at its edge is reached. */
const CARRY_SEC = 0.15;
/** Anyone on their way this soon after coming into view, or after the clip opens, was not seen to be still. */
const MIN_WAIT_SEC = 0.15;
/** A longer stop than this at a line ends the attempt. */
const MAX_TURN_SEC = 1.5;

/** Consecutive legs that might be the drill, as the survey saw them. Its span is rough, and ends at any finish. */
export interface Attempt extends Span {
  legs: Leg[];
  turns: Mover[];
  /** Why there is nothing to time. */
  fault?: RunRefusalCode;
}

/** In the order that a run meets them: an attempt that fails later got further. */
const FAULTS: Attempt['fault'][] = [
  'not_at_start',
  'no_still_start',
  'short_turn',
  'finish_not_reached',
  'implausible_time',
  undefined,
];

function startFault(rules: RunRules, { path, from, direction }: Leg, openingSec: number): Attempt['fault'] {
  if (from.timeSec - openingSec < MIN_WAIT_SEC) return 'no_still_start';
  const aheadM = direction * (from.alongM - startLineM(rules, direction));
  if (Math.abs(aheadM - rules.set.aheadM) <= SET_WITHIN_M) return undefined;
  return from.timeSec - path[0].timeSec < MIN_WAIT_SEC ? 'no_still_start' : 'not_at_start';
}

function roughFinishSec(rules: RunRules, leg: Leg): number | undefined {
  const { path, to, direction } = leg;
  const lineM = startLineM(rules, -direction);
  const toGoSec = (lineM - to.alongM) / speedAt(path, to.timeSec - CARRY_SEC);
  const carried = to === path.at(-1) && toGoSec > 0 && toGoSec < CARRY_SEC;
  return passingSec(leg, lineM) ?? (carried ? to.timeSec + toGoSec : undefined);
}

/** How far short of its line the trunk was at the shorter turn, given where each line seems to be. */
export const turnGapOf = ({ legs, turns }: Pick<Attempt, 'legs' | 'turns'>, [near, far]: number[]): number =>
  max(turns, ({ alongM }, i) => (legs[i].direction > 0 ? far - alongM : alongM - near)) ?? 0;

function attemptFrom(rules: RunRules, following: Leg[], openingSec: number): Attempt {
  const legs = [following[0]];
  for (const leg of following.slice(1, rules.turns + 1)) {
    const last = legs[legs.length - 1];
    if (leg.direction === last.direction || leg.from.timeSec - last.to.timeSec > MAX_TURN_SEC) break;
    legs.push(leg);
  }
  const turns = legs.slice(1).map((leg, i) => turnBetween(legs[i], leg));
  const finishSec = legs[rules.turns] && roughFinishSec(rules, legs[rules.turns]);
  const [fromSec, toSec] = [legs[0].from.timeSec, finishSec ?? legs[legs.length - 1].to.timeSec];
  const isShort = turnGapOf({ legs, turns }, [0, rules.lengthM]) > MAX_TURN_GAP_M + PERSPECTIVE_SLACK_M;
  const endFault = (): Attempt['fault'] => {
    if (isShort) return 'short_turn';
    if (finishSec === undefined) return 'finish_not_reached';
    return toSec - fromSec > rules.humanSec.max ? 'implausible_time' : undefined;
  };
  return { legs, turns, fromSec, toSec, fault: startFault(rules, legs[0], openingSec) ?? endFault() };
}

/** Every way of reading each person's legs as the drill, the likeliest first, in a clip that opens at `openingSec`. */
export function attemptsOn(rules: RunRules, people: Leg[][], openingSec: number): Attempt[] {
  const likelihoodOf = ({ legs, fault }: Attempt): number =>
    sum(legs, (leg) => effortOf(leg)) * (1 + FAULTS.indexOf(fault) / 2);
  return people
    .flatMap((legs) => legs.map((_, i) => attemptFrom(rules, legs.slice(i), openingSec)))
    .sort((a, b) => likelihoodOf(b) - likelihoodOf(a));
}

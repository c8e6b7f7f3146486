import { max, sum } from 'd3-array';
import type { Body } from '../../vision/athlete/body';
import { MIN_SLOW_RISE_SEC } from './arcs';
import type { JumpMiss } from './refusals';
import {
  bodyBelow,
  cameDownTo,
  fallSecTo,
  feetInView,
  findStance,
  type FlightSide,
  type Leap,
  PLANTED_SEC,
  SIDES,
  stillAt,
} from './stance';
import { type FlightTiming, timeFlight } from './timing';

export interface Jump extends FlightTiming {
  takeoffSec: number;
  landingSec: number;
  apex: Body;
  /** Just before take-off and just after landing. */
  stances: Body[];
}

/** A jump that could not be measured, and about how long its flight was, if that is known. */
export interface MissedJump {
  miss: JumpMiss;
  roughSec?: number;
}

/** Under 4 in, a hop is within a frame or two of a heel raise. */
const MIN_FLIGHT_SEC = 0.28;
/** The pose model alone errs by too much of a shorter flight, and can make one out of a stride. */
const MIN_UNSEEN_FLIGHT_SEC = 0.38;
/** An error in the apex counts twice in a flight that mirrors one end about it. */
const MAX_MIRRORED_APEX_SEC = 0.008;
/** 53 in: beyond any standing jump on record. */
const MAX_FLIGHT_SEC = 1.05;
/** Falling at under half of gravity's rate is no athlete's build: it is slow motion, or a hold on something. */
const MIN_GRAVITY_SHARE = 0.5;
/** In body heights: drifting toward the camera moves the floor by less, so this is a box or a step. */
const MAX_FLOOR_CHANGE = 0.2;
/** A jumper's size in the picture changes by less than this factor. That of someone who walks up to the phone does not. */
const MAX_GROWTH = 1.5;
/** In body heights: an earlier jump's stances serve for this one if its soles stop this near their levels. */
const SAME_FLOOR = 0.025;

export const flightSecOf = ({ takeoffSec, landingSec }: Jump): number => landingSec - takeoffSec;

export function floorChangeOf({
  contacts: [up, down],
  stances,
  apex,
}: Omit<Jump, 'takeoffSec' | 'landingSec'>): number {
  return Math.abs(up && down ? up.floorY - down.floorY : stances[0].sole.y - stances[1].sole.y) / apex.height;
}

/** Whether the stills go on for long enough to show the feet planted after a fall of this length. */
const isFilmed = (leap: Leap, side: FlightSide, fallSec: number): boolean =>
  side * (stillAt(leap, side, Infinity).timeSec - leap.arc.apexSec) >= fallSec + PLANTED_SEC.least;

/** A slow arc is nearly always a walk or a squat. It is slow motion when the feet are down at both ends. */
async function explainSlowArc(leap: Leap): Promise<MissedJump | undefined> {
  const { riseSec } = leap.arc;
  if (riseSec < MIN_SLOW_RISE_SEC) return undefined;
  for (const side of SIDES) {
    const end = await bodyBelow(leap, stillAt(leap, side, 2 * riseSec), riseSec / 2);
    if (!end || !feetInView(leap, end) || !cameDownTo(leap, end)) return undefined;
  }
  return { miss: 'not_free_flight' };
}

function judged(leap: Leap, stances: Body[], timing: FlightTiming): Jump | MissedJump | undefined {
  const { apex } = leap;
  const { apexSec, contacts, fall } = timing;
  const roughSecs = stances.map((stance) => fallSecTo(apex, stance));
  const roughSec = sum(roughSecs);
  const isWalk = stances.some(
    ({ height }) => Math.max(height / apex.height, apex.height / height) > MAX_GROWTH,
  );
  const missed = (miss: JumpMiss): MissedJump | undefined =>
    roughSec < MIN_UNSEEN_FLIGHT_SEC || isWalk ? undefined : { miss, roughSec };
  if (fall && fall.gravityShare < MIN_GRAVITY_SHARE) return missed('not_free_flight');
  if (SIDES.some((side, i) => !isFilmed(leap, side, contacts[i]?.fromApexSec ?? roughSecs[i])))
    return missed('cut_off');
  const jump = { ...timing, apex, stances };
  if (floorChangeOf(jump) > MAX_FLOOR_CHANGE) return missed('uneven_landing');

  // The body falls for as long as it rose, so one clear end can stand in for the other.
  const [up, down] = contacts;
  const [rise, drop] = [up ?? down, down ?? up];
  const canMirror = fall && fall.errorSec <= MAX_MIRRORED_APEX_SEC && roughSec >= MIN_UNSEEN_FLIGHT_SEC;
  if (!rise || !drop || (rise === drop && !canMirror)) return missed('unclear_feet');
  const flightSec = rise.fromApexSec + drop.fromApexSec;
  if (flightSec < MIN_FLIGHT_SEC) return { miss: 'too_small' };
  if (flightSec > MAX_FLIGHT_SEC) return missed('not_free_flight');
  return { ...jump, takeoffSec: apexSec - rise.fromApexSec, landingSec: apexSec + drop.fromApexSec };
}

/** A jump that leaves and meets the floor where an earlier one did needs no more poses, which keeps a set of jumps quick. */
function repeatOf(leap: Leap, earlier: Jump): Jump | undefined {
  if (!earlier.stances.every((stance) => cameDownTo(leap, stance))) return undefined;
  const timing = timeFlight(leap, earlier.stances, leap.apex.sole.x - earlier.apex.sole.x);
  const floorChanges = timing.contacts.map((contact, i) =>
    Math.abs((contact?.floorY ?? Infinity) - (earlier.contacts[i]?.floorY ?? -Infinity)),
  );
  if ((max(floorChanges) ?? 0) > SAME_FLOOR * leap.apex.height) return undefined;
  const jump = judged(leap, earlier.stances, timing);
  return jump && !('miss' in jump) ? jump : undefined;
}

/** Says what an arc was: a jump, a jump that cannot be measured, or nothing. */
export async function examine(leap: Leap, earlier?: Jump): Promise<Jump | MissedJump | undefined> {
  const { arc, apex } = leap;
  if (arc.bodyHeight / apex.height < MIN_GRAVITY_SHARE) return explainSlowArc(leap);
  const repeat = earlier && repeatOf(leap, earlier);
  if (repeat) return repeat;
  const stances: Body[] = [];
  for (const side of SIDES) {
    const riseSec = stances[0] ? fallSecTo(apex, stances[0]) : arc.riseSec;
    if (stances[0] && !isFilmed(leap, side, riseSec - PLANTED_SEC.least))
      return { miss: 'cut_off', roughSec: 2 * riseSec };
    const stance = await findStance(leap, side, riseSec);
    if (!stance || !cameDownTo(leap, stance)) return undefined;
    stances.push(stance);
  }
  if (!stances.every((stance) => feetInView(leap, stance)))
    return { miss: 'feet_hidden', roughSec: Infinity };
  return judged(leap, stances, timeFlight(leap, stances));
}

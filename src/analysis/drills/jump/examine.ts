import { max } from 'd3-array';
import type { Box } from '../../frames/types';
import type { People } from '../../models/types';
import { MIN_SLOW_RISE_SEC } from './arcs';
import { lowestLeg, type Sighting, sightAtApex } from './body';
import { withTrueTimes } from './cadence';
import type { Excerpt } from './excerpt';
import { arcGravityShare, floorChangeOf, type JumpQuality, qualityOf } from './quality';
import type { Miss } from './refusals';
import {
  findStance,
  type Flight,
  fromApex,
  LANDING,
  leftTheFloor,
  sightBelow,
  stillAt,
  TAKEOFF,
  fallSecTo,
} from './stance';
import { checkByToes, type End, isSure, timeBySole } from './timing';

export interface Jump {
  takeoffSec: number;
  landingSec: number;
  /** The jumper's standing height and place across the frame, in upright pixels. */
  height: number;
  x: number;
  /** Only a jump that could be the best one is looked at closely. */
  quality?: JumpQuality;
}

/** Under 4 in, a hop is within a frame or two of a heel raise. */
const MIN_FLIGHT_SEC = 0.28;
/** The pose model alone errs by too much of a shorter flight, and can make one out of a stride. */
const MIN_FLIGHT_BY_TOES_SEC = 0.38;
/** 53 in: beyond any standing jump on record. */
const MAX_FLIGHT_SEC = 1.05;
/** Falling at under half of gravity's rate is no athlete's build: it is slow motion, or a hold on something. */
const MIN_GRAVITY_SHARE = 0.5;
/** In body heights: drifting toward the camera moves the floor by less, so this is a box or a step. */
const MAX_FLOOR_CHANGE = 0.2;
/** Feet that seem down for less than this at the end of a clip may have been falling still. */
const MIN_PLANTED_SEC = 0.08;
/** The model gives dark or blurred feet 0.4, and feet that are behind something far less. */
const MIN_VISIBILITY = 0.2;
/** In body heights: the sole lies this far below the model's toe. */
const SOLE_ROOM = 0.02;
/** In body heights: a jump's hips drop by more than this on both sides of the apex, and a walk's by less. */
const MIN_HIP_DROP = 0.08;

export const flightSecOf = ({ takeoffSec, landingSec }: Jump): number => landingSec - takeoffSec;

const bySoles = (...ends: End[]): boolean => ends.every(({ source }) => source === 'sole');

function seenPlanted(flight: Flight, { side, stance, fromApexSec }: End): boolean {
  const outermost = flight.stills[side === TAKEOFF ? 0 : flight.stills.length - 1];
  return (
    fromApexSec < fromApex(flight, stance) && fromApexSec + MIN_PLANTED_SEC <= fromApex(flight, outermost)
  );
}

function feetInView({ stills, apex }: Flight, stance: Sighting): boolean {
  const { width, height } = stills[0].picture;
  const { toe } = lowestLeg(stance);
  const visibility = max(stance.legs, (leg) => leg.toe.visibility) ?? 0;
  return (
    visibility >= MIN_VISIBILITY && toe.x > 0 && toe.x < width && toe.y + SOLE_ROOM * apex.height < height
  );
}

/** A slow arc is nearly always a walk or a squat. It is slow motion when the feet are down at both ends. */
async function explainSlowArc(flight: Flight): Promise<Miss | undefined> {
  if (flight.arc.riseSec < MIN_SLOW_RISE_SEC) return undefined;
  for (const side of [TAKEOFF, LANDING] as const) {
    const end = await sightBelow(
      flight,
      stillAt(flight, side, flight.arc.riseSec * 2),
      flight.arc.riseSec / 2,
    );
    if (!end || !feetInView(flight, end) || !leftTheFloor(flight, end)) return undefined;
  }
  return 'not_free_flight';
}

async function findStances(flight: Flight): Promise<[Sighting, Sighting] | Miss | undefined> {
  const { apex } = flight;
  const stances: Sighting[] = [];
  for (const side of [TAKEOFF, LANDING] as const) {
    const stance = await findStance(
      flight,
      side,
      stances[0] ? fallSecTo(flight, stances[0]) : flight.arc.riseSec,
    );
    if (!stance) return undefined;
    const dropped = stance.hips.y - apex.hips.y >= MIN_HIP_DROP * apex.height;
    if (!dropped || (feetInView(flight, stance) && !leftTheFloor(flight, stance))) return undefined;
    stances.push(stance);
  }
  return stances.every((stance) => feetInView(flight, stance)) ? [stances[0], stances[1]] : 'feet_hidden';
}

function judged(flight: Flight, takeoff: End, landing: End, quality?: JumpQuality): Jump | Miss | undefined {
  const { arc, apex, box, scale } = flight;
  const flightSec = takeoff.fromApexSec + landing.fromApexSec;
  if (!bySoles(takeoff, landing) && flightSec < MIN_FLIGHT_BY_TOES_SEC) return undefined;
  if (flightSec < MIN_FLIGHT_SEC) return 'too_small';
  if (floorChangeOf(flight, takeoff, landing) > MAX_FLOOR_CHANGE) return 'uneven_landing';
  if (flightSec > MAX_FLIGHT_SEC || (quality && quality.gravityShare < MIN_GRAVITY_SHARE))
    return 'not_free_flight';
  return {
    takeoffSec: arc.apexSec - takeoff.fromApexSec,
    landingSec: arc.apexSec + landing.fromApexSec,
    height: apex.height / scale,
    x: box.x + apex.hips.x / scale,
    quality,
  };
}

/**
 * Says what an arc was: a jump, a jump that cannot be measured, or nothing. The pose model checks the
 * timing only when the flight reaches `contenderSec`, which keeps a clip of many jumps quick.
 */
export async function examine(
  people: People,
  excerpt: Excerpt,
  mover: Box | undefined,
  contenderSec: number,
): Promise<Jump | Miss | undefined> {
  const apex = await sightAtApex(people, excerpt, mover);
  if (!apex) return undefined;
  const stamped = { ...excerpt, people, apex };
  if (arcGravityShare(stamped) < MIN_GRAVITY_SHARE) return explainSlowArc(stamped);
  const stances = await findStances(stamped);
  if (!Array.isArray(stances)) return stances;

  const { flight, before, after } = withTrueTimes(stamped, ...stances);
  const [rise, fall] = [timeBySole(flight, TAKEOFF, before), timeBySole(flight, LANDING, after)];
  if (isSure(rise) && isSure(fall) && rise.fromApexSec + fall.fromApexSec < contenderSec)
    return judged(flight, rise, fall);

  const takeoff = await checkByToes(flight, TAKEOFF, before, rise);
  const landing = takeoff && (await checkByToes(flight, LANDING, after, fall));
  const roughSec = fallSecTo(flight, before) + fallSecTo(flight, after);
  const unclear = roughSec < MIN_FLIGHT_BY_TOES_SEC ? undefined : 'unclear_feet';
  if (!takeoff || !landing) return unclear;
  if (!seenPlanted(flight, takeoff) || !seenPlanted(flight, landing)) return 'cut_off';
  const quality = qualityOf(flight, takeoff, landing);
  // What hides the soles also misleads the pose model, by up to a fifth of a second.
  if (quality.sureEnds === 0 && !bySoles(takeoff, landing)) return unclear;
  return judged(flight, takeoff, landing, quality);
}

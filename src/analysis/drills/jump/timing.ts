import { least, mean, min, pairs, range } from 'd3-array';
import { type Leg, lowestLeg, type Sighting, toeRise } from './body';
import { type Contact, fitContact } from './contact';
import { traceSole } from './sole';
import { type Flight, fromApex, type Side, sightBelow, stillAt, toeFallSec } from './stance';

/** One end of a flight: the take-off or the landing. */
export interface End {
  side: Side;
  stance: Sighting;
  fromApexSec: number;
  /** The sole's edge in the pixels is good to a few milliseconds, and the pose model's toes to about 20. */
  source: 'sole' | 'toes';
}

/** An end that the pose model has looked at. */
export interface CheckedEnd extends End {
  /** How far the pose model's timing is from the sole's, when both have one. */
  disagreementSec?: number;
  /** The athlete in the air, nearest to the floor. */
  airborne: Sighting;
}

/** In body heights: the error of one lift. */
const SOLE_NOISE = 0.005;
const TOE_NOISE = 0.012;
/** A foot with less than this contrast over its own shadow is not seen by its edge. */
const MIN_CLARITY = 2;
const MAX_MISFIT = 1.1;
/** In body heights: feet this far apart in the picture have a strip of floor each. */
const FEET_APART = 0.14;
/** Two feet of one jump leave and land closer together than this. */
const FEET_TOGETHER_SEC = 0.06;
/** Where the pose model looks, in seconds of flight from the floor: first briefly, then in full. */
const SPOT_CHECK_SEC = [0.04, 0.09];
const FULL_CHECK_SEC = range(-2, 5).map((step) => step / 30);
/** The pose model's toes stray from the truth by up to this. */
export const AGREEMENT_SEC = 0.035;

function footContact(flight: Flight, side: Side, stance: Sighting, { toe }: Leg): Contact | undefined {
  const { apex, arc } = flight;
  const toesX = ({ legs }: Sighting): number => mean(legs, (leg) => leg.toe.x) ?? 0;
  const stills = flight.stills
    .filter(({ timeSec }) => side * (timeSec - apex.timeSec) >= 0 && side * (stance.timeSec - timeSec) >= 0)
    .sort((a, b) => side * (b.timeSec - a.timeSec));
  const [rise, drift] = [toeRise(apex, stance), toesX(apex) - toesX(stance)];
  const trace = traceSole({ stills, apex, apexSec: arc.apexSec, toe, rise, drift });
  if (!trace || trace.clarity < MIN_CLARITY) return undefined;
  const contact = fitContact(trace.lifts, toeFallSec(flight, stance), SOLE_NOISE);
  if (!contact || contact.misfit > MAX_MISFIT) return undefined;
  // The floor's level comes from the two outermost stills, so both must be outside the flight.
  return contact.fromApexSec < fromApex(flight, stills[1]) ? contact : undefined;
}

/** Times an end from the pixels alone. The flight runs from the last foot up to the first foot down. */
export function timeBySole(flight: Flight, side: Side, stance: Sighting): End | undefined {
  const near = lowestLeg(stance);
  const apart = stance.legs.filter(
    ({ toe }) => Math.abs(toe.x - near.toe.x) > FEET_APART * flight.apex.height,
  );
  const times = [near, ...apart].flatMap((leg) => footContact(flight, side, stance, leg)?.fromApexSec ?? []);
  const fromApexSec = min(times.filter((sec) => times[0] - sec < FEET_TOGETHER_SEC));
  return fromApexSec === undefined ? undefined : { side, stance, fromApexSec, source: 'sole' };
}

/** Times an end with the pose model, which confirms the sole's timing or, failing that, replaces it. */
export async function checkByToes(
  flight: Flight,
  side: Side,
  stance: Sighting,
  bySole: End | undefined,
): Promise<CheckedEnd | undefined> {
  const seen = new Map<number, Sighting | undefined>([[stance.timeSec, stance]]);

  async function lookAround(roughSec: number, airSecs: number[]): Promise<CheckedEnd | undefined> {
    for (const airSec of airSecs) {
      const still = stillAt(flight, side, roughSec - airSec);
      if (!seen.has(still.timeSec)) seen.set(still.timeSec, await sightBelow(flight, still, roughSec));
    }
    const sightings = [...seen.values()].filter((sighting) => sighting !== undefined);
    const lifts = sightings.map((sighting) => ({
      fromApexSec: fromApex(flight, sighting),
      lift: toeRise(sighting, stance) / flight.apex.height,
    }));
    const fromApexSec = fitContact(lifts, roughSec, TOE_NOISE)?.fromApexSec;
    if (fromApexSec === undefined) return undefined;
    const inAir = sightings.filter(
      (sighting) => fromApex(flight, sighting) < Math.min(fromApexSec, roughSec),
    );
    const airborne = least(inAir, (sighting) => -fromApex(flight, sighting));
    const disagreementSec = bySole && Math.abs(fromApexSec - bySole.fromApexSec);
    return airborne && { side, stance, fromApexSec, source: 'toes', airborne, disagreementSec };
  }
  const agrees = (end?: CheckedEnd): boolean => (end?.disagreementSec ?? Infinity) <= AGREEMENT_SEC;

  const roughSec = bySole?.fromApexSec ?? toeFallSec(flight, stance);
  const spot = await lookAround(roughSec, SPOT_CHECK_SEC);
  const byToes = agrees(spot) ? spot : await lookAround(spot?.fromApexSec ?? roughSec, FULL_CHECK_SEC);
  return byToes && agrees(byToes) ? { ...byToes, ...bySole } : byToes;
}

/** The time between the two stills that an end falls between. */
export function gapAt({ stills, arc }: Flight, { side, fromApexSec }: End): number {
  const atSec = arc.apexSec + side * fromApexSec;
  const across = pairs(stills).find(([, after]) => after.timeSec >= atSec);
  return across ? across[1].timeSec - across[0].timeSec : Infinity;
}

import { least, mean, range } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { type Leg, lowestLeg, type Sighting, toeRise } from './body';
import { type Contact, fitContact } from './contact';
import { traceSole } from './sole';
import { type Flight, fromApex, riseAbove, type Side, sightBelow, stillAt, fallSecTo } from './stance';

/** One end of a flight: the take-off or the landing. */
export interface End extends Contact {
  side: Side;
  stance: Sighting;
  /** The sole's edge in the pixels is good to a few milliseconds, and the pose model's toes to about 15. */
  source: 'sole' | 'toes';
}

/** An end that the pose model has looked at. */
export interface CheckedEnd extends End {
  /** How far the pose model's timing is from the sole's, when both have one. */
  disagreementSec?: number;
  /** The athlete in the air, near the floor. */
  airborne: Sighting[];
}

/** In body heights: the error of one lift. */
const SOLE_NOISE = 0.005;
const TOE_NOISE = 0.012;
/** Past this, the lifts are not a foot's path at all. */
const MAX_MISFIT = 1.2;
/** A sole that follows its path this well is believed over the pose model. */
const SURE_MISFIT = 0.75;
/** In body heights: the model's toe rides up the foot by this much when the foot points down. */
const POINTED_TOE = 0.01;
/** In body heights: feet this far apart in the picture have a strip of floor each. */
const FEET_APART = 0.15;
/** In lengths of the model's foot, from the heel: how far a shoe's tip can be. */
const TIP_PAST_TOE = 1.4;
/** Two feet of one jump leave and land closer together than this. */
const FEET_TOGETHER_SEC = 0.06;
/** Where the pose model looks, in seconds of flight from the floor: first briefly, then in full. */
const SPOT_CHECK_SEC = [0.04, 0.09];
const FULL_CHECK_SEC = range(-2, 5).map((step) => step / 30);
/** The pose model's toes err by about half of this. */
export const AGREEMENT_SEC = 0.034;

export const isSure = <Fit extends Contact>(fit: Fit | undefined): fit is Fit =>
  fit !== undefined && fit.misfit <= SURE_MISFIT;

function footContact(flight: Flight, side: Side, stance: Sighting, { toe }: Leg): Contact | undefined {
  const { apex, arc } = flight;
  const meanToeX = ({ legs }: Sighting): number => mean(legs, (leg) => leg.toe.x) ?? 0;
  const stills = flight.stills
    .filter(({ timeSec }) => side * (timeSec - apex.timeSec) >= 0 && side * (stance.timeSec - timeSec) >= 0)
    .sort((a, b) => side * (b.timeSec - a.timeSec));
  const [rise, drift] = [riseAbove(flight, stance), meanToeX(apex) - meanToeX(stance)];
  // Side-on, the feet overlap, and the model may put its toe on either, or short of the tip.
  const toesX = stance.legs
    .filter((leg) => Math.abs(leg.toe.x - toe.x) <= FEET_APART * apex.height)
    .flatMap((leg) => [leg.toe.x, lerp(leg.heel.x, leg.toe.x, TIP_PAST_TOE)]);
  let likeliest: Contact | undefined;
  for (const lifts of traceSole({ stills, apex, apexSec: arc.apexSec, toeY: toe.y, toesX, rise, drift })) {
    const contact = fitContact(lifts, fallSecTo(flight, stance), SOLE_NOISE);
    // The floor's level comes from the two outermost stills, so both must be outside the flight.
    if (!contact || contact.misfit > MAX_MISFIT || contact.fromApexSec >= fromApex(flight, stills[1]))
      continue;
    if (isSure(contact)) return contact;
    likeliest ??= contact;
  }
  return likeliest;
}

/** Times an end from the pixels alone. The flight runs from the last foot up to the first foot down. */
export function timeBySole(flight: Flight, side: Side, stance: Sighting): End | undefined {
  const near = lowestLeg(stance);
  const apart = stance.legs.filter(
    ({ toe }) => Math.abs(toe.x - near.toe.x) > FEET_APART * flight.apex.height,
  );
  const contacts = [near, ...apart].flatMap((leg) => footContact(flight, side, stance, leg) ?? []);
  const together = contacts.filter(
    ({ fromApexSec }) => contacts[0].fromApexSec - fromApexSec < FEET_TOGETHER_SEC,
  );
  const contact = least(together, ({ fromApexSec }) => fromApexSec);
  return contact && { ...contact, side, stance, source: 'sole' };
}

/** When the toes met the floor, from the sightings at one end. */
function toeContact(
  flight: Flight,
  stance: Sighting,
  sightings: Sighting[],
  roughSec: number,
): Contact | undefined {
  const lifts = sightings.map((sighting) => ({
    fromApexSec: fromApex(flight, sighting),
    lift: Math.max(0, toeRise(sighting, stance) / flight.apex.height - POINTED_TOE),
  }));
  return fitContact(lifts, roughSec, TOE_NOISE);
}

/** Times an end with the pose model, which confirms the sole's timing or stands in for a poor one. */
export async function checkByToes(
  flight: Flight,
  side: Side,
  stance: Sighting,
  bySole: End | undefined,
): Promise<CheckedEnd | undefined> {
  const seen = new Map<number, Sighting | undefined>([[stance.timeSec, stance]]);
  const sightings = (): Sighting[] => [...seen.values()].filter((sighting) => sighting !== undefined);
  const gapTo = (byToes?: Contact): number =>
    byToes && bySole ? Math.abs(byToes.fromApexSec - bySole.fromApexSec) : Infinity;

  async function lookAround(roughSec: number, airSecs: number[]): Promise<Contact | undefined> {
    for (const airSec of airSecs) {
      const still = stillAt(flight, side, roughSec - airSec);
      if (!seen.has(still.timeSec)) seen.set(still.timeSec, await sightBelow(flight, still, roughSec));
    }
    return toeContact(flight, stance, sightings(), roughSec);
  }

  const roughSec = bySole?.fromApexSec ?? fallSecTo(flight, stance);
  const spot = await lookAround(roughSec, SPOT_CHECK_SEC);
  const byToes =
    gapTo(spot) <= AGREEMENT_SEC ? spot : await lookAround(spot?.fromApexSec ?? roughSec, FULL_CHECK_SEC);
  if (!byToes) return undefined;

  // Between two doubtful timings the shorter wins, since a jump that reads high becomes a personal best.
  const soleHolds = bySole && (bySole.fromApexSec <= byToes.fromApexSec + AGREEMENT_SEC || isSure(bySole));
  const end: End = soleHolds ? bySole : { ...byToes, side, stance, source: 'toes' };
  const airborne = sightings().filter((sighting) => fromApex(flight, sighting) < end.fromApexSec);
  if (airborne.length === 0 || end.misfit > MAX_MISFIT) return undefined;
  return { ...end, airborne, disagreementSec: bySole && gapTo(byToes) };
}

import type { People } from '../../models/types';
import { sight, type Sighting, stillNear, toeRise } from './body';
import type { Excerpt, Still } from './excerpt';
import { dropIn, fallSec } from './scale';

/** Which way an end of the flight lies from its apex in time. */
export type Side = typeof TAKEOFF | typeof LANDING;
export const TAKEOFF = -1;
export const LANDING = 1;

/** An athlete seen at the top of an arc, and the means to look at the rest of it. */
export interface Flight extends Excerpt {
  people: People;
  apex: Sighting;
}

/** In body heights: toes that rise less have not left the floor, as in a squat or a heel raise. */
const MIN_TOE_RISE = 0.04;
/** This far outside the flight the toes are surely down, and have had no time to step. */
const PLANTED_SEC = { least: 0.08, aim: 0.14, most: 0.26 };
const MAX_TRIES = 3;
/** In body heights: the hips sink no lower than this below their take-off level so near a flight. */
const MAX_SINK = 0.1;

export const stillAt = ({ stills, arc }: Flight, side: Side, fromApexSec: number): Still =>
  stillNear(stills, arc.apexSec + side * fromApexSec);

export const fromApex = ({ arc }: Flight, { timeSec }: { timeSec: number }): number =>
  Math.abs(timeSec - arc.apexSec);

/** The athlete some time from the apex, looked for where gravity would have brought them. */
export function sightBelow(flight: Flight, still: Still, riseSec: number): Promise<Sighting | undefined> {
  const { people, apex } = flight;
  const drop = Math.min(dropIn(fromApex(flight, still)), dropIn(riseSec) + MAX_SINK);
  return sight(people, still, { ...apex.crop, y: apex.crop.y + drop * apex.height });
}

export const leftTheFloor = ({ apex }: Flight, stance: Sighting): boolean =>
  toeRise(apex, stance) >= MIN_TOE_RISE * apex.height;

/** How far the apex is above a sighting, in pixels. Drawn-up feet overstate it, and so do crouching hips. */
export const riseAbove = ({ apex }: Flight, low: Sighting): number =>
  Math.min(toeRise(apex, low), low.hips.y - apex.hips.y);

/** How long it takes to fall from the apex to a sighting's level. */
export const fallSecTo = (flight: Flight, low: Sighting): number =>
  fallSec(riseAbove(flight, low) / flight.apex.height);

/** The athlete with their feet planted, just before take-off or just after landing. */
export async function findStance(
  flight: Flight,
  side: Side,
  roughSec: number,
): Promise<Sighting | undefined> {
  let riseSec = roughSec;
  let stance: Sighting | undefined;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const still = stillAt(flight, side, riseSec + PLANTED_SEC.aim);
    if (still.timeSec === stance?.timeSec) break;
    const seen = await sightBelow(flight, still, riseSec);
    // Toes that are higher than at the last try are in the air, and the last try was the stance.
    if (!seen || (stance && toeRise(seen, stance) > MIN_TOE_RISE * stance.height)) break;
    stance = seen;
    if (!leftTheFloor(flight, stance)) break;
    // Toes that are still falling are as low as gravity can have brought them, and so send the search on.
    riseSec = fallSecTo(flight, stance);
    const plantedSec = fromApex(flight, stance) - riseSec;
    if (plantedSec >= PLANTED_SEC.least && plantedSec <= PLANTED_SEC.most) break;
  }
  return stance;
}

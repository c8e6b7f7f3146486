import { least, max, mean, pairs } from 'd3-array';
import { lowestLeg, toeRise } from './body';
import { dropIn } from './scale';
import { type Flight, fromApex } from './stance';
import { type CheckedEnd, type End, isSure } from './timing';

/** What bears on one jump's height. Lengths are in body heights. */
export interface JumpQuality {
  flightSec: number;
  /** How many of the two ends were timed by a sole's edge that kept to its path. */
  sureEnds: number;
  disagreementSec: number;
  /** The longer of the gaps between frames at take-off and at landing. */
  frameGapSec: number;
  /** How much nearer the floor the hips are on landing than on take-off. */
  tuck: number;
  floorChange: number;
  /** How fast the body fell, over how fast gravity would take an athlete of typical height. */
  gravityShare: number;
  shake: number;
  heightPixels: number;
}

/** In body heights: the pose model puts one floor at levels this far apart. */
const FLOOR_NOISE = 0.04;

export const arcGravityShare = ({ arc, scale, apex }: Flight): number =>
  (arc.bodyHeight * scale) / apex.height;

/** One wrong pose can spoil the hips' figure or the arc's, and a flight that is not free spoils both. */
function gravityShareOf(flight: Flight, ends: CheckedEnd[]): number {
  const { apex } = flight;
  const airborne = ends.flatMap((end) => end.airborne);
  const hipDrop = mean(airborne, ({ hips }) => (hips.y - apex.hips.y) / apex.height) ?? 0;
  const freeFall = mean(airborne, (sighting) => dropIn(fromApex(flight, sighting))) ?? 0;
  return least([hipDrop / freeFall, arcGravityShare(flight)], (share) => Math.abs(share - 1)) ?? 0;
}

/** How high the hips are at the moment of contact: each sighting in the air, carried on by gravity. */
function hipHeightAt(
  flight: Flight,
  { airborne, stance, fromApexSec }: CheckedEnd,
  flightSec: number,
): number {
  const heights = airborne.map((sighting) => {
    const airSec = fromApexSec - fromApex(flight, sighting);
    const stillToFall = dropIn(flightSec / 2) - dropIn(flightSec / 2 - airSec);
    return (lowestLeg(stance).toe.y - sighting.hips.y) / flight.apex.height - stillToFall;
  });
  return mean(heights) ?? 0;
}

function frameGapAt({ stills, arc }: Flight, { side, fromApexSec }: End): number {
  const atSec = arc.apexSec + side * fromApexSec;
  const across = pairs(stills).find(([, after]) => after.timeSec >= atSec);
  return across ? across[1].timeSec - across[0].timeSec : Infinity;
}

export const floorChangeOf = ({ apex }: Flight, takeoff: End, landing: End): number =>
  Math.abs(toeRise(takeoff.stance, landing.stance)) / apex.height;

export function qualityOf(flight: Flight, takeoff: CheckedEnd, landing: CheckedEnd): JumpQuality {
  const { apex, scale, shake } = flight;
  const ends = [takeoff, landing];
  const flightSec = takeoff.fromApexSec + landing.fromApexSec;
  const tuck = hipHeightAt(flight, takeoff, flightSec) - hipHeightAt(flight, landing, flightSec);
  const floorDrop = toeRise(takeoff.stance, landing.stance) / apex.height;
  return {
    flightSec,
    sureEnds: ends.filter((end) => end.source === 'sole' && isSure(end)).length,
    disagreementSec: max(ends, (end) => end.disagreementSec) ?? 0,
    frameGapSec: max(ends, (end) => frameGapAt(flight, end)) ?? 0,
    // A slightly lower floor is as likely the model's error, and must not hide a tuck.
    tuck: floorDrop > 0 && floorDrop < FLOOR_NOISE ? tuck + floorDrop : tuck,
    floorChange: floorChangeOf(flight, takeoff, landing),
    gravityShare: gravityShareOf(flight, ends),
    shake: (shake * scale) / apex.height,
    heightPixels: apex.height / scale,
  };
}

import { least, min } from 'd3-array';
import { lerp } from '../../maths/geometry';
import type { Body, BodyLeg } from '../../vision/athlete/body';
import { datingOf } from './cadence';
import { type SoleContact, timeSole } from './sole';
import { fallSecTo, type FlightSide, type Leap, lowestLeg, PLANTED_SEC, SIDES } from './stance';
import { type Fall, fallOf, trunkPaths } from './trunk';

/** A flight as its pixels show it. */
export interface FlightTiming {
  /** The moment that the contacts are measured from. */
  apexSec: number;
  /** The take-off and the landing, where they could be read. */
  contacts: (SoleContact | undefined)[];
  fall?: Fall;
}

/** In body heights: feet this far apart in the picture have a strip of floor each. */
const FEET_APART = 0.15;
/** In lengths of the model's foot, from the heel: how far a shoe's tip can be. */
const TIP_PAST_TOE = 1.4;
/** Two feet of one jump leave and land closer together than this. */
const FEET_TOGETHER_SEC = 0.06;

/** Times one end. The flight runs from the last foot up to the first foot down. */
function contactAt(
  leap: Leap,
  apexSec: number,
  side: FlightSide,
  stance: Body,
  shiftX: number,
): SoleContact | undefined {
  const { apex } = leap;
  const roughSec = fallSecTo(apex, stance);
  const outward = leap.stills.map(({ timeSec, picture }) => ({
    fromApexSec: side * (timeSec - apexSec),
    picture,
  }));
  const nearestSec = min(outward, ({ fromApexSec }) => Math.abs(fromApexSec)) ?? 0;
  const stills = outward
    .filter(({ fromApexSec }) => fromApexSec >= -nearestSec && fromApexSec <= roughSec + PLANTED_SEC.aim)
    .sort((a, b) => a.fromApexSec - b.fromApexSec);
  const isBeside = (a: BodyLeg, b: BodyLeg): boolean =>
    Math.abs(a.toe.x - b.toe.x) <= FEET_APART * apex.height;
  const near = lowestLeg(stance);
  const contacts = [near, ...stance.legs.filter((leg) => !isBeside(leg, near))].flatMap((foot) => {
    // Side-on, the feet overlap, and the model may put its toe on either, or short of the tip.
    const toesX = stance.legs
      .filter((leg) => isBeside(leg, foot))
      .flatMap(({ heel, toe }) => [toe.x + shiftX, lerp(heel.x, toe.x, TIP_PAST_TOE) + shiftX]);
    const further = foot.toe.y - near.toe.y;
    const [floorY, apexY] = [stance.sole.y + further, apex.sole.y + further];
    return timeSole({ stills, bodyHeight: apex.height, floorY, apexY, toesX, roughSec }) ?? [];
  });
  const together = contacts.filter((one) => contacts[0].fromApexSec - one.fromApexSec < FEET_TOGETHER_SEC);
  const first = least(together, ({ fromApexSec }) => fromApexSec);
  return first && { ...first, floorY: contacts[0].floorY };
}

/** Times a flight between two stances, with no model. `shiftX` moves stances that were seen at an earlier jump. */
export function timeFlight(stamped: Leap, stances: Body[], shiftX = 0): FlightTiming {
  const { arc, apex, top } = stamped;
  const airborneSec = min(stances, (stance) => fallSecTo(apex, stance)) ?? 0;
  const airborne = stamped.stills.filter(
    (still) => still === top || Math.abs(still.timeSec - arc.apexSec) < airborneSec,
  );
  const paths = trunkPaths(airborne, top, arc.apexSec, apex);
  const date = datingOf(paths);
  const dated = <Seen extends { timeSec: number }>(samples: Seen[]): Seen[] =>
    samples
      .map((sample) => ({ ...sample, timeSec: date(sample.timeSec) }))
      .filter(({ timeSec }, i, all) => timeSec !== all[i - 1]?.timeSec);
  const fall = fallOf(paths.map(dated));
  const apexSec = fall && Math.abs(fall.apexSec - arc.apexSec) < airborneSec / 2 ? fall.apexSec : arc.apexSec;
  const leap = { ...stamped, stills: dated(stamped.stills) };
  // Where the pose model misplaced the feet at one end, the other end's stance shows where to look.
  return {
    apexSec,
    fall,
    contacts: SIDES.map(
      (side, i) =>
        contactAt(leap, apexSec, side, stances[i], shiftX) ??
        contactAt(leap, apexSec, side, stances[1 - i], shiftX),
    ),
  };
}

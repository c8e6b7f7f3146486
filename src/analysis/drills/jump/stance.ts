import { greatest, max } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { nearestInTime } from '../../maths/series';
import type { ModelLoader } from '../../models/types';
import { type Body, type BodyLeg, bodyNear, type PoseModel } from '../../vision/athlete/body';
import type { JumpArc } from './arcs';
import { dropIn, fallSec } from './gravity';

export const POSE_MODEL: PoseModel = 'poseFull';

/** Which way an end of the flight lies from its apex in time. */
export const SIDES = [-1, 1] as const;
export type FlightSide = (typeof SIDES)[number];

export interface Still {
  timeSec: number;
  picture: Picture;
  inView: Box;
}

/** An athlete seen at the top of an arc, and the means to look at the rest of it. */
export interface Leap {
  arc: JumpArc;
  stills: Still[];
  top: Still;
  apex: Body;
  loadModel: ModelLoader;
}

/** In body heights: toes that rise less have not left the floor, as in a squat or a heel raise. */
const MIN_TOE_RISE = 0.04;
/** In body heights: a jump's hips drop by more than this on both sides of the apex, and a walk's by less. */
const MIN_HIP_DROP = 0.08;
/** This far outside the flight the toes are surely down, and have had no time to step. */
export const PLANTED_SEC = { least: 0.05, aim: 0.14, most: 0.26 };
const MAX_TRIES = 3;
/** In body heights: the hips sink no lower than this below their take-off level so near a flight. */
const MAX_SINK = 0.1;
/** The model gives dark or blurred feet 0.4, and feet that are behind something far less. */
const MIN_VISIBILITY = 0.2;

export const lowestLeg = ({ legs }: Body): BodyLeg => greatest(legs, ({ toe }) => toe.y) ?? legs[0];

/** How far the lowest toe is above its level in another pose, in body heights. */
const toeRise = (high: Body, low: Body): number =>
  (lowestLeg(low).toe.y - lowestLeg(high).toe.y) / high.height;

const hipRise = (high: Body, low: Body): number => (low.hips.y - high.hips.y) / high.height;

/** How long it takes to fall from the apex to a stance. Drawn-up feet overstate the height, and so do crouching hips. */
export const fallSecTo = (apex: Body, stance: Body): number =>
  fallSec(Math.min(toeRise(apex, stance), hipRise(apex, stance)));

export function feetInView({ top: { inView } }: Leap, stance: Body): boolean {
  const { x, y } = stance.sole;
  const isVisible = (max(stance.legs, ({ toe }) => toe.visibility) ?? 0) >= MIN_VISIBILITY;
  return isVisible && x > inView.x && x < inView.x + inView.width && y < inView.y + inView.height;
}

/** Whether the body, and the feet if they can be seen, came down from the apex to this stance. */
export const cameDownTo = (leap: Leap, stance: Body): boolean =>
  hipRise(leap.apex, stance) >= MIN_HIP_DROP &&
  (!feetInView(leap, stance) || toeRise(leap.apex, stance) >= MIN_TOE_RISE);

/** The athlete some time from the apex, looked for where a fall of at most `riseSec` would have brought them. */
export function bodyBelow(leap: Leap, still: Still, riseSec: number): Promise<Body | undefined> {
  const { loadModel, apex, arc } = leap;
  const drop = Math.min(dropIn(still.timeSec - arc.apexSec), dropIn(riseSec) + MAX_SINK);
  return bodyNear(
    loadModel,
    still.picture,
    { ...apex.crop, y: apex.crop.y + drop * apex.height },
    POSE_MODEL,
  );
}

export const stillAt = ({ stills, arc, top }: Leap, side: FlightSide, fromApexSec: number): Still =>
  nearestInTime(stills, arc.apexSec + side * fromApexSec) ?? top;

/** The athlete with their feet planted, just before take-off or just after landing. */
export async function findStance(leap: Leap, side: FlightSide, roughSec: number): Promise<Body | undefined> {
  let riseSec = roughSec;
  let stance: Body | undefined;
  let last: Still | undefined;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const still = stillAt(leap, side, riseSec + PLANTED_SEC.aim);
    if (still === last) break;
    const seen = await bodyBelow(leap, still, riseSec);
    // An arc can overstate its rise, and the model loses a body that is deep in its crouch.
    if (!seen && tries === 0) {
      riseSec /= 2;
      continue;
    }
    if (!seen) break;
    stance = seen;
    last = still;
    if (toeRise(leap.apex, stance) < MIN_TOE_RISE) break;
    // Toes that are still falling are as low as gravity can have brought them, and so send the search on.
    riseSec = fallSecTo(leap.apex, stance);
    const plantedSec = Math.abs(still.timeSec - leap.arc.apexSec) - riseSec;
    if (plantedSec >= PLANTED_SEC.least && plantedSec <= PLANTED_SEC.most) break;
  }
  return stance;
}

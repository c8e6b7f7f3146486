import { greatest, least, max } from 'd3-array';
import type { Point } from '../../contract';
import type { Box, TurnedBox } from '../../frames/types';
import { centreOf, distance, midpoint, squareAround } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import type { Landmark, People, Pose } from '../../models/types';
import { type Excerpt, likelyHeight, type Still } from './excerpt';

/** The trunk, thigh and shin make up this share of a person's height (Drillis and Contini). */
const TRUNK_AND_LEG = 0.78;
/** In heights of the body's box. */
const CROP_SIDE = 1.35;
/** In body heights: from pointed toes to raised fingertips, with room for the arc's error. */
const MAX_REACH = 2;
const MIN_PRESENCE = 0.5;
/** As a share of its side: a crop this far off makes the landmarks worth finding again. */
const MAX_CROP_ERROR = 0.2;
/** In a crop that is any tighter, the model shortens the legs to fit. */
const MIN_CROP_SHARE = 0.87;

export interface Leg {
  hip: Landmark;
  knee: Landmark;
  ankle: Landmark;
  heel: Landmark;
  toe: Landmark;
}

/** The athlete in one still, in its pixels. */
export interface Sighting {
  timeSec: number;
  legs: [Leg, Leg];
  hips: Point;
  shoulders: Point;
  /** Standing height, from the lengths of the limbs. */
  height: number;
  crop: TurnedBox;
}

export const stillNear = (stills: Still[], atSec: number): Still =>
  least(stills, ({ timeSec }) => Math.abs(timeSec - atSec)) ?? stills[0];

export const lowestLeg = ({ legs }: Sighting): Leg => greatest(legs, ({ toe }) => toe.y) ?? legs[0];

/** How far the lowest toe is above its level in another sighting, in pixels. */
export const toeRise = (high: Sighting, low: Sighting): number =>
  lowestLeg(low).toe.y - lowestLeg(high).toe.y;

function sightingOf({ landmarks, nextCrop }: Pose, timeSec: number): Sighting {
  const legOn = (side: 'left' | 'right'): Leg => ({
    hip: landmarks[JOINT[`${side}Hip`]],
    knee: landmarks[JOINT[`${side}Knee`]],
    ankle: landmarks[JOINT[`${side}Ankle`]],
    heel: landmarks[JOINT[`${side}Heel`]],
    toe: landmarks[JOINT[`${side}Toe`]],
  });
  const legs: [Leg, Leg] = [legOn('left'), legOn('right')];
  const hips = midpoint(legs[0].hip, legs[1].hip);
  const shoulders = midpoint(landmarks[JOINT.leftShoulder], landmarks[JOINT.rightShoulder]);
  const leg = max(legs, ({ hip, knee, ankle }) => distance(hip, knee) + distance(knee, ankle)) ?? 0;
  const height = (distance(shoulders, hips) + leg) / TRUNK_AND_LEG;
  return { timeSec, legs, hips, shoulders, height, crop: nextCrop };
}

/** Finds the pose in a guessed crop, and once more if that shows the guess to be poor. */
export async function sight(people: People, still: Still, guess: TurnedBox): Promise<Sighting | undefined> {
  let pose = await people.pose(still.picture, guess, 'full');
  const { nextCrop } = pose;
  const error = distance(centreOf(guess), centreOf(nextCrop)) + Math.abs(guess.width - nextCrop.width) / 2;
  const poor = error > MAX_CROP_ERROR * nextCrop.width || guess.width < MIN_CROP_SHARE * nextCrop.width;
  if (pose.presence >= MIN_PRESENCE && poor) {
    pose = await people.pose(still.picture, nextCrop, 'full');
  }
  const sighting = sightingOf(pose, still.timeSec);
  // The model can turn a body upside down, and be sure of it, when the head leaves the frame.
  const upright = lowestLeg(sighting).toe.y > Math.max(sighting.hips.y, sighting.shoulders.y);
  return pose.presence >= MIN_PRESENCE && upright ? sighting : undefined;
}

/**
 * The athlete at the top of the arc: looked for in the detector's box, or else where the arc moved, and
 * failing that by their face.
 */
export async function sightAtApex(
  people: People,
  excerpt: Excerpt,
  mover?: Box,
): Promise<Sighting | undefined> {
  const { arc, box, scale, stills } = excerpt;
  // The pose model would see a whole body in the arm or the legs that made such an arc.
  if (mover && mover.height > MAX_REACH * likelyHeight(arc)) return undefined;
  const still = stillNear(stills, arc.apexSec);
  const body = mover ?? { x: arc.x, y: arc.top, width: 0, height: likelyHeight(arc) };
  const { x, y } = centreOf(body);
  const hips = { x: (x - box.x) * scale, y: (y - box.y) * scale };
  const sighting = await sight(people, still, squareAround(hips, CROP_SIDE * body.height * scale));
  if (sighting) return sighting;
  const [person] = await people.find(still.picture);
  return person && sight(people, still, person.crop);
}

import { greatest, max } from 'd3-array';
import type { Point } from '../../contract';
import type { Box, Picture, TurnedBox } from '../../frames/types';
import { centreOf, distance, lerp, midpoint, squareAround } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import { estimatePose } from '../../models/pose';
import type { Landmark, ModelLoader, Pose } from '../../models/types';

/** Athletes of 13 and over, with the pose model's error. */
export const HUMAN_HEIGHT_M = { min: 1.2, typical: 1.7, max: 2.2 };

/** Shoulder to ankle is 0.78 of a person's height (Drillis and Contini), and the model's shoulder is the joint, a little lower. */
const TRUNK_AND_LEG_SHARE = 0.76;
/** In body heights: how far inside a shoe its landmarks lie. */
const SHOE_DEPTH = 0.02;
/** The chest's centre, as a share of the way from the shoulders to the hips. */
const CHEST_SHARE = 0.25;
/** In heights of a person's outline: the crop that the pose model was trained on. */
const CROP_SIDE = 1.4;
const MIN_PRESENCE = 0.5;
/** As a share of its side: a crop this far off makes the landmarks worth finding again. */
const MAX_CROP_ERROR = 0.2;
/** In a crop that is any tighter, the model shortens the legs to fit. */
const MIN_CROP_SHARE = 0.87;

export type PoseModel = 'poseLite' | 'poseFull';

export type BodyLeg = Record<'hip' | 'knee' | 'ankle' | 'heel' | 'toe', Landmark>;

/** One person in one picture, in its pixels. */
export interface Body {
  head: Point;
  shoulders: Point;
  chest: Point;
  hips: Point;
  legs: [BodyLeg, BodyLeg];
  /** Under the lower foot: on the ground, if that foot is. */
  sole: Point;
  /** Standing height, from the lengths of the limbs, so that a crouch does not change it. */
  height: number;
  /** Indexed by `JOINT`. */
  landmarks: Landmark[];
  /** Where to look for the same person in a nearby frame. */
  crop: TurnedBox;
}

/** Undefined when the crop held nobody. */
export function bodyOf({ landmarks, presence, nextCrop }: Pose): Body | undefined {
  const at = (joint: keyof typeof JOINT): Landmark => landmarks[JOINT[joint]];
  const legOn = (side: 'left' | 'right'): BodyLeg => ({
    hip: at(`${side}Hip`),
    knee: at(`${side}Knee`),
    ankle: at(`${side}Ankle`),
    heel: at(`${side}Heel`),
    toe: at(`${side}Toe`),
  });
  const legs: Body['legs'] = [legOn('left'), legOn('right')];
  const shoulders = midpoint(at('leftShoulder'), at('rightShoulder'));
  const hips = midpoint(at('leftHip'), at('rightHip'));
  const feet = legs.flatMap(({ heel, toe }) => [heel, toe]);
  const lowest = greatest(feet, ({ y }) => y) ?? hips;
  // The model can turn a body upside down, and be sure of it, when the head leaves the frame.
  if (presence < MIN_PRESENCE || lowest.y <= Math.max(hips.y, shoulders.y)) return undefined;
  // A leg that points at the lens looks short, so the longer one counts.
  const leg = max(legs, ({ hip, knee, ankle }) => distance(hip, knee) + distance(knee, ankle)) ?? 0;
  const height = (distance(shoulders, hips) + leg) / TRUNK_AND_LEG_SHARE;
  return {
    head: midpoint(at('leftEar'), at('rightEar')),
    shoulders,
    chest: { x: lerp(shoulders.x, hips.x, CHEST_SHARE), y: lerp(shoulders.y, hips.y, CHEST_SHARE) },
    hips,
    legs,
    sole: { x: lowest.x, y: lowest.y + SHOE_DEPTH * height },
    height,
    landmarks,
    crop: nextCrop,
  };
}

/** The pose model's crop for an outline. A crouched one is low, so pass the standing height when it is known. */
export const cropAround = (outline: Box, standingHeight = 0): TurnedBox =>
  squareAround(centreOf(outline), CROP_SIDE * Math.max(outline.height, standingHeight));

/** The person in a crop, at the cost of one run of the model. */
export async function bodyIn(
  loadModel: ModelLoader,
  picture: Picture,
  crop: TurnedBox,
  model: PoseModel,
): Promise<Body | undefined> {
  return bodyOf(await estimatePose(await loadModel(model), picture, crop));
}

/** The person in a guessed crop, found a second time if the first shows the guess to be poor. */
export async function bodyNear(
  loadModel: ModelLoader,
  picture: Picture,
  guess: TurnedBox,
  model: PoseModel,
): Promise<Body | undefined> {
  const body = await bodyIn(loadModel, picture, guess, model);
  if (!body) return undefined;
  const { crop } = body;
  const error = distance(centreOf(guess), centreOf(crop)) + Math.abs(guess.width - crop.width) / 2;
  const isPoor = error > MAX_CROP_ERROR * crop.width || guess.width < MIN_CROP_SHARE * crop.width;
  return isPoor ? bodyIn(loadModel, picture, crop, model) : body;
}

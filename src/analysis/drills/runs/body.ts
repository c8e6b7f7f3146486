import { greatest, max, mean } from 'd3-array';
import type { Point } from '../../contract';
import type { Picture, TurnedBox } from '../../frames/types';
import { distance, lerp, midpoint, squareAround } from '../../maths/geometry';
import { JOINT } from '../../models/joints';
import type { People, Pose } from '../../models/types';
import type { Course } from './course';
import type { Mover } from './movers';

/** The parts of a pose that a run is timed by, in pixels. */
export interface Body {
  head: Point;
  chest: Point;
  hips: Point;
  /** Under the lower foot: on the ground, if that foot is. */
  sole: Point;
  /** Standing height, from the lengths of the limbs, so that a crouch does not change it. */
  height: number;
}

/** Athletes of 13 and over, with the pose model's error. */
export const HUMAN_HEIGHT_M = { min: 1.2, typical: 1.7, max: 2.2 };

const MIN_PRESENCE = 0.5;
/** The chest's centre, as a share of the way from the shoulders to the hips. */
const CHEST_SHARE = 0.25;
/** In body heights: shoulder to ankle along a runner's bones, and how far inside a shoe its landmarks lie. */
const SHOULDER_TO_ANKLE = 0.73;
const SHOE_DEPTH = 0.025;
/** Where the hips are in an outline, and the crop that the pose model expects, in outline heights. */
const HIP_HEIGHT = 0.55;
const CROP_SIDE = 1.45;
/** A crouched outline is low, but its limbs still need this much room. */
const MIN_CROP_M = 2;

const SIDES = [
  [JOINT.leftHip, JOINT.leftKnee, JOINT.leftAnkle, JOINT.leftHeel, JOINT.leftToe],
  [JOINT.rightHip, JOINT.rightKnee, JOINT.rightAnkle, JOINT.rightHeel, JOINT.rightToe],
];

function bodyOf({ landmarks }: Pose): Body {
  const shoulders = midpoint(landmarks[JOINT.leftShoulder], landmarks[JOINT.rightShoulder]);
  const hips = midpoint(landmarks[JOINT.leftHip], landmarks[JOINT.rightHip]);
  const legs = SIDES.map((joints) => joints.map((joint) => landmarks[joint]));
  const legLength = max(legs, ([hip, knee, ankle]) => distance(hip, knee) + distance(knee, ankle)) ?? 0;
  const height = (distance(shoulders, hips) + legLength) / SHOULDER_TO_ANKLE;
  const lowest = greatest(legs.flat(), ({ y }) => y) ?? hips;
  return {
    head: midpoint(landmarks[JOINT.leftEar], landmarks[JOINT.rightEar]),
    chest: { x: lerp(shoulders.x, hips.x, CHEST_SHARE), y: lerp(shoulders.y, hips.y, CHEST_SHARE) },
    hips,
    sole: { x: lowest.x, y: lowest.y + SHOE_DEPTH * height },
    height,
  };
}

/** The face detector misses people this far away, so the crop comes from where the movement is. */
export function cropAround(course: Course, alongM: number, outlines: Pick<Mover, 'topM'>[]): TurnedBox {
  const topM = mean(outlines, (outline) => outline.topM) ?? 0;
  const sideM = Math.max(MIN_CROP_M, CROP_SIDE * topM);
  return squareAround(course.pixelOf({ alongM, upM: HIP_HEIGHT * topM }), sideM * course.pixelsPerM);
}

export async function bodyIn(people: People, picture: Picture, crop: TurnedBox): Promise<Body | undefined> {
  const pose = await people.pose(picture, crop, 'full');
  return pose.presence >= MIN_PRESENCE ? bodyOf(pose) : undefined;
}

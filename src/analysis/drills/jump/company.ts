import { max } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { frameIndices } from '../../frames/select';
import { centreOf } from '../../maths/geometry';
import { squareAroundFrame } from '../../models/crop';
import { findObjects } from '../../models/objects';
import type { DrillContext } from '../types';
import type { Jump } from './examine';
import type { Miss } from './refusals';

const MIN_SCORE = 0.4;
/** How many frames are searched for a person, spread over the clip, before saying that it has none. */
const LOOKS = 5;
/** The scan can miss the jump of someone who is less than this share of the frame's height. */
const MIN_HEIGHT_SHARE = 0.28;
/** In body heights: from pointed toes to raised fingertips, with room for both models' errors. */
const MAX_REACH = 1.7;
/** Someone at the picture's edge counts for a quarter of their size: they may only be near the lens. */
const EDGE_DISCOUNT = 1.5;

async function peopleIn({ loadModel }: DrillContext, picture: Picture): Promise<Box[]> {
  const { people } = await findObjects(
    await loadModel('objectDetector'),
    picture,
    squareAroundFrame(picture),
  );
  return people.filter(({ score }) => score >= MIN_SCORE);
}

/** The athlete set the phone up for themselves, so they are big in the picture and near its middle. */
const prominenceOf = (height: number, x: number, frameWidth: number): number =>
  height * (1 - EDGE_DISCOUNT * Math.abs(x / frameWidth - 0.5));

/**
 * How prominent the most prominent other person is, over how prominent the jumper is. Undefined when the
 * "jumper" is only a part of someone, in which the pose model saw a whole body.
 */
export async function rivalryOf(
  context: DrillContext,
  scene: Picture,
  { height, hips }: Jump,
): Promise<number | undefined> {
  const people = await peopleIn(context, scene);
  const holding = people.filter(
    (box) => hips.x > box.x && hips.x < box.x + box.width && hips.y > box.y && hips.y < box.y + box.height,
  );
  if (holding.length > 0 && holding.every((box) => box.height > MAX_REACH * height)) return undefined;
  const others = people.filter((box) => !holding.includes(box));
  const rival = max(others, (box) => prominenceOf(box.height, centreOf(box).x, scene.width)) ?? 0;
  return rival / prominenceOf(height, hips.x, scene.width);
}

/** Says why nothing moved like a jump, from a few frames spread over the clip. */
export async function explainNoJump(context: DrillContext): Promise<Miss> {
  const { clip } = context;
  const durationSec = clip.times[clip.times.length - 1] - clip.times[0];
  let miss: Miss = 'no_athlete';
  for await (const { picture } of clip.frames(frameIndices(clip, { maxHz: LOOKS / durationSec }))) {
    context.onProgress(1);
    for (const { height } of await peopleIn(context, picture)) {
      if (height >= MIN_HEIGHT_SHARE * clip.height) return 'no_jump';
      miss = 'too_far';
    }
  }
  return miss;
}

import { max } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { frameIndices } from '../../frames/select';
import { centreOf } from '../../maths/geometry';
import { squareAroundFrame } from '../../models/crop';
import { findObjects } from '../../models/objects';
import type { DrillContext } from '../types';
import type { Jump } from './examine';

const MIN_SCORE = 0.4;
/** How many frames are searched for a person, spread over the clip, before saying that it has none. */
const LOOKS = 5;

async function peopleIn({ loadModel }: DrillContext, picture: Picture): Promise<Box[]> {
  const { people } = await findObjects(
    await loadModel('objectDetector'),
    picture,
    squareAroundFrame(picture),
  );
  return people.filter(({ score }) => score >= MIN_SCORE);
}

/** The athlete set the phone up for themselves, so they are big in the picture and near its middle. */
export const prominenceOf = (height: number, x: number, frameWidth: number): number =>
  height * (1 - Math.abs(x / frameWidth - 0.5));

/** How prominent the most prominent other person is, over how prominent the jumper is. */
export async function rivalryOf(
  context: DrillContext,
  scene: Picture,
  { height, hips }: Jump,
): Promise<number> {
  const isJumper = (box: Box): boolean =>
    hips.x > box.x && hips.x < box.x + box.width && hips.y > box.y && hips.y < box.y + box.height;
  const others = (await peopleIn(context, scene)).filter((box) => !isJumper(box));
  const rival = max(others, (box) => prominenceOf(box.height, centreOf(box).x, scene.width)) ?? 0;
  return rival / prominenceOf(height, hips.x, scene.width);
}

export async function anyoneInView(context: DrillContext): Promise<boolean> {
  const { clip } = context;
  const durationSec = clip.times[clip.times.length - 1] - clip.times[0];
  const looks = frameIndices(clip, { maxHz: LOOKS / durationSec });
  for await (const { picture } of clip.frames(looks)) {
    context.onProgress(1);
    if ((await peopleIn(context, picture)).length > 0) return true;
  }
  return false;
}

import { greatest, max } from 'd3-array';
import { frameIndices } from '../../frames/select';
import type { Box, Clip, Size } from '../../frames/types';
import { overlapOf } from '../../maths/geometry';
import type { ModelLoader } from '../../models/types';
import { type Body, bodyNear, cropAround } from '../../vision/athlete/body';
import { peopleIn, prominenceOf } from '../../vision/athlete/find';
import { outlineOf, stanceOf } from '../../vision/athlete/track';
import type { Watch } from '../../vision/watch';
import { type JumpArc, likelyHeight } from './arcs';
import type { JumpMiss } from './refusals';
import { POSE_MODEL, type Still } from './stance';

/** How many frames are searched for a person, spread over the clip, before saying that it has none. */
const LOOKS = 5;
/** The scan can miss the jump of someone who is less than this share of the frame's height. */
const MIN_HEIGHT_SHARE = 0.28;
/** Even a waving arm covers this much of its owner's box. */
const MIN_OVERLAP = 0.05;
/** The detector can box one person twice, whole and in part. */
const SAME_PERSON_OVERLAP = 0.3;
/** In body heights: one athlete's jumps from one spot differ by less than this in place and in size. */
const SAME_SPOT = 0.3;
/** In body heights: from pointed toes to raised fingertips, with room for the arc's error. */
const MAX_REACH = 2;

/** Who made an arc, seen at its top, and everyone else in view. */
export interface Company {
  arc: JumpArc;
  jumper: Body;
  others: Box[];
}

function isSameSpot(earlier: JumpArc, arc: JumpArc): boolean {
  const shifts = [arc.x - earlier.x, arc.bottom - earlier.bottom, likelyHeight(arc) - likelyHeight(earlier)];
  return shifts.every((shift) => Math.abs(shift) <= SAME_SPOT * likelyHeight(earlier));
}

/** The athlete's `earlier` company serves again for a jump from the same spot, which spares the detector. */
export async function companyAt(
  loadModel: ModelLoader,
  arc: JumpArc,
  { picture }: Still,
  earlier?: Company,
): Promise<Company | undefined> {
  if (earlier && isSameSpot(earlier.arc, arc)) {
    const { crop } = earlier.jumper;
    const jumper = await bodyNear(
      loadModel,
      picture,
      { ...crop, x: crop.x + arc.x - earlier.arc.x },
      POSE_MODEL,
    );
    if (jumper) return { ...earlier, arc, jumper };
  }
  const people = await peopleIn(loadModel, picture);
  const height = likelyHeight(arc);
  const moved = outlineOf({ x: arc.x, floorY: arc.top + height, height });
  const inColumn = people.filter((box) => overlapOf(box, moved) > MIN_OVERLAP);
  // The detector can miss the jumper in blur and dim light.
  const mover = greatest(inColumn, (box) => overlapOf(box, moved)) ?? moved;
  // The pose model would see a whole body in the arm or the legs that made so small an arc.
  if (mover.height > MAX_REACH * height) return undefined;
  const jumper = await bodyNear(loadModel, picture, cropAround(mover), POSE_MODEL);
  return (
    jumper && { arc, jumper, others: people.filter((box) => overlapOf(box, mover) < SAME_PERSON_OVERLAP) }
  );
}

/** How prominent the most prominent other person is, over how prominent the jumper is. */
export function rivalryOf({ arc, jumper, others }: Company, frame: Size): number {
  const rival = max(others, (box) => prominenceOf(box, frame)) ?? 0;
  return rival / prominenceOf(outlineOf(stanceOf(jumper, arc.apexSec)), frame);
}

/** Says why nothing in a clip moved like a jump, from a few frames spread over it. */
export async function explainNoJump(loadModel: ModelLoader, clip: Clip, watch: Watch): Promise<JumpMiss> {
  const durationSec = clip.times[clip.times.length - 1] - clip.times[0];
  let miss: JumpMiss = 'no_athlete';
  for await (const { picture } of watch.revisit(frameIndices(clip, { maxHz: LOOKS / durationSec }))) {
    for (const { height } of await peopleIn(loadModel, picture)) {
      if (height >= MIN_HEIGHT_SHARE * clip.height) return 'no_jump';
      miss = 'too_far';
    }
  }
  return miss;
}

import { greatest, max } from 'd3-array';
import type { Box, Picture } from '../../frames/types';
import { frameIndices } from '../../frames/select';
import { centreOf, overlapOf } from '../../maths/geometry';
import { squareAroundFrame } from '../../models/crop';
import { findObjects } from '../../models/objects';
import type { DrillContext } from '../types';
import type { Arc } from './arcs';
import type { Jump } from './examine';
import { type Excerpt, likelyHeight } from './excerpt';
import type { Miss } from './refusals';

const MIN_SCORE = 0.4;
/** How many frames are searched for a person, spread over the clip, before saying that it has none. */
const LOOKS = 5;
/** At a lower frame rate, a flight has too few frames to show as an arc. */
const MIN_FRAME_HZ = 12;
/** The scan can miss the jump of someone who is less than this share of the frame's height. */
const MIN_HEIGHT_SHARE = 0.28;
/** In body heights. */
const BODY_WIDTH = 0.3;
/** Even a waving arm covers this much of its owner's box. */
const MIN_OVERLAP = 0.05;
const SAME_PERSON_OVERLAP = 0.3;
/** In body heights: one athlete's jumps from one spot differ by less than this in place and in size. */
const SAME_SPOT = 0.25;
/** Someone at the picture's edge counts for a quarter of their size: they may only be near the lens. */
const EDGE_DISCOUNT = 1.5;

export interface Company {
  /** The arc at whose top they were seen. */
  arc: Arc;
  /** Absent when the detector missed them, as it can in blur and dim light. */
  mover?: Box;
  others: Box[];
}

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

/** Everyone in view at the top of an arc, and which of them made it. */
export async function companyAt(context: DrillContext, { arc, scene }: Excerpt): Promise<Company> {
  const people = await peopleIn(context, scene);
  const width = BODY_WIDTH * likelyHeight(arc);
  const moved = { x: arc.x - width / 2, y: arc.top, width, height: likelyHeight(arc) };
  const inColumn = people.filter((box) => overlapOf(box, moved) > MIN_OVERLAP);
  const mover = greatest(inColumn, (box) => overlapOf(box, moved));
  // The detector can box one person twice, whole and in part.
  return {
    arc,
    mover,
    others: people.filter((box) => !mover || overlapOf(box, mover) < SAME_PERSON_OVERLAP),
  };
}

/** The company of an earlier jump, if this arc repeats it. That spares the detector, the slowest model. */
export function companyAgain({ arc: earlier, mover, others }: Company, arc: Arc): Company | undefined {
  const shifts = [arc.x - earlier.x, arc.bottom - earlier.bottom, likelyHeight(arc) - likelyHeight(earlier)];
  if (!mover || shifts.some((shift) => Math.abs(shift) > SAME_SPOT * likelyHeight(earlier))) return undefined;
  return { arc, mover: { ...mover, x: mover.x + shifts[0] }, others };
}

/** How prominent the most prominent other person is, over how prominent the jumper is. */
export function rivalryOf({ others }: Company, { height, x }: Jump, frameWidth: number): number {
  const rival = max(others, (box) => prominenceOf(box.height, centreOf(box).x, frameWidth)) ?? 0;
  return rival / prominenceOf(height, x, frameWidth);
}

/** Says why no jump was measured. With no misses to go by, it looks at a few frames spread over the clip. */
export async function explainNoJump(context: DrillContext, misses: Miss[]): Promise<Miss[]> {
  const { clip } = context;
  const durationSec = clip.times[clip.times.length - 1] - clip.times[0];
  if (clip.times.length < MIN_FRAME_HZ * durationSec) return ['too_few_frames'];
  if (misses.length > 0) return misses;
  let miss: Miss = 'no_athlete';
  for await (const { picture } of clip.frames(frameIndices(clip, { maxHz: LOOKS / durationSec }))) {
    context.onProgress(1);
    for (const { height } of await peopleIn(context, picture)) {
      if (height >= MIN_HEIGHT_SHARE * clip.height) return ['no_jump'];
      miss = 'too_far';
    }
  }
  return [miss];
}

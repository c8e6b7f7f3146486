import { bisectCenter } from 'd3-array';
import type { Point } from '../../contract';
import { frameIndices } from '../../frames/select';
import type { Picture } from '../../frames/types';
import type { DrillContext } from '../types';
import { bodyIn, cropAround } from './body';
import type { Course } from './course';
import { between, type Leg, passingSec } from './legs';
import { type Onset, onsetOf } from './onset';
import { type Look, trunkTravel } from './trunk';
import { type Grid, gridOver, readView } from './view';

const START_HZ = 60;
/** Fine enough to see a few millimetres of travel, once a whole trunk is averaged. */
const CELLS_PER_HEIGHT = 96;
/** In body heights: the view's reach behind and ahead of the set position, and its top. */
const VIEW_REACH = 0.65;
const VIEW_TOP = 1.2;
/** In body heights: how far travel is followed, and how far on the trunk's place is empty. */
const FOLLOWED = 0.3;
const CLEAR = 0.75;
/** The survey's start is rough, so frames are read from this long before it. */
const LEAD_IN_SEC = 1.1;
/** The athlete is picked out this long before it; earlier still if a passer-by was in the way. */
const SET_BEFORE_SEC = [0.15, 0.5, 0.9];

/** This long into a push, a body is still in its set shape. */
const LATE_PICK_SEC = 0.25;

export interface Start {
  /** Undefined when the athlete was not seen to be still. */
  onset?: Onset;
  /** Where the hips were when set. */
  hips: Point;
  /** Whether the pose model saw a person there. If not, the outline stood in. */
  posed: boolean;
}

/** Every frame around a leg's start, and last, one in which the athlete has left. */
function framesAround(times: readonly number[], leg: Leg, heightM: number): number[] {
  const [followedSec, clearSec] = [FOLLOWED, CLEAR].map(
    (heights) => passingSec(leg, leg.from.alongM + leg.direction * heights * heightM) ?? leg.to.timeSec,
  );
  const fromSec = leg.from.timeSec - LEAD_IN_SEC;
  const emptyIndex = times.findIndex((timeSec) => timeSec >= clearSec);
  const watched = frameIndices({ times }, { fromSec, toSec: followedSec, maxHz: START_HZ });
  return [...watched.filter((index) => index < emptyIndex), emptyIndex];
}

function startGrid(course: Course, alongM: number, heightM: number): Grid {
  const box = course.boxOf(
    { alongM: alongM - VIEW_REACH * heightM, upM: 0 },
    { alongM: alongM + VIEW_REACH * heightM, upM: VIEW_TOP * heightM },
  );
  return gridOver(box, course.pixelsPerM, CELLS_PER_HEIGHT / heightM);
}

/** Looks closely at the start of a leg, by a runner of a given height. */
export async function findStart(
  { clip, people, onProgress }: DrillContext,
  course: Course,
  leg: Leg,
  heightM: number,
): Promise<Start> {
  const { alongM, topM, timeSec: roughSec } = leg.from;
  const indices = framesAround(clip.times, leg, heightM);
  const watchedSec = indices.slice(0, -1).map((index) => clip.times[index]);
  const setAts = SET_BEFORE_SEC.map((beforeSec) => bisectCenter(watchedSec, roughSec - beforeSec));
  const grid = startGrid(course, alongM, heightM);

  const looks: Look[] = [];
  const setPictures: [at: number, Picture][] = [];
  for await (const { timeSec, picture } of clip.frames(indices)) {
    if (setAts.includes(looks.length)) setPictures.unshift([looks.length, picture.copy()]);
    looks.push({ timeSec, view: readView(picture, grid) });
    onProgress(looks.length / indices.length);
  }
  const [{ view: empty }] = looks.splice(-1);

  const crop = cropAround(course, alongM, between(leg.path, roughSec - SET_BEFORE_SEC[0], roughSec));
  const outline = {
    head: course.pixelOf({ alongM, upM: topM }),
    hips: course.pixelOf({ alongM, upM: topM / 2 }),
  };
  let start: Omit<Start, 'posed'> = { hips: outline.hips };
  let posed = false;
  for (const [setAt, picture] of setPictures) {
    const body = await bodyIn(people, picture, crop);
    posed ||= body !== undefined;
    const { head, hips } = body ?? outline;
    const spine: [Point, Point] = [grid.toCell(head), grid.toCell(hips)];
    const travel = trunkTravel({ grid, cellsPerHeight: CELLS_PER_HEIGHT, looks, setAt, spine, empty });
    const forwards = leg.direction * course.direction;
    const onset = onsetOf(
      travel.map(({ timeSec, ahead }) => ({ timeSec, ahead: forwards * ahead })),
      watchedSec[setAts[0]],
    );
    if (onset) start = { onset, hips };
    // A pick made well after the start was not of the set position, so an earlier one is better.
    if (onset && onset.startSec > watchedSec[setAt] - LATE_PICK_SEC) break;
  }
  return { ...start, posed };
}

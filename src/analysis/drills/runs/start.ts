import { leastIndex } from 'd3-array';
import type { Point } from '../../contract';
import { frameIndices } from '../../frames/select';
import type { DrillContext } from '../types';
import { type Body, bodyIn, cropAround } from './body';
import type { Course } from './course';
import { between, type Leg, passingSec } from './legs';
import type { Travel } from './onset';
import { type Look, trunkTravel } from './trunk';
import { gridOver, readView } from './view';

const START_HZ = 60;
/** Fine enough to see a few millimetres of travel, once a whole trunk is averaged. */
const CELLS_PER_HEIGHT = 96;
/** In body heights: the view's reach behind and ahead of the set position, and its top. */
const VIEW_REACH = 0.65;
const VIEW_TOP = 1.2;
/** In body heights: how far travel is followed, and how far on the trunk's place is empty. */
const FOLLOWED = 0.3;
const CLEAR = 0.75;
/** The survey's start is rough, so frames are read from this long before it, and the pose a little before it. */
const LEAD_IN_SEC = 1;
const SET_BEFORE_SEC = 0.15;

export interface StartWatch {
  /** A moment just before the start, and where the hips were then. */
  setSec: number;
  hips: Point;
  /** Whether the pose model saw a person there. If not, the outline stood in. */
  posed: boolean;
  travel: Travel[];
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

/** Looks closely at the start of a leg, by a runner of a given height. */
export async function watchStart(
  { clip, people, onProgress }: DrillContext,
  course: Course,
  leg: Leg,
  heightM: number,
): Promise<StartWatch> {
  const { alongM, topM, timeSec: roughSec } = leg.from;
  const indices = framesAround(clip.times, leg, heightM);
  const setAt =
    leastIndex(indices.slice(0, -1), (index) => Math.abs(clip.times[index] - roughSec + SET_BEFORE_SEC)) ?? 0;
  const crop = cropAround(course, alongM, between(leg.path, roughSec - SET_BEFORE_SEC, roughSec));
  const box = course.boxOf(
    { alongM: alongM - VIEW_REACH * heightM, upM: 0 },
    { alongM: alongM + VIEW_REACH * heightM, upM: VIEW_TOP * heightM },
  );
  const grid = gridOver(box, course.pixelsPerM, CELLS_PER_HEIGHT / heightM);

  const looks: Look[] = [];
  let body: Body | undefined;
  for await (const { timeSec, picture } of clip.frames(indices)) {
    if (looks.length === setAt) body = await bodyIn(people, picture, crop);
    looks.push({ timeSec, view: readView(picture, grid) });
    onProgress(looks.length / indices.length);
  }

  const head = body?.head ?? course.pixelOf({ alongM, upM: topM });
  const hips = body?.hips ?? course.pixelOf({ alongM, upM: topM / 2 });
  const [{ view: empty }] = looks.splice(-1);
  const spine: [Point, Point] = [grid.toCell(head), grid.toCell(hips)];
  const travel = trunkTravel({ grid, cellsPerHeight: CELLS_PER_HEIGHT, looks, setAt, spine, empty }).map(
    ({ timeSec, ahead }) => ({ timeSec, ahead: leg.direction * course.direction * ahead }),
  );
  return { setSec: looks[setAt].timeSec, hips, posed: body !== undefined, travel };
}

import { bisectCenter, bisectLeft } from 'd3-array';
import type { Picture } from '../../frames/types';
import { during } from '../../maths/series';
import { type Body, bodyIn } from '../../vision/athlete/body';
import { backgroundOf } from '../../vision/background';
import { gridOver, viewOf } from '../../vision/view';
import { wasHidden } from './cones';
import { cropOver } from './finish';
import type { ConePass } from './lane';
import { type Leg, passingSec } from './legs';
import { type Onset, onsetOf } from './onset';
import type { RunScene } from './scene';
import { hasRival, type StartLook, trunkTravel } from './trunk';

/** Fine enough to see a few millimetres of travel, once a whole trunk is averaged. */
const CELLS_PER_HEIGHT = 96;
/** In body heights: the view's reach behind and ahead of the set position, under the ground, and overhead. */
const VIEW = { reach: 0.65, bottom: -0.05, top: 1.2 };
/** In body heights: how far travel is followed, and how far on the athlete has left the view. */
const FOLLOWED = 0.3;
const CLEAR = 0.8;
/** The empty view is what these moments after that mostly show. A stroller is somewhere else in each. */
const EMPTY_AFTER_SEC = [0, 0.3, 0.6];
/** The survey's start is rough, so frames are read from this long before it. */
const LEAD_IN_SEC = 1.1;
/** The athlete is picked out this long before it; earlier still if a passer-by was in the way. */
const SET_BEFORE_SEC = [0.15, 0.5, 0.9];
/** This long into a push, a body is still in its set shape. */
const LATE_PICK_SEC = 0.25;

export interface Start {
  /** Undefined when the athlete was not seen to be still. */
  onset?: Onset;
  /** When set. Undefined when the pose model saw nobody there. */
  body?: Body;
  /** Someone else was set beside the athlete, and left too. */
  rival?: boolean;
  pass?: ConePass;
}

/** Looks closely at the start of a leg, by a runner of a given height. */
export async function watchStart(
  { context: { clip, loadModel }, watch, lines: { course, cones } }: RunScene,
  leg: Leg,
  standingM: number,
): Promise<Start> {
  const { alongM, topM, timeSec: roughSec } = leg.from;
  const [followedSec, clearSec] = [FOLLOWED, CLEAR].map(
    (heights) => passingSec(leg, alongM + leg.direction * heights * standingM) ?? leg.to.timeSec,
  );
  const frames = watch.log.withoutRepeats(watch.log.frames);
  const timesIn = (fromSec: number, toSec: number): number[] =>
    during(frames, { fromSec, toSec }).map(({ timeSec }) => timeSec);
  const [watchedSec, laterSec] = [timesIn(roughSec - LEAD_IN_SEC, clearSec), timesIn(clearSec, Infinity)];
  const emptySec = EMPTY_AFTER_SEC.map((afterSec) => laterSec[bisectCenter(laterSec, clearSec + afterSec)]);
  const setAts = SET_BEFORE_SEC.map((beforeSec) => bisectCenter(watchedSec, roughSec - beforeSec));
  const grid = gridOver(
    course.boxOf(
      { alongM: alongM - VIEW.reach * standingM, upM: VIEW.bottom * standingM },
      { alongM: alongM + VIEW.reach * standingM, upM: VIEW.top * standingM },
    ),
    (standingM * course.pixelsPerM) / CELLS_PER_HEIGHT,
  );

  const all: StartLook[] = [];
  const setPictures: [at: number, Picture][] = [];
  const setBodyIn = (picture: Picture): Promise<Body | undefined> =>
    bodyIn(loadModel, picture, cropOver(course, alongM, topM, standingM), 'poseFull');
  let firstPick: Promise<Body | undefined> | undefined;
  const indices = [...new Set([...watchedSec, ...emptySec])].map((timeSec) =>
    bisectLeft(clip.times, timeSec),
  );
  for await (const { timeSec, picture } of watch.revisit(indices)) {
    if (setAts.includes(all.length)) setPictures.unshift([all.length, picture.copy()]);
    // The model works on it while the rest is decoded.
    if (all.length === setAts[0]) firstPick = setBodyIn(setPictures[0][1]);
    all.push({ timeSec, view: viewOf(picture, grid) });
  }
  const empty = backgroundOf(all.filter(({ timeSec }) => emptySec.includes(timeSec)).map(({ view }) => view));
  const looks = all.filter(({ timeSec }) => timeSec <= followedSec);

  const cone = cones.find(
    ({ foot }) => Math.abs(course.placeOf(foot).alongM - alongM) < VIEW.reach * standingM,
  );
  const passing = during(all, { fromSec: roughSec, toSec: clearSec }).map(({ view }) => view);
  let start: Start = {
    pass: cone && { heightM: cone.heightM, hidden: wasHidden(cone, course, empty, passing) },
  };
  for (const [setAt, picture] of setPictures) {
    const body = await (setAt === setAts[0] ? firstPick : setBodyIn(picture));
    const { head, hips } = body ?? {
      head: course.pixelOf({ alongM, upM: topM }),
      hips: course.pixelOf({ alongM, upM: topM / 2 }),
    };
    const seen = { cellsPerHeight: CELLS_PER_HEIGHT, looks, setAt, empty };
    const travel = trunkTravel(seen, [head, hips], leg.direction * course.direction);
    const onset = onsetOf(travel, watchedSec[setAts[0]]);
    if (onset || !start.onset)
      start = { ...start, onset, body: body ?? start.body, rival: body && hasRival(seen, body) };
    // A pick made well after the start was not of the set position, so an earlier one is better.
    if (onset && onset.startSec > watchedSec[setAt] - LATE_PICK_SEC) break;
  }
  return start;
}

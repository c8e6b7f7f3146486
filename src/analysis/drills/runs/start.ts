import { bisectCenter, bisectLeft } from 'd3-array';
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
/** The athlete is picked out this long before it. */
const SET_BEFORE_SEC = 0.15;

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
  const setAt = bisectCenter(watchedSec, roughSec - SET_BEFORE_SEC);
  const grid = gridOver(
    course.boxOf(
      { alongM: alongM - VIEW.reach * standingM, upM: VIEW.bottom * standingM },
      { alongM: alongM + VIEW.reach * standingM, upM: VIEW.top * standingM },
    ),
    (standingM * course.pixelsPerM) / CELLS_PER_HEIGHT,
  );

  const all: StartLook[] = [];
  let pose: Promise<Body | undefined> | undefined;
  const indices = [...new Set([...watchedSec, ...emptySec])].map((timeSec) =>
    bisectLeft(clip.times, timeSec),
  );
  for await (const { timeSec, picture } of watch.revisit(indices)) {
    // The model works on it while the rest is decoded.
    if (all.length === setAt)
      pose = bodyIn(loadModel, picture.copy(), cropOver(course, alongM, topM, standingM), 'poseFull');
    all.push({ timeSec, view: viewOf(picture, grid) });
  }
  const empty = backgroundOf(all.filter(({ timeSec }) => emptySec.includes(timeSec)).map(({ view }) => view));
  const looks = all.filter(({ timeSec }) => timeSec <= followedSec);

  const cone = cones.find(
    ({ foot }) => Math.abs(course.placeOf(foot).alongM - alongM) < VIEW.reach * standingM,
  );
  const passing = during(all, { fromSec: roughSec, toSec: clearSec }).map(({ view }) => view);
  const body = await pose;
  const { head, hips } = body ?? {
    head: course.pixelOf({ alongM, upM: topM }),
    hips: course.pixelOf({ alongM, upM: topM / 2 }),
  };
  const seen = { cellsPerHeight: CELLS_PER_HEIGHT, looks, setAt, empty };
  return {
    onset: onsetOf(trunkTravel(seen, [head, hips], leg.direction * course.direction), watchedSec[setAt]),
    body,
    rival: body && hasRival(seen, body),
    pass: cone && { heightM: cone.heightM, hidden: wasHidden(cone, course, empty, passing) },
  };
}

import type { Point } from '../../contract';
import type { Evidence } from '../../evidence';
import { frameIndices } from '../../frames/select';
import { clamp, lerp, roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import type { DrillContext } from '../types';
import { bodyIn, cropAround } from './body';
import { findCone } from './cones';
import { evidenceFrom } from './confidence';
import { type Course, courseBetween } from './course';
import { crossingOf, watchFinish } from './finish';
import { passingSec } from './legs';
import { onsetOf } from './onset';
import { pathsOf } from './paths';
import { refusal } from './refusals';
import { type Attempt, attemptsOn, type RunRules } from './rules';
import { watchStart } from './start';
import { steadinessOf } from './steadiness';
import { type Survey, surveyCourse } from './survey';

export interface TimedRun {
  timeSec: number;
  startSec: number;
  turnsSec: number[];
  finishSec: number;
  evidence: [Evidence, ...Evidence[]];
}

interface Scene {
  context: DrillContext;
  rules: RunRules;
  markers: [Point, Point];
  course: Course;
  survey: Survey;
}

/** The survey's share of the time spent. */
const SURVEY_SHARE = 0.6;
/** A close look costs about ten poses, so only the likeliest few attempts get one. */
const MAX_CLOSE_LOOKS = 3;
/** A view that slides by this much moves a sprinter's finish by 0.03 s. */
const MAX_CAMERA_SHIFT_M = 0.2;
/** How far from a tap its cone may be, and how far from the picture's midpoint the shuttle's middle cone. */
const TAP_REACH_M = 0.25;
const MIDDLE_REACH_M = 0.6;
/** Athletes of 13 and over, with the pose model's error. */
const HUMAN_HEIGHT_M = { min: 1.2, max: 2.2 };
const TYPICAL_HEIGHT_M = 1.7;

const stageOf = (context: DrillContext, from: number, to: number): DrillContext => ({
  ...context,
  onProgress: (fraction) => context.onProgress(lerp(from, to, fraction)),
});

/** The course with its markers moved onto the cones, from a frame in which the runner is clear of them all. */
async function courseOnCones(
  { context: { clip }, rules, markers, course }: Scene,
  { legs: [leg] }: Attempt,
): Promise<{ course: Course; conesFound: boolean; middle?: Point }> {
  const clearSec = passingSec(leg, rules.startM + (leg.direction * rules.lengthM) / 4);
  for await (const { picture } of clip.frames(frameIndices(clip, { fromSec: clearSec }).slice(0, 1))) {
    const [first, second] = markers.map((tap) => findCone(picture, tap, TAP_REACH_M, course.pixelsPerM));
    const snapped = courseBetween([first ?? markers[0], second ?? markers[1]], rules.lengthM, clip);
    const midpoint = snapped.pixelOf({ alongM: rules.finishM, upM: 0 });
    const middle =
      rules.turns > 0 ? findCone(picture, midpoint, MIDDLE_REACH_M, course.pixelsPerM) : undefined;
    return { course: snapped, conesFound: Boolean(first && second), middle };
  }
  return { course, conesFound: false };
}

async function timeAttempt(scene: Scene, attempt: Attempt, context: DrillContext): Promise<TimedRun> {
  const { rules, survey } = scene;
  const { legs, turns, turnGapM, outcome } = attempt;
  const [first, last] = [legs[0], legs[legs.length - 1]];
  const metresOf = (share: number): number => (share * context.clip.width) / scene.course.pixelsPerM;
  const steadiness = steadinessOf(
    survey.thumbnails,
    first.from.timeSec,
    'fault' in outcome ? last.to.timeSec : outcome.finishSec,
  );
  if (metresOf(steadiness.duringRun) > MAX_CAMERA_SHIFT_M) throw refusal('camera_moved');
  const { course, conesFound, middle } = await courseOnCones(scene, attempt);
  const cameraShiftM = metresOf(Math.max(steadiness.duringRun, conesFound ? 0 : steadiness.sinceMarking));
  if (cameraShiftM > MAX_CAMERA_SHIFT_M) throw refusal('camera_moved');
  if ('fault' in outcome) throw refusal(outcome.fault);

  const sightings = await watchFinish(stageOf(context, 0, 0.6), scene.course, last, outcome.finishSec);
  const heightM = crossingOf(course, sightings, rules.finishM)?.heightM;
  if (!heightM) throw refusal('no_athlete');
  const start = await watchStart(stageOf(context, 0.6, 1), scene.course, first, heightM);
  const onset = start && onsetOf(start.travel);
  if (!onset) throw refusal('no_still_start');

  const setM = course.placeOf(start.body.hips).alongM;
  const lineM = rules.turns === 0 ? rules.finishM : middle ? course.placeOf(middle).alongM : setM;
  const crossing = crossingOf(course, sightings, lineM);
  if (!crossing) throw refusal('no_athlete');
  const timeSec = crossing.atSec - onset.startSec;
  if (timeSec < rules.humanSec.min || timeSec > rules.humanSec.max) throw refusal('implausible_time');
  return {
    timeSec: roundTo(timeSec, 2),
    startSec: roundTo(onset.startSec, 3),
    turnsSec: turns.map((turn) => roundTo(turn.timeSec, 3)),
    finishSec: roundTo(crossing.atSec, 3),
    evidence: evidenceFrom({
      scale: Math.abs(heightM / clamp(heightM, HUMAN_HEIGHT_M.min, HUMAN_HEIGHT_M.max) - 1),
      eliteBySec: rules.eliteSec - timeSec,
      cameraShiftM,
      headStartM:
        rules.turns === 0
          ? course.placeOf(start.body.hips, clamp(crossing.behindM, -1, 1)).alongM
          : Math.abs(setM - (middle ? lineM : rules.startM)),
      turnGapM,
      startSec: onset.doubtSec,
      finishSec: crossing.doubtSec,
      offLineM: rules.turns === 0 ? Math.abs(crossing.behindM) : 0,
    }),
  };
}

/** Nobody travelled along the course: says whether anyone was there at all. */
async function whyNoAttempt({ context: { clip, people }, rules, course }: Scene): Promise<Refusal> {
  const crop = cropAround(course, rules.startM, [{ topM: TYPICAL_HEIGHT_M }]);
  for await (const { picture } of clip.frames([clip.times.length >> 1])) {
    if (await bodyIn(people, picture, crop)) return refusal('finish_not_reached');
  }
  return refusal('no_athlete');
}

export async function timeRun(context: DrillContext, rules: RunRules): Promise<TimedRun> {
  const { clip, marks } = context;
  if (!marks.markers) throw new Error('A run needs two markers');
  const course = courseBetween(marks.markers, rules.lengthM, clip);
  const survey = await surveyCourse(clip, course, stageOf(context, 0, SURVEY_SHARE).onProgress);
  const scene = { context, rules, markers: marks.markers, course, survey };

  const attempts = attemptsOn(rules, pathsOf(survey.movers))
    .filter(({ outcome }, rank) => rank === 0 || !('fault' in outcome))
    .slice(0, MAX_CLOSE_LOOKS);
  let firstRefusal: Refusal | undefined;
  for (const attempt of attempts) {
    try {
      return await timeAttempt(scene, attempt, stageOf(context, firstRefusal ? 1 : SURVEY_SHARE, 1));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      firstRefusal ??= error;
    }
  }
  throw firstRefusal ?? (await whyNoAttempt(scene));
}

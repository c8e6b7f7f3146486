import { max } from 'd3-array';
import type { Evidence } from '../../evidence';

import { clamp, roundTo } from '../../maths/geometry';
import type { DrillContext } from '../types';
import { HUMAN_HEIGHT_M } from './body';
import { evidenceFrom } from './confidence';
import type { Course } from './course';
import { type Crossing, crossingOf, runnerOf, watchFinish } from './finish';
import { type Leg, passingSec } from './legs';
import { type Lines, linesIn } from './lines';

import { stageOf } from './progress';
import { refusal } from './refusals';
import { type Attempt, MAX_TURN_GAP_M, type RunRules } from './rules';
import { findStart } from './start';
import { driftDuring, driftSinceMarking } from './steadiness';
import type { Survey } from './survey';

export interface TimedRun {
  timeSec: number;
  startSec: number;
  turnsSec: number[];
  finishSec: number;
  evidence: [Evidence, ...Evidence[]];
}

export interface Scene {
  context: DrillContext;
  rules: RunRules;
  /** As tapped. The survey's places are on this course. */
  course: Course;
  survey: Survey;
}

/** A view that slides by this much moves a sprinter's finish by 0.03 s. */
const MAX_CAMERA_SHIFT_M = 0.2;
/** The finish's share of the time that a close look takes. */
const FINISH_SHARE = 0.6;
/** Set for a dash, the hips are between these distances behind the line. */
const SET_HIPS_M = { min: 0.2, max: 0.8 };

/** A drift of the view in metres of the course. Refuses one that is too large to time through. */
export function checkedShiftM({ context, course }: Scene, driftShare: number): number {
  const shiftM = (driftShare * context.clip.width) / course.pixelsPerM;
  if (shiftM > MAX_CAMERA_SHIFT_M) throw refusal('camera_moved');
  return shiftM;
}

/** One frame from halfway down the first leg, where the runner is clear of every cone. */
async function linesMidLeg({ context: { clip }, rules, course }: Scene, leg: Leg): Promise<Lines> {
  const midSec = passingSec(leg, (leg.from.alongM + leg.to.alongM) / 2) ?? leg.to.timeSec;
  const index = clip.times.findIndex((timeSec) => timeSec >= midSec);
  for await (const { picture } of clip.frames([index])) return linesIn(picture, course, rules);
  return { course, onCones: false };
}

/** With no pose at the finish, the outline's crossing stands in, at low confidence. */
function outlineCrossing(leg: Leg, lineM: number): Crossing {
  const atSec = passingSec(leg, lineM);
  if (atSec === undefined) throw refusal('finish_not_reached');
  return { atSec, doubtSec: Infinity };
}

/** How far short of its line the trunk was at the shorter turn, allowing for running beside the cones. */
function turnGapOf(
  { rules, course: tapped }: Scene,
  { course }: Lines,
  attempt: Attempt,
  behindM: number,
): number {
  const gapsM = attempt.turns.map(({ alongM, topM }, i) => {
    const reachedM = course.placeOf(tapped.pixelOf({ alongM, upM: topM / 2 }), behindM).alongM;
    return attempt.legs[i].direction > 0 ? rules.lengthM - reachedM : reachedM;
  });
  return max(gapsM) ?? 0;
}

/** How far from a fair set position the hips were. */
function offMarkOf({ turns, startM }: RunRules, { finishM }: Lines, hipsM: number): number {
  if (turns > 0) return Math.abs(hipsM - (finishM ?? startM));
  return Math.abs(startM - hipsM - clamp(startM - hipsM, SET_HIPS_M.min, SET_HIPS_M.max));
}

/** Looks closely at one attempt's two ends, and times it or says why not. */
export async function timeAttempt(scene: Scene, attempt: Attempt): Promise<TimedRun> {
  const { context, rules, survey } = scene;
  const { legs, outcome } = attempt;
  const [first, last] = [legs[0], legs[legs.length - 1]];
  const endSec = 'fault' in outcome ? last.to.timeSec : outcome.finishSec;
  const runShiftM = checkedShiftM(scene, driftDuring(survey.thumbnails, first.from.timeSec, endSec));
  const lines = await linesMidLeg(scene, first);
  const markShiftM = lines.onCones
    ? 0
    : checkedShiftM(scene, driftSinceMarking(survey.thumbnails, first.from.timeSec));
  if ('fault' in outcome) throw refusal(outcome.fault);

  const sightings = await watchFinish(
    stageOf(context, 0, FINISH_SHARE),
    scene.course,
    last,
    outcome.finishSec,
  );
  const runner = runnerOf(lines, sightings);
  const { heightM = HUMAN_HEIGHT_M.typical, behindM = 0, seemsBehindM = 0 } = runner ?? {};
  const { onset, hips, posed } = await findStart(
    stageOf(context, FINISH_SHARE, 1),
    scene.course,
    first,
    heightM,
  );
  if (!runner && !posed) throw refusal('no_athlete');

  if (!onset) throw refusal('no_still_start');
  const turnGapM = turnGapOf(scene, lines, attempt, behindM);
  if (turnGapM > MAX_TURN_GAP_M) throw refusal('short_turn');

  // With no cone on a shuttle's middle line, the athlete who straddles it shows where it is.
  const hipsM = lines.course.placeOf(hips, behindM).alongM;
  const lineM = lines.finishM ?? hipsM;
  const finish = crossingOf(lines.course, sightings, { lineM, behindM }) ?? outlineCrossing(last, lineM);
  if (finish.atSec > (context.clip.times.at(-1) ?? 0)) throw refusal('finish_not_reached');
  const timeSec = finish.atSec - onset.startSec;
  if (timeSec < rules.humanSec.min || timeSec > rules.humanSec.max) throw refusal('implausible_time');
  return {
    timeSec: roundTo(timeSec, 2),
    startSec: roundTo(onset.startSec, 3),
    turnsSec: attempt.turns.map((turn) => roundTo(turn.timeSec, 3)),
    finishSec: roundTo(finish.atSec, 3),
    evidence: evidenceFrom({
      scale: Math.abs(heightM / clamp(heightM, HUMAN_HEIGHT_M.min, HUMAN_HEIGHT_M.max) - 1),
      eliteBySec: rules.eliteSec - timeSec,
      cameraShiftM: Math.max(runShiftM, markShiftM),
      offMarkM: offMarkOf(rules, lines, hipsM),
      turnGapM,
      startSec: onset.doubtSec,
      finishSec: finish.doubtSec,
      offLineM: rules.turns === 0 ? Math.abs(seemsBehindM) : 0,
    }),
  };
}

import { least, sort, sum } from 'd3-array';
import type { Marks } from '../../contract';
import { lengthOf, sharedSec } from '../../maths/series';
import { Refusal } from '../../refusal';
import { bodyIn, HUMAN_HEIGHT_M } from '../../vision/athlete/body';
import { Watch } from '../../vision/watch';
import { refusalOfTrouble } from '../../vision/watch/troubles';
import type { DrillContext } from '../types';
import { type Attempt, attemptsOn } from './attempts';
import { evidenceOfDoubts } from './confidence';
import { courseBetween } from './course';
import { cropOver } from './finish';
import { effortOf, type Leg, legsOf, spanOfLeg } from './legs';
import { linesOn } from './lines';
import { pathsOf } from './paths';
import { refusal } from './refusals';
import { type RunRules, startLineM } from './rules';
import { insideM, type RunScene } from './scene';
import { surveyCourse } from './survey';
import { decisiveSpans, holdSpan, timeAttempt, type TimedRun } from './timeAttempt';

/** The survey's share of the time spent. */
const SURVEY_SHARE = 0.8;
/** More runs than fit in the longest clip that the app records. */
const MAX_CLOSE_LOOKS = 6;
/** Others who put in this share of the athlete's effort beside them are racing. A shorter stretch is a chain of specks. */
const RIVAL = { effort: 0.15, sec: 0.35 };
/** The survey's times are good to about this. */
const ROUGH_SEC = 0.3;

export interface TimedRuns {
  best: TimedRun;
  /** In order. */
  runs: TimedRun[];
  foundMarks: Marks;
}

/** Nobody was seen to travel along the course. Perhaps they stayed put. */
async function whyNoRun({ context: { clip, loadModel }, watch, rules, lines }: RunScene): Promise<Refusal> {
  const { typical } = HUMAN_HEIGHT_M;
  for await (const { picture } of watch.revisit([clip.times.length >> 1])) {
    for (const alongM of new Set([1, -1].map((direction) => startLineM(rules, direction)))) {
      const crop = cropOver(lines.course, alongM, typical, typical);
      if (await bodyIn(loadModel, picture, crop, 'poseFull')) return refusal('finish_not_reached');
    }
  }
  // Only the ground between the markers is watched, so markers that stand on nothing are the likelier fault.
  return refusal(lines.footing === 'nothing' ? 'marker_off_cone' : 'no_athlete');
}

/** What the survey took for the athlete's fault may have been the picture's, or the markers'. */
export function faultOf(scene: RunScene, attempt: Attempt): Refusal | undefined {
  const { fault, toSec } = attempt;
  const { course, footing, missedCone } = scene.lines;
  if (course.markers.some((marker) => insideM(scene, marker, toSec) < 0)) return refusalOfTrouble('moved');
  const cause = missedCone && footing === 'nothing' && fault !== 'no_still_start' ? 'marker_off_cone' : fault;
  const spans = [
    attempt,
    ...decisiveSpans(attempt),
    ...(cause === 'no_still_start' ? [holdSpan(attempt)] : []),
  ];
  return cause && scene.watch.log.blame(refusal(cause), spans);
}

/** A rival's path breaks wherever the two outlines merge, so its pieces count together. */
function wasRaced({ legs: [own] }: Attempt, people: Leg[][]): boolean {
  const span = spanOfLeg(own);
  const beside = people
    .flat()
    .filter((leg) => leg.path !== own.path && leg.direction === own.direction)
    .filter((leg) => sharedSec(spanOfLeg(leg), span) > RIVAL.sec);
  return sum(beside, (leg) => effortOf(leg, span)) > RIVAL.effort * effortOf(own);
}

const caught = (error: unknown): Refusal => {
  if (error instanceof Refusal) return error;
  throw error;
};

/** Times every attempt that holds up. When none does, the likeliest one's fault is the reason. */
export async function timeRuns(context: DrillContext, rules: RunRules): Promise<TimedRuns> {
  const { clip, marks, onProgress } = context;
  if (!marks.markers) throw new Error('A run needs two markers');
  const marked = courseBetween(marks.markers, rules.lengthM, clip);
  const watch = new Watch(clip, (fraction) => onProgress(SURVEY_SHARE * fraction));
  const survey = await surveyCourse(clip, watch, marked);
  const paths = pathsOf(survey.movers);

  // The cones are looked for during the run itself, while the runner is clear of them.
  const rough = attemptsOn(rules, paths.map(legsOf), clip.times[0]);
  const { fromSec = 0, toSec = 0 } = rough.find(({ fault }) => !fault) ?? rough.at(0) ?? {};
  const linesSec = (fromSec + toSec) / 2;
  const lines = linesOn(survey.groundAt(linesSec), marked, rules, clip);
  const scene: RunScene = { context, watch, rules, lines, linesSec };
  const people = paths.map((path) =>
    legsOf(path.map((mover) => ({ ...mover, alongM: lines.course.placeOf(mover.centre).alongM }))),
  );

  const runs: TimedRun[] = [];
  const failures: { attempt: Attempt; reason: Refusal }[] = [];
  const isTimed = (attempt: Attempt): boolean =>
    runs.some(({ startSec, finishSec }) => sharedSec(attempt, { fromSec: startSec, toSec: finishSec }) > 0);
  let closeLooks = 0;
  for (const attempt of attemptsOn(rules, people, clip.times[0])) {
    if (isTimed(attempt) || (!attempt.fault && ++closeLooks > MAX_CLOSE_LOOKS)) continue;
    const outcome =
      faultOf(scene, attempt) ?? (await timeAttempt(scene, attempt, wasRaced(attempt, people)).catch(caught));
    if (outcome instanceof Refusal) failures.push({ attempt, reason: outcome });
    else runs.push(outcome);
    onProgress(1 - (1 - SURVEY_SHARE) / (1 + closeLooks));
  }

  const best = least(runs, ({ timeSec }) => timeSec);
  if (!best) {
    const failure = failures.find(({ reason }) => reason.code !== 'no_athlete');
    if (!failure) throw watch.log.blame(await whyNoRun(scene));
    const { attempt, reason } = failure;
    // Someone who is on their way as the clip opens had no start, whoever ran beside them.
    const hadRival = attempt.fromSec > clip.times[0] + ROUGH_SEC && wasRaced(attempt, people);
    throw hadRival ? watch.log.blame(refusal('not_alone'), [attempt]) : reason;
  }
  const lostRun = failures.some(
    ({ attempt }) =>
      !isTimed(attempt) &&
      attempt.legs.length > rules.turns &&
      lengthOf(attempt) > rules.humanSec.min - ROUGH_SEC &&
      lengthOf(attempt) < best.timeSec + ROUGH_SEC &&
      watch.log.evidenceAt(decisiveSpans(attempt)).length > 0,
  );
  best.evidence.push(...evidenceOfDoubts({ lostRun }));
  onProgress(1);
  return {
    best,
    runs: sort(runs, ({ startSec }) => startSec),
    foundMarks: { markers: lines.course.markers },
  };
}

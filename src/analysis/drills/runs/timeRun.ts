import { Refusal } from '../../refusal';
import type { DrillContext } from '../types';
import { bodyIn, cropAround, HUMAN_HEIGHT_M } from './body';
import { courseBetween } from './course';
import { pathsOf } from './paths';
import { stageOf } from './progress';
import { refusal } from './refusals';
import { attemptsOn, type RunRules } from './rules';
import { driftDuring } from './steadiness';
import { surveyCourse } from './survey';
import { checkedShiftM, type Scene, timeAttempt, type TimedRun } from './timeAttempt';

/** The survey's share of the time spent. */
const SURVEY_SHARE = 0.6;
/** A close look costs about ten poses, so only the likeliest few attempts get one. */
const MAX_CLOSE_LOOKS = 3;

/** Nobody was seen to travel along the course. Perhaps the phone was not still, or they stayed put. */
async function whyNoRun(scene: Scene): Promise<Refusal> {
  const { clip, people } = scene.context;
  const middle = clip.times.length >> 1;
  checkedShiftM(scene, driftDuring(scene.survey.thumbnails, -Infinity, clip.times[middle]));
  const crop = cropAround(scene.course, scene.rules.startM, [{ topM: HUMAN_HEIGHT_M.typical }]);
  for await (const { picture } of clip.frames([middle])) {
    if (await bodyIn(people, picture, crop)) return refusal('finish_not_reached');
    const [someone] = await people.find(picture);
    if (someone && (await bodyIn(people, picture, someone.crop))) return refusal('not_at_start');
  }
  return refusal('no_athlete');
}

/** Times the likeliest attempt that holds up. When none does, the likeliest one's fault is the reason. */
export async function timeRun(context: DrillContext, rules: RunRules): Promise<TimedRun> {
  const { clip, marks } = context;
  if (!marks.markers) throw new Error('A run needs two markers');
  const course = courseBetween(marks.markers, rules.lengthM, clip);
  // The model is fetched and compiled while the survey waits on the decoder.
  const [survey] = await Promise.all([
    surveyCourse(stageOf(context, 0, SURVEY_SHARE), course),
    context.loadModel('poseFull'),
  ]);
  const attempts = attemptsOn(rules, pathsOf(survey.movers), clip.times[0])
    .filter(({ outcome }, rank) => rank === 0 || !('fault' in outcome))
    .slice(0, MAX_CLOSE_LOOKS);

  const refusals: Refusal[] = [];
  for (const attempt of attempts) {
    const stage = stageOf(context, refusals.length === 0 ? SURVEY_SHARE : 1, 1);
    try {
      return await timeAttempt({ context: stage, rules, course, survey }, attempt);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.push(error);
    }
  }
  throw (
    refusals.find(({ code }) => code !== 'no_athlete') ?? (await whyNoRun({ context, rules, course, survey }))
  );
}

import { during, nearestInTime, type Span, spanAround, usualGapSec } from '../../maths/series';
import { Recent } from '../../vision/recent';
import type { Watch } from '../../vision/watch';
import type { DrillContext } from '../types';
import { type JumpArc, ArcFinder } from './arcs';
import { type Company, companyAt, rivalryOf } from './company';
import { examine, type Jump, type MissedJump } from './examine';
import { type Motion, MotionScan } from './motion';
import type { Still } from './stance';

/** Faster frames add cost and little else, since contact is timed between frames. */
const MAX_HZ = 60;
/** To each side of an apex: half of the longest flight, and time to see the feet planted. */
const REACH_SEC = 0.7;
/** The pass goes on for this many frames, a little over one run of a model, while an arc is examined. */
const FRAMES_MEANWHILE = 24;
/** Someone who stands out this much more than the jumper is the athlete, and the jumper a bystander. */
const BYSTANDER_RIVALRY = 1.3;

/** Everything in a clip that moved like a jump. */
export interface JumpSurvey {
  /** By whoever stands out most. */
  own: Jump[];
  /** By someone who stands out a little less than another person. */
  doubtful: Jump[];
  missed: (MissedJump & Span)[];
  motion: Motion;
}

/** Watches the clip once, and examines each arc as soon as its landing has gone by. */
export async function surveyJumps({ clip, loadModel }: DrillContext, watch: Watch): Promise<JumpSurvey> {
  const motion = new MotionScan(clip);
  const arcs = new ArcFinder(motion, clip);
  const longestHoldSec =
    2 * REACH_SEC + FRAMES_MEANWHILE * Math.max(1 / MAX_HZ, usualGapSec(clip.times) ?? 0);
  const recent = new Recent<Still>(2 * REACH_SEC, MAX_HZ);
  /** Those under way or waiting, oldest first. */
  const visits: (Span & { done: Promise<void> })[] = [];
  const survey: JumpSurvey = { own: [], doubtful: [], missed: [], motion };
  let athlete: Company | undefined;
  /** The athlete's last jump whose stances were seen, and not borrowed. */
  let posed: Jump | undefined;

  async function visit(arc: JumpArc, span: Span, stills: Still[]): Promise<void> {
    const top = nearestInTime(stills, arc.apexSec);
    const company = top && (await companyAt(loadModel, arc, top, athlete));
    if (!top || !company) return;
    const leap = { arc, stills, top, apex: company.jumper, loadModel };
    const found = await examine(leap, posed);
    if (!found) return;
    const rivalry = rivalryOf(company, clip);
    if (rivalry > BYSTANDER_RIVALRY) survey.missed.push({ miss: 'bystander', ...span });
    else if ('miss' in found) survey.missed.push({ ...found, ...span });
    else if (rivalry > 1) survey.doubtful.push(found);
    else {
      survey.own.push(found);
      athlete = company;
      if (found.stances !== posed?.stances) posed = found;
    }
  }

  /** One at a time and in order, since each may borrow from the last. */
  function queueVisit(arc: JumpArc): void {
    const span = spanAround(arc.apexSec, REACH_SEC);
    const stills = watch.log.withoutRepeats(during(recent.kept, span));
    const done = (visits.at(-1)?.done ?? Promise.resolve()).then(() => visit(arc, span, stills));
    // One that fails stays in the queue, and so is awaited in its turn.
    done.then(
      () => visits.shift(),
      () => undefined,
    );
    visits.push({ ...span, done });
  }

  for await (const { timeSec, picture, inView } of watch.frames(MAX_HZ)) {
    motion.add({ timeSec, picture });
    arcs.until(timeSec - REACH_SEC).forEach(queueVisit);
    await visits.findLast(({ fromSec }) => timeSec - fromSec > longestHoldSec)?.done;
    const keep = (spare?: Still): Still => ({ timeSec, inView, picture: picture.copy(spare?.picture) });
    recent.add(timeSec, keep, visits.at(0)?.fromSec);
  }
  arcs.until(Infinity).forEach(queueVisit);
  await visits.at(-1)?.done;
  return survey;
}

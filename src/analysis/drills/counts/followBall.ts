import { frameIndices } from '../../frames/select';
import { during, lengthOf, type Span } from '../../maths/series';
import { Refusal } from '../../refusal';
import { outlineOf, type Stance } from '../../vision/athlete/track';
import { Watch } from '../../vision/watch';
import type { PictureLog } from '../../vision/watch/pictureLog';
import { refusalOfTrouble } from '../../vision/watch/troubles';
import type { DrillContext } from '../types';
import { movingOn } from './ball/path';
import { BallTracker, HISTORY_SEC } from './ball/tracker';
import { type ReachFinder, reachFinder } from './reach';
import { Scout } from './scout';
import { type BallFix, type Moment, traceOf } from './trace';

/** What both drills are counted from. */
export interface Play extends Span {
  trace: Moment[];
  /** Of any second ball that was in play. */
  otherTrace: Moment[];
  stances: readonly Stance[];
  /** Of the frame, in upright pixels. */
  frameHeight: number;
  log: Pick<PictureLog, 'troubles' | 'evidenceAt'>;
  reachAt: ReachFinder;
}

/** Six frames a bounce at the fastest dribbling. */
const TRACKING_HZ = 30;
/** A trouble that fills less of the clip is not why nothing was found in it. */
const BLAMED_SHARE = 0.25;

/** A refusal for finding nothing, unless the picture is the true cause. */
export function nothingFound(play: Pick<Play, 'log' | keyof Span>, code: string, reason: string): Refusal {
  const trouble = play.log.troubles().find((one) => lengthOf(one) >= BLAMED_SHARE * lengthOf(play));
  return trouble ? refusalOfTrouble(trouble.kind) : new Refusal(code, reason);
}

/** While the view is blocked the path settles on the scenery, so only what moves as a ball does is believed. */
export function believable(fixes: BallFix[], log: Pick<PictureLog, 'troubles'>): BallFix[] {
  const blocked = log.troubles().filter(({ kind }) => kind === 'blocked');
  const doubtful = new Set(blocked.flatMap((spell) => during(fixes, spell)));
  const moving = new Set(movingOn(fixes));
  return fixes.filter((fix) => moving.has(fix) || !doubtful.has(fix));
}

export async function followBall(context: DrillContext): Promise<Play> {
  const { clip, loadModel, onProgress } = context;
  const watch = new Watch(clip, onProgress);
  const { log } = watch;
  const scout = new Scout(loadModel);
  let tracker = new BallTracker(log);
  for await (const frame of watch.frames(TRACKING_HZ)) {
    const seen = await scout.visit(frame, tracker);
    const { stance } = scout;
    if (!stance) continue;
    if (scout.sinceSec === frame.timeSec) {
      // The seconds so far were spent searching, or watching someone else.
      tracker = new BallTracker(log);
      const missed = { fromSec: frame.timeSec - HISTORY_SEC, toSec: frame.timeSec, maxHz: TRACKING_HZ };
      for await (const { timeSec, picture } of watch.revisit(frameIndices(clip, missed).slice(0, -1))) {
        tracker.add(timeSec, picture, stance);
      }
    }
    watch.focus = { ...outlineOf(stance), x: stance.x - stance.height / 2, width: stance.height };
    tracker.add(frame.timeSec, frame.picture, stance, seen);
  }
  tracker.settle();
  await scout.finishPose();

  const { stances } = scout;
  const watched = { log, fromSec: clip.times[0], toSec: clip.times[clip.times.length - 1] };
  if (stances.length === 0) {
    throw nothingFound(
      watched,
      'no_athlete',
      'No athlete was found. Stand where the camera sees you from head to feet.',
    );
  }
  const [fixes, otherFixes] = [tracker.fixes, tracker.otherFixes].map((some) =>
    believable(log.withoutRepeats(some), log),
  );
  if (fixes.length === 0) {
    throw nothingFound(
      watched,
      'no_ball',
      'No ball was found. Move closer, in good light, and keep the ball in the picture.',
    );
  }
  return {
    ...watched,
    trace: traceOf(fixes, stances),
    otherTrace: traceOf(otherFixes, stances),
    stances,
    frameHeight: clip.height,
    reachAt: reachFinder(context, watch, stances, fixes),
  };
}

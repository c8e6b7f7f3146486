import { Refusal } from '../../refusal';
import type { DrillContext } from '../types';
import { type Stance, withSteadyHeight } from './athlete';
import { trackBall } from './ball/trackBall';
import { survey } from './survey';
import { type Moment, traceOf } from './trace';

/** What both drills are counted from. */
export interface Play {
  trace: Moment[];
  stances: Stance[];
  /** Of the frame, in upright pixels. */
  frameHeight: number;
  startSec: number;
  endSec: number;
}

/** Of the time that the two passes take. */
const SURVEY_SHARE = 0.5;
/** One sighting may be anything round. */
const MIN_SIGHTINGS = 2;

export async function followBall(context: DrillContext): Promise<Play> {
  const { clip, onProgress } = context;
  const surveyed = await survey({ ...context, onProgress: (done) => onProgress(SURVEY_SHARE * done) });
  if (surveyed.stances.length === 0) {
    throw new Refusal(
      'no_athlete',
      'No athlete was found. Stand where the camera sees you from head to feet.',
    );
  }
  const stances = withSteadyHeight(surveyed.stances);
  const tracking = {
    ...context,
    onProgress: (done: number) => onProgress(SURVEY_SHARE + (1 - SURVEY_SHARE) * done),
  };
  const fixes =
    surveyed.sightings.length < MIN_SIGHTINGS ? [] : await trackBall(tracking, stances, surveyed.sightings);
  if (fixes.length === 0) {
    throw new Refusal(
      'no_ball',
      'No ball was found. Move closer, in good light, and keep the ball in the picture.',
    );
  }
  const [startSec, endSec] = [clip.times[0], clip.times[clip.times.length - 1]];
  return { trace: traceOf(fixes, stances), stances, frameHeight: clip.height, startSec, endSec };
}

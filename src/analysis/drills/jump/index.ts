import { greatest } from 'd3-array';
import { jumpHeightIn } from '@/lib/jumpHeight';
import { type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { usualGapSec } from '../../maths/series';
import { Watch } from '../../vision/watch';
import type { Drill } from '../types';
import { explainNoJump } from './company';
import { flightSecOf } from './examine';
import { appraise } from './margin';
import { refusalFor } from './refusals';
import { surveyJumps } from './survey';
import { doubtsOfBest, troublesHidingAny } from './unseen';

/** With frames any further apart, a flight has too few to show as an arc. */
const MAX_FRAME_GAP_SEC = 1 / 12;

const CLEAR_JUMP: Evidence = {
  confidence: 'high',
  finding: 'Your feet were clearly seen leaving and meeting the floor.',
};
const UNSURE_WHO: Evidence = {
  confidence: 'low',
  finding: 'Someone else stood out more than the person who jumped.',
  advice: 'Stand in the middle of the picture, with other people out of view.',
};

export const measureJump: Drill<'vertical_jump'> = async (context) => {
  const { clip, loadModel, onProgress } = context;
  if ((usualGapSec(clip.times) ?? 0) > MAX_FRAME_GAP_SEC) throw refusalFor(['too_few_frames']);
  const watch = new Watch(clip, onProgress);
  const { log } = watch;
  const survey = await surveyJumps(context, watch);
  const { own, doubtful, missed } = survey;
  const jumps = own.length > 0 ? own : doubtful;
  const best = greatest(jumps, flightSecOf);
  if (!best) {
    const misses = missed.map(({ miss }) => miss);
    if (misses.length > 0) throw log.blame(refusalFor(misses), missed);
    const miss = await explainNoJump(loadModel, clip, watch);
    // A stall can hide a jump, but not a person from frames all through the clip.
    const troubles = troublesHidingAny(survey.motion, log).filter(
      ({ kind }) => miss === 'no_jump' || kind !== 'stalled',
    );
    throw log.blame(refusalFor([miss]), troubles);
  }

  const { margin, doubts } = appraise(best);
  const findings = {
    margin,
    jumps: jumps.map(({ takeoffSec, landingSec }) => ({
      takeoffSec: roundTo(takeoffSec, 3),
      landingSec: roundTo(landingSec, 3),
    })),
    highlightSec: roundTo((best.takeoffSec + best.landingSec) / 2, 3),
  };
  return measured<'vertical_jump'>(jumpHeightIn(flightSecOf(best)), findings, [
    CLEAR_JUMP,
    ...doubtsOfBest(best, jumps, survey, log),
    ...(own.length > 0 ? [] : [UNSURE_WHO]),
    ...doubts,
  ]);
};

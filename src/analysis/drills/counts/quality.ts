import { mean, median, pairs } from 'd3-array';
import type { Confidence } from '../../contract';
import type { Evidence } from '../../evidence';
import { stanceAt } from './athlete';
import type { Play } from './followBall';

/** In frames a second. A quick bounce needs four frames to show. */
const FRAME_RATE = { high: 18, medium: 13 };
/** The share of events at which the feet were out of the picture, so that the floor was a guess. */
const FEET_UNSEEN = { high: 0.25, medium: 0.5 };
/** In body heights: soles this far past the frame's edge are still placed well. */
const FEET_MARGIN = 0.03;

/** Grades a fault by the most that each level allows. */
export const gradeOf = (amount: number, most: { high: number; medium: number }): Confidence =>
  amount <= most.high ? 'high' : amount <= most.medium ? 'medium' : 'low';

/** A piece of evidence with nothing to improve carries no advice. */
export const evidenceOf = (confidence: Confidence, finding: string, advice: string): Evidence =>
  confidence === 'high' ? { confidence, finding } : { confidence, finding, advice };

/** What the filming itself says about a count made of these events. */
export function filmingEvidence({ trace, stances, frameHeight }: Play, eventsSec: number[]): Evidence[] {
  const gapsSec = pairs(trace, (a, b) => b.timeSec - a.timeSec);
  const usualGapSec = median(gapsSec) ?? Infinity;
  // Video converted between rates mixes short and long gaps; longer ones still are the ball being hidden.
  const frameSec = mean(gapsSec.filter((gapSec) => gapSec < 2.5 * usualGapSec)) ?? Infinity;
  const feetUnseen = mean(eventsSec, (timeSec) => {
    const stance = stanceAt(stances, timeSec);
    return stance && stance.floorY <= frameHeight + FEET_MARGIN * stance.height ? 0 : 1;
  });
  return [
    evidenceOf(
      gradeOf(feetUnseen ?? 0, FEET_UNSEEN),
      'Your feet were out of the picture, so the floor was hard to place.',
      'Move the phone back until it sees the floor around your feet.',
    ),
    evidenceOf(
      gradeOf(frameSec, { high: 1 / FRAME_RATE.high, medium: 1 / FRAME_RATE.medium }),
      'The video has too few frames a second to follow a quick ball.',
      'Film in brighter light.',
    ),
  ];
}

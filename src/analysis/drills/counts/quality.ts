import { mean, median, pairs } from 'd3-array';
import type { WeakestEvidence } from '../../contract';
import { doubtAbout, type Evidence } from '../../evidence';
import { type Span, valueAt } from '../../maths/series';
import { evidenceOfTrouble } from '../../vision/watch/troubles';
import type { Play } from './followBall';

/** In frames a second. A quick bounce needs four frames to show. */
const FRAME_RATE = { high: 18, medium: 13 };
/** The share of events at which the feet were out of the picture, so that the floor was a guess. */
const FEET_UNSEEN = { high: 0.25, medium: 0.5 };
/** In body heights: soles this far past the frame's edge are still placed well. */
const FEET_MARGIN = 0.03;
/** One more touch or bounce would come within this of the first or the last that was counted. */
const NEXT_EVENT_SEC = 1;
/** How far a count may be out, as a share of it: what each confidence promises. */
export const COUNT_ERROR = { high: 0, medium: 0.1 };

/** The words for a ball that went unseen: the picture's trouble at the time, if it had one. */
export function wordsForLoss({ log }: Play, losses: Span[]): Required<WeakestEvidence> {
  const [trouble] = losses.flatMap((loss) => log.troubles(loss));
  const {
    finding = 'The ball went out of sight, so some of the drill was not seen.',
    advice = 'Face the camera, and keep the ball in the picture.',
  } = trouble ? evidenceOfTrouble(trouble.kind, 'low') : {};
  return { finding, advice };
}

/** What the filming itself says about a count made of these events. */
export function filmingEvidence({ trace, stances, frameHeight, log }: Play, eventsSec: number[]): Evidence[] {
  const gapsSec = pairs(trace, (a, b) => b.timeSec - a.timeSec);
  const usualGapSec = median(gapsSec) ?? Infinity;
  // Video converted between rates mixes short and long gaps; longer ones still are the ball being hidden.
  const frameSec = mean(gapsSec.filter((gapSec) => gapSec < 2.5 * usualGapSec)) ?? Infinity;
  const feetUnseen = mean(eventsSec, (timeSec) =>
    Number(valueAt(stances, timeSec, ({ floorY, height }) => floorY - FEET_MARGIN * height) > frameHeight),
  );
  const counted = {
    fromSec: eventsSec[0] - NEXT_EVENT_SEC,
    toSec: eventsSec[eventsSec.length - 1] + NEXT_EVENT_SEC,
  };
  return [
    // What a trouble hid is weighed by the drill. It may also have bent what was seen.
    ...log.evidenceAt([counted]).map((piece): Evidence => ({ ...piece, confidence: 'medium' })),
    ...doubtAbout(feetUnseen ?? 0, FEET_UNSEEN, {
      finding: 'Your feet were out of the picture, so the floor was hard to place.',
      advice: 'Move the phone back until it sees the floor around your feet.',
    }),
    ...doubtAbout(
      frameSec,
      { high: 1 / FRAME_RATE.high, medium: 1 / FRAME_RATE.medium },
      {
        finding: 'The video has too few frames a second to follow a quick ball.',
        advice: 'Film in brighter light.',
      },
    ),
  ];
}

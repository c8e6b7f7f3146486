import { bisectLeft, median, pairs, sum } from 'd3-array';
import type { Measurement } from '../../contract';
import { type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import { floorBounces } from './bounces';
import { underControl } from './control';
import type { Play } from './followBall';
import { evidenceOf, filmingEvidence, gradeOf } from './quality';

/** The ball is hidden for less than this behind the back, with no bounce missed. */
const USUAL_HIDING_SEC = 0.4;
/** A loss this near a dribble happened in play, and not while walking to the phone. */
const IN_PLAY_SEC = 0.8;
/** A longer loss is more likely a break than unseen dribbling, but either way it is a doubt. */
const MAX_DOUBT_SEC = 10;
/** An easy dribble, for a clip with too few to tell. */
const USUAL_SPACING_SEC = 0.6;
/** Bounces that may have been missed, as a share of those counted. */
const MISSED = { high: 0.03, medium: 0.12 };
/** The share of bounces seen from one side only. */
const HALF_SEEN = { high: 0.15, medium: 0.4 };
/** With fewer, a stray bounce or a slip of the tracker is most of the result. */
const MIN_SURE_COUNT = 3;

function lossEvidence({ trace, startSec, endSec }: Play, eventsSec: number[]): Evidence {
  const seenSec = [startSec, ...trace.map(({ timeSec }) => timeSec), endSec];
  const lostSec = sum(pairs(seenSec), ([from, to]) => {
    const isInPlay = eventsSec[bisectLeft(eventsSec, from - IN_PLAY_SEC)] <= to + IN_PLAY_SEC;
    return isInPlay && to - from > USUAL_HIDING_SEC ? Math.min(to - from, MAX_DOUBT_SEC) : 0;
  });
  const spacingSec = median(pairs(eventsSec, (a, b) => b - a)) ?? USUAL_SPACING_SEC;
  const confidence = gradeOf(lostSec / spacingSec / eventsSec.length / 2, MISSED);
  return evidenceOf(
    confidence,
    confidence === 'high'
      ? 'The ball was followed from bounce to bounce.'
      : `The ball was out of sight for ${lostSec.toFixed(1)} s, and nothing was counted then.`,
    'Face the camera, and keep the ball in the picture.',
  );
}

export function countDribbles(play: Play): Measurement<'freestyle_dribble'> {
  const dribbles = underControl(floorBounces(play.trace), play.trace);
  if (dribbles.length === 0) {
    throw new Refusal('no_dribbles', 'No dribbles were found. Keep the ball and the floor in the picture.');
  }
  const eventsSec = dribbles.map(({ timeSec }) => roundTo(timeSec, 3));
  const halfSeen = dribbles.filter(({ seen }) => !seen).length;
  return measured<'freestyle_dribble'>(
    dribbles.length,
    { eventsSec, highlightSec: eventsSec[eventsSec.length >> 1] },
    [
      lossEvidence(play, eventsSec),
      evidenceOf(
        gradeOf(halfSeen / dribbles.length, HALF_SEEN),
        'Some bounces were partly hidden behind you.',
        'Face the camera, so that it sees the ball meet the floor.',
      ),
      ...filmingEvidence(play, eventsSec),
      evidenceOf(
        dribbles.length < MIN_SURE_COUNT ? 'low' : 'high',
        'Only a bounce or two was found.',
        'Dribble for longer, with the ball and the floor in the picture.',
      ),
    ],
  );
}

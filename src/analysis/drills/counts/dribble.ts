import { pairs, sum } from 'd3-array';
import type { Measurement } from '../../contract';
import { doubtAbout, type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { during, lengthOf, type Span, usualGapSec } from '../../maths/series';
import { Refusal } from '../../refusal';
import { floorBounces } from './bounces';
import { contactsOf } from './contacts';
import { underControl } from './control';
import { nothingFound, type Play } from './followBall';
import { drillEvidence, MIN_DRILL } from './hands';
import { COUNT_ERROR, filmingEvidence, wordsForLoss } from './quality';
import { judged } from './streaks';

/** A ball that is unseen for less than this cannot have gone to the floor and back. */
const MIN_HIDING_SEC = 0.2;
/** A loss this near a dribble happened in play, and not while walking to the phone. */
const IN_PLAY_SEC = 0.8;
/** A longer loss is more likely a break than unseen dribbling, but either way it is a doubt. */
const MAX_DOUBT_SEC = 10;
/** An easy dribble, for a clip with too few to tell. */
const USUAL_SPACING_SEC = 0.6;
/** A dribbler's quickest bounce takes this share of the usual time. */
const QUICKEST = 0.75;
/** The share of bounces seen from one side only. */
const HALF_SEEN = { high: 0.15, medium: 0.5 };

/** The stretches between dribbles in which the ball went unseen, with how many more could have come in each. */
function lossesIn(play: Play, eventsSec: number[]): (Span & { missed: number })[] {
  const spacingSec = usualGapSec(eventsSec) ?? USUAL_SPACING_SEC;
  const sure = play.trace.filter(({ odds }) => odds > 0);
  const between = pairs([play.fromSec, ...eventsSec, play.toSec], (fromSec, toSec) => ({ fromSec, toSec }));
  return between.flatMap((span, index) => {
    const [isFirst, isLast] = [index === 0, index === between.length - 1];
    const seenSec = [span.fromSec, ...during(sure, span).map(({ timeSec }) => timeSec), span.toSec];
    const gaps = pairs(seenSec, (fromSec, toSec) => ({ fromSec, toSec })).filter(
      (gap) =>
        lengthOf(gap) > MIN_HIDING_SEC &&
        !(isFirst && span.toSec - gap.toSec > IN_PLAY_SEC) &&
        !(isLast && gap.fromSec - span.fromSec > IN_PLAY_SEC),
    );
    const room = Math.floor(lengthOf(span) / (QUICKEST * spacingSec)) - (isFirst || isLast ? 0 : 1);
    const missed = Math.min(room, Math.ceil(Math.min(sum(gaps, lengthOf), MAX_DOUBT_SEC) / spacingSec));
    return missed > 0 ? [{ ...span, missed }] : [];
  });
}

/** Throws if two balls were being dribbled. */
function otherBallEvidence({ otherTrace }: Play, count: number): Evidence[] {
  const others = floorBounces(otherTrace).filter(({ seen }) => seen).length;
  if (others < MIN_DRILL) return [];
  if (others >= count / 3) {
    throw new Refusal(
      'two_balls',
      'Two balls were being bounced, and only one can be counted. Dribble one ball at a time.',
    );
  }
  return doubtAbout(others / count, COUNT_ERROR, {
    finding: 'A second ball was bouncing near you.',
    advice: 'Dribble one ball, away from other players.',
  });
}

export async function countDribbles(play: Play): Promise<Measurement<'freestyle_dribble'>> {
  const dribbles = underControl(floorBounces(play.trace), play.trace);
  const count = dribbles.length;
  const ofDrill = [
    ...otherBallEvidence(play, count),
    ...(await drillEvidence('dribbling', play, dribbles, judged(contactsOf(play.trace, play), play))),
  ];
  if (count === 0)
    throw nothingFound(
      play,
      'no_dribbles',
      'No dribbles were found. Keep the ball and the floor in the picture.',
    );
  const eventsSec = dribbles.map(({ timeSec }) => roundTo(timeSec, 3));
  const losses = lossesIn(play, eventsSec);
  return measured<'freestyle_dribble'>(count, { eventsSec, highlightSec: eventsSec[count >> 1] }, [
    { confidence: 'high', finding: 'The ball was followed from bounce to bounce.' },
    ...doubtAbout(sum(losses, ({ missed }) => missed) / count, COUNT_ERROR, wordsForLoss(play, losses)),
    ...filmingEvidence(play, eventsSec),
    ...ofDrill,
    ...doubtAbout(dribbles.filter(({ seen }) => !seen).length / count, HALF_SEEN, {
      finding: 'Some bounces were partly hidden behind you.',
      advice: 'Face the camera, so that it sees the ball meet the floor.',
    }),
    // With fewer, a stray bounce or a slip of the tracker is most of the result.
    ...doubtAbout(
      MIN_DRILL - count,
      { high: 0, medium: 0 },
      {
        finding: 'Only a bounce or two was found.',
        advice: 'Dribble for longer, with the ball and the floor in the picture.',
      },
    ),
  ]);
}

// Whether the hoop that was watched is the real one, and filmed as guided.
import { median, quantile } from 'd3-array';
import type { WeakestEvidence } from '../../contract';
import { doubtAbout, type Evidence } from '../../evidence';
import type { Size } from '../../frames/types';
import { fitPolynomial } from '../../maths/fit';
import { lengthOf, spanOf } from '../../maths/series';
import { Refusal } from '../../refusal';
import { refusalOfTrouble } from '../../vision/watch/troubles';
import { isThrown } from './approach';
import { type Arc, lastOf } from './arcs';
import { BALL_WIDTH, GRAVITY, isCloseUp, RIM_WIDTH_M } from './hoop';
import type { Rim } from './rim';
import type { Session } from './watchShots';

/** Under this many pixels to a rim, the ball is under 10 across and the net is a smudge. */
const SMALL_RIM_PIXELS = 18;
/** Seconds between sightings of the ball. Past the first, a swish can pass the net unseen; past the second, a shot. */
const UNSEEN_SEC = { high: 1 / 19, medium: 1 / 14 };
/** At a true rim, blur makes a ball look this much wider, and a view from below makes its fall this much slower. */
const USUAL = { width: 1.15 * BALL_WIDTH, gravity: 0.85 * GRAVITY };
/** The end of a flight, where the ball is about as far from the camera as the hoop is. */
const ARRIVING_SEC = 0.5;
/** Perspective alone does not put both the ball's size and its fall out by these ratios. */
const SCALE = { least: 1 / 1.5, most: 1.8 };
/** In rim widths: a child's size 3, the smallest basketball made. */
const SMALLEST_BALL = 0.178 / RIM_WIDTH_M;

/** A far ball is lost in the grain of a picture that is brightened this much, sooner than an athlete is. */
const DUSK_GAIN = 2.2;

const MARK_AGAIN = 'Check the marks: tap the two ends of the rim itself, and not the backboard.';
const TOO_CLOSE = {
  finding: 'The phone was too close under the hoop to see each whole shot.',
  advice: 'Move it back until there is plenty of space above the backboard, and mark only the rim.',
};

const arrivalOf = (approach: Arc): Arc =>
  approach.filter(({ timeSec }) => timeSec >= lastOf(approach).timeSec - ARRIVING_SEC);

function gravityIn(flight: Arc): number | undefined {
  const fall = fitPolynomial(
    flight.map(({ timeSec, y }) => ({ x: timeSec, y })),
    2,
  );
  return fall && 2 * fall.coefficients[2];
}

/** A ball's width and its fall are both rulers. Either may mislead, so both must disagree with the rim, unless no ball is so small. */
function isOutOfScale(approaches: readonly Arc[]): boolean {
  const arrivals = approaches.map(arrivalOf);
  // The edge of the frame or the board can only take from a ball's width.
  const bySize = (quantile(arrivals.flat(), 0.75, ({ width }) => width) ?? USUAL.width) / USUAL.width;
  const byFall = (median(arrivals, gravityIn) ?? USUAL.gravity) / USUAL.gravity;
  if (bySize * USUAL.width < SMALLEST_BALL) return true;
  return Math.min(bySize, byFall) > SCALE.most || Math.max(bySize, byFall) < SCALE.least;
}

const refusalOf = (code: string, { finding, advice }: Required<WeakestEvidence>): Refusal =>
  new Refusal(code, `${finding} ${advice}`);

/** Throws when nothing can be counted, with the likeliest cause. */
export function checkSetup(rim: Rim, frame: Size, { shots, approaches, log }: Session): void {
  if (!rim.isSeen && !approaches.some(isThrown)) {
    throw refusalOf('no_hoop', {
      finding: 'No hoop was found at the marks, and no shot at them.',
      advice: MARK_AGAIN,
    });
  }
  if (shots.length > 0) return;
  if (isCloseUp(rim, frame)) throw refusalOf('too_close', TOO_CLOSE);
  const isDusk = (median(log.frames, ({ correction }) => correction.gain) ?? 1) > DUSK_GAIN;
  throw log.blame(isDusk ? refusalOfTrouble('dark') : new Refusal('no_shots', 'No shots detected'));
}

export function evidenceOfSetup(rim: Rim, frame: Size, { shots, approaches }: Session): Evidence[] {
  const lowIf = (holds: boolean, words: WeakestEvidence): Evidence[] =>
    holds ? [{ confidence: 'low', ...words }] : [];
  // Only a net holds a ball back and swings after it, so a clear make shows a hoop too faint to see.
  const isThere = rim.isSeen || shots.some(({ made, unclear }) => made && !unclear);
  const gapSec = median(approaches, (arc) => lengthOf(spanOf(arc)) / (arc.length - 1)) ?? 0;
  return [
    ...lowIf(isCloseUp(rim, frame), TOO_CLOSE),
    ...lowIf(!isThere || rim.isDisputed, {
      finding: 'The rim could not be made out at the marks.',
      advice: MARK_AGAIN,
    }),
    ...lowIf(isOutOfScale(approaches), {
      finding: 'The marked rim is the wrong size for the ball and its fall.',
      advice: MARK_AGAIN,
    }),
    ...doubtAbout(
      SMALL_RIM_PIXELS / rim.width,
      { high: 1, medium: Infinity },
      {
        finding: 'The hoop was very small in the picture.',
        advice: 'Move the phone closer to the hoop.',
      },
    ),
    ...doubtAbout(gapSec, UNSEEN_SEC, {
      finding: 'The video was too dim or choppy to follow the ball closely.',
      advice: 'Film in brighter light.',
    }),
  ];
}

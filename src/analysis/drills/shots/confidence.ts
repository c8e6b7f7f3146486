import { pluralise } from '@/lib/pluralise';
import type { Confidence } from '../../contract';
import type { Evidence } from '../../evidence';
import type { Filming } from './watchShots';

/** Up to one doubtful shot in ten moves a percentage by less than a day's form does. */
const TOLERABLE_SHARE = 0.1;
/** Under this many pixels to a rim, the ball is under 10 across and the net is a smudge. */
const SMALL_RIM_PIXELS = 18;
/** Seconds between sightings of the ball. Past the first, a swish can pass the net unseen; past the second, a shot. */
const UNSEEN_SEC = { noticeable: 1 / 19, large: 1 / 14 };
/** In rim widths. A propped phone creeps by less than the first; past the second it was held or knocked. */
const DRIFT = { noticeable: 0.75, large: 2 };
/** Walking to and from the phone hides the hoop for less than the first; the second can hide several shots. */
const BLIND_SEC = { noticeable: 10, large: 25 };

const byShare = (doubtful: number, attempts: number): Confidence =>
  doubtful === 0 ? 'high' : doubtful <= TOLERABLE_SHARE * attempts ? 'medium' : 'low';

const bySize = (value: number, { noticeable, large }: typeof DRIFT): Confidence =>
  value > large ? 'low' : value > noticeable ? 'medium' : 'high';

export function verdictEvidence(unclear: number, attempts: number): Evidence {
  if (unclear === 0) return { confidence: 'high', finding: 'Every shot was a clear make or a clear miss.' };
  return {
    confidence: byShare(unclear, attempts),
    finding: `${unclear} of ${pluralise(attempts, 'shot')} could have been a make or a miss.`,
    advice: 'Use a hoop with a net, and film it from the side in good light.',
  };
}

export const feetEvidence = (unplaced: number, attempts: number): Evidence => ({
  confidence: byShare(unplaced, attempts),
  finding: `Your feet could not be seen for ${pluralise(unplaced, 'shot')}, counted as ${unplaced === 1 ? 'a two' : 'twos'}.`,
  advice: 'Keep your whole body in the picture wherever you shoot from.',
});

/** The split is a little less sure; the percentage is not. */
export const lineEvidence = (onLine: number): Evidence => ({
  confidence: onLine > 0 ? 'medium' : 'high',
  finding: `Your feet were very close to the three-point line for ${pluralise(onLine, 'shot')}.`,
  advice: 'Mark the line all the way to where you shoot, and stand a small step behind it.',
});

export const filmingEvidence = ({ closeUp, rimPixels, sightingHz, drift, blindSec }: Filming): Evidence[] => [
  {
    confidence: bySize(blindSec, BLIND_SEC),
    finding: `The hoop was out of sight for ${Math.round(blindSec)} seconds, so shots may be missing.`,
    advice: 'Put the phone where nobody will block it or knock it.',
  },
  {
    confidence: bySize(drift, DRIFT),
    finding: 'The phone moved while you were shooting.',
    advice: 'Prop it against something firm, then mark the rim.',
  },
  {
    confidence: closeUp ? 'medium' : 'high',
    finding: 'The phone was too close under the hoop to see each whole shot.',
    advice: 'Move it back until there is plenty of space above the backboard.',
  },
  {
    confidence: rimPixels < SMALL_RIM_PIXELS ? 'medium' : 'high',
    finding: 'The hoop was very small in the picture.',
    advice: 'Move the phone closer to the hoop.',
  },
  {
    confidence: bySize(1 / sightingHz, UNSEEN_SEC),
    finding: 'The video was too dim or choppy to follow the ball closely.',
    advice: 'Film in brighter light.',
  },
];

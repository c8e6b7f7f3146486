import { greatest } from 'd3-array';
import type { Measurement } from '../../contract';
import { type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import { contactsOf } from './contacts';
import type { Play } from './followBall';
import { evidenceOf, filmingEvidence, gradeOf } from './quality';
import { type JudgedContact, judgeSurfaces } from './surfaces';

/** How far the count would move if every close call went the other way, as a share of the count. */
const SWING = { high: 0.03, medium: 0.2 };
/** In log odds: 3 to 2, and about 3 to 1. */
const MARGIN = { tossUp: 0.4, clear: 1 };

const secondsOf = ({ timeSec }: JudgedContact): number => roundTo(timeSec, 3);
const isTouch = ({ surface }: JudgedContact): boolean => surface === 'body';

/** The runs of contacts that pass a test. */
function streaksOf(
  contacts: JudgedContact[],
  keepsGoing: (contact: JudgedContact) => boolean,
): JudgedContact[][] {
  const streaks: JudgedContact[][] = [[]];
  for (const contact of contacts) {
    if (keepsGoing(contact)) streaks[streaks.length - 1].push(contact);
    else streaks.push([]);
  }
  return streaks.filter((streak) => streak.length > 0);
}

const longest = (streaks: JudgedContact[][]): JudgedContact[] =>
  greatest(streaks, ({ length }) => length) ?? [];

/** How far the longest streak would move if the contacts that pass a test had gone the other way. */
function swingOf(
  contacts: JudgedContact[],
  count: number,
  isInDoubt: (contact: JudgedContact) => boolean,
): number {
  const most = longest(streaksOf(contacts, (contact) => isTouch(contact) || isInDoubt(contact))).length;
  const fewest = longest(streaksOf(contacts, (contact) => isTouch(contact) && !isInDoubt(contact))).length;
  return Math.max(most - count, count - fewest) / count;
}

function lossEvidence(contacts: JudgedContact[], best: JudgedContact[]): Evidence {
  const count = best.length;
  const swing = swingOf(contacts, count, ({ kind }) => kind === 'lost');
  // Unseen touches may have followed, though a ball that is kicked away usually just falls.
  const isCutShort = contacts[contacts.indexOf(best[count - 1]) + 1]?.kind === 'lost';
  const confidence = gradeOf(Math.max(swing, isCutShort ? SWING.medium : 0), SWING);
  return evidenceOf(
    confidence,
    confidence === 'high'
      ? 'The ball was followed from touch to touch.'
      : 'The ball went out of sight, which ended a streak.',
    'Face the camera, and leave room above your head.',
  );
}

function closeCallEvidence(contacts: JudgedContact[], count: number): Evidence {
  const swingWithin = (odds: number): number => swingOf(contacts, count, ({ margin }) => margin < odds);
  const isTossUp = swingWithin(MARGIN.tossUp) > SWING.medium;
  return evidenceOf(
    isTossUp ? 'low' : swingWithin(MARGIN.clear) > SWING.high ? 'medium' : 'high',
    'A touch was hard to tell from a bounce or a catch.',
    'Keep the phone still and low, about knee high.',
  );
}

export function countJuggles(play: Play): Measurement<'juggles'> {
  const contacts = judgeSurfaces(contactsOf(play.trace, play.endSec));
  const streaks = streaksOf(contacts, isTouch);
  const best = longest(streaks);
  if (best.length === 0) {
    throw new Refusal('no_juggles', 'No keep-ups were found. Keep the ball and your feet in the picture.');
  }
  const findings = {
    eventsSec: contacts.filter(isTouch).map(secondsOf),
    groundSec: contacts.filter(({ surface }) => surface === 'ground').map(secondsOf),
    streaks: streaks.map((streak) => ({
      touches: streak.length,
      startSec: secondsOf(streak[0]),
      endSec: secondsOf(streak[streak.length - 1]),
    })),
    highlightSec: secondsOf(best[best.length >> 1]),
  };
  return measured<'juggles'>(best.length, findings, [
    lossEvidence(contacts, best),
    closeCallEvidence(contacts, best.length),
    ...filmingEvidence(play, best.map(secondsOf)),
  ]);
}

import { greatest } from 'd3-array';
import type { Confidence, Measurement } from '../../contract';
import { type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import { contactsOf } from './contacts';
import type { Play } from './followBall';
import { evidenceOf, filmingEvidence, gradeOf } from './quality';
import { type JudgedContact, judgeSurfaces } from './surfaces';

/** How far the count would move if every close call went the other way, as a share of the count. */
const DOUBT = { high: 0.03, medium: 0.2 };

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

function doubtEvidence(contacts: JudgedContact[], count: number): [Evidence, Evidence] {
  const gradeIf = (keepsGoing: (contact: JudgedContact) => boolean): Confidence =>
    gradeOf(Math.abs(longest(streaksOf(contacts, keepsGoing)).length - count) / count, DOUBT);
  const loss = gradeIf((contact) => isTouch(contact) || contact.kind === 'lost');
  const calls = [
    gradeIf((contact) => isTouch(contact) && contact.isClear),
    gradeIf((contact) => isTouch(contact) || (contact.surface === 'ground' && !contact.isClear)),
  ];
  return [
    evidenceOf(
      loss,
      loss === 'high'
        ? 'The ball was followed from touch to touch.'
        : 'The ball went out of sight, which ended a streak.',
      'Face the camera, and leave room above your head.',
    ),
    evidenceOf(
      calls.includes('low') ? 'low' : calls.includes('medium') ? 'medium' : 'high',
      'A very low touch was hard to tell from a bounce.',
      'Put the phone lower, about knee high.',
    ),
  ];
}

export function countJuggles(play: Play): Measurement<'juggles'> {
  const contacts = judgeSurfaces(contactsOf(play.trace));
  const streaks = streaksOf(contacts, isTouch);
  const best = longest(streaks).map(secondsOf);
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
    highlightSec: best[best.length >> 1],
  };
  return measured<'juggles'>(best.length, findings, [
    ...doubtEvidence(contacts, best.length),
    ...filmingEvidence(play, best),
  ]);
}

import { greatest, median, sort, sum } from 'd3-array';
import type { Measurement } from '../../contract';
import { doubtAbout, type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { nearestInTime, splitWhere } from '../../maths/series';
import { Refusal } from '../../refusal';
import { floorBounces } from './bounces';
import { contactsOf, MAX_CARRY_SEC } from './contacts';
import { underControl } from './control';
import { nothingFound, type Play } from './followBall';
import { drillEvidence, TOUCHING } from './hands';
import { COUNT_ERROR, filmingEvidence, wordsForLoss } from './quality';
import { AGAINST, HEAD_HEIGHT, judged, type JudgedContact, swingOf, touchesSec } from './streaks';

/** In ball widths: no lower ball is above anyone's hips. */
const LOWEST_HAND = 3;
/** Each costs a run of the pose model. */
const MOST_HAND_CHECKS = 16;
/** In ball widths above the hips: a foot or a thigh plays the ball lower, often beside a hanging hand. */
const ABOVE_THIGHS = 1.2;

/** Log odds against an account under which it is likely, and under which it is possible. */
const LIKELY = 0.8;
const POSSIBLE = 2;

const inMs = (timeSec: number): number => roundTo(timeSec, 3);
const countOf = (streak: JudgedContact[]): number => sum(streak, ({ touches }) => touches);

const streaksOf = (contacts: JudgedContact[]): JudgedContact[][] =>
  splitWhere(contacts, (before, after) => before.ends || after.ends).filter((streak) => countOf(streak) > 0);

/** A tap with a hand is a catch. The highest touches of the longest streaks are looked at. */
async function withoutHands(contacts: JudgedContact[], play: Play): Promise<JudgedContact[]> {
  const suspects = sort(streaksOf(contacts), (streak) => -countOf(streak))
    .flatMap((streak) => sort(streak, ({ height }) => -height))
    .filter(({ kind, height }) => kind === 'rebound' && height > LOWEST_HAND)
    .slice(0, MOST_HAND_CHECKS);
  const reaches = await play.reachAt(suspects.map(({ timeSec }) => timeSec));
  return contacts.map((contact) => {
    const reach = suspects.includes(contact) ? nearestInTime(reaches, contact.timeSec) : undefined;
    if (!reach || reach.under > TOUCHING || reach.aboveHips < ABOVE_THIGHS) return contact;
    // One camera cannot see whether the hand or the chest behind it was nearer.
    const against = AGAINST.slight;
    return { ...contact, touches: 0, ends: true, doubts: [{ touches: 1, ends: false, against }] };
  });
}

/** High confidence allows no account that is even possible to move the count, and medium no likely one to move it far. */
function streakEvidence(contacts: JudgedContact[], count: number, play: Play): Evidence[] {
  const swing = swingOf(contacts, LIKELY) / count;
  const odds = swing > COUNT_ERROR.medium ? LIKELY : POSSIBLE;
  const isUnseen = ({ kind, fromSec, toSec }: JudgedContact): boolean =>
    kind === 'loss' || toSec - fromSec > MAX_CARRY_SEC;
  const wereAllSeen = contacts.map((one) => (isUnseen(one) ? { ...one, doubts: [] } : one));
  const words =
    swingOf(wereAllSeen, odds) < swingOf(contacts, odds)
      ? wordsForLoss(play, contacts.filter(isUnseen))
      : {
          finding: 'A touch was hard to tell from a bounce or a catch.',
          advice: 'Keep the phone still and low, about knee high.',
        };
  return doubtAbout(
    Math.max(swing, Math.min(swingOf(contacts, POSSIBLE) / count, COUNT_ERROR.medium)),
    COUNT_ERROR,
    words,
  );
}

/** Headers that lift the ball by less than half its width are lost in its jitter, and split a streak many times over. */
function refuseSmallHeaders(contacts: JudgedContact[], count: number): void {
  const areHeaders = (median(contacts, ({ height }) => height) ?? 0) > HEAD_HEIGHT;
  if (areHeaders && swingOf(contacts, LIKELY) > count) {
    throw new Refusal(
      'small_headers',
      'The headers were too small and quick to count. Head the ball higher, against a plain background.',
    );
  }
}

export async function countJuggles(play: Play): Promise<Measurement<'juggles'>> {
  const byPath = judged(contactsOf(play.trace, play), play);
  const ofDrill = await drillEvidence(
    'juggles',
    play,
    underControl(floorBounces(play.trace), play.trace),
    byPath,
  );
  const contacts = await withoutHands(byPath, play);
  const streaks = streaksOf(contacts).map((streak) => streak.flatMap(touchesSec).map(inMs));
  const best = greatest(streaks, ({ length }) => length);
  if (!best)
    throw nothingFound(
      play,
      'no_juggles',
      'No keep-ups were found. Keep the ball and your feet in the picture.',
    );
  refuseSmallHeaders(contacts, best.length);
  const findings = {
    eventsSec: streaks.flat(),
    groundSec: contacts.filter(({ isGround }) => isGround).map(({ timeSec }) => inMs(timeSec)),
    streaks: streaks.map((some) => ({
      touches: some.length,
      startSec: some[0],
      endSec: some[some.length - 1],
    })),
    highlightSec: best[best.length >> 1],
  };
  return measured<'juggles'>(best.length, findings, [
    { confidence: 'high', finding: 'The ball was followed from touch to touch.' },
    ...streakEvidence(contacts, best.length, play),
    ...filmingEvidence(play, best),
    ...ofDrill,
  ]);
}

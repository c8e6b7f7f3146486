import { max, min, range } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { lengthOf } from '../../maths/series';
import { type Contact, MAX_CARRY_SEC, MIN_KICK } from './contacts';
import type { Play } from './followBall';
import { groundOdds, MAX_GROUND_HEIGHT, MAX_REACH } from './surfaces';

/** One account of a contact. The touches of one that ends a streak may have come before the end or after it. */
export interface Reading {
  touches: number;
  ends: boolean;
}

export interface JudgedContact extends Contact, Reading {
  isGround: boolean;
  /** The other accounts, each with the log odds against it. */
  doubts: (Reading & { against: number })[];
}

/** Log odds against an account that is about as likely as not, and against one that is only possible. */
export const AGAINST = { even: 0.5, slight: 1.5 };
/** A ball that drops is not back in the air this soon, so a shorter loss in the middle of play was play. */
const MAX_BRIDGED_SEC = 1.1;
/** A ball kept up in a clear view is found again by then. */
const BREAK_SEC = 3;
/** The quickest keep-up lasts this share of the usual one. */
const MIN_ROOM = 0.55;
/** A ball seen at rest for this much longer than a carry is, by one in log odds, more surely caught. */
const HOLD_SEC_PER_ODDS = 0.1;

/** In ball widths: no one holds a ball above their shoulders. */
const HEAD_HEIGHT = 6;

const TOUCH = { touches: 1, ends: false };
const END = { touches: 0, ends: true };

function ofRebound({ fall, lift, room }: Contact, odds: number): Omit<JudgedContact, keyof Contact> {
  const doubts = [{ ...(odds > 0 ? TOUCH : END), against: Math.abs(odds) }];
  if (room > MIN_ROOM) doubts.push({ touches: 1 + Math.round(room), ends: false, against: AGAINST.slight });
  if (fall + lift < 1.5 * MIN_KICK) doubts.push({ touches: 0, ends: false, against: AGAINST.slight });
  return { ...(odds > 0 ? END : TOUCH), isGround: odds > 0, doubts };
}

const isHidden = (contact: Contact, { log }: Play): boolean =>
  log.troubles(contact).some(({ kind }) => kind !== 'shaken');
const isWithin = (contact: Contact, play: Play): boolean =>
  contact.fromSec > play.fromSec && contact.toSec < play.toSec;

/** The path slipping onto a shoe for a moment looks like a brief hold, and the smallest headers like a long one. */
function ofHold(contact: Contact, play: Play): Omit<JudgedContact, keyof Contact> {
  const { heldSec, height, room } = contact;
  const against = height > HEAD_HEIGHT ? AGAINST.even : (heldSec - MAX_CARRY_SEC) / HOLD_SEC_PER_ODDS;
  const unseen = room > MIN_ROOM ? Math.round(room) + 1 : 0;
  const doubts = [
    { touches: unseen, ends: true, against: isHidden(contact, play) ? AGAINST.even : AGAINST.slight },
  ];
  if (isWithin(contact, play)) doubts.push({ touches: Math.max(1, unseen), ends: false, against });
  return { ...END, isGround: height < MAX_GROUND_HEIGHT / 2, doubts };
}

function ofLoss(contact: Contact, isInPlay: boolean, play: Play): Omit<JudgedContact, keyof Contact> {
  const unseen = { touches: 1 + Math.round(contact.room), ends: false };
  if (isInPlay && isWithin(contact, play) && lengthOf(contact) <= MAX_BRIDGED_SEC) {
    return {
      ...unseen,
      isGround: false,
      doubts: [
        { ...END, against: AGAINST.even },
        { ...unseen, touches: unseen.touches + 1, against: AGAINST.even },
      ],
    };
  }
  const mayGoOn = isHidden(contact, play) || lengthOf(contact) < BREAK_SEC;
  const doubt = mayGoOn
    ? {
        ...unseen,
        against: isHidden(contact, play) || isWithin(contact, play) ? AGAINST.even : AGAINST.slight,
      }
    : { touches: 1, ends: true, against: AGAINST.slight };
  return { ...END, isGround: false, doubts: contact.aside > MAX_REACH ? [] : [doubt] };
}

/** Says what each contact does to a streak, and what else it might do. */
export function judged(contacts: Contact[], play: Play): JudgedContact[] {
  const odds = groundOdds(contacts);
  let isInPlay = false;
  return contacts.map((contact, index) => {
    const { kind } = contact;
    const verdict =
      kind === 'rebound'
        ? ofRebound(contact, odds[index])
        : kind === 'hold'
          ? ofHold(contact, play)
          : ofLoss(contact, isInPlay, play);
    isInPlay = !verdict.ends;
    return { ...contact, ...verdict };
  });
}

/** When each of a contact's touches came. Unseen ones are spread through their gap. */
export const touchesSec = ({ kind, touches, timeSec, fromSec, toSec }: JudgedContact): number[] =>
  range(touches).map((i) => (kind === 'rebound' ? timeSec : lerp(fromSec, toSec, (i + 0.5) / touches)));

export function longestOf(readings: Reading[]): number {
  let [longest, run] = [0, 0];
  for (const { touches, ends } of readings) {
    longest = Math.max(longest, run + touches);
    run = ends ? touches : run + touches;
  }
  return longest;
}

/** The most touches by which the longest streak could move, if any account with less than these odds against it were true. */
export function swingOf(contacts: JudgedContact[], odds: number): number {
  const accounts = contacts.map((one) => [one, ...one.doubts.filter(({ against }) => against < odds)]);
  const extreme = (pick: typeof max, ending: 'some' | 'every'): number =>
    longestOf(
      accounts.map((some) => ({
        touches: pick(some, (one) => one.touches) ?? 0,
        ends: some[ending]((one) => one.ends),
      })),
    );
  const count = longestOf(contacts);
  return Math.max(extreme(max, 'every') - count, count - extreme(min, 'some'));
}

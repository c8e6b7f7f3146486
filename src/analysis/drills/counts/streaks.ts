import { max, min, range } from 'd3-array';
import { lerp } from '../../maths/geometry';
import { lengthOf } from '../../maths/series';
import { type Contact, MAX_CARRY_SEC, MAX_SLIP_SEC, MIN_KICK } from './contacts';
import type { Play } from './followBall';
import { groundOdds } from './surfaces';

/** One account of a contact. The touches of one that ends a streak may have come before the end or after it. */
interface Account {
  touches: number;
  ends: boolean;
}

/** The likeliest account, and the others, each with the log odds against it. */
interface Accounts extends Account {
  doubts: (Account & { against: number })[];
}

export interface JudgedContact extends Contact, Accounts {
  isGround: boolean;
}

interface Setting {
  /** Touches in the streak so far. */
  run: number;
  /** Whether a touch comes next. */
  goesOn: boolean;
  /** Whether that is soon enough to be the same foot or thigh, still on the ball. */
  isCarried: boolean;
  /** False at the clip's two ends. */
  isWithin: boolean;
  /** Whether the picture had a trouble that can hide a ball. */
  isHidden: boolean;
  /** The same of the contact after it. */
  isNextHidden: boolean;
}

/** Log odds against an account that is about as likely as not, and against one that is only possible. */
export const AGAINST = { even: 0.5, slight: 1.5 };
/** A ball that is dropped or caught is not back in play this soon. */
const MAX_BRIDGED_SEC = 1.1;
/** After this many touches, a momentary hold is likelier the path slipping onto a shoe or a hand. */
const FLOWING = 2;
/** In ball widths a second. A ball that leaves more slowly was deadened. */
const MIN_LIFT = 2;
/** A ball kept up in a clear view is found again by then. */
const BREAK_SEC = 3;
/** The quickest keep-up lasts this share of the usual one. */
const MIN_ROOM = 0.55;
/** A ball seen at rest for this much longer than a carry is, by one in log odds, more surely caught. */
const HOLD_SEC_PER_ODDS = 0.1;
/** In ball widths: no one holds a ball above their shoulders, but the smallest headers look so. */
export const HEAD_HEIGHT = 6;
/** In ball widths: a ball at rest under this is on the ground, and one lost further aside than a leg's length was out of play. */
const RESTING_HEIGHT = 0.75;
const MAX_REACH = 5;

const END = { touches: 0, ends: true };
const going = (touches: number): Account => ({ touches, ends: false });

function ofRebound(
  { fall, lift, room, heldSec }: Contact,
  odds: number,
  { goesOn, isCarried, isNextHidden }: Setting,
): Accounts {
  // A bounce is told partly by the ball dying out after it, which cannot be judged across a hidden stretch.
  const against = isNextHidden ? Math.min(odds, AGAINST.even) : odds;
  if (odds > 0) return { ...END, doubts: [{ ...going(1), against }] };
  // A touch that deadens the ball keeps it up only if another follows, and may be only the start of that one.
  const touches = lift >= MIN_LIFT || (goesOn && !isCarried) ? 1 : 0;
  const doubts = [{ ...END, against: heldSec < MAX_CARRY_SEC ? -odds : Math.min(-odds, AGAINST.slight) }];
  if (room > MIN_ROOM) doubts.push({ ...going(1 + Math.round(room)), against: AGAINST.slight });
  if (lift < MIN_LIFT || fall + lift < 1.5 * MIN_KICK)
    doubts.push({ ...going(1 - touches), against: AGAINST.slight });
  return { ...going(touches), doubts };
}

function ofHold(contact: Contact, { run, goesOn, isWithin, isHidden }: Setting): Accounts {
  const { heldSec, height, room } = contact;
  if (run >= FLOWING && goesOn && lengthOf(contact) < MAX_SLIP_SEC) {
    const isCushioned = heldSec < MAX_CARRY_SEC;
    return {
      ...going(1),
      doubts: [{ ...END, against: AGAINST[isCushioned ? 'slight' : 'even'] }],
    };
  }
  const unseen = room > MIN_ROOM ? 1 + Math.round(room) : 0;
  const doubts = [{ touches: unseen, ends: true, against: isHidden ? AGAINST.even : AGAINST.slight }];
  const against = height > HEAD_HEIGHT ? AGAINST.even : (heldSec - MAX_CARRY_SEC) / HOLD_SEC_PER_ODDS;
  if (isWithin) doubts.push({ ...going(Math.max(1, unseen)), against });
  return { ...END, doubts };
}

function ofLoss(contact: Contact, { run, isWithin, isHidden }: Setting): Accounts {
  const touches = 1 + Math.round(contact.room);
  if (contact.aside > MAX_REACH) return { ...END, doubts: [] };
  if (run > 0 && isWithin && lengthOf(contact) <= MAX_BRIDGED_SEC) {
    return {
      ...going(touches),
      doubts: [END, going(touches + 1)].map((one) => ({ ...one, against: AGAINST.even })),
    };
  }
  const mayGoOn = isHidden || lengthOf(contact) < BREAK_SEC;
  const against = isHidden || (mayGoOn && isWithin) ? AGAINST.even : AGAINST.slight;
  // Touches higher than the flights beside the gap leave room for one more.
  const most = touches + (isHidden ? 1 : 0);
  return { ...END, doubts: [{ ...(mayGoOn ? going(most) : { ...END, touches: 1 }), against }] };
}

/** Says what each contact does to a streak, and what else it might do. */
export function judged(contacts: Contact[], play: Play): JudgedContact[] {
  const odds = groundOdds(contacts);
  const hidden = contacts.map(
    (contact) =>
      contact.kind !== 'rebound' && play.log.troubles(contact).some((one) => one.kind !== 'shaken'),
  );
  let run = 0;
  return contacts.map((contact, index) => {
    const { kind, height } = contact;
    const setting = {
      run,
      goesOn: contacts[index + 1]?.kind === 'rebound' && odds[index + 1] <= 0,
      isCarried: contacts[index + 1]?.timeSec - contact.timeSec < MAX_CARRY_SEC,
      isWithin: contact.fromSec > play.fromSec && contact.toSec < play.toSec,
      isHidden: hidden[index],
      isNextHidden: hidden[index + 1] ?? false,
    };
    const accounts =
      kind === 'rebound'
        ? ofRebound(contact, odds[index], setting)
        : (kind === 'loss' ? ofLoss : ofHold)(contact, setting);
    run = accounts.ends ? 0 : run + accounts.touches;
    const isGround = odds[index] > 0 || (kind === 'hold' && accounts.ends && height < RESTING_HEIGHT);
    return { ...contact, ...accounts, isGround };
  });
}

/** When each of a contact's touches came. Unseen ones are spread through their gap. */
export const touchesSec = ({ kind, touches, timeSec, fromSec, toSec }: JudgedContact): number[] =>
  range(touches).map((i) => (kind === 'rebound' ? timeSec : lerp(fromSec, toSec, (i + 0.5) / touches)));

export function longestOf(accounts: Account[]): number {
  let [longest, run] = [0, 0];
  for (const { touches, ends } of accounts) {
    longest = Math.max(longest, run + touches);
    run = ends ? touches : run + touches;
  }
  return longest;
}

/** The most touches by which the longest streak could move, if any account with less than these odds against it were true. */
export function swingOf(contacts: Accounts[], odds: number): number {
  const open = contacts.map((one) => [one, ...one.doubts.filter(({ against }) => against < odds)]);
  const extreme = (pick: typeof max, ending: 'some' | 'every'): number =>
    longestOf(
      open.map((some) => ({
        touches: pick(some, (one) => one.touches) ?? 0,
        ends: some[ending]((one) => one.ends),
      })),
    );
  const count = longestOf(contacts);
  return Math.max(extreme(max, 'every') - count, count - extreme(min, 'some'));
}

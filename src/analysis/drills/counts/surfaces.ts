// A low touch and a bounce look alike in one frame, and the pose model puts a foot on any ball near the floor.
// So they are told apart by the ball's speeds and levels.
import { min } from 'd3-array';
import { clamp } from '../../maths/geometry';
import { during, lengthOf, spanAround } from '../../maths/series';
import type { Contact } from './contacts';

/** The ground returns at most about 0.8 of a ball's speed, so a rebound livelier than this was kicked. */
export const KICKED = 0.92;
/** As many touches as ground bounces are this lively. */
const EVEN_LIVELINESS = 0.8;
/** In ball widths above the soles: as many touches as bounces look this high. The ball is often nearer the lens than the feet. */
const EVEN_HEIGHT = 0.15;
/** In ball widths: contacts closer than this in height are on one level, and a foot is thicker. */
const SAME_LEVEL = 0.25;
/** The athlete and the camera stay about where they are for this long. */
const NEARBY_SEC = 2.5;
/** In ball widths a second: a hop of about half a ball width. */
const FADED_LIFT = 6.5;
/** A rebound that is hidden for this long is placed half as well. */
const BLURRING_SEC = 0.35;
/** Each sign's weight, in log odds of the ground. */
const ODDS = { perBallWidth: 6, perLiveliness: 15, deadness: 0.7, amidPlay: 0.8, sure: 5 };

const livelinessOf = ({ fall, lift }: Contact): number => (fall > 0 ? lift / fall : Infinity);
const isKicked = (contact: Contact): boolean => contact.kind === 'rebound' && livelinessOf(contact) > KICKED;
const areLevel = (a: Contact, b: Contact): boolean => Math.abs(a.rise - b.rise) < SAME_LEVEL;

/** Whether the ball goes on from here as one left alone does: dead bounces on one level, until it all but rests. */
function fadesOut(contacts: Contact[], index: number): boolean {
  // One soft touch, with the ball sent up again straight after, is play going on.
  const after = contacts.at(index + 1);
  if (after && isKicked(after) && after.lift >= FADED_LIFT) return false;
  for (let at = index; contacts[at].lift >= FADED_LIFT; at++) {
    const next = contacts[at + 1];
    if (isKicked(contacts[at]) || !next || next.kind === 'loss' || !areLevel(contacts[at], next))
      return false;
  }
  return !isKicked(contacts[index]);
}

/** The ground is under the lowest that a foot has played the ball, however high the soles look. */
function evenHeightAt(contacts: Contact[], contact: Contact): number {
  const kicks = during(contacts, spanAround(contact.timeSec, NEARBY_SEC)).filter(
    (one) => one !== contact && isKicked(one),
  );
  return Math.min(EVEN_HEIGHT, (min(kicks, ({ height }) => height) ?? Infinity) - SAME_LEVEL);
}

function oddsAt(contacts: Contact[], index: number, lastOdds: number): number {
  const [last, contact, next] = [contacts[index - 1], contacts[index], contacts[index + 1]];
  if (contact.kind !== 'rebound') return -Infinity;
  const low = ODDS.perBallWidth * (evenHeightAt(contacts, contact) - contact.height);
  const dead = ODDS.perLiveliness * (EVEN_LIVELINESS - livelinessOf(contact));
  const seen =
    (Math.min(low, ODDS.sure) + clamp(dead, -ODDS.sure, ODDS.deadness)) /
    (1 + (lengthOf(contact) / BLURRING_SEC) ** 2);
  // Small hops are measured too roughly to judge by liveliness.
  const bouncesOn =
    lastOdds > 0 && areLevel(last, contact) && (!isKicked(contact) || contact.lift < FADED_LIFT);
  if (bouncesOn) return Math.max(lastOdds, seen);
  if (fadesOut(contacts, index)) return seen + ODDS.sure;
  const isAmidPlay = last?.kind === 'rebound' && lastOdds < 0 && next?.kind === 'rebound';
  return seen - (isAmidPlay ? ODDS.amidPlay : 0);
}

/** For each rebound, the log odds that it was a bounce on the ground. */
export function groundOdds(contacts: Contact[]): number[] {
  let odds = -Infinity;
  return contacts.map((_, index) => (odds = oddsAt(contacts, index, odds)));
}

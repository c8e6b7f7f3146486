import { min } from 'd3-array';
import { clamp } from '../../maths/geometry';
import type { Contact } from './contacts';

export interface JudgedContact extends Contact {
  surface: 'body' | 'ground' | 'none';
  /** The log odds in favour of that surface: near zero when the signs of ground and of a low touch balance. */
  margin: number;
}

/** The ground returns at most about 0.8 of a ball's speed, so a rebound livelier than this was kicked. */
const KICKED = 0.92;
/** As many touches as ground bounces are this lively. */
const EVEN_LIVELINESS = 0.8;
/** In ball widths above the soles: as many touches as bounces look this high. The ball is often nearer the lens than the feet. */
const EVEN_HEIGHT = 0.1;
/** In ball widths: above the knee, nothing is the ground. */
const MAX_GROUND_HEIGHT = 1.5;
/** In ball widths: a little more than a leg's length. */
const MAX_REACH = 5;
/** In ball widths: contacts closer than this in height are on one level, and a foot is thicker. */
const SAME_LEVEL = 0.22;
/** The athlete and the camera stay about where they are for this long. */
const NEARBY_SEC = 2.5;
/** Each sign's weight, in log odds of the ground. */
const ODDS = {
  perBallWidth: 6,
  maxHeight: 4,
  perLiveliness: 15,
  maxDeadness: 0.7,
  level: 2,
  fading: 5,
};

const livelinessOf = ({ fall, lift }: Contact): number => (fall > 0 ? lift / fall : Infinity);
const isKicked = (contact: Contact): boolean => contact.kind === 'rebound' && livelinessOf(contact) > KICKED;
const areLevel = (a: Contact, b: Contact): boolean => Math.abs(a.rise - b.rise) < SAME_LEVEL;

/** Whether the ball goes on from here as one left alone does: two more dead bounces, or rest, no higher up. */
function fadesOut(contacts: Contact[], index: number): boolean {
  for (const at of [index, index + 1]) {
    const [contact, next] = [contacts[at], contacts[at + 1]];
    if (!next || next.kind === 'lost' || isKicked(next) || !areLevel(contact, next)) return false;
    if (next.kind === 'stop') return true;
  }
  return true;
}

/** Above zero when a contact lies below every nearby kick, and below zero when a foot has been as low. */
function belowKicks(contacts: Contact[], index: number): number {
  const { timeSec, rise } = contacts[index];
  const kicks = contacts
    .slice(Math.max(0, index - 5), index + 6)
    .filter((other) => isKicked(other) && Math.abs(other.timeSec - timeSec) < NEARBY_SEC);
  const lowest = min(kicks, (kick) => kick.rise);
  return lowest === undefined ? 0 : clamp((lowest - rise) / SAME_LEVEL - 1, -1, 0.3);
}

function oddsOfGround(contacts: Contact[], index: number, previous: JudgedContact | undefined): number {
  const contact = contacts[index];
  if (contact.aside > MAX_REACH) return Infinity;
  // Small hops are measured too roughly to judge by liveliness alone.
  const bouncesOn =
    previous?.surface === 'ground' && areLevel(previous, contact) && contact.lift < 1.1 * previous.lift;
  if (bouncesOn) return Infinity;
  if (isKicked(contact) || contact.height > MAX_GROUND_HEIGHT) return -Infinity;
  return (
    clamp(ODDS.perBallWidth * (EVEN_HEIGHT - contact.height), -ODDS.maxHeight, ODDS.maxHeight) +
    Math.min(ODDS.perLiveliness * (EVEN_LIVELINESS - livelinessOf(contact)), ODDS.maxDeadness) +
    ODDS.level * belowKicks(contacts, index) +
    (fadesOut(contacts, index) ? ODDS.fading : 0)
  );
}

/**
 * Tells touches from ground bounces. A low touch and a bounce look alike in one frame, and the pose model
 * puts a foot on any ball near the floor, so this goes by the ball's speeds and levels.
 */
export function judgeSurfaces(contacts: Contact[]): JudgedContact[] {
  const judged: JudgedContact[] = [];
  contacts.forEach((contact, index) => {
    if (contact.kind === 'rebound') {
      const odds = oddsOfGround(contacts, index, judged.at(-1));
      judged.push({
        ...contact,
        surface: odds > 0 ? 'ground' : 'body',
        margin: Math.abs(odds),
      });
    } else {
      const landed = contact.kind === 'stop' && contact.height < MAX_GROUND_HEIGHT / 2;
      judged.push({ ...contact, surface: landed ? 'ground' : 'none', margin: Infinity });
    }
  });
  return judged;
}

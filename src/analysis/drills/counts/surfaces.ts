import { min, sum } from 'd3-array';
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
const EVEN_HEIGHT = 0.15;
/** In ball widths: above the knee, nothing is the ground. */
const MAX_GROUND_HEIGHT = 1.5;
/** In ball widths: a little more than a leg's length. */
const MAX_REACH = 5;
/** In ball widths: contacts closer than this in height are on one level, and a foot is thicker. */
const SAME_LEVEL = 0.22;
/** The athlete and the camera stay about where they are for this long. */
const NEARBY_SEC = 2.5;
/** In ball widths a second: a hop of about half a ball width. */
const FADED_LIFT = 6.5;
/** Catching the ball and dropping it to a foot takes longer than this. */
const MIN_RESTART_SEC = 0.9;
/** After this many touches in a row, another is likelier than a bounce. */
const FLOW_TOUCHES = 3;
/** Each sign's weight, in log odds of the ground. */
const ODDS = {
  perBallWidth: 6,
  maxHeight: 4,
  perLiveliness: 15,
  maxDeadness: 0.7,
  level: 2,
  fading: 5,
  fallsFurther: 1,
  flowing: 0.8,
  glitch: 0.3,
};

const livelinessOf = ({ fall, lift }: Contact): number => (fall > 0 ? lift / fall : Infinity);
const isKicked = (contact: Contact): boolean => contact.kind === 'rebound' && livelinessOf(contact) > KICKED;
const areLevel = (a: Contact, b: Contact): boolean => Math.abs(a.rise - b.rise) < SAME_LEVEL;

/** Whether the ball goes on from here as one left alone does: dead bounces on one level, until it all but rests. */
function fadesOut(contacts: Contact[], index: number): boolean {
  for (let at = index; contacts[at].lift >= FADED_LIFT; at++) {
    const next = contacts[at + 1];
    if (!next || next.kind === 'lost' || !areLevel(contacts[at], next)) return false;
    if (isKicked(next) && next.lift >= FADED_LIFT) return false;
  }
  return true;
}

/** Whether the ball next lands lower down, so that this was not the ground. */
const fallsFurther = (contact: Contact, next: Contact | undefined): boolean =>
  next?.kind === 'rebound' && !isKicked(next) && next.rise < contact.rise - SAME_LEVEL;

/** Above zero when a contact lies below every nearby kick, and below zero when a foot has been as low. */
function belowKicks(contacts: Contact[], index: number): number {
  const { timeSec, rise } = contacts[index];
  const kicks = contacts
    .slice(Math.max(0, index - 5), index + 6)
    .filter((other) => isKicked(other) && Math.abs(other.timeSec - timeSec) < NEARBY_SEC);
  const lowest = min(kicks, (kick) => kick.rise);
  return lowest === undefined ? 0 : clamp((lowest - rise) / SAME_LEVEL - 1, -1, 0.15);
}

function oddsOfGround(contacts: Contact[], index: number, recent: JudgedContact[]): number {
  const [contact, previous] = [contacts[index], recent.at(-1)];
  const next = contacts.at(index + 1);
  if (contact.aside > MAX_REACH) return Infinity;
  if (next?.kind === 'push') return ODDS.glitch;
  const bouncesOn = previous?.surface === 'ground' && areLevel(previous, contact);
  // Small hops are measured too roughly to judge by liveliness.
  if (bouncesOn && contact.lift < FADED_LIFT) return previous.margin;
  if (isKicked(contact) || contact.height > MAX_GROUND_HEIGHT) return -Infinity;
  const isFlowing = recent.filter(({ surface }) => surface === 'body').length === FLOW_TOUCHES;
  return sum([
    clamp(ODDS.perBallWidth * (EVEN_HEIGHT - contact.height), -ODDS.maxHeight, ODDS.maxHeight),
    Math.min(ODDS.perLiveliness * (EVEN_LIVELINESS - livelinessOf(contact)), ODDS.maxDeadness),
    ODDS.level * belowKicks(contacts, index),
    fadesOut(contacts, index) ? ODDS.fading : 0,
    bouncesOn ? Math.min(previous.margin, ODDS.fading) : 0,
    fallsFurther(contact, next) ? -ODDS.fallsFurther : 0,
    isFlowing ? -ODDS.flowing : 0,
  ]);
}

/**
 * Tells touches from ground bounces. A low touch and a bounce look alike in one frame, and the pose model
 * puts a foot on any ball near the floor, so this goes by the ball's speeds and levels.
 */
export function judgeSurfaces(contacts: Contact[]): JudgedContact[] {
  const judged: JudgedContact[] = [];
  contacts.forEach((contact, index) => {
    if (contact.kind === 'rebound') {
      const odds = oddsOfGround(contacts, index, judged.slice(-FLOW_TOUCHES));
      judged.push({
        ...contact,
        surface: odds > 0 ? 'ground' : 'body',
        margin: Math.abs(odds),
      });
    } else {
      const landed = contact.kind === 'stop' && contact.height < MAX_GROUND_HEIGHT / 2;
      // The tracker slipping onto a shoe for a moment looks like this too, but then play goes straight on.
      const isBrief = contacts[index + 1]?.timeSec - contact.timeSec < MIN_RESTART_SEC;
      judged.push({
        ...contact,
        surface: landed ? 'ground' : 'none',
        margin: isBrief ? ODDS.glitch : Infinity,
      });
    }
  });
  return judged;
}

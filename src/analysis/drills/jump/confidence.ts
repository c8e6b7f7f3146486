import type { Evidence } from '../../evidence';
import type { JumpQuality } from './quality';
import { AGREEMENT_SEC } from './timing';

interface Doubt {
  of: (quality: JumpQuality) => number;
  /** The confidence drops to these levels once the figure passes them. */
  medium: number;
  low: number;
  finding: string;
  advice: string;
}

const DOUBTS: Doubt[] = [
  {
    // A tall athlete falls a fifth slower for their size, and a short one up to half faster.
    of: ({ gravityShare }) => Math.max(1 / gravityShare, gravityShare / 1.2),
    medium: 1.3,
    low: 1.5,
    finding: 'The time in the air doesn’t match how high your body rose.',
    advice: 'Film at normal speed, and jump straight up without touching anything.',
  },
  {
    // 35 in is a professional's jump, and 41 in about the best at any combine.
    of: ({ flightSec }) => flightSec,
    medium: 0.85,
    low: 0.92,
    finding: 'This is higher than almost anyone jumps.',
    advice: 'Jump again from flat floor to confirm it.',
  },
  {
    // Half of the shortening is added to the height: about 2 in at medium and 3.5 in at low.
    of: ({ tuck }) => tuck,
    medium: 0.06,
    low: 0.1,
    finding: 'You landed with bent legs or flat feet, which makes the jump read high.',
    advice: 'Keep your legs straight in the air, and land on your toes.',
  },
  {
    // A kerb is 0.08, and changes the height by about 3 in.
    of: ({ floorChange }) => floorChange,
    medium: 0.05,
    low: 0.08,
    finding: 'You landed away from where you took off.',
    advice: 'Take off and land on the same spot of flat floor.',
  },
  {
    of: ({ disagreementSec }) => disagreementSec,
    medium: AGREEMENT_SEC,
    low: 1.5 * AGREEMENT_SEC,
    finding: 'The moment your feet left or met the floor was unclear.',
    advice: 'Film side-on in even light, away from hard shadows.',
  },
  {
    of: ({ sureEnds }) => 2 - sureEnds,
    medium: 0,
    low: 1,
    finding: 'Your feet were hard to tell from the floor.',
    advice: 'Use brighter light, or shoes that stand out from the floor.',
  },
  {
    // At 30 fps the path bridges one dropped frame; two pass the first limit, and three the second.
    of: ({ frameGapSec }) => frameGapSec,
    medium: 0.075,
    low: 0.11,
    finding: 'The camera skipped frames as you took off or landed.',
    advice: 'Film in brighter light, and close other apps.',
  },
  {
    // Steadying follows a slide of the picture, but not the roll and sway that come with a big one.
    of: ({ shake }) => shake,
    medium: 0.03,
    low: 0.12,
    finding: 'The phone moved during the jump.',
    advice: 'Prop the phone against something solid.',
  },
  {
    // At 140 pixels tall a pixel is half an inch, or 5 ms of a foot's travel.
    of: ({ heightPixels }) => -heightPixels,
    medium: -140,
    low: -90,
    finding: 'You were small in the picture.',
    advice: 'Move the phone closer, so that you fill about half of the picture’s height.',
  },
];

export const CLEAR_JUMP: Evidence = {
  confidence: 'high',
  finding: 'Your feet were clearly seen leaving and meeting the floor.',
};

/** Each medium doubt can be worth an inch or two, and they add up. */
const MOST_MEDIUM_DOUBTS = 2;

export function doubtsAbout(quality: JumpQuality): Evidence[] {
  const doubts = DOUBTS.filter(({ of, medium }) => of(quality) > medium);
  return doubts.map(({ of, low, finding, advice }) => ({
    confidence: of(quality) > low || doubts.length > MOST_MEDIUM_DOUBTS ? 'low' : 'medium',
    finding,
    advice,
  }));
}

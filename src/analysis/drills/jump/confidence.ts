import type { Evidence } from '../../evidence';
import { AGREEMENT_SEC } from './timing';

/** What bears on one jump's height. Lengths are in body heights. */
export interface JumpQuality {
  flightSec: number;
  /** How many of the two ends were timed by the sole's edge. */
  soleEnds: number;
  disagreementSec: number;
  /** The longer of the gaps between frames at take-off and at landing. */
  frameGapSec: number;
  /** How much shorter the legs are, from hip to toe, on landing than on take-off. */
  tuck: number;
  floorChange: number;
  /** How far the hips fell, over how far gravity would take an athlete of typical height. */
  gravityShare: number;
  shake: number;
  heightPixels: number;
}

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
    // Build and arm swing explain up to about a third either way.
    of: ({ gravityShare }) => Math.abs(Math.log(gravityShare)),
    medium: Math.log(1.5),
    low: Math.log(1.7),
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
    medium: 0.8 * AGREEMENT_SEC,
    low: AGREEMENT_SEC,
    finding: 'The moment your feet left or met the floor was unclear.',
    advice: 'Film side-on in even light, away from hard shadows.',
  },
  {
    of: ({ soleEnds }) => 2 - soleEnds,
    medium: 0,
    low: 1,
    finding: 'Your feet were hard to tell from the floor.',
    advice: 'Use brighter light, or shoes that stand out from the floor.',
  },
  {
    // One dropped frame at 30 fps passes the first, and two pass the second.
    of: ({ frameGapSec }) => frameGapSec,
    medium: 0.055,
    low: 0.09,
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
    // At 180 pixels tall a pixel is a centimetre, or 4 ms of a foot's travel.
    of: ({ heightPixels }) => -heightPixels,
    medium: -180,
    low: -100,
    finding: 'You were small in the picture.',
    advice: 'Move the phone closer, so that you fill about half of the picture’s height.',
  },
];

export const CLEAR_JUMP: Evidence = {
  confidence: 'high',
  finding: 'Your feet were clearly seen leaving and meeting the floor.',
};

export function doubtsAbout(quality: JumpQuality): Evidence[] {
  return DOUBTS.flatMap(({ of, medium, low, finding, advice }) => {
    const figure = of(quality);
    return figure > medium ? { confidence: figure > low ? 'low' : 'medium', finding, advice } : [];
  });
}

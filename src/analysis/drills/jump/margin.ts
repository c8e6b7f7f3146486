import { sum } from 'd3-array';
import { GRAVITY_IN_PER_SEC2 } from '@/lib/jumpHeight';
import type { WeakestEvidence } from '../../contract';
import { doubtAbout, type Evidence } from '../../evidence';
import { flightSecOf, floorChangeOf, type Jump } from './examine';

/** What each confidence promises: high of the flight, and medium of the height. */
const PROMISE = { highSec: 0.02, mediumIn: 2 };
/** Nine errors in ten are within this many standard deviations. */
const DEVIATIONS = 1.65;
/** However well the readings agree, no fit shows where a blurred, rounded toe ends, or which part of the sole is nearest the lens. */
const LEAST_DISPUTE_SEC = 0.0035;
/** An end that only mirrors the other is off by whatever the legs did in the air. */
const MIRRORED_ERROR_SEC = 0.02;

const WORDS = {
  tuck: {
    finding: 'You landed with bent legs or flat feet, which makes the jump read high.',
    advice: 'Keep your legs straight in the air, and land on your toes.',
  },
  unclear: {
    finding: 'The moment your feet left or met the floor was unclear.',
    advice: 'Film side-on in good light, in shoes that stand out from the floor.',
  },
  floor: {
    finding: 'You landed away from where you took off.',
    advice: 'Take off and land on the same spot of flat floor.',
  },
  gravity: {
    finding: 'The time in the air doesn’t match how high your body rose.',
    advice: 'Film at normal speed, and jump straight up without touching anything.',
  },
  record: {
    finding: 'This is higher than almost anyone jumps.',
    advice: 'Jump again from flat floor to confirm it.',
  },
  small: {
    finding: 'You were small in the picture.',
    advice: 'Move the phone closer, so that you fill about half of the picture’s height.',
  },
} satisfies Record<string, Required<WeakestEvidence>>;

/** How much longer the body fell than it rose, beyond the error of telling. Bent legs at the landing add this to the flight. */
function lopsidedSec({ fall, takeoffSec, landingSec }: Jump, errorsSec: number[]): number {
  if (!fall) return 0;
  const excessSec = takeoffSec + landingSec - 2 * fall.apexSec;
  return (
    Math.sign(excessSec) * Math.max(0, Math.abs(excessSec) - Math.hypot(2 * fall.errorSec, ...errorsSec))
  );
}

/** The margin of a jump's height in inches, and what speaks against the jump. */
export function appraise(jump: Jump): { margin: number; doubts: Evidence[] } {
  const { contacts, fall, apex } = jump;
  const flightSec = flightSecOf(jump);
  const errorsSec = contacts.map((contact) => contact?.errorSec ?? MIRRORED_ERROR_SEC);
  // One shadow misleads both ends alike, so what the readings dispute adds up.
  const disputeSec = Math.max(
    LEAST_DISPUTE_SEC,
    sum(contacts, (contact) => contact?.disputeSec),
  );
  // The less sure the apex, the larger a tuck that could go unnoticed.
  const unnoticedSec = (fall?.errorSec ?? MIRRORED_ERROR_SEC) / 2;
  const lopsided = lopsidedSec(jump, errorsSec);
  // A fall that is shorter than the rise is no tuck, but says that one end may be misread.
  const unclearSec =
    DEVIATIONS * Math.hypot(disputeSec, unnoticedSec, Math.min(0, lopsided) / 2, ...errorsSec);
  const marginSec = unclearSec + Math.max(0, lopsided);
  const secPerInch = 4 / (GRAVITY_IN_PER_SEC2 * flightSec);
  const mediumSec = PROMISE.mediumIn * secPerInch;
  const floorChange = floorChangeOf(jump);
  const gravityShare = fall?.gravityShare ?? 1;
  const words = lopsided > unclearSec / 2 ? WORDS.tuck : WORDS.unclear;
  return {
    // Upward, to the tenth that is shown: a margin that was rounded down would promise too much.
    margin: Math.ceil((10 * marginSec) / secPerInch) / 10,
    doubts: [
      // In body heights. A kerb is 0.08, and changes the height by about 3 in.
      ...doubtAbout(floorChange, { high: 0.05, medium: 0.08 }, WORDS.floor),
      ...doubtAbout(marginSec, { high: Math.min(PROMISE.highSec, mediumSec), medium: mediumSec }, words),
      // A tall athlete falls a fifth slower for their size, and a short one up to half faster.
      ...doubtAbout(
        Math.max(1 / gravityShare, gravityShare / 1.2),
        { high: 1.35, medium: 1.55 },
        WORDS.gravity,
      ),
      // 35 in is a professional's jump, and 41 in about the best at any combine.
      ...doubtAbout(flightSec, { high: 0.85, medium: 0.92 }, WORDS.record),
      // In body heights a pixel. At 140 pixels tall, a pixel is 5 ms of a foot's travel.
      ...doubtAbout(1 / apex.height, { high: 1 / 140, medium: 1 / 90 }, WORDS.small),
    ],
  };
}

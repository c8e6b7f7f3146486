// The best jump that was measured is the result only if no better one went unseen.
import { sum } from 'd3-array';
import type { Evidence } from '../../evidence';
import { during, type Span, spanAround, spanOf } from '../../maths/series';
import { OPENING_SEC, type PictureLog } from '../../vision/watch/pictureLog';
import type { Trouble } from '../../vision/watch/troubles';
import { flightSecOf, type Jump } from './examine';
import { GRAVITY } from './gravity';
import type { Motion, MovingBlock } from './motion';
import type { JumpSurvey } from './survey';

/** The stills this near a contact decide its time. */
const DECISIVE_SEC = 0.1;
/** A flight that was guessed, or timed in a troubled picture, can be this much too short. */
const ROUGH_ERROR_SEC = 0.08;
/** A push or a landing shows this near whatever hid the rest of its jump. */
const STIR_WITHIN_SEC = 0.3;
/** It shows as this many more blocks going one way than the other, at this share of the jump's take-off speed. */
const STIR = { blocks: 6, speedShare: 0.35 };
/** In body heights: the athlete's jumps are this near each other. */
const SAME_COLUMN = 0.4;

const JUMP_MISSED: Evidence = {
  confidence: 'low',
  finding: 'One of your jumps could not be measured, and may have been higher.',
  advice: 'Keep your feet in view for every jump, and keep recording until you have landed.',
};

/** Whether enough blocks of some kind moved up or down together in a span, or just outside it. */
function stirsAround(
  { fromSec, toSec }: Span,
  { steps }: Motion,
  counts: (mover: MovingBlock) => boolean,
): boolean {
  const near = during(steps, { fromSec: fromSec - STIR_WITHIN_SEC, toSec: toSec + STIR_WITHIN_SEC });
  return near.some(
    ({ movers }) => Math.abs(sum(movers.filter(counts), ({ upSpeed }) => Math.sign(upSpeed))) >= STIR.blocks,
  );
}

/** The troubles that may be why no jump was seen at all. A stall with nothing moving near it hid nothing. */
export const troublesHidingAny = (motion: Motion, log: PictureLog): Trouble[] =>
  log.troubles().filter((trouble) => trouble.kind !== 'stalled' || stirsAround(trouble, motion, () => true));

/** What speaks against the best jump being well seen, and against its being the best. */
export function doubtsOfBest(
  best: Jump,
  jumps: Jump[],
  { missed, motion }: JumpSurvey,
  log: PictureLog,
): Evidence[] {
  const { hips, height } = best.apex;
  const filmed = spanOf(log.frames);
  const couldWin = (flightSec = 0): boolean => flightSec + ROUGH_ERROR_SEC > flightSecOf(best);

  function couldHideJump({ kind, fromSec, toSec }: Trouble): boolean {
    // Walking from the phone, and back to it, blocks and blurs and shakes its view.
    const isWalk = toSec < filmed.fromSec + OPENING_SEC || fromSec > filmed.toSec - OPENING_SEC;
    if (isWalk && kind !== 'stalled') return false;
    // A better jump outlasts any shorter trouble, and so shows its speed on one side of it.
    const takeoffSpeed = (GRAVITY * height * flightSecOf(best)) / 2;
    const minSpeed = toSec - fromSec > flightSecOf(best) ? 0 : STIR.speedShare * takeoffSpeed;
    return stirsAround(
      { fromSec, toSec },
      motion,
      ({ x, upSpeed }) => Math.abs(x - hips.x) < SAME_COLUMN * height && Math.abs(upSpeed) > minSpeed,
    );
  }

  const contacts = jumps
    .filter((jump) => couldWin(flightSecOf(jump)))
    .flatMap(({ takeoffSec, landingSec }) =>
      [takeoffSec, landingSec].map((sec) => spanAround(sec, DECISIVE_SEC)),
    );
  return [
    // Noise widens the margin, which carries it.
    ...log.evidenceAt([...contacts, ...log.troubles().filter(couldHideJump)], { dark: 'medium' }),
    ...(missed.some(({ roughSec }) => couldWin(roughSec)) ? [JUMP_MISSED] : []),
  ];
}

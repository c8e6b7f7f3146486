import { shootingPercent } from '@/lib/shootingPercent';
import type { DrillFindings, Marks, Point, RangedShot } from '../../contract';
import { type Evidence, measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import type { Drill, DrillContext } from '../types';
import { courtFrom } from './court';
import { evidenceOfShots } from './doubts';
import { endsOf, frameAround, hoopBetween, toRimWidths } from './hoop';
import { findRim } from './rim';
import { checkSetup, evidenceOfSetup } from './setup';
import { watchShots } from './watchShots';

/** With fewer pixels than this to a rim, the ball is under four across. */
const MIN_MARKED_PIXELS = 8;

interface Tally {
  value: number;
  shots: RangedShot[];
  totals: Pick<DrillFindings['free_throws'], 'makes' | 'unclear'> & {
    highlightSec: number;
    foundMarks: Marks;
  };
  evidence: [Evidence, ...Evidence[]];
}

async function tallyShots(context: DrillContext, arc?: Point[]): Promise<Tally> {
  const { clip, marks } = context;
  const marked = marks.rim && hoopBetween(marks.rim);
  if (!marked || marked.width < MIN_MARKED_PIXELS) {
    throw new Refusal(
      'rim_too_small',
      'The rim is too small to see. Move the phone closer and mark both of its ends.',
    );
  }
  const rim = await findRim(clip, marked);
  const line = arc?.map((mark) => toRimWidths(rim, mark));
  const session = await watchShots(context, rim, line && courtFrom(line, frameAround(rim, clip)));
  checkSetup(rim, clip, session);
  const shots = session.shots.map(({ atSec, made, unclear, placing, rangeUnknown }) => ({
    atSec: roundTo(atSec, 2),
    made,
    unclear,
    three: placing?.three ?? false,
    rangeUnknown,
  }));
  // A fault of the setup comes first, since it is what leaves shots in doubt.
  const [first, ...others] = [...evidenceOfSetup(rim, clip, session), evidenceOfShots(session)];
  const made = shots.filter((shot) => shot.made);
  return {
    value: shootingPercent(made.length, shots.length),
    shots,
    totals: {
      makes: made.length,
      unclear: shots.filter((shot) => shot.unclear).length,
      highlightSec: (made[0] ?? shots[0]).atSec,
      foundMarks: { rim: endsOf(rim), arc },
    },
    evidence: [first, ...others],
  };
}

export const freeThrows: Drill<'free_throws'> = async (context) => {
  const { value, shots, totals, evidence } = await tallyShots(context);
  const plain = shots.map(({ atSec, made, unclear }) => ({ atSec, made, unclear }));
  return measured<'free_throws'>(value, { ...totals, attempts: shots.length, shots: plain }, evidence);
};

export const shootaround: Drill<'shootaround'> = async (context) => {
  const { arc } = context.marks;
  const { value, shots, totals, evidence } = await tallyShots(context, arc);
  const threes = shots.filter((shot) => shot.three);
  const split = { threeMakes: threes.filter((shot) => shot.made).length, threeAttempts: threes.length };
  return measured<'shootaround'>(
    value,
    { ...totals, ...split, misses: shots.length - totals.makes, lineMarked: arc !== undefined, shots },
    evidence,
  );
};

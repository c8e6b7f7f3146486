import { min } from 'd3-array';
import { shootingPercent } from '@/utils/shootingPercent';
import type { Shot } from '../../contract';
import { measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import type { Drill, DrillContext } from '../types';
import { feetEvidence, filmingEvidence, lineEvidence, verdictEvidence } from './confidence';
import { threePointLine } from './court';
import { frameAround, type Hoop, hoopBetween, toRimWidths } from './hoop';
import { type WatchedShot, watchShots } from './watchShots';

/** With fewer pixels than this to a rim, the ball is under four across. */
const MIN_RIM_PIXELS = 8;
/** Toes are placed to about this many metres, so a shot any nearer the line could be a two or a three. */
const ON_LINE_M = 0.1;

function markedHoop({ marks: { rim } }: DrillContext): Hoop {
  const hoop = rim && hoopBetween(rim);
  if (hoop && hoop.width >= MIN_RIM_PIXELS) return hoop;
  throw new Refusal(
    'rim_too_small',
    'The rim is too small to see. Move the phone closer and mark both of its ends.',
  );
}

const plainShot = ({ atSec, made }: WatchedShot): Shot => ({ atSec: roundTo(atSec, 2), made });

function tally(shots: WatchedShot[]): { makes: number; unclear: number; highlightSec: number } {
  if (shots.length === 0) throw new Refusal('no_shots', 'No shots detected');
  const made = shots.filter((shot) => shot.made);
  const highlightSec = roundTo((made[0] ?? shots[0]).atSec, 2);
  return { makes: made.length, unclear: shots.filter((shot) => shot.unclear).length, highlightSec };
}

export const freeThrows: Drill<'free_throws'> = async (context) => {
  const { shots, filming } = await watchShots(context, markedHoop(context), false);
  const totals = tally(shots);
  const attempts = shots.length;
  return measured<'free_throws'>(
    shootingPercent(totals.makes, attempts),
    { ...totals, attempts, shots: shots.map(plainShot) },
    [verdictEvidence(totals.unclear, attempts), ...filmingEvidence(filming)],
  );
};

export const shootaround: Drill<'shootaround'> = async (context) => {
  const hoop = markedHoop(context);
  const arc = context.marks.arc?.map((mark) => toRimWidths(hoop, mark));
  const { shots, filming } = await watchShots(context, hoop, arc !== undefined);
  const totals = tally(shots);
  const behindLine = arc && threePointLine(arc, frameAround(hoop, context.clip));
  // Both feet must be behind the line, so the one nearer the hoop decides.
  const marginsM = shots.map(({ feet }) => behindLine && feet && min(feet, behindLine));
  const split = shots.map((shot, i) => ({ ...plainShot(shot), three: (marginsM[i] ?? 0) > 0 }));
  const threes = split.filter((shot) => shot.three);
  const unplaced = arc ? marginsM.filter((margin) => margin === undefined).length : 0;
  const onLine = marginsM.filter((margin) => margin !== undefined && Math.abs(margin) < ON_LINE_M).length;
  return measured<'shootaround'>(
    shootingPercent(totals.makes, shots.length),
    {
      ...totals,
      misses: shots.length - totals.makes,
      threeMakes: threes.filter((shot) => shot.made).length,
      threeAttempts: threes.length,
      shots: split,
    },
    [
      verdictEvidence(totals.unclear, shots.length),
      ...filmingEvidence(filming),
      feetEvidence(unplaced, shots.length),
      lineEvidence(onLine),
    ],
  );
};

import { shootingPercent } from '@/lib/shootingPercent';
import type { Shot } from '../../contract';
import { measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import { Refusal } from '../../refusal';
import type { Drill, DrillContext } from '../types';
import { feetEvidence, filmingEvidence, lineEvidence, verdictEvidence } from './confidence';
import { courtFrom } from './court';
import { frameAround, type Hoop, hoopBetween, toRimWidths } from './hoop';
import { type WatchedShot, watchShots } from './watchShots';

/** With fewer pixels than this to a rim, the ball is under four across. */
const MIN_RIM_PIXELS = 8;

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
  const { shots, filming } = await watchShots(context, markedHoop(context));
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
  const court = arc && courtFrom(arc, frameAround(hoop, context.clip));
  const { shots, filming } = await watchShots(context, hoop, court);
  const totals = tally(shots);
  const split = shots.map((shot) => ({ ...plainShot(shot), three: shot.placing?.three ?? false }));
  const threes = split.filter((shot) => shot.three);
  const unplaced = shots.filter(({ placing }) => court && !placing).length;
  const onLine = shots.filter(({ placing }) => placing?.onLine).length;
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

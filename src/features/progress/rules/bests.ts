// What can be a personal best, and how a new result compares with it. docs/progress.md states the rules.
import { DRILLS, type DrillCode } from '@/lib/drills';
import { formatGap } from '@/lib/formatDrillValue';
import type { Units } from '@/lib/units';
import type { Score } from './score';

/** With fewer, one lucky run would be a percentage that nothing can beat. */
export const FEWEST_SHOTS = 10;

/** The confidence that promises nothing. Such a result is listed, but sets no best and shapes no chart. */
export const UNTRUSTED = 'low';

export const isTrusted = ({ confidence }: Score): boolean => confidence !== UNTRUSTED;

function canBeBest(score: Score): boolean {
  return isTrusted(score) && (score.attempts === null || score.attempts >= FEWEST_SHOTS);
}

/** Shown where no result qualifies. */
export function whatSetsABest(drill: DrillCode): string {
  const shots = DRILLS[drill].unit === 'percent' ? `${FEWEST_SHOTS} shots or more, at ` : '';
  return `A best needs ${shots}medium or high confidence.`;
}

/** How much better one value is than another. Negative when it is worse. */
export function gainOver(drill: DrillCode, value: number, other: number): number {
  // Rounding removes the dust of subtracting decimals, which could tip a gap over its margin.
  const rise = Number((value - other).toFixed(6));
  return DRILLS[drill].betterIs === 'higher' ? rise : 0 - rise;
}

export interface Comparison {
  /** `barred` is a result that cannot be a best. */
  standing: 'first' | 'newBest' | 'level' | 'behind' | 'barred';
  message: string;
}

/** How a new result stands against the best before it. A gap inside either one's margin is level. */
export function compareWithBest(
  drill: DrillCode,
  score: Score,
  best: Score | null,
  units: Units,
): Comparison {
  if (!canBeBest(score)) return { standing: 'barred', message: whatSetsABest(drill) };
  if (!best) return { standing: 'first', message: 'Your first best' };
  const gain = gainOver(drill, score.value, best.value);
  if (gain === 0 && (score.attempts ?? 0) > (best.attempts ?? 0)) {
    return { standing: 'newBest', message: 'New best, from more shots' };
  }
  if (Math.abs(gain) <= Math.max(score.margin ?? 0, best.margin ?? 0)) {
    return { standing: 'level', message: `Level with your best${gain === 0 ? '' : ', within the margin'}` };
  }
  const gap = formatGap(drill, Math.abs(gain), units);
  return gain > 0
    ? { standing: 'newBest', message: `New best, by ${gap}` }
    : { standing: 'behind', message: `${gap} off your best` };
}

import { sort } from 'd3-array';
import fc from 'fast-check';
import type { DatedScore } from '@/features/progress/rules/score';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import { shootingPercent } from '@/lib/shootingPercent';
import { sampleResult } from './sampleResults';

const HOUR_MS = 3_600_000;

/** Few distinct values, so that ties are common. */
function anyOutcome(drill: DrillCode) {
  const { unit } = DRILLS[drill];
  if (unit === 'percent') {
    return fc.tuple(fc.constantFrom(1, 4, 9, 10, 20), fc.nat(4)).map(([attempts, quarters]) => {
      const makes = Math.floor((attempts * quarters) / 4);
      const found = drill === 'free_throws' ? { makes, attempts } : { makes, misses: attempts - makes };
      return { value: shootingPercent(makes, attempts), found };
    });
  }
  const step = { inches: 10, seconds: 100, count: 1 }[unit];
  const margin = unit === 'count' ? fc.constant(undefined) : fc.constantFrom(undefined, 1 / step, 3 / step);
  return fc.tuple(fc.integer({ min: 200, max: 208 }), margin).map(([steps, margin]) => ({
    value: steps / step,
    found: { margin },
  }));
}

/** A drill and some saved results of it, in no order, no two at one moment, over up to 200 days. */
export const anyHistory = fc.constantFrom(...DRILL_CODES).chain((drill) => {
  const hoursAgo = fc.oneof(fc.nat(100), fc.nat(200 * 24));
  const result = fc
    .tuple(anyOutcome(drill), fc.constantFrom('low', 'medium', 'high'), hoursAgo)
    .map(([{ value, found }, confidence, hours]) => {
      const { details, recordedAt } = sampleResult(drill);
      return {
        drillCode: drill,
        value,
        confidence,
        recordedAt: new Date(recordedAt.getTime() - hours * HOUR_MS),
        details: { ...details, ...found },
      };
    });
  const results = fc.uniqueArray(result, {
    selector: ({ recordedAt }) => recordedAt.getTime(),
    minLength: 1,
    maxLength: 90,
    size: 'max',
  });
  return fc.record({ drill: fc.constant(drill), results });
});

/** First by value, then by shots, then by date, among trusted results of 10 shots or more. */
export function bestOf(drill: DrillCode, scores: DatedScore[]): DatedScore | undefined {
  return sort(
    scores.filter(({ confidence, attempts }) => confidence !== 'low' && (attempts ?? 10) >= 10),
    ({ value }) => (DRILLS[drill].betterIs === 'lower' ? value : -value),
    ({ attempts }) => -(attempts ?? 0),
    ({ recordedAt }) => recordedAt,
  )[0];
}

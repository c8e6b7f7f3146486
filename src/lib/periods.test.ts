import { range } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { merged, overlap, without } from './periods';

const anyEnd = fc.oneof({ weight: 20, arbitrary: fc.nat(30) }, fc.constant(NaN));
const anyPeriod = fc.record({ start: anyEnd, end: anyEnd });
const instantsOf = (periods) => periods.flatMap(({ start, end }) => range(start, end));

test('merging, cutting and overlapping agree with counting the instants one by one', () => {
  fc.assert(
    fc.property(anyPeriod, fc.array(anyPeriod), (whole, others) => {
      const taken = new Set(instantsOf(others));
      const left = instantsOf([whole]).filter((instant) => !taken.has(instant));
      expect(instantsOf(merged(others))).toEqual(range(31).filter((instant) => taken.has(instant)));
      expect(instantsOf(without(whole, others))).toEqual(left);
      expect(others.some((other) => overlap(whole, other))).toBe(left.length < instantsOf([whole]).length);
    }),
    { seed: 3, numRuns: 300 },
  );
});

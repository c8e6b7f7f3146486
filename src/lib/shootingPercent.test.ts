import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shootingPercent } from './shootingPercent';

test.each([
  [7, 10, 70],
  [0, 4, 0],
  [4, 4, 100],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [23, 80, 28.8],
])('%i of %i is %d%%', (makes, attempts, percent) => {
  expect(shootingPercent(makes, attempts)).toBe(percent);
});

test.each([
  [0, 0],
  [5, 4],
  [-1, 4],
  [1.5, 4],
  [NaN, 4],
])('%d of %d has no percentage', (makes, attempts) => {
  expect(() => shootingPercent(makes, attempts)).toThrow(RangeError);
});

test('stays within half a step of the exact share', () => {
  fc.assert(
    fc.property(fc.nat(500), fc.integer({ min: 1, max: 500 }), (makes, misses) => {
      const exact = (100 * makes) / (makes + misses);
      expect(Math.abs(shootingPercent(makes, makes + misses) - exact)).toBeLessThanOrEqual(0.05 + 1e-9);
    }),
    { seed: 1 },
  );
});

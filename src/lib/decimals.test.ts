import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatQuantity, toStored, UNIT_SYSTEMS } from './units';

test('a typed half is listed rounded up, in any units', () => {
  expect(formatQuantity(150.35, 'weight', 'imperial')).toBe('150.4 lb');
  expect(formatQuantity(70.25, 'length', 'imperial')).toBe('70.3 in');
  const roundsUp = fc.property(
    fc.integer({ min: 300, max: 4000 }),
    fc.constantFrom(...UNIT_SYSTEMS),
    (tenths, units) => {
      const stored = toStored(Number(`${(tenths / 10).toFixed(1)}5`), 'weight', units);
      expect(parseFloat(formatQuantity(stored, 'weight', units))).toBe((tenths + 1) / 10);
    },
  );
  fc.assert(roundsUp, { seed: 1, numRuns: 500 });
});

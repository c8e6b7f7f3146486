import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDrillValue } from './formatDrillValue';
import { formatQuantity, toShown, toStored } from './units';

test('a metric value comes back from storage as it was typed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000 }),
      fc.constantFrom('length', 'weight'),
      (tenths, quantity) => {
        expect(toShown(toStored(tenths / 10, quantity, 'metric'), quantity, 'metric')).toBeCloseTo(
          tenths / 10,
          9,
        );
      },
    ),
    { seed: 1 },
  );
});

test('weights are shown in the user’s units', () => {
  expect(formatQuantity(150, 'weight', 'imperial')).toBe('150.0 lb');
  expect(formatQuantity(150, 'weight', 'metric')).toBe('68.0 kg');
});

test.each([
  ['vertical_jump', 12.1, 'imperial', '12.1 in'],
  ['vertical_jump', 12.1, 'metric', '30.7 cm'],
  ['dash_10m', 1.8, 'metric', '1.80 s'],
  ['shootaround', 70, 'imperial', '70.0%'],
  ['free_throws', 0, 'imperial', '0.0%'],
  ['freestyle_dribble', 42, 'metric', '42 dribbles'],
  ['juggles', 1, 'imperial', '1 touch'],
] as const)('%s of %d in %s units reads %s', (drill, value, units, shown) => {
  expect(formatDrillValue(drill, value, units)).toBe(shown);
});

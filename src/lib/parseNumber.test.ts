import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCount, parseAmount } from './parseNumber';

test.each(['72.5', '72,5', ' 72.5 ', '\u00a072,50\n', '072.5', '７２．５', '٧٢٫٥', '۷۲.۵'])(
  'reads %j as 72.5',
  (typed) => {
    expect(parseAmount(typed)).toBe(72.5);
  },
);

test.each(['', ' ', '.', '7 2', '72.5.1', '1,234.5', `5'11"`, '72 kg', '1e2', '0x10', 'Infinity'])(
  'refuses %j',
  (typed) => {
    expect(parseAmount(typed)).toBeNaN();
  },
);

test('a count with a thousands separator is refused, not read as 1', () => {
  expect(['1,000', '1.000', '12', '12.0'].map(parseCount)).toEqual([NaN, NaN, 12, 12]);
});

test('a comma and spaces never change the number', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.constantFrom('', ' ', '\t'), (hundredths, space) => {
      const clean = (hundredths / 100).toFixed(2);
      expect(parseAmount(space + clean.replace('.', ',') + space)).toBe(Number(clean));
    }),
    { seed: 1 },
  );
});

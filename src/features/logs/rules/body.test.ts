import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problems } from '../../../../tests/support/logEntries';
import { UNIT_SYSTEMS } from '@/lib/units';
import { bodyRule, bodyValues, readBody } from './body';

const date = '2024-05-10';
const typed = (heightIn, weightLb, units) =>
  bodyRule(units).safeParse(readBody({ date, heightIn, weightLb }, units));
const anyUnits = fc.constantFrom(...UNIT_SYSTEMS);
const anyBody = fc.record({
  date: fc.constant(date),
  heightIn: fc.double({ min: 36, max: 96, noNaN: true }),
  weightLb: fc.double({ min: 60, max: 400, noNaN: true }),
});

test('metric entry is stored in inches and pounds, unrounded', () => {
  const { data } = typed('180', '72,5', 'metric');
  expect(data.heightIn).toBeCloseTo(70.866141732, 8);
  expect(data.weightLb).toBeCloseTo(159.835140084, 8);
});

test('messages are in the user’s units, and one bad field does not hide another', () => {
  expect(problems(typed('20', '', 'imperial'))).toEqual({
    heightIn: 'Height must be between 36 and 96 in',
    weightLb: 'Enter your weight as a number',
  });
  expect(problems(typed('1.8', '200', 'metric'))).toEqual({
    heightIn: 'Height must be between 91.5 and 243.8 cm',
    weightLb: 'Weight must be between 27.3 and 181.4 kg',
  });
});

test.each([
  ['36', '60', 'imperial', 0],
  ['96', '400', 'imperial', 0],
  ['35.99', '59.99', 'imperial', 2],
  ['96.01', '400.01', 'imperial', 2],
  ['91.44', '27.2155422', 'metric', 0],
  ['243.84', '181.436948', 'metric', 0],
  ['91.43', '27.21', 'metric', 2],
  ['243.85', '181.44', 'metric', 2],
])('at the limits, %s and %s in %s give %i problems', (height, weight, units, count) => {
  expect(Object.keys(problems(typed(height, weight, units)))).toHaveLength(count);
});

test('opening and saving an entry, in any units and any number of times, never changes it', () => {
  fc.assert(
    fc.property(anyBody, fc.array(anyUnits, { minLength: 1 }), (body, edits) => {
      const after = edits.reduce(
        (before, units) => bodyRule(units).parse(readBody(bodyValues(units, before), units, before)),
        body,
      );
      expect(after).toEqual(body);
    }),
    { seed: 2 },
  );
});

test('a changed number reads back as it was typed, and leaves the other alone', () => {
  fc.assert(
    fc.property(anyBody, anyUnits, fc.integer({ min: 6000, max: 18_000 }), (body, units, hundredths) => {
      const weightLb = String(hundredths / 100);
      const after = readBody({ ...bodyValues(units, body), weightLb }, units, body);
      expect(bodyValues(units, after).weightLb).toBe(weightLb);
      expect(after.heightIn).toBe(body.heightIn);
    }),
    { seed: 3 },
  );
});

test('a new entry offers the latest height, exactly, and no weight', () => {
  fc.assert(
    fc.property(anyBody, anyUnits, (latest, units) => {
      const values = bodyValues(units, undefined, latest);
      expect(values.weightLb).toBe('');
      expect(readBody(values, units, undefined, latest).heightIn).toBe(latest.heightIn);
    }),
    { seed: 4 },
  );
});

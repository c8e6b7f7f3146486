import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { ageGroupOf, ageOn } from './age';

it.each([
  ['2014-06-15', '2027-06-14', 'tooYoung'],
  ['2014-06-15', '2027-06-15', 'minor'],
  ['2009-01-01', '2026-12-31', 'minor'],
  ['2009-01-01', '2027-01-01', 'adult'],
  ['2012-02-29', '2025-02-28', 'tooYoung'],
  ['2012-02-29', '2025-03-01', 'minor'],
  ['2010-03-01', '2028-02-29', 'minor'],
])('someone born on %s is, on %s, %s', (birthDate, day, group) => {
  expect(ageGroupOf(birthDate, day)).toBe(group);
});

it('counts the same whole years as a calendar library, leap-day births aside', () => {
  const day = fc.nat(40_000).map((days) => DateTime.utc(1940).plus({ days }));
  const agrees = fc.property(day, fc.nat(40_000), (birth, days) => {
    fc.pre(birth.toFormat('MM-dd') !== '02-29');
    const later = birth.plus({ days });
    expect(ageOn(birth.toISODate()!, later.toISODate()!)).toBe(later.diff(birth, ['years', 'days']).years);
  });
  fc.assert(agrees, { seed: 13, numRuns: 2000 });
});

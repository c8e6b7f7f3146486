import { addDays } from 'date-fns/addDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ageGroupOf, wholeYearsBetween } from './age';
import { dayAt } from './calendar';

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
  const day = fc.nat(40_000).map((days) => addDays('1940-01-01T12:00', days));
  const agrees = fc.property(day, fc.nat(40_000), (birth, days) => {
    fc.pre(!dayAt(birth).endsWith('02-29'));
    const later = addDays(birth, days);
    expect(wholeYearsBetween(dayAt(birth), dayAt(later))).toBe(differenceInYears(later, birth));
  });
  fc.assert(agrees, { seed: 13, numRuns: 2000 });
});

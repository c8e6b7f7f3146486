export const MINIMUM_AGE = 13;
const ADULT_AGE = 18;

export type AgeGroup = 'tooYoung' | 'minor' | 'adult';

/**
 * Whole years between two YYYY-MM-DD dates. Comparing month and day as text needs no time zone, and
 * turns a 29 February birthday over on 1 March.
 */
export function wholeYearsBetween(birthDate: string, day: string): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function ageGroupOf(birthDate: string, day: string): AgeGroup {
  const age = wholeYearsBetween(birthDate, day);
  if (age < MINIMUM_AGE) return 'tooYoung';
  return age < ADULT_AGE ? 'minor' : 'adult';
}

import { z } from 'zod';
import { EARLIEST_DAY, today } from '@/lib/calendar';

// No rule here aborts, so that one press of Save reports every field, and the rules between fields too.

export function isDay(text: unknown): text is string {
  return z.iso.date().safeParse(text).success;
}

/** What an entry is checked against. What an edit leaves as it was is not judged by today's date or by newer rules. */
export interface Setting<Entry> {
  /** The stored entry, if this is an edit. */
  before?: Entry;
  birthDate?: string;
}

export function dayProblem(
  day: string,
  stored?: string | null,
  birthDate = EARLIEST_DAY,
): string | undefined {
  if (!isDay(day)) return 'Choose a date';
  if (day === stored) return undefined;
  if (day < EARLIEST_DAY) return 'Check the year';
  if (day < birthDate) return 'This date is before you were born';
  return day > today() ? 'The date cannot be in the future' : undefined;
}

export type Refuse = (message: string | undefined | false, ...path: PropertyKey[]) => void;

/** Makes a zod refinement of a check that names each problem at its field. A message that is absent is no problem. */
export function checkedBy<Value>(
  check: (value: Value, refuse: Refuse) => void,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) =>
    check(value, (message, ...path) => message && context.addIssue({ code: 'custom', message, path }));
}

export function pastDay(stored?: string, birthDate?: string): z.ZodString {
  return z.string().superRefine(checkedBy((day, refuse) => refuse(dayProblem(day, stored, birthDate))));
}

export function wholeNumber(
  min: number,
  max: number,
  error: string = `Enter a whole number from ${min} to ${max}`,
): z.ZodType<number, number> {
  return z.custom<number>(
    (value) => Number.isInteger(value) && Number(value) >= min && Number(value) <= max,
    {
      error,
      abort: false,
    },
  );
}

export const painScore = wholeNumber(0, 10);

export function shortText(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

import { z } from 'zod';
import { EARLIEST_DAY, today } from '@/lib/calendar';

// No rule here aborts, so that one press of Save reports every field, and the rules between fields too.

export function isDay(text: unknown): text is string {
  return z.iso.date().safeParse(text).success;
}

export const pastDay = z
  .string()
  .refine(isDay, 'Choose a date')
  .refine((day) => !isDay(day) || day >= EARLIEST_DAY, 'Check the year')
  .refine((day) => !isDay(day) || day <= today(), 'The date cannot be in the future');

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

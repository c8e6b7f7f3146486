import { z } from 'zod';

export const COUNTDOWNS_SEC = [5, 10, 20] as const;

/** What an athlete sets once. A stored choice that is missing or unknown takes its default. */
export const filmingChoices = z.object({
  facing: z.enum(['back', 'front']).catch('back'),
  countdownSec: z.literal(COUNTDOWNS_SEC).catch(10),
  speaks: z.boolean().catch(true),
});

export type FilmingChoices = z.infer<typeof filmingChoices>;

export const USUAL_CHOICES = filmingChoices.parse({});

export function nextCountdown(countdownSec: FilmingChoices['countdownSec']): FilmingChoices['countdownSec'] {
  return COUNTDOWNS_SEC[(COUNTDOWNS_SEC.indexOf(countdownSec) + 1) % COUNTDOWNS_SEC.length];
}

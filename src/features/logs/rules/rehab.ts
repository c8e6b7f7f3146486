import { z } from 'zod';
import { formatDay, today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { painScore, pastDay, shortText, wholeNumber } from './fieldRules';

export interface RehabEntry {
  date: string;
  durationMin: number;
  notes: string;
  painAfter: number;
}

export function rehabRule(onsetDate: string): z.ZodType<RehabEntry, RehabEntry> {
  return z.object({
    date: pastDay.refine(
      (date) => date >= onsetDate,
      `A session cannot be before the onset, ${formatDay(onsetDate)}`,
    ),
    durationMin: wholeNumber(1, 600),
    notes: shortText(1000),
    painAfter: painScore,
  });
}

export type RehabValues = Record<keyof RehabEntry, string>;

export function rehabValues(session?: RehabEntry): RehabValues {
  return {
    date: session?.date ?? today(),
    durationMin: String(session?.durationMin ?? ''),
    notes: session?.notes ?? '',
    painAfter: String(session?.painAfter ?? ''),
  };
}

export function readRehab(values: RehabValues): RehabEntry {
  return { ...values, durationMin: parseCount(values.durationMin), painAfter: parseCount(values.painAfter) };
}

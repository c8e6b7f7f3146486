import { z } from 'zod';
import { formatDay, today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { checkedBy, painScore, pastDay, type Setting, shortText, wholeNumber } from './fieldRules';
import type { InjuryEntry } from './injury';

export interface RehabEntry {
  date: string;
  durationMin: number;
  notes: string;
  painAfter: number;
}

/** When the session's injury began and, if it has, ended. */
export type InjurySpan = Pick<InjuryEntry, 'onsetDate' | 'returnedDate'>;

export function rehabRule(
  { onsetDate, returnedDate }: InjurySpan,
  { before }: Setting<RehabEntry> = {},
): z.ZodType<RehabEntry, RehabEntry> {
  const withinInjury = checkedBy((date: string, refuse) => {
    if (date < onsetDate) refuse(`A session cannot be before the onset, ${formatDay(onsetDate)}`);
    if (returnedDate && date > returnedDate && date !== before?.date) {
      refuse(
        `You returned on ${formatDay(returnedDate)}. To add a later session, reopen the injury or change its return date.`,
      );
    }
  });
  return z.object({
    date: pastDay(before?.date).superRefine(withinInjury),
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

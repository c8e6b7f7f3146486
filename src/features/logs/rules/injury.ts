import { z } from 'zod';
import {
  INJURY_SIDES,
  INJURY_STATUSES,
  STATUS_LABELS,
  type InjurySide,
  type InjuryStatus,
} from '@/lib/logTerms';
import { formatDay, today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { hasLetter } from '@/lib/visibleText';
import { checkedBy, dayProblem, isDay, painScore, pastDay, type Setting, shortText } from './fieldRules';

/** Soreness often clears with no rehab, so active may go straight to returned. */
const NEXT_STATUSES: Record<InjuryStatus, readonly InjuryStatus[]> = {
  active: ['active', 'rehab', 'returned'],
  rehab: ['active', 'rehab', 'returned'],
  returned: ['returned', 'active'],
};

/** A new entry may describe an injury at any stage. */
export function statusesAfter(status?: InjuryStatus): readonly InjuryStatus[] {
  return status ? NEXT_STATUSES[status] : INJURY_STATUSES;
}

export function statusAfterRehabSession(status: InjuryStatus): InjuryStatus {
  return status === 'active' ? 'rehab' : status;
}

export interface InjuryEntry {
  bodyArea: string;
  side: InjurySide;
  description: string;
  onsetDate: string;
  painLevel: number;
  status: InjuryStatus;
  returnedDate: string | null;
}

interface InjurySetting extends Setting<InjuryEntry> {
  /** The dates of its first and last rehab sessions, if it has any. */
  sessions?: { first: string | null; last: string | null };
}

function returnProblem(
  { onsetDate, returnedDate }: InjuryEntry,
  { before, sessions }: InjurySetting,
): string | undefined {
  if (!returnedDate) return 'Choose the date you returned';
  if (isDay(onsetDate) && returnedDate < onsetDate) return 'The return date cannot be before the onset date';
  if (returnedDate !== before?.returnedDate && sessions?.last && returnedDate < sessions.last) {
    return `The return cannot be before the last rehab session, ${formatDay(sessions.last)}`;
  }
  return dayProblem(returnedDate, before?.returnedDate);
}

export function injuryRule(setting: InjurySetting = {}): z.ZodType<InjuryEntry, InjuryEntry> {
  const { before, birthDate, sessions } = setting;
  return z
    .object({
      bodyArea: shortText(60).refine(
        (area) => hasLetter(area) || (area !== '' && area === before?.bodyArea),
        'Enter the body area',
      ),
      side: z.enum(INJURY_SIDES),
      description: shortText(1000),
      onsetDate: pastDay(before?.onsetDate, birthDate),
      painLevel: painScore,
      status: z.enum(INJURY_STATUSES),
      returnedDate: z.string().nullable(),
    })
    .superRefine(
      checkedBy((entry, refuse) => {
        if (entry.status === 'returned') refuse(returnProblem(entry, setting), 'returnedDate');
        if (before && !statusesAfter(before.status).includes(entry.status)) {
          refuse(
            `“${STATUS_LABELS[before.status]}” cannot go back to “${STATUS_LABELS[entry.status]}”`,
            'status',
          );
        }
        if (sessions?.first && entry.onsetDate > sessions.first) {
          refuse(
            `The onset cannot be after the first rehab session, ${formatDay(sessions.first)}`,
            'onsetDate',
          );
        }
      }),
    )
    .transform((entry) => (entry.status === 'returned' ? entry : { ...entry, returnedDate: null }));
}

export type InjuryValues = Omit<InjuryEntry, 'painLevel' | 'returnedDate'> & {
  painLevel: string;
  returnedDate: string;
};

export function injuryValues(injury?: InjuryEntry): InjuryValues {
  return {
    bodyArea: injury?.bodyArea ?? '',
    side: injury?.side ?? 'na',
    description: injury?.description ?? '',
    onsetDate: injury?.onsetDate ?? today(),
    painLevel: String(injury?.painLevel ?? ''),
    status: injury?.status ?? 'active',
    returnedDate: injury?.returnedDate ?? '',
  };
}

export function readInjury(values: InjuryValues): InjuryEntry {
  return { ...values, painLevel: parseCount(values.painLevel), returnedDate: values.returnedDate || null };
}

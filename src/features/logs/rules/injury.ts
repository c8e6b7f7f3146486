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
import { isDay, painScore, pastDay, shortText } from './fieldRules';

/** Soreness often clears with no rehab, so active may go straight to returned. */
const NEXT_STATUSES: Record<InjuryStatus, readonly InjuryStatus[]> = {
  active: ['active', 'rehab', 'returned'],
  rehab: ['rehab', 'returned'],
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

/** What is already on record about the injury that is being changed. */
export interface InjuryHistory {
  status: InjuryStatus;
  firstSessionDate: string | null;
}

function returnedDateProblem({ onsetDate, returnedDate }: InjuryEntry): string | undefined {
  if (!returnedDate) return 'Choose the date you returned';
  if (isDay(onsetDate) && returnedDate < onsetDate) return 'The return date cannot be before the onset date';
  return pastDay.safeParse(returnedDate).error?.issues[0].message;
}

export function injuryRule(history?: InjuryHistory): z.ZodType<InjuryEntry, InjuryEntry> {
  return z
    .object({
      bodyArea: shortText(60).min(1, 'Enter the body area'),
      side: z.enum(INJURY_SIDES),
      description: shortText(1000),
      onsetDate: pastDay,
      painLevel: painScore,
      status: z.enum(INJURY_STATUSES),
      returnedDate: z.string().nullable(),
    })
    .superRefine((entry, context) => {
      const refuse = (field: keyof InjuryEntry, message: string): void =>
        context.addIssue({ code: 'custom', message, path: [field] });
      const problem = entry.status === 'returned' && returnedDateProblem(entry);
      if (problem) refuse('returnedDate', problem);
      if (history && !statusesAfter(history.status).includes(entry.status)) {
        refuse(
          'status',
          `“${STATUS_LABELS[history.status]}” cannot go back to “${STATUS_LABELS[entry.status]}”`,
        );
      }
      if (history?.firstSessionDate && entry.onsetDate > history.firstSessionDate) {
        refuse(
          'onsetDate',
          `The onset cannot be after the first rehab session, ${formatDay(history.firstSessionDate)}`,
        );
      }
    })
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

import type { BodyEntry } from '@/features/logs/rules/body';
import type { GameEntry } from '@/features/logs/rules/game';
import type { InjuryEntry } from '@/features/logs/rules/injury';
import type { RehabEntry } from '@/features/logs/rules/rehab';
import type { SleepEntry } from '@/features/logs/rules/sleep';

// A valid entry of each kind, for a test to change.

export const game = (date = '2024-05-10'): GameEntry => ({
  date,
  sport: 'basketball',
  opponent: 'Eastside',
  minutes: 28,
  stats: { points: 14, rebounds: 6, assists: 1 },
});

export const sleep = (date = '2024-05-10'): SleepEntry => ({
  date,
  bedtime: `${date}T00:15:00Z`,
  wakeTime: `${date}T07:45:00Z`,
  quality: 4,
  naps: [],
});

export const injury = (onsetDate = '2024-05-10'): InjuryEntry => ({
  bodyArea: 'Ankle',
  side: 'left',
  description: 'Rolled it on a landing',
  onsetDate,
  painLevel: 6,
  status: 'active',
  returnedDate: null,
});

export const rehab = (date = '2024-05-12'): RehabEntry => ({
  date,
  durationMin: 30,
  notes: 'Band work',
  painAfter: 3,
});

export const body = (date = '2024-05-10'): BodyEntry => ({ date, heightIn: 70, weightLb: 160 });

/** The first message for each field, as a form shows them. */
export function problems(result: { error?: { issues: { path: PropertyKey[]; message: string }[] } }) {
  const issues = [...(result.error?.issues ?? [])].reverse();
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

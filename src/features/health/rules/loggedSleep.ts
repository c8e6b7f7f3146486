import { groups } from 'd3-array';
import { sleepIntervals, type SleepEntry } from '@/features/logs/rules/sleep';
import { minutesCovered, type DailyTotals } from '@/lib/healthDays';

/** Nights and naps together, as a watch counts them. A night logged twice counts once. */
export function loggedSleepByDay(entries: SleepEntry[]): DailyTotals {
  const byDay = groups(entries, (entry) => entry.date);
  return Object.fromEntries(
    byDay.map(([day, logged]) => [day, minutesCovered(logged.flatMap(sleepIntervals))]),
  );
}

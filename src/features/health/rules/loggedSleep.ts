import { rollups } from 'd3-array';
import { napPeriod, nightOf, type SleepEntry } from '@/features/logs/rules/sleep';
import { dayOf } from '@/lib/calendar';
import { minutesCovered, type DailyTotals } from '@/lib/healthDays';
import { overlap } from '@/lib/periods';

/** Nights and naps together, as a watch counts them. Of a night that was logged twice, the first given counts. */
export function loggedSleepByDay(entries: SleepEntry[]): DailyTotals {
  const nights = entries
    .map((entry) => ({ day: entry.date, period: nightOf(entry) }))
    .filter(({ period }) => period.start < period.end)
    .filter(({ period }, index, all) => !all.slice(0, index).some((other) => overlap(other.period, period)));
  const naps = entries
    .flatMap((entry) => entry.naps)
    .map((nap) => ({ day: dayOf(nap.start), period: napPeriod(nap) }));
  const totals = rollups(
    [...nights, ...naps],
    (sleeps) => minutesCovered(sleeps.map(({ period }) => period)),
    ({ day }) => day,
  );
  return Object.fromEntries(totals);
}

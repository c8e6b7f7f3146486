import { sum } from 'd3-array';
import { parseISO } from 'date-fns/parseISO';
import { dayAt, daysAfter, today } from './calendar';
import { merged, type Period } from './periods';

export const HEALTH_DAYS_SHOWN = 14;

/** Waking for less than this is a break in one sleep, not the start of another. */
const LONGEST_BREAK_MIN = 90;
const MINUTE_MS = 60_000;

/** By YYYY-MM-DD. A day with no data is absent, never 0. */
export type DailyTotals = Partial<Record<string, number>>;

const HEALTH_MEASURES = ['sleepMin', 'steps', 'energyKcal'] as const;
export type HealthMeasure = (typeof HEALTH_MEASURES)[number];
export type HealthDays = Partial<Record<HealthMeasure, DailyTotals>>;

/** For each measure, whether any day has data. */
export function measuresWithData(days: HealthDays): boolean[] {
  return HEALTH_MEASURES.map((measure) => Object.keys(days[measure] ?? {}).length > 0);
}

/** The days that the Health tab shows, newest first. */
export function shownDays(): string[] {
  const latest = today();
  return Array.from({ length: HEALTH_DAYS_SHOWN }, (_, daysAgo) => daysAfter(latest, -daysAgo));
}

export function firstShownDay(): string {
  return shownDays()[HEALTH_DAYS_SHOWN - 1];
}

/** Local midnights. Sleep is read from a day earlier, because the first night starts the evening before. */
export function readingSpan(firstDay: string): { sleepStart: Date; start: Date; end: Date } {
  return {
    sleepStart: parseISO(daysAfter(firstDay, -1)),
    start: parseISO(firstDay),
    end: parseISO(daysAfter(today(), 1)),
  };
}

export function minutesCovered(periods: Period[]): number {
  return Math.round(sum(merged(periods), ({ start, end }) => end - start) / MINUTE_MS);
}

/** Minutes asleep by day of waking. Time that several sources recorded counts once. */
export function sleepByWakingDay(asleep: Period[], firstDay: string): DailyTotals {
  const byDay = new Map<string, Period[]>();
  let later: Period | undefined;
  let wakingDay = '';
  for (const stretch of merged(asleep).reverse()) {
    const endsASleep = !later || later.start - stretch.end > LONGEST_BREAK_MIN * MINUTE_MS;
    if (endsASleep) wakingDay = dayAt(stretch.end);
    if (wakingDay >= firstDay) byDay.set(wakingDay, [...(byDay.get(wakingDay) ?? []), stretch]);
    later = stretch;
  }
  return Object.fromEntries([...byDay].map(([day, stretches]) => [day, minutesCovered(stretches)]));
}

import { sum } from 'd3-array';
import { DateTime, Interval } from 'luxon';

export const HEALTH_DAYS_SHOWN = 14;

/** Waking for less than this is a break in one sleep, not the start of another. */
const LONGEST_BREAK_MIN = 90;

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
  const now = DateTime.now();
  return Array.from({ length: HEALTH_DAYS_SHOWN }, (_, daysAgo) => now.minus({ days: daysAgo }).toISODate());
}

export function firstShownDay(): string {
  return shownDays()[HEALTH_DAYS_SHOWN - 1];
}

/** Local midnights. Sleep is read from a day earlier, because the first night starts the evening before. */
export function readingSpan(firstDay: string): { sleepStart: Date; start: Date; end: Date } {
  const start = DateTime.fromISO(firstDay);
  return {
    sleepStart: start.minus({ days: 1 }).toJSDate(),
    start: start.toJSDate(),
    end: DateTime.now().plus({ days: 1 }).startOf('day').toJSDate(),
  };
}

function union(intervals: Interval[]): Interval<true>[] {
  return Interval.merge(
    intervals.filter((interval) => interval.isValid && !interval.isEmpty()),
  ) as Interval<true>[];
}

export function minutesCovered(intervals: Interval[]): number {
  return Math.round(sum(union(intervals), (interval) => interval.length('minutes')));
}

/** Minutes asleep by day of waking. Time that several sources recorded counts once. */
export function sleepByWakingDay(asleep: Interval[], firstDay: string): DailyTotals {
  const byDay = new Map<string, Interval[]>();
  let later: Interval<true> | undefined;
  let wakingDay = '';
  for (const stretch of union(asleep).reverse()) {
    const endsASleep = !later || later.start.diff(stretch.end).as('minutes') > LONGEST_BREAK_MIN;
    if (endsASleep) wakingDay = stretch.end.toISODate();
    if (wakingDay >= firstDay) byDay.set(wakingDay, [...(byDay.get(wakingDay) ?? []), stretch]);
    later = stretch;
  }
  return Object.fromEntries([...byDay].map(([day, stretches]) => [day, minutesCovered(stretches)]));
}

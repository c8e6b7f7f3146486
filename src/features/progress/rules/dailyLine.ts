// What a chart draws. docs/progress.md states the rules.
import { greatest, groups, max, sort, sum, ticks } from 'd3-array';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';
import { dayAt, daysAfter } from '@/lib/calendar';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { shootingPercent } from '@/lib/shootingPercent';
import { gainOver, isTrusted } from './bests';
import { paddedRange } from './paddedRange';
import type { DatedScore } from './score';

export const CHART_SPANS = ['month', 'quarter', 'all'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

export interface DayValue {
  /** YYYY-MM-DD, where the phone is. */
  day: string;
  value: number;
}

/** A span counts back from the latest day that can be drawn, so that day is in every span. */
export function spanStart(span: ChartSpan, latest: Date): Date {
  return span === 'all' ? new Date(0) : startOfDay(subMonths(latest, span === 'month' ? 1 : 3));
}

function valueOfDay(drill: DrillCode, scores: DatedScore[]): number {
  if (DRILLS[drill].unit !== 'percent') {
    return (greatest(scores, (a, b) => gainOver(drill, a.value, b.value)) ?? scores[0]).value;
  }
  return shootingPercent(
    sum(scores, ({ makes }) => makes),
    sum(scores, ({ attempts }) => attempts),
  );
}

/** One point for each day, oldest first: its best, or for shooting all its makes over all its attempts. */
export function dailyLine(drill: DrillCode, scores: DatedScore[]): DayValue[] {
  const days = groups(scores.filter(isTrusted), ({ recordedAt }) => dayAt(recordedAt));
  return sort(days, ([day]) => day).map(([day, ofDay]) => ({ day, value: valueOfDay(drill, ofDay) }));
}

/** Each point with its place on the time axis, in days since the first. */
export function placedByDay(line: DayValue[]): (DayValue & { place: number })[] {
  const first = parseISO(line[0].day);
  return line.map((point) => ({ ...point, place: differenceInCalendarDays(parseISO(point.day), first) }));
}

/** Up to `most` whole days, evenly spread from the line's first day to its last. */
export function axisDays(line: DayValue[], most: number): { day: string; place: number }[] {
  const days = differenceInCalendarDays(parseISO(line[line.length - 1].day), parseISO(line[0].day));
  const gaps = Math.min(most - 1, days);
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const place = gaps && Math.round((days * index) / gaps);
    return { place, day: daysAfter(line[0].day, place) };
  });
}

/** The value axis: a range with room around the values, and round ticks that the drill can give, all with the same decimals. */
export function valueAxis(
  drill: DrillCode,
  values: number[],
): { range: [number, number]; ticks: number[]; decimals: number } {
  const { unit } = DRILLS[drill];
  const [low, padded] = paddedRange(values);
  // Just enough room above 100% for a dot.
  const high = unit === 'percent' ? Math.min(padded, 101) : padded;
  const isPossible = (tick: number): boolean =>
    tick >= 0 && (unit !== 'count' || Number.isInteger(tick)) && (unit !== 'percent' || tick <= 100);
  const shown = ticks(low, high, 4).filter(isPossible);
  const decimals = max(shown, (tick) => String(tick).split('.')[1]?.length) ?? 0;
  return { range: [low, high], ticks: shown, decimals };
}

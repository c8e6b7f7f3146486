import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Nap } from '@/lib/logTerms';
import { clockOf, dayOf, daysAfter, today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { overlap, periodBetween, type Period } from '@/lib/periods';
import { isDay, pastDay, wholeNumber } from './fieldRules';

const LONGEST_NIGHT_HOURS = 16;
const LONGEST_NAP_MIN = 360;
export const MOST_NAPS = 6;

export interface SleepEntry {
  /** The day of waking. */
  date: string;
  /** ISO 8601 with its UTC offset, like the other times. */
  bedtime: string;
  wakeTime: string;
  quality: number;
  naps: Nap[];
}

/** The night, then each nap. One covers no time where its times are missing or out of order. */
export function sleepIntervals({ bedtime, wakeTime, naps }: SleepEntry): Period[] {
  return [
    periodBetween(bedtime, wakeTime),
    ...naps.map(({ start, durationMin }) => periodBetween(start, addMinutes(start, durationMin))),
  ];
}

function minutesInBed({ bedtime, wakeTime }: SleepEntry): number {
  return Math.round((Date.parse(wakeTime) - Date.parse(bedtime)) / 60_000);
}

function checkTimes(entry: SleepEntry, context: z.RefinementCtx): void {
  // Without a good date, every time would be reported too.
  if (!pastDay.safeParse(entry.date).success) return;
  const refuse = (message: string, ...path: PropertyKey[]): void =>
    context.addIssue({ code: 'custom', message, path });
  const checkMoment = (time: string, ...path: PropertyKey[]): void => {
    if (!isValid(parseISO(time))) refuse('Choose a time', ...path);
    else if (path[0] !== 'bedtime' && dayOf(time) !== entry.date)
      refuse('This time is on another date', ...path);
    else if (Date.parse(time) > Date.now()) refuse('This time is still in the future', ...path);
  };

  const minutes = minutesInBed(entry);
  if (minutes <= 0) refuse('Wake time must be after bedtime', 'wakeTime');
  if (minutes > LONGEST_NIGHT_HOURS * 60) {
    refuse(`Sleep can be at most ${LONGEST_NIGHT_HOURS} hours. Check AM and PM.`, 'wakeTime');
  }
  checkMoment(entry.bedtime, 'bedtime');
  checkMoment(entry.wakeTime, 'wakeTime');

  const intervals = sleepIntervals(entry);
  entry.naps.forEach((nap, index) => {
    checkMoment(nap.start, 'naps', index, 'start');
    if (intervals.slice(0, index + 1).some((earlier) => overlap(earlier, intervals[index + 1]))) {
      refuse('This nap overlaps the night or another nap', 'naps', index, 'start');
    }
  });
}

export const sleepRule = z
  .object({
    date: pastDay,
    bedtime: z.string(),
    wakeTime: z.string(),
    quality: wholeNumber(1, 5, 'Rate your sleep from 1 to 5'),
    naps: z
      .array(z.object({ start: z.string(), durationMin: wholeNumber(1, LONGEST_NAP_MIN) }))
      .max(MOST_NAPS),
  })
  .superRefine(checkTimes)
  .transform((entry) => ({ ...entry, durationMin: minutesInBed(entry) }));

/** Times are HH:mm. */
export interface SleepValues {
  date: string;
  bedtime: string;
  wakeTime: string;
  quality: string;
  naps: { start: string; durationMin: string }[];
}

export function sleepValues(sleep?: SleepEntry): SleepValues {
  return {
    date: sleep?.date ?? today(),
    bedtime: clockOf(sleep?.bedtime ?? ''),
    wakeTime: clockOf(sleep?.wakeTime ?? ''),
    quality: String(sleep?.quality ?? ''),
    naps: (sleep?.naps ?? []).map((nap) => ({
      start: clockOf(nap.start),
      durationMin: String(nap.durationMin),
    })),
  };
}

/** Blank unless both parts are there. A time that happens twice, as clocks go back, is the first of the two. */
function localTime(day: string, clock: string): string {
  const time = parseISO(`${day}T${clock}`);
  return isDay(day) && clock && isValid(time) ? formatISO(time) : '';
}

export function readSleep(values: SleepValues, before?: SleepEntry): SleepEntry {
  const { date, bedtime, wakeTime } = values;
  const bedDay = bedtime > wakeTime && isDay(date) ? daysAfter(date, -1) : date;
  const shown = sleepValues(before);
  // An edit made in another time zone must not move the times that it leaves alone.
  const sameDay = before && shown.date === date;
  const sameNight = sameDay && shown.bedtime === bedtime && shown.wakeTime === wakeTime;
  const napStart = (clock: string): string =>
    (sameNight && before.naps.find((nap) => clockOf(nap.start) === clock)?.start) || localTime(date, clock);
  return {
    date,
    bedtime: sameNight ? before.bedtime : localTime(bedDay, bedtime),
    wakeTime: sameNight ? before.wakeTime : localTime(date, wakeTime),
    quality: parseCount(values.quality),
    naps: values.naps.map((nap) => ({
      start: napStart(nap.start),
      durationMin: parseCount(nap.durationMin),
    })),
  };
}

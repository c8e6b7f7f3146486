import { addMinutes } from 'date-fns/addMinutes';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Nap } from '@/lib/logTerms';
import { dayOf, daysAfter, formatDay } from '@/lib/calendar';
import { overlap, periodBetween, type Period } from '@/lib/periods';
import { checkedBy, dayProblem, pastDay, type Refuse, type Setting, wholeNumber } from './fieldRules';

const LONGEST_NIGHT_HOURS = 16;
const LONGEST_NAP_MIN = 360;
export const MOST_NAPS = 6;

/** An entry with naps alone has no bedtime, wake time or quality. */
export interface SleepEntry {
  /** The day of waking. */
  date: string;
  /** ISO 8601 with its UTC offset, like the other times. */
  bedtime: string | null;
  wakeTime: string | null;
  quality: number | null;
  /** On that day, or the day before. */
  naps: Nap[];
}

export interface SleepSetting extends Setting<SleepEntry> {
  /** The athlete's other entries for this date and those around it. */
  others?: SleepEntry[];
}

/** It covers no time where there is no night, or its times are missing or out of order. */
export const nightOf = ({ bedtime, wakeTime }: SleepEntry): Period =>
  periodBetween(bedtime ?? '', wakeTime ?? '');

export const napPeriod = ({ start, durationMin }: Nap): Period =>
  periodBetween(start, addMinutes(start, durationMin));

const periodsOf = (entry: SleepEntry): Period[] => [nightOf(entry), ...entry.naps.map(napPeriod)];

const hasNight = ({ bedtime, wakeTime, quality }: SleepEntry): boolean =>
  [bedtime, wakeTime, quality].some((part) => part !== null);

export const nightErased = (entry: SleepEntry, before: SleepEntry): boolean =>
  hasNight(before) && !hasNight(entry);

function minutesInBed(entry: SleepEntry): number {
  const { start, end } = nightOf(entry);
  return Math.round((end - start) / 60_000);
}

const isTime = (time: string | null): time is string => time !== null && isValid(parseISO(time));

function isNew({ start, end }: Period, { before }: SleepSetting): boolean {
  return !before || !periodsOf(before).some((stored) => stored.start === start && stored.end === end);
}

function clashOf(period: Period, { others = [] }: SleepSetting): string | undefined {
  const other = others.find((entry) => periodsOf(entry).some((logged) => overlap(logged, period)));
  return other && `This overlaps sleep in the entry for ${formatDay(other.date)}`;
}

function checkNight(entry: SleepEntry, setting: SleepSetting, refuse: Refuse): void {
  const { date, bedtime, wakeTime, quality } = entry;
  refuse(quality === null && 'Rate your sleep from 1 to 5', 'quality');
  refuse(!isTime(bedtime) && 'Choose a time', 'bedtime');
  if (!isTime(wakeTime)) return refuse('Choose a time', 'wakeTime');
  const minutes = minutesInBed(entry);
  refuse(minutes <= 0 && 'Wake time must be after bedtime', 'wakeTime');
  if (minutes > LONGEST_NIGHT_HOURS * 60) {
    refuse(`Sleep can be at most ${LONGEST_NIGHT_HOURS} hours. Check AM and PM.`, 'wakeTime');
  }
  refuse(dayOf(wakeTime) !== date && 'This time is on another date', 'wakeTime');
  const night = nightOf(entry);
  if (!isNew(night, setting)) return;
  refuse(night.end > Date.now() && 'This time is still in the future', 'wakeTime');
  refuse(clashOf(night, setting), 'bedtime');
}

function checkNap(entry: SleepEntry, index: number, setting: SleepSetting, refuse: Refuse): void {
  const nap = entry.naps[index];
  const refuseStart = (message?: string | false): void => refuse(message, 'naps', index, 'start');
  if (!isTime(nap.start)) return refuseStart('Choose a time');
  refuseStart(
    ![entry.date, daysAfter(entry.date, -1)].includes(dayOf(nap.start)) && 'This time is on another date',
  );
  const period = napPeriod(nap);
  const earlier = periodsOf(entry).slice(0, index + 1);
  refuseStart(earlier.some((each) => overlap(each, period)) && 'This nap overlaps the night or another nap');
  if (!isNew(period, setting)) return;
  if (period.start > Date.now())
    refuseStart('This time is still in the future. For yesterday’s nap, choose “Day before”.');
  else refuse(period.end > Date.now() && 'This nap would end in the future', 'naps', index, 'durationMin');
  refuseStart(clashOf(period, setting));
}

export function sleepRule(
  setting: SleepSetting = {},
): z.ZodType<SleepEntry & { durationMin: number | null }, SleepEntry> {
  const { before, birthDate, others = [] } = setting;
  const checkTimes = checkedBy((entry: SleepEntry, refuse) => {
    // Without a good date, every time would be reported too.
    if (dayProblem(entry.date, before?.date, birthDate)) return;
    if (entry.date !== before?.date && others.some(({ date }) => date === entry.date)) {
      return refuse('This date already has an entry', 'date');
    }
    if (hasNight(entry)) checkNight(entry, setting, refuse);
    else refuse(entry.naps.length === 0 && 'Add a nap, or log the night', 'night');
    entry.naps.forEach((_, index) => checkNap(entry, index, setting, refuse));
  });
  return z
    .object({
      date: pastDay(before?.date, birthDate),
      bedtime: z.string().nullable(),
      wakeTime: z.string().nullable(),
      quality: wholeNumber(1, 5, 'Rate your sleep from 1 to 5').nullable(),
      naps: z
        .array(z.object({ start: z.string(), durationMin: wholeNumber(1, LONGEST_NAP_MIN) }))
        .max(MOST_NAPS),
    })
    .superRefine(checkTimes)
    .transform((entry) => ({ ...entry, durationMin: hasNight(entry) ? minutesInBed(entry) : null }));
}

// The sleep form holds clock times. These turn them into instants, and back.
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { clockOf, dayOf, daysAfter, today } from '@/lib/calendar';
import { parseCount } from '@/lib/parseNumber';
import { isDay } from './fieldRules';
import type { SleepEntry } from './sleep';

/** Times are HH:mm. */
export interface SleepValues {
  date: string;
  night: 'logged' | 'none';
  bedtime: string;
  wakeTime: string;
  quality: string;
  naps: { day: 'same' | 'before'; start: string; durationMin: string }[];
}

export function sleepValues(sleep?: SleepEntry, date = sleep?.date ?? today()): SleepValues {
  return {
    date,
    night: sleep?.wakeTime === null ? 'none' : 'logged',
    bedtime: clockOf(sleep?.bedtime ?? ''),
    wakeTime: clockOf(sleep?.wakeTime ?? ''),
    quality: String(sleep?.quality ?? ''),
    naps: (sleep?.naps ?? []).map(({ start, durationMin }) => ({
      day: dayOf(start) === date ? 'same' : 'before',
      start: clockOf(start),
      durationMin: String(durationMin),
    })),
  };
}

/** Blank unless both parts are there. A time that happens twice, as clocks go back, is the first of the two. */
function localTime(day: string, clock: string): string {
  const time = parseISO(`${day}T${clock}`);
  return isDay(day) && clock && isValid(time) ? formatISO(time) : '';
}

const offsetOf = (time: string): string => time.replace(/^.*T[\d:.]+/, '');

/**
 * A clock time where the `stored` one was: an edit made in another time zone must not move a night. It is the stored
 * time itself if it reads the same.
 */
function timeBeside(stored: string | null | undefined, day: string, clock: string): string {
  const local = localTime(day, clock);
  if (!stored || !local) return local;
  if (dayOf(stored) === day && clockOf(stored) === clock) return stored;
  const isAway = offsetOf(localTime(dayOf(stored), clockOf(stored))) !== offsetOf(stored);
  return isAway ? `${day}T${clock}:00${offsetOf(stored)}` : local;
}

export function readSleep(values: SleepValues, before?: SleepEntry): SleepEntry {
  const { date, bedtime, wakeTime } = values;
  const dayBefore = isDay(date) ? daysAfter(date, -1) : date;
  const stored = before?.date === date ? before : undefined;
  const naps = values.naps.map(({ day, start, durationMin }) => {
    const napDay = day === 'before' ? dayBefore : date;
    const same = stored?.naps.find((nap) => dayOf(nap.start) === napDay && clockOf(nap.start) === start);
    // A day that has not begun here was spent where the entry was made.
    const beside = napDay > today() ? (stored?.wakeTime ?? stored?.naps[0]?.start) : undefined;
    return { start: timeBeside(same?.start ?? beside, napDay, start), durationMin: parseCount(durationMin) };
  });
  if (values.night === 'none') return { date, bedtime: null, wakeTime: null, quality: null, naps };
  return {
    date,
    bedtime: timeBeside(stored?.bedtime, bedtime > wakeTime ? dayBefore : date, bedtime),
    wakeTime: timeBeside(stored?.wakeTime, date, wakeTime),
    quality: parseCount(values.quality),
    naps,
  };
}

import { DateTime } from 'luxon';

/** Anything earlier is a mistyped year. */
export const EARLIEST_DAY = '1900-01-01';

/** YYYY-MM-DD, where the device is. */
export function today(): string {
  return DateTime.now().toISODate();
}

/** The YYYY-MM-DD of an ISO 8601 time, in the UTC offset that it carries. */
export function dayOf(time: string): string {
  return time.slice(0, 10);
}

/** The HH:mm of an ISO 8601 time, in the UTC offset that it carries. */
export function clockOf(time: string): string {
  return time.slice(11, 16);
}

/** "Tue, Jan 5, 2027", in the device's language, from YYYY-MM-DD. */
export function formatDay(day: string): string {
  return DateTime.fromISO(day).toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
}

/** "Tue 5". On iOS, Hermes mislabels the parts of a date, so `toFormat('ccc')` reads "null" outside US English. */
export function formatShortDay(day: string): string {
  const date = DateTime.fromISO(day);
  return `${date.toLocaleString({ weekday: 'short' })} ${date.day}`;
}

/** "7 h 30 min", "8 h", "45 min". */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

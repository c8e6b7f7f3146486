import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { intlFormat } from 'date-fns/intlFormat';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { DATE_PARTS } from './formatMoment';

/** Anything earlier is a mistyped year. */
export const EARLIEST_DAY = '1900-01-01';

/** YYYY-MM-DD, where the device is. */
export function dayAt(moment: Date | number): string {
  return formatISO(moment, { representation: 'date' });
}

export function today(): string {
  return dayAt(new Date());
}

/** Calendar days, which need not be 24 hours long. A negative count goes back. */
export function daysAfter(day: string, days: number): string {
  return dayAt(addDays(parseISO(day), days));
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
  return intlFormat(parseISO(day), { weekday: 'short', ...DATE_PARTS });
}

/** "Jan 5". */
export function formatDayOfYear(day: string): string {
  return intlFormat(parseISO(day), { month: 'short', day: 'numeric' });
}

/** "Jan 5", with the year if it is not this one. */
export function formatDayBriefly(day: string): string {
  const date = parseISO(day);
  return isThisYear(date) ? formatDayOfYear(day) : intlFormat(date, DATE_PARTS);
}

/** "Jan 2027". */
export function formatMonth(day: string): string {
  return intlFormat(parseISO(day), { month: 'short', year: 'numeric' });
}

/** "Today", "Yesterday", "3 days ago", and from a week back the date. */
export function formatDaysAgo(day: string, currentDay: string): string {
  const days = differenceInCalendarDays(parseISO(currentDay), parseISO(day));
  if (days < 0 || days >= 7) return formatDayBriefly(day);
  return ['Today', 'Yesterday'][days] ?? `${days} days ago`;
}

/** "Tue 5". It is not put together from `formatToParts`, whose parts Hermes mislabels on iOS. */
export function formatShortDay(day: string): string {
  const date = parseISO(day);
  return `${intlFormat(date, { weekday: 'short' })} ${date.getDate()}`;
}

/** "7 h 30 min", "8 h", "45 min". */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

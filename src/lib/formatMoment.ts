import { DateTime } from 'luxon';

/** "Jan 6, 2027, 9:30 AM", in the phone's language and time zone. */
export function formatMoment(moment: Date): string {
  return DateTime.fromJSDate(moment).toLocaleString(DateTime.DATETIME_MED);
}

const HOUR_MS = 3_600_000;

/** A label for a time axis that covers `spanMs`: only as fine as tells its ticks apart. */
export function formatAxisTime(atMs: number, spanMs: number): string {
  const time = DateTime.fromMillis(atMs);
  if (spanMs > 365 * 24 * HOUR_MS) return time.toLocaleString({ month: 'short', year: 'numeric' });
  const clock = spanMs > 0 && spanMs < 24 * HOUR_MS ? DateTime.TIME_SIMPLE : {};
  return time.toLocaleString({ month: 'short', day: 'numeric', ...clock });
}

/** A place in a clip, as a player shows it: "2:05". */
export function formatClipTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

import { intlFormat } from 'date-fns/intlFormat';

export const DATE_PARTS = { year: 'numeric', month: 'short', day: 'numeric' } as const;
export const CLOCK_PARTS = { hour: 'numeric', minute: 'numeric' } as const;

/** "Jan 6, 2027, 9:30 AM", in the phone's language and time zone. */
export function formatMoment(moment: Date): string {
  return intlFormat(moment, { ...DATE_PARTS, ...CLOCK_PARTS });
}

/** "9:30 AM". */
export function formatClock(moment: Date): string {
  return intlFormat(moment, CLOCK_PARTS);
}

/** "9:30 AM" from HH:mm, whatever the time zone. */
export function formatClockText(clock: string): string {
  return intlFormat(new Date(`2000-01-01T${clock}:00Z`), { ...CLOCK_PARTS, timeZone: 'UTC' });
}

/** A place in a clip, as a player shows it: "2:05". */
export function formatClipTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

import { sub } from 'date-fns/sub';
import { dayAt } from '@/lib/calendar';

/** A week past the birthday, so that the age is the same in every time zone. */
export const bornAgo = (years: number): string => dayAt(sub(new Date(), { years, days: 7 }));

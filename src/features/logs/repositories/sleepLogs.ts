import { and, between, desc, eq } from 'drizzle-orm';
import { isDay } from '../rules/fieldRules';
import { sleepRule, type SleepEntry } from '../rules/sleep';
import type { Database } from '@/db/database';
import { sleepLogs, type SleepLog } from '@/db/schema/logs';
import { daysAfter } from '@/lib/calendar';
import { entryQueries } from './entryQueries';

/** An entry reaches into the day before and the day after, so entries this many days apart can overlap. */
const NEIGHBOURING_DAYS = 2;

/** Both days are included. The entry that was made last comes first. */
export async function listSleepBetween(
  db: Database,
  userId: string,
  firstDay: string,
  lastDay: string,
): Promise<SleepLog[]> {
  return db
    .select()
    .from(sleepLogs)
    .where(and(eq(sleepLogs.userId, userId), between(sleepLogs.date, firstDay, lastDay)))
    .orderBy(desc(sleepLogs.id));
}

export const sleepQueries = entryQueries({
  table: sleepLogs,
  date: sleepLogs.date,
  ownedBy: (userId) => eq(sleepLogs.userId, userId),
  toRow: async (entry: SleepEntry, { tx, userId, birthDate, before }) => {
    const { date } = entry;
    const around = isDay(date)
      ? await listSleepBetween(
          tx,
          userId,
          daysAfter(date, -NEIGHBOURING_DAYS),
          daysAfter(date, NEIGHBOURING_DAYS),
        )
      : [];
    const others = around.filter(({ id }) => id !== before?.id);
    return { ...sleepRule({ before, birthDate, others }).parse(entry), userId };
  },
});

import { and, eq, gte } from 'drizzle-orm';
import { sleepRule, type SleepEntry } from '../rules/sleep';
import type { Database } from '@/db/database';
import { sleepLogs, type SleepLog } from '@/db/schema/logs';
import { entryQueries } from './entryQueries';

export const sleepQueries = entryQueries({
  table: sleepLogs,
  date: sleepLogs.date,
  ownedBy: (userId) => eq(sleepLogs.userId, userId),
  toRow: (entry: SleepEntry, { userId }) => ({ ...sleepRule.parse(entry), userId }),
});

export async function listSleepSince(db: Database, userId: string, firstDay: string): Promise<SleepLog[]> {
  return db
    .select()
    .from(sleepLogs)
    .where(and(eq(sleepLogs.userId, userId), gte(sleepLogs.date, firstDay)));
}

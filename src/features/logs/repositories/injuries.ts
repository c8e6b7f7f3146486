import { eq, min } from 'drizzle-orm';
import { injuryRule, type InjuryEntry, type InjuryHistory } from '../rules/injury';
import type { Database } from '@/db/database';
import { injuries, rehabSessions, type Injury } from '@/db/schema/logs';
import { entryQueries } from './entryQueries';

async function historyOf(db: Database, { id, status }: Injury): Promise<InjuryHistory> {
  const [{ firstSessionDate }] = await db
    .select({ firstSessionDate: min(rehabSessions.date) })
    .from(rehabSessions)
    .where(eq(rehabSessions.injuryId, id));
  return { status, firstSessionDate };
}

export const injuryQueries = entryQueries({
  table: injuries,
  date: injuries.onsetDate,
  ownedBy: (userId) => eq(injuries.userId, userId),
  toRow: async (entry: InjuryEntry, { tx, userId, before }) => ({
    ...injuryRule(before && (await historyOf(tx, before))).parse(entry),
    userId,
  }),
});

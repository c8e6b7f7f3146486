import { and, eq, inArray } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';
import { statusAfterRehabSession } from '../rules/injury';
import { rehabRule, type RehabEntry } from '../rules/rehab';
import { injuries, rehabSessions, type RehabSession } from '@/db/schema/logs';
import { EntryGoneError, entryQueries, type EntryQueries } from './entryQueries';
import { injuryQueries } from './injuries';

/** The sessions of one injury. */
export function rehabQueries(injuryId: number): EntryQueries<RehabSession, RehabEntry> {
  return entryQueries({
    table: rehabSessions,
    date: rehabSessions.date,
    ownedBy: (userId) =>
      inArray(
        rehabSessions.injuryId,
        new QueryBuilder()
          .select({ id: injuries.id })
          .from(injuries)
          .where(and(eq(injuries.id, injuryId), eq(injuries.userId, userId))),
      ),
    toRow: async (entry: RehabEntry, { tx, userId, before }) => {
      const injury = await injuryQueries.find(tx, userId, injuryId);
      if (!injury) throw new EntryGoneError();
      const session = rehabRule(injury, { before }).parse(entry);
      if (!before) {
        await tx
          .update(injuries)
          .set({ status: statusAfterRehabSession(injury.status) })
          .where(eq(injuries.id, injuryId));
      }
      return { ...session, injuryId };
    },
  });
}

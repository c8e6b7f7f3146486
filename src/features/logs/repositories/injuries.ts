import { eq, max, min } from 'drizzle-orm';
import { injuryRule, type InjuryEntry } from '../rules/injury';
import { injuries, rehabSessions } from '@/db/schema/logs';
import { entryQueries } from './entryQueries';

export const injuryQueries = entryQueries({
  table: injuries,
  date: injuries.onsetDate,
  ownedBy: (userId) => eq(injuries.userId, userId),
  toRow: async (entry: InjuryEntry, { tx, userId, birthDate, before }) => {
    const [sessions] = before
      ? await tx
          .select({ first: min(rehabSessions.date), last: max(rehabSessions.date) })
          .from(rehabSessions)
          .where(eq(rehabSessions.injuryId, before.id))
      : [];
    return { ...injuryRule({ before, birthDate, sessions }).parse(entry), userId };
  },
});

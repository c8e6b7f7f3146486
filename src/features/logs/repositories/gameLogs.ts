import { eq } from 'drizzle-orm';
import { gameRule, type GameEntry } from '../rules/game';
import { gameLogs } from '@/db/schema/logs';
import { entryQueries } from './entryQueries';

export const gameQueries = entryQueries({
  table: gameLogs,
  date: gameLogs.date,
  ownedBy: (userId) => eq(gameLogs.userId, userId),
  toRow: (entry: GameEntry, write) => ({ ...gameRule(write).parse(entry), userId: write.userId }),
});

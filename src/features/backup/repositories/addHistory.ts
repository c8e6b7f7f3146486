import { eq, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '@/db/database';
import { drillResults } from '@/db/schema/drillResults';
import { bodyMeasurements, gameLogs, injuries, rehabSessions, sleepLogs } from '@/db/schema/logs';
import { writeRecord } from '@/db/writeRecord';
import type { History } from '../rules/history';
import { mergeHistories, type MergeSummary } from '../rules/merge';
import { readHistory } from './readHistory';

/** Each statement is a trip to the native side. More rows than this gain nothing. */
const ROWS_PER_STATEMENT = 100;

/** Another account on this phone may hold the same result, so a restored one gets an id of its own. */
const NEW_RESULT_ID = sql`lower(hex(randomblob(16)))`;

/** Resolves with the new rows' row ids, in the rows' order. */
async function insertAll<Table extends SQLiteTable>(
  tx: Database,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<number[]> {
  const ids: number[] = [];
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const inserted = await tx
      .insert(table)
      .values(rows.slice(from, from + ROWS_PER_STATEMENT))
      .returning({ id: sql<number>`rowid` });
    ids.push(...inserted.map(({ id }) => id));
  }
  // SQLite returns rows in any order, but numbers them in the order given.
  return ids.sort((a, b) => a - b);
}

/** Adds what the athlete's history lacks, in one transaction. */
export function addHistory(db: Database, userId: string, file: History): Promise<MergeSummary> {
  return writeRecord(db, userId, async (tx) => {
    const { history, injuryIds } = await readHistory(tx, userId);
    const { additions, laterRehab, ...summary } = mergeHistories(file, history);
    const owned = <Row>(rows: Row[]): (Row & { userId: string })[] => rows.map((row) => ({ ...row, userId }));

    const results = additions.results.map((result) => ({ ...result, id: NEW_RESULT_ID }));
    await insertAll(tx, drillResults, owned(results));
    await insertAll(tx, gameLogs, owned(additions.games));
    await insertAll(tx, sleepLogs, owned(additions.sleep));
    await insertAll(tx, bodyMeasurements, owned(additions.body));
    const newIds = await insertAll(tx, injuries, owned(additions.injuries));

    const sessions = additions.injuries.flatMap((injury, index) =>
      injury.sessions.map((session) => ({ ...session, injuryId: newIds[index] })),
    );
    for (const [place, { sessions: later, ...standing }] of laterRehab) {
      const injuryId = injuryIds[place];
      await tx.update(injuries).set(standing).where(eq(injuries.id, injuryId));
      for (const session of later) sessions.push({ ...session, injuryId });
    }
    await insertAll(tx, rehabSessions, sessions);
    return summary;
  });
}

import { group } from 'd3-array';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from '@/db/database';
import { drillResults } from '@/db/schema/drillResults';
import { bodyMeasurements, gameLogs, injuries, rehabSessions, sleepLogs } from '@/db/schema/logs';
import { LOCAL_COLUMNS, type History, type Portable } from '../rules/history';

type OwnedTable = SQLiteTable & { userId: SQLiteColumn };

const OWNED_TABLES: OwnedTable[] = [drillResults, gameLogs, sleepLogs, injuries, bodyMeasurements];

export interface StoredHistory {
  history: History;
  /** The id of each of `history.injuries`. */
  injuryIds: number[];
}

function portableColumns<Table extends SQLiteTable>(table: Table): Portable<Table['_']['columns']> {
  const columns = Object.entries(getTableColumns(table));
  const portable = columns.filter(([name]) => !LOCAL_COLUMNS.some((local) => local === name));
  return Object.fromEntries(portable) as Portable<Table['_']['columns']>;
}

const savedOrder = (table: SQLiteTable): SQL => sql`${table}.rowid`;

/** Run it in a transaction, so that the lists agree with each other. */
export async function readHistory(tx: Database, userId: string): Promise<StoredHistory> {
  const rowsOf = async <Table extends OwnedTable>(table: Table): Promise<Portable<Table['$inferSelect']>[]> =>
    (await tx
      .select(portableColumns<SQLiteTable>(table))
      .from(table as OwnedTable)
      .where(eq(table.userId, userId))
      .orderBy(savedOrder(table))) as Portable<Table['$inferSelect']>[];

  const ownInjuries = await tx
    .select({ id: injuries.id, injury: portableColumns(injuries) })
    .from(injuries)
    .where(eq(injuries.userId, userId))
    .orderBy(savedOrder(injuries));
  const sessions = await tx
    .select({ injuryId: rehabSessions.injuryId, session: portableColumns(rehabSessions) })
    .from(rehabSessions)
    .innerJoin(injuries, eq(injuries.id, rehabSessions.injuryId))
    .where(eq(injuries.userId, userId))
    .orderBy(savedOrder(rehabSessions));
  const sessionsOf = group(sessions, ({ injuryId }) => injuryId);

  const history = {
    results: await rowsOf(drillResults),
    games: await rowsOf(gameLogs),
    sleep: await rowsOf(sleepLogs),
    injuries: ownInjuries.map(({ id, injury }) => ({
      ...injury,
      sessions: (sessionsOf.get(id) ?? []).map(({ session }) => session),
    })),
    body: await rowsOf(bodyMeasurements),
  };
  return { history, injuryIds: ownInjuries.map(({ id }) => id) };
}

export async function snapshotHistory(db: Database, userId: string): Promise<History> {
  return (await db.transaction((tx) => readHistory(tx, userId))).history;
}

export async function hasHistory(db: Database, userId: string): Promise<boolean> {
  for (const table of OWNED_TABLES) {
    const rows = await db
      .select({ userId: table.userId })
      .from(table)
      .where(eq(table.userId, userId))
      .limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

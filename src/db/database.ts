import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type AsyncRemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

/** The database, or a transaction on it. Inside `db.transaction(tx => …)` use only `tx`: `db` waits for it. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Runs one statement and returns its rows as arrays of column values. */
export type Connection = (statement: string, params: unknown[]) => Promise<unknown[][]>;

export type Migrations = Parameters<typeof migrate>[1];

const WRITE = /^\s*(insert|update|delete)\b/i;
const writeListeners = new Set<() => void>();

/** Calls the listener after each committed write. Returns the function that unsubscribes it. */
export function onDatabaseWrite(listener: () => void): () => void {
  writeListeners.add(listener);
  return () => writeListeners.delete(listener);
}

function announceWrite(): void {
  writeListeners.forEach((listener) => listener());
}

/**
 * There is one connection, so a statement sent during someone else's transaction would join it, and be
 * rolled back with it. Statements and whole transactions therefore take turns.
 */
function queuedDatabase(connection: Connection): Database {
  const turns = new Mutex();
  const send: AsyncRemoteCallback = async (statement, params, method) => {
    const rows = await connection(statement, params);
    return { rows: method === 'get' ? rows[0] : rows };
  };
  const unqueued = drizzle(send);
  const db = drizzle(async (statement, params, method) => {
    const result = await turns.runExclusive(() => send(statement, params, method));
    if (WRITE.test(statement)) announceWrite();
    return result;
  });
  db.transaction = async (work, config) => {
    const result = await turns.runExclusive(() => unqueued.transaction(work, config));
    announceWrite();
    return result;
  };
  return db;
}

/** Sets a connection up and migrates it. A migration that fails is rolled back whole. */
export async function prepareDatabase(connection: Connection, migrations: Migrations): Promise<Database> {
  const db = queuedDatabase(connection);
  await db.run(sql`PRAGMA journal_mode = WAL`);
  await db.run(sql`PRAGMA secure_delete = ON`);
  // The migrator is typed for the synchronous driver, but only calls the dialect that `db` brings.
  await migrate(db as unknown as ExpoSQLiteDatabase, migrations);
  // Last, because a migration that rebuilds a table would otherwise cascade into its children.
  await db.run(sql`PRAGMA foreign_keys = ON`);
  return db;
}

/** Deleted rows stay readable in the write-ahead log until it is emptied. Call this outside a transaction. */
export async function scrubDeletedRows(db: Database): Promise<void> {
  await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

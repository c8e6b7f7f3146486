import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import migrations from '../../drizzle/migrations';
import { prepareDatabase, type Connection, type Database } from './database';

const FILE_NAME = 'training.db';

// Drizzle's own expo-sqlite driver is synchronous: it blocks the interface, and fails on web.
function connect(sqlite: SQLiteDatabase): Connection {
  return async (source, params) => {
    const statement = await sqlite.prepareAsync(source);
    try {
      const result = await statement.executeForRawResultAsync<unknown[]>(params as SQLiteBindValue[]);
      return (await result.getAllAsync()) as unknown[][];
    } finally {
      // Finalising a failed statement fails too, with a message that would hide the real one.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}

export async function openDatabase(): Promise<Database> {
  return prepareDatabase(connect(await openDatabaseAsync(FILE_NAME)), migrations);
}

import { sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { openDatabase as reallyOpen } from '@/db/openDatabase';
import { standInSetting } from './settings';

/** The real database. A test can make it refuse to open, and can reach it through `runSql`. */
export async function openDatabase(): Promise<Database> {
  if (standInSetting('databaseFails')) throw new Error('The migration failed.');
  const db = await reallyOpen();
  Object.assign(globalThis, { runSql: (statement: string) => db.values(sql.raw(statement)) });
  return db;
}

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { readConfig } from '../src/config';
import type { Database } from '../src/db/connect';
import { startServer } from '../src/server';

async function onPostgres(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings that name an empty database: in TEST_DATABASE_URL's PostgreSQL if that is set, else PGlite. */
export async function throwAwayDatabase() {
  const postgres = process.env.TEST_DATABASE_URL;
  if (!postgres) {
    const folder = await mkdtemp(join(tmpdir(), 'backend-'));
    return { settings: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(postgres, `CREATE DATABASE ${name}`);
  return {
    settings: { DATABASE_URL: new URL(`/${name}`, postgres).href },
    remove: () => onPostgres(postgres, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

async function rowsOf(db: Database, query: string): Promise<string[]> {
  const { rows } = (await db.execute(sql.raw(query))) as { rows: { text: string }[] };
  return rows.map(({ text }) => text);
}

/** Every row of every table that the database has, as "table {json}", apart from the app's registration. */
export async function everyRow(db: Database): Promise<string[]> {
  const tables = await rowsOf(
    db,
    `SELECT tablename AS text FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'oauth_client'`,
  );
  const selects = tables.map((table) => `SELECT '${table} ' || to_jsonb(t)::text AS text FROM "${table}" t`);
  return (await rowsOf(db, selects.join(' UNION ALL '))).sort();
}

export async function throwAwayServer(settings: Record<string, string> = {}) {
  const database = await throwAwayDatabase();
  const server = await startServer(readConfig({ PORT: '0', ...database.settings, ...settings }));
  return { ...server, stop: () => server.stop().finally(database.remove) };
}

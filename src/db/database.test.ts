import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'libsql';
import { sql } from 'drizzle-orm';
import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectTo, openTestDatabase, migrationsOnDisk } from '../../tests/support/testDatabase';
import { onDatabaseWrite, prepareDatabase, scrubDeletedRows, type Database } from './database';

async function withNotes(file?: string) {
  const db = await openTestDatabase(file);
  await db.run(sql`create table notes (text)`);
  return db;
}
const addNote = async (db: Database, text: string) => db.run(sql`insert into notes values (${text})`);
const notes = async (db: Database) => (await db.values(sql`select text from notes`)).flat();

test('a rollback leaves alone a write made meanwhile, and no read sees its rows', async () => {
  const db = await withNotes();
  let meanwhile;
  const failing = db.transaction(async (tx) => {
    await addNote(tx, 'doomed');
    meanwhile = Promise.all([notes(db), addNote(db, 'unrelated')]);
    await new Promise((resolve) => setTimeout(resolve, 10));
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect((await meanwhile)[0]).toEqual([]);
  expect(await notes(db)).toEqual(['unrelated']);
});

test('listeners hear each committed write once, and nothing else', async () => {
  const db = await withNotes();
  const listener = vi.fn();
  const unsubscribe = onDatabaseWrite(listener);
  await notes(db);
  await db.transaction(() => Promise.reject(new Error('refused'))).catch(() => {});
  expect(listener).toHaveBeenCalledTimes(0);

  await db.transaction((tx) => Promise.all([addNote(tx, 'a'), addNote(tx, 'b')]));
  await db.run(sql`delete from notes`);
  unsubscribe();
  await addNote(db, 'c');
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a deleted row cannot be read from the files after a scrub', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const onDisk = () =>
    readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes('sore knee'));
  const db = await withNotes(join(folder, 'test.db'));
  await addNote(db, 'sore knee');
  await db.run(sql`delete from notes`);
  expect(onDisk()).toBe(true);

  await scrubDeletedRows(db);
  expect(onDisk()).toBe(false);
});

test('a migration that fails half way changes nothing, and the next launch can still open', async () => {
  const connection = connectTo(new Sqlite(':memory:'));
  const { journal, migrations } = migrationsOnDisk();
  const db = await prepareDatabase(connection, { journal, migrations });
  await db.run(sql`create table notes (text)`);
  await addNote(db, 'kept');

  const last = journal.entries.at(-1);
  const broken = {
    journal: { entries: [...journal.entries, { ...last, idx: 9999, when: last.when + 1 }] },
    migrations: { ...migrations, m9999: 'drop table notes;--> statement-breakpoint\nnot sql' },
  };
  await expect(prepareDatabase(connection, broken)).rejects.toThrow('not sql');
  expect(await notes(await prepareDatabase(connection, { journal, migrations }))).toEqual(['kept']);
});

test('the migrations are up to date with the schema', async () => {
  const tables = Object.assign({}, ...Object.values(import.meta.glob('./schema/*.ts', { eager: true })));
  const number = migrationsOnDisk().journal.entries.at(-1).tag.slice(0, 4);
  const migrated = JSON.parse(readFileSync(`drizzle/meta/${number}_snapshot.json`, 'utf8'));
  expect(await generateSQLiteMigration(migrated, await generateSQLiteDrizzleJson(tables))).toEqual([]);
});

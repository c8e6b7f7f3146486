import { cpSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'libsql';

export const RELEASED_PHONE = 'tests/released/0.1.0/phone';

export const releasedSettings: Record<'asyncStorage' | 'secureStore', Record<string, string>> = JSON.parse(
  readFileSync(join(RELEASED_PHONE, 'settings.json'), 'utf8'),
);

/** A temporary copy of the phone's documents folder, which the caller removes. */
export function copyReleasedPhone(): string {
  const documents = mkdtempSync(join(tmpdir(), 'released-'));
  cpSync(RELEASED_PHONE, documents, { recursive: true });
  return documents;
}

export const databaseIn = (documents: string): string => join(documents, 'SQLite/training.db');

/** The rows of the app's own tables, by table. */
export function tablesIn(documents: string): Record<string, Record<string, unknown>[]> {
  const sqlite = new Sqlite(databaseIn(documents));
  const names = sqlite
    .prepare(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB '_*' AND name NOT GLOB 'sqlite_*'`,
    )
    .pluck()
    .all();
  const tables = names.map((name) => [name, sqlite.prepare(`SELECT * FROM ${name} ORDER BY rowid`).all()]);
  sqlite.close();
  return Object.fromEntries(tables);
}

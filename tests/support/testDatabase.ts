import { readFileSync } from 'node:fs';
import Sqlite from 'libsql';
import { prepareDatabase, type Connection, type Database, type Migrations } from '@/db/database';

export function migrationsOnDisk(): Migrations {
  const journal = JSON.parse(readFileSync('drizzle/meta/_journal.json', 'utf8'));
  const files = journal.entries.map(({ tag }: { tag: string }) => [
    `m${tag.slice(0, 4)}`,
    readFileSync(`drizzle/${tag}.sql`, 'utf8'),
  ]);
  return { journal, migrations: Object.fromEntries(files) };
}

export function connectTo(sqlite: Sqlite.Database): Connection {
  return async (source, params) => {
    const statement = sqlite.prepare(source);
    if (statement.reader) return statement.raw().all(params) as unknown[][];
    statement.run(params);
    return [];
  };
}

/** The app's own database code and migrations, on libSQL, a build of SQLite that needs no compiling. In memory unless a file is named. */
export function openTestDatabase(file = ':memory:'): Promise<Database> {
  return prepareDatabase(connectTo(new Sqlite(file)), migrationsOnDisk());
}

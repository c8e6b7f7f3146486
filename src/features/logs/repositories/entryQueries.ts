import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { scrubDeletedRows, type Database } from '@/db/database';
import { writeRecord } from '@/db/writeRecord';

/** One athlete's entries of one kind. No call reaches another athlete's. */
export interface EntryQueries<Row, Entry> {
  /** Newest first. */
  list: (db: Database, userId: string, limit: number) => Promise<Row[]>;
  find: (db: Database, userId: string, id: number) => Promise<Row | null>;
  /** Adds the entry, or replaces the one with `id`. Rejects with a `ZodError` if it breaks a rule. */
  save: (db: Database, userId: string, entry: Entry, id?: number) => Promise<void>;
  remove: (db: Database, userId: string, id: number) => Promise<void>;
}

export class EntryGoneError extends Error {
  constructor() {
    super('This entry no longer exists');
  }
}

interface EntryKind<Table extends SQLiteTable, Entry> {
  table: Table;
  date: SQLiteColumn;
  /** Picks the rows that the athlete owns. */
  ownedBy: (userId: string) => SQL | undefined;
  /** Runs inside the write. Applies the entry's rules, and returns the row to store. */
  toRow: (
    entry: Entry,
    write: Write<Table['$inferSelect']>,
  ) => Table['$inferInsert'] | Promise<Table['$inferInsert']>;
}

interface Write<Row> {
  tx: Database;
  userId: string;
  birthDate: string;
  /** The row being replaced, if this is an edit. */
  before?: Row;
}

export function entryQueries<Table extends SQLiteTable & { id: SQLiteColumn }, Entry>(
  kind: EntryKind<Table, Entry>,
): EntryQueries<Table['$inferSelect'], Entry> {
  const table: SQLiteTable = kind.table;
  const one = (userId: string, id: number): SQL | undefined =>
    and(kind.ownedBy(userId), eq(kind.table.id, id));
  const find = async (db: Database, userId: string, id: number): Promise<Table['$inferSelect'] | null> =>
    (await db.select().from(table).where(one(userId, id)))[0] ?? null;

  return {
    find,
    list: async (db, userId, limit) =>
      db
        .select()
        .from(table)
        .where(kind.ownedBy(userId))
        .orderBy(desc(kind.date), desc(kind.table.id))
        .limit(limit),
    save: (db, userId, entry, id) =>
      writeRecord(db, userId, async (tx, { birthDate }) => {
        const before = id === undefined ? undefined : await find(tx, userId, id);
        if (before === null) throw new EntryGoneError();
        const row = await kind.toRow(entry, { tx, userId, birthDate, before });
        await (id === undefined
          ? tx.insert(table).values(row)
          : tx.update(table).set(row).where(one(userId, id)));
      }),
    remove: async (db, userId, id) => {
      await db.delete(table).where(one(userId, id));
      await scrubDeletedRows(db);
    },
  };
}

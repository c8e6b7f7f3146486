import type { ComponentType } from 'react';
import type { EntryQueries } from '../repositories/entryQueries';

export interface StoredEntry {
  id: number;
}

/** What sets one kind of entry apart. The list, the form and deleting are the same for all. */
export interface LogKind<Row extends StoredEntry, Entry> {
  /** Tells this list from every other in the cache. */
  key: string;
  /** Completes "Add …" and "Delete this …?". */
  noun: string;
  queries: EntryQueries<Row, Entry>;
  dateOf: (entry: Entry) => string;
  Summary: ComponentType<{ entry: Row }>;
  empty: { title: string; help: string };
  /** What is lost with the entry, if more than itself. */
  alsoDeleted?: string;
}

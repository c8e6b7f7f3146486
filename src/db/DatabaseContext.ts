import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { onDatabaseWrite, type Database } from '@/db/database';
import { useProvided } from '@/lib/react/useProvided';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useProvided(DatabaseContext, 'DatabaseContext');
}

/**
 * Runs `query(db, ...args)`, and again after every write or when the arguments (plain JSON values) change.
 * It is undefined until the first answer. A failed read goes to the error boundary.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: (db: Database, ...args: Args) => PromiseLike<Result>,
  ...args: Args
): Result | undefined {
  const db = useDatabase();
  const [state, setState] = useState<{ result?: Result; error?: unknown }>({});
  const read = useEffectEvent(() => query(db, ...args));
  const argsKey = JSON.stringify(args);

  useEffect(() => {
    let latestRead = 0;
    const refresh = (): void => {
      const thisRead = ++latestRead;
      read().then(
        (result) => thisRead === latestRead && setState({ result }),
        (error: unknown) => thisRead === latestRead && setState({ error }),
      );
    };
    refresh();
    const unsubscribe = onDatabaseWrite(refresh);
    return () => {
      latestRead++;
      unsubscribe();
    };
  }, [db, argsKey]);

  if (state.error) throw state.error;
  return state.result;
}

const FIRST_PAGE = 30;

export interface LiveList<Row> {
  rows: Row[] | undefined;
  readMore: () => void;
}

/** A live query that is read a page at a time. Its last argument is the number of rows. */
export function useLiveList<Args extends unknown[], Row>(
  query: (db: Database, ...args: [...Args, number]) => PromiseLike<Row[]>,
  ...args: Args
): LiveList<Row> {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const rows = useLiveQuery(query, ...([...args, limit] as [...Args, number]));
  // Each page reads the list from the top again; doubling keeps the total work in step with its length.
  return { rows, readMore: () => rows?.length === limit && setLimit(limit * 2) };
}

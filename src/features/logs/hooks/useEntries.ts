import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useDatabase } from '@/db/DatabaseContext';
import type { SleepLog } from '@/db/schema/logs';
import { useGrowingList, type GrowingList } from '@/db/useGrowingList';
import { useUser } from '@/features/account/hooks/AccountContext';
import type { LogKind, StoredEntry } from '../components/logKind';
import { logKeys } from '../queryKeys';
import { listSleepBetween } from '../repositories/sleepLogs';

export function useEntries<Row extends StoredEntry, Entry>(kind: LogKind<Row, Entry>): GrowingList<Row> {
  const db = useDatabase();
  const userId = useUser().id;
  return useGrowingList(logKeys.list(userId, kind.key), (limit) => kind.queries.list(db, userId, limit));
}

/** Null once the entry is deleted. */
export function useEntry<Row extends StoredEntry, Entry>(
  kind: LogKind<Row, Entry>,
  id: number,
): UseQueryResult<Row | null> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({
    queryKey: logKeys.entry(userId, kind.key, id),
    queryFn: () => kind.queries.find(db, userId, id),
  });
}

/** Null while the list is empty. */
export function useLatestEntry<Row extends StoredEntry, Entry>(
  kind: LogKind<Row, Entry>,
): UseQueryResult<Row | null> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({
    queryKey: logKeys.latest(userId, kind.key),
    queryFn: async () => (await kind.queries.list(db, userId, 1))[0] ?? null,
  });
}

export function useSleepBetween(firstDay: string, lastDay: string): UseQueryResult<SleepLog[]> {
  const db = useDatabase();
  const userId = useUser().id;
  return useQuery({
    queryKey: logKeys.sleepBetween(userId, firstDay, lastDay),
    queryFn: () => listSleepBetween(db, userId, firstDay, lastDay),
  });
}

/** Adds an entry, or replaces the one with `id`. The form shows a failure. */
export function useSaveEntry<Row extends StoredEntry, Entry>(
  kind: LogKind<Row, Entry>,
  id?: number,
): UseMutationResult<void, Error, Entry> {
  const db = useDatabase();
  const userId = useUser().id;
  return useMutation({
    mutationFn: (entry: Entry) => kind.queries.save(db, userId, entry, id),
    meta: { failure: null },
  });
}

export function useRemoveEntry<Row extends StoredEntry, Entry>(
  kind: LogKind<Row, Entry>,
): UseMutationResult<void, Error, number> {
  const db = useDatabase();
  const userId = useUser().id;
  return useMutation({
    mutationFn: (id: number) => kind.queries.remove(db, userId, id),
    meta: { failure: `The ${kind.noun} could not be deleted. Try again.` },
  });
}

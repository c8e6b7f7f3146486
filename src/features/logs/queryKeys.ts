import type { QueryKey } from '@tanstack/react-query';

/** `kind` is a `LogKind`'s key. */
export const logKeys = {
  list: (userId: string, kind: string): QueryKey => ['logs', userId, kind, 'list'],
  entry: (userId: string, kind: string, id: number): QueryKey => ['logs', userId, kind, id],
  latest: (userId: string, kind: string): QueryKey => ['logs', userId, kind, 'latest'],
  sleepBetween: (userId: string, firstDay: string, lastDay: string): QueryKey => [
    'logs',
    userId,
    'sleep',
    firstDay,
    lastDay,
  ],
};

import { MutationCache, QueryClient } from '@tanstack/react-query';
import { onDatabaseWrite } from './database';

declare module '@tanstack/react-query' {
  interface Register {
    /** `failure` words the toast for a failed write. It is null where the screen shows the failure itself. */
    mutationMeta: { failure: string | null };
  }
}

const NOT_SAVED = 'That could not be saved. Check that the phone has free space, and try again.';

export function localQueryClient(announceFailure: (message: string) => void): QueryClient {
  // Nothing here needs the network, and nothing outlives the screen that asked for it.
  const local = { networkMode: 'always', gcTime: 0, retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...local, staleTime: Infinity }, mutations: local },
    mutationCache: new MutationCache({
      onError(_error, _variables, _context, { meta }) {
        if (meta?.failure !== null) announceFailure(meta?.failure ?? NOT_SAVED);
      },
    }),
  });
}

/** Reads every open query again after any write, so that no write names them. Returns how to stop. */
export function rereadAfterWrites(client: QueryClient): () => void {
  // A first read that is under way may have missed the write, and invalidating alone would not restart it.
  return onDatabaseWrite(() => void client.cancelQueries().then(() => client.invalidateQueries()));
}

import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { showToast } from '@/lib/react/toast';
import { useProvided } from '@/lib/react/useProvided';
import type { Database } from './database';
import { localQueryClient, rereadAfterWrites } from './queryClient';

const DatabaseContext = createContext<Database | null>(null);

/** The database, and the cache of what screens have read from it. */
export function DatabaseProvider({ db, children }: { db: Database; children: ReactNode }): ReactElement {
  const [client] = useState(() => localQueryClient((message) => showToast(message, 'error')));
  useEffect(() => rereadAfterWrites(client), [client]);
  return (
    <DatabaseContext value={db}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useProvided(DatabaseContext, 'DatabaseProvider');
}

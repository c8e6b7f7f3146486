import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { User } from '@/db/schema/users';
import { useProvided } from '@/lib/useProvided';
import { accountServer } from '@/services/account';
import { AccountFlow, type AccountState } from '@/services/account/AccountFlow';
import { tokenStore } from '@/services/account/tokenStore';
import { useClips } from './ClipsContext';
import { useDatabase } from './DatabaseContext';

interface Account {
  state: AccountState;
  flow: AccountFlow;
}

const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const db = useDatabase();
  const clips = useClips();
  const [state, setState] = useState<AccountState>({ step: 'starting' });
  const [flow] = useState(
    () =>
      new AccountFlow({
        db,
        server: accountServer,
        tokens: tokenStore,
        clips,
        onChange: setState,
      }),
  );

  useEffect(() => void flow.resume(), [flow]);

  if (state.step === 'broken') throw state.error;
  return <AccountContext value={{ state, flow }}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useProvided(AccountContext, 'AccountProvider');
}

/** The signed-in athlete. */
export function useUser(): User {
  return useProvided(UserContext, 'AccountGate');
}

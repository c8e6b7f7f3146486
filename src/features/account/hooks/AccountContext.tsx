import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { User } from '@/db/schema/users';
import { useProvided } from '@/lib/react/useProvided';
import { accountServer } from '@/services/account';
import { AccountFlow, type AccountParts, type AccountState } from '../flow/AccountFlow';
import { tokenStore } from '@/services/account/tokenStore';
import { useDatabase } from '@/db/DatabaseContext';

interface Account {
  state: AccountState;
  flow: AccountFlow;
}

const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

interface AccountProviderProps {
  clips: AccountParts['clips'];
  children: ReactNode;
}

export function AccountProvider({ clips, children }: AccountProviderProps): ReactElement {
  const db = useDatabase();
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

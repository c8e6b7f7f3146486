import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { User } from '@/db/schema/users';
import { showToast } from '@/lib/react/toast';
import { useProvided } from '@/lib/react/useProvided';
import { accountServer } from '@/services/account';
import { AccountFlow } from '../flow/AccountFlow';
import type { AccountParts, AccountState } from '../flow/types';
import { describeByDate, NEWS } from '../rules/wording';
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
        onNews: (news) => showToast(NEWS[news], news === 'deletionFailed' ? 'error' : 'info'),
      }),
  );

  useEffect(() => {
    void flow.resume();
    const returns = AppState.addEventListener('change', (now) => now === 'active' && flow.deletions.settle());
    return () => returns.remove();
  }, [flow]);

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

/** Says who is signed in. */
export function useAccountName(): string {
  const { state } = useAccount();
  const { createdAt } = useUser();
  return (state.step === 'ready' && state.email) || describeByDate(createdAt);
}

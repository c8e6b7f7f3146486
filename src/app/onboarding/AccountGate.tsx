import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccount, UserContext } from '@/features/account/hooks/AccountContext';
import { DeletingScreen } from './DeletingScreen';
import { OnboardingNavigator } from './OnboardingNavigator';

/** Shows its children to an athlete who has finished signing up, and onboarding to anyone else. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement | null {
  const { state } = useAccount();
  const cache = useQueryClient();
  const signedIn = state.step === 'ready';
  useEffect(() => {
    if (signedIn) return;
    // All that the athlete's screens read. Welcome's own query is already open.
    cache.removeQueries({ type: 'inactive' });
    cache.getMutationCache().clear();
  }, [cache, signedIn]);

  if (state.step === 'starting') return null;
  if (state.step === 'deleting') return <DeletingScreen />;
  if (state.step !== 'ready') return <OnboardingNavigator />;
  return (
    <UserContext key={state.user.id} value={state.user}>
      {children}
    </UserContext>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccount, UserContext } from '@/features/account/hooks/AccountContext';
import { showToast } from '@/lib/react/toast';
import { DeletingScreen } from './DeletingScreen';
import { OnboardingNavigator } from './OnboardingNavigator';

/** Shows its children to an athlete who has finished signing up, and onboarding to anyone else. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement | null {
  const { state } = useAccount();
  const deletionFailed = state.step === 'ready' && state.deletionFailed;

  useEffect(() => {
    if (deletionFailed) showToast('Delete all did not finish. Try again from Settings.', 'error');
  }, [deletionFailed]);

  const cache = useQueryClient();
  const signedIn = state.step === 'ready';
  useEffect(() => {
    if (!signedIn) cache.clear();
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

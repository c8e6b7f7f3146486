import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/features/account/hooks/AccountContext';
import { useHasHistory } from '../hooks/useHistoryFile';
import { Restoring } from './Restoring';

/** For an athlete who signed in to their account here, and may expect their history to have come with it. */
export function RestoreOffer(): ReactElement | null {
  const { state } = useAccount();
  const isEmpty = useHasHistory().data === false;
  if (!isEmpty || state.step !== 'ready' || !state.signedUpElsewhere) return null;
  return (
    <EmptyState
      title="Looking for your history?"
      help="It lives on the phone that recorded it, not in your account. Export a backup from Settings there, and restore it here."
    >
      <Restoring>{(control) => <Button label="Restore" variant="secondary" {...control} />}</Restoring>
    </EmptyState>
  );
}

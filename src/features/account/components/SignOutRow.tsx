import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Button } from '@/components/ui/button';
import { showToast } from '@/lib/react/toast';
import { useAccount } from '../hooks/AccountContext';

interface SignOutRowProps {
  /** Absent when there is nothing to back up. */
  backUp?: () => Promise<unknown>;
}

export function SignOutRow({ backUp }: SignOutRowProps): ReactElement {
  const { flow } = useAccount();
  const [stage, setStage] = useState<'closed' | 'asking' | 'backingUp'>('closed');

  const signOut = (): void => {
    setStage('closed');
    flow.signOut().catch(() => showToast('Sign-out failed, try again', 'error'));
  };
  const backUpFirst = (): void => {
    // On iOS a dialog lies above everything, and would cover the share sheet.
    setStage('backingUp');
    backUp?.().then(
      () => setStage('asking'),
      () => setStage('closed'),
    );
  };

  return (
    <>
      <SettingsRow label="Sign out" busy={stage === 'backingUp'} onPress={() => setStage('asking')} />
      <ConfirmDialog
        open={stage === 'asking'}
        title="Sign out?"
        message="Your records stay on this phone. To see them again you will need your password and a connection. A backup opens under any account."
        confirmLabel="Sign out"
        destructive={false}
        onConfirm={signOut}
        onCancel={() => setStage('closed')}
      >
        {backUp && <Button label="Back up first" variant="secondary" onPress={backUpFirst} />}
      </ConfirmDialog>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useAccount } from '../hooks/AccountContext';
import { showToast } from '@/lib/react/toast';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';

export function SignOutRow(): ReactElement {
  const { flow } = useAccount();
  const [asking, setAsking] = useState(false);

  const signOut = (): void => {
    setAsking(false);
    flow.signOut().catch(() => showToast('Sign-out failed, try again', 'error'));
  };

  return (
    <>
      <SettingsRow label="Sign out" onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        title="Sign out?"
        message="Your records stay on this phone. To see them again you will need your password and a connection."
        confirmLabel="Sign out"
        destructive={false}
        onConfirm={signOut}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

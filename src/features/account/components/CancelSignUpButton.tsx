import X from 'lucide-react-native/icons/x';
import { useState, useTransition, type ReactElement } from 'react';
import { useAccount } from '../hooks/AccountContext';
import { showToast } from '@/lib/react/toast';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Button } from '@/components/ui/button';

/** The way out when a guardian says no, or the birthdate was mistyped. */
export function CancelSignUpButton({ disabled }: { disabled: boolean }): ReactElement {
  const { flow } = useAccount();
  const [asking, setAsking] = useState(false);
  const [busy, startLeaving] = useTransition();
  const leave = (): Promise<void> =>
    flow.cancelSignUp().catch(() => showToast('That did not work, try again', 'error'));

  return (
    <>
      <Button
        label="Cancel sign-up"
        variant="ghost"
        icon={X}
        iconOnly
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        title="Cancel sign-up?"
        message="The account that you just made will be deleted. You can start again at any time."
        confirmLabel="Delete and leave"
        cancelLabel="Keep going"
        busy={busy}
        onConfirm={() => startLeaving(leave)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

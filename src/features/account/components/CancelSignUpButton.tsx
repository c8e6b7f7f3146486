import X from 'lucide-react-native/icons/x';
import { useState, useTransition, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Button } from '@/components/ui/button';
import { ServerRefusal } from '@/lib/accountSchemas';
import { showToast } from '@/lib/react/toast';
import { useAccount } from '../hooks/AccountContext';
import { describeFailure, describeSignUpFailure } from '../rules/wording';

const QUESTION = {
  title: 'Cancel sign-up?',
  message: 'The account that you just made will be deleted. You can start again at any time.',
  confirmLabel: 'Delete and leave',
};

const retryAfter = (error: unknown): typeof QUESTION => ({
  title: 'The account may still be there',
  message: `${describeFailure(error)} If you leave now, an unfinished sign-up is deleted after a day.`,
  confirmLabel: 'Try again',
});

/** The way out when a guardian says no, or the birthdate was mistyped. */
export function CancelSignUpButton({ disabled }: { disabled: boolean }): ReactElement {
  const { flow } = useAccount();
  const [prompt, setPrompt] = useState<typeof QUESTION>();
  const [busy, startLeaving] = useTransition();

  const deleteAndLeave = (): Promise<void> =>
    flow.cancelSignUp().catch((error: unknown) => {
      if (!(error instanceof ServerRefusal)) return setPrompt(retryAfter(error));
      setPrompt(undefined);
      showToast(describeSignUpFailure(error), 'error');
    });
  const justLeave = (): Promise<void> =>
    flow.signOut().catch((error: unknown) => showToast(describeFailure(error), 'error'));

  return (
    <>
      <Button
        label="Cancel sign-up"
        variant="ghost"
        icon={X}
        iconOnly
        disabled={disabled}
        onPress={() => setPrompt(QUESTION)}
      />
      <ConfirmDialog
        {...(prompt ?? QUESTION)}
        open={prompt !== undefined}
        cancelLabel="Keep going"
        busy={busy}
        onConfirm={() => startLeaving(deleteAndLeave)}
        onCancel={() => setPrompt(undefined)}
      >
        {prompt !== QUESTION && (
          <Button label="Leave now" variant="secondary" disabled={busy} onPress={justLeave} />
        )}
      </ConfirmDialog>
    </>
  );
}

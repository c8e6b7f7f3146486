import { useState, useTransition, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { showToast } from '@/lib/react/toast';
import { useAccount, useAccountName } from '../hooks/AccountContext';
import { FIRST_PROMPT, promptAfter, type DeletionPrompt } from '../rules/deletionPrompts';

export function DeleteAllRow(): ReactElement {
  const { flow } = useAccount();
  const accountName = useAccountName();
  const [prompt, setPrompt] = useState<DeletionPrompt>();
  const [busy, startDeleting] = useTransition();
  const { title, message, confirmLabel, signsIn } = prompt ?? FIRST_PROMPT;

  const deleteAll = async (): Promise<void> => {
    try {
      if (signsIn && !(await flow.renewSignIn())) {
        setPrompt(undefined);
        return showToast('Sign-in cancelled');
      }
      await flow.deletions.deleteAll();
    } catch (error) {
      setPrompt(promptAfter(error));
      void flow.deletions.settle();
    }
  };
  const cancel = (): void => {
    setPrompt(undefined);
    void flow.deletions.settle();
  };

  return (
    <>
      <SettingsRow
        label="Delete all my data"
        destructive
        busy={busy}
        onPress={() => setPrompt(FIRST_PROMPT)}
      />
      <ConfirmDialog
        // On iOS a dialog lies above everything, and would cover the sign-in page.
        open={prompt !== undefined && !(busy && signsIn)}
        title={title}
        subject={accountName}
        message={message}
        confirmLabel={confirmLabel}
        busy={busy}
        onConfirm={() => startDeleting(deleteAll)}
        onCancel={cancel}
      />
    </>
  );
}

import { useState, useTransition, type ReactElement } from 'react';
import { useAccount } from '../hooks/AccountContext';
import { showToast } from '@/lib/react/toast';
import { ServerRefusal } from '@/lib/accountSchemas';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';

const PROMPTS = {
  confirm: {
    title: 'Delete all your data?',
    message:
      'Your account, and all of your results, logs and kept clips on this phone, are deleted. This cannot be undone.',
    confirmLabel: 'Delete everything',
  },
  retry: {
    title: 'Delete all did not finish',
    message:
      'The server did not answer, so your data is still on this phone. Check your connection and try again.',
    confirmLabel: 'Try again',
  },
  signIn: {
    title: 'Sign in to delete',
    message:
      'Your sign-in has run out. Sign in again to show that this account is yours, and it will be deleted.',
    confirmLabel: 'Sign in and delete',
  },
  wrongAccount: {
    title: 'That was a different account',
    message: 'Nothing was deleted. Sign in with the account that is open in this app.',
    confirmLabel: 'Sign in and delete',
  },
};

type Prompt = keyof typeof PROMPTS;

function promptAfter(error: unknown): Prompt {
  const code = error instanceof ServerRefusal && error.code;
  if (code === 'wrong_account') return 'wrongAccount';
  return code === 'sign_in_required' ? 'signIn' : 'retry';
}

export function DeleteAllRow(): ReactElement {
  const { flow } = useAccount();
  const [prompt, setPrompt] = useState<Prompt>();
  const [busy, startDeleting] = useTransition();

  const deleteAll = async (): Promise<void> => {
    try {
      const needsSignIn = prompt === 'signIn' || prompt === 'wrongAccount';
      if (needsSignIn && !(await flow.renewSignIn())) return showToast('Sign-in cancelled');
      await flow.deleteAll();
    } catch (error) {
      setPrompt(promptAfter(error));
    }
  };

  return (
    <>
      <SettingsRow label="Delete all my data" destructive onPress={() => setPrompt('confirm')} />
      <ConfirmDialog
        {...PROMPTS[prompt ?? 'confirm']}
        open={prompt !== undefined}
        busy={busy}
        onConfirm={() => startDeleting(deleteAll)}
        onCancel={() => setPrompt(undefined)}
      />
    </>
  );
}

import { isRefusal } from '@/lib/accountSchemas';
import { SignInFailed } from '@/services/account/types';
import { describeFailure } from './wording';

export interface DeletionPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  /** Confirming opens the sign-in page first. */
  signsIn?: boolean;
}

export const FIRST_PROMPT: DeletionPrompt = {
  title: 'Delete all your data?',
  message:
    'Your account, and all of your results, logs and kept clips on this phone, are deleted. This cannot be undone. Backups that you exported are not deleted.',
  confirmLabel: 'Delete everything',
};

const signInPrompt = (title: string, message: string): DeletionPrompt => ({
  title,
  message,
  confirmLabel: 'Sign in and delete',
  signsIn: true,
});

export function promptAfter(error: unknown): DeletionPrompt {
  if (isRefusal(error, 'wrong_account')) {
    return signInPrompt(
      'That was a different account',
      'Nothing was deleted. Sign in with the account that is open in this app.',
    );
  }
  if (isRefusal(error, 'sign_in_required')) {
    return signInPrompt(
      'Sign in to delete',
      'Your sign-in has run out. Sign in again to show that this account is yours, and it will be deleted.',
    );
  }
  if (error instanceof SignInFailed) return signInPrompt('Sign-in failed, try again', 'Nothing was deleted.');
  return {
    title: 'Delete all did not finish',
    message: `${describeFailure(error)} Your data is still on this phone. If the account turns out to have been deleted, the app will delete your data too.`,
    confirmLabel: 'Try again',
  };
}

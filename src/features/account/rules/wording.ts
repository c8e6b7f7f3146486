import { isRefusal, ServerRefusal } from '@/lib/accountSchemas';
import { formatMoment } from '@/lib/formatMoment';
import { NoAnswer, ServerFault } from '@/services/account/types';
import type { AccountNews } from '../flow/types';

export const NEWS: Record<AccountNews, string> = {
  deletionFailed: 'Delete all did not finish. Try again from Settings.',
  deletionFinished: 'Delete all has finished. The account and its data are gone.',
  signUpEnded: 'This sign-up was finished elsewhere, or has run out. Sign in again.',
};

/** Names what failed. It never says that nothing happened, because only the reply may have been lost. */
export function describeFailure(error: unknown): string {
  if (error instanceof ServerRefusal) return error.message;
  if (error instanceof NoAnswer) return 'The server did not answer. Check your connection and try again.';
  if (error instanceof ServerFault) return 'Our server had a problem. Try again in a few minutes.';
  return 'This phone could not store that. Check that it has free space, and try again.';
}

export function describeSignUpFailure(error: unknown): string {
  return isRefusal(error, 'sign_in_required') ? NEWS.signUpEnded : describeFailure(error);
}

/** For an account whose address this phone does not know. The time tells apart siblings who signed up together. */
export function describeByDate(createdAt: Date): string {
  return `Account made on ${formatMoment(createdAt)}`;
}

/** Enough for its owner to recognise: "a•••@example.com". */
export function maskEmail(email: string): string {
  return `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;
}

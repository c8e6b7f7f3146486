import { deleteAccount, findSubject, resetPassword } from './accounts';
import type { Database } from './db/connect';

export const OPERATOR_COMMANDS = ['reset-password', 'delete-account'] as const;

/** Resolves with what to tell the operator. */
export async function runOperatorCommand(
  db: Database,
  command: (typeof OPERATOR_COMMANDS)[number],
  typedEmail: string,
): Promise<string> {
  const email = typedEmail.trim().toLowerCase();
  const subject = await findSubject(db, email);
  if (!subject) throw new Error(`No account has the email address ${email}.`);
  if (command === 'reset-password')
    return `The new password for ${email} is ${await resetPassword(db, subject)}`;
  await deleteAccount(db, subject);
  return `Deleted ${email} and everything that the server held about it.`;
}

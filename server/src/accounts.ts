import { generateRandomString, hashPassword } from 'better-auth/crypto';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from './db/connect';
import { account, athletes, guardianConsents, session, user, verification } from './db/schema';

/** Parent Info states this. */
const UNFINISHED_HOURS = 24;
const NEW_PASSWORD_LENGTH = 16;

export async function accountExists(db: Database, subject: string): Promise<boolean> {
  return (await db.$count(user, eq(user.id, subject))) > 0;
}

export async function findSubject(db: Database, email: string): Promise<string | undefined> {
  const [found] = await db.select({ id: user.id }).from(user).where(eq(user.email, email));
  return found?.id;
}

function deleteAccounts(db: Database, which: SQL): Promise<void> {
  return db.transaction(async (tx) => {
    // Codes are the only rows with no foreign key to cascade along.
    const codeOwner = sql`${verification.value}::jsonb ->> 'userId'`;
    await tx
      .delete(verification)
      .where(inArray(codeOwner, tx.select({ id: user.id }).from(user).where(which)));
    await tx.delete(user).where(which);
  });
}

export function deleteAccount(db: Database, subject: string): Promise<void> {
  return deleteAccounts(db, eq(user.id, subject));
}

/** Signs the account out everywhere, and resolves with its new password. */
export async function resetPassword(db: Database, subject: string): Promise<string> {
  const password = generateRandomString(NEW_PASSWORD_LENGTH, 'a-z', '0-9');
  const change = { password: await hashPassword(password), updatedAt: new Date() };
  await db.transaction(async (tx) => {
    await tx.update(account).set(change).where(eq(account.userId, subject));
    await tx.delete(session).where(eq(session.userId, subject));
  });
  return password;
}

/** Drops sign-ups that were left unfinished, and sessions and codes that have run out. */
export async function dropExpired(db: Database, now: Date = new Date()): Promise<void> {
  const unfinished = db
    .select({ id: user.id })
    .from(user)
    .leftJoin(athletes, eq(athletes.authSubject, user.id))
    .leftJoin(guardianConsents, eq(guardianConsents.athleteId, athletes.id))
    .where(
      and(
        lt(user.createdAt, subHours(now, UNFINISHED_HOURS)),
        or(isNull(athletes.id), and(athletes.isMinor, isNull(guardianConsents.id))),
      ),
    );
  await deleteAccounts(db, inArray(user.id, unfinished));
  await db.delete(session).where(lt(session.expiresAt, now));
  await db.delete(verification).where(lt(verification.expiresAt, now));
}

import { generateRandomString, hashPassword } from 'better-auth/crypto';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Caller } from './auth';
import type { Database } from './db/connect';
import {
  account,
  athletes,
  guardianConsents,
  oauthAccessToken,
  session,
  user,
  verification,
} from './db/schema';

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

export async function findPasswordHash(db: Database, email: string): Promise<string | undefined> {
  const [found] = await db
    .select({ hash: account.password })
    .from(account)
    .innerJoin(user, eq(user.id, account.userId))
    .where(eq(user.email, email));
  return found?.hash ?? undefined;
}

/** Holds accounts until the transaction ends, so that a sign-up cannot be finished and dropped at once. */
export async function lockAccounts(tx: Database, which: SQL | undefined): Promise<string[]> {
  return (await tx.select({ id: user.id }).from(user).where(which).for('update')).map(({ id }) => id);
}

function isUnfinished(db: Database): SQL {
  const unfinished = db
    .select({ id: user.id })
    .from(user)
    .leftJoin(athletes, eq(athletes.authSubject, user.id))
    .leftJoin(guardianConsents, eq(guardianConsents.athleteId, athletes.id))
    .where(or(isNull(athletes.id), and(athletes.isMinor, isNull(guardianConsents.id))));
  return inArray(user.id, unfinished);
}

/** Resolves with whether any went. */
function deleteAccounts(db: Database, which: SQL | undefined): Promise<boolean> {
  return db.transaction(async (tx) => {
    if ((await lockAccounts(tx, which)).length === 0) return false;
    // Codes are the only rows with no foreign key to cascade along.
    const codeOwner = sql`${verification.value}::jsonb ->> 'userId'`;
    await tx
      .delete(verification)
      .where(inArray(codeOwner, tx.select({ id: user.id }).from(user).where(which)));
    return (await tx.delete(user).where(which).returning({ id: user.id })).length > 0;
  });
}

export function deleteAccount(db: Database, subject: string): Promise<boolean> {
  return deleteAccounts(db, eq(user.id, subject));
}

/** Leaves an account whose sign-up has been finished. */
export function deleteSignUp(db: Database, subject: string): Promise<boolean> {
  return deleteAccounts(db, and(eq(user.id, subject), isUnfinished(db)));
}

/**
 * Ends every token but the caller's. One left on a sign-up screen must not reach the finished account: the
 * first release's app cancels a sign-up with the call that deletes any account.
 */
export async function endOtherSignIns(db: Database, { subject, sessionId }: Caller): Promise<void> {
  await db
    .delete(oauthAccessToken)
    .where(and(eq(oauthAccessToken.userId, subject), ne(oauthAccessToken.sessionId, sessionId)));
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

/** Drops unfinished sign-ups, and sessions and codes that have run out. Resolves with whether a sign-up went. */
export async function dropExpired(db: Database, now: Date = new Date()): Promise<boolean> {
  const old = lt(user.createdAt, subHours(now, UNFINISHED_HOURS));
  const dropped = await deleteAccounts(db, and(old, isUnfinished(db)));
  await db.delete(session).where(lt(session.expiresAt, now));
  await db.delete(verification).where(lt(verification.expiresAt, now));
  return dropped;
}

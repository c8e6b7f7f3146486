import { eq } from 'drizzle-orm';
import { scrubDeletedRows, type Database } from '@/db/database';
import { guardianConsents, users, type GuardianConsent, type User } from '@/db/schema/users';

export async function findUser(db: Database, authSubject: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.authSubject, authSubject));
  return user;
}

/** Keeps a user who is already there, so a returning athlete finds their records. */
export function storeUser(db: Database, user: User, consent: GuardianConsent | null): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.insert(users).values(user).onConflictDoNothing();
    if (!consent) return;
    await tx
      .insert(guardianConsents)
      .values(consent)
      .onConflictDoUpdate({ target: guardianConsents.userId, set: consent });
  });
}

/** Removes the user and, by cascade, every row of theirs. */
export async function eraseUser(db: Database, authSubject: string): Promise<void> {
  await db.delete(users).where(eq(users.authSubject, authSubject));
  await scrubDeletedRows(db);
}

import type { Database } from '@/db/database';
import { users } from '@/db/schema/users';
import { readNotes } from './accountNotes';
import { clearUserSettings } from './localSession';
import { forgetUnansweredDeletion } from './unansweredDeletions';
import { eraseUser, findUser } from './users';

export interface AthleteOnPhone {
  authSubject: string;
  createdAt: Date;
  email?: string;
}

export async function listAthletes(db: Database): Promise<AthleteOnPhone[]> {
  const stored = await db.select().from(users).orderBy(users.createdAt);
  return Promise.all(
    stored.map(async ({ id, authSubject, createdAt }) => ({
      authSubject,
      createdAt,
      email: (await readNotes(id)).email,
    })),
  );
}

/** Their settings go before the row that leads to them, so that it can be run again after a kill. */
export async function eraseAthlete(db: Database, authSubject: string): Promise<void> {
  const user = await findUser(db, authSubject);
  if (user) await clearUserSettings(user.id);
  await eraseUser(db, authSubject);
  await forgetUnansweredDeletion(authSubject);
}

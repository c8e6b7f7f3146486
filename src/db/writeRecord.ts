import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { guardianConsents, users } from './schema/users';

export class ConsentRequiredError extends Error {
  constructor() {
    super('Nothing can be saved until sign-up is finished, with a guardian’s consent for under-18s');
  }
}

/** The one way to insert or update an athlete's record: a transaction that first checks for consent. */
export function writeRecord<Result>(
  db: Database,
  userId: string,
  write: (tx: Database, athlete: { birthDate: string }) => PromiseLike<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ birthDate: users.birthDate, isMinor: users.isMinor, consented: guardianConsents.consented })
      .from(users)
      .leftJoin(guardianConsents, eq(guardianConsents.userId, users.id))
      .where(eq(users.id, userId));
    if (!user || (user.isMinor && !user.consented)) throw new ConsentRequiredError();
    return write(tx, user);
  });
}

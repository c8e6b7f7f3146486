import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { drillResults, type NewDrillResult } from '@/db/schema/drillResults';
import { writeRecord } from '@/db/writeRecord';

/** One of a user's results, or all of them when there is no `id`. */
export interface ResultScope {
  userId: string;
  id?: string;
}

function within({ userId, id }: ResultScope): SQL | undefined {
  return and(eq(drillResults.userId, userId), id === undefined ? undefined : eq(drillResults.id, id));
}

/** Saving the same result again changes only its clip, so a save whose reply was lost can be retried. */
export async function saveResult(db: Database, result: NewDrillResult): Promise<void> {
  await writeRecord(db, result.userId, (tx) =>
    tx
      .insert(drillResults)
      .values(result)
      .onConflictDoUpdate({ target: drillResults.id, set: { clipName: result.clipName } }),
  );
}

/** Like any deletion, this needs no consent. */
export async function forgetClips(db: Database, scope: ResultScope): Promise<void> {
  await db.update(drillResults).set({ clipName: null }).where(within(scope));
}

export async function removeResult(db: Database, scope: Required<ResultScope>): Promise<void> {
  await db.delete(drillResults).where(within(scope));
}

/** The clips that saved results name: one user's, or everyone's. */
export async function keptClipNames(db: Database, userId?: string): Promise<string[]> {
  const rows = await db
    .select({ name: drillResults.clipName, owner: drillResults.userId })
    .from(drillResults)
    // Given `is not null` or a user, SQLite would read every result to find the few that have a clip.
    .where(gt(drillResults.clipName, ''));
  return rows.flatMap(({ name, owner }) => (name && owner === (userId ?? owner) ? name : []));
}

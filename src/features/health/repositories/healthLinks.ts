import { eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { healthLinks, type HealthLink } from '@/db/schema/logs';
import { writeRecord } from '@/db/writeRecord';

export async function findHealthLink(db: Database, userId: string): Promise<HealthLink | null> {
  const [link] = await db.select().from(healthLinks).where(eq(healthLinks.userId, userId));
  return link ?? null;
}

/** Notes whether a read had access, and when the last one did. It takes no sample, so none can be stored. */
export async function recordHealthAccess(db: Database, userId: string, connected: boolean): Promise<void> {
  const link = connected ? { connected, lastReadAt: new Date() } : { connected };
  await writeRecord(db, userId, (tx) =>
    tx
      .insert(healthLinks)
      .values({ userId, ...link })
      .onConflictDoUpdate({ target: healthLinks.userId, set: link }),
  );
}

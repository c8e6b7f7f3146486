import { eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { healthLinks, type HealthLink } from '@/db/schema/logs';
import { writeRecord } from '@/db/writeRecord';

export async function findHealthLink(db: Database, userId: string): Promise<HealthLink | null> {
  const [link] = await db.select().from(healthLinks).where(eq(healthLinks.userId, userId));
  return link ?? null;
}

export async function recordHealthLink(db: Database, userId: string): Promise<void> {
  await writeRecord(db, userId, (tx) =>
    tx.insert(healthLinks).values({ userId, connected: false }).onConflictDoNothing(),
  );
}

/**
 * Notes whether a read had access, and when the last one did. It takes no sample, so none can be stored, and it makes no
 * link, so a read that ends after Disconnect does not undo that.
 */
export async function noteHealthRead(db: Database, userId: string, connected: boolean): Promise<void> {
  const link = connected ? { connected, lastReadAt: new Date() } : { connected };
  await writeRecord(db, userId, (tx) =>
    tx.update(healthLinks).set(link).where(eq(healthLinks.userId, userId)),
  );
}

export async function removeHealthLink(db: Database, userId: string): Promise<void> {
  await db.delete(healthLinks).where(eq(healthLinks.userId, userId));
}

import type { Database } from '@/db/database';
import { findHealthLink, recordHealthAccess } from './healthLinks';
import { firstShownDay } from '@/lib/healthDays';
import type { HealthReading, HealthStore } from '@/services/health/types';

export type HealthView = HealthReading | { status: 'notConnected' | 'unavailable' | 'failed' };

/** Reads nothing until this athlete has pressed Connect, whatever another on the same phone has allowed. */
export async function viewHealth(store: HealthStore, db: Database, userId: string): Promise<HealthView> {
  if (!(await store.isAvailable())) return { status: 'unavailable' };
  if (!(await findHealthLink(db, userId))) return { status: 'notConnected' };
  const reading = await store.read(firstShownDay());
  await recordHealthAccess(db, userId, reading.status === 'read');
  return reading;
}

export async function connectHealth(store: HealthStore, db: Database, userId: string): Promise<void> {
  // First, so that the consent guard is passed before the system asks, and a grant made later in Settings counts.
  await recordHealthAccess(db, userId, false);
  await store.requestAccess();
}

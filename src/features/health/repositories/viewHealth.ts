import type { Database } from '@/db/database';
import { findHealthLink, noteHealthRead, recordHealthLink } from './healthLinks';
import { firstShownDay } from '@/lib/healthDays';
import type { HealthReading, HealthStore } from '@/services/health/types';

export type HealthView = HealthReading | { status: 'notConnected' | 'unavailable' | 'failed' };

export const HEALTH_TIMEOUT_MS = 15_000;

const FAILED: HealthView = { status: 'failed' };

/** The store's error is dropped, not logged: it may quote a sample. */
function inTime(asking: Promise<HealthView>): Promise<HealthView> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(FAILED), HEALTH_TIMEOUT_MS);
    void asking.then(resolve, () => resolve(FAILED)).finally(() => clearTimeout(timer));
  });
}

async function ask(store: HealthStore, isLinked: boolean): Promise<HealthView> {
  if (!(await store.isAvailable())) return { status: 'unavailable' };
  return isLinked ? store.read(firstShownDay()) : { status: 'notConnected' };
}

/**
 * Reads nothing until this athlete has pressed Connect, whatever another on the same phone has allowed. It rejects only
 * when the app's own database cannot be read.
 */
export async function viewHealth(store: HealthStore, db: Database, userId: string): Promise<HealthView> {
  const view = await inTime(ask(store, (await findHealthLink(db, userId)) !== null));
  if (['read', 'denied', 'emptyOrDenied'].includes(view.status)) {
    // Nothing on screen depends on this note, so its failure must not cost the reading.
    await noteHealthRead(db, userId, view.status === 'read').catch(() =>
      console.warn('The health link could not be updated.'),
    );
  }
  return view;
}

/** Whether the store took the request. It rejects only when the link cannot be saved. */
export async function connectHealth(store: HealthStore, db: Database, userId: string): Promise<boolean> {
  // First, so that the consent guard is passed before the system asks, and a grant made later in Settings counts.
  await recordHealthLink(db, userId);
  return store.requestAccess().then(
    () => true,
    () => false,
  );
}

import { showToast } from '@/lib/react/toast';
import type { Cleanup } from '../store/sweeper';

/**
 * Says that something is deleted only once the disk shows it gone. Until then, `UndeletedClipBanner` speaks.
 * Resolves false when the database refused, in which case nothing has changed.
 */
export async function announceDeletion(deleting: Promise<Cleanup>, message: string): Promise<boolean> {
  try {
    if ((await deleting) === 'deleted') showToast(message);
    return true;
  } catch {
    showToast('That could not be deleted. Try again.', 'error');
    return false;
  }
}

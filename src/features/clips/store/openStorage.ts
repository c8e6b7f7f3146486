import type { Database } from '@/db/database';
import { excludeDatabaseFromBackups } from '@/services/clips/backups';
import { ClipStore } from './clipStore';
import { deviceFiles } from '@/services/clips/deviceFiles';
import { emptyScratchFolders } from './sweepFolder';

export interface Storage {
  db: Database;
  clips: ClipStore;
}

/**
 * Removes what a crash left, before anything else. The kept folder is swept only once the database has
 * opened, since nothing else knows which clips to spare. The caller must have claimed the storage.
 */
export async function openStorage(openDatabase: () => Promise<Database>): Promise<Storage> {
  await emptyScratchFolders(deviceFiles);
  await excludeDatabaseFromBackups();
  const db = await openDatabase();
  const clips = new ClipStore(db, deviceFiles);
  await clips.sweep();
  return { db, clips };
}

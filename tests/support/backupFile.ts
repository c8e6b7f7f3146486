import type { Database } from '@/db/database';
import { addHistory } from '@/features/backup/repositories/addHistory';
import { snapshotHistory } from '@/features/backup/repositories/readHistory';
import { historyFromFile, historyToText } from '@/features/backup/rules/historyFile';

export function openFile(contents: string | Uint8Array): ReturnType<typeof historyFromFile> {
  const bytes = Buffer.from(contents);
  return historyFromFile({ size: bytes.length, text: async () => bytes.toString() });
}

export async function exportText(db: Database, userId: string): Promise<string> {
  return historyToText(await snapshotHistory(db, userId), new Date());
}

export async function restoreText(db: Database, userId: string, text: string): ReturnType<typeof addHistory> {
  return addHistory(db, userId, await openFile(text));
}

import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** Creates a folder, or marks one that exists, so that iCloud skips all it holds. Android uses its manifest. */
export function createUnbackedFolder(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

export function excludeDatabaseFromBackups(): Promise<void> {
  return createUnbackedFolder(defaultDatabaseDirectory);
}

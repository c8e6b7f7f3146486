import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { TextFiles } from './types';

/** Android's sheet closes before the receiving app has read the file. iOS's waits for it. */
const ANDROID_READING_MS = 2 * 60_000;

const sharedFolder = (): Directory => new Directory(Paths.cache, 'Backup');

/** iOS copies a chosen file to tmp/BUNDLE_ID-Inbox. Android lends the athlete's own, which must stay. */
function pickersCopies(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const inTemporary = new Directory(`file://${encodeURI(TemporaryDirectoryPath)}`).list();
  return inTemporary.flatMap((entry) =>
    entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
  );
}

/** What will not go now goes at the next launch. */
function discard(find: () => (Directory | File)[]): void {
  try {
    for (const entry of find()) if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(error);
  }
}

let shares = 0;

export const textFiles: TextFiles = {
  async share(name, text) {
    // A folder each, so that deleting one copy never takes a later one that is still being read.
    const folder = new Directory(sharedFolder(), String(++shares));
    const deleteCopy = (): void => discard(() => [folder]);
    try {
      folder.create({ intermediates: true, idempotent: true });
      const copy = new File(folder, name);
      copy.write(text);
      await shareAsync(copy.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } catch (error) {
      deleteCopy();
      throw error;
    }
    if (Platform.OS === 'android') setTimeout(deleteCopy, ANDROID_READING_MS);
    else deleteCopy();
  },

  async pick(read) {
    try {
      // Any type, since a backup may have been renamed. With no copy, a huge file is refused at once.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return await read({ size: assets[0].size ?? file.size, text: () => file.text() });
    } finally {
      discard(pickersCopies);
    }
  },

  deleteLeftovers() {
    discard(() => [sharedFolder()]);
    discard(pickersCopies);
  },
};

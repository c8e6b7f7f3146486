import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { loadAsync } from 'expo-font';
import { openDatabase } from '@/db/openDatabase';
import { textFiles } from '@/services/backup/textFiles';
import { claimStorage } from '@/services/claimStorage';
import { openStorage, type Storage } from '@/features/clips/store/openStorage';

export type Launch = ({ status: 'ready' } & Storage) | { status: 'openElsewhere' } | { status: 'failed' };

async function claimAndOpenStorage(): Promise<Launch> {
  if (!(await claimStorage())) return { status: 'openElsewhere' };
  textFiles.deleteLeftovers();
  return { status: 'ready', ...(await openStorage(openDatabase)) };
}

/** Everything that comes before the first screen. It never rejects, and is safe to run again. */
export async function launch(): Promise<Launch> {
  const [storage] = await Promise.allSettled([
    claimAndOpenStorage(),
    // Without them, text falls back to the system's font.
    loadAsync({
      Archivo_400Regular,
      Archivo_500Medium,
      Archivo_600SemiBold,
      Archivo_800ExtraBold,
      IBMPlexMono_500Medium,
    }),
  ]);
  if (storage.status === 'fulfilled') return storage.value;
  console.error(storage.reason);
  return { status: 'failed' };
}

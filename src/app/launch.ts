import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { openDatabase } from '@/db/openDatabase';
import { claimStorage } from '@/services/claimStorage';
import { openStorage, type Storage } from '@/features/clips/store/openStorage';

export type Launch = ({ status: 'ready' } & Storage) | { status: 'openElsewhere' } | { status: 'failed' };

async function claimAndOpenStorage(): Promise<Launch> {
  if (!(await claimStorage())) return { status: 'openElsewhere' };
  return { status: 'ready', ...(await openStorage(openDatabase)) };
}

/** Everything that comes before the first screen. It never rejects, and is safe to run again. */
export async function launch(): Promise<Launch> {
  const [storage] = await Promise.allSettled([
    claimAndOpenStorage(),
    // Without them, text falls back to the system's font.
    loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold }),
  ]);
  if (storage.status === 'fulfilled') return storage.value;
  console.error(storage.reason);
  return { status: 'failed' };
}

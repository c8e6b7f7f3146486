import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useClips } from '../hooks/ClipsContext';
import { Text } from '@/components/ui/text';

const RETRY_MS = 3000;

/** Stays up, and keeps retrying, for as long as a clip that should be gone is not. */
export function UndeletedClipBanner(): ReactElement | null {
  const clips = useClips();
  const stuck = useSyncExternalStore(clips.isStuck.subscribe, clips.isStuck.get);

  useEffect(() => {
    if (!stuck) return;
    const timer = setInterval(() => void clips.sweep(), RETRY_MS);
    return () => clearInterval(timer);
  }, [clips, stuck]);

  if (!stuck) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} className="bg-destructive">
      <Text variant="label" role="alert" className="px-5 py-2 text-center text-destructive-foreground">
        A clip could not be deleted yet. The app keeps trying.
      </Text>
    </SafeAreaView>
  );
}

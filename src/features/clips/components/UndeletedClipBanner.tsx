import { useEffect, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useClips } from '../hooks/ClipsContext';
import { Text } from '@/components/ui/text';

const RETRY_MS = 3000;

/** Stays up, and keeps retrying, for as long as a clip that should be gone is not. */
export function UndeletedClipBanner(): ReactElement | null {
  const clips = useClips();
  const stuck = useStore(clips.isStuck);

  useEffect(() => {
    if (!stuck) return;
    const timer = setInterval(() => void clips.sweep(), RETRY_MS);
    return () => clearInterval(timer);
  }, [clips, stuck]);

  if (!stuck) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} className="bg-danger">
      <Text variant="label" role="alert" className="px-5 py-2 text-center text-on-danger">
        A clip could not be deleted yet. The app keeps trying.
      </Text>
    </SafeAreaView>
  );
}

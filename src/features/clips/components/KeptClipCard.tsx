import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useClips } from '../hooks/ClipsContext';
import type { DrillResult } from '@/db/schema/drillResults';
import { formatBytes } from '@/lib/formatBytes';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { announceDeletion } from '../hooks/announceDeletion';
import { ClipReplay } from './replay/ClipReplay';
import { useKeptClip } from '../hooks/useKeptClip';

function NoClip({ message }: { message: string }): ReactElement {
  return (
    <Card className="flex-row items-center">
      <Icon as={VideoOff} tone="ink-faint" />
      <Text variant="help" className="flex-1">
        {message}
      </Text>
    </Card>
  );
}

function Kept({ result, name }: { result: DrillResult; name: string }): ReactElement | null {
  const clips = useClips();
  const clip = useKeptClip(name, result.details.highlightSec);
  const [asking, setAsking] = useState(false);

  if (clip === 'loading') return null;
  if (clip === 'missing')
    return <NoClip message="The clip is no longer on this phone. The result is unchanged." />;

  const deleteClip = (): void => {
    setAsking(false);
    void announceDeletion(clips.deleteKeptClips(result.userId, result.id), 'Clip deleted');
  };

  return (
    <View className="gap-2">
      {clip !== 'unreadable' && (
        <ClipReplay drill={result.drillCode} details={result.details} uri={clip.uri} {...clip.poster} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="help" className="grow basis-32">
          {clip === 'unreadable'
            ? 'The kept clip could not be opened.'
            : `Kept on this phone, ${formatBytes(clip.bytes)}`}
        </Text>
        <Button label="Delete clip" variant="destructiveOutline" onPress={() => setAsking(true)} />
      </View>
      <ConfirmDialog
        open={asking}
        title="Delete this clip?"
        message="The video is removed from this phone. The result stays."
        confirmLabel="Delete"
        onConfirm={deleteClip}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

export function KeptClipCard({ result }: { result: DrillResult }): ReactElement | null {
  if (!result.clipName) return <NoClip message="No clip is kept for this attempt." />;
  return <Kept key={result.clipName} result={result} name={result.clipName} />;
}

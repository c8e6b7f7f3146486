import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FootBar } from '@/components/common/FootBar';
import { Button } from '@/components/ui/button';
import { PinnedText, Text } from '@/components/ui/text';
import { ClipPlayer } from '@/features/clips/components/ClipPlayer';
import { FittedPicture } from '@/features/clips/components/FittedPicture';
import { Transport } from '@/features/clips/components/replay/Transport';
import { useReplay } from '@/features/clips/hooks/useReplay';
import type { DrillCode } from '@/lib/drills';
import { useIsWide } from '@/lib/react/useIsWide';
import type { RecordAction } from '../../flow/state';
import { useMarkEditor } from '../../hooks/useMarkEditor';
import { reviewMarks, type MarkDraft } from '../../rules/markDraft';
import { MarkControls } from './MarkControls';
import { MarkedPicture } from './MarkedPicture';

interface MoveMarksScreenProps {
  drill: DrillCode;
  uri: string;
  aspect: number;
  placed: MarkDraft;
  send: (action: RecordAction) => void;
}

/** Marks belong to the clip's first frame, so it opens there. Another can be shown if someone is in the way. */
export function MoveMarksScreen({ drill, uri, aspect, placed, send }: MoveMarksScreenProps): ReactElement {
  const wide = useIsWide();
  const replay = useReplay({ uri, openAtSec: 0 });
  const [draft, setDraft] = useState(placed);
  const editor = useMarkEditor({ drill, draft, aspect }, setDraft);
  const { marks, prompt, wrong } = reviewMarks(drill, draft);

  const measure = (): void => marks && send({ type: 'measureAgain', marks });
  const measureButton = (
    <Button label="Measure again" className="min-h-12" disabled={!marks} onPress={measure} />
  );

  return (
    <SafeAreaView className="flex-1 bg-page">
      <View className="flex-row items-center gap-2 px-2 py-1">
        <Button label="Cancel" icon={X} iconOnly variant="ghost" onPress={() => send({ type: 'cancel' })} />
        <PinnedText>
          {' '}
          <View className="flex-1">
            {wide ? <Transport replay={replay} /> : <Text variant="heading">Move marks</Text>}
          </View>
          {wide && measureButton}
        </PinnedText>
      </View>
      <FittedPicture aspect={aspect}>
        {(size) => (
          <MarkedPicture editor={editor} size={size} ready={replay.status === 'open'}>
            <ClipPlayer replay={replay} />
          </MarkedPicture>
        )}
      </FittedPicture>
      {!wide && (
        <View className="px-2">
          <Transport replay={replay} />
        </View>
      )}
      <MarkControls editor={editor} lines={[prompt]} wrong={wrong} wide={wide} />
      {!wide && <FootBar>{measureButton}</FootBar>}
    </SafeAreaView>
  );
}

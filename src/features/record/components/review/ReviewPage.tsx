import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FootBar } from '@/components/common/FootBar';
import { Button } from '@/components/ui/button';
import { LIMITED_GROWTH, PinnedText, Text } from '@/components/ui/text';
import { ClipReplay } from '@/features/clips/components/replay/ClipReplay';
import { cn } from '@/lib/cn';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { useIsWide } from '@/lib/react/useIsWide';
import { useLargeText } from '@/lib/react/useLargeText';
import { canMoveMarks } from '../../flow/machine';
import type { RecordAction, Verdict } from '../../flow/state';
import { stoppedEarlyMessage } from '../../rules/interruptions';

export interface ReviewProps<Stage extends Verdict> {
  drill: DrillCode;
  stage: Stage;
  /** The clip's width over its height. */
  aspect?: number;
  send: (action: RecordAction) => void;
  onBack: () => void;
}

interface ReviewPageProps extends ReviewProps<Verdict> {
  /** At the right of the drill's name. */
  aside?: ReactNode;
  /** The number, or why there is none. */
  headline: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** A result or a failure, with its clip. Sideways, the clip has a column of its own, so the phone can stay propped. */
export function ReviewPage(props: ReviewPageProps): ReactElement {
  const { drill, stage, aspect, send, onBack, aside, headline, footer, children } = props;
  const { uri, stillUri, marks } = stage.take;
  const wide = useIsWide();
  const beside = wide && uri !== undefined;
  // Pinned, it would leave no room for the number.
  const footerScrolls = useLargeText() && wide;
  const saving = stage.step === 'result' && stage.save === 'saving';
  const stoppedEarly = stoppedEarlyMessage(stage.take);
  const replay = uri && (
    <ClipReplay
      autoPlay
      fill={beside}
      drill={drill}
      uri={uri}
      stillUri={stillUri}
      aspect={aspect}
      placedMarks={marks}
      details={stage.step === 'result' ? stage.measurement.details : undefined}
    />
  );
  return (
    <SafeAreaView className="flex-1 flex-row justify-center bg-page">
      {beside && <View className="flex-1 border-r border-line p-2">{replay}</View>}
      <View className={cn('max-w-xl', beside ? 'w-[46%] min-w-[304px]' : 'flex-1')}>
        <View className="flex-row items-center px-1">
          <Button label="Back" icon={ArrowLeft} iconOnly variant="ghost" disabled={saving} onPress={onBack} />
          <Text variant="heading" className="flex-1" maxFontSizeMultiplier={LIMITED_GROWTH}>
            {DRILLS[drill].name}
          </Text>
          {aside}
        </View>
        <ScrollView
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          className="flex-1"
          contentContainerClassName="gap-3 px-4 pb-4"
        >
          {headline}
          {stoppedEarly && <Text variant="label">{stoppedEarly}</Text>}
          {footerScrolls && <PinnedText>{footer}</PinnedText>}
          {!beside && replay}
          {canMoveMarks(drill, stage) && (
            <Button
              label="Move marks"
              icon={Crosshair}
              variant="outline"
              onPress={() => send({ type: 'moveMarks' })}
            />
          )}
          {children}
        </ScrollView>
        {!footerScrolls && <FootBar>{footer}</FootBar>}
      </View>
    </SafeAreaView>
  );
}

import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DRILLS } from '@/lib/drills';
import { cn } from '@/lib/cn';
import type { Filming } from '../../hooks/useFilmingChoices';
import { nextCountdown } from '../../rules/filmingChoices';
import type { RecordAction, RecordState } from '../../flow/state';
import { formatClipTime } from '@/lib/formatMoment';
import { Text } from '@/components/ui/text';
import { CameraButton, ShutterButton } from './CameraButtons';

interface ShutterControlsProps {
  state: RecordState;
  filming: Filming;
  /** A column at the side of a landscape screen, instead of a row at the bottom. */
  wide: boolean;
  send: (action: RecordAction) => void;
  /** Absent until recording may start. */
  onRecord?: () => void;
}

function Caption({ text, strong }: { text: string; strong?: boolean }): ReactElement {
  return (
    <Text
      variant="figure"
      maxFontSizeMultiplier={1.3}
      className={cn('text-center', strong ? 'text-xl text-white' : 'text-xs text-ink-soft')}
    >
      {text}
    </Text>
  );
}

export function ShutterControls({
  state: { setup, stage },
  filming: { countdownSec, choose },
  wide,
  send,
  onRecord,
}: ShutterControlsProps): ReactElement {
  const limit = formatClipTime(setup.allowance?.maxSec ?? DRILLS[setup.drill].maxClipSec);
  return (
    <View className={cn('items-center gap-2 p-2', wide ? 'w-24' : 'h-24 flex-row')}>
      <View className="flex-1 items-center justify-center">
        {stage.step === 'recording' ? (
          <>
            <Caption strong text={formatClipTime(Math.min(stage.elapsedSec, stage.limit.maxSec))} />
            <Caption text={`of ${limit}`} />
          </>
        ) : (
          <Caption text={`Up to ${limit}`} />
        )}
      </View>
      {stage.step === 'recording' && (
        <ShutterButton
          label="Stop"
          disabled={stage.stop !== undefined}
          onPress={() => send({ type: 'stop' })}
        />
      )}
      {stage.step === 'countdown' && (
        <ShutterButton label="Cancel countdown" onPress={() => send({ type: 'cancel' })} />
      )}
      {stage.step === 'framing' && <ShutterButton label="Record" disabled={!onRecord} onPress={onRecord} />}
      <View className="flex-1 items-center justify-center gap-1">
        {stage.step === 'framing' && (
          <>
            <CameraButton
              label={`Countdown: ${countdownSec} seconds. Change`}
              icon={Timer}
              onPress={() => choose({ countdownSec: nextCountdown(countdownSec) })}
            />
            <Caption text={`${countdownSec} s`} />
          </>
        )}
        {stage.step === 'countdown' && (
          <>
            <CameraButton
              label="Skip countdown"
              icon={SkipForward}
              onPress={() => send({ type: 'skipCountdown' })}
            />
            <Caption text="Skip" />
          </>
        )}
      </View>
    </View>
  );
}

import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { Replay } from '../../hooks/useReplay';
import type { Moment } from '../../rules/moments';
import { Timeline } from './Timeline';

export function Transport({ replay, moments = [] }: { replay: Replay; moments?: Moment[] }): ReactElement {
  const { atSec, playing, show } = replay;
  const key = { iconOnly: true, variant: 'ghost', disabled: replay.status !== 'open' } as const;
  return (
    <View className="flex-row items-center">
      <Button
        {...key}
        label={playing ? 'Pause clip' : 'Play clip'}
        icon={playing ? Pause : Play}
        onPress={replay.playOrPause}
      />
      <Timeline replay={replay} moments={moments} />
      <Button {...key} label="Back one frame" icon={StepBack} onPress={() => show(atSec, -1)} />
      <Button {...key} label="Forward one frame" icon={StepForward} onPress={() => show(atSec, 1)} />
    </View>
  );
}

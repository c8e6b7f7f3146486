import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface FailedScreenProps {
  reason: string;
  onRetake: () => void;
  onBack: () => void;
}

export function FailedScreen({ reason, onRetake, onBack }: FailedScreenProps): ReactElement {
  return (
    <Screen
      frame="bare"
      footer={
        <>
          <Button label="Retake" icon={RotateCcw} onPress={onRetake} />
          <Button label="Back to setup" variant="ghost" onPress={onBack} />
        </>
      }
    >
      <View className="grow justify-center gap-3">
        <Icon as={VideoOff} size={40} tone="ink-faint" />
        <Text variant="title">Not measured</Text>
        <Text role="alert" className="text-lg">
          {reason}
        </Text>
        <Text variant="help">Nothing was saved.</Text>
      </View>
    </Screen>
  );
}

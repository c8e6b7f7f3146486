import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { formatDrillValue } from '@/lib/formatDrillValue';
import type { Refused } from '../../flow/state';
import { ReviewPage, type ReviewProps } from './ReviewPage';

export function FailedScreen(props: ReviewProps<Refused>): ReactElement {
  const { drill, stage, send } = props;
  const { units } = useUnits();
  return (
    <ReviewPage
      {...props}
      headline={
        <View className="gap-1">
          <Text variant="title">Not measured</Text>
          <Text role="alert" className="text-ink-soft">
            {stage.failure.reason}
          </Text>
        </View>
      }
      footer={
        stage.earlier ? (
          <>
            <Text variant="help">
              Your earlier marks gave {formatDrillValue(drill, stage.earlier.measurement.value, units)}.
            </Text>
            <Button label="Back to that result" icon={Undo2} onPress={() => send({ type: 'cancel' })} />
          </>
        ) : (
          <>
            <Text variant="help">Nothing was saved. The clip is deleted when you leave.</Text>
            <Button label="Retake" icon={RotateCcw} onPress={() => send({ type: 'retake' })} />
          </>
        )
      }
    />
  );
}

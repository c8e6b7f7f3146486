import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Refused } from '../../flow/state';
import { ReviewPage, type ReviewProps } from './ReviewPage';

export function FailedScreen(props: ReviewProps<Refused>): ReactElement {
  return (
    <ReviewPage
      {...props}
      headline={
        <View className="gap-1">
          <Text variant="title">Not measured</Text>
          <Text role="alert" className="text-ink-soft">
            {props.stage.failure.reason}
          </Text>
        </View>
      }
      footer={
        <>
          <Text variant="help">Nothing was saved. The clip is deleted when you leave.</Text>
          <Button label="Retake" icon={RotateCcw} onPress={() => props.send({ type: 'retake' })} />
        </>
      }
    />
  );
}

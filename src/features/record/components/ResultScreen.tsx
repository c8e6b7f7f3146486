import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PrivatePicture } from '@/features/clips/components/PrivatePicture';
import { Still } from '@/features/clips/components/Still';
import { EstimateNotice } from '@/components/common/EstimateNotice';
import { DrillValue } from '@/features/progress/components/DrillValue';
import { Findings } from '@/features/progress/components/Findings';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { DRILLS, type DrillCode } from '@/lib/drills';
import type { RecordAction, Reviewing } from '../flow/state';

interface DecisionProps {
  stage: Reviewing;
  send: (action: RecordAction) => void;
}

/** Stays beside Save, so that what happens to the clip is never scrolled out of sight. */
function Decision({ stage: { keep, save }, send }: DecisionProps): ReactElement {
  const saving = save === 'saving';
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text className="font-medium">Keep clip</Text>
          <Text variant="help">
            {keep ? 'The clip stays on this phone when you save.' : 'The clip is deleted when you save.'}
          </Text>
        </View>
        <Switch
          label="Keep clip"
          checked={keep}
          disabled={saving}
          onCheckedChange={(checked) => send({ type: 'keepChanged', keep: checked })}
        />
      </View>
      {save === 'failed' && (
        <Text variant="error">
          The result could not be saved. Check that the phone has free space, and try again.
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button
          label="Discard"
          variant="destructiveOutline"
          className="flex-1"
          disabled={saving}
          onPress={() => send({ type: 'leave' })}
        />
        <Button label="Save" className="flex-1" busy={saving} onPress={() => send({ type: 'save' })} />
      </View>
    </>
  );
}

interface ResultScreenProps extends DecisionProps {
  drill: DrillCode;
  onBack: () => void;
  onRetake: () => void;
}

export function ResultScreen({ drill, stage, send, onBack, onRetake }: ResultScreenProps): ReactElement {
  const { value, confidence, details } = stage.measurement;
  const saving = stage.save === 'saving';
  return (
    <Screen frame="bare" footer={<Decision stage={stage} send={send} />}>
      <View className="-mx-3 -mb-3 -mt-2 flex-row flex-wrap items-center">
        <Button label="Back" icon={ArrowLeft} iconOnly variant="ghost" disabled={saving} onPress={onBack} />
        <Text variant="heading" className="grow">
          {DRILLS[drill].name}
        </Text>
        <Button label="Retake" icon={RotateCcw} variant="ghost" disabled={saving} onPress={onRetake} />
      </View>
      <DrillValue drill={drill} value={value} details={details} />
      <EstimateNotice />
      {stage.stoppedForSpace && (
        <Text variant="error">The recording stopped early because the phone was running out of space.</Text>
      )}
      <Findings drill={drill} value={value} confidence={confidence} details={details} />
      <PrivatePicture className="h-56 rounded-xl">
        <Still uri={stage.stillUri} />
      </PrivatePicture>
    </Screen>
  );
}

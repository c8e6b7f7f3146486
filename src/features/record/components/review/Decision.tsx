import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import type { RecordAction, Reviewing } from '../../flow/state';

interface DecisionProps {
  stage: Reviewing;
  send: (action: RecordAction) => void;
}

/** Stays beside Save, so that what happens to the clip is never scrolled out of sight. */
export function Decision({ stage, send }: DecisionProps): ReactElement {
  const { keep } = stage.take;
  const saving = stage.save === 'saving';
  const saveThen = (goAgain: boolean): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: saving && stage.goAgain === goAgain,
    disabled: saving && stage.goAgain !== goAgain,
    onPress: () => send({ type: 'save', goAgain }),
  });
  return (
    <>
      <View className="-my-1.5 flex-row items-center gap-3">
        <View className="flex-1">
          <Text className="font-medium leading-5">Keep clip</Text>
          <Text variant="help" className="text-[13px]">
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
      {stage.save === 'failed' && (
        <Text variant="error">
          The result could not be saved. Check that the phone has free space, and try again.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          label="Discard"
          variant="destructiveOutline"
          className="grow px-3"
          disabled={saving}
          onPress={() => send({ type: 'leave' })}
        />
        <Button label="Save" variant="secondary" className="grow px-3" {...saveThen(false)} />
        <Button
          label="Save and go again"
          className="shrink grow-[6] basis-24 px-2 py-0"
          {...saveThen(true)}
        />
      </View>
    </>
  );
}

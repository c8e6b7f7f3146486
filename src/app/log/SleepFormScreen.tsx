import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField } from '@/components/common/form/ChoiceField';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField } from '@/components/common/form/TextField';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MOST_NAPS, readSleep, sleepRule, sleepValues, type SleepValues } from '@/features/logs/rules/sleep';
import type { ScreenProps } from '../navigation/routes';
import { SLEEP } from '@/features/logs/components/kinds';

const QUALITIES = ['1', '2', '3', '4', '5'].map((value) => ({ value, label: value }));

function NapFields(): ReactElement {
  const { fields, append, remove } = useFieldArray<SleepValues, 'naps'>({ name: 'naps' });
  return (
    <>
      <View className="mt-2">
        <Text variant="heading">Naps</Text>
        <Text variant="help">Any that you took on the day you woke.</Text>
      </View>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <MomentField
            name={`naps.${index}.start`}
            label={`Nap ${index + 1} start`}
            mode="time"
            startAt="14:00"
          />
          <NumberField name={`naps.${index}.durationMin`} label={`Nap ${index + 1} minutes`} />
          <Button label={`Remove nap ${index + 1}`} variant="ghost" onPress={() => remove(index)} />
        </Card>
      ))}
      {fields.length < MOST_NAPS && (
        <Button
          label="Add nap"
          icon={Plus}
          variant="outline"
          onPress={() => append({ start: '', durationMin: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

export function SleepFormScreen({ route }: ScreenProps<'SleepForm'>): ReactElement {
  return (
    <EntryForm kind={SLEEP} id={route.params.id} toValues={sleepValues} toEntry={readSleep} rule={sleepRule}>
      <MomentField name="date" label="Date" help="The day you woke up." mode="date" />
      <MomentField name="bedtime" label="Bedtime" mode="time" startAt="22:30" />
      <MomentField name="wakeTime" label="Wake time" mode="time" startAt="07:00" />
      <ChoiceField
        name="quality"
        label="Quality"
        help="1 is poor and 5 is great."
        options={QUALITIES}
        segmented
      />
      <NapFields />
    </EntryForm>
  );
}

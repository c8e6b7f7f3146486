import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/common/form/ChoiceField';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField } from '@/components/common/form/TextField';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { MOST_NAPS } from '../rules/sleep';
import type { SleepValues } from '../rules/sleepValues';

const QUALITIES = ['1', '2', '3', '4', '5'].map((value) => ({ value, label: value }));
const NIGHTS = [
  { value: 'logged', label: 'The night' },
  { value: 'none', label: 'Naps only' },
];
const NAP_DAYS = [
  { value: 'same', label: 'That day' },
  { value: 'before', label: 'Day before' },
];

export function NightFields(): ReactElement {
  const night = useWatch<SleepValues, 'night'>({ name: 'night' });
  return (
    <>
      <ChoiceField name="night" label="What to log" options={NIGHTS} segmented />
      {night === 'logged' && (
        <>
          <MomentField name="bedtime" label="Bedtime" mode="time" startAt="22:30" />
          <MomentField name="wakeTime" label="Wake time" mode="time" startAt="07:00" />
          <ChoiceField
            name="quality"
            label="Quality"
            help="1 is poor and 5 is great."
            options={QUALITIES}
            segmented
          />
        </>
      )}
    </>
  );
}

export function NapFields(): ReactElement {
  const { fields, append, remove } = useFieldArray<SleepValues, 'naps'>({ name: 'naps' });
  return (
    <>
      <Text variant="heading" className="mt-2">
        Naps
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <ChoiceField
            name={`naps.${index}.day`}
            label={`Nap ${index + 1} day`}
            options={NAP_DAYS}
            segmented
          />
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
          onPress={() => append({ day: 'same', start: '', durationMin: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

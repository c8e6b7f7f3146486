import { useState, type ReactElement, type ReactNode } from 'react';
import { MomentField } from '@/components/common/form/MomentField';
import { WhenRead } from '@/components/common/WhenRead';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { SLEEP } from '@/features/logs/components/kinds';
import { SleepDayFollower, type SleepDay } from '@/features/logs/components/SleepDayFollower';
import { NapFields, NightFields } from '@/features/logs/components/SleepFields';
import { useSleepBetween } from '@/features/logs/hooks/useEntries';
import { nightErased, sleepRule } from '@/features/logs/rules/sleep';
import { readSleep, sleepValues } from '@/features/logs/rules/sleepValues';
import { today } from '@/lib/calendar';
import type { ScreenProps } from '../navigation/routes';

const NIGHT_LOSS = {
  title: 'Erase this night?',
  message: 'With “Naps only”, its times and quality are erased.',
};

interface SleepFormProps extends Partial<SleepDay> {
  dateHelp?: string;
  children?: ReactNode;
}

function SleepForm({ id, date, dateHelp = 'The day you woke up.', children }: SleepFormProps): ReactElement {
  return (
    <EntryForm
      kind={SLEEP}
      id={id}
      toValues={(before) => sleepValues(before, date)}
      toEntry={readSleep}
      rule={sleepRule}
      lossOf={(entry, before) => (nightErased(entry, before) ? NIGHT_LOSS : undefined)}
    >
      <MomentField name="date" label="Date" help={dateHelp} mode="date" />
      <NightFields />
      <NapFields />
      {children}
    </EntryForm>
  );
}

function AddSleep({ first }: { first: SleepDay }): ReactElement {
  const [day, setDay] = useState(first);
  const dateHelp =
    day.id === undefined
      ? undefined
      : 'This date already has an entry, shown here. Choose another date to add one.';
  return (
    <SleepForm key={day.id} {...day} dateHelp={dateHelp}>
      <SleepDayFollower shown={day} onShow={setDay} />
    </SleepForm>
  );
}

export function SleepFormScreen({ route }: ScreenProps<'SleepForm'>): ReactElement {
  const [date] = useState(today);
  const todays = useSleepBetween(date, date);
  if (route.params.id !== undefined) return <SleepForm id={route.params.id} />;
  return (
    <WhenRead query={todays} padded>
      {(entries) => <AddSleep first={{ date, id: entries.at(0)?.id }} />}
    </WhenRead>
  );
}

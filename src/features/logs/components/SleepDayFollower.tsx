import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { formatDay } from '@/lib/calendar';
import { useSleepBetween } from '../hooks/useEntries';
import { dayProblem } from '../rules/fieldRules';
import type { SleepValues } from '../rules/sleepValues';

/** A date, and its entry if it has one. */
export interface SleepDay {
  date: string;
  id?: number;
}

interface SleepDayFollowerProps {
  shown: SleepDay;
  onShow: (day: SleepDay) => void;
}

/** While adding sleep, a date has one entry: choosing a date shows that date's, after a question if anything typed would go. */
export function SleepDayFollower({ shown, onShow }: SleepDayFollowerProps): ReactElement | null {
  const { getValues, resetField, formState } = useFormContext<SleepValues>();
  const date = useWatch<SleepValues, 'date'>({ name: 'date' });
  const { data: entries } = useSleepBetween(date, date);
  const id = entries?.at(0)?.id;
  const differs = entries !== undefined && date !== shown.date && id !== shown.id && !dayProblem(date);
  const wouldLose =
    JSON.stringify({ ...getValues(), date: shown.date }) !== JSON.stringify(formState.defaultValues);

  const follow = useEffectEvent(() => differs && !wouldLose && onShow({ date, id }));
  useEffect(() => void follow(), [differs, date]);

  if (!differs || !wouldLose) return null;
  return (
    <ConfirmDialog
      open
      title={
        id === undefined
          ? `Start an entry for ${formatDay(date)}?`
          : `${formatDay(date)} already has an entry`
      }
      message="What you entered has not been saved."
      confirmLabel={id === undefined ? 'Discard and start it' : 'Discard and open it'}
      cancelLabel="Keep editing"
      onConfirm={() => onShow({ date, id })}
      onCancel={() => resetField('date')}
    />
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import { clockOf, dayOf, EARLIEST_DAY } from '@/lib/calendar';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { MomentInputProps } from './momentInputProps';

const MODES = {
  date: { icon: CalendarDays, prompt: 'Choose a date', held: dayOf, shown: DateTime.DATE_MED },
  time: { icon: Clock, prompt: 'Choose a time', held: clockOf, shown: DateTime.TIME_SIMPLE },
};

/** Opens the platform's picker: a dialog on Android, and wheels under the button on iOS. */
export function MomentInput({
  mode,
  label,
  value,
  startAt,
  invalid,
  onChange,
}: MomentInputProps): ReactElement {
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const { icon, prompt, held, shown } = MODES[mode];
  const start = value || startAt;
  const moment = start ? DateTime.fromISO(start) : DateTime.now();
  const text = value ? moment.toLocaleString(shown) : prompt;

  const choose = (chosen: Date): void => onChange(held(DateTime.fromJSDate(chosen).toISO() ?? ''));
  const picker = {
    mode,
    value: moment.toJSDate(),
    onValueChange: (_event: unknown, chosen: Date) => choose(chosen),
    ...(mode === 'date' && {
      minimumDate: DateTime.fromISO(EARLIEST_DAY).toJSDate(),
      maximumDate: DateTime.now().endOf('day').toJSDate(),
    }),
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // Wheels report nothing until they turn, so the value that they open on counts as chosen.
    if (!value) choose(picker.value);
    setWheelsOpen(!wheelsOpen);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={open}
        className={cn(
          'min-h-12 flex-row items-center gap-2 rounded-lg border px-3 py-2 active:bg-muted',
          invalid ? 'border-destructive' : 'border-input',
        )}
      >
        <Text className={cn('flex-1', !value && 'text-muted-foreground')}>{text}</Text>
        <Icon as={icon} tone="muted-foreground" />
      </Pressable>
      {wheelsOpen && <DateTimePicker display="spinner" {...picker} />}
    </>
  );
}

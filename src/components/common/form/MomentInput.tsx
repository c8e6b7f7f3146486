import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfToday } from 'date-fns/endOfToday';
import { formatISO } from 'date-fns/formatISO';
import { intlFormat } from 'date-fns/intlFormat';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import { clockOf, dayOf, EARLIEST_DAY } from '@/lib/calendar';
import { CLOCK_PARTS, DATE_PARTS } from '@/lib/formatMoment';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { MomentInputProps } from './momentInputProps';

const MODES = {
  date: { icon: CalendarDays, prompt: 'Choose a date', held: dayOf, shown: DATE_PARTS },
  time: { icon: Clock, prompt: 'Choose a time', held: clockOf, shown: CLOCK_PARTS },
};

/** A time is shown on a day with no clock change, which could skip it. */
const STEADY_DAY = '2025-01-15';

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
  const moment = start ? parseISO(mode === 'date' ? start : `${STEADY_DAY}T${start}`) : new Date();
  const text = value ? intlFormat(moment, shown) : prompt;

  const choose = (chosen: Date): void => onChange(held(formatISO(chosen)));
  const picker = {
    mode,
    value: moment,
    onValueChange: (_event: unknown, chosen: Date) => choose(chosen),
    ...(mode === 'date' && {
      minimumDate: parseISO(EARLIEST_DAY),
      // After a flight west, a stored date can lie ahead.
      maximumDate: max([endOfToday(), moment]),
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
          'min-h-12 flex-row items-center gap-2 rounded-lg border bg-panel px-3 py-2 active:bg-control',
          invalid ? 'border-danger' : 'border-edge',
        )}
      >
        <Text className={cn('flex-1', !value && 'text-ink-faint')}>{text}</Text>
        <Icon as={icon} tone="ink-faint" />
      </Pressable>
      {wheelsOpen && <DateTimePicker display="spinner" {...picker} />}
    </>
  );
}

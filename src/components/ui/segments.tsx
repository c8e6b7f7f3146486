import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './text';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  /** `tab` when it switches what the screen shows, `radio` when it sets a value. */
  role?: 'tab' | 'radio';
}

/** A value that will be saved is marked more plainly than the view that happens to be open. */
const CHOSEN_LOOKS = {
  tab: { surface: 'border-control bg-control', text: 'text-ink' },
  radio: { surface: 'border-lime bg-lime-wash', text: 'text-lime' },
};

/** A few choices side by side. They wrap under large text. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-xl border border-line bg-panel p-[3px]"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-11 min-w-11 grow items-center justify-center rounded-[10px] border px-3 active:opacity-70',
              chosen ? CHOSEN_LOOKS[role].surface : 'border-transparent',
            )}
          >
            <Text
              variant="label"
              className={chosen ? cn('font-semibold', CHOSEN_LOOKS[role].text) : 'text-ink-faint'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

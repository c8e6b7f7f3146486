import * as CheckboxPrimitive from '@rn-primitives/checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import type { ToggleProps } from './switch';
import { Text } from './text';

/** The box with its label beside it; the whole row is the target. */
export function Checkbox({ label, ...props }: ToggleProps): ReactElement {
  return (
    <CheckboxPrimitive.Root
      aria-label={label}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
      {...props}
    >
      <View
        className={cn(
          'h-6 w-6 items-center justify-center rounded-md border',
          props.checked ? 'border-lime bg-lime' : 'border-edge',
        )}
      >
        {props.checked && <Icon as={Check} size={16} tone="on-lime" />}
      </View>
      <Text className="flex-1 text-left">{label}</Text>
    </CheckboxPrimitive.Root>
  );
}

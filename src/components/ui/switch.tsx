import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { cn } from '@/lib/cn';

export interface ToggleProps {
  label: string;
  checked: boolean;
  onCheckedChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The label is read out but not shown: put the switch in a row that shows it. */
export function Switch({ label, ...props }: ToggleProps): ReactElement {
  return (
    <SwitchPrimitive.Root
      aria-label={label}
      className={cn('h-12 justify-center active:opacity-70', props.disabled && 'opacity-40')}
      {...props}
    >
      <View
        className={cn('w-14 rounded-full p-1', props.checked ? 'items-end bg-lime' : 'items-start bg-edge')}
      >
        <Animated.View layout={LinearTransition.duration(150)}>
          <View className={cn('h-6 w-6 rounded-full', props.checked ? 'bg-on-lime' : 'bg-ink')} />
        </Animated.View>
      </View>
    </SwitchPrimitive.Root>
  );
}

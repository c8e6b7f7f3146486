import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { cn } from '@/lib/cn';
import { CARD_CLASSES } from '../ui/card';
import { Icon } from '../ui/icon';

/** A card that opens something. Its text is its label. */
export function RowCard({
  children,
  className,
  ...props
}: PressableProps & { children: ReactNode }): ReactElement {
  return (
    <Pressable
      role="button"
      className={cn(CARD_CLASSES, 'min-h-14 flex-row items-center gap-2 pr-3 active:bg-control', className)}
      {...props}
    >
      <View className="flex-1 gap-1">{children}</View>
      <Icon as={ChevronRight} size={18} tone="ink-faint" />
    </Pressable>
  );
}

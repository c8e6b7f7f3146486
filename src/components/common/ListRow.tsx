import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon } from '../ui/icon';

/** A card that opens something. Its text is its label. */
export function ListRow({ children, ...props }: PressableProps & { children: ReactNode }): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-16 flex-row items-center gap-3 rounded-xl border border-border bg-background p-4 active:bg-muted"
      {...props}
    >
      <View className="flex-1 gap-1">{children}</View>
      <Icon as={ChevronRight} tone="muted-foreground" />
    </Pressable>
  );
}

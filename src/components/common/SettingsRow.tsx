import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { COLORS } from '@/lib/theme';
import { Icon } from '../ui/icon';
import { Separator } from '../ui/separator';
import { Text } from '../ui/text';

interface SettingsRowProps {
  label: string;
  help?: string;
  destructive?: boolean;
  /** Makes the whole row a button, ending in a chevron. */
  onPress?: () => void;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** The control or value at the right. */
  children?: ReactNode;
}

const ROW = 'min-h-16 flex-row flex-wrap content-center items-center gap-x-3 gap-y-2 py-3';

export function SettingsRow({
  label,
  help,
  destructive,
  onPress,
  busy,
  children,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <View className="grow basis-24">
        <Text className={cn('font-medium', destructive && 'text-danger')}>{label}</Text>
        {help && <Text variant="help">{help}</Text>}
      </View>
      {children}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Pressable
          role="button"
          aria-busy={busy}
          disabled={busy}
          onPress={onPress}
          className={cn(ROW, 'active:opacity-60')}
        >
          {content}
          {busy ? (
            <ActivityIndicator aria-hidden color={COLORS['ink-faint']} />
          ) : (
            <Icon as={ChevronRight} tone="ink-faint" />
          )}
        </Pressable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      <Separator />
    </View>
  );
}

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from '../ui/icon';
import { Separator } from '../ui/separator';
import { Text } from '../ui/text';

interface SettingsRowProps {
  label: string;
  help?: string;
  destructive?: boolean;
  /** Makes the whole row a button, ending in a chevron. */
  onPress?: () => void;
  /** The control or value at the right. */
  children?: ReactNode;
}

const ROW = 'min-h-16 flex-row flex-wrap content-center items-center gap-x-3 gap-y-2 py-3';

export function SettingsRow({ label, help, destructive, onPress, children }: SettingsRowProps): ReactElement {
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
        <Pressable role="button" onPress={onPress} className={cn(ROW, 'active:opacity-60')}>
          {content}
          <Icon as={ChevronRight} tone="ink-faint" />
        </Pressable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      <Separator />
    </View>
  );
}

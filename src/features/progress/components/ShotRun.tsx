import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Shot } from '@/analysis/contract';
import { cn } from '@/lib/cn';
import { formatClipTime } from '@/lib/formatMoment';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Every shot in order, with its time in the clip. */
export function ShotRun({ shots }: { shots: (Shot & { three?: boolean })[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-3">
      {shots.map(({ atSec, made, three }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`${made ? 'Make' : 'Miss'}${three ? ' from three' : ''} at ${formatClipTime(atSec)}`}
          className="min-w-12 items-center gap-1"
        >
          <View
            className={cn(
              'min-h-8 min-w-8 flex-row items-center justify-center rounded-full border px-1.5',
              made ? 'border-primary bg-primary' : 'border-input',
            )}
          >
            <Icon as={made ? Check : X} size={16} tone={made ? 'primary-foreground' : 'muted-foreground'} />
            {three && (
              <Text
                variant="label"
                className={cn('px-0.5', made ? 'text-primary-foreground' : 'text-muted-foreground')}
              >
                3
              </Text>
            )}
          </View>
          <Text variant="help" className="text-xs">
            {formatClipTime(atSec)}
          </Text>
        </View>
      ))}
    </View>
  );
}

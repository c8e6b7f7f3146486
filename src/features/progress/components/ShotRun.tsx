import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Shot } from '@/analysis/contract';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** Every shot in order. An unclear one has a dashed edge. */
export function ShotRun({ shots }: { shots: (Shot & { three?: boolean })[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {shots.map(({ made, three, unclear }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={`Shot ${index + 1}: ${made ? 'make' : 'miss'}${three ? ' from three' : ''}${unclear ? ', unclear' : ''}`}
          className={cn(
            'min-h-9 min-w-[17%] flex-row items-center justify-center gap-0.5 rounded-[10px] border',
            made ? 'border-lime-wash bg-lime-wash' : 'border-control bg-control',
            unclear && 'border-dashed border-ink-faint',
          )}
        >
          <Icon as={made ? Check : X} size={16} tone={made ? 'lime' : 'ink-faint'} />
          {three && (
            <Text variant="figure" className={cn('text-sm', made ? 'text-lime' : 'text-ink-faint')}>
              3
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

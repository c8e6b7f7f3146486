import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

export function Bullets({ points }: { points: readonly string[] }): ReactElement {
  return (
    <View role="list" className="gap-2">
      {points.map((point) => (
        <View key={point} role="listitem" className="flex-row gap-2">
          <Text aria-hidden className="text-ink-faint">
            •
          </Text>
          <Text selectable className="flex-1 text-ink-soft">
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}

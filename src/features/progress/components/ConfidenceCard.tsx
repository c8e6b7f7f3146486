import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Confidence, WeakestEvidence } from '@/analysis/contract';
import { cn } from '@/lib/cn';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { CONFIDENCE_LABELS } from '../rules/confidenceLabels';

const BAR_HEIGHTS = ['h-2', 'h-3', 'h-4'];
const FILLED_BARS: Record<Confidence, number> = { low: 1, medium: 2, high: 3 };

interface ConfidenceCardProps {
  confidence: Confidence;
  weakest: WeakestEvidence;
}

export function ConfidenceCard({ confidence, weakest }: ConfidenceCardProps): ReactElement {
  return (
    <Card className={cn('gap-1', confidence === 'low' && 'border-dashed border-ink-faint')}>
      <View className="flex-row items-center gap-2">
        <View className="flex-row items-end gap-0.5">
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              className={cn(
                'w-1 rounded-full',
                height,
                index < FILLED_BARS[confidence] ? (confidence === 'low' ? 'bg-ink' : 'bg-lime') : 'bg-ink/20',
              )}
            />
          ))}
        </View>
        <Text variant="strong" className="flex-1">
          {CONFIDENCE_LABELS[confidence]}
        </Text>
      </View>
      <Text className="text-sm text-ink-soft">{weakest.finding}</Text>
      {weakest.advice && <Text variant="help">{weakest.advice}</Text>}
    </Card>
  );
}

import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { Pill } from '@/components/ui/pill';
import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { roughDistance } from '@/lib/units';
import { SetupDrawing } from './SetupDrawing';

export function SetupCard({ drill }: { drill: DrillCode }): ReactElement {
  const { units } = useUnits();
  const { maxClipSec, guide } = DRILLS[drill];
  const steps = guide.steps((metres) => roughDistance(metres, units));
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">Set up</Text>
        <Pill
          icon={Timer}
          label={`Up to ${maxClipSec < 60 ? `${maxClipSec} s` : `${maxClipSec / 60} min`}`}
        />
      </View>
      <SetupDrawing drill={drill} />
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row gap-2">
          <Text className="min-w-4 font-mono text-lime">{index + 1}</Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Separator />
      <Text variant="help">{guide.measures}</Text>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { COLORS } from '@/lib/theme';
import type { Analysing } from '../flow/state';
import { formatTimeLeft } from '../flow/timeLeft';

interface AnalyzingScreenProps {
  drill: DrillCode;
  stage: Analysing;
  onCancel: () => void;
}

export function AnalyzingScreen({ drill, stage, onCancel }: AnalyzingScreenProps): ReactElement {
  const percent = Math.floor(stage.progress * 100);
  return (
    <Screen frame="bare" footer={<Button label="Cancel" variant="outline" onPress={onCancel} />}>
      <View className="grow justify-center gap-4">
        <View>
          <Text variant="overline">{DRILLS[drill].name}</Text>
          <Text variant="title">Analyzing</Text>
        </View>
        <View
          accessible
          role="progressbar"
          aria-label="Analysis"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Bar
            progress={stage.progress}
            // Its spring redraws on every frame, on the thread that also feeds the clip to the analysis.
            animated={false}
            width={null}
            height={8}
            borderRadius={4}
            borderWidth={0}
            color={COLORS.lime}
            unfilledColor={COLORS.line}
          />
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="figure">{percent}%</Text>
          {stage.secondsLeft !== undefined && <Text variant="help">{formatTimeLeft(stage.secondsLeft)}</Text>}
        </View>
        <Text variant="help">{`The clip is measured on this phone and is not uploaded. Cancel ${stage.earlier ? 'goes back to the last measurement' : 'deletes it'}.`}</Text>
      </View>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/common/RowCard';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Text } from '@/components/ui/text';
import { dayAt, formatDayBriefly, formatDaysAgo } from '@/lib/calendar';
import { DRILLS } from '@/lib/drills';
import { useCurrentDay } from '@/lib/react/useAppState';
import type { DrillProgress } from '../repositories/drillProgress';
import { whatSetsABest } from '../rules/bests';
import { AttemptValue, DoubtPill } from './AttemptValue';
import { Sparkline } from './Sparkline';

/** One drill on Home: its latest result and when that was, the last month's shape, and the best. */
export function DrillCard({
  drill,
  latest,
  best,
  month,
  onPress,
}: DrillProgress & { onPress: () => void }): ReactElement {
  const today = useCurrentDay();
  return (
    <RowCard onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{DRILLS[drill].name}</Text>
        <SourceBadge source="verified" />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-1">
        <View className="max-w-full">
          <Text variant="overline">{formatDaysAgo(dayAt(latest.recordedAt), today)}</Text>
          <AttemptValue drill={drill} score={latest} variant="value" className="text-[28px] leading-[34px]" />
          <DoubtPill score={latest} />
        </View>
        {month.length > 0 && <Sparkline values={month.map(({ value }) => value)} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 border-t border-line pt-2.5">
        {best ? (
          <>
            <Text variant="help">
              Best <AttemptValue drill={drill} score={best} className="text-sm" />
            </Text>
            <Text variant="help">{formatDayBriefly(dayAt(best.recordedAt))}</Text>
          </>
        ) : (
          <Text variant="help">{whatSetsABest(drill)}</Text>
        )}
      </View>
    </RowCard>
  );
}

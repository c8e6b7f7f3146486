import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/common/RowCard';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { dayAt, formatDay } from '@/lib/calendar';
import type { DrillCode } from '@/lib/drills';
import { formatClock } from '@/lib/formatMoment';
import type { AttemptSummary } from '../repositories/drillProgress';
import { CONFIDENCE_LABELS } from '../rules/confidenceLabels';
import { AttemptValue, DoubtPill } from './AttemptValue';

interface AttemptRowProps {
  drill: DrillCode;
  attempt: AttemptSummary;
  above?: AttemptSummary;
  isBest: boolean;
  onPress: () => void;
}

/** An attempt in History. The first of each day carries the day's heading. */
export function AttemptRow({ drill, attempt, above, isBest, onPress }: AttemptRowProps): ReactElement {
  const day = dayAt(attempt.recordedAt);
  const medium = attempt.confidence === 'medium' ? ` · ${CONFIDENCE_LABELS.medium}` : '';
  return (
    <>
      {(!above || dayAt(above.recordedAt) !== day) && (
        <Text variant="overline" role="heading" className="pb-2 pt-3">
          {formatDay(day)}
        </Text>
      )}
      <RowCard className="py-3" onPress={onPress}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AttemptValue drill={drill} score={attempt} className="text-lg" />
          <SourceBadge source="verified" />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="help">{`${formatClock(attempt.recordedAt)}${medium}`}</Text>
          <DoubtPill score={attempt} />
          {isBest && <Pill variant="gain" label="Best" />}
          {attempt.hasClip && <Pill icon={Film} label="Clip" />}
        </View>
      </RowCard>
    </>
  );
}

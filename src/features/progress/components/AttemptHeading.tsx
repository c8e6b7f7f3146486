import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageTitle } from '@/components/common/PageTitle';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Pill } from '@/components/ui/pill';
import type { DrillResult } from '@/db/schema/drillResults';
import { DRILLS } from '@/lib/drills';
import { formatMoment } from '@/lib/formatMoment';
import { useBest } from '../hooks/useProgress';
import { scoreOf } from '../rules/score';
import { DoubtPill } from './AttemptValue';
import { DrillValue } from './DrillValue';

/** What a saved attempt was, when, and its number. */
export function AttemptHeading({ result }: { result: DrillResult }): ReactElement {
  const drill = result.drillCode;
  const isBest = useBest(drill).data?.id === result.id;
  return (
    <View className="gap-1">
      <PageTitle title={DRILLS[drill].name} overline={formatMoment(result.recordedAt)} />
      <DrillValue drill={drill} value={result.value} details={result.details} />
      <View className="flex-row flex-wrap gap-2">
        <SourceBadge source={result.source} />
        <DoubtPill score={scoreOf(result)} />
        {isBest && <Pill variant="gain" label="Personal best" />}
      </View>
    </View>
  );
}

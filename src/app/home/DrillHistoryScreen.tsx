import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { CONFIDENCE_LABELS } from '@/features/progress/rules/confidenceLabels';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { AttemptValue } from '@/features/progress/components/AttemptValue';
import { HistoryChart } from '@/features/progress/components/HistoryChart';
import { Screen } from '@/components/common/Screen';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useLiveList, useLiveQuery } from '@/db/DatabaseContext';
import { findBest, listAttempts, listChartPoints } from '@/features/progress/repositories/drillProgress';
import { formatMoment } from '@/lib/formatMoment';
import type { ScreenProps } from '../navigation/routes';

function Overview({ drill }: { drill: DrillCode }): ReactElement | null {
  const userId = useUser().id;
  const best = useLiveQuery(findBest, userId, drill);
  const points = useLiveQuery(listChartPoints, userId, drill);
  if (!best || !points?.length) return null;
  return (
    <View className="gap-6">
      <Card>
        <View>
          <Text variant="help">Personal best</Text>
          <AttemptValue drill={drill} attempt={best} />
        </View>
        <HistoryChart drill={drill} points={points} />
        <Text variant="help">
          Best by date. {DRILLS[drill].betterIs === 'lower' ? 'Lower' : 'Higher'} is better.
        </Text>
      </Card>
      <Text variant="heading">Attempts</Text>
    </View>
  );
}

export function DrillHistoryScreen({ navigation, route }: ScreenProps<'DrillHistory'>): ReactElement {
  const { drill } = route.params;
  const attempts = useLiveList(listAttempts, useUser().id, drill);
  const record = (): void => navigation.popTo('Tabs', { screen: 'Record', params: { drill } });

  return (
    <Screen scroll={false}>
      <PagedList
        list={attempts}
        header={<Overview drill={drill} />}
        empty={
          <EmptyState title="No attempts" help="Results that you save for this drill appear here.">
            <Button label="Record this drill" onPress={record} />
          </EmptyState>
        }
        renderRow={(attempt) => (
          <ListRow onPress={() => navigation.navigate('Attempt', { id: attempt.id })}>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <AttemptValue drill={drill} attempt={attempt} className="text-xl" />
              <SourceBadge source="verified" />
            </View>
            <Text variant="help">{formatMoment(attempt.recordedAt)}</Text>
            {attempt.confidence !== 'high' && (
              <Text variant="help">{CONFIDENCE_LABELS[attempt.confidence]}</Text>
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
}

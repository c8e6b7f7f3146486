import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { CONFIDENCE_LABELS } from '@/components/findings/confidenceLabels';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { AttemptValue } from '@/components/progress/AttemptValue';
import { HistoryChart } from '@/components/progress/HistoryChart';
import { Screen } from '@/components/Screen';
import { SourceBadge } from '@/components/SourceBadge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { useUser } from '@/context/AccountContext';
import { useLiveList, useLiveQuery } from '@/context/DatabaseContext';
import { findBest, listAttempts, listChartPoints } from '@/db/queries/drillProgress';
import { formatMoment } from '@/utils/formatMoment';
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

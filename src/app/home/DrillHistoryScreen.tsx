import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { LongList } from '@/components/common/LongList';
import { PageTitle } from '@/components/common/PageTitle';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { AttemptRow } from '@/features/progress/components/AttemptRow';
import { Standing } from '@/features/progress/components/Standing';
import { TrendCard } from '@/features/progress/components/TrendCard';
import { useAttempts, useBest } from '@/features/progress/hooks/useProgress';
import { DRILLS } from '@/lib/drills';
import type { ScreenProps } from '../navigation/routes';

export function DrillHistoryScreen({ navigation, route }: ScreenProps<'DrillHistory'>): ReactElement {
  const { drill } = route.params;
  const attempts = useAttempts(drill);
  const latest = attempts.query.data?.[0];
  const bestId = useBest(drill).data?.id;
  const open = (id: string): void => navigation.navigate('Attempt', { id });
  const record = (): void => navigation.popTo('Tabs', { screen: 'Record', params: { drill } });

  return (
    <Screen scroll={false} footer={<Button label="Record this drill" icon={Video} onPress={record} />}>
      <LongList
        list={attempts}
        header={
          <View className="gap-4">
            <PageTitle title={DRILLS[drill].name} overline={DRILLS[drill].sport} />
            {latest && (
              <View className="gap-2">
                <Standing drill={drill} latest={latest} onOpen={open} />
                <TrendCard drill={drill} />
              </View>
            )}
          </View>
        }
        empty={<EmptyState title="No attempts" help="Results that you save for this drill appear here." />}
        renderRow={(attempt, above) => (
          <AttemptRow
            drill={drill}
            attempt={attempt}
            above={above}
            isBest={attempt.id === bestId}
            onPress={() => open(attempt.id)}
          />
        )}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { AttemptValue } from '@/features/progress/components/AttemptValue';
import { Sparkline } from '@/features/progress/components/Sparkline';
import { Screen } from '@/components/common/Screen';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DRILLS } from '@/lib/drills';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useLiveQuery } from '@/db/DatabaseContext';
import { listProgress, type DrillProgress } from '@/features/progress/repositories/drillProgress';

function DrillRow({ drill, recent, best }: DrillProgress): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate('DrillHistory', { drill })}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{DRILLS[drill].name}</Text>
        <SourceBadge source="verified" />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AttemptValue drill={drill} attempt={recent[0]} className="text-2xl" />
          <Text variant="help">
            Best <AttemptValue drill={drill} attempt={best} className="font-medium text-sm tracking-normal" />
          </Text>
        </View>
        <Sparkline values={recent.map(({ value }) => value).reverse()} />
      </View>
    </ListRow>
  );
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const progress = useLiveQuery(listProgress, useUser().id);
  return (
    <Screen frame="tab" title="Progress">
      {progress?.length === 0 && (
        <EmptyState
          title="No drills yet — record your first"
          help="Prop up your phone, do the drill, and get a measured result."
        >
          <Button label="Record a drill" onPress={() => navigation.navigate('Tabs', { screen: 'Record' })} />
        </EmptyState>
      )}
      <View className="gap-3">
        {progress?.map((ofDrill) => (
          <DrillRow key={ofDrill.drill} {...ofDrill} />
        ))}
      </View>
    </Screen>
  );
}

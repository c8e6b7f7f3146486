import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EntryList } from '@/features/logs/components/EntryList';
import { InjurySummary } from '@/features/logs/components/summaries';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useUser } from '@/features/account/hooks/AccountContext';
import { useLiveQuery } from '@/db/DatabaseContext';
import { injuryQueries } from '@/features/logs/repositories/injuries';
import type { ScreenProps } from '../navigation/routes';
import { rehabOf } from '@/features/logs/components/kinds';

export function InjuryScreen({ navigation, route }: ScreenProps<'Injury'>): ReactElement | null {
  const injuryId = route.params.id;
  const injury = useLiveQuery(injuryQueries.find, useUser().id, injuryId);
  if (!injury) return null;

  const header = (
    <View className="gap-6">
      <Card className="gap-1">
        <InjurySummary entry={injury} whole />
        <Button
          label="Edit or change status"
          variant="outline"
          className="mt-3"
          onPress={() => navigation.navigate('InjuryForm', { id: injuryId })}
        />
      </Card>
      <Text variant="heading">Rehab sessions</Text>
    </View>
  );
  return (
    <Screen scroll={false}>
      <EntryList
        kind={rehabOf(injuryId)}
        header={header}
        onEdit={(id) => navigation.navigate('RehabForm', { injuryId, onsetDate: injury.onsetDate, id })}
      />
    </Screen>
  );
}

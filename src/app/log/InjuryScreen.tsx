import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EntryList } from '@/components/log/EntryList';
import { InjurySummary } from '@/components/log/summaries';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useUser } from '@/context/AccountContext';
import { useLiveQuery } from '@/context/DatabaseContext';
import { injuryQueries } from '@/db/queries/injuries';
import type { ScreenProps } from '../navigation/routes';
import { rehabOf } from './kinds';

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

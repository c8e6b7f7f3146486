import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EntryList } from '@/features/logs/components/EntryList';
import { InjurySummary } from '@/features/logs/components/summaries';
import { Screen } from '@/components/common/Screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useEntry } from '@/features/logs/hooks/useEntries';
import { WhenRead } from '@/components/common/WhenRead';
import type { Injury } from '@/db/schema/logs';
import type { ScreenProps } from '../navigation/routes';
import { INJURIES, rehabOf } from '@/features/logs/components/kinds';

export function InjuryScreen({ navigation, route }: ScreenProps<'Injury'>): ReactElement {
  const injuryId = route.params.id;
  const header = (injury: Injury): ReactElement => (
    <View className="gap-6">
      <Card className="gap-1">
        <InjurySummary entry={injury} whole />
        <Button
          label="Edit or change status"
          variant="secondary"
          className="mt-3"
          onPress={() => navigation.navigate('InjuryForm', { id: injuryId })}
        />
      </Card>
      <Text variant="heading">Rehab sessions</Text>
    </View>
  );
  return (
    <Screen scroll={false}>
      <WhenRead query={useEntry(INJURIES, injuryId)} padded>
        {(injury) =>
          injury && (
            <EntryList
              kind={rehabOf(injuryId)}
              header={header(injury)}
              onEdit={(id) =>
                navigation.navigate('RehabForm', {
                  injuryId,
                  span: { onsetDate: injury.onsetDate, returnedDate: injury.returnedDate },
                  id,
                })
              }
            />
          )
        }
      </WhenRead>
    </Screen>
  );
}

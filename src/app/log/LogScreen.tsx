import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EntryList } from '@/features/logs/components/EntryList';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/ui/segments';
import { BODY, GAMES, INJURIES, SLEEP } from '@/features/logs/components/kinds';

const SEGMENTS = ['Games', 'Sleep', 'Injuries', 'Body'] as const;

export function LogScreen(): ReactElement {
  const { navigate } = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Games');
  return (
    <Screen frame="tab" title="Log" scroll={false}>
      <View className="w-full max-w-xl self-center px-4 pt-4">
        <Segments
          role="tab"
          label="Kind of entry"
          options={SEGMENTS.map((value) => ({ value, label: value }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'Games' && <EntryList kind={GAMES} onEdit={(id) => navigate('GameForm', { id })} />}
      {segment === 'Sleep' && <EntryList kind={SLEEP} onEdit={(id) => navigate('SleepForm', { id })} />}
      {segment === 'Injuries' && (
        <EntryList
          kind={INJURIES}
          onEdit={(id) => navigate('InjuryForm', { id })}
          onOpen={(id) => navigate('Injury', { id })}
        />
      )}
      {segment === 'Body' && <EntryList kind={BODY} onEdit={(id) => navigate('BodyForm', { id })} />}
    </Screen>
  );
}

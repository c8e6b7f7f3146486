import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField } from '@/components/common/form/ChoiceField';
import { MomentField } from '@/components/common/form/MomentField';
import { NumberField, TextField } from '@/components/common/form/TextField';
import { EntryForm } from '@/features/logs/components/EntryForm';
import { Text } from '@/components/ui/text';
import { GAME_SPORTS, GAME_STATS, SPORT_LABELS } from '@/lib/logTerms';
import {
  describeStats,
  gameRule,
  gameValues,
  readGame,
  statsErased,
  type GameEntry,
  type GameValues,
} from '@/features/logs/rules/game';
import type { ScreenProps } from '../navigation/routes';
import { GAMES } from '@/features/logs/components/kinds';

const SPORTS = GAME_SPORTS.map((value) => ({ value, label: SPORT_LABELS[value] }));

function lossOf(entry: GameEntry, before: GameEntry): { title: string; message: string } | undefined {
  const erased = describeStats(before.sport, statsErased(entry, before));
  if (erased.length === 0) return undefined;
  return {
    title: `Erase the ${SPORT_LABELS[before.sport].toLowerCase()} stats?`,
    message: `${SPORT_LABELS[entry.sport]} has no place for ${erased.join(', ')}.`,
  };
}

function StatFields(): ReactElement {
  const sport = useWatch<GameValues, 'sport'>({ name: 'sport' });
  return (
    <>
      <View className="mt-2">
        <Text variant="heading">Stats</Text>
        <Text variant="help">Leave blank what you did not count.</Text>
      </View>
      <View className="-m-1.5 flex-row flex-wrap">
        {GAME_STATS[sport].map((stat) => (
          <View key={stat} className="w-1/2 p-1.5">
            <NumberField name={`stats.${stat}`} label={stat[0].toUpperCase() + stat.slice(1)} />
          </View>
        ))}
      </View>
    </>
  );
}

export function GameFormScreen({ route }: ScreenProps<'GameForm'>): ReactElement {
  return (
    <EntryForm
      kind={GAMES}
      id={route.params.id}
      toValues={gameValues}
      toEntry={readGame}
      rule={gameRule}
      lossOf={lossOf}
    >
      <MomentField name="date" label="Date" mode="date" />
      <ChoiceField name="sport" label="Sport" options={SPORTS} />
      <TextField name="opponent" label="Opponent (optional)" autoCapitalize="words" />
      <NumberField name="minutes" label="Minutes played" />
      <StatFields />
    </EntryForm>
  );
}

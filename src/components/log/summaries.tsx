import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAME_STATS, SIDE_LABELS, SPORT_LABELS, STATUS_LABELS } from '@/constants/logs';
import { useUnits } from '@/context/UnitsContext';
import type { BodyMeasurement, GameLog, Injury, RehabSession, SleepLog } from '@/db/schema/logs';
import { formatDay, formatMinutes } from '@/utils/calendar';
import { pluralise } from '@/utils/pluralise';
import { formatQuantity } from '@/utils/units';
import { SourceBadge } from '../SourceBadge';
import { Text } from '../ui/text';

type Fact = string | false | null;

const joinFacts = (...facts: Fact[]): string => facts.filter(Boolean).join(' · ');

interface SummaryProps {
  title: string;
  when: string;
  facts?: string;
  /** A row cuts long text short. A screen of its own does not. */
  whole?: boolean;
}

function Summary({ title, when, facts, whole }: SummaryProps): ReactElement {
  return (
    <>
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="strong" className="flex-1" numberOfLines={whole ? undefined : 2}>
          {title}
        </Text>
        <SourceBadge source="manual" />
      </View>
      {facts ? (
        <Text className="text-sm" numberOfLines={whole ? undefined : 3}>
          {facts}
        </Text>
      ) : null}
      <Text variant="help">{when}</Text>
    </>
  );
}

export function GameSummary({ entry }: { entry: GameLog }): ReactElement {
  const sport = SPORT_LABELS[entry.sport];
  const stats = GAME_STATS[entry.sport].map((stat) => {
    const count = entry.stats[stat];
    return count !== undefined && pluralise(count, stat.slice(0, -1));
  });
  return (
    <Summary
      title={entry.opponent ? `${sport} vs ${entry.opponent}` : sport}
      facts={joinFacts(`${entry.minutes} min`, ...stats)}
      when={formatDay(entry.date)}
    />
  );
}

export function SleepSummary({ entry }: { entry: SleepLog }): ReactElement {
  const [bedtime, wakeTime] = [entry.bedtime, entry.wakeTime].map((time) =>
    DateTime.fromISO(time, { setZone: true }).toLocaleString(DateTime.TIME_SIMPLE),
  );
  const napMin = entry.naps.reduce((total, nap) => total + nap.durationMin, 0);
  const naps = napMin > 0 && `${pluralise(entry.naps.length, 'nap')}, ${formatMinutes(napMin)}`;
  return (
    <Summary
      title={formatMinutes(entry.durationMin)}
      facts={joinFacts(`${bedtime} to ${wakeTime}`, `Quality ${entry.quality}/5`, naps)}
      when={formatDay(entry.date)}
    />
  );
}

export function InjurySummary({ entry, whole }: { entry: Injury; whole?: boolean }): ReactElement {
  const { bodyArea, side, onsetDate, returnedDate } = entry;
  return (
    <Summary
      title={side === 'na' ? bodyArea : `${bodyArea}, ${SIDE_LABELS[side].toLowerCase()}`}
      facts={joinFacts(STATUS_LABELS[entry.status], `Pain ${entry.painLevel}/10`)}
      when={
        returnedDate
          ? `${formatDay(onsetDate)} to ${formatDay(returnedDate)}`
          : `Since ${formatDay(onsetDate)}`
      }
      whole={whole}
    />
  );
}

export function RehabSummary({ entry }: { entry: RehabSession }): ReactElement {
  return (
    <Summary
      title={formatMinutes(entry.durationMin)}
      facts={joinFacts(`Pain after ${entry.painAfter}/10`, entry.notes)}
      when={formatDay(entry.date)}
    />
  );
}

export function BodySummary({ entry }: { entry: BodyMeasurement }): ReactElement {
  const { units } = useUnits();
  return (
    <Summary
      title={joinFacts(
        formatQuantity(entry.heightIn, 'length', units),
        formatQuantity(entry.weightLb, 'weight', units),
      )}
      when={formatDay(entry.date)}
    />
  );
}

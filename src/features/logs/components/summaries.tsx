import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIDE_LABELS, SPORT_LABELS, STATUS_LABELS } from '@/lib/logTerms';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import type { BodyMeasurement, GameLog, Injury, RehabSession, SleepLog } from '@/db/schema/logs';
import { clockOf, formatDay, formatMinutes } from '@/lib/calendar';
import { formatClockText } from '@/lib/formatMoment';
import { pluralise } from '@/lib/pluralise';
import { formatQuantity } from '@/lib/units';
import { SourceBadge } from '@/components/common/SourceBadge';
import { Text } from '@/components/ui/text';
import { describeStats } from '../rules/game';

interface SummaryProps {
  title: string;
  when: string;
  /** Each wraps as a whole, so that a number stays beside its name. Those that are false are left out. */
  facts?: (string | false)[];
  note?: string;
  /** A row cuts long text short. A screen of its own does not. */
  whole?: boolean;
}

function Summary({ title, when, facts = [], note, whole }: SummaryProps): ReactElement {
  const lines = whole ? undefined : 2;
  return (
    <>
      <Text variant="strong" numberOfLines={lines}>
        {title}
      </Text>
      <View className="flex-row flex-wrap">
        {facts.filter(Boolean).map((fact, index, shown) => (
          <Text key={index} className="text-sm">
            {index < shown.length - 1 ? `${fact} · ` : fact}
          </Text>
        ))}
      </View>
      {note ? (
        <Text variant="help" numberOfLines={lines}>
          {note}
        </Text>
      ) : null}
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="help" className="shrink">
          {when}
        </Text>
        <SourceBadge source="manual" />
      </View>
    </>
  );
}

export function GameSummary({ entry }: { entry: GameLog }): ReactElement {
  const sport = SPORT_LABELS[entry.sport];
  const stats = describeStats(entry.sport, entry.stats);
  return (
    <Summary
      title={entry.opponent ? `${sport} vs ${entry.opponent}` : sport}
      facts={[`${entry.minutes} min`, ...stats]}
      when={formatDay(entry.date)}
    />
  );
}

export function SleepSummary({ entry }: { entry: SleepLog }): ReactElement {
  const { bedtime, wakeTime, durationMin, quality, date } = entry;
  const napMin = entry.naps.reduce((total, nap) => total + nap.durationMin, 0);
  const naps = `${pluralise(entry.naps.length, 'nap')}, ${formatMinutes(napMin)}`;
  if (!bedtime || !wakeTime || !durationMin)
    return <Summary title={naps} facts={['No night logged']} when={formatDay(date)} />;
  const clocks = [bedtime, wakeTime].map((time) => formatClockText(clockOf(time)));
  return (
    <Summary
      title={formatMinutes(durationMin)}
      facts={[clocks.join(' to '), `Quality ${quality}/5`, napMin > 0 && naps]}
      when={formatDay(date)}
    />
  );
}

export function InjurySummary({ entry, whole }: { entry: Injury; whole?: boolean }): ReactElement {
  const { bodyArea, side, onsetDate, returnedDate } = entry;
  return (
    <Summary
      title={side === 'na' ? bodyArea : `${bodyArea}, ${SIDE_LABELS[side].toLowerCase()}`}
      facts={[STATUS_LABELS[entry.status], `Pain ${entry.painLevel}/10`]}
      when={
        returnedDate
          ? `${formatDay(onsetDate)} to ${formatDay(returnedDate)}`
          : `Since ${formatDay(onsetDate)}`
      }
      note={whole ? entry.description : undefined}
      whole={whole}
    />
  );
}

export function RehabSummary({ entry }: { entry: RehabSession }): ReactElement {
  return (
    <Summary
      title={formatMinutes(entry.durationMin)}
      facts={[`Pain after ${entry.painAfter}/10`]}
      note={entry.notes}
      when={formatDay(entry.date)}
    />
  );
}

export function BodySummary({ entry }: { entry: BodyMeasurement }): ReactElement {
  const { units } = useUnits();
  return (
    <Summary
      title={`${formatQuantity(entry.heightIn, 'length', units)} · ${formatQuantity(entry.weightLb, 'weight', units)}`}
      when={formatDay(entry.date)}
    />
  );
}

import { DateTime, Duration } from 'luxon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { formatDay, formatMinutes } from '@/utils/calendar';
import type { DailyTotals, HealthMeasure } from '@/utils/healthDays';
import { Text } from '../ui/text';

type Measure = HealthMeasure | 'loggedMin';

interface Column {
  measure: Measure;
  title: string;
  shown: (total: number) => string;
  spoken: (total: number) => string;
}

const count = (total: number): string => Math.round(total).toLocaleString();
const hours = (minutes: number): string => Duration.fromObject({ minutes }).toFormat("h'h 'mm'm'");

const COLUMNS: Column[] = [
  { measure: 'loggedMin', title: 'Logged sleep', shown: hours, spoken: formatMinutes },
  { measure: 'sleepMin', title: 'Watch sleep', shown: hours, spoken: formatMinutes },
  { measure: 'steps', title: 'Steps', shown: count, spoken: count },
  { measure: 'energyKcal', title: 'Active kcal', shown: count, spoken: count },
];

/** Five columns fit a small phone only up to this much growth. */
const TYPE_GROWTH = 1.15;

function Row({ cells, head, label }: { cells: string[]; head?: boolean; label?: string }): ReactElement {
  return (
    <View
      role="row"
      accessible={!head}
      aria-label={label}
      className={cn(
        'min-h-11 flex-row items-center gap-1 py-2',
        head ? 'items-end' : 'border-t border-border',
      )}
    >
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={head ? 'columnheader' : 'cell'}
          variant={head || index === 0 ? 'help' : 'label'}
          maxFontSizeMultiplier={TYPE_GROWTH}
          className={cn('flex-1', index > 0 && 'text-right')}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

interface HealthTableProps {
  days: string[];
  /** A measure that is absent gets no column. */
  totals: Partial<Record<Measure, DailyTotals>>;
}

export function HealthTable({ days, totals }: HealthTableProps): ReactElement {
  const columns = COLUMNS.filter(({ measure }) => totals[measure]);
  return (
    <View role="table" aria-label="Sleep and activity by day">
      <Row head cells={['Day', ...columns.map(({ title }) => title)]} />
      {days.map((day) => {
        const cells = columns.map(({ measure, title, shown, spoken }) => {
          const total = totals[measure]?.[day];
          return total === undefined
            ? { text: '–', label: `${title} no data` }
            : { text: shown(total), label: `${title} ${spoken(total)}` };
        });
        return (
          <Row
            key={day}
            label={[formatDay(day), ...cells.map(({ label }) => label)].join('. ')}
            cells={[DateTime.fromISO(day).toFormat('ccc d'), ...cells.map(({ text }) => text)]}
          />
        );
      })}
    </View>
  );
}

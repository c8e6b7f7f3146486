import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from '@/lib/cn';
import { formatDay, formatMinutes, formatShortDay } from '@/lib/calendar';
import type { DailyTotals, HealthMeasure } from '@/lib/healthDays';
import { Text } from '@/components/ui/text';

type Measure = HealthMeasure | 'loggedMin';

interface Column {
  measure: Measure;
  title: string;
  /** Against the day's column. */
  width: number;
  shown: (total: number) => string;
  spoken: (total: number) => string;
}

const count = (total: number): string => Math.round(total).toLocaleString();
const hours = (minutes: number): string =>
  `${Math.floor(minutes / 60)}h ${String(minutes % 60).padStart(2, '0')}m`;

const COLUMNS: Column[] = [
  { measure: 'loggedMin', title: 'Logged sleep', width: 1.3, shown: hours, spoken: formatMinutes },
  { measure: 'sleepMin', title: 'Watch sleep', width: 1.3, shown: hours, spoken: formatMinutes },
  { measure: 'steps', title: 'Steps', width: 1.05, shown: count, spoken: count },
  { measure: 'energyKcal', title: 'Active kcal', width: 0.95, shown: count, spoken: count },
];

/** Five columns fit a small phone only up to this much growth. */
const TYPE_GROWTH = 1.15;

interface RowProps {
  cells: string[];
  widths: number[];
  head?: boolean;
  label?: string;
}

function Row({ cells, widths, head, label }: RowProps): ReactElement {
  return (
    <View
      role="row"
      accessible={!head}
      aria-label={label}
      className={cn('min-h-11 flex-row items-center gap-1 py-2', head ? 'items-end' : 'border-t border-line')}
    >
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={head ? 'columnheader' : 'cell'}
          variant={head || index === 0 ? 'help' : 'label'}
          maxFontSizeMultiplier={TYPE_GROWTH}
          className={cn(index > 0 && 'text-right')}
          style={{ flex: widths[index], fontVariant: ['tabular-nums'] }}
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
  /** These scroll with the rows, while the column headings stay in sight. */
  above?: ReactNode;
  below?: ReactNode;
}

const ROWS_ID = 'health-days';
const COLUMN = 'w-full max-w-xl self-center px-4';

export function HealthTable({ days, totals, above, below }: HealthTableProps): ReactElement {
  const columns = COLUMNS.filter(({ measure }) => totals[measure]);
  const widths = [1, ...columns.map(({ width }) => width)];
  return (
    // Focusable, so that a keyboard can scroll a page that has no button.
    <ScrollView tabIndex={0} stickyHeaderIndices={[1]}>
      <View className={cn(COLUMN, 'gap-4 pt-4')}>{above}</View>
      {/* Only a scroll view's own child can stick, so the table adopts its rows by id. */}
      <View role="table" aria-label="Sleep and activity by day" aria-owns={ROWS_ID} className="bg-page">
        <View className={COLUMN}>
          <Row head widths={widths} cells={['Day', ...columns.map(({ title }) => title)]} />
        </View>
      </View>
      <View role="rowgroup" id={ROWS_ID} className={COLUMN}>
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
              widths={widths}
              label={[formatDay(day), ...cells.map(({ label }) => label)].join('. ')}
              cells={[formatShortDay(day), ...cells.map(({ text }) => text)]}
            />
          );
        })}
      </View>
      <View className={cn(COLUMN, 'gap-4 py-4')}>{below}</View>
    </ScrollView>
  );
}

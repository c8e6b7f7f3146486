import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WhenRead } from '@/components/common/WhenRead';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { formatDayBriefly } from '@/lib/calendar';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { formatGap } from '@/lib/formatDrillValue';
import { useDailyLine } from '../hooks/useProgress';
import { gainOver } from '../rules/bests';
import { CHART_SPANS, type ChartSpan, type DayValue } from '../rules/dailyLine';
import { HistoryChart } from './HistoryChart';

const SPAN_LABELS: Record<ChartSpan, string> = { month: 'Month', quarter: '3 months', all: 'All' };

function Trend({ drill, line }: { drill: DrillCode; line: DayValue[] }): ReactElement {
  const { units } = useUnits();
  const { unit, repeat, betterIs } = DRILLS[drill];
  const [first, last] = [line[0], line[line.length - 1]];
  const gain = gainOver(drill, last.value, first.value);
  const dates = [...new Set([first.day, last.day])].map(formatDayBriefly).join(' to ');
  const drawn = {
    inches: `Each day’s best, in ${units === 'metric' ? 'cm' : 'inches'}`,
    seconds: 'Each day’s best, in seconds',
    count: `Each day’s best, in ${repeat[1]}`,
    percent: 'Percent made of each day’s shots',
  }[unit];
  return (
    <>
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline">{dates}</Text>
        {gain !== 0 && (
          <Pill
            variant={gain > 0 ? 'gain' : 'plain'}
            label={`${last.value > first.value ? '+' : '−'}${formatGap(drill, Math.abs(gain), units)}`}
          />
        )}
      </View>
      <HistoryChart drill={drill} line={line} />
      <Text variant="help" className="text-center text-xs">
        {`${drawn}.${betterIs === 'lower' ? ' Lower is better.' : ''}\nLow-confidence results are left out.`}
      </Text>
    </>
  );
}

/** A drill's chart, over a span that the athlete chooses. */
export function TrendCard({ drill }: { drill: DrillCode }): ReactElement {
  const [span, setSpan] = useState<ChartSpan>('quarter');
  const query = useDailyLine(drill, span);
  if (query.data?.length === 0) {
    return (
      <Card>
        <Text variant="help">The chart starts with your first result of medium or high confidence.</Text>
      </Card>
    );
  }
  // Its least height keeps the list below from jumping when the line arrives.
  return (
    <Card className="min-h-[362px] p-3">
      <Segments
        role="tab"
        label="Span of the chart"
        options={CHART_SPANS.map((value) => ({ value, label: SPAN_LABELS[value] }))}
        value={span}
        onChange={setSpan}
      />
      <WhenRead query={query}>{(line) => <Trend drill={drill} line={line} />}</WhenRead>
    </Card>
  );
}

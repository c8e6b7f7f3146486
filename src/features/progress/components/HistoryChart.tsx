import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { useFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { formatDayOfYear, formatMonth } from '@/lib/calendar';
import type { DrillCode } from '@/lib/drills';
import { formatDrillValue, shownValue } from '@/lib/formatDrillValue';
import { COLORS } from '@/lib/theme';
import { axisDays, placedByDay, valueAxis, type DayValue } from '../rules/dailyLine';

/** More dots than this would run together. */
const MOST_DOTS = 32;
/** As many dates as fit a small phone. */
const MOST_DATES = 3;
/** They still fit with this much growth. */
const LABEL_GROWTH = 1.25;
/** Past this, a date needs its year more than its day. */
const YEAR_DAYS = 365;

interface HistoryChartProps {
  drill: DrillCode;
  /** Never empty. */
  line: DayValue[];
}

export function HistoryChart({ drill, line }: HistoryChartProps): ReactElement {
  const { units } = useUnits();
  const growth = Math.min(useWindowDimensions().fontScale, LABEL_GROWTH);
  const font = useFont(IBMPlexMono_500Medium, 11 * growth);
  const data = placedByDay(line).map(({ place, value }) => ({
    place,
    value: shownValue(drill, value, units),
  }));
  const days = data[data.length - 1].place;
  const dates = new Map(axisDays(line, MOST_DATES).map(({ place, day }) => [place, day]));
  const formatDate = days >= YEAR_DAYS ? formatMonth : formatDayOfYear;
  const { range, ticks, decimals } = valueAxis(
    drill,
    data.map(({ value }) => value),
  );
  const [from, to] = [line[0], line[line.length - 1]].map(({ value }) =>
    formatDrillValue(drill, value, units),
  );
  const axis = { font, labelColor: COLORS['ink-faint'], lineColor: COLORS.line, tickCount: 10 };

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart by date, from ${from} to ${to}`}
      className="pointer-events-none h-48"
    >
      <CartesianChart
        data={data}
        xKey="place"
        yKeys={['value']}
        domain={{ y: range, x: days > 0 ? [0, days] : [-1, 1] }}
        // Room for half of the first and the last date.
        domainPadding={{ left: 34 * growth, right: 34 * growth }}
        padding={{ top: 8, bottom: 4 }}
        xAxis={{
          ...axis,
          lineWidth: 0,
          labelOffset: 4,
          tickValues: [...dates.keys()],
          formatXLabel: (place) => formatDate(dates.get(place) ?? line[0].day),
        }}
        yAxis={[{ ...axis, lineWidth: 1, tickValues: ticks, formatYLabel: (tick) => tick.toFixed(decimals) }]}
      >
        {({ points }) => (
          <>
            <Line points={points.value} color={COLORS.lime} strokeWidth={2} strokeJoin="round" />
            {line.length <= MOST_DOTS && <Scatter points={points.value} color={COLORS.lime} radius={2.5} />}
            <Scatter points={points.value.slice(-1)} color={COLORS.lime} radius={4.5} />
          </>
        )}
      </CartesianChart>
    </View>
  );
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { useFont } from '@shopify/react-native-skia';
import { ticks } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { useThemeColors } from '@/lib/react/theme';
import { formatDrillValue } from '@/lib/formatDrillValue';
import { formatAxisTime } from '@/lib/formatMoment';
import { paddedRange } from '../rules/paddedRange';
import { toShown } from '@/lib/units';
import { Text } from '@/components/ui/text';

interface HistoryChartProps {
  drill: DrillCode;
  /** Oldest first, and never empty. */
  points: { at: number; value: number }[];
}

export function HistoryChart({ drill, points }: HistoryChartProps): ReactElement {
  const { units } = useUnits();
  const colors = useThemeColors();
  const font = useFont(Inter_400Regular, 12);
  const { unit } = DRILLS[drill];
  const [first, last] = [points[0], points[points.length - 1]];
  const data = points.map(({ at, value }) => ({
    at,
    value: unit === 'inches' ? toShown(value, 'length', units) : value,
  }));
  const range = paddedRange(data.map(({ value }) => value));
  const isPossible = (tick: number): boolean =>
    tick >= 0 && (unit !== 'count' || Number.isInteger(tick)) && (unit !== 'percent' || tick <= 100);
  const dates = new Set([first, last].map(({ at }) => formatAxisTime(at, last.at - first.at)));
  const [from, to] = [first, last].map(({ value }) => formatDrillValue(drill, value, units));

  return (
    <View accessible role="img" aria-label={`Chart by date, from ${from} to ${to}`} className="gap-1">
      <View className="pointer-events-none h-44">
        <CartesianChart
          data={data}
          xKey="at"
          yKeys={['value']}
          domain={{ y: range, x: first === last ? [first.at - 1, first.at + 1] : undefined }}
          domainPadding={{ left: 12, right: 12 }}
          padding={{ top: 8, bottom: 8 }}
          xAxis={{ lineWidth: 0 }}
          yAxis={[
            {
              font,
              tickValues: ticks(...range, 4).filter(isPossible),
              tickCount: 10,
              labelColor: colors['muted-foreground'],
              lineColor: colors.border,
              lineWidth: 1,
            },
          ]}
        >
          {({ points: plotted }) => (
            <>
              <Line points={plotted.value} color={colors.foreground} strokeWidth={2} strokeJoin="round" />
              <Scatter points={plotted.value} color={colors.foreground} radius={3} />
            </>
          )}
        </CartesianChart>
      </View>
      <View className={`flex-row flex-wrap pl-6 ${dates.size > 1 ? 'justify-between' : 'justify-center'}`}>
        {[...dates].map((date) => (
          <Text key={date} variant="help" className="text-xs">
            {date}
          </Text>
        ))}
      </View>
    </View>
  );
}

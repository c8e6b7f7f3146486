import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { COLORS } from '@/lib/theme';
import { paddedRange } from '../rules/paddedRange';

/** The shape of the last month's days, oldest first, with a dot on the latest. */
export function Sparkline({ values }: { values: number[] }): ReactElement {
  // One day is a level line; alone, its dot would look like a speck.
  const line = values.length > 1 ? values : [values[0], values[0]];
  return (
    <View aria-hidden className="pointer-events-none h-12 max-w-28 grow basis-12">
      <CartesianChart
        data={line.map((value, order) => ({ order, value }))}
        xKey="order"
        yKeys={['value']}
        domain={{ x: paddedRange([0, line.length - 1]), y: paddedRange(values) }}
        yAxis={[{ lineWidth: 0 }]}
        xAxis={{ lineWidth: 0 }}
      >
        {({ points }) => (
          <>
            <Line
              points={points.value}
              color={COLORS.lime}
              strokeWidth={1.5}
              strokeJoin="round"
              strokeCap="round"
            />
            <Scatter points={points.value.slice(-1)} color={COLORS.lime} radius={3} />
          </>
        )}
      </CartesianChart>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { COLORS } from '@/lib/theme';

/** An athlete in mid-jump inside a viewfinder, beside a scale. */
export function JumpDrawing(): ReactElement {
  return (
    <View aria-hidden className="max-h-72 min-h-32 grow rounded-xl border border-line bg-panel">
      <Svg viewBox="0 0 240 160" width="100%" height="100%" style={{ position: 'absolute' }}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G stroke={COLORS['ink-faint']} strokeWidth={1.5}>
            <Path d="M40 30V16h14M186 16h14v14M200 130v14h-14M54 144H40v-14M70 134h100" />
            <Path d="M158 134v-28M153 106h10" />
            <Path d="M124 106h24" strokeDasharray="1 5" />
          </G>
          <G stroke={COLORS.ink} strokeWidth={3}>
            <Circle cx={118} cy={38} r={7} />
            <Path d="M118 46l-1 27M118 51l-13-12-2-15M118 51l14-12 3-15M117 73l-6 16-3 17M117 73l6 15-4 18" />
          </G>
          <Rect x={184} y={24} width={8} height={8} rx={4} fill={COLORS.ink} />
        </G>
      </Svg>
    </View>
  );
}

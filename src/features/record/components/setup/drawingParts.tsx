import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { COLORS, FONTS } from '@/lib/theme';

interface Place {
  x: number;
  y: number;
}

/** Scenery and measuring lines, which stand back from the subject. */
export function Faint({ d, dashed }: { d: string; dashed?: boolean }): ReactElement {
  return <Path d={d} stroke={COLORS.edge} strokeWidth={1.25} strokeDasharray={dashed ? '1 5' : undefined} />;
}

export function Label({ x, y, children }: Place & { children: string }): ReactElement {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily={FONTS.medium}
      fontSize={12}
      stroke="none"
      fill={COLORS['ink-faint']}
    >
      {children}
    </SvgText>
  );
}

/** What the camera sees, as a tinted wedge. */
export function FieldOfView({ d }: { d: string }): ReactElement {
  return <Path d={d} stroke="none" fill={COLORS.control} />;
}

/** Centred on the place, and upright unless it is turned. */
export function Phone({ x, y, turn = 0 }: Place & { turn?: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${turn})`} stroke="none">
      <Rect x={-8} y={-15} width={16} height={30} rx={4} fill={COLORS.ink} />
      <Circle cx={-2.5} cy={-9.5} r={2.25} fill={COLORS.page} />
    </G>
  );
}

export function Cone({ x, y }: Place): ReactElement {
  return <Path d={`M${x - 7} ${y}h14m-11.5 0l4.5 -13l4.5 13z`} fill={COLORS.ink} />;
}

export function Athlete({ head, limbs }: { head: Place; limbs: string }): ReactElement {
  return (
    <>
      <Circle cx={head.x} cy={head.y} r={8} stroke="none" fill={COLORS.ink} />
      <Path d={limbs} strokeWidth={5} />
    </>
  );
}

const SEAMS = {
  basketball: 'M-8 0h16M0 -8v16M-5.6 -5.6q4 5.6 0 11.2M5.6 -5.6q-4 5.6 0 11.2',
  football:
    'M0 -3.5l3.3 2.4l-1.2 3.9h-4.2l-1.2 -3.9zv-4.5M3.3 -1.1l4.3 -1.4M2.1 2.8l2.6 3.7M-2.1 2.8l-2.6 3.7M-3.3 -1.1l-4.3 -1.4',
};

export function Ball({ x, y, kind }: Place & { kind: keyof typeof SEAMS }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={8} strokeWidth={1.5} fill={COLORS.page} />
      <Path d={SEAMS[kind]} strokeWidth={1} />
    </G>
  );
}

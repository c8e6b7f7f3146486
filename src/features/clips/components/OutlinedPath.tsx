import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Point } from '@/analysis/contract';

export const lineThrough = (spots: Point[]): string => `M${spots.map(({ x, y }) => `${x} ${y}`).join('L')}`;

export const ringAround = ({ x, y }: Point, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

interface OutlinedPathProps {
  d: string;
  dashed?: boolean;
  color?: string;
}

/** A line with a black edge, which shows against any court or sky. */
export function OutlinedPath({ d, dashed, color = 'white' }: OutlinedPathProps): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDasharray={dashed ? '4 7' : undefined}>
      <Path d={d} stroke="black" strokeOpacity={0.7} strokeWidth={3.5} />
      <Path d={d} stroke={color} strokeWidth={1.5} />
    </G>
  );
}

import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import type { Point } from '@/analysis/contract';
import type { DrillCode } from '@/lib/drills';
import { FONTS } from '@/lib/theme';
import { markName, PAIR, toScreen, type PreviewSize } from '../../rules/markDraft';
import { TAG, tagPlaces } from '../../rules/tagPlaces';

/** White on a black edge, which shows against any court or sky. */
function Outlined({ d, dashed }: { d: string; dashed?: boolean }): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeDasharray={dashed ? '4 7' : undefined}>
      <Path d={d} stroke="black" strokeOpacity={0.7} strokeWidth={3.5} />
      <Path d={d} stroke="white" strokeWidth={1.5} />
    </G>
  );
}

interface PinProps {
  at: Point;
  name: string;
  selected: boolean;
  tag: Point;
}

/** A ring on the spot, with its name on a stalk so that neither the tag nor a thumb hides the other. */
function Pin({ at, name, selected, tag: { x, y } }: PinProps): ReactElement {
  const way = Math.sign(y - at.y);
  const [paper, ink] = selected ? ['white', 'black'] : ['black', 'white'];
  return (
    <G>
      <Outlined d={`M${at.x} ${at.y + way * 5}V${y}M${at.x - 5} ${at.y}a5 5 0 1 0 10 0a5 5 0 1 0 -10 0`} />
      <Circle cx={at.x} cy={at.y} r={1} fill="white" />
      <Rect
        x={x - TAG.width / 2}
        y={y - TAG.height / 2}
        width={TAG.width}
        height={TAG.height}
        rx={6}
        fill={paper}
        stroke={ink}
      />
      <SvgText x={x} y={y + 4} textAnchor="middle" fontFamily={FONTS.semibold} fontSize={12} fill={ink}>
        {name}
      </SvgText>
    </G>
  );
}

interface MarkDrawingProps {
  drill: DrillCode;
  points: Point[];
  selected?: number;
  size: PreviewSize;
}

export function MarkDrawing({ drill, points, selected, size }: MarkDrawingProps): ReactElement {
  const spots = points.map((point) => toScreen(point, size));
  const lines = [spots.slice(0, PAIR), spots.slice(PAIR)].filter((line) => line.length > 1);
  const tags = tagPlaces(drill, spots, size);
  return (
    <Svg width={size.width} height={size.height}>
      {lines.map((line, index) => (
        <Outlined key={index} dashed d={`M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`} />
      ))}
      {spots.map((at, index) => (
        <Pin
          key={index}
          at={at}
          name={markName(drill, index)}
          selected={index === selected}
          tag={tags[index]}
        />
      ))}
    </Svg>
  );
}

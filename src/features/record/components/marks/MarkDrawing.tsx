import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';
import type { Point } from '@/analysis/contract';
import { lineThrough, OutlinedPath, ringAround } from '@/features/clips/components/OutlinedPath';
import type { DrillCode } from '@/lib/drills';
import { COLORS, FONTS } from '@/lib/theme';
import { markName, PAIR, type PreviewSize } from '../../rules/markDraft';
import { TAG, tagPlaces } from '../../rules/tagPlaces';

const RING = { plain: 5, magnified: 11 };

/** A mark's name, on a stalk so that neither the tag nor a thumb hides the other. */
function Tag({
  of,
  at: { x, y },
  name,
  selected,
}: {
  of: Point;
  at: Point;
  name: string;
  selected: boolean;
}): ReactElement {
  const [paper, ink] = selected ? [COLORS.lime, COLORS['on-lime']] : ['black', 'white'];
  return (
    <G>
      <OutlinedPath
        color={selected ? paper : ink}
        d={`M${of.x} ${of.y + Math.sign(y - of.y) * RING.plain}V${y}`}
      />
      <Rect x={x - TAG.width / 2} y={y - TAG.height / 2} {...TAG} rx={6} fill={paper} stroke={ink} />
      <SvgText x={x} y={y + 4} textAnchor="middle" fontFamily={FONTS.semibold} fontSize={12} fill={ink}>
        {name}
      </SvgText>
    </G>
  );
}

interface MarkDrawingProps {
  drill: DrillCode;
  /** In screen points. */
  spots: Point[];
  selected?: number;
  /** Leaves out the tags and lines, which would hide what is being aimed at. */
  magnified: boolean;
  size: PreviewSize;
}

export function MarkDrawing({ drill, spots, selected, magnified, size }: MarkDrawingProps): ReactElement {
  const lines = [spots.slice(0, PAIR), spots.slice(PAIR)].filter((line) => line.length > 1);
  const tags = tagPlaces(drill, spots, size);
  return (
    <Svg width={size.width} height={size.height}>
      {!magnified && lines.map((line, index) => <OutlinedPath key={index} dashed d={lineThrough(line)} />)}
      {spots.map((at, index) => {
        const color = index === selected ? COLORS.lime : 'white';
        return (
          <G key={index}>
            <OutlinedPath color={color} d={ringAround(at, magnified ? RING.magnified : RING.plain)} />
            <Circle cx={at.x} cy={at.y} r={magnified ? 1.5 : 1} fill={color} />
            {!magnified && (
              <Tag of={at} at={tags[index]} name={markName(drill, index)} selected={index === selected} />
            )}
          </G>
        );
      })}
    </Svg>
  );
}

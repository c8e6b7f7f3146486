import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Marks, Point } from '@/analysis/contract';
import { scaleMarks } from '@/analysis/marks';
import { COLORS } from '@/lib/theme';
import type { PictureSize } from '../FittedPicture';
import { lineThrough, OutlinedPath, ringAround } from '../OutlinedPath';

/** A line rises from each marker, above a runner's head, so that the chest can be seen to cross it. */
const POST_SHARE = 0.45;
/** A rim is bracketed from outside, since a line across it would hide the ball going in. */
const BRACKET = { gap: 3, reach: 5 };

function bracket({ x, y }: Point, way: number): string {
  const [near, far] = [x + way * BRACKET.gap, x + way * (BRACKET.gap + BRACKET.reach)];
  return `M${far} ${y - BRACKET.reach}L${near} ${y}L${far} ${y + BRACKET.reach}`;
}

interface MarksOnClipProps {
  marks: Marks;
  /** Found by the analysis, and not merely placed by the athlete. */
  found: boolean;
  size: PictureSize;
}

export function MarksOnClip({ marks, found, size }: MarksOnClipProps): ReactElement | null {
  const { markers, rim, arc } = scaleMarks(marks, size);
  if (!markers && !rim) return null;
  const color = found ? COLORS.lime : 'white';
  const posts = markers?.map((at) => `M${at.x} ${at.y - 5}v${-size.height * POST_SHARE}`);
  return (
    <View
      accessible
      role="img"
      aria-label={found ? 'The marks, where the analysis found them' : 'The marks, where you placed them'}
      pointerEvents="none"
      className="absolute inset-0"
    >
      <Svg {...size}>
        {markers && <OutlinedPath color={color} d={markers.map((at) => ringAround(at, 5)).join('')} />}
        {posts && <OutlinedPath dashed color={color} d={posts.join('')} />}
        {rim && <OutlinedPath color={color} d={bracket(rim[0], -1) + bracket(rim[1], 1)} />}
        {arc && <OutlinedPath dashed color={color} d={lineThrough([...arc].sort((a, b) => a.x - b.x))} />}
      </Svg>
    </View>
  );
}

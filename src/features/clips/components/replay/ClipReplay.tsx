import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DrillDetails, Marks } from '@/analysis/contract';
import { cn } from '@/lib/cn';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { useReplay } from '../../hooks/useReplay';
import { actionOf, momentsOf } from '../../rules/moments';
import { ClipPlayer } from '../ClipPlayer';
import { FittedPicture } from '../FittedPicture';
import { MarksOnClip } from './MarksOnClip';
import { MomentList } from './MomentList';
import { Transport } from './Transport';

/** Of the screen's height, so that an upright clip leaves room for its controls. */
const UPRIGHT_SHARE = 0.38;
const WHOLE_CLIP = { fromSec: 0, toSec: Infinity };

export interface ClipReplayProps {
  drill: DrillCode;
  uri: string;
  stillUri?: string;
  /** Width over height. Marks are drawn only once it is known. */
  aspect?: number;
  /** Absent for a failed attempt. */
  details?: DrillDetails;
  /** Drawn when the analysis reports none of its own. */
  placedMarks?: Marks;
  /** Repeats the action from the start, instead of waiting on the best frame. */
  autoPlay?: boolean;
  /** Takes the height of its parent, instead of one that suits a scrolling page. */
  fill?: boolean;
}

/** A clip with what the analysis found in it: the marks on the picture, and each moment a tap away. */
export function ClipReplay(props: ClipReplayProps): ReactElement {
  const { drill, uri, stillUri, aspect, details, placedMarks, autoPlay, fill } = props;
  const replay = useReplay({
    uri,
    frameSec: details?.frameSec,
    openAtSec: details?.highlightSec ?? 0,
    repeat: autoPlay ? (details ? actionOf(details) : WHOLE_CLIP) : undefined,
  });
  // Playing renders this ten times a second, and a long session's hundreds of moments must sit that out.
  const moments = useMemo(() => (details ? momentsOf(drill, details) : []), [drill, details]);
  const marks = { ...placedMarks, ...details?.foundMarks };
  const shape = aspect ?? (DRILLS[drill].marks === 'none' ? 9 / 16 : 16 / 9);
  const upright = shape < 1;
  const height = useWindowDimensions().height * UPRIGHT_SHARE;
  const beside = upright && moments.length > 0;

  return (
    <View className={cn('gap-1', fill && 'flex-1')}>
      <View
        className={cn('flex-row gap-2', fill && 'flex-1')}
        style={fill ? undefined : upright ? { height } : { aspectRatio: shape }}
      >
        <View
          className={beside && !fill ? 'max-w-[60%]' : 'flex-1'}
          style={beside && !fill ? { width: height * shape } : undefined}
        >
          <FittedPicture aspect={shape} className="rounded-xl">
            {(size) => (
              <>
                <ClipPlayer replay={replay} stillUri={stillUri} />
                {aspect !== undefined && (
                  <MarksOnClip marks={marks} found={details?.foundMarks !== undefined} size={size} />
                )}
              </>
            )}
          </FittedPicture>
        </View>
        {beside && <MomentList column replay={replay} moments={moments} />}
      </View>
      <Transport replay={replay} moments={moments} />
      {!beside && <MomentList replay={replay} moments={moments} />}
    </View>
  );
}

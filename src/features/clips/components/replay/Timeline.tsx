import { useMemo, useState, type ReactElement } from 'react';
import { View, type DimensionValue, type GestureResponderEvent } from 'react-native';
import { clamp } from '@/analysis/maths/geometry';
import { Text } from '@/components/ui/text';
import type { Replay } from '../../hooks/useReplay';
import { formatFrameTime } from '../../rules/frameSteps';
import type { Moment } from '../../rules/moments';

/** A screen reader's swipe moves by this share of the clip. */
const SWIPE_SHARE = 0.05;
const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];

const placeOf = (sec: number, lengthSec: number): DimensionValue => `${clamp(sec / lengthSec, 0, 1) * 100}%`;

/** The clip from end to end, with a tick at each moment. Touch or drag it to go there. */
export function Timeline({ replay, moments }: { replay: Replay; moments: Moment[] }): ReactElement {
  const { atSec, durationSec, frameSec, show, status } = replay;
  const [width, setWidth] = useState(1);
  const [leftEdge, setLeftEdge] = useState(0);
  const reachedSec = Math.max(frameSec, atSec, ...moments.map((moment) => moment.atSec));
  const lengthSec = Number.isFinite(durationSec) ? durationSec : reachedSec;
  const ticks = useMemo(
    () =>
      moments.map((moment, index) => (
        <View
          key={index}
          className={`absolute top-[18px] -ml-px h-3 w-0.5 rounded-full ${moment.made === false ? 'bg-ink-faint' : 'bg-lime'}`}
          style={{ left: placeOf(moment.atSec, lengthSec) }}
        />
      )),
    [moments, lengthSec],
  );
  const goTo = (x: number): void => show(clamp(x / width, 0, 1) * lengthSec);
  const touch = ({ nativeEvent: { pageX, locationX } }: GestureResponderEvent): void => {
    setLeftEdge(pageX - locationX);
    goTo(locationX);
  };
  return (
    <View
      accessible
      role="slider"
      aria-label="Place in the clip"
      aria-valuemin={0}
      aria-valuemax={Math.ceil(lengthSec)}
      aria-valuenow={Math.floor(atSec)}
      aria-valuetext={formatFrameTime(atSec)}
      accessibilityActions={SWIPES}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        show(atSec + lengthSec * (actionName === 'increment' ? SWIPE_SHARE : -SWIPE_SHARE))
      }
      className="mx-2 h-12 flex-1 select-none web:touch-none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => status === 'open'}
      onResponderTerminationRequest={() => false}
      onResponderGrant={touch}
      onResponderMove={({ nativeEvent }) => goTo(nativeEvent.pageX - leftEdge)}
    >
      <View pointerEvents="none" className="absolute inset-0">
        <View className="absolute inset-x-0 top-[22px] h-1 rounded-full bg-control" />
        <View
          className="absolute top-[22px] h-1 rounded-full bg-edge"
          style={{ width: placeOf(atSec, lengthSec) }}
        />
        {ticks}
        <View
          className="absolute top-[14px] -ml-0.5 h-5 w-1 rounded-full bg-ink"
          style={{ left: placeOf(atSec, lengthSec) }}
        />
        <Text
          variant="overline"
          maxFontSizeMultiplier={1.2}
          className="absolute bottom-0 leading-[13px] tracking-normal"
        >
          {formatFrameTime(atSec)}
        </Text>
      </View>
    </View>
  );
}

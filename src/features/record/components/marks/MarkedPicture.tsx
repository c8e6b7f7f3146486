import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import type { Point } from '@/analysis/contract';
import { minus } from '@/analysis/maths/geometry';
import type { MarkEditor } from '../../hooks/useMarkEditor';
import { lensFor, MAGNIFICATION, markTravel, throughLens, type Lens } from '../../rules/magnifier';
import { moveMark, toScreen, touchPreview, type MarkDraft, type PreviewSize } from '../../rules/markDraft';
import { MarkDrawing } from './MarkDrawing';

/** A tap is over sooner than this, and the picture does not jump for it. */
const HOLD_MS = 160;

interface Hold {
  /** The marks as they were picked up. */
  draft: MarkDraft;
  index: number;
  /** On the page. */
  from: Point;
  lens: Lens;
}

/** The live picture itself is scaled, so magnifying takes no copy of a frame. */
function magnifiedBy(lens: Lens | undefined, { width, height }: PreviewSize): ViewStyle {
  const centre = { x: width / 2, y: height / 2 };
  const shift = minus(lens ? throughLens(lens, centre) : centre, centre);
  return {
    transform: [{ translateX: shift.x }, { translateY: shift.y }, { scale: lens ? MAGNIFICATION : 1 }],
  };
}

interface MarkedPictureProps {
  editor: MarkEditor;
  size: PreviewSize;
  /** False until there is a picture that can take marks. */
  ready: boolean;
  /** The camera's preview, or the clip. */
  children: ReactNode;
}

/** A picture that takes marks. A mark follows the finger from wherever it was picked up, magnified while it is near. */
export function MarkedPicture({ editor, size, ready, children }: MarkedPictureProps): ReactElement {
  const { drill, draft, selected, change } = editor;
  const [hold, setHold] = useState<Hold>();
  const [lingering, setLingering] = useState<Hold>();
  const [near, setNear] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setLingering(hold), HOLD_MS);
    return () => clearTimeout(timer);
  }, [hold]);
  const lens = change && near && hold === lingering ? hold?.lens : undefined;

  const pickUp = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    const finger = { x: touch.locationX, y: touch.locationY };
    const held = touchPreview(drill, draft, finger, size);
    const spot = toScreen(held.draft.points[held.index], size);
    setHold({ ...held, from: { x: touch.pageX, y: touch.pageY }, lens: lensFor(spot, finger, size) });
    setNear(true);
    change?.(held.draft, held.index);
  };
  const follow = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    if (!hold) return;
    const { by, magnified } = markTravel(minus({ x: touch.pageX, y: touch.pageY }, hold.from));
    setNear(magnified);
    change?.(moveMark(hold.draft, hold.index, by, size));
  };

  const spots = draft.points.map((point) => toScreen(point, size));
  return (
    <>
      <View className="absolute inset-0" style={magnifiedBy(lens, size)}>
        {children}
      </View>
      {ready && (
        <View
          accessible
          role="img"
          aria-label="Marks on the picture"
          pointerEvents={change ? 'auto' : 'none'}
          className="absolute inset-0 select-none web:touch-none"
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={pickUp}
          onResponderMove={follow}
          onResponderRelease={() => setHold(undefined)}
          onResponderTerminate={() => setHold(undefined)}
        >
          <View pointerEvents="none" className="absolute inset-0">
            <MarkDrawing
              drill={drill}
              spots={lens ? spots.map((spot) => throughLens(lens, spot)) : spots}
              selected={change && selected}
              magnified={lens !== undefined}
              size={size}
            />
          </View>
        </View>
      )}
    </>
  );
}

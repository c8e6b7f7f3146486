import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Point } from '@/analysis/contract';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { controlsPlace } from '../../rules/controlsPlace';
import { MarkControls } from './MarkControls';
import {
  markName,
  moveMark,
  PAIR,
  reviewMarks,
  touchPreview,
  undoMark,
  withoutThreePointLine,
  type MarkDraft,
  type PreviewSize,
} from '../../rules/markDraft';
import { MarkDrawing } from './MarkDrawing';

interface MarkPlacementProps {
  drill: DrillCode;
  draft: MarkDraft;
  /** Of the picture, which is centred in the view that holds this one. */
  size: PreviewSize;
  /** Leave it out to show the marks without letting them change. */
  onChange?: (draft: MarkDraft) => void;
}

/** Lies over the camera preview. A mark follows the finger from wherever it was picked up. */
export function MarkPlacement({ drill, draft, size, onChange }: MarkPlacementProps): ReactElement | null {
  const [roomHeight, setRoomHeight] = useState(size.height);
  const [lastHeld, setLastHeld] = useState(Infinity);
  const [drag, setDrag] = useState<{ from: Point; draft: MarkDraft; index: number }>();
  if (DRILLS[drill].marks === 'none') return null;

  const { points } = draft;
  const selected = Math.min(lastHeld, points.length - 1);
  const asksForLine =
    DRILLS[drill].marks === 'rimAndArc' && points.length === PAIR && !draft.noThreePointLine;

  const pickUp = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    const held = touchPreview(drill, draft, { x: touch.locationX, y: touch.locationY }, size);
    setDrag({ ...held, from: { x: touch.pageX, y: touch.pageY } });
    setLastHeld(held.index);
    onChange?.(held.draft);
  };
  const follow = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    if (!drag) return;
    const by = { x: touch.pageX - drag.from.x, y: touch.pageY - drag.from.y };
    onChange?.(moveMark(drag.draft, drag.index, by, size));
  };

  return (
    <View
      pointerEvents={onChange ? 'box-none' : 'none'}
      className="absolute inset-0 select-none items-center justify-center"
      onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
    >
      <View
        accessible
        role="img"
        aria-label="Marks on the camera picture"
        className="web:touch-none"
        style={size}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={pickUp}
        onResponderMove={follow}
        onResponderRelease={() => setDrag(undefined)}
        onResponderTerminate={() => setDrag(undefined)}
      >
        <View pointerEvents="none" className="absolute inset-0">
          <MarkDrawing drill={drill} points={points} selected={onChange && selected} size={size} />
        </View>
      </View>
      {onChange && !drag && (
        <MarkControls
          review={reviewMarks(drill, draft)}
          place={controlsPlace(points, size, (roomHeight - size.height) / 2, asksForLine ? 2 : 1)}
          selectedName={selected >= 0 ? markName(drill, selected) : undefined}
          onNudge={(by) => onChange(moveMark(draft, selected, by, size))}
          onUndo={() => onChange(undoMark(draft))}
          onNoLine={asksForLine ? () => onChange(withoutThreePointLine(draft)) : undefined}
        />
      )}
    </View>
  );
}

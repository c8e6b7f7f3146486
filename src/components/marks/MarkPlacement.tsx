import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Point } from '@/analysis/contract';
import { DRILLS, type DrillCode } from '@/constants/drills';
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
} from './markDraft';
import { MarkDrawing } from './MarkDrawing';

/** How far down the controls reach, in screen points. A mark above this sends them to the bottom. */
const CONTROLS_DEPTH = 64;

interface MarkPlacementProps {
  drill: DrillCode;
  draft: MarkDraft;
  /** Leave it out to show the marks without letting them change. */
  onChange?: (draft: MarkDraft) => void;
}

/** Fills the camera preview that it is placed in. A mark follows the finger from wherever it was picked up. */
export function MarkPlacement({ drill, draft, onChange }: MarkPlacementProps): ReactElement | null {
  const [size, setSize] = useState<PreviewSize>();
  const [lastHeld, setLastHeld] = useState(Infinity);
  const [drag, setDrag] = useState<{ from: Point; draft: MarkDraft; index: number }>();
  if (DRILLS[drill].marks === 'none') return null;

  const { points } = draft;
  const selected = Math.min(lastHeld, points.length - 1);
  const asksForLine =
    DRILLS[drill].marks === 'rimAndArc' && points.length === PAIR && !draft.noThreePointLine;

  const pickUp = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    if (!size) return;
    const held = touchPreview(drill, draft, { x: touch.locationX, y: touch.locationY }, size);
    setDrag({ ...held, from: { x: touch.pageX, y: touch.pageY } });
    setLastHeld(held.index);
    onChange?.(held.draft);
  };
  const follow = ({ nativeEvent: touch }: GestureResponderEvent): void => {
    if (!size || !drag) return;
    const by = { x: touch.pageX - drag.from.x, y: touch.pageY - drag.from.y };
    onChange?.(moveMark(drag.draft, drag.index, by, size));
  };

  return (
    <View pointerEvents={onChange ? 'box-none' : 'none'} className="absolute inset-0 select-none">
      <View
        accessible
        role="img"
        aria-label="Marks on the camera picture"
        className="flex-1 web:touch-none"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={pickUp}
        onResponderMove={follow}
        onResponderRelease={() => setDrag(undefined)}
        onResponderTerminate={() => setDrag(undefined)}
      >
        <View pointerEvents="none" className="absolute inset-0">
          {size && <MarkDrawing drill={drill} points={points} selected={onChange && selected} size={size} />}
        </View>
      </View>
      {size && onChange && !drag && (
        <MarkControls
          review={reviewMarks(drill, draft)}
          edge={points.some(({ y }) => y * size.height < CONTROLS_DEPTH) ? 'bottom' : 'top'}
          selectedName={selected >= 0 ? markName(drill, selected) : undefined}
          onNudge={(by) => onChange(moveMark(draft, selected, by, size))}
          onUndo={() => onChange(undoMark(draft))}
          onNoLine={asksForLine ? () => onChange(withoutThreePointLine(draft)) : undefined}
        />
      )}
    </View>
  );
}

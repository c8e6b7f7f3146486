import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Point } from '@/analysis/contract';
import { cn } from '@/lib/cn';
import { Text } from '@/components/ui/text';
import type { ControlsPlace } from '../../rules/controlsPlace';
import type { MarkReview } from '../../rules/markDraft';

/** One screen point a press. */
const NUDGES = [
  { way: 'left', icon: ArrowLeft, by: { x: -1, y: 0 } },
  { way: 'up', icon: ArrowUp, by: { x: 0, y: -1 } },
  { way: 'down', icon: ArrowDown, by: { x: 0, y: 1 } },
  { way: 'right', icon: ArrowRight, by: { x: 1, y: 0 } },
];

// The picture underneath is the point of this screen, so its text grows little.
const TEXT_GROWTH = 1.2;

function Key({
  label,
  icon: Glyph,
  onPress,
}: {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 min-w-11 items-center justify-center rounded-lg bg-control/90 px-3 active:bg-black"
    >
      {Glyph ? (
        <Glyph aria-hidden color="white" size={20} />
      ) : (
        <Text variant="label" className="text-white" maxFontSizeMultiplier={TEXT_GROWTH}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface MarkControlsProps {
  review: MarkReview;
  place: ControlsPlace;
  /** Absent until a mark is placed. */
  selectedName?: string;
  onNudge: (by: Point) => void;
  onUndo: () => void;
  /** Present while the three-point line is being asked for. */
  onNoLine?: () => void;
}

export function MarkControls({
  review,
  place,
  selectedName,
  onNudge,
  onUndo,
  onNoLine,
}: MarkControlsProps): ReactElement {
  return (
    <View
      pointerEvents="box-none"
      className={cn(
        'absolute inset-x-0 flex-row flex-wrap justify-center gap-1 p-2',
        'bottom' in place ? 'items-end' : 'items-start',
      )}
      style={place}
    >
      <View pointerEvents="none" className="grow basis-48 items-start">
        <View
          className={cn(
            'min-h-11 justify-center rounded-lg px-3 py-0.5',
            review.wrong ? 'bg-recording' : 'bg-control/90',
          )}
        >
          <Text variant="label" aria-live="polite" className="text-white" maxFontSizeMultiplier={TEXT_GROWTH}>
            {review.prompt}
          </Text>
        </View>
      </View>
      {selectedName && (
        <View
          pointerEvents="box-none"
          className={cn('items-end gap-1', 'bottom' in place && 'flex-col-reverse')}
        >
          <View className="flex-row gap-1">
            {NUDGES.map(({ way, icon, by }) => (
              <Key key={way} label={`Move ${selectedName} ${way}`} icon={icon} onPress={() => onNudge(by)} />
            ))}
            <Key label="Undo" icon={Undo} onPress={onUndo} />
          </View>
          {onNoLine && <Key label="No three-point line" onPress={onNoLine} />}
        </View>
      )}
    </View>
  );
}

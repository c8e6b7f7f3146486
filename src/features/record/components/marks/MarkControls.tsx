import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { DRILLS } from '@/lib/drills';
import type { MarkEditor } from '../../hooks/useMarkEditor';
import { markName, moveMark, PAIR, undoMark, withoutThreePointLine } from '../../rules/markDraft';

const NUDGES = [
  { way: 'left', icon: ArrowLeft, by: { x: -1, y: 0 } },
  { way: 'up', icon: ArrowUp, by: { x: 0, y: -1 } },
  { way: 'down', icon: ArrowDown, by: { x: 0, y: 1 } },
  { way: 'right', icon: ArrowRight, by: { x: 1, y: 0 } },
];

/** This many presses cross the picture: two pixels of the clip each, or about one screen point. */
const NUDGES_ACROSS = 640;

// The picture is the point of this screen, so its text grows little.
const TEXT_GROWTH = 1.2;

interface KeyProps {
  label: string;
  /** An icon, or words that are shorter than the label. */
  face: LucideIcon | string;
  onPress?: () => void;
}

function Key({ label, face, onPress }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className={cn(
        'h-11 min-w-11 items-center justify-center rounded-lg bg-control px-1.5 active:opacity-60',
        !onPress && 'opacity-40',
      )}
    >
      {typeof face === 'string' ? (
        <Text variant="label" className="text-center text-xs" maxFontSizeMultiplier={TEXT_GROWTH}>
          {face}
        </Text>
      ) : (
        <Icon as={face} />
      )}
    </Pressable>
  );
}

function MarkKeys({
  editor: { drill, draft, aspect, selected, change },
}: {
  editor: MarkEditor;
}): ReactElement {
  const edit = selected < 0 ? undefined : change;
  const name = selected < 0 ? 'the mark' : markName(drill, selected);
  const grid = { width: NUDGES_ACROSS, height: NUDGES_ACROSS / aspect };
  const asksForLine =
    DRILLS[drill].marks === 'rimAndArc' && draft.points.length === PAIR && !draft.noThreePointLine;
  return (
    <View className="flex-row flex-wrap justify-center gap-1">
      {asksForLine && (
        <Key
          label="No three-point line"
          face={'No three-\npoint line'}
          onPress={edit && (() => edit(withoutThreePointLine(draft)))}
        />
      )}
      {NUDGES.map(({ way, icon, by }) => (
        <Key
          key={way}
          label={`Move ${name} ${way}`}
          face={icon}
          onPress={edit && (() => edit(moveMark(draft, selected, by, grid)))}
        />
      ))}
      <Key label="Undo" face={Undo} onPress={edit && (() => edit(undoMark(draft)))} />
    </View>
  );
}

interface MarkControlsProps {
  editor: MarkEditor;
  /** What to do next, or news. */
  lines: string[];
  wrong?: boolean;
  /** One row across a landscape screen, instead of two. */
  wide: boolean;
}

/** The strip under the picture. It never lies over it, and keeps its height so that the picture stays put. */
export function MarkControls({ editor, lines, wrong, wide }: MarkControlsProps): ReactElement {
  const hasKeys = DRILLS[editor.drill].marks !== 'none';
  return (
    <View className={cn('items-center gap-x-3 px-2', wide ? 'flex-row' : hasKeys && 'pb-2')}>
      <View
        aria-live="polite"
        className={cn(
          'min-h-14 flex-row flex-wrap content-center gap-x-1.5',
          wide ? 'flex-1 pl-2' : 'justify-center px-2',
        )}
      >
        {lines.map((line) => (
          <Text
            key={line}
            variant="label"
            maxFontSizeMultiplier={TEXT_GROWTH}
            className={cn('shrink leading-[18px]', !wide && 'text-center', wrong && 'text-danger')}
          >
            {line}
          </Text>
        ))}
      </View>
      {hasKeys && <MarkKeys editor={editor} />}
    </View>
  );
}

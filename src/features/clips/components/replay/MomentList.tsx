import { useMemo, useState, type ReactElement } from 'react';
import { Platform, Pressable, ScrollView } from 'react-native';
import { LIMITED_GROWTH, Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { Replay } from '../../hooks/useReplay';
import { formatFrameTime } from '../../rules/frameSteps';
import type { Moment } from '../../rules/moments';

/** A chosen moment stays lit while the athlete steps this many frames around it. */
const NEARBY_FRAMES = 5.5;

interface MomentKeyProps {
  moment: Moment;
  lit: boolean;
  disabled: boolean;
  onPress: () => void;
}

function MomentKey({
  moment: { atSec, label, within, made, doubt },
  lit,
  ...press
}: MomentKeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Show ${[within, label, doubt].filter(Boolean).join(', ')}`}
      className={cn(
        'min-h-12 min-w-20 justify-center rounded-lg border px-3 py-1 active:opacity-70',
        lit ? 'border-lime bg-lime-wash' : doubt ? 'border-ink-faint bg-panel' : 'border-line bg-panel',
        doubt && 'border-dashed',
      )}
      {...press}
    >
      <Text
        variant="overline"
        maxFontSizeMultiplier={LIMITED_GROWTH}
        className={cn(!within && 'tracking-normal')}
      >
        {within ?? formatFrameTime(atSec)}
      </Text>
      <Text
        variant="label"
        maxFontSizeMultiplier={LIMITED_GROWTH}
        className={cn((lit || made) && 'text-lime')}
      >
        {doubt ? `${label} · ${doubt}` : label}
      </Text>
    </Pressable>
  );
}

interface MomentListProps {
  replay: Replay;
  moments: Moment[];
  /** A column beside an upright picture, instead of a row under a wide one. */
  column?: boolean;
}

/** It scrolls by itself, so that the picture stays in view however many moments there are. */
export function MomentList({ replay, moments, column }: MomentListProps): ReactElement | null {
  const [chosen, setChosen] = useState<number>();
  const { atSec, frameSec, playing, show, status } = replay;
  const isShown =
    chosen !== undefined && !playing && Math.abs(atSec - moments[chosen].atSec) < NEARBY_FRAMES * frameSec;
  const keys = useMemo(
    () =>
      moments.map((moment, index) => (
        <MomentKey
          key={index}
          moment={moment}
          lit={isShown && index === chosen}
          disabled={status !== 'open'}
          onPress={() => {
            setChosen(index);
            show(moment.atSec);
          }}
        />
      )),
    [moments, chosen, isShown, status, show],
  );
  if (moments.length === 0) return null;
  return (
    <ScrollView
      horizontal={!column}
      nestedScrollEnabled
      // Lets a keyboard scroll it while its keys are disabled.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      className={column ? 'flex-1' : 'shrink-0 grow-0'}
      contentContainerClassName="gap-1.5"
    >
      {keys}
    </ScrollView>
  );
}

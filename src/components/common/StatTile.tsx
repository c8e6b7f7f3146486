import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';
import { useLargeText } from '@/lib/react/useLargeText';
import { CARD_CLASSES } from '../ui/card';
import { LIMITED_GROWTH, Text } from '../ui/text';

interface StatTileProps {
  label: string;
  /** Text, or a `Text` of its own. */
  value: ReactNode;
  /** Marks the tile that matters most. */
  accent?: boolean;
  /** Makes it one of two equal columns, or a row under large text. Otherwise its width follows its text. */
  half?: boolean;
  onPress?: () => void;
  /** Goes under the value. */
  children?: ReactNode;
}

export function StatTile({ label, value, accent, half, onPress, children }: StatTileProps): ReactElement {
  const largeText = useLargeText();
  const classes = cn(
    CARD_CLASSES,
    'min-w-[30%] max-w-full grow gap-1 py-3 pr-2',
    half && (largeText ? 'basis-full' : 'basis-[45%]'),
    accent && 'border-lime/40',
  );
  const content = (
    <>
      <Text variant="overline" className={cn(accent && 'text-lime')}>
        {label}
      </Text>
      <Text variant="figure" className="text-xl" maxFontSizeMultiplier={LIMITED_GROWTH}>
        {value}
      </Text>
      {children}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={cn(classes, 'active:bg-control')}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={classes}>
      {content}
    </View>
  );
}

/** Tiles side by side. They wrap on a narrow phone or under large text. */
export function StatTiles({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { beep } from '@/services/camera/beep';
import { Text } from '@/components/ui/text';

/** Fills the screen, so that it reads from the start line. */
export function Countdown({ secondsLeft }: { secondsLeft: number }): ReactElement {
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width, height) * 0.65;
  useEffect(() => void beep('tick'), [secondsLeft]);
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center bg-black/40">
      <Text
        role="timer"
        allowFontScaling={false}
        className="font-extrabold text-white"
        style={{ fontSize, lineHeight: fontSize * 1.2, fontVariant: ['tabular-nums'] }}
      >
        {secondsLeft}
      </Text>
    </View>
  );
}

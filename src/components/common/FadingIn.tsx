import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { cn } from '@/lib/cn';

/** Fills its parent. The classes go on an inner view, because NativeWind drops those of an animated one. */
export function FadingIn({ className, children }: { className: string; children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FadeIn} style={{ flexGrow: 1 }}>
      <View className={cn('grow', className)}>{children}</View>
    </Animated.View>
  );
}

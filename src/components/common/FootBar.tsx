import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { PinnedText } from '../ui/text';

/** Holds a screen's main button, which stays at the foot while the rest scrolls. */
export function FootBar({ children, ...props }: ViewProps): ReactElement {
  return (
    <View className="border-t border-line bg-page" {...props}>
      <View className="w-full max-w-xl gap-2 self-center px-4 py-3">
        <PinnedText>{children}</PinnedText>
      </View>
    </View>
  );
}

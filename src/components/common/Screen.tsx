import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { Text } from '../ui/text';

/** The edges that no header or tab bar already keeps clear. */
const OPEN_EDGES = {
  tab: ['top', 'left', 'right'],
  stack: ['bottom', 'left', 'right'],
  bare: ['top', 'bottom', 'left', 'right'],
} satisfies Record<string, Edge[]>;

/** The page margins, for a list that scrolls by itself: pass it as `contentContainerClassName`. */
export const PAGE_CLASSES = 'w-full max-w-xl grow gap-4 self-center p-5';

/** The margins of the buttons that stay at the bottom of a page. */
export const FOOTER_CLASSES = 'w-full max-w-xl gap-2 self-center bg-background px-5 py-3';

interface ScreenProps {
  /** `tab` sits above the tab bar, `stack` under a header, and `bare` has neither. */
  frame?: keyof typeof OPEN_EDGES;
  title?: string;
  /** False when the child is a list, which then brings its own margins. */
  scroll?: boolean;
  /** Stays at the bottom while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  frame = 'stack',
  title,
  scroll = true,
  footer,
  children,
}: ScreenProps): ReactElement {
  return (
    <SafeAreaView edges={OPEN_EDGES[frame]} className="flex-1 bg-background">
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={48}
          // Lets a keyboard scroll a page that has no control to focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={PAGE_CLASSES}>
            {title && <Text variant="title">{title}</Text>}
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <>
          {title && (
            <Text variant="title" className="w-full max-w-xl self-center px-5 pt-5">
              {title}
            </Text>
          )}
          {children}
        </>
      )}
      {footer && <View className={FOOTER_CLASSES}>{footer}</View>}
    </SafeAreaView>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { FootBar } from './FootBar';
import { PageTitle, type PageTitleProps } from './PageTitle';

/** The edges that no header or tab bar already keeps clear. */
const OPEN_EDGES = {
  tab: ['top', 'left', 'right'],
  stack: ['bottom', 'left', 'right'],
  bare: ['top', 'bottom', 'left', 'right'],
} satisfies Record<string, Edge[]>;

export const PAGE_CLASSES = 'w-full max-w-xl grow gap-4 self-center p-4';

interface ScreenProps extends Partial<PageTitleProps> {
  /** `tab` sits above the tab bar, `stack` under a header, and `bare` has neither. */
  frame?: keyof typeof OPEN_EDGES;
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
  ...beside
}: ScreenProps): ReactElement {
  const heading = title && <PageTitle title={title} {...beside} />;
  return (
    <SafeAreaView edges={OPEN_EDGES[frame]} className="flex-1 bg-page">
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={48}
          // Lets a keyboard scroll a page that has no control to focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={PAGE_CLASSES}>
            {heading}
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <>
          {heading && <View className="w-full max-w-xl self-center px-4 pt-4">{heading}</View>}
          {children}
        </>
      )}
      {footer && <FootBar>{footer}</FootBar>}
    </SafeAreaView>
  );
}

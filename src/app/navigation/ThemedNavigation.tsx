import { NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { COLORS, FONTS } from '@/lib/theme';

const font = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });

const THEME: Theme = {
  dark: true,
  colors: {
    primary: COLORS.ink,
    background: COLORS.page,
    card: COLORS.page,
    text: COLORS.ink,
    border: COLORS.line,
    notification: COLORS.danger,
  },
  fonts: {
    regular: font(FONTS.normal),
    medium: font(FONTS.semibold),
    bold: font(FONTS.semibold),
    heavy: font(FONTS.extrabold),
  },
};

export function ThemedNavigation({ children }: { children: ReactNode }): ReactElement {
  // A browser's tab would otherwise be titled with the route's name in the code.
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

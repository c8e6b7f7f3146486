import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FONTS, useThemeColors } from '@/lib/react/theme';

const font = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });

export function ThemedNavigation({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  const { primary, background, foreground, border, destructive } = useThemeColors();
  const theme = useMemo<Theme>(
    () => ({
      dark,
      colors: { primary, background, card: background, text: foreground, border, notification: destructive },
      fonts: {
        regular: font(FONTS.normal),
        medium: font(FONTS.semibold),
        bold: font(FONTS.semibold),
        heavy: font(FONTS.semibold),
      },
    }),
    [dark, primary, background, foreground, border, destructive],
  );
  // A browser's tab would otherwise be titled with the route's name in the code.
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

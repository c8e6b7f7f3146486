import { useColorScheme } from 'react-native';
import palette from '../palette.json';

export type ColorName = keyof typeof palette.light;
export type ThemeColors = Record<ColorName, string>;

function toColors(channels: ThemeColors): ThemeColors {
  const entries = Object.entries(channels).map(([name, hsl]) => [name, `hsl(${hsl.split(' ').join(', ')})`]);
  return Object.fromEntries(entries) as ThemeColors;
}

const LIGHT = toColors(palette.light);
const DARK = toColors(palette.dark);

/** The theme's colours for what takes no class names: icons, drawings, charts and navigators. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** One family a weight, because Android cannot pick a weight within a font loaded at run time. */
export const FONTS = { normal: 'Inter_400Regular', medium: 'Inter_500Medium', semibold: 'Inter_600SemiBold' };

import palette from './palette.json';
import typefaces from './typefaces.json';

/** For what takes no class names: icons, drawings, charts and navigators. LOOK.md says what each is for. */
export const COLORS = palette;
export type ColorName = keyof typeof palette;

/** One family a weight, because Android cannot pick a weight within a font loaded at run time. */
export const FONTS = typefaces;

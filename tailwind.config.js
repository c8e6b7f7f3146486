const palette = require('./src/lib/palette.json');
const typefaces = require('./src/lib/typefaces.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/{app,components,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app is always dark, so nothing follows the system's setting.
  darkMode: 'class',
  // `font-medium` and its like choose a family instead: see FONTS in src/lib/theme.ts.
  corePlugins: { fontWeight: false },
  theme: {
    // Black and white are for what is drawn over the camera's picture.
    colors: { ...palette, transparent: 'transparent', black: '#000', white: '#fff' },
    fontFamily: typefaces,
    extend: { borderRadius: { lg: '12px', xl: '14px' } },
  },
};

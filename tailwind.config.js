const palette = require('./src/lib/palette.json');

const mapColors = (colors, toEntry) => Object.fromEntries(Object.entries(colors).map(toEntry));
const variables = (colors) => ({ ':root': mapColors(colors, ([name, hsl]) => [`--${name}`, hsl]) });

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/{app,components,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The variables follow the system by themselves, so no class needs a `dark:` twin.
  darkMode: 'class',
  // `font-medium` and `font-semibold` choose a family instead: see FONTS in src/lib/react/theme.ts.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: { normal: 'Inter_400Regular', medium: 'Inter_500Medium', semibold: 'Inter_600SemiBold' },
    extend: {
      colors: mapColors(palette.light, ([name]) => [name, `hsl(var(--${name}) / <alpha-value>)`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...variables(palette.light),
        '@media (prefers-color-scheme: dark)': variables(palette.dark),
      }),
  ],
};

@tailwind base;
@tailwind components;
@tailwind utilities;

/* Web only: the page behind the app, and the browser's own menus and scroll bars. */
body {
  background-color: theme('colors.page');
  color-scheme: dark;
}

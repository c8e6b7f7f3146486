import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import { COLORS } from '@/lib/theme';
import { packageFile } from '../packageFile';

const FONT_FILES = {
  '/archivo.woff2': '@fontsource-variable/archivo/files/archivo-latin-wght-normal.woff2',
  '/plex-mono.woff2': '@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-500-normal.woff2',
};

/** The pages' stylesheet, in the app's own colours, and its fonts. */
export function styleRoutes(): Hono {
  const variables = Object.entries(COLORS).map(([name, color]) => `--${name}: ${color};`);
  const css = `:root { ${variables.join(' ')} }\n${readFileSync(packageFile('assets/style.css'), 'utf8')}`;
  const routes = new Hono().get('/style.css', (c) => c.body(css, 200, { 'Content-Type': 'text/css' }));
  for (const [path, file] of Object.entries(FONT_FILES)) {
    const font = readFileSync(createRequire(import.meta.url).resolve(file));
    routes.get(path, (c) =>
      c.body(font, 200, { 'Content-Type': 'font/woff2', 'Cache-Control': 'max-age=86400' }),
    );
  }
  return routes;
}

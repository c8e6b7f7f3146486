import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import palette from '@/lib/palette.json';
import { packageFile } from '../packageFile';

const INTER = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

function variables(colors: Record<string, string>): string {
  return `:root { ${Object.entries(colors)
    .map(([name, hsl]) => `--${name}: hsl(${hsl});`)
    .join(' ')} }`;
}

/** The pages' stylesheet, in the app's own colours, and its font. */
export function styleRoutes(): Hono {
  const font = readFileSync(createRequire(import.meta.url).resolve(INTER));
  const css = [
    variables(palette.light),
    `@media (prefers-color-scheme: dark) { ${variables(palette.dark)} }`,
    readFileSync(packageFile('assets/style.css'), 'utf8'),
  ].join('\n');
  return new Hono()
    .get('/style.css', (c) => c.body(css, 200, { 'Content-Type': 'text/css' }))
    .get('/inter.woff2', (c) =>
      c.body(font, 200, { 'Content-Type': 'font/woff2', 'Cache-Control': 'max-age=86400' }),
    );
}

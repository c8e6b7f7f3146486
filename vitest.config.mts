import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,server,scripts,tests}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    maxWorkers: '100%',
    // These only catch a hang. A busy machine must not reach them.
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});

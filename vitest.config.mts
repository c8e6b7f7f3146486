import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** Each builds something first: the native projects, the server's package, or databases that it then kills. */
const FULL_DEPTH_ONLY = ['tests/phoneBuild/nativeProjects.test.ts', 'server/tests/{packed,ownFiles}.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['{src,server,scripts,tests}/**/*.test.ts'],
    exclude: [
      '**/node_modules/**',
      '**/*.native.test.ts',
      ...(process.env.TEST_DEPTH === 'full' ? [] : FULL_DEPTH_ONLY),
    ],
    maxWorkers: '100%',
    // These only catch a hang. A busy machine must not reach them.
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});

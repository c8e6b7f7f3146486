import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { APP_PORT, APP_URL, TEST_BUILD_FOLDER, TEST_OUTPUT_FOLDER } from './tests/browser/support/addresses';
import { SMALL_CAMERA } from './tests/browser/support/camera';
import { chromiumOptions } from './tests/browser/support/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  outputDir: TEST_OUTPUT_FOLDER,
  reporter: 'list',
  globalSetup: require.resolve('./tests/browser/support/camera'),
  fullyParallel: true,
  // A percentage would count the machine's cores, not those that this process may use.
  workers: availableParallelism(),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(SMALL_CAMERA),
  },
  webServer: [
    { command: `tsx scripts/web/serve.ts --folder ${TEST_BUILD_FOLDER} --port ${APP_PORT}`, port: APP_PORT },
  ],
});

// `npm run picture` retakes docs/screens.png.
import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { TEST_OUTPUT_FOLDER } from '../browser/support/addresses';

export default defineConfig({
  ...base,
  testDir: '.',
  outputDir: `../../${TEST_OUTPUT_FOLDER}`,
  use: { ...base.use, viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 },
  webServer: [base.webServer].flat().map((server) => ({ ...server, cwd: '../..' })),
});

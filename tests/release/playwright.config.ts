// Run by .ci/release, which lays the packed server and the exported web build in RELEASE_FOLDER.
import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { chromiumOptions } from '../browser/support/chromium';

const folder = process.env.RELEASE_FOLDER;

// These are the ports that a release built with no settings expects.
export default defineConfig({
  ...base,
  testDir: '.',
  outputDir: '../../test-results/release',
  // The camera is Chromium's own 720p pattern here, as large as a real one.
  use: { ...base.use, baseURL: 'http://localhost:8081', launchOptions: chromiumOptions() },
  webServer: [
    { command: 'node_modules/.bin/athlete-drill-tracking-server', cwd: folder, port: 8787, timeout: 180_000 },
    { command: `npm run -s serve:web -- --folder ${folder}/web`, cwd: '../..', port: 8081 },
  ],
});

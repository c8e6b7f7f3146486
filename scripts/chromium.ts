import { programPath } from './programs';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Keeps Chromium from calling home. */
export const QUIET_CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

export const chromiumPath = (): string =>
  process.env.CHROMIUM_PATH ?? programPath(NAMES, 'Install Chromium or Chrome, or set CHROMIUM_PATH.');

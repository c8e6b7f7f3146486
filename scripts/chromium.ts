import { programPath } from './programs';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** This list replaces Playwright's own, so it repeats the features of that one which use the network. */
const UNWANTED_FEATURES = [
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Even headless, each window renders its address bar's popups, which takes most of a second.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** Keeps Chromium from calling home. */
export const QUIET_CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  `--disable-features=${UNWANTED_FEATURES}`,
];

export const chromiumPath = (): string =>
  process.env.CHROMIUM_PATH ?? programPath(NAMES, 'Install Chromium or Chrome, or set CHROMIUM_PATH.');

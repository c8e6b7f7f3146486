import { chromium } from 'playwright-core';
import { chromiumPath, QUIET_CHROMIUM_ARGS } from '../../scripts/chromium';

/** For tests that reach into a page, where `launchChromium` only hosts one. */
export const launchScripted = (extraArgs: string[] = []) =>
  chromium.launch({
    executablePath: chromiumPath(),
    args: [...QUIET_CHROMIUM_ARGS, '--disable-gpu', ...extraArgs],
  });

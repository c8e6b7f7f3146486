import type { Page } from '@playwright/test';
import { APP_URL } from './addresses';

const OWNERS = {
  removeEntry: 'FileSystemDirectoryHandle',
  getFileHandle: 'FileSystemDirectoryHandle',
  move: 'FileSystemFileHandle',
};

/**
 * Makes one of the page's file operations misbehave, until the returned function is called.
 * `wait` holds it back before it acts, and `hang` lets it act but holds back its answer.
 */
export async function breakFiles(page: Page, method: keyof typeof OWNERS, how: 'fail' | 'wait' | 'hang') {
  const mend = await page.evaluateHandle(
    ([owner, name, fault]) => {
      const { prototype } = globalThis[owner];
      const real = prototype[name];
      const mended = Promise.withResolvers<void>();
      prototype[name] = async function (...args) {
        if (fault === 'fail') throw new DOMException('Injected', 'NoModificationAllowedError');
        if (fault === 'wait') await mended.promise;
        const result = await real.apply(this, args);
        await mended.promise;
        return result;
      };
      return () => {
        prototype[name] = real;
        mended.resolve();
      };
    },
    [OWNERS[method], method, how],
  );
  return () => mend.evaluate((undo) => undo());
}

/** Returns a function that sets how much the browser will really store. No argument lifts the limit. */
export async function diskOf(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  return (quotaSize?: number) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: APP_URL, quotaSize });
}

/** Chromium reports a made-up figure for free space, whatever the limit, so a test has to supply its own. */
export function reportFreeSpace(page: Page, bytes: number) {
  return page.evaluate((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, bytes);
}

/** Kills the page's process, so that none of its code runs. Returns a blank page with the same storage. */
export async function kill(page: Page): Promise<Page> {
  const devtools = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  devtools.send('Page.crash').catch(() => undefined);
  await crashed;
  await page.close();
  const next = await page.context().newPage();
  await next.goto('/metadata.json');
  return next;
}

import type { Page } from '@playwright/test';
import { openAsAdult } from './support/account';
import {
  asksBeforeClosing,
  button,
  dialogButton,
  expect,
  openTab,
  setStandIn,
  shown,
  test,
} from './support/app';
import { openCamera, save } from './support/record';

/** The second tap follows as soon as `next` has taken the first button's place, and lands on it. */
async function tapTwice(page: Page, first: string, next: string) {
  await page.evaluate((label) => {
    (globalThis as any).secondTap = new Promise<void>((landed) => {
      new MutationObserver((_changes, observer) => {
        const box = document.querySelector(`[aria-label="${label}"]`)?.getBoundingClientRect();
        if (!box) return;
        observer.disconnect();
        (document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2) as HTMLElement).click();
        landed();
      }).observe(document.body, { childList: true, subtree: true });
    });
  }, next);
  await button(page, first).click();
  await page.evaluate(() => (globalThis as any).secondTap);
}

test('the second tap of a double tap cancels nothing and confirms nothing', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
  await tapTwice(page, 'Record', 'Cancel countdown');
  await button(page, 'Skip countdown').click();
  await expect(shown(page, /^0:(?!00|15)\d\d$/)).toBeVisible();
  expect(await asksBeforeClosing(page)).toBe(true);

  await setStandIn(page, 'analyser', { hold: true });
  await tapTwice(page, 'Stop', 'Cancel');
  await setStandIn(page, 'analyser', {});
  await save(page);

  await openTab(page, 'Settings');
  await tapTwice(page, 'Delete all my data', 'Delete everything');
  await dialogButton(page, 'Cancel').click();
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /Vertical jump.*12\.1 in/ })).toBeVisible();
});

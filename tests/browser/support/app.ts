import { test as base, expect, type Page } from '@playwright/test';

/** Tells a stand-in what to do, from now on and after reloads. It reads the value with `standInSetting`. */
export async function setStandIn(page: Page, name: string, value: unknown): Promise<void> {
  // Start-up scripts run in no set order, so each carries the time at which it was given.
  const apply = (setting: { name: string; value: unknown; at: number }) => {
    const scope = globalThis as any;
    scope.standInTimes ??= {};
    if (scope.standInTimes[setting.name] > setting.at) return;
    scope.standInTimes[setting.name] = setting.at;
    scope.standIns = { ...scope.standIns, [setting.name]: setting.value };
  };
  const setting = { name, value, at: performance.now() };
  await page.addInitScript(apply, setting);
  await page.evaluate(apply, setting);
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const dialogButton = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name, exact: true });

/** Whether the browser's Back, Reload and Close would ask first. */
export function asksBeforeClosing(page: Page): Promise<boolean> {
  return page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
}

/** As on a busy device, where work that waits for an idle moment never runs. */
export async function neverIdle(page: Page): Promise<void> {
  await page.addInitScript('window.requestIdleCallback = () => 1');
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tablist', { name: 'Sections' }).getByRole('tab', { name }).click();
}

export async function goBack(page: Page): Promise<void> {
  await button(page, 'Go back').click();
}

/** Screens below the top one stay in the page, so a plain text search also finds what is hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

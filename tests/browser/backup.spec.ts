import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { historyToText } from '@/features/backup/rules/historyFile';
import { historyOf } from '../support/histories';
import { openAsAdult, signInAsAdult } from './support/account';
import { button, dialogButton, expect, openTab, setStandIn, shown, test } from './support/app';
import { signIn, signUpAsAdult, test as backendTest } from './support/backend';
import { entries, openSegment } from './support/logs';

/** The benchmark holds the speed. This only keeps a busy machine from failing the test. */
const PATIENTLY = { timeout: 180_000 };

const row = (page: Page, name: string) => page.getByRole('button', { name });
const dialog = (page: Page) => page.getByRole('alertdialog');
const listsIn = (text: string) => ({ ...JSON.parse(text), exportedAt: null, lastDay: null });

async function choose(control: ReturnType<typeof row>, contents: string) {
  const chooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (
    await chooser
  ).setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(contents) });
}

async function download(control: ReturnType<typeof row>): Promise<string> {
  const downloading = control.page().waitForEvent('download', PATIENTLY);
  await control.click();
  const file = await downloading;
  expect(file.suggestedFilename()).toMatch(/^drill-history-\d{4}-\d\d-\d\d\.json$/);
  return readFile(await file.path(), 'utf8');
}

test('a backup is refused with its cause, or restored once, and is offered before signing out', async ({
  page,
}) => {
  const text = await readFile('tests/released/backup/version-1.json', 'utf8');
  await openAsAdult(page);
  await expect(shown(page, 'No drills yet — record your first')).toBeVisible();
  await expect(button(page, 'Restore')).toHaveCount(0);
  await openTab(page, 'Settings');
  await row(page, 'Export a backup').click();
  await expect(shown(page, 'There are no results or logs to back up yet')).toBeVisible();

  await choose(row(page, 'Restore from a backup'), text.slice(0, -200));
  await expect(dialog(page)).toContainText('cut short');
  await choose(dialogButton(page, 'Choose another file'), `\ufeff${text.replaceAll('\n', '\r\n')}`);
  await expect(dialog(page)).toContainText(
    'This adds 11 drill results, 2 games, 3 sleep entries, 2 injuries',
  );
  await expect(dialog(page)).toContainText('Kept clips are not in a backup');
  await dialogButton(page, 'Restore').click();
  await expect(shown(page, 'Restored 21 entries')).toBeVisible();
  await choose(row(page, 'Restore from a backup'), text);
  await expect(dialog(page)).toContainText('You already have its 21 entries.');
  await dialogButton(page, 'Close').click();

  await openSegment(page, 'Games');
  await expect(entries(page)).toHaveCount(2);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  const exported = await download(dialogButton(page, 'Back up first'));
  expect(listsIn(exported)).toMatchObject(listsIn(text));
  await dialogButton(page, 'Sign out').click();

  await signInAsAdult(page, 'another');
  await openTab(page, 'Settings');
  await choose(row(page, 'Restore from a backup'), exported);
  await dialogButton(page, 'Restore').click();
  await openTab(page, 'Home');
  await expect(shown(page, 'Vertical jump')).toBeVisible();
});

backendTest('5,000 entries move to a second device', { tag: '@full' }, async ({ page, browser, backend }) => {
  backendTest.slow();
  const original = historyToText(historyOf(5000), new Date());
  await page.goto('/');
  const person = await signUpAsAdult(page);
  await openTab(page, 'Settings');
  await choose(row(page, 'Restore from a backup'), original);
  await dialogButton(page, 'Restore').click();
  await expect(shown(page, 'Restored 5000 entries')).toBeVisible(PATIENTLY);
  const exported = await download(row(page, 'Export a backup'));

  const second = await (await browser.newContext()).newPage();
  await setStandIn(second, 'backendUrl', backend.url);
  await second.goto('/');
  await signIn(second, person);
  await expect(shown(second, 'Looking for your history?')).toBeVisible();
  await choose(button(second, 'Restore'), exported);
  await expect(dialog(second)).toContainText('This adds 2500 drill results, 500 games', PATIENTLY);
  await dialogButton(second, 'Restore').click();
  await expect(shown(second, 'Vertical jump')).toBeVisible(PATIENTLY);
  await expect(shown(second, 'Looking for your history?')).toHaveCount(0);

  await second.reload();
  await openTab(second, 'Settings');
  expect(listsIn(await download(row(second, 'Export a backup')))).toEqual(listsIn(original));
  await second.context().close();
});

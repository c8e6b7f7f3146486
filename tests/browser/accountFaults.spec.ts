import type { Page } from '@playwright/test';
import {
  bornYearsAgo,
  confirmDeleteAll,
  enterBirthDate,
  giveConsent,
  homeTab,
  signOut,
} from './support/account';
import { button, dialogButton, expect, openTab, setStandIn, shown } from './support/app';
import {
  createAccount,
  openSignInPage,
  signIn,
  signUpAsAdult,
  submitCredentials,
  test,
} from './support/backend';
import { databaseText, storedSettings } from './support/device';
import { recordAndSave, storedFolders } from './support/record';

const dialog = (page: Page) => page.getByRole('alertdialog');

/** The next such call reaches the server, and its reply does not come back. */
function loseReply(page: Page, url: string, method: string) {
  let lost = false;
  return page.route(url, async (route) => {
    if (lost || route.request().method() !== method) return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}

test.beforeEach(({ page }) => page.goto('/'));

test('a sign-up left open on one phone cannot delete the account that another finished', async ({
  page,
  browser,
  backend,
}) => {
  const person = await createAccount(page);
  await enterBirthDate(page, bornYearsAgo(15));
  await page.getByLabel('Parent or guardian’s name').fill('\u200b');
  await page.getByRole('checkbox', { name: 'I consent' }).click();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.context().setOffline(true);
  await button(page, 'Cancel sign-up').click();
  await dialogButton(page, 'Delete and leave').click();
  await expect(dialog(page)).toContainText('The account may still be there');
  await expect(dialogButton(page, 'Leave now')).toBeVisible();
  await page.context().setOffline(false);

  const other = await (await browser.newContext()).newPage();
  await setStandIn(other, 'backendUrl', backend.url);
  await other.goto('/');
  await signIn(other, person);
  await loseReply(other, `${backend.url}/consents`, 'POST');
  await giveConsent(other);
  await expect(shown(other, /The server did not answer/)).toBeVisible();
  await other.getByLabel('Parent or guardian’s name').fill('Corrected Guardian');
  await button(other, 'Continue').click();
  await expect(homeTab(other)).toBeVisible();
  await other.context().close();

  await dialogButton(page, 'Try again').click();
  await expect(shown(page, /already finished, so the account stays/)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await backend.rows()).join()).toContain('Corrected Guardian');
  expect(await storedSettings(page)).toEqual([]);
});

test('Delete all names the account and the fault, and finishes after a lost reply', async ({
  page,
  backend,
}) => {
  const { email } = await signUpAsAdult(page);
  await recordAndSave(page, 'vertical_jump', { keep: true });
  await openTab(page, 'Settings');
  await expect(shown(page, email)).toBeVisible();

  const deletion = `${backend.url}/me?*`;
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(deletion, (route) => route.fulfill({ status: 500, headers }));
  await confirmDeleteAll(page);
  await expect(dialog(page)).toContainText('Our server had a problem');
  await expect(dialog(page)).toContainText(email);
  await page.route(deletion, (route) => route.abort());
  await loseReply(page, deletion, 'DELETE');
  await dialogButton(page, 'Try again').click();
  await expect(dialog(page)).toContainText('The server did not answer');
  await dialogButton(page, 'Cancel').click();
  expect(await storedFolders(page)).toEqual(['kept']);

  await page.unroute(deletion);
  await page.reload();
  await expect(shown(page, /Delete all has finished/)).toBeVisible();
  expect([await storedFolders(page), await storedSettings(page)]).toEqual([[], []]);
});

test('Welcome removes a signed-out athlete unseen, and a failed sign-in is not called cancelled', async ({
  page,
  backend,
}) => {
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(page, 'Remove data')).toHaveCount(0);
  const person = await signUpAsAdult(page);
  await recordAndSave(page, 'vertical_jump', { keep: true });
  await signOut(page);

  // What the server answers to a fault at the password step.
  const popup = await openSignInPage(page);
  await expect(popup.getByLabel('Email')).toBeVisible();
  const query = new URL(popup.url()).searchParams;
  const Location = `${query.get('redirect_uri')}?error=server_error&state=${query.get('state')}`;
  await popup.route(`${backend.url}/sign-in?*`, (route) =>
    route.fulfill({ status: 303, headers: { Location } }),
  );
  await submitCredentials(popup, 'Sign in', person);
  await expect(shown(page, 'Sign-in failed, try again')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Remove data').click();
  await page.getByRole('button', { name: `${person.email[0]}•••@example.com` }).click();
  await dialogButton(page, 'Remove').click();
  // The dialog stays until the clips have followed the rows.
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(shown(page, 'No data on this phone')).toBeVisible();
  expect([await storedFolders(page), await storedSettings(page)]).toEqual([[], []]);
  await page.context().setOffline(false);
  expect(await databaseText(page)).not.toContain(bornYearsAgo(25));
});

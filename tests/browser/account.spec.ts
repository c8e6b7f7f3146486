import { newPerson } from '../support/backendClient';
import {
  bornYearsAgo,
  confirmDeleteAll,
  enterBirthDate,
  giveConsent,
  homeTab,
  signOut,
} from './support/account';
import { button, dialogButton, expect, goBack, openTab, shown } from './support/app';
import {
  createAccount,
  openSignInPage,
  signIn,
  signUpAsAdult,
  submitCredentials,
  test,
} from './support/backend';
import { storedSettings } from './support/device';
import { recordAndSave, storedFolders } from './support/record';

const SIGN_IN_FAILED = 'Sign-in failed, try again';
const NO_DRILLS = 'No drills yet — record your first';

test.beforeEach(({ page }) => page.goto('/'));

test('a cancelled, unreachable or slow sign-in stays on Welcome and stores nothing', async ({
  page,
  backend,
}) => {
  const cancelled = await openSignInPage(page);
  await expect(cancelled.getByLabel('Email')).toBeVisible();
  await cancelled.close();
  await expect(shown(page, 'Sign-in cancelled')).toBeVisible();

  await page.route(`${backend.url}/health`, (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(shown(page, SIGN_IN_FAILED)).toBeVisible();

  await page.reload();
  await page.route(`${backend.url}/auth/session`, () => undefined);
  const popup = await openSignInPage(page);
  await popup.getByRole('link', { name: 'Create an account' }).click();
  await submitCredentials(popup, 'Create account', newPerson());
  await expect(shown(page, SIGN_IN_FAILED)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeEnabled();
  expect(await storedSettings(page)).toEqual([]);
});

test('a guardian can read Parent Info, mend a mistake, retry, or say no', async ({ page, backend }) => {
  const others = await backend.rows();
  await button(page, 'Parent Info').click();
  await expect(shown(page, 'What leaves the phone')).toBeVisible();
  await goBack(page);
  await createAccount(page);
  await enterBirthDate(page, bornYearsAgo(-1));
  await expect(shown(page, 'A date of birth must be in the past')).toBeVisible();
  await enterBirthDate(page, bornYearsAgo(17));

  await page.getByLabel('Contact email').fill('nobody');
  await giveConsent(page);
  await expect(shown(page, /Enter an email address/)).toBeVisible();
  await page.getByLabel('Contact email').fill('guardian@example.com');
  await page.route(`${backend.url}/consents`, (route) => route.abort());
  await button(page, 'Continue').click();
  await expect(shown(page, /The server did not answer/)).toBeVisible();
  await button(page, 'Read Parent Info').click();
  await goBack(page);
  await expect(page.getByLabel('Contact email')).toHaveValue('guardian@example.com');

  await button(page, 'Cancel sign-up').click();
  await dialogButton(page, 'Delete and leave').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await backend.rows()).toEqual(others);
});

test('two athletes share a phone, and each returns straight to their own records', async ({ page }) => {
  const first = await signUpAsAdult(page);
  await recordAndSave(page, 'vertical_jump', { keep: true });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await signOut(page);

  await signUpAsAdult(page);
  await expect(shown(page, NO_DRILLS)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await confirmDeleteAll(page);

  await signIn(page, first);
  await expect(shown(page, /30\.7/).first()).toBeVisible();
  expect(await storedFolders(page)).toEqual(['kept']);
});

test('Delete all keeps the data until the server confirms, and asks for the right account’s sign-in', async ({
  page,
  backend,
}) => {
  const other = await signUpAsAdult(page);
  await signOut(page);
  const before = await backend.rows();
  const owner = await signUpAsAdult(page);
  await page.evaluate(() => localStorage.setItem('sessionToken', 'expired'));
  await page.reload();
  await expect(homeTab(page)).toBeVisible();

  await page.context().setOffline(true);
  await confirmDeleteAll(page);
  await expect(shown(page, 'Delete all did not finish')).toBeVisible();
  await page.context().setOffline(false);
  await dialogButton(page, 'Try again').click();
  await signIn(page, other, 'Sign in and delete');
  await expect(shown(page, 'That was a different account')).toBeVisible();
  expect((await backend.rows()).join()).toContain(owner.email);

  await signIn(page, owner, 'Sign in and delete');
  await expect(button(page, 'Sign in')).toBeVisible();
  const after = await backend.rows();
  expect(after.join()).not.toContain(owner.email);
  expect(after).toEqual(expect.arrayContaining(before));
});

test('Delete all finishes at the next launch when the app is killed before the reply', async ({
  page,
  backend,
}) => {
  const others = await backend.rows();
  await signUpAsAdult(page);
  await page.route(`${backend.url}/me?*`, (route) => route.fetch(), { times: 1 });
  await confirmDeleteAll(page);
  await expect.poll(backend.rows).toEqual(others);

  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedSettings(page)).toEqual([]);
});

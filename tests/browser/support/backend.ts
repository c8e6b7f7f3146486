import type { Page } from '@playwright/test';
import { newPerson, type Person } from '../../support/backendClient';
import { startBackend, type BackendProcess } from '../../support/backendProcess';
import { bornYearsAgo, enterBirthDate, homeTab } from './account';
import { APP_URL } from './addresses';
import { button, expect, setStandIn, test as appTest } from './app';

/** A `test` whose app signs in to the real backend, which its tests share. */
export const test = appTest.extend<object, { backend: BackendProcess }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, run) => {
      const backend = await startBackend(APP_URL);
      await run(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  page: async ({ page, backend }, run) => {
    await setStandIn(page, 'backendUrl', backend.url);
    await run(page);
  },
});

export async function openSignInPage(page: Page, buttonName = 'Sign in'): Promise<Page> {
  const opening = page.waitForEvent('popup');
  await button(page, buttonName).click();
  return opening;
}

export async function submitCredentials(popup: Page, action: string, { email, password }: Person) {
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  if (action === 'Create account') await popup.getByLabel('Repeat password').fill(password);
  await button(popup, action).click({ noWaitAfter: true });
}

/** From Welcome to Birthdate. */
export async function createAccount(page: Page, person = newPerson()): Promise<Person> {
  const popup = await openSignInPage(page);
  await popup.getByRole('link', { name: 'Create an account' }).click();
  await submitCredentials(popup, 'Create account', person);
  await expect(page.getByLabel('Date of birth')).toBeVisible();
  return person;
}

export async function signIn(page: Page, person: Person, buttonName?: string) {
  await submitCredentials(await openSignInPage(page, buttonName), 'Sign in', person);
}

/** From Welcome to Home. */
export async function signUpAsAdult(page: Page, person?: Person): Promise<Person> {
  const account = await createAccount(page, person);
  await enterBirthDate(page, bornYearsAgo(25));
  await expect(homeTab(page)).toBeVisible();
  return account;
}

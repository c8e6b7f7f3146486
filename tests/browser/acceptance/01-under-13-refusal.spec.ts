import { bornYearsAgo, enterBirthDate } from '../support/account';
import { button, expect } from '../support/app';
import { createAccount, test } from '../support/backend';
import { databaseText, storedSettings } from '../support/device';

test('check 1: an under-13 sign-up is blocked, and no user is stored', async ({ page, backend }) => {
  const others = await backend.rows();
  const sent: string[] = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  await page.goto('/');
  const { email } = await createAccount(page);
  expect((await backend.rows()).join()).toContain(email);

  await enterBirthDate(page, bornYearsAgo(12));

  await expect(page.getByRole('heading', { name: 'Not available under 13' })).toBeVisible();
  expect(await backend.rows()).toEqual(others);
  expect(sent.join()).not.toContain(bornYearsAgo(12));
  expect(await storedSettings(page)).toEqual([]);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await databaseText(page)).not.toContain(bornYearsAgo(12));
});

import { bornYearsAgo, enterBirthDate, homeTab } from '../support/account';
import { button, expect, shown } from '../support/app';
import { createAccount, test } from '../support/backend';

test('check 2: a 15-year-old reaches Home only with consent', async ({ page, backend }) => {
  await page.goto('/');
  await createAccount(page);
  await enterBirthDate(page, bornYearsAgo(15));
  const name = page.getByLabel('Parent or guardian’s name');
  const checkbox = page.getByRole('checkbox', { name: 'I consent' });
  const proceed = button(page, 'Continue');

  await expect(name).toBeVisible();
  await page.reload();
  await expect(name).toBeVisible();
  await expect(homeTab(page)).toHaveCount(0);
  await expect(proceed).toBeDisabled();
  await checkbox.click();
  await name.fill('   ');
  await expect(proceed).toBeDisabled();
  await checkbox.click();
  await name.fill('Guardian of check 2');
  await expect(proceed).toBeDisabled();
  await checkbox.click();
  await proceed.click();

  await expect(shown(page, 'No drills yet — record your first')).toBeVisible();
  expect((await backend.rows()).filter((row) => row.includes('Guardian of check 2'))).toEqual([
    expect.stringMatching(/^guardian_consents .*"consented_at": "2.*"parent"/),
  ]);
});

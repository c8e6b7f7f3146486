import { openAsAdult } from '../support/account';
import { button, expect, openTab, setStandIn, shown, test } from '../support/app';
import { logLastNight } from '../support/logs';

test('check 10: with health permission denied, the notice, the settings link and logged sleep show', async ({
  page,
}) => {
  await openAsAdult(page);
  await setStandIn(page, 'health', { status: 'denied' });
  await logLastNight(page);

  await openTab(page, 'Health');
  await button(page, 'Connect').click();

  await expect(shown(page, 'Health access is off')).toBeVisible();
  await expect(page.getByRole('columnheader')).toHaveText(['Day', 'Logged sleep']);
  await expect(page.getByRole('row').nth(2).getByRole('cell').last()).toHaveText('7h 30m');
  await page.getByRole('link', { name: 'Open settings' }).click();
  expect(await page.evaluate('healthCalls')).toEqual(['requestAccess', 'read', 'openSettings']);
});

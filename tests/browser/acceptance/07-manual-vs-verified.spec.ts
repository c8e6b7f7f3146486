import { openAsAdult } from '../support/account';
import { expect, openTab, shown, test } from '../support/app';
import { addEntry, entries, openSegment } from '../support/logs';
import { recordAndSave } from '../support/record';

const fillOf = (badge) =>
  badge.locator('..').evaluate((element) => getComputedStyle(element).backgroundColor);

test('check 7: a logged game and a verified result stay apart, with different badges', async ({ page }) => {
  await openAsAdult(page);
  await recordAndSave(page, 'juggles');
  await openSegment(page, 'Games');
  await addEntry(page, 'game', {
    Sport: 'Football',
    'Opponent (optional)': 'Rovers',
    'Minutes played': '70',
    Goals: '2',
  });

  await expect(entries(page)).toHaveText([/Football vs Rovers.*70 min · 2 goals.*Logged/]);
  await expect(page.getByRole('button', { name: /Verified|Juggles/ })).toHaveCount(0);
  const loggedFill = await fillOf(entries(page).getByText('Logged'));

  await openTab(page, 'Home');
  await expect(page.getByRole('button')).toHaveText([/Juggles.*Verified/]);
  expect(await fillOf(shown(page, 'Verified'))).not.toBe(loggedFill);
});

import { openAsAdult } from '../support/account';
import { button, expect, goBack, shown, test } from '../support/app';
import { addEntry, daysAgo, entries, errorAt, field, openSegment, saveForm } from '../support/logs';

test('check 8: a rehab session moves an injury to rehab, and returning needs a date', async ({ page }) => {
  await openAsAdult(page);
  await openSegment(page, 'Injuries');
  await addEntry(page, 'injury', { 'Body area': 'Ankle', Side: 'Left', 'Onset date': daysAgo(5), Pain: '6' });
  await expect(entries(page)).toHaveText([/Ankle, left.*Active · Pain 6\/10/]);

  await entries(page).click();
  await addEntry(page, 'rehab session', { Minutes: '30', 'Pain after': '3' });
  await expect(entries(page)).toHaveText([/30 min.*Pain after 3\/10/]);
  await expect(shown(page, 'In rehab · Pain 6/10')).toBeVisible();

  await button(page, 'Edit or change status').click();
  await saveForm(page, { Status: 'Returned' });
  await expect(errorAt(page, 'Return date')).toHaveText('Choose the date you returned');
  await saveForm(page, { 'Return date': daysAgo(6) });
  await expect(errorAt(page, 'Return date')).toHaveText('The return date cannot be before the onset date');
  await saveForm(page, { 'Return date': daysAgo(0) });
  await expect(shown(page, 'Returned · Pain 6/10')).toBeVisible();

  await button(page, 'Edit or change status').click();
  await expect(field(page, 'Status').getByRole('option')).toHaveText(['Returned', 'Active']);
  await saveForm(page, { Status: 'Active' });
  await expect(shown(page, 'Active · Pain 6/10')).toBeVisible();
  await goBack(page);
  await expect(entries(page)).toHaveText([/Active · Pain 6\/10Since/]);
});

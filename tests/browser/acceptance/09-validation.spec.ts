import { openAsAdult } from '../support/account';
import { expect, test } from '../support/app';
import { addEntry, entries, errorAt, field, openSegment, saveForm } from '../support/logs';
import { runSql } from '../support/results';

test('check 9: a height of 20 in is rejected with a message', async ({ page }) => {
  await openAsAdult(page);
  await openSegment(page, 'Body');
  await addEntry(page, 'measurement', { 'Height (in)': '20', 'Weight (lb)': '150' });

  await expect(errorAt(page, 'Height (in)')).toHaveText('Height must be between 36 and 96 in');
  await expect(field(page, 'Height (in)')).toHaveValue('20');
  expect(await runSql(page, 'select * from body_measurements')).toEqual([]);

  await saveForm(page, { 'Height (in)': ' 72,5 ' });
  await expect(entries(page)).toHaveText([/72\.5 in · 150\.0 lb/]);
});

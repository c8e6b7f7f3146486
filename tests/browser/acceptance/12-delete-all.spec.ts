import { confirmDeleteAll } from '../support/account';
import { button, expect, shown } from '../support/app';
import { signUpAsAdult, test } from '../support/backend';
import { databaseText, storedSettings } from '../support/device';
import { addEntry, entries, logLastNight, openSegment } from '../support/logs';
import { recordAndSave, storedFolders } from '../support/record';

const OPPONENT = 'Opponent of check 12';

test('check 12: Delete all returns to Welcome, and signing in again shows empty lists', async ({
  page,
  backend,
}) => {
  const others = await backend.rows();
  await page.goto('/');
  const person = await signUpAsAdult(page);
  await recordAndSave(page, 'vertical_jump', { keep: true });
  await logLastNight(page);
  await openSegment(page, 'Games');
  await addEntry(page, 'game', { 'Opponent (optional)': OPPONENT, 'Minutes played': '30' });
  await expect(entries(page)).toHaveCount(1);
  expect(await storedFolders(page)).toEqual(['kept']);
  expect(await databaseText(page)).toContain(OPPONENT);
  await page.goto('/');

  await confirmDeleteAll(page);

  await expect(shown(page, /^Delete all has finished/)).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await backend.rows()).toEqual(others);
  expect(await storedFolders(page)).toEqual([]);
  expect(await storedSettings(page)).toEqual([]);
  expect(await databaseText(page)).not.toContain(OPPONENT);

  // The account has gone too, so the same email and password make a new one.
  await page.goto('/');
  await signUpAsAdult(page, person);
  await expect(shown(page, 'No drills yet — record your first')).toBeVisible();
  await openSegment(page, 'Games');
  await expect(shown(page, 'No games yet')).toBeVisible();
  await openSegment(page, 'Sleep');
  await expect(shown(page, 'No sleep yet')).toBeVisible();
});

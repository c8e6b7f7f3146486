import { sampleResult } from '../support/sampleResults';
import { openAsAdult } from './support/account';
import { button, expect, setStandIn, shown, test } from './support/app';
import { runSql, seedResults } from './support/results';

test.beforeEach(async ({ page }) => {
  await openAsAdult(page);
  await seedResults(page, [sampleResult('vertical_jump')]);
});

const savedJump = (page) => page.getByRole('button', { name: /Vertical jump.*17\.4 in/ });

test('a second tab says so, and opens once the first has closed', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Already open in another tab')).toBeVisible();
  await expect(savedJump(page)).toBeVisible();

  await page.close();
  await button(second, 'Try again').click();
  await expect(savedJump(second)).toBeVisible();
});

test('a database that will not open offers a retry, and loses nothing', async ({ page }) => {
  await setStandIn(page, 'databaseFails', true);
  await page.reload();
  await expect(shown(page, 'Your records could not be opened')).toBeVisible();

  await setStandIn(page, 'databaseFails', false);
  await button(page, 'Try again').click();
  await expect(savedJump(page)).toBeVisible();
});

test('an unexpected error offers a retry, and loses nothing', async ({ page }) => {
  await runSql(page, 'alter table drill_results rename to mislaid');
  await runSql(page, 'update mislaid set value = value');
  await expect(shown(page, 'Something went wrong')).toBeVisible();

  await runSql(page, 'alter table mislaid rename to drill_results');
  await button(page, 'Try again').click();
  await expect(savedJump(page)).toBeVisible();
});

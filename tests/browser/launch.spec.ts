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

test('a failed read offers a retry, and loses nothing', async ({ page }) => {
  await runSql(page, 'alter table drill_results rename to mislaid');
  await runSql(page, 'update mislaid set value = value');
  await expect(shown(page, 'This could not be read')).toBeVisible();

  await runSql(page, 'alter table mislaid rename to drill_results');
  await button(page, 'Try again').click();
  await expect(savedJump(page)).toBeVisible();
});

test('an unexpected error offers a retry, and loses nothing', async ({ page }) => {
  await savedJump(page).waitFor();
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Object.assign(globalThis, { mend: () => Object.assign(Number.prototype, { toFixed }) });
    // Only the drawing of the jump's value fails.
    function failing(this: number, digits: number) {
      if (this.valueOf() === 17.4) throw new Error('A fault in a screen');
      return toFixed.call(this, digits);
    }
    Object.assign(Number.prototype, { toFixed: failing });
  });
  await runSql(page, "update drill_results set confidence = 'medium'");
  await expect(shown(page, 'Something went wrong')).toBeVisible();

  await page.evaluate('mend()');
  await button(page, 'Try again').click();
  await expect(savedJump(page)).toBeVisible();
});

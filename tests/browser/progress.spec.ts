import { sampleHistory, sampleResult } from '../support/sampleResults';
import { openAsAdult } from './support/account';
import { button, expect, goBack, neverIdle, openTab, shown, test } from './support/app';
import { seedResults } from './support/results';

const row = (page, name: string | RegExp) => page.getByRole('button', { name });

test('Home and History show the latest value and the best, in either units, after a reload', async ({
  page,
}) => {
  await openAsAdult(page);
  await expect(shown(page, 'No drills yet — record your first')).toBeVisible();
  await seedResults(page, [
    ...sampleHistory('vertical_jump', [12.1, 20, 17.4]),
    ...sampleHistory('dash_10m', [2.2, 1.9, 2.04]),
    sampleResult('shootaround'),
  ]);
  await expect(row(page, 'Vertical jump')).toContainText(/17\.4 in.*Best 20\.0 in/);
  await expect(row(page, '10 m dash')).toContainText(/2\.04 s.*Best 1\.90 s/);
  await expect(row(page, 'Shootaround')).toContainText(/70\.0% \(7\/10\).*Best 70\.0% \(7\/10\)/);
  await expect(row(page, 'Juggles')).toHaveCount(0);

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await page.reload();
  await expect(row(page, 'Vertical jump')).toContainText(/44\.2 cm.*Best 50\.8 cm/);
  await row(page, 'Vertical jump').click();
  await expect(page.getByRole('img', { name: 'Chart by date, from 30.7 cm to 44.2 cm' })).toBeVisible();
  await expect(row(page, /Verified.*2026/)).toHaveText([/^44\.2 cm/, /^50\.8 cm/, /^30\.7 cm/]);
});

test('an attempt is deleted only after a confirmation, and the best follows', async ({ page }) => {
  await openAsAdult(page);
  await seedResults(page, sampleHistory('juggles', [23, 9]));
  await row(page, 'Juggles').click();
  const deleteAttempt = async (name: RegExp, answer: string) => {
    await row(page, name).click();
    await button(page, 'Delete attempt').click();
    await button(page, answer).click();
  };

  await deleteAttempt(/^23 touches/, 'Cancel');
  await expect(shown(page, '2 streaks found')).toBeVisible();
  await goBack(page);
  await deleteAttempt(/^23 touches/, 'Delete');
  await expect(row(page, /Verified.*2026/)).toHaveText([/^9 touches/]);
  await expect(shown(page, '9 touches')).toHaveCount(2);

  await deleteAttempt(/^9 touches/, 'Delete');
  await button(page, 'Record this drill').click();
  await expect(page.getByLabel('Drill', { exact: true })).toHaveValue('juggles');
  await openTab(page, 'Home');
  await openTab(page, 'Record');
  await expect(page.getByLabel('Drill', { exact: true })).toHaveValue('juggles');
});

test('a long history is drawn a few rows at a time, and scrolls to its oldest attempt', async ({ page }) => {
  await neverIdle(page);
  await openAsAdult(page);
  const counts = Array.from({ length: 150 }, (_, index) => index + 2);
  await seedResults(page, sampleHistory('juggles', counts));
  await row(page, 'Juggles').click();
  await expect(row(page, /^151 touches/)).toBeVisible();
  expect(await row(page, /Verified.*202/).count()).toBeLessThan(counts.length);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('2 touches', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 90_000 });
});

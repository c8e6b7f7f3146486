import { sampleHistory, sampleResult } from '../support/sampleResults';
import { openAsAdult } from './support/account';
import { button, expect, goBack, neverIdle, openTab, shown, test } from './support/app';
import { seedResults } from './support/results';

const row = (page, name: string | RegExp) => page.getByRole('button', { name });

test.use({ timezoneId: 'UTC' });

const attempts = (page) => row(page, /^\d.*Verified/);
const withMargin = (result, margin) => ({ ...result, details: { ...result.details, margin } });

test('Home and History show the latest value and the best, in either units, after a reload', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-07-01T12:00:00Z');
  await openAsAdult(page);
  await expect(shown(page, 'No drills yet — record your first')).toBeVisible();
  const oneShot = sampleResult('free_throws', 0, 100);
  await seedResults(page, [
    ...sampleHistory('vertical_jump', [12.1, 20, 17.4]).map((result) => withMargin(result, 0.5)),
    ...sampleHistory('dash_10m', [2.2, 1.9, 2.04]),
    { ...sampleResult('dash_10m', -0.01, 1.2), confidence: 'low' },
    sampleResult('shootaround'),
    { ...oneShot, details: { ...oneShot.details, makes: 1, attempts: 1 } },
  ]);
  await expect(row(page, 'Vertical jump')).toContainText(/Yesterday17\.4 in ±\s0\.5.*Best 20\.0 in.*Jun 29/);
  await expect(row(page, '10 m dash')).toContainText(/1\.20 sLow confidence.*Best 1\.90 s/);
  await expect(row(page, 'Shootaround')).toContainText(/70\.0% \(7\/10\).*Best 70\.0% \(7\/10\)/);
  await expect(row(page, 'Free throws')).toContainText(/100\.0% \(1\/1\).*A best needs 10 shots/);
  await expect(row(page, 'Juggles')).toHaveCount(0);

  await row(page, '10 m dash').click();
  await expect(page.getByRole('img', { name: 'Chart by date, from 2.20 s to 2.04 s' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tue, Jun 30, 2026' })).toHaveCount(1);
  await expect(attempts(page).first()).toContainText('Low confidence');
  await row(page, /^Personal best/).click();
  await expect(shown(page, /^Jun 29, 2026, /)).toBeVisible();
  await expect(shown(page, '1.90 s')).toBeVisible();
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await page.reload();
  await expect(row(page, 'Vertical jump')).toContainText(/44\.2 cm ±\s1\.3.*Best 50\.8 cm/);
  await row(page, 'Vertical jump').click();
  await expect(page.getByRole('img', { name: 'Chart by date, from 30.7 cm to 44.2 cm' })).toBeVisible();
  await page.setViewportSize({ width: 390, height: 1200 });
  await expect(attempts(page)).toHaveText([/^44\.2 cm/, /^50\.8 cm.*Best/, /^30\.7 cm/]);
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
  await expect(attempts(page)).toHaveText([/^9 touches/]);
  await expect(row(page, /^Personal best/)).toContainText('9 touches');

  await deleteAttempt(/^9 touches/, 'Delete');
  await button(page, 'Record this drill').click();
  await expect(page.getByLabel('Drill', { exact: true })).toHaveValue('juggles');
  await openTab(page, 'Home');
  await openTab(page, 'Record');
  await expect(page.getByLabel('Drill', { exact: true })).toHaveValue('juggles');
});

test('a long history is drawn a few rows at a time, and keeps its place after a deletion', async ({
  page,
}) => {
  await neverIdle(page);
  await openAsAdult(page);
  const counts = Array.from({ length: 150 }, (_, index) => index + 2);
  await seedResults(page, sampleHistory('juggles', counts));
  await row(page, 'Juggles').click();
  await expect(row(page, /^151 touches/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'from 59 touches to 151 touches' })).toBeVisible();
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(page.getByRole('img', { name: 'from 2 touches to 151 touches' })).toBeVisible();
  expect(await attempts(page).count()).toBeLessThan(counts.length);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('2 touches', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 90_000 });

  await row(page, /^4 touches/).click();
  await button(page, 'Delete attempt').click();
  await button(page, 'Delete').click();
  await expect(row(page, /^5 touches/)).toBeInViewport();
  await expect(row(page, /^4 touches/)).toHaveCount(0);
  expect(await attempts(page).count()).toBeLessThan(40);
});

import type { Page } from '@playwright/test';
import { openAsAdult } from '../support/account';
import { button, expect, goBack, shown, test } from '../support/app';
import { footageTest, shownValue } from '../support/footageCamera';
import {
  film,
  keepSwitch,
  keptClipsRow,
  openCamera,
  openLatestAttempt,
  recordAndSave,
  save,
  storedFiles,
} from '../support/record';

/** Films a dash, saves it as it is offered, and checks that nothing about storage has changed. */
async function expectDashLeavesNoClip(page: Page, filmDash: () => Promise<void>) {
  const row = await keptClipsRow(page);
  await expect(row).toContainText(/\d [KM]B/);
  const [totalBefore, filesBefore] = [await row.textContent(), await storedFiles(page)];

  await filmDash();
  await expect(keepSwitch(page)).not.toBeChecked();
  await expect(shown(page, 'The clip is deleted when you save.')).toBeInViewport();
  await save(page);
  await expect(shown(page, 'Result saved. Clip deleted')).toBeVisible();
  expect(await storedFiles(page)).toEqual(filesBefore);

  await openLatestAttempt(page, 'dash_10m');
  await expect(shown(page, 'No clip is kept for this attempt.')).toBeVisible();
  await expect(button(page, 'Play clip').or(page.locator('video'))).toHaveCount(0);
  await goBack(page);
  await goBack(page);
  await expect(await keptClipsRow(page)).toHaveText(totalBefore!);
}

test('check 4: a dash saved with Keep clip off has no clip, and the total is unchanged', async ({ page }) => {
  await openAsAdult(page);
  await recordAndSave(page, 'juggles', { keep: true });
  await expect(shown(page, 'Result saved. Clip kept')).toBeVisible();
  await expectDashLeavesNoClip(page, async () => {
    await openCamera(page, 'dash_10m');
    await film(page);
  });
});

footageTest(
  'check 4: a dash between placed markers is timed, and leaves no clip',
  'sim-dash-01.mp4',
  ({ page, truth, filmClip }) =>
    expectDashLeavesNoClip(page, async () => {
      await filmClip();
      expect(Math.abs(Number(await shownValue(page, 's')) - truth.timeSec)).toBeLessThanOrEqual(0.06);
    }),
);

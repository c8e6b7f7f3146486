import { formatBytes } from '@/lib/formatBytes';
import { openAsAdult } from '../support/account';
import { button, dialogButton, expect, openTab, shown, test } from '../support/app';
import {
  clipTime,
  keptClipsRow,
  openLatestAttempt,
  recordAndSave,
  storedFiles,
  storedFolders,
} from '../support/record';

test('check 5: a kept clip plays from the attempt, and can be deleted alone', async ({ page }) => {
  await openAsAdult(page);
  await recordAndSave(page, 'vertical_jump', { keep: true });
  await expect(shown(page, 'Result saved. Clip kept')).toBeVisible();
  expect(await storedFolders(page)).toEqual(['kept']);
  const size = formatBytes(Object.values(await storedFiles(page))[0]);

  await page.reload();
  await expect(await keptClipsRow(page)).toHaveText(`Kept clips1 clip on this phone${size}`);
  await openTab(page, 'Home');
  await openLatestAttempt(page, 'vertical_jump');
  await expect(shown(page, `Kept on this phone, ${size}`)).toBeVisible();
  await expect.poll(() => storedFolders(page)).toEqual(['kept', 'stills']);
  await page.getByRole('slider').click({ position: { x: 1, y: 20 } });
  expect(await clipTime(page)).toBeLessThan(0.2);
  await button(page, 'Play clip').click();
  const video = page.locator('video');
  await expect.poll(() => clipTime(page)).toBeGreaterThan(0.3);
  expect(
    await video.evaluate((clip: any) =>
      clip
        .captureStream()
        .getTracks()
        .map(({ kind }) => kind),
    ),
  ).toEqual(['video']);
  await expect(video).toHaveAttribute('controlslist', /nodownload.*noremoteplayback/);

  await button(page, 'Delete clip').click();
  await dialogButton(page, 'Delete').click();
  await expect(shown(page, 'Clip deleted')).toBeVisible();
  expect(await storedFiles(page)).toEqual({});
  await expect(shown(page, 'No clip is kept for this attempt.')).toBeVisible();
  await expect(shown(page, '12.1 in')).toBeVisible();
});

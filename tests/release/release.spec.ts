import type { Page } from '@playwright/test';
import { button, expect, shown, test } from '../browser/support/app';
import { signUpAsAdult } from '../browser/support/backend';
import { footageTest, shownValue } from '../browser/support/footageCamera';
import { expectNothingStored, openCamera, save, startRecording } from '../browser/support/record';

async function signUp(page: Page) {
  await page.goto('/');
  await signUpAsAdult(page);
}

test('the release signs a user up, and refuses a clip with nobody in it', async ({ page }) => {
  await signUp(page);
  await openCamera(page, 'vertical_jump');
  await startRecording(page);
  await button(page, 'Stop').click();
  await expect(shown(page, 'Not measured')).toBeVisible({ timeout: 120_000 });
  await expect(page.getByRole('alert')).toContainText(/Nobody was in view/);
  await button(page, 'Back').click();
  await expectNothingStored(page);
});

footageTest(
  'the release signs a user up and measures a jump',
  'sim-jump-01.mp4',
  async ({ page, filmClip }) => {
    await filmClip();
    const height = await shownValue(page, 'in');
    expect(Math.abs(Number(height) - 12.1)).toBeLessThanOrEqual(0.5);
    await save(page);
    await expect(page.getByRole('button', { name: new RegExp(`Vertical jump.*${height} in`) })).toBeVisible();
  },
  signUp,
);

import type { Page } from '@playwright/test';
import { openAsAdult } from '../support/account';
import { expect, shown, test } from '../support/app';
import { footageTest } from '../support/footageCamera';
import { film, openCamera } from '../support/record';

async function expectSevenOfTen(page: Page) {
  await expect(shown(page, '70.0%')).toBeVisible();
  await expect(shown(page, '7 of 10 shots made')).toBeVisible();
  await expect(shown(page, '3-pointers').locator('..')).toHaveText('3-pointers2/4');
}

test('check 6: 7 makes, 3 misses and 2 of 4 threes show 70.0% and 2/4', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'shootaround');
  await film(page);
  await expectSevenOfTen(page);
});

footageTest(
  'check 6: a filmed shootaround shows 70.0% and 2/4 @full',
  'sim-shoot-01.mp4',
  async ({ page, filmClip }) => {
    await filmClip();
    await expectSevenOfTen(page);
  },
);

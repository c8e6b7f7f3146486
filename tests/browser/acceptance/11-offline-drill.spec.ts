import { expect } from '../support/app';
import { signUpAsAdult, test } from '../support/backend';
import { footageTest } from '../support/footageCamera';
import { recordAndSave, save } from '../support/record';

test('check 11: free throws recorded offline appear on Home', async ({ page, context }) => {
  await page.goto('/');
  await signUpAsAdult(page);
  await context.setOffline(true);
  await recordAndSave(page, 'free_throws');
  await expect(page.getByRole('button', { name: /Free throws.*70\.0%/ })).toBeVisible();
});

footageTest(
  'check 11: a free throw is measured offline, and appears on Home',
  'shot-08.mp4',
  async ({ page, filmClip }) => {
    await page.context().setOffline(true);
    await filmClip();
    await save(page);
    await expect(page.getByRole('button', { name: /Free throws.*100\.0%.*1\/1/ })).toBeVisible();
  },
);

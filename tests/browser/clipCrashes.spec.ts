import type { Page } from '@playwright/test';
import { homeTab, openAsAdult } from './support/account';
import { button, expect, setStandIn, shown, test } from './support/app';
import {
  film,
  keepSwitch,
  openCamera,
  openLatestAttempt,
  recordAndSave,
  save,
  startRecording,
  storedFiles,
  storedFolders,
} from './support/record';
import { breakFiles, kill } from './support/storageFaults';

const KILLED_WHILE: Record<string, (page: Page) => Promise<void>> = {
  recording: startRecording,
  async analysing(page) {
    await setStandIn(page, 'analyser', { hold: true });
    await startRecording(page);
    await button(page, 'Stop').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
  async 'saving, after the move and before the row'(page) {
    await film(page);
    await keepSwitch(page).click();
    await breakFiles(page, 'move', 'hang');
    await button(page, 'Save').click();
    await expect.poll(() => storedFolders(page)).toEqual(['kept', 'kept', 'stills']);
  },
};

test('the next launch removes what a killed page left, and spares the kept clip', async ({ page: first }) => {
  let page = first;
  await openAsAdult(page);
  await recordAndSave(page, 'juggles', { keep: true });
  await expect.poll(() => storedFolders(page)).toEqual(['kept']);
  const kept = await storedFiles(page);

  for (const [moment, reach] of Object.entries(KILLED_WHILE)) {
    await test.step(`killed while ${moment}`, async () => {
      await openCamera(page, 'vertical_jump');
      await reach(page);
      page = await kill(page);
      expect((await storedFolders(page)).length).toBeGreaterThan(1);
      await page.goto('/');
      await expect(homeTab(page)).toBeVisible();
      expect(await storedFiles(page)).toEqual(kept);
      await expect(page.getByRole('button')).toHaveText([/Juggles/]);
    });
  }

  await test.step('a database that will not open still lets the caches be swept', async () => {
    await openCamera(page, 'vertical_jump');
    await film(page);
    page = await kill(page);
    await setStandIn(page, 'databaseFails', true);
    await page.goto('/');
    await expect(shown(page, 'Your records could not be opened')).toBeVisible();
    expect(await storedFiles(page)).toEqual(kept);
  });
});

test('a second tab deletes nothing, and a kept clip that goes missing leaves its result', async ({
  page,
  context,
}) => {
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
  await film(page);
  const onScreen = await storedFiles(page);

  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Already open in another tab')).toBeVisible();
  expect(await storedFiles(second)).toEqual(onScreen);
  await second.close();

  await save(page, { keep: true });
  await expect(shown(page, 'Result saved. Clip kept')).toBeVisible();
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('clips', { recursive: true }),
  );
  await openLatestAttempt(page, 'vertical_jump');
  await expect(shown(page, 'The clip is no longer on this phone. The result is unchanged.')).toBeVisible();
  await expect(shown(page, '12.1 in')).toBeVisible();
});

import type { Page } from '@playwright/test';
import { homeTab, openAsAdult } from './support/account';
import { button, expect, setStandIn, shown, test } from './support/app';
import {
  film,
  keepSwitch,
  marksPicture,
  openCamera,
  openLatestAttempt,
  recordAndSave,
  refuseClips,
  save,
  setVisibility,
  startRecording,
  storedFiles,
  storedFolders,
} from './support/record';
import { breakFiles, kill } from './support/storageFaults';

type Moments = Record<string, (page: Page) => Promise<void>>;

const KILLED_WHILE: Moments = {
  recording: startRecording,
  async analysing(page) {
    await setStandIn(page, 'analyser', { hold: true });
    await startRecording(page);
    await button(page, 'Stop').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
  async 'moving the marks of a failed attempt'(page) {
    await refuseClips(page);
    await film(page);
    await button(page, 'Move marks').click();
    await expect(marksPicture(page)).toBeVisible();
  },
  async 'saving, after the move and before the row'(page) {
    await film(page);
    await keepSwitch(page).click();
    await breakFiles(page, 'move', 'hang');
    await button(page, 'Save').click();
    await expect.poll(() => storedFolders(page)).toEqual(['kept', 'kept', 'stills']);
  },
};

const ALSO_KILLED_WHILE: Moments = {
  async 'a failure is shown'(page) {
    await refuseClips(page);
    await film(page);
  },
  'a result is replayed': film,
  async 'measuring again'(page) {
    await film(page);
    await setStandIn(page, 'analyser', { hold: true });
    await button(page, 'Move marks').click();
    await button(page, 'Measure again').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
  async 'an interrupted session is measured'(page) {
    await setStandIn(page, 'analyser', { hold: true });
    await startRecording(page);
    await setVisibility(page, 'hidden');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
};

/** Keeps one clip, then kills the page at each moment. Resolves with the last page, and the kept clip's file. */
async function killAtEach(first: Page, moments: Moments) {
  let page = first;
  await openAsAdult(page);
  await recordAndSave(page, 'juggles', { keep: true });
  await expect.poll(() => storedFolders(page)).toEqual(['kept']);
  const kept = await storedFiles(page);

  for (const [moment, reach] of Object.entries(moments)) {
    await test.step(`killed while ${moment}`, async () => {
      await openCamera(page, 'free_throws');
      await reach(page);
      page = await kill(page);
      expect((await storedFolders(page)).length).toBeGreaterThan(1);
      await page.goto('/');
      await expect(homeTab(page)).toBeVisible();
      expect(await storedFiles(page)).toEqual(kept);
      await expect(page.getByRole('button')).toHaveText([/Juggles/]);
    });
  }
  return { page, kept };
}

test('a page that is killed with a clip on screen leaves nothing after the next launch @full', async ({
  page,
}) => {
  await killAtEach(page, ALSO_KILLED_WHILE);
});

test('a page that is killed while going again leaves only the saved result @full', async ({
  page: first,
}) => {
  await openAsAdult(first);
  await openCamera(first, 'dash_10m');
  await film(first);
  await breakFiles(first, 'removeEntry', 'wait');
  await button(first, 'Save and go again').click();
  await expect(first.getByRole('timer')).toBeVisible();
  const page = await kill(first);
  expect(await storedFolders(page)).toContain('camera');
  await page.goto('/');
  await expect(page.getByRole('button', { name: /10 m dash.*2\.15 s/ })).toBeVisible();
  expect(await storedFiles(page)).toEqual({});
});

test('the next launch removes what a killed page left, and spares the kept clip', async ({ page: first }) => {
  let { page, kept } = await killAtEach(first, KILLED_WHILE);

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
  // The still is written while the replay opens, and has no size until it is whole.
  await expect.poll(async () => Object.values(await storedFiles(page)).map(Boolean)).toEqual([true, true]);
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

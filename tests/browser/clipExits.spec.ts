import type { Page } from '@playwright/test';
import { openAsAdult, signInAsAdult, signOut } from './support/account';
import { button, dialogButton, expect, openTab, setStandIn, shown, test } from './support/app';
import {
  clipPicture,
  expectNothingStored,
  film,
  keepSwitch,
  keptClipsRow,
  openCamera,
  recordAndSave,
  refuseClips,
  save,
  setVisibility,
  startRecording,
  storedFiles,
  storedFolders,
} from './support/record';
import { runSql } from './support/results';
import { breakFiles, diskOf } from './support/storageFaults';

const STUCK = 'A clip could not be deleted yet. The app keeps trying.';

async function filmUntilAnalysing(page: Page) {
  await setStandIn(page, 'analyser', { hold: true });
  await startRecording(page);
  await button(page, 'Stop').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
}

/** Proves that there was something to delete, so that an empty listing afterwards means something. */
async function expectStored(page: Page, ...folders: string[]) {
  await expect.poll(async () => [...new Set(await storedFolders(page))]).toEqual(folders);
}

test.beforeEach(async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
});

test('every way out of an analysis or a result deletes the clip', async ({ page }) => {
  await test.step('cancel', async () => {
    await filmUntilAnalysing(page);
    await expectStored(page, 'camera');
    await button(page, 'Cancel').click();
    await expect(shown(page, 'Clip deleted')).toBeVisible();
    expect(await storedFiles(page)).toEqual({});
  });

  await test.step('a failed analysis', async () => {
    await filmUntilAnalysing(page);
    await expectStored(page, 'camera');
    await refuseClips(page, 'No jump found');
    await expect(shown(page, 'No jump found')).toBeVisible();
    await expect(button(page, 'Save')).toHaveCount(0);
    await expect(clipPicture(page)).toBeVisible();
    await expectStored(page, 'camera');
    await button(page, 'Retake').click();
    await expectNothingStored(page);
    await setStandIn(page, 'analyser', {});
  });

  await test.step('Retake, with Keep clip on', async () => {
    await film(page);
    await keepSwitch(page).click();
    await expect(shown(page, 'The clip stays on this phone when you save.')).toBeVisible();
    await expectStored(page, 'camera', 'stills');
    await button(page, 'Retake').click();
    await dialogButton(page, 'Discard and retake').click();
    await expectNothingStored(page);
  });

  await test.step('Back, which asks first', async () => {
    await film(page);
    await expect(keepSwitch(page)).not.toBeChecked();
    await button(page, 'Back').click();
    await dialogButton(page, 'Stay').click();
    await expectStored(page, 'camera', 'stills');
    await button(page, 'Back').click();
    await dialogButton(page, 'Discard and leave').click();
    await expectNothingStored(page);
  });

  await test.step('Discard', async () => {
    await button(page, 'Open camera').click();
    await film(page);
    await expectStored(page, 'camera', 'stills');
    await button(page, 'Discard').click();
    await expectNothingStored(page);
  });

  await openTab(page, 'Home');
  await expect(shown(page, 'No drills yet — record your first')).toBeVisible();
});

test('measuring again and going again write nothing more, and every way out deletes the clip', async ({
  page,
}) => {
  await button(page, 'Close camera').click();
  await openCamera(page, 'free_throws');

  await test.step('an interrupted session is measured, and covered in the app switcher', async () => {
    await refuseClips(page);
    await startRecording(page);
    await setVisibility(page, 'hidden');
    await expect(
      shown(page, /^The recording stopped early, at 0:\d\d, because the app left the screen\.$/),
    ).toBeVisible();
    expect(await page.getByTestId('picture-cover').boundingBox()).toEqual(
      await clipPicture(page).boundingBox(),
    );
    await setVisibility(page, 'visible');
    await expect(page.getByTestId('picture-cover')).toHaveCount(0);
  });

  await test.step('the one clip is measured three times, and has one still', async () => {
    const filmed = await storedFiles(page);
    await setStandIn(page, 'analyser', {});
    for (let again = 0; again < 2; again++) {
      await button(page, 'Move marks').click();
      await button(page, 'Measure again').click();
      await expect(shown(page, '70.0%')).toBeVisible();
      await expect.poll(() => storedFolders(page)).toEqual(['camera', 'stills']);
    }
    expect(await storedFiles(page)).toMatchObject(filmed);
  });

  await test.step('marks that fail do not cost the result', async () => {
    await refuseClips(page);
    for (const wayBack of ['Back to that result', 'Back']) {
      await button(page, 'Move marks').click();
      await button(page, 'Measure again').click();
      await expect(shown(page, 'Your earlier marks gave 70.0%.')).toBeVisible();
      await button(page, wayBack).click();
      await expect(shown(page, '70.0%')).toBeVisible();
    }
  });

  await test.step('Save and go again', async () => {
    await button(page, 'Save and go again').click();
    await expect(shown(page, 'Result saved. Clip deleted')).toBeVisible();
    await button(page, 'Cancel countdown').click();
    await expectNothingStored(page);
  });

  await test.step('Back from a failure', async () => {
    await refuseClips(page);
    await film(page);
    await button(page, 'Move marks').click();
    await button(page, 'Cancel').click();
    await expectStored(page, 'camera');
    await button(page, 'Back').click();
    await expect(shown(page, 'Clip deleted')).toBeVisible();
    expect(await storedFiles(page)).toEqual({});
  });
  expect(await runSql(page, 'select count(*) from drill_results')).toEqual([[1]]);
});

test('every way out of a recording deletes the clip', async ({ page }) => {
  await test.step('going to the background', async () => {
    await startRecording(page);
    await expectStored(page, 'camera');
    await setVisibility(page, 'hidden');
    await expect(page.getByTestId('picture-cover')).toBeVisible();
    await expectNothingStored(page);
    await setVisibility(page, 'visible');
    await expect(shown(page, 'That attempt ended because the app left the screen.')).toBeVisible();
  });

  await test.step('a camera error', async () => {
    await startRecording(page);
    await expectStored(page, 'camera');
    await page
      .locator('video')
      .evaluate((video: any) => video.srcObject.getTracks()[0].dispatchEvent(new Event('ended')));
    await expect(shown(page, 'The camera stopped')).toBeVisible();
    await expectNothingStored(page);
    await button(page, 'Try again').click();
  });

  await test.step('a full disk', async () => {
    const setDisk = await diskOf(page);
    await startRecording(page);
    await expectStored(page, 'camera');
    await setDisk(1);
    await expect(shown(page, 'That attempt ended because the phone ran out of space.')).toBeVisible();
    await expectNothingStored(page);
    await setDisk();
  });

  await test.step('leaving the flow, which also turns the camera off', async () => {
    await startRecording(page);
    await expectStored(page, 'camera');
    const track = await page.locator('video').evaluateHandle((video: any) => video.srcObject.getTracks()[0]);
    await button(page, 'Close camera').click();
    await expectNothingStored(page);
    expect(await track.evaluate(({ readyState }) => readyState)).toBe('ended');
  });

  await test.step('a recording that arrives after its screen has gone', async () => {
    await button(page, 'Open camera').click();
    const deliver = await breakFiles(page, 'getFileHandle', 'wait');
    await startRecording(page);
    await button(page, 'Close camera').click();
    await expect(button(page, 'Open camera')).toBeVisible();
    const allowDeletes = await breakFiles(page, 'removeEntry', 'wait');
    await deliver();
    await expectStored(page, 'camera');
    await allowDeletes();
    await expectNothingStored(page);
  });
});

test('a delete that fails is shown and retried, and sign-out leaves only kept clips', async ({ page }) => {
  await film(page);
  let mend = await breakFiles(page, 'removeEntry', 'fail');
  await save(page);
  await expect(shown(page, 'Result saved')).toBeVisible();
  await expect(shown(page, STUCK)).toBeVisible();
  await expect(page.getByText('Clip deleted')).toHaveCount(0);
  await expectStored(page, 'camera', 'stills');
  await mend();
  await expect(shown(page, STUCK)).toBeHidden();
  expect(await storedFiles(page)).toEqual({});

  await openCamera(page, 'juggles');
  await film(page);
  mend = await breakFiles(page, 'removeEntry', 'fail');
  await save(page, { keep: true });
  await expectStored(page, 'kept', 'stills');
  await mend();
  await signOut(page);
  expect(await storedFolders(page)).toEqual(['kept']);

  await signInAsAdult(page, 'another athlete');
  await recordAndSave(page, 'juggles', { keep: true });
  await expect(await keptClipsRow(page)).toContainText('1 clip on this phone');
  await page.getByRole('button', { name: 'Delete all kept clips' }).click();
  await dialogButton(page, 'Delete').click();
  await expect(shown(page, 'Kept clips deleted')).toBeVisible();
  expect(await storedFolders(page)).toEqual(['kept']);
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /Juggles/ })).toBeVisible();
});

import { homeTab, openAsAdult } from './support/account';
import { APP_URL } from './support/addresses';
import { button, dialogButton, expect, openTab, setStandIn, shown, test } from './support/app';
import {
  expectNothingStored,
  film,
  keepSwitch,
  openCamera,
  save,
  setVisibility,
  startRecording,
  storedFolders,
} from './support/record';
import { runSql } from './support/results';
import { breakFiles, reportFreeSpace } from './support/storageFaults';

test('the countdown runs out, the limit stops the clip, and a double tap saves once', async ({ page }) => {
  await page.clock.install();
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toHaveText(/^(10|[5-9])$/);
  await page.clock.fastForward(10_000);
  await expect(shown(page, '0:02')).toBeVisible();
  await setStandIn(page, 'analyser', { hold: true });
  await page.clock.fastForward(13_000);
  await expect(page.getByRole('progressbar')).toBeVisible();

  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await setStandIn(page, 'analyser', {});
  await button(page, 'Save').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(shown(page, 'Result saved. Clip deleted')).toBeVisible();
  expect(await runSql(page, 'select count(*) from drill_results')).toEqual([[1]]);
});

test('marks carry over to a retake, but not to the other camera', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'dash_10m');
  await film(page);
  await button(page, 'Retake').click();
  await dialogButton(page, 'Discard and retake').click();
  await expect(button(page, 'Record')).toBeEnabled();
  await button(page, 'Switch camera').click();
  await expect(shown(page, 'Tap the foot of the start cone.')).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();
});

test('closing the camera or cancelling asks first once the clip is over 30 s', async ({ page }) => {
  await page.clock.install();
  await openAsAdult(page);
  await openCamera(page, 'juggles');
  await expect(shown(page, 'Head below here')).toBeVisible();
  await expect(shown(page, 'Floor here')).toBeVisible();
  await setStandIn(page, 'analyser', { hold: true });
  await startRecording(page);
  await page.clock.fastForward(31_000);
  await expect(shown(page, /^0:[3-5]\d$/)).toBeVisible();
  await button(page, 'Close camera').click();
  await dialogButton(page, 'Stay').click();
  await button(page, 'Stop').click();
  await button(page, 'Cancel').click();
  await dialogButton(page, 'Stay').click();
  expect(await storedFolders(page)).toEqual(['camera']);
  await button(page, 'Cancel').click();
  await dialogButton(page, 'Discard and retake').click();
  await expect(button(page, 'Record')).toBeEnabled();
  await expectNothingStored(page);
});

test('low space blocks, then shortens, then stops a recording', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'free_throws');
  await reportFreeSpace(page, 199e6);
  await expect(shown(page, 'Not enough free space')).toBeVisible();
  await expect(button(page, 'Record')).toHaveCount(0);
  await reportFreeSpace(page, 250e6);
  await expect(shown(page, /^Space is low, so recording will stop at 3:20\.$/)).toBeVisible();
  await startRecording(page);
  await reportFreeSpace(page, 90e6);
  await expect(
    shown(page, /^The recording stopped early, at 0:\d\d, because the phone ran out of space\.$/),
  ).toBeVisible();
});

test('a clip that cannot be kept does not cost the result', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
  await film(page);
  await breakFiles(page, 'move', 'fail');
  await save(page, { keep: true });
  await expect(shown(page, 'Result saved, but the clip could not be kept')).toBeVisible();
  await expect(page.getByRole('button', { name: /Vertical jump.*12\.1 in/ })).toBeVisible();
  await expectNothingStored(page);
});

test('a refused camera is explained on the Record tab and at the camera', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openAsAdult(page);
  await openTab(page, 'Record');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await button(page, 'Open camera').click();
  await expect(button(page, 'Back to setup')).toBeVisible();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
});

test('from Record to Save, with the real analyser too, only the app’s own files are requested', async ({
  page,
  context,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`SOCKET ${socket.url()}`));
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');

  await setStandIn(page, 'analyser', 'real');
  await startRecording(page);
  await button(page, 'Stop').click();
  await button(page, 'Retake').click({ timeout: 120_000 });
  await setStandIn(page, 'analyser', {});
  await film(page);
  await keepSwitch(page).click();
  await button(page, 'Save').click();
  await expect(homeTab(page)).toBeVisible();

  // A blob: or data: address is read inside the browser.
  const sent = requests.filter((line) => !/^GET (blob|data):/.test(line));
  const ownFile = new RegExp(`^GET ${APP_URL}/((_expo/static|assets)/[^?]+|favicon\\.ico)?$`);
  expect(sent.length).toBeGreaterThan(3);
  expect(sent.filter((line) => !ownFile.test(line))).toEqual([]);
});

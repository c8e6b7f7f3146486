import { openAsAdult } from './support/account';
import { button, expect, openTab, test } from './support/app';

test('a camera that gives no picture is explained, and can be tried again', async ({ page }) => {
  await page.clock.install();
  await openAsAdult(page);
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia;
    mediaDevices.getUserMedia = async () => {
      mediaDevices.getUserMedia = open;
      return new MediaStream([new (globalThis as any).MediaStreamTrackGenerator({ kind: 'video' })]);
    };
  });
  await openTab(page, 'Record');
  await button(page, 'Open camera').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => !!video.srcObject))
    .toBe(true);
  await page.clock.fastForward('01:00');
  await button(page, 'Try again').click();

  await expect(button(page, 'Record')).toBeEnabled();
  await page.clock.fastForward('01:00');
  await expect(button(page, 'Record')).toBeEnabled();
});

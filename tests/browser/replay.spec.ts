import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import type { Outcome } from '@/analysis/contract';
import { openAsAdult } from './support/account';
import { button, dialogButton, expect, openTab, setStandIn, shown, test } from './support/app';
import { storedSettings } from './support/device';
import { clipPicture, clipTime, film, openCamera, openLatestAttempt, save } from './support/record';
import { handOverRecording } from './support/recording';
import { runSql } from './support/results';

const FOUND = {
  markers: [
    { x: 0.2, y: 0.8 },
    { x: 0.9, y: 0.8 },
  ],
};

function dashOf(value: number): Outcome {
  const weakest = { finding: 'A clear view.' };
  const run = { startSec: 0.5, finishSec: 0.5 + value, highlightSec: 0.5 + value };
  const details = { ...run, margin: 0.03, frameSec: 1 / 30, foundMarks: FOUND, weakest };
  return { status: 'ready', value, confidence: 'high', details } as Outcome;
}

/** Four seconds at 30 frames a second, with one key frame. A white bar is two pixels wider in each frame. */
function numberedClip(path: string): string {
  const source = "color=black:320x180:r=30:d=4,format=gray,geq=lum='255*lt(X,2*N)'";
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    source,
    '-pix_fmt',
    'yuv420p',
    '-g',
    '300',
    path,
  ]);
  return path;
}

/** The number of the frame that the player really shows. */
function shownFrame(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => {
    const canvas = new OffscreenCanvas(320, 180).getContext('2d')!;
    canvas.drawImage(video, 0, 0);
    return (
      canvas.getImageData(0, 90, 320, 1).data.filter((level, at) => at % 4 === 0 && level > 128).length / 2
    );
  });
}

async function expectMomentsAndMarks(page: Page) {
  for (const [key, frame] of [
    ['Show Start', 15],
    ['Show Finish', 78],
    ['Forward one frame', 79],
    ['Forward one frame', 80],
    ['Show Start', 15],
    ['Back one frame', 14],
  ] as const) {
    await button(page, key).click();
    await expect.poll(() => shownFrame(page), key).toBe(frame);
  }
  const picture = (await clipPicture(page).boundingBox())!;
  const marks = page.getByRole('img', { name: 'The marks, where the analysis found them' });
  const rings = await marks
    .locator('path')
    .first()
    .evaluate((path: SVGPathElement) => {
      const { x, y, width, height } = path.getBBox();
      return [x + 5, x + width - 5, y + height / 2];
    });
  const wanted = [0.2 * picture.width, 0.9 * picture.width, 0.8 * picture.height];
  expect(rings).toEqual(wanted.map((place) => expect.closeTo(place, 0)));
}

test('a result and its kept clip show each moment exactly, a frame at a time', async ({ page }, info) => {
  await openAsAdult(page);
  await handOverRecording(page, numberedClip(info.outputPath('numbered.mp4')));
  await setStandIn(page, 'analyser', { outcome: dashOf(2.1) });
  await openCamera(page, 'dash_10m');
  await film(page);
  await expect.poll(() => clipTime(page), 'it plays by itself').toBeGreaterThan(0.3);
  await expectMomentsAndMarks(page);
  await save(page, { keep: true });
  await openLatestAttempt(page, 'dash_10m');
  await expectMomentsAndMarks(page);
});

/** Gives the browser a network voice and one of its own. Returns what has been said, and with which. */
async function listen(page: Page) {
  await page.evaluate(() => {
    const voices = [
      { voiceURI: 'remote', lang: 'en-US', localService: false },
      { voiceURI: 'own', lang: 'en-GB', localService: true },
    ];
    const said: string[] = [];
    Object.assign(globalThis, { said, SpeechSynthesisUtterance: class {} });
    speechSynthesis.getVoices = () => voices as any;
    speechSynthesis.speak = ({ voice, text }) => void said.push(`${voice?.voiceURI}: ${text}`);
  });
  return () => page.evaluate(() => (globalThis as any).said);
}

test('a second and a third dash take two taps each, and each is compared and spoken', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openAsAdult(page);
  const said = await listen(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '5 s' }).click();
  await setStandIn(page, 'analyser', { outcome: dashOf(2.36) });
  await openCamera(page, 'dash_10m');
  await film(page);
  await expect(shown(page, 'Your first best')).toBeInViewport();

  await page.evaluate(() => {
    Object.assign(globalThis, { taps: 0 });
    addEventListener('pointerdown', () => (globalThis as any).taps++, true);
  });
  for (const [value, comparison] of [
    [2.15, 'New best, by 0.21 s'],
    [2.17, 'Level with your best, within the margin'],
  ] as const) {
    await setStandIn(page, 'analyser', { outcome: dashOf(value) });
    await button(page, 'Save and go again').click();
    await expect(shown(page, /^0:(?!00)\d\d$/)).toBeVisible();
    await button(page, 'Stop').click();
    await expect(shown(page, comparison)).toBeInViewport();
  }
  expect(await page.evaluate(() => (globalThis as any).taps)).toBe(4);
  await save(page);
  expect(await runSql(page, 'select value from drill_results order by recorded_at')).toEqual([
    [2.36],
    [2.15],
    [2.17],
  ]);
  expect(await said()).toEqual([
    'own: 2.36 seconds. Your first best.',
    'own: 2.15 seconds. New best, by 0.21 seconds.',
    'own: 2.17 seconds. Level with your best, within the margin.',
  ]);
});

test('the camera, the countdown and the voice are remembered, until Delete all', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
  await button(page, 'Switch camera').click();
  await button(page, 'Countdown: 10 seconds. Change').click();
  await button(page, 'Close camera').click();
  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: '20 s' })).toBeChecked();
  await page.getByRole('switch', { name: 'Speak results' }).click();

  await page.reload();
  const said = await listen(page);
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted: any) => {
      Object.assign(globalThis, { facingMode: wanted.video.facingMode });
      return open(wanted);
    };
  });
  await openCamera(page, 'vertical_jump');
  expect(await page.evaluate(() => (globalThis as any).facingMode)).toBe('user');
  await expect(button(page, 'Countdown: 20 seconds. Change')).toBeVisible();
  await film(page);
  await save(page);
  expect(await said()).toEqual([]);

  expect(await storedSettings(page)).toContainEqual(expect.stringMatching(/:filming$/));
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await dialogButton(page, 'Delete everything').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedSettings(page)).not.toContainEqual(expect.stringMatching(/:filming$/));
});

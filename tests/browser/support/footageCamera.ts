import { chromium, type Page } from '@playwright/test';
import type { DrillCode } from '@/lib/drills';
import { footage, hasFootage } from '../../support/footage';
import { videoFixtures } from '../../support/videoFixtures';
import { openAsAdult } from './account';
import { button, expect, setStandIn, test } from './app';
import { chromiumOptions } from './chromium';
import { openCamera } from './record';

/** The first frame is held this long, which leaves time to place the marks. */
const LEAD_IN_SEC = 5;
/** And the last frame this long, so that the camera does not loop before Stop is pressed. */
const LEAD_OUT_SEC = 4;
/** The rate at which Chromium plays an MJPEG file. */
const FPS = 30;
const ANALYSIS_TIMEOUT_MS = 600_000;

/** Counts frames, because on a busy machine the camera plays its file more slowly than the clock. */
async function untilCameraReaches(page: Page, seconds: number) {
  await page.waitForFunction(
    (frames) => (document.querySelector('video') as any).srcObject.getTracks()[0].stats.totalFrames >= frames,
    seconds * FPS,
    { polling: 100, timeout: 240_000 },
  );
}

interface FootageRun {
  page: Page;
  /** The clip's label. */
  truth: Record<string, any>;
  /** From any tab to the Result screen: places the clip's marks, films all of it and waits for the analysis. */
  filmClip(): Promise<void>;
}

async function openWithRealAnalyser(page: Page) {
  await setStandIn(page, 'analyser', 'real');
  await openAsAdult(page);
}

/** A test with the real analyser and a labelled clip as the camera. It skips when the footage is absent. */
export function footageTest(
  title: string,
  file: string,
  body: (run: FootageRun) => Promise<void>,
  openApp = openWithRealAnalyser,
) {
  test(`${title} (${file}, real analyser)`, async () => {
    test.skip(!hasFootage, 'The labelled footage is not beside this checkout');
    test.setTimeout(900_000);
    const { path, request, durationSec, expect: truth } = footage(file);
    const fixtures = videoFixtures();
    const filters = [
      `fps=${FPS}`,
      'scale=1280:1280:force_original_aspect_ratio=decrease',
      `tpad=start_mode=clone:start_duration=${LEAD_IN_SEC}:stop_mode=clone:stop_duration=${LEAD_OUT_SEC}`,
    ];
    const camera = fixtures.make('camera.mjpeg', `-i ${path} -vf ${filters} -pix_fmt yuvj420p -q:v 2`);
    const browser = await chromium.launch(chromiumOptions(camera));
    try {
      const page = await browser.newPage();
      await openApp(page);
      await page.waitForLoadState('networkidle');
      await body({ page, truth, filmClip: () => filmClip(page, request.drill, request.marks, durationSec) });
    } finally {
      await browser.close();
      fixtures.remove();
    }
  });
}

async function filmClip(
  page: Page,
  drill: DrillCode,
  marks: Parameters<typeof openCamera>[2],
  durationSec: number,
) {
  await openCamera(page, drill, marks);
  await button(page, 'Record').click();
  await untilCameraReaches(page, LEAD_IN_SEC - 1);
  await button(page, 'Skip countdown').click();
  await untilCameraReaches(page, LEAD_IN_SEC + durationSec + 0.3);
  await button(page, 'Stop').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(button(page, 'Retake')).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
  await expect(page.getByRole('alert'), 'the analysis was refused').toHaveText([], { timeout: 1000 });
}

/** The large number on the Result screen, such as "12.1" for a unit of "in". */
export async function shownValue(page: Page, unit: 'in' | 's'): Promise<string> {
  const value = page
    .getByText(new RegExp(`^[\\d.]+ ${unit}$`))
    .filter({ visible: true })
    .first();
  return (await value.innerText()).split(' ')[0];
}

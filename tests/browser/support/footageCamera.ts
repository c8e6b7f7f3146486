import type { Page } from '@playwright/test';
import type { AnalysisRequest } from '@/analysis/contract';
import { footage, hasFootage } from '../../support/footage';
import { openAsAdult } from './account';
import { button, expect, setStandIn, test } from './app';
import { openCamera, startRecording } from './record';
import { handOverRecording } from './recording';

const ANALYSIS_TIMEOUT_MS = 600_000;

/** From any tab to the Result screen, with an MP4 as the recording and the real analyser. */
export async function filmFile(page: Page, path: string, { drill, marks }: AnalysisRequest) {
  test.setTimeout(1.5 * ANALYSIS_TIMEOUT_MS);
  await handOverRecording(page, path);
  await openCamera(page, drill, marks);
  await startRecording(page);
  await button(page, 'Stop').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(button(page, 'Retake')).toBeVisible({ timeout: ANALYSIS_TIMEOUT_MS });
  await expect(page.getByRole('alert'), 'the analysis was refused').toHaveText([], { timeout: 1000 });
}

/** Lands on Home with the models fetched, so that the network may then go. */
export async function openWithRealAnalyser(page: Page) {
  await setStandIn(page, 'analyser', 'real');
  await openAsAdult(page);
  await page.waitForLoadState('networkidle');
}

interface FootageRun {
  page: Page;
  /** The clip's label. */
  truth: Record<string, any>;
  /** `filmFile` with the clip and its marks. */
  filmClip(): Promise<void>;
}

/** A test with the real analyser and a labelled clip as the recording. It skips when the footage is absent. */
export function footageTest(
  title: string,
  file: string,
  body: (run: FootageRun) => Promise<void>,
  openApp = openWithRealAnalyser,
) {
  test(`${title} (${file}, real analyser)`, async ({ page }) => {
    test.skip(!hasFootage, 'The labelled footage is not beside this checkout');
    const { path, request, expect: truth } = footage(file);
    await openApp(page);
    await body({ page, truth, filmClip: () => filmFile(page, path, request) });
  });
}

/** The large number on the Result screen, such as "12.1" for a unit of "in". */
export async function shownValue(page: Page, unit: 'in' | 's'): Promise<string> {
  const value = page
    .getByText(new RegExp(`^[\\d.]+ ${unit}$`))
    .filter({ visible: true })
    .first();
  return (await value.innerText()).split(' ')[0];
}

import type { Page } from '@playwright/test';
import type { Marks, Point } from '@/analysis/contract';
import { DRILLS, type DrillCode } from '@/lib/drills';
import { homeTab } from './account';
import { button, expect, openTab, setStandIn, shown } from './app';

const SPORT_TABS = { combine: 'Combine', basketball: 'Basketball', football: 'Football' };

const ANY_MARKS: Record<string, Marks> = {
  none: {},
  markers: {
    markers: [
      { x: 0.15, y: 0.7 },
      { x: 0.85, y: 0.7 },
    ],
  },
  rim: {
    rim: [
      { x: 0.55, y: 0.5 },
      { x: 0.62, y: 0.5 },
    ],
  },
  rimAndArc: {
    rim: [
      { x: 0.55, y: 0.5 },
      { x: 0.62, y: 0.5 },
    ],
    arc: [
      { x: 0.2, y: 0.7 },
      { x: 0.5, y: 0.9 },
      { x: 0.9, y: 0.8 },
    ],
  },
};

export const keepSwitch = (page: Page) => page.getByRole('switch', { name: 'Keep clip' });
export const marksPicture = (page: Page) => page.getByRole('img', { name: 'Marks on the picture' });
export const clipPicture = (page: Page) => page.getByRole('img', { name: 'The clip', exact: true });

/** Where the clip on screen has got to. */
export const clipTime = (page: Page) =>
  page.locator('video').evaluate(({ currentTime }: HTMLVideoElement) => currentTime);

/** Every file in the origin's private file system apart from the database, by path, with its size. */
export function storedFiles(page: Page): Promise<Record<string, number>> {
  return page.evaluate(async () => {
    const found: Record<string, number> = {};
    const pending: [string, any][] = [['', await navigator.storage.getDirectory()]];
    for (const [prefix, folder] of pending) {
      for await (const [name, handle] of folder.entries()) {
        if (name === 'expo-sqlite') continue;
        if (handle.kind === 'directory') pending.push([`${prefix}${name}/`, handle]);
        else
          found[prefix + name] = await handle.getFile().then(
            (file: File) => file.size,
            () => 0,
          );
      }
    }
    return found;
  });
}

/** The folder of each stored file, such as `['camera', 'stills']`. */
export async function storedFolders(page: Page): Promise<string[]> {
  return Object.keys(await storedFiles(page))
    .map((path) => path.split('/')[1])
    .sort();
}

export const expectNothingStored = (page: Page) => expect.poll(() => storedFiles(page)).toEqual({});

/** From Home to the newest attempt at a drill. */
export async function openLatestAttempt(page: Page, drill: DrillCode) {
  await page.getByRole('button', { name: new RegExp(DRILLS[drill].name) }).click();
  await page
    .getByRole('button', { name: /Verified/ })
    .first()
    .click();
  await expect(button(page, 'Delete attempt')).toBeVisible();
}

/** The Settings row, with its count and total. */
export async function keptClipsRow(page: Page) {
  await openTab(page, 'Settings');
  return shown(page, 'Kept clips').locator('../..');
}

/** What a browser does when its tab is hidden or shown. */
export function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export async function placeMarks(page: Page, { markers, rim, arc }: Marks) {
  const picture = marksPicture(page);
  for (const { x, y } of [markers, rim, arc].flatMap((points): Point[] => points ?? [])) {
    const box = (await picture.boundingBox())!;
    await picture.click({ position: { x: x * box.width, y: y * box.height } });
  }
}

/** From any tab to a camera that is ready to record. */
export async function openCamera(page: Page, drill: DrillCode, marks = ANY_MARKS[DRILLS[drill].marks]) {
  await openTab(page, 'Record');
  await page.getByRole('tab', { name: SPORT_TABS[DRILLS[drill].sport] }).click();
  await page.getByLabel('Drill', { exact: true }).selectOption(drill);
  await button(page, 'Open camera').click();
  await placeMarks(page, marks);
  await expect(button(page, 'Record')).toBeEnabled();
}

/** Resolves once a second has been filmed. */
export async function startRecording(page: Page) {
  await button(page, 'Record').click();
  await button(page, 'Skip countdown').click();
  await expect(shown(page, /^0:(?!00)\d\d$/)).toBeVisible();
}

/** From the camera to the Result screen or a failure, with its clip open. */
export async function film(page: Page) {
  await startRecording(page);
  await button(page, 'Stop').click();
  await expect(clipPicture(page)).toHaveAttribute('aria-busy', 'false');
}

/** Makes the fixed-value analyser refuse every clip. */
export function refuseClips(page: Page, reason = 'No run found') {
  return setStandIn(page, 'analyser', { outcome: { status: 'failed', code: 'refused', reason } });
}

export async function save(page: Page, { keep = false } = {}) {
  if (keep) await keepSwitch(page).click();
  await button(page, 'Save').click();
  await expect(homeTab(page)).toHaveAttribute('aria-selected', 'true');
}

/** From any tab to Home, with one more result. */
export async function recordAndSave(page: Page, drill: DrillCode, options: { keep?: boolean } = {}) {
  await openCamera(page, drill);
  await film(page);
  await save(page, options);
}

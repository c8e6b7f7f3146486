import { openAsAdult } from './support/account';
import { button, expect, openTab, shown, test } from './support/app';
import { marksPicture, openCamera, placeMarks } from './support/record';

/** Where the marks are drawn, as fractions of the camera's own picture. */
async function drawnMarks(page) {
  const video = await page.locator('video').boundingBox();
  const dots = await marksPicture(page).locator('circle').all();
  const boxes = await Promise.all(dots.map((dot) => dot.boundingBox()));
  return boxes.map(({ x, y, width, height }) =>
    [(x + width / 2 - video.x) / video.width, (y + height / 2 - video.y) / video.height].map((share) =>
      share.toFixed(2),
    ),
  );
}

test('markers that are too close block recording until dragged apart, and hold their place on a turned screen', async ({
  page,
}) => {
  await openAsAdult(page);
  await openTab(page, 'Record');
  await page.getByLabel('Drill', { exact: true }).selectOption('dash_10m');
  await button(page, 'Open camera').click();
  await placeMarks(page, {
    markers: [
      { x: 0.2, y: 0.7 },
      { x: 0.3, y: 0.7 },
    ],
  });
  await expect(shown(page, /too close together/)).toBeVisible();
  await expect(button(page, 'Record')).toBeDisabled();

  // The finger stays below the marker, so that it does not hide the cone.
  const { x, y, width, height } = await marksPicture(page).boundingBox();
  await page.mouse.move(x + 0.35 * width, y + 0.9 * height);
  await page.mouse.down();
  // The first 72 points of a drag are the magnified part, which moves the mark by 24.
  await page.mouse.move(x + 0.85 * width + 48, y + 0.9 * height, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, 'Record')).toBeEnabled();
  await button(page, 'Move Finish right').click({ clickCount: 6 });
  const placed = [
    ['0.20', '0.70'],
    ['0.81', '0.70'],
  ];
  await expect.poll(() => drawnMarks(page)).toEqual(placed);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await marksPicture(page).boundingBox()).width).toBeGreaterThan(550);
  expect(await drawnMarks(page)).toEqual(placed);
});

test('a shootaround records without a line only once that is declared', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'shootaround');
  await button(page, 'Undo').click({ clickCount: 3 });
  await expect(button(page, 'Record')).toBeDisabled();
  await button(page, 'No three-point line').click();
  await expect(button(page, 'Record')).toBeEnabled();
  expect(await drawnMarks(page)).toHaveLength(2);
});

test('a held mark is magnified clear of the finger, and moves a third as far', async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await openAsAdult(page);
  await openCamera(page, 'free_throws');
  const { x, y, width, height } = await marksPicture(page).boundingBox();
  const finger = { x: x + 0.62 * width, y: y + 0.5 * height };
  await page.mouse.move(finger.x, finger.y);
  await page.mouse.down();
  await expect.poll(async () => (await page.locator('video').boundingBox()).width).toBeCloseTo(3 * width, 0);
  // The marks still lie on the same spots of the camera's picture.
  expect(await drawnMarks(page)).toEqual([
    ['0.55', '0.50'],
    ['0.62', '0.50'],
  ]);
  expect((await marksPicture(page).locator('circle').last().boundingBox()).y).toBeLessThan(finger.y - 60);

  await page.mouse.move(finger.x + 0.09 * width, finger.y);
  await page.mouse.up();
  await expect
    .poll(() => drawnMarks(page))
    .toEqual([
      ['0.55', '0.50'],
      ['0.65', '0.50'],
    ]);
});

for (const [width, height] of [
  [844, 390],
  [568, 320],
  [360, 640],
]) {
  test(`at ${width} × ${height}, nothing covers the picture, and it stays put while marks are placed`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openAsAdult(page);
    await openCamera(page, 'shootaround');
    const box = await marksPicture(page).boundingBox();
    const coveredSpots = () =>
      marksPicture(page).evaluate((picture) => {
        const { x, y, width, height } = picture.getBoundingClientRect();
        const shares = Array.from({ length: 25 }, (_, step) => (step + 0.5) / 25);
        const spots = shares.flatMap((across) =>
          shares.map((down) => [x + across * width, y + down * height]),
        );
        return spots.filter(([left, top]) => document.elementFromPoint(left, top) !== picture).length;
      });
    for (let left = 5; left > 0; left--) {
      await button(page, 'Undo').click();
      expect(await marksPicture(page).boundingBox()).toEqual(box);
      expect(await coveredSpots()).toBe(0);
    }
  });
}

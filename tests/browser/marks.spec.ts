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
  await page.mouse.move(x + 0.85 * width, y + 0.9 * height, { steps: 4 });
  await page.mouse.up();
  await expect(button(page, 'Record')).toBeEnabled();
  await button(page, 'Move Finish right').click({ clickCount: Math.round(width / 100) });
  const placed = [
    ['0.20', '0.70'],
    ['0.81', '0.70'],
  ];
  await expect.poll(() => drawnMarks(page)).toEqual(placed);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await marksPicture(page).boundingBox()).width).toBeGreaterThan(600);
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

import { jumpHeightIn } from '@/lib/jumpHeight';
import { encodeClip } from '../../support/encodeClip';
import { jump, jumpClip } from '../../support/paintedJumper';
import { openAsAdult } from '../support/account';
import { expect, shown, test } from '../support/app';
import { filmFile, footageTest, openWithRealAnalyser, shownValue } from '../support/footageCamera';
import { expectNothingStored, film, openCamera, save } from '../support/record';

const NOTICE = /estimate, not medical advice/;

test('check 3: 0.50 s of flight shows 12.1 in, with the estimate notice', async ({ page }) => {
  await openAsAdult(page);
  await openCamera(page, 'vertical_jump');
  await film(page);
  await expect(shown(page, '0.50 s in the air')).toBeVisible();
  await expect(shown(page, '12.1 in')).toBeInViewport();
  await expect(shown(page, NOTICE)).toBeInViewport();
});

test('check 3: a painted 0.50 s of flight reads within 0.5 in of 12.1 (real analyser)', async ({
  page,
}, info) => {
  const clip = await encodeClip(jumpClip([{ move: jump(1.012, 0.5) }]), info.outputPath('jump.mp4'));
  await openWithRealAnalyser(page);
  await filmFile(page, clip, { drill: 'vertical_jump', marks: {} });
  expect(Math.abs(Number(await shownValue(page, 'in')) - 12.1)).toBeLessThanOrEqual(0.5);
});

footageTest(
  'check 3: a filmed 0.50 s of flight reads within 0.5 in of 12.1 @full',
  'sim-jump-01.mp4',
  async ({ page, filmClip }) => {
    await filmClip();
    expect(Math.abs(Number(await shownValue(page, 'in')) - 12.1)).toBeLessThanOrEqual(0.5);
    await expect(shown(page, NOTICE)).toBeInViewport();
  },
);

footageTest(
  'a real jump is measured, saved, and still there after a reload @full',
  'jump-08.mp4',
  async ({ page, truth, filmClip }) => {
    await filmClip();
    const height = await shownValue(page, 'in');
    const flightSec = Math.max(...truth.jumps.map((jump) => jump.flightSec));
    // The label's own uncertainty, plus the 12 ms that the footage score allows.
    const slackSec = truth.uncertaintySec + 0.012;
    expect(Number(height)).toBeGreaterThanOrEqual(jumpHeightIn(flightSec - slackSec));
    await expect(shown(page, `${truth.jumps.length} jumps found`)).toBeVisible();
    expect(Number(height)).toBeLessThanOrEqual(jumpHeightIn(flightSec + slackSec));

    await save(page);
    await expectNothingStored(page);
    await page.reload();
    await page.getByRole('button', { name: new RegExp(`Vertical jump.*${height} in`) }).click();
    await expect(page.getByRole('button', { name: new RegExp(`^${height} in`) })).toContainText('Verified');
  },
);

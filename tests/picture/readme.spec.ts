// Every number in the picture is the app's own measurement of a painted athlete. Only the dates are set here.
import type { Page } from '@playwright/test';
import { COLORS } from '@/lib/theme';
import { expect, goBack, openTab, shown, test } from '../browser/support/app';
import { filmFile, openWithRealAnalyser } from '../browser/support/footageCamera';
import { save } from '../browser/support/record';
import { runSql } from '../browser/support/results';
import { BallScript, jugglingScript } from '../support/ballScript';
import { encodeClip } from '../support/encodeClip';
import { ballDrillPainting } from '../support/paintedBallDrill';
import { paintedClip, steadyTimes } from '../support/paintedClip';
import { inTurn, jump, jumpClip } from '../support/paintedJumper';

const DAY_MS = 86_400_000;
const SIZE = { width: 640, height: 360 };

const oneJump = (flightSec: number) => jumpClip([{ move: jump(1, flightSec) }]);
const twoJumps = (first: number, second: number) =>
  jumpClip([{ move: inTurn(jump(1, first), 2.7, jump(3.7, second)) }], steadyTimes(5.3, 30));
const dribbles = (count: number) =>
  paintedClip(ballDrillPainting(new BallScript(2).carry(1).dribble(count, 0.5, 0.7), 'basketball', SIZE));
const juggles = (touches: number) =>
  paintedClip(ballDrillPainting(jugglingScript([touches], 2), 'football', SIZE));

const ATTEMPTS = [
  { drill: 'vertical_jump', daysAgo: 27, clip: oneJump(0.52) },
  { drill: 'vertical_jump', daysAgo: 21, clip: oneJump(0.545) },
  { drill: 'vertical_jump', daysAgo: 16, clip: oneJump(0.535) },
  { drill: 'freestyle_dribble', daysAgo: 12, clip: dribbles(12) },
  { drill: 'juggles', daysAgo: 11, clip: juggles(9) },
  { drill: 'vertical_jump', daysAgo: 8, clip: oneJump(0.57) },
  { drill: 'juggles', daysAgo: 3, clip: juggles(7) },
  { drill: 'freestyle_dribble', daysAgo: 1, clip: dribbles(18) },
  { drill: 'vertical_jump', daysAgo: 0, clip: twoJumps(0.56, 0.585) },
] as const;

async function shoot(page: Page, text: string): Promise<string> {
  await expect(shown(page, text).first()).toBeVisible();
  // A chart is drawn some frames after its page.
  await page.waitForTimeout(3000);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

test('the README’s picture', async ({ page }, info) => {
  await openWithRealAnalyser(page);
  for (const { drill, daysAgo, clip } of ATTEMPTS) {
    await filmFile(page, await encodeClip(clip, info.outputPath('clip.mp4')), { drill, marks: {} });
    await save(page);
    const newest = 'recorded_at = (select max(recorded_at) from drill_results)';
    await runSql(
      page,
      `update drill_results set recorded_at = recorded_at - ${daysAgo * DAY_MS} where ${newest}`,
    );
  }
  await page.reload();

  const home = await shoot(page, 'Juggles');
  await page.getByRole('button', { name: 'Vertical jump' }).click();
  const history = await shoot(page, 'Personal best');
  await page.getByRole('button', { name: /^Latest/ }).click();
  const attempt = await shoot(page, '2 jumps found');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Record');
  const setup = await shoot(page, 'Set up');

  await page.goto('about:blank');
  await page.setContent(`<style>
    main { display: flex; gap: 12px; padding: 12px; width: max-content; background: ${COLORS.control} }
    img { width: 390px; border-radius: 14px }
  </style><main>${setup}${attempt}${home}${history}</main>`);
  await page.locator('main').screenshot({ path: 'docs/screens.png' });
});

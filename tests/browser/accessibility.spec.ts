import axe from 'axe-core';
import { expect, test } from './support/app';
import { tourEveryScreen } from './support/tour';

const MIN_TARGET = 44;

/** Waits for a paint and for fades to end. A spinner never does. */
async function settle() {
  await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
  const fades = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(fades.map((fade) => fade.finished));
}

async function seriousViolations(): Promise<string[]> {
  const { violations } = await (globalThis as any).axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function smallTargets(min: number): string[] {
  const roles = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll(`button, input, select, textarea, ${roles}`)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .map((control) => ({
      name: control.ariaLabel ?? control.textContent,
      box: control.getBoundingClientRect(),
    }))
    .filter(({ box }) => Math.min(box.width, box.height) < min)
    .map(({ name, box }) => `"${name}" is ${box.width} by ${box.height}`);
}

test.use({ viewport: { width: 360, height: 640 } });

test('every screen passes axe, with targets of 44 pt', async ({ page }) => {
  test.slow();
  const findings: string[] = [];
  await page.addInitScript(axe.source);
  await tourEveryScreen(page, async (screen) => {
    await page.evaluate(settle);
    const found = await page.evaluate(seriousViolations);
    const small = await page.evaluate(smallTargets, MIN_TARGET);
    findings.push(...[...found, ...small].map((finding) => `${screen}: ${finding}`));
  });
  expect(findings).toEqual([]);
});

// Redraws the app icon and the splash mark in src/assets. The pictures are committed; run this after a change.
import { chromium } from '@playwright/test';
import { COLORS } from '@/lib/theme';
import { chromiumPath, QUIET_CHROMIUM_ARGS } from './chromium';

const SIDE = 1024;

/** An athlete in mid-air, inside a viewfinder's corners. */
const MARK = `
  <path d="M-42 -24v-10a8 8 0 0 1 8 -8h10M42 -24v-10a8 8 0 0 0 -8 -8h-10M-42 24v10a8 8 0 0 0 8 8h10M42 24v10a8 8 0 0 1 -8 8h-10" stroke-width="4.5"/>
  <circle cx="9" cy="-24" r="6.5" fill="currentColor" stroke="none"/>
  <path d="M3 -11L-3 6L12 11L8 26M-3 6L-11 19L-23 24M3 -11L14 -3L24 -10M3 -11L-11 -13L-18 -3" stroke-width="6.5"/>`;

// Android crops an adaptive icon to its middle three fifths, so the bare mark leaves more room.
const PICTURES = [
  { name: 'icon', ground: COLORS.page, field: 132 },
  { name: 'mark', ground: 'none', field: 200 },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: QUIET_CHROMIUM_ARGS });
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const { name, ground, field } of PICTURES) {
    await page.setContent(`<svg viewBox="${-field / 2} ${-field / 2} ${field} ${field}"
      style="position: fixed; inset: 0; color: ${COLORS.lime}; background: ${ground}"
      fill="none" stroke="currentColor" stroke-linecap="round" stroke-linejoin="round">${MARK}</svg>`);
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();

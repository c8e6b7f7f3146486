// Needs Debian's webkit2gtk-driver, gstreamer1.0-libav and xvfb, and the footage. Run by `npm run test:webkit`.
import { afterAll, beforeAll, expect, it } from 'vitest';
import { prepareAnalysisAssets } from '../../scripts/analysis/assets';
import { chromiumHost, launchChromium, runTask } from '../../scripts/analysis/chromiumHost';
import { footage } from '../support/footage';
import { launchWebKit } from './webkitHost';

let chromium, webkit;

beforeAll(async () => {
  await prepareAnalysisAssets();
  [chromium, webkit] = await Promise.all([launchChromium(), launchWebKit()]);
});
afterAll(() => Promise.all([chromium.close(), webkit.close()]));

it.each([
  'jump-02.mp4',
  'sim-dash-01.mp4',
  'sim-shuttle-01.mp4',
  'shot-08.mp4',
  'sim-shoot-01.mp4',
  'dribble-06.mp4',
  'juggle-03.mp4',
])(
  'WebKit over the iOS transport reads %s as Chromium does',
  async (file) => {
    const { path, request } = footage(file);
    const { status, value, confidence } = (await runTask(chromiumHost(chromium, path), request)) as any;
    expect(status).toBe('ready');
    expect(await runTask(webkit.hostFor(path), request)).toMatchObject({ status, value, confidence });
  },
  600_000,
);

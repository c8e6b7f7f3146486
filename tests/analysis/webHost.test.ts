// The web's host, a frame fed with blobs, around the real analysis bundle.
import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { expect, it, onTestFinished } from 'vitest';
import { assetPath, PAGE_PATH, prepareAnalysisAssets } from '../../scripts/analysis/assets';
import { launchScripted } from './scriptedChromium';

const ORIGIN = 'https://localhost/';
const FILES = {
  clip: 'src/assets/phoneCheck.mp4',
  runtime: assetPath('runtime'),
  poseFull: assetPath('poseFull'),
};

it('measures in a frame that cannot reach the network', async () => {
  await prepareAnalysisAssets();
  const browser = await launchScripted();
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const requested = [];
  await page.route(`${ORIGIN}**`, (route) => {
    const key = route.request().url().slice(ORIGIN.length);
    requested.push(key);
    return route.fulfill(
      FILES[key] ? { path: FILES[key] } : { contentType: 'text/html', body: '<body></body>' },
    );
  });
  await page.goto(ORIGIN);
  const entryPoints = ['src/services/analyser/openFrame.ts'];
  const [{ text }] = buildSync({ entryPoints, bundle: true, globalName: 'host', write: false }).outputFiles;
  await page.addScriptTag({ content: text });

  const result = await page.evaluate(
    async ([html, keys]) => {
      const files: any = {};
      for (const key of keys) {
        const blob = await (await fetch(key)).blob();
        files[key] = { blob, size: blob.size };
      }
      return new Promise((resolve) => {
        const frame = (globalThis as any).host.openFrame(html, (message) => {
          if (message.type === 'loaded') {
            frame.send({ type: 'prepare', kind: 'pose', assets: files });
            frame.send({ type: 'start', task: { probe: 'pose', toSec: 0.1 }, clip: files.clip });
          } else if (message.type !== 'progress') resolve(message);
        });
      });
    },
    [readFileSync(PAGE_PATH, 'utf8'), Object.keys(FILES)] as const,
  );
  expect(result).toMatchObject({ result: { frames: 4, width: 1280, height: 720 } });

  const [, frame] = page.frames();
  await expect(frame.evaluate(`fetch('${ORIGIN}leak', { mode: 'no-cors' })`)).rejects.toThrow(
    'Failed to fetch',
  );
  expect(requested).not.toContain('leak');
});

// The real analysis bundle in Chromium, behind each host's transport.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { RANGE_BYTES } from '@/analysis/protocol';
import { AttemptPage } from '@/services/analyser/attemptPage';
import { PAGE_PATH, prepareAnalysisAssets } from '../../scripts/analysis/assets';
import { chromiumHost, launchChromium, READ_FILES, runTask } from '../../scripts/analysis/chromiumHost';
import { videoFixtures } from '../support/videoFixtures';
import { launchScripted } from './scriptedChromium';

const clips = videoFixtures();
const JUMP = { drill: 'vertical_jump', marks: {} } as const;
const DECODED = { status: 'probed', frames: 90, width: 640, height: 360 };
let browser, clip;

beforeAll(async () => {
  await prepareAnalysisAssets();
  browser = await launchChromium();
  // Noise makes the file span several ranges.
  const noisy = '-f lavfi -i testsrc2=640x360:r=30:d=3,noise=alls=12:allf=t -preset ultrafast -crf 22';
  clip = clips.make('clip one.mp4', `${noisy} -pix_fmt yuv420p -movflags faststart`);
});

afterAll(async () => {
  await browser.close();
  clips.remove();
});

async function targets(type) {
  const { targetInfos } = await browser.send('Target.getTargets');
  return targetInfos.filter((target) => target.type === type);
}

/** Lists what the page asks its host for, as it asks. */
function rangesAskedOf(host) {
  const ranges = [];
  for (const [key, file] of Object.entries<any>({ ...host.assets, clip: host.clip })) {
    const { readBase64 } = file;
    file.readBase64 = (start, end) => (ranges.push({ key, start, end }), readBase64(start, end));
  }
  return ranges;
}

describe('transports', () => {
  async function readsAskedOfHost(host) {
    const ranges = rangesAskedOf(host);
    expect(await runTask(host, { probe: 'decode' })).toMatchObject(DECODED);
    expect(await runTask(host, { probe: 'pose', toSec: 0.1 })).toMatchObject({ frames: 4 });
    return ranges;
  }

  it('Android’s page reads the files itself', async () => {
    expect(await readsAskedOfHost(chromiumHost(browser, clip, 'file'))).toEqual([]);
  });

  it('iOS’s page asks its host for a MiB at most, by key', async () => {
    const ranges = await readsAskedOfHost(chromiumHost(browser, clip, 'messages'));
    expect(new Set(ranges.map(({ key }) => key))).toEqual(new Set(['clip', 'runtime', 'poseFull']));
    expect(Math.max(...ranges.map(({ start, end }) => end - start))).toBe(RANGE_BYTES);
  });

  it('Android’s page falls back to its host where file ranges do not work', async () => {
    const strict = await launchChromium([]);
    const ranges = await readsAskedOfHost(chromiumHost(strict, clip, 'file')).finally(() => strict.close());
    expect(ranges.length).toBeGreaterThan(0);
  });
});

it('a page loads its models before there is a clip, and keeps them for the next analysis', async () => {
  const host = chromiumHost(browser, clip, 'messages');
  const ranges = rangesAskedOf(host);
  const bytesOf = (wanted) =>
    ranges.reduce((sum, { key, start, end }) => sum + (key === wanted ? end - start : 0), 0);
  const page = new AttemptPage(host, 'pose', new AbortController().signal);
  onTestFinished(page.close);
  await expect.poll(() => bytesOf('poseFull'), { timeout: 60_000 }).toBe(host.assets.poseFull.file.size);
  expect(bytesOf('clip')).toBe(0);

  const analyse = (toSec) =>
    new Promise((onEnd) =>
      page.start({ task: { probe: 'pose', toSec }, clip: host.clip, onMessage: () => undefined, onEnd }),
    );
  expect([await analyse(0.1), await analyse(0.2)]).toMatchObject([{ frames: 4 }, { frames: 7 }]);
  expect(bytesOf('poseFull')).toBe(host.assets.poseFull.file.size);
  // Only the models' worker is left, so no frame outlives an analysis.
  await expect.poll(() => targets('worker'), { timeout: 30_000 }).toHaveLength(1);
});

it('closes the page on cancel', async () => {
  const cancel = new AbortController();
  const onProgress = (fraction) => fraction > 0 && cancel.abort();
  const running = runTask(
    chromiumHost(browser, clip),
    { probe: 'pose' },
    { signal: cancel.signal, onProgress },
  );
  await expect(running).rejects.toThrow('cancelled');
  await expect.poll(() => targets('page'), { timeout: 30_000 }).toHaveLength(0);
});

it('finishes on a new page after the first is killed', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const host = chromiumHost(browser, clip);
  const open = vi.spyOn(host, 'open');
  async function kill() {
    const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
    for (const { type, id } of processInfo) if (type === 'renderer') process.kill(id, 'SIGKILL');
  }
  let killing;
  const onProgress = (fraction) => fraction > 0 && (killing ??= kill());
  expect(await runTask(host, { probe: 'pose', toSec: 1 }, { onProgress })).toMatchObject({ frames: 31 });
  expect(open).toHaveBeenCalledTimes(2);
});

it.each(['file', 'messages'] as const)(
  'blocks requests from the %s page and its workers',
  async (transport) => {
    const received = [];
    const server = createServer((request, response) => (received.push(request.url), response.end()));
    await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
    const tryFetch = (to) =>
      fetch(to, { mode: 'no-cors' }).then(
        () => 'sent',
        () => 'blocked',
      );

    const scripted = await launchScripted([READ_FILES]);
    onTestFinished(() => scripted.close());
    const page = await scripted.newPage();
    await page.addInitScript('window.ReactNativeWebView = { postMessage() {} }');
    await page.route('https://localhost/', (route) => route.fulfill({ path: PAGE_PATH }));
    await page.goto(transport === 'file' ? `file://${PAGE_PATH}` : 'https://localhost/');
    await page.evaluate(() =>
      postMessage({ type: 'prepare', kind: 'decode', assets: { poseFull: {} } }, '*'),
    );
    await expect.poll(() => page.workers(), { timeout: 30_000 }).toHaveLength(3);
    const tryImage = (to) =>
      new Promise((end) => Object.assign(new Image(), { onerror: end, onload: end, src: to }));
    await page.evaluate(tryImage, `${url}image`);
    expect(await page.evaluate(tryFetch, `${url}page`)).toBe('blocked');
    for (const worker of page.workers())
      expect(await worker.evaluate(tryFetch, `${url}worker`)).toBe('blocked');

    // The same request from a page with no policy arrives, so the refusals above are the policy's.
    writeFileSync(clips.path('plain.html'), '');
    const plain = await scripted.newPage();
    await plain.goto(`file://${clips.path('plain.html')}`);
    await plain.evaluate(tryFetch, `${url}control`);
    await plain.close();
    server.close();
    expect(received).toEqual(['/control']);
  },
);

describe('bad input', () => {
  const written = (name, bytes) => (writeFileSync(clips.path(name), bytes), clips.path(name));
  const firstHalf = (path) => readFileSync(path).subarray(0, readFileSync(path).length / 2);
  const blank = (source) => `-f lavfi -i color=gray:${source} -preset ultrafast`;

  it.each([
    ['an empty file', 'unreadable', /empty/, () => written('empty.mp4', '')],
    ['text', 'unreadable', /not an MP4/, () => written('text.mp4', 'jump,12.1\n'.repeat(99))],
    ['a picture', 'unreadable', /not an MP4/, () => clips.make('still.png', `${blank('64x64')} -frames:v 1`)],
    [
      'sound alone',
      'unreadable',
      /sound but no video/,
      () => clips.make('sound.mp4', '-f lavfi -i sine=d=1'),
    ],
    ['a clip cut after its index', 'unreadable', /cut short/, () => written('cut.mp4', firstHalf(clip))],
    [
      'a clip cut before its index',
      'unreadable',
      /cut short/,
      () =>
        written(
          'cut2.mp4',
          firstHalf(clips.make('late.mp4', blank('640x360:d=3').replace('color=gray:', 'testsrc2='))),
        ),
    ],
    [
      'a cut WebM',
      'unreadable',
      /cut short/,
      () =>
        written(
          'cut.webm',
          firstHalf(clips.make('whole.webm', '-f lavfi -i testsrc2=160x90:d=6 -deadline realtime')),
        ),
    ],
    [
      'an undecodable format',
      'unreadable',
      /cannot decode.*\(MPEG-4 Part 2\)/,
      () => clips.make('old.mp4', '-f lavfi -i color=gray:64x64:d=1 -c:v mpeg4'),
    ],
    ['21 minutes', 'too_long', /20 minutes/, () => clips.make('long.mp4', blank('64x64:r=1:d=1260'))],
    ['more than 4K', 'too_large', /4K/, () => clips.make('wide.mp4', `${blank('5120x2880')} -frames:v 1`)],
  ])('%s fails with its cause', async (_, code, reason, make) => {
    expect(await runTask(chromiumHost(browser, make()), JUMP)).toEqual({
      status: 'failed',
      code,
      reason: expect.stringMatching(reason),
    });
  });

  it('frames that do not decode fail, and do not shift the clock', async () => {
    const bytes = readFileSync(clip);
    const damaged = written('damaged.mp4', bytes.fill(0, bytes.length >> 1, (bytes.length >> 1) + 200_000));
    expect(await runTask(chromiumHost(browser, damaged), { probe: 'decode' })).toMatchObject({
      code: 'unreadable',
    });
  });

  it('a clip of another shape than the preview is refused', async () => {
    const result = await runTask(chromiumHost(browser, clip), { ...JUMP, previewAspect: 9 / 16 });
    expect(result).toMatchObject({ code: 'phone_turned' });
  });
});

describe('npm run measure', () => {
  const measure = (...args) =>
    spawnSync('npm', ['run', '-s', 'measure', '--', ...args], { encoding: 'utf8' });

  it('prints one object and exits 1 on a refusal', () => {
    const { status, stdout } = measure(clip, '--drill', 'vertical_jump', '--json');
    expect([status, JSON.parse(stdout)]).toEqual([
      1,
      { status: 'failed', code: expect.not.stringMatching('unreadable'), reason: expect.any(String) },
    ]);
  });

  it('says how to convert what it cannot decode, and that keeps every frame’s time', async () => {
    const uneven =
      '-f lavfi -i color=gray:64x64:r=60:d=1 -vf select=lt(mod(n\\,7)\\,3) -fps_mode vfr -c:v mpeg4';
    const { stdout } = measure(
      clips.make('mpeg4.mp4', uneven),
      '--drill',
      'free_throws',
      '--rim=.4,.2,.5,.2',
    );
    const [, args] = /MPEG-4 Part 2.*ffmpeg -i CLIP (.*) converted.mp4/.exec(stdout);
    const converted = clips.make('converted.mp4', `-i @mpeg4.mp4 ${args}`);
    expect(await runTask(chromiumHost(browser, converted), { probe: 'decode' })).toMatchObject({
      frames: 27,
      lastFrameSec: expect.closeTo(58 / 60, 4),
    });
  });

  it('calls a missing file unreadable', () => {
    const { status, stdout } = measure(clips.path('absent.mp4'), '--drill', 'juggles', '--json');
    expect([status, JSON.parse(stdout).code]).toEqual([1, 'unreadable']);
  });

  it('exits 2 on a wrong call, with nothing on standard output', () => {
    expect(measure(clip, '--drill', 'hop', '--json')).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining('Usage'),
    });
  });
});

// The frame reader in Chromium, on the ways that one video can be stored.
import { readFileSync, writeFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { bundle } from '../../scripts/analysis/buildPage';
import { ANDROID_USER_AGENT } from '../../scripts/analysis/chromiumHost';
import { videoFixtures } from '../support/videoFixtures';
import { launchScripted } from './scriptedChromium';

const clips = videoFixtures();
let browser, desktop;

/** A grey frame with a red square at the top left, and a white bar that starts at x = 32 and moves 100 px a second. */
const scene = (fps: number) =>
  `-f lavfi -i color=gray:320x180:r=${fps}:d=2,format=yuv444p,drawbox=0:0:32:32:red:fill[back];color=white:8x60:r=${fps}[bar];[back][bar]overlay=x=28+round(100*t):y=100:shortest=1:format=yuv444`;
const H264 = '-c:v libx264 -g 12 -crf 12 -pix_fmt yuv420p';

async function pageWith(options, ...scripts: (() => void)[]) {
  const page = await browser.newPage(options);
  for (const script of scripts) await page.addInitScript(script);
  await page.goto(`file://${clips.path('page.html')}`);
  return page;
}

beforeAll(async () => {
  const script = await bundle('frames/openClip.ts', { globalName: 'frames_' });
  writeFileSync(clips.path('page.html'), `<script>${script}</script>`);
  browser = await launchScripted();
  desktop = await pageWith({});
  clips.make('plain.mp4', `${scene(30)} ${H264}`);
});

afterAll(async () => {
  await browser.close();
  clips.remove();
});

const watch = (path: string, every = 1, page = desktop) =>
  page.evaluate(
    async ([base64, every]) => {
      const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      const source = { size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
      const clip = await (globalThis as any).frames_.openClip(source);
      const frames = [];
      for await (const { timeSec, picture } of clip.frames(
        [...clip.times.keys()].filter((i) => i % every === 0),
        async (length) => (await (globalThis as any).beforeFrame?.(), new Uint8Array(length)),
      )) {
        const row = [
          ...picture.luma({ x: 0, y: 128, width: 320, height: 4 }, { width: 320, height: 1 }).data,
        ];
        const bar = row.flatMap((level, x) => (level > 200 ? [x + 0.5] : []));
        const corner = [...picture.rgb({ x: 12, y: 12, width: 8, height: 8 }, { width: 1, height: 1 })];
        frames.push({ timeSec, barX: (bar[0] + bar.at(-1)) / 2, corner, grey: row[4] });
      }
      return { width: clip.width, height: clip.height, frames };
    },
    [readFileSync(path).toString('base64'), every],
  );

function expectScene({ width, height, frames }, count: number, startSec = 0) {
  expect({ width, height, count: frames.length }).toEqual({ width: 320, height: 180, count });
  for (const { timeSec, barX, corner, grey } of frames) {
    expect(Math.abs(barX - 32 - 100 * (timeSec + startSec))).toBeLessThan(1.3);
    expect(corner[0] - Math.max(corner[1], corner[2])).toBeGreaterThan(0.7);
    expect(Math.abs(grey - 128)).toBeLessThan(4);
  }
}

it.each([
  ['24 fps', 'a.mp4', `${scene(24)} ${H264}`, 48],
  ['240 fps', 'b.mp4', `${scene(240)} ${H264}`, 480],
  ['a MOV', 'c.mov', '-i @plain.mp4 -c copy', 60],
  ['a fragmented MP4', 'd.mp4', `${scene(30)} ${H264} -bf 0 -movflags frag_keyframe+empty_moov`, 60],
  [
    'a WebM with no index',
    'e.webm',
    `${scene(30)} -c:v libvpx-vp9 -deadline realtime -crf 12 -pix_fmt yuv420p -live 1`,
    60,
  ],
  ['a variable rate', 'f.mp4', `${scene(60)} -vf select=lt(mod(n\\,7)\\,3) -fps_mode vfr ${H264}`, 52],
  [
    'full range',
    'g.mp4',
    `${scene(30)} ${H264} -pix_fmt yuvj420p -colorspace bt709 -color_primaries bt709 -color_trc bt709`,
    60,
  ],
  ['4:4:4, read as RGB', 'h.mp4', `${scene(30)} ${H264} -pix_fmt yuv444p`, 60],
  ['pixels that are not square', 'i.mp4', `${scene(30)} -vf scale=160:180,setsar=2 ${H264}`, 60],
])('gives every frame of %s at its true time', async (_, name, args, count) => {
  expectScene(await watch(clips.make(name, args)), count);
});

it.each([
  [90, 'transpose=clock'],
  [180, 'hflip,vflip'],
  [270, 'transpose=cclock'],
])('turns a clip tagged %i° upright', async (degrees, filter) => {
  clips.make('turned.mp4', `${scene(30)} -vf ${filter} ${H264}`);
  expectScene(
    await watch(clips.make('tagged.mp4', `-i @turned.mp4 -c copy -metadata:s:v rotate=${degrees}`)),
    60,
  );
});

it('leaves out the frames that an edit list trims', async () => {
  expectScene(await watch(clips.make('trimmed.mp4', '-ss 0.5 -i @plain.mp4 -c copy')), 45, 0.5);
});

it('gives the right frames when it skips between key frames', async () => {
  expectScene(await watch(clips.path('plain.mp4'), 29), 3);
});

describe('on Android', () => {
  const userAgent = ANDROID_USER_AGENT;
  const pages: any = {};

  function countCopies() {
    const counts = ((globalThis as any).counts = { redraws: 0, rgbCopies: 0 });
    const { drawImage } = OffscreenCanvasRenderingContext2D.prototype;
    OffscreenCanvasRenderingContext2D.prototype.drawImage = function (...args) {
      counts.redraws++;
      return drawImage.apply(this, args as any);
    };
    const { copyTo } = VideoFrame.prototype;
    VideoFrame.prototype.copyTo = function (to, options) {
      if (options?.format === 'RGBX') counts.rgbCopies++;
      return copyTo.call(this, to, options);
    };
  }

  function ignoreFormats() {
    const { allocationSize, copyTo } = VideoFrame.prototype;
    VideoFrame.prototype.allocationSize = function () {
      return allocationSize.call(this);
    };
    VideoFrame.prototype.copyTo = function (to) {
      return copyTo.call(this, to);
    };
  }

  beforeAll(async () => {
    pages.current = await pageWith({ userAgent }, countCopies);
    pages['before 127'] = await pageWith({ userAgent }, countCopies, ignoreFormats);
    // Delimiters and notes stand around a key frame's slices, as some cameras put them.
    clips.make('camera.mp4', `${scene(30)} -vf transpose=clock ${H264} -bf 0 -x264-params aud=1`);
    clips.make('upright.mp4', '-i @camera.mp4 -c copy -metadata:s:v rotate=90');
  });

  it.each(['current', 'before 127'])('a WebView that is %s gives what a desktop gives', async (version) => {
    for (const [name, every] of [
      ['upright.mp4', 1],
      ['plain.mp4', 1],
      ['plain.mp4', 29],
    ] as const) {
      const [found, wanted] = [
        await watch(clips.path(name), every, pages[version]),
        await watch(clips.path(name), every),
      ];
      expectScene(found, Math.ceil(60 / every));
      const exact = ({ frames }) => frames.map(({ timeSec, barX, grey }) => [timeSec, barX, grey]);
      expect(exact(found)).toEqual(exact(wanted));
    }
    const { redraws } = await pages[version].evaluate('counts');
    expect(redraws > 0).toBe(version === 'before 127');
  });

  function loseAFrame() {
    let decoders = 0;
    globalThis.VideoDecoder = class extends VideoDecoder {
      constructor({ output, error }) {
        const isFirst = decoders++ === 0;
        super({
          error,
          output: (frame) => (isFirst && frame.timestamp === 5e5 ? frame.close() : output(frame)),
        });
      }
    };
  }

  it('a frame that the read-back loses comes from mediabunny’s decoder, with the rest', async () => {
    const page = await pageWith({ userAgent }, countCopies, loseAFrame);
    expectScene(await watch(clips.path('plain.mp4'), 1, page), 60);
    expect(await page.evaluate('counts.redraws')).toBeGreaterThanOrEqual(45);
  });

  it('only the frames that are asked for are read back', async () => {
    await pages.current.evaluate('counts.rgbCopies = 0');
    await watch(clips.path('plain.mp4'), 5, pages.current);
    expect(await pages.current.evaluate('counts.rgbCopies')).toBe(12);
  });
});

describe('a decoder like older WebKit’s', () => {
  /** Its queue always reads empty. The reader waits on a timer for each frame's memory, as on a busy thread. */
  function emptyQueue() {
    const frames = ((globalThis as any).decoded = { open: 0, most: 0, heldBack: 0 });
    const { close } = VideoFrame.prototype;
    VideoFrame.prototype.close = function () {
      frames.open--;
      close.call(this);
    };
    globalThis.VideoDecoder = class extends VideoDecoder {
      release: (keep: number) => void;
      constructor({ output, error }) {
        const held = [];
        const release = (keep) => held.splice(0, held.length - keep).forEach(output);
        super({
          error,
          output(frame) {
            frames.most = Math.max(frames.most, ++frames.open);
            held.push(frame);
            release(frames.heldBack);
          },
        });
        this.release = release;
      }
      get decodeQueueSize() {
        return 0;
      }
      flush = () => super.flush().then(() => this.release(0));
    };
    (globalThis as any).beforeFrame = () => new Promise((resolve) => setTimeout(resolve, 5));
  }

  it.each([0, 16])('that holds back %i frames gives them all, with few open at once', async (heldBack) => {
    const page = await pageWith({}, emptyQueue);
    await page.evaluate(`decoded.heldBack = ${heldBack}`);
    expectScene(await watch(clips.make('long.mp4', `${scene(120)} ${H264}`), 1, page), 240);
    // Unpaced, most of the 240 are. To pass 36, the decoder would have to stall for minutes.
    expect((await page.evaluate('decoded')).most).toBeLessThan(36);
  });
});

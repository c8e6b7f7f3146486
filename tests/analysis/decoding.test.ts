// The frame reader in Chromium, on the ways that one video can be stored.
import { readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { videoFixtures } from '../support/videoFixtures';
import { launchScripted } from './scriptedChromium';

const clips = videoFixtures();
let browser, page;

/** A grey frame with a red square at the top left, and a white bar that starts at x = 32 and moves 100 px a second. */
const scene = (fps: number) =>
  `-f lavfi -i color=gray:320x180:r=${fps}:d=2,format=yuv444p,drawbox=0:0:32:32:red:fill[back];color=white:8x60:r=${fps}[bar];[back][bar]overlay=x=28+round(100*t):y=100:shortest=1:format=yuv444`;
const H264 = '-c:v libx264 -g 12 -crf 12 -pix_fmt yuv420p';

beforeAll(async () => {
  const [{ text }] = buildSync({
    entryPoints: ['src/analysis/frames/openClip.ts'],
    bundle: true,
    globalName: 'frames_',
    write: false,
  }).outputFiles;
  writeFileSync(clips.path('page.html'), `<script>${text}</script>`);
  browser = await launchScripted();
  page = await browser.newPage();
  await page.goto(`file://${clips.path('page.html')}`);
  clips.make('plain.mp4', `${scene(30)} ${H264}`);
});

afterAll(async () => {
  await browser.close();
  clips.remove();
});

const watch = (path: string, every = 1) =>
  page.evaluate(
    async ([base64, every]) => {
      const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      const source = { size: bytes.length, read: async (start, end) => bytes.slice(start, end) };
      const clip = await (globalThis as any).frames_.openClip(source);
      const frames = [];
      for await (const { timeSec, picture } of clip.frames(
        [...clip.times.keys()].filter((i) => i % every === 0),
        async (length) => new Uint8Array(length),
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

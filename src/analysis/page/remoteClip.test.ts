import { expect, it, onTestFinished } from 'vitest';
import { paintedClip, steadyTimes } from '../../../tests/support/paintedClip';
import { YuvPicture } from '../frames/picture';
import { wholeFrame } from '../frames/select';
import { Refusal } from '../refusal';
import { Recent } from '../vision/recent';
import { remoteClip, serveClip } from './remoteClip';

const size = { width: 4, height: 4 };
const times = steadyTimes(10, 10);
const everyFrame = [...times.keys()];

/** Each frame's grey level is its index. */
async function served(damagedFrom = Infinity) {
  const decoder = { frames: 0, openPasses: 0 };
  const fresh = { buffers: 0 };
  const source = paintedClip({
    ...size,
    times,
    paint(canvas, timeSec) {
      const index = Math.round(timeSec * 10);
      if (index >= damagedFrom) throw new Refusal('unreadable', 'Damaged.');
      decoder.frames++;
      canvas.fill(() => [index, index, index]);
    },
  });
  async function* frames(indices, memory) {
    decoder.openPasses++;
    try {
      for await (const frame of source.frames(indices)) {
        const painted = (frame.picture as YuvPicture).frame;
        const bytes = await memory(painted.bytes.length);
        if (bytes.at(-1) === 0) fresh.buffers++;
        bytes.set(painted.bytes);
        yield { ...frame, picture: new YuvPicture({ ...painted, bytes }) };
      }
    } finally {
      decoder.openPasses--;
    }
  }
  const { port1, port2 } = new MessageChannel();
  onTestFinished(() => port1.close());
  serveClip({ ...source, frames } as any, port1);
  return { decoder, fresh, clip: await remoteClip(port2) };
}

async function levels(clip, indices, stopAt = Infinity) {
  const seen = [];
  for await (const { index, picture } of clip.frames(indices)) {
    seen.push(picture.luma(wholeFrame(size), size).data[0]);
    if (index === stopAt) break;
  }
  return seen;
}

it.each([0, 1, 11, 12, 13, 100])('carries a pass of %i frames whole, and ends it', async (count) => {
  const { clip, decoder } = await served();
  expect(await levels(clip, everyFrame.slice(0, count))).toEqual(everyFrame.slice(0, count));
  await expect.poll(() => decoder).toEqual({ frames: count, openPasses: 0 });
});

it('decodes only a little way ahead, and stops when the reader does', async () => {
  const { clip, decoder } = await served();
  await levels(clip, everyFrame, 5);
  await expect.poll(() => decoder).toEqual({ frames: 18, openPasses: 0 });
});

it('reports damage only to a reader that reaches it', async () => {
  const { clip } = await served(8);
  expect(await levels(clip, everyFrame, 7)).toHaveLength(8);
  await expect(levels(clip, everyFrame)).rejects.toMatchObject({ code: 'unreadable', message: 'Damaged.' });
});

it.each([
  [0.4, 12],
  [3, 37],
])('lets a reader keep %i s of frames whole, in the memory of %i', async (keptSec, buffers) => {
  const { clip, fresh } = await served();
  const recent = new Recent<any>(keptSec + 0.05);
  for await (const { timeSec, picture } of clip.frames(everyFrame)) {
    recent.add(timeSec, (spare) => ({ timeSec, picture: picture.copy(spare?.picture) }));
    for (const kept of recent.kept)
      expect(kept.picture.luma(wholeFrame(size), size).data[0]).toBe(Math.round(10 * kept.timeSec));
  }
  expect(fresh.buffers).toBe(buffers);
});

it('gives a second copy of a frame memory of its own', async () => {
  const { clip } = await served();
  const copies = [];
  for await (const { picture } of clip.frames([7])) copies.push(picture.copy(), picture.copy());
  for await (const { picture } of clip.frames([9])) picture.copy(copies[0]);
  expect(copies[1].luma(wholeFrame(size), size).data[0]).toBe(7);
  expect(copies[1].frame.bytes).not.toBe(copies[0].frame.bytes);
});

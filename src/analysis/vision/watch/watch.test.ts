import { max, range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type Canvas, paintedClip, steadyTimes } from '../../../../tests/support/paintedClip';
import type { Point } from '../../contract';
import type { Box } from '../../frames/types';
import { distance } from '../../maths/geometry';
import { spanAround } from '../../maths/series';
import { Refusal } from '../../refusal';
import { Watch } from '.';

const SIZE = { width: 256, height: 144 };
const CORNER = { x: 150, y: 20, width: 40, height: 30 };
const random = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
const BLOCKS = range(260).map((i) => ({
  box: {
    x: 420 * random(i) - 80,
    y: 220 * random(i + 500) - 40,
    width: 6 + 20 * random(i + 900),
    height: 6 + 14 * random(i + 1300),
  },
  level: 30 + 170 * random(i + 1700),
}));

interface Filming {
  sec?: number;
  times?: number[];
  shift?: (timeSec: number) => Point;
  gain?: (timeSec: number) => number;
  /** The moment that a frame really shows. */
  shows?: (timeSec: number) => number;
  walkerX?: (timeSec: number) => number;
  then?: (canvas: Canvas, timeSec: number) => void;
  focus?: Box;
  blank?: boolean;
}

async function watched({ sec = 2, times = steadyTimes(sec, 30), focus, blank, then, ...filming }: Filming) {
  const {
    shift = () => ({ x: 0, y: 0 }),
    gain = () => 1,
    shows = (t) => t,
    walkerX = (t) => 40 + 45 * t,
  } = filming;
  const clip = paintedClip({
    ...SIZE,
    times,
    background: (canvas) => canvas.fill(() => [100, 110, 100]),
    paint(canvas, timeSec) {
      const by = shift(timeSec);
      for (const { box, level } of blank ? [] : BLOCKS) {
        canvas.rectangle({ ...box, x: box.x + by.x, y: box.y + by.y }, [level, level, 0.8 * level]);
      }
      const x = walkerX(shows(timeSec)) + by.x;
      canvas.capsule({ x, y: 70 + by.y }, { x, y: 125 + by.y }, 9, [200, 200, 200]);
      then?.(canvas, timeSec);
      const factor = gain(timeSec);
      if (factor !== 1) canvas.pixels.forEach((level, i) => (canvas.pixels[i] = level * factor));
    },
  });
  const watch = new Watch(clip, () => undefined);
  watch.focus = focus;
  const corners: Uint8Array[] = [];
  for await (const { picture } of watch.frames(60))
    corners.push(picture.luma(CORNER, { width: 20, height: 15 }).data);
  const differences = corners.map(
    (corner) =>
      corner.reduce((total, level, i) => total + Math.abs(level - corners[0][i]), 0) / corner.length,
  );
  return { watch, log: watch.log, corners, worstDifference: max(differences) };
}

const between = (timeSec: number, fromSec: number, toSec: number) => timeSec > fromSec && timeSec < toSec;
const near = (sec: number) => expect.closeTo(sec, 1);
const cover = (box: Box, fromSec: number, toSec: number) => (canvas: Canvas, timeSec: number) =>
  between(timeSec, fromSec, toSec) ? canvas.rectangle(box, [40, 45, 60]) : undefined;

describe('a steady, clear clip', () => {
  it.each([false, true])('is left exactly as it is (blank wall: %s)', async (blank) => {
    const { log, worstDifference } = await watched({ blank });
    expect(log.travelDuring({ fromSec: 0, toSec: 2 })).toBe(0);
    expect(worstDifference).toBe(0);
    expect(log.troubles()).toEqual([]);
    expect(log.withoutRepeats(log.frames)).toHaveLength(60);
  });
});

describe('exposure', () => {
  it.each([
    ['flicker', (t: number) => 1 + 0.07 * Math.sin(20 * Math.PI * t)],
    ['a step', (t: number) => (t < 0.5 ? 1 : 0.55)],
  ])('is evened out through %s', async (_, gain) => {
    const { log, worstDifference } = await watched({ sec: 1, gain });
    expect(worstDifference).toBeLessThan(2);
    expect(log.troubles()).toEqual([]);
  });

  it('brightens a dim clip, and calls only a very dim one dark', async () => {
    const [dim, dark] = [
      await watched({ sec: 0.3, gain: () => 0.5 }),
      await watched({ sec: 0.3, gain: () => 0.2 }),
    ];
    expect(dim.log.frames[0].correction.gain).toBeGreaterThan(1.6);
    expect(dim.log.troubles()).toEqual([]);
    expect(dark.log.troubles()).toMatchObject([{ kind: 'dark' }]);
  });
});

describe('the camera', () => {
  it('is followed through any knock, and the knock is reported', async () => {
    const knocks = fc.record({
      x: fc.integer({ min: 5, max: 45 }),
      y: fc.integer({ min: -15, max: 15 }),
      side: fc.constantFrom(-1, 1),
    });
    const holds = fc.asyncProperty(knocks, async ({ x, y, side }) => {
      const to = { x: side * (x + 0.4), y };
      const { log } = await watched({ sec: 0.5, shift: (t) => (t < 0.21 ? { x: 0, y: 0 } : to) });
      expect(distance(log.frames.at(-1).correction.shift, to)).toBeLessThan(0.3);
      expect(log.troubles()).toMatchObject([{ kind: 'shaken' }]);
    });
    await fc.assert(holds, { seed: 1, numRuns: 8 });
  });

  it('is steadied through a tremor, which is no trouble', async () => {
    const shift = (t: number) => ({ x: 0.6 * Math.sin(40 * t), y: 0.5 * Math.sin(55 * t) });
    const { log } = await watched({ sec: 1, shift });
    expect(
      max(log.frames, ({ timeSec, correction }) => distance(correction.shift, shift(timeSec))),
    ).toBeLessThan(0.2);
    expect(log.troubles()).toEqual([]);
  });

  it('has moved when its view never comes back', async () => {
    const { log } = await watched({ sec: 3.6, then: cover({ x: 0, y: 0, ...SIZE }, 2.8, 9) });
    expect(log.troubles()).toMatchObject([{ kind: 'moved', fromSec: near(2.83) }]);
  });

  it('has moved when it is knocked further than it can be followed', async () => {
    const { log } = await watched({ sec: 3.2, shift: (t) => ({ x: t < 2.7 ? 80 : -80, y: 0 }) });
    expect(log.troubles()).toMatchObject([{ kind: 'moved', fromSec: near(2.7) }]);
  });

  it('gives a stretch again as it was corrected', async () => {
    const { watch, corners } = await watched({
      sec: 0.5,
      shift: (t) => ({ x: 10 * t, y: 0 }),
      gain: (t) => 1 - t / 2,
    });
    const again = [];
    for await (const { picture } of watch.revisit([9, 10]))
      again.push(picture.luma(CORNER, { width: 20, height: 15 }).data);
    expect(again).toEqual(corners.slice(9, 11));
  });
});

describe('a blocked view', () => {
  it('lasts until the scene is seen again, even if the phone was knocked meanwhile', async () => {
    const shift = (t: number) => ({ x: t < 1 ? 0 : 20, y: 0 });
    const { log } = await watched({ sec: 3, shift, then: cover({ x: 0, y: 0, ...SIZE }, 0.5, 1.5) });
    const [blocked] = log.troubles();
    expect(blocked).toMatchObject({ kind: 'blocked', fromSec: near(0.53) });
    expect(blocked.toSec).toBeLessThan(1.75);
    expect(log.frames.at(-1).correction.shift.x).toBeCloseTo(20, 0);
  });

  it('is judged where the drill looks', async () => {
    const then = cover({ x: 130, y: 0, width: 80, height: 70 }, 0.3, 0.8);
    expect((await watched({ sec: 1, then })).log.troubles()).toEqual([]);
    expect((await watched({ sec: 1, then, focus: CORNER })).log.troubles()).toMatchObject([
      { kind: 'blocked' },
    ]);
  });
});

it('notices lost focus', async () => {
  function blur({ pixels, size }: Canvas) {
    for (const step of [4, 4 * size.width]) {
      for (let pass = 0; pass < 16; pass++) {
        for (let i = 0; i + step < pixels.length; i++) {
          const [at, by] = pass % 2 ? [i, step] : [pixels.length - 1 - i, -step];
          pixels[at] = (pixels[at] + pixels[at + by] + (pass % 2)) >> 1;
        }
      }
    }
  }
  const { log } = await watched({ sec: 0.7, then: (canvas, t) => between(t, 0.21, 0.45) && blur(canvas) });
  expect(log.troubles()).toMatchObject([{ kind: 'unfocused', fromSec: near(0.23), toSec: near(0.43) }]);
});

describe('frames that repeat or are missing', () => {
  const frozen = (t: number) => (between(t, 0.5, 0.81) ? 0.5 : t);
  const setsOff = (atSec: number) => (t: number) => 40 + 60 * Math.max(0, t - atSec) ** 2;

  it('drops the doubles of a 60 fps file that holds 30, with no stall', async () => {
    const { log } = await watched({
      times: steadyTimes(1, 60),
      shows: (t) => Math.floor(30 * t + 0.01) / 30,
    });
    const middle = log.withoutRepeats(log.frames).filter(({ timeSec }) => between(timeSec, 0.19, 0.79));
    expect(middle.map(({ timeSec }) => Math.round(60 * timeSec))).toEqual(range(12, 48, 2));
    expect(log.troubles()).toEqual([]);
  });

  it.each([
    ['frozen', { sec: 1.2, shows: frozen }],
    ['missing', { times: steadyTimes(1.2, 30).filter((t) => frozen(t) === t) }],
  ])('reports %s frames as a stall', async (_, filming) => {
    const { log } = await watched(filming);
    expect(log.troubles()).toMatchObject([{ kind: 'stalled', fromSec: near(0.5), toSec: near(0.83) }]);
    expect(log.gapAround(0.6)).toBeCloseTo(1 / 3);
  });

  it('tells a freeze that hides a start from a start', async () => {
    expect((await watched({ sec: 1.2, walkerX: setsOff(0.55) })).log.troubles()).toEqual([]);
    const { log } = await watched({ sec: 1.2, walkerX: setsOff(0.55), shows: frozen });
    expect(log.troubles(spanAround(0.55, 0.01))).toMatchObject([{ kind: 'stalled' }]);
  });

  it('does not take a frame dropped just after a start for a freeze', async () => {
    const times = steadyTimes(1.2, 30).filter((_, index) => index !== 17);
    expect(
      (await watched({ times, walkerX: (t) => 40 + 45 * Math.max(0, t - 0.53) })).log.troubles(),
    ).toEqual([]);
  });

  it('counts a stall only against the moments that it touches, and names it', async () => {
    const { log } = await watched({ sec: 1.2, shows: frozen });
    const own = new Refusal('no_still_start', 'Hold still.');
    expect(log.evidenceAt([spanAround(0.2, 0.1)])).toEqual([]);
    expect(log.blame(own, [spanAround(0.2, 0.1)])).toBe(own);
    expect(log.evidenceAt([spanAround(0.6, 0.1)])).toMatchObject([
      { confidence: 'low', finding: expect.stringContaining('stalled') },
    ]);
    expect(log.blame(own).code).toBe('camera_stalled');
  });
});

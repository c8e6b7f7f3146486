import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Canvas } from '../../../tests/support/paintedClip';
import { upright } from './channel';
import { YuvPicture } from './picture';
import { frameIndices, wholeFrame } from './select';
import { yuvChannels } from './yuvLayout';

describe('turning a channel upright', () => {
  const stored = { width: 3, height: 2, offset: 0, xStep: 1, yStep: 3 };
  const read = ({ width, height, offset, xStep, yStep }) =>
    Array.from({ length: height }, (_, y) =>
      Array.from({ length: width }, (_, x) => offset + x * xStep + y * yStep).join(''),
    ).join(' ');

  it.each([
    [0, false, '012 345'],
    [90, false, '30 41 52'],
    [180, false, '543 210'],
    [270, false, '25 14 03'],
    [0, true, '210 543'],
    [90, true, '03 14 25'],
  ])('rotation %i, flip %s', (rotation, flip, rows) => {
    expect(read(upright(stored, { rotation, flip }))).toBe(rows);
  });
});

describe('a picture', () => {
  const size = { width: 96, height: 64 };

  it('keeps a disc where it is, to a fraction of a pixel, at any scale', () => {
    const place = fc.record({ x: fc.integer({ min: 300, max: 660 }), y: fc.integer({ min: 250, max: 390 }) });
    fc.assert(
      fc.property(place, fc.constantFrom(0.5, 1, 2, 4), ({ x, y }, cell) => {
        const canvas = new Canvas(size);
        const centre = { x: x / 10, y: y / 10 };
        canvas.capsule(centre, centre, 14, [255, 255, 255]);
        const plane = canvas.picture().luma(wholeFrame(size), { width: 96 / cell, height: 64 / cell });
        let [mass, xMass, yMass] = [0, 0, 0];
        plane.data.forEach((level, i) => {
          mass += level;
          xMass += level * ((i % plane.width) + 0.5) * cell;
          yMass += level * (Math.floor(i / plane.width) + 0.5) * cell;
        });
        expect(Math.hypot(xMass / mass - centre.x, yMass / mass - centre.y)).toBeLessThan(
          0.1 * Math.max(1, cell),
        );
      }),
      { seed: 1 },
    );
  });

  it('gives back the painted colour', () => {
    const level = fc.integer({ min: 0, max: 255 });
    fc.assert(
      fc.property(fc.tuple(level, level, level), (colour) => {
        const tiny = { width: 2, height: 2 };
        const canvas = new Canvas(tiny);
        canvas.fill(() => colour);
        const picture = canvas.picture();
        const found = picture.rgb(wholeFrame(tiny), { width: 1, height: 1 });
        colour.forEach((want, i) => expect(Math.abs(found[i] * 255 - want)).toBeLessThan(4));
      }),
      { seed: 1 },
    );
  });

  it('reads interleaved chroma, and stretches video range to full range', () => {
    const tiny = { width: 2, height: 2 };
    const channels = yuvChannels(tiny, [
      { offset: 0, stride: 2 },
      { offset: 4, stride: 2 },
    ]);
    const bytes = Uint8Array.from([16, 235, 16, 235, 16, 240]);
    const picture = new YuvPicture({ ...tiny, ...channels, bytes, fullRange: false });
    const { u, v } = picture.chroma(wholeFrame(tiny), { width: 1, height: 1 });
    expect([...picture.luma(wholeFrame(tiny), tiny).data, u.data[0], v.data[0]]).toEqual([
      0, 255, 0, 255, 0, 255,
    ]);
  });

  it('turns a crop clockwise, and is black outside the frame', () => {
    const canvas = new Canvas(size);
    canvas.fill((x) => (x >= 48 ? [255, 255, 255] : [100, 100, 100]));
    const crop = { x: 0, y: -16, width: 96, height: 96, angle: Math.PI / 2 };
    const reds = [...canvas.picture().rgb(crop, { width: 8, height: 2 })].filter((_, i) => i % 3 === 0);
    expect([reds[0], reds[4], reds[12]].map((red) => Math.round(red * 255))).toEqual([0, 255, 100]);
  });
});

describe('choosing frames', () => {
  const timesAt = (fps: number) => Array.from({ length: 10 * fps }, (_, i) => i / fps);

  it.each([30, 50, 60, 120, 240])('thins %i fps to 30 Hz', (fps) => {
    expect(Math.abs(frameIndices({ times: timesAt(fps) }, { maxHz: 30 }).length - 300)).toBeLessThanOrEqual(
      1,
    );
  });

  it('keeps every frame of a jittery clip at its own rate', () => {
    const jitter = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 90, maxLength: 90 });
    fc.assert(
      fc.property(jitter, (ms) => {
        const times = ms.map((late, i) => i / 30 + late / 1000);
        expect(frameIndices({ times }, { maxHz: 30 })).toHaveLength(90);
      }),
      { seed: 1 },
    );
  });

  it('includes both ends of a span', () => {
    expect(frameIndices({ times: [0, 1, 2, 3, 4] }, { fromSec: 1, toSec: 3 })).toEqual([1, 2, 3]);
  });
});

it('a copy can take over a spare copy, or leave one of another size alone', () => {
  const greyPicture = (level, side) => {
    const canvas = new Canvas({ width: side, height: side });
    canvas.fill(() => [level, level, level]);
    return canvas.picture();
  };
  const levelOf = (picture) => picture.luma(wholeFrame(picture), { width: 1, height: 1 }).data[0];
  const [sameSize, smaller] = [greyPicture(10, 8).copy(), greyPicture(10, 4).copy()];
  const copies = [sameSize, smaller].map((spare) => greyPicture(200, 8).copy(spare));
  expect([...copies, sameSize, smaller].map(levelOf)).toEqual([200, 200, 200, 10]);
});

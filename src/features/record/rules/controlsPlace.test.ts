import fc from 'fast-check';
import { expect, test } from 'vitest';
import { controlsPlace } from './controlsPlace';

/** The picture on a 640 by 360 screen, which leaves 45 points above it and below it. */
const PICTURE = { width: 480, height: 270 };
const MARGIN = 45;
/** As drawn: an 8 point margin, then 44 point keys that are 4 apart. */
const depthOf = (rows: number) => 4 + 48 * rows;

test('the keys never cover a rim, with or without "No three-point line"', () => {
  const rimHeight = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(rimHeight, fc.constantFrom(1, 2), (y, rows) => {
      const rim = [0.8, 0.87].map((x) => ({ x, y }));
      const atTop = 'top' in controlsPlace(rim, PICTURE, MARGIN, rows);
      expect(MARGIN + (atTop ? y : 1 - y) * PICTURE.height).toBeGreaterThan(depthOf(rows));
    }),
    { seed: 1 },
  );
});

test('the keys start at the top, and go under a picture that has room there', () => {
  expect(controlsPlace([], PICTURE, MARGIN, 1)).toEqual({ top: 0 });
  expect(controlsPlace([], PICTURE, 200, 2)).toEqual({ top: 470 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance, plus } from '@/analysis/maths/geometry';
import { lensFor, markTravel, throughLens } from './magnifier';

const SMALLEST = { width: 320, height: 180 };
const spots = fc.record({ x: fc.nat(SMALLEST.width), y: fc.nat(SMALLEST.height) });
const travels = fc.record({ x: fc.integer({ min: -50, max: 50 }), y: fc.integer({ min: -50, max: 50 }) });

test('wherever a mark is held, it is shown inside the picture and clear of the finger', () => {
  fc.assert(
    fc.property(spots, fc.option(spots), (spot, elsewhere) => {
      const finger = elsewhere ?? spot;
      const shown = throughLens(lensFor(spot, finger, SMALLEST), spot);
      expect(distance(shown, finger)).toBeGreaterThan(70);
      expect(Math.min(shown.x, shown.y, SMALLEST.width - shown.x, SMALLEST.height - shown.y)).toBeGreaterThan(
        30,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a magnified mark keeps pace with the finger on screen', () => {
  fc.assert(
    fc.property(spots, travels, (spot, travel) => {
      const lens = lensFor(spot, spot, SMALLEST);
      const { by, magnified } = markTravel(travel);
      expect(magnified).toBe(true);
      expect(distance(throughLens(lens, plus(spot, by)), plus(lens.shownAt, travel))).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('a long drag leaves the magnifier without a jump, and goes on at the finger’s pace', () => {
  const moved = [72, 73, 173].map((x) => markTravel({ x, y: 0 }));
  expect(moved.map(({ by }) => by.x)).toEqual([24, 25, 125].map((x) => expect.closeTo(x)));
  expect(moved.map(({ magnified }) => magnified)).toEqual([true, false, false]);
});

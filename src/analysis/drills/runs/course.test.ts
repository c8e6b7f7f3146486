import fc from 'fast-check';
import { expect, it } from 'vitest';
import { lensOf } from '../../../../tests/support/paintedRun';
import type { Point } from '../../contract';
import { courseBetween } from './course';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const FRAME = { width: 1280, height: 720 };
const RUNS = { seed: 4 };

const markers = fc
  .tuple(between(20, 300), between(900, 1260), between(300, 600), between(-80, 80), fc.boolean())
  .map(([left, right, y, drop, swapped]): [Point, Point] => {
    const [first, second] = [
      { x: left, y },
      { x: right, y: y + drop },
    ];
    return swapped ? [second, first] : [first, second];
  });

it('puts the markers on the ground at the two ends of the course', () => {
  fc.assert(
    fc.property(markers, (ends) => {
      const course = courseBetween(ends, 10, FRAME);
      ends.forEach((end, i) => {
        expect(course.placeOf(end).alongM).toBeCloseTo(10 * i);
        expect(course.placeOf(end).upM).toBeCloseTo(0);
        const seen = course.seenAt({ alongM: 10 * i, upM: 0 }, { behindM: 0, phoneUpM: 1 });
        expect([seen.alongM, seen.upM]).toEqual([expect.closeTo(10 * i), expect.closeTo(0)]);
      });
    }),
    RUNS,
  );
});

it('finds a place again from its pixel', () => {
  const places = fc.record({ alongM: between(-1, 11), upM: between(0, 2) });
  fc.assert(
    fc.property(markers, places, (ends, place) => {
      const course = courseBetween(ends, 10, FRAME);
      const found = course.placeOf(course.pixelOf(place));
      expect(found.alongM).toBeCloseTo(place.alongM);
      expect(found.upM).toBeCloseTo(place.upM);
    }),
    RUNS,
  );
});

it('sees a spot beside the cones where a pinhole camera does', () => {
  const phones = fc.record({
    offsetM: between(-1, 1),
    upM: between(0.1, 1.5),
    tilt: between(-8, 8),
    roll: between(-5, 5),
  });
  const spots = fc.tuple(between(0, 10), between(0, 1.5), between(-1, 2));
  fc.assert(
    fc.property(phones, spots, (camera, [alongM, upM, behindM]) => {
      const lens = lensOf({ camera }, 5);
      const course = courseBetween([lens([0, 0, 0]), lens([10, 0, 0])], 10, { width: 640, height: 360 });
      const seen = course.seenAt({ alongM, upM }, { behindM, phoneUpM: camera.upM });
      const truth = course.placeOf(lens([alongM, upM, behindM]));
      expect([seen.alongM, seen.upM]).toEqual([expect.closeTo(truth.alongM), expect.closeTo(truth.upM)]);
    }),
    RUNS,
  );
});

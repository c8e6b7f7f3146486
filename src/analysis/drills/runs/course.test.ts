import fc from 'fast-check';
import { expect, it } from 'vitest';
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
        expect(course.behindOf(end)).toBeCloseTo(0);
      });
    }),
    RUNS,
  );
});

it('finds a place again from its pixel and its depth', () => {
  const places = fc.record({ alongM: between(-1, 11), upM: between(0, 2), behindM: between(-1, 2) });
  fc.assert(
    fc.property(markers, places, (ends, place) => {
      const course = courseBetween(ends, 10, FRAME);
      const behindM = course.behindOf(course.pixelOf({ ...place, upM: 0 }));
      const found = course.placeOf(course.pixelOf(place), behindM);
      expect(found.alongM).toBeCloseTo(place.alongM);
      expect(found.upM).toBeCloseTo(place.upM);
    }),
    RUNS,
  );
});

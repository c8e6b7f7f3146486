import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clamp, distance } from '../maths/geometry';
import { DiscSearch } from './discs';

const SIZE = { width: 60, height: 40 };
const QUERY = { widths: [6, 9], most: 4, minRoundness: 0.3, surroundCost: 1.5, apart: 1.2 };

const searchOf = (cover) =>
  new DiscSearch({
    ...SIZE,
    data: Uint8Array.from(
      { length: SIZE.width * SIZE.height },
      (_, at) => 255 * cover({ x: (at % SIZE.width) + 0.5, y: Math.floor(at / SIZE.width) + 0.5 }),
    ),
  });
const disc = (centre, width) => (point) => clamp(width / 2 + 0.5 - distance(point, centre), 0, 1);

describe('DiscSearch', () => {
  it('finds a disc once, and places and sizes it to a fraction of a pixel', () => {
    const tenths = (min, max) => fc.integer({ min: 10 * min, max: 10 * max }).map((value) => value / 10);
    fc.assert(
      fc.property(tenths(5, 55), tenths(5, 35), tenths(6, 9), (x, y, width) => {
        const search = searchOf(disc({ x, y }, width));
        const found = search.find(QUERY);
        expect(found).toHaveLength(1);
        const centred = search.centred(found[0]);
        expect(distance(centred, { x, y })).toBeLessThan(0.3);
        expect(Math.abs(centred.width - width)).toBeLessThan(0.4);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('passes over a body, and gives the rounder of two discs first', () => {
    const body = ({ x }) => (x < 18 ? 1 : 0);
    const [solid, faint] = [disc({ x: 50.5, y: 10.5 }, 9), disc({ x: 34.5, y: 28.5 }, 9)];
    const found = searchOf((point) => body(point) + solid(point) + 0.6 * faint(point)).find(QUERY);
    expect(found.map(({ x }) => Math.round(x / 10)).filter((tens) => tens > 2)).toEqual([5, 3]);
    expect(found[0].x).toBeGreaterThan(45);
    expect(found.some(({ x, y }) => x < 18 && y > 8 && y < 32)).toBe(false);
  });
});

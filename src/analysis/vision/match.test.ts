import fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchPatch } from './match';

const SIDE = 32;
const PATCH = { x: 10, y: 10, width: 12, height: 12 };
const SEARCH = { reach: { x: 4, y: 4 } };

function plane(levelAt: (x: number, y: number) => number) {
  const data = Uint8Array.from({ length: SIDE * SIDE }, (_, i) => levelAt(i % SIDE, Math.floor(i / SIDE)));
  return { width: SIDE, height: SIDE, data };
}
const pattern = (x, y) => 110 + 40 * Math.sin(x / 2.3) * Math.cos(y / 2.9) + 30 * Math.sin(x / 7.1 + y / 4.3);

it('finds a patch to a fraction of a pixel, through a change of exposure', () => {
  const tenths = fc.integer({ min: -30, max: 30 });
  const finds = fc.property(tenths, tenths, (dx, dy) => {
    const moved = plane((x, y) => 0.7 * pattern(x - dx / 10, y - dy / 10));
    const { shift, score } = matchPatch(plane(pattern), PATCH, moved, SEARCH);
    expect(Math.hypot(shift.x - dx / 10, shift.y - dy / 10)).toBeLessThan(0.35);
    expect(score).toBeGreaterThan(0.9);
  });
  fc.assert(finds, { seed: 1, numRuns: 20 });
});

it('finds nothing on a blank wall', () => {
  const blank = plane(() => 90);
  expect(matchPatch(blank, PATCH, blank, SEARCH).score).toBe(0);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Canvas } from '../../../tests/support/paintedClip';
import { wholeFrame } from '../frames/select';
import { findBlobs } from './blobs';
import { cameraShiftFrom } from './cameraShift';
import { withoutRepeats } from './repeats';

it('groups touching pixels, largest first, and drops specks', () => {
  const rows = ['#...##', '.#..##', '......', '..#...'];
  const data = Uint8Array.from(rows.join(''), (cell) => (cell === '#' ? 1 : 0));
  expect(findBlobs({ width: 6, height: 4, data }, 2).blobs).toMatchObject([
    { area: 4, box: { x: 4, y: 0, width: 2, height: 2 }, centre: { x: 5, y: 1 } },
    { area: 2, box: { x: 0, y: 0, width: 2, height: 2 }, centre: { x: 1, y: 1 } },
  ]);
});

describe('the camera’s shift', () => {
  const size = { width: 160, height: 90 };
  const search = { reach: { x: 4, y: 4 } };
  function scene(dx: number, dy: number, personX: number, gain = 1) {
    const canvas = new Canvas(size);
    canvas.fill((x, y) => {
      const [u, v] = [x - dx, y - dy];
      const level =
        gain * (110 + 40 * Math.sin(u / 2.3) * Math.cos(v / 2.9) + 30 * Math.sin(u / 7.1 + v / 4.3));
      return [level, level, level];
    });
    canvas.capsule({ x: personX, y: 20 }, { x: personX, y: 70 }, 9, [250, 250, 250]);
    return canvas.picture().luma(wholeFrame(size), size);
  }

  it('follows the scenery, not a person, through a change of exposure', () => {
    const shiftSince = cameraShiftFrom(scene(0, 0, 60));
    const tenths = fc.integer({ min: -30, max: 30 });
    fc.assert(
      fc.property(tenths, tenths, (x, y) => {
        const { shift, agreement } = shiftSince(scene(x / 10, y / 10, 100, 0.7), search);
        expect(Math.hypot(shift.x - x / 10, shift.y - y / 10)).toBeLessThan(0.35);
        expect(agreement).toBeGreaterThan(0.4);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('has no agreement on a blank wall', () => {
    const blank = { ...size, data: new Uint8Array(size.width * size.height).fill(90) };
    expect(cameraShiftFrom(blank)(blank, search).agreement).toBe(0);
  });
});

describe('doubled frames', () => {
  const kept = (changes: number[], fps: number) =>
    withoutRepeats(changes.map((change, i) => ({ i, change, timeSec: i / fps }))).map(({ i }) => i);

  it('are dropped, however many times a frame repeats', () => {
    expect(kept([5, 0.1, 6, 0, 4, 0.2, 5], 60)).toEqual([0, 2, 4, 6]);
    expect(kept([5, 0, 0, 0, 6, 0, 0, 0, 4], 120)).toEqual([0, 4, 8]);
  });

  it('are not seen in stillness or in slowing down', () => {
    expect(kept([0, 0, 0, 0], 30)).toHaveLength(4);
    expect(kept([8, 4, 2, 0.5, 2, 4], 30)).toHaveLength(6);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { byDepth } from '../../../../tests/support/depth';
import type { Colour } from '../../../../tests/support/paintedClip';
import { lensOf, paintedRun, type RunScene } from '../../../../tests/support/paintedRun';
import { Watch } from '../../vision/watch';
import { courseBetween } from './course';
import { linesOn } from './lines';
import { DASH } from './rules';
import { surveyCourse } from './survey';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

const TRACKS: Record<string, Colour | undefined> = {
  turf: undefined,
  red: [160, 80, 66],
  blue: [66, 98, 150],
  wood: [196, 158, 108],
};
const CONES: Colour[] = [
  [250, 110, 20],
  [240, 215, 40],
  [30, 90, 240],
  [60, 220, 70],
  [240, 60, 170],
];
const SIZES = [
  { widthM: 0.19, heightM: 0.06 },
  { widthM: 0.14, heightM: 0.23 },
  { widthM: 0.27, heightM: 0.46 },
];

/** The lines, and how far each end of their course is from its true place. */
async function linesIn(more: Partial<RunScene>) {
  const { clip, marks } = paintedRun({ figures: [], times: [0], ...more });
  const marked = courseBetween(marks.markers!, 10, clip);
  const survey = await surveyCourse(clip, new Watch(clip, () => undefined), marked);
  const lines = linesOn(survey.groundAt(0), marked, DASH, clip);
  const offM = [0, 10].map((alongM) =>
    Math.abs(lines.course.placeOf(lensOf(more, 5)([alongM, 0, 0])).alongM - alongM),
  );
  return { ...lines, offM: Math.max(...offM) };
}

it('finds cones of any colour and size, on any ground, from a finger’s slip away', async () => {
  const scenes = fc.record({
    track: fc.constantFrom(...Object.values(TRACKS)),
    cone: fc
      .tuple(fc.constantFrom(...CONES), fc.constantFrom(...SIZES))
      .map(([colour, size]) => ({ colour, ...size })),
    tappedM: fc.tuple(between(-0.5, 0.5), between(9.5, 10.5)),
    tapError: fc.record({ x: fc.constant(0), y: between(-15, 15) }),
    camera: fc.record({ upM: between(0.1, 1.5), roll: between(-4, 4), mirror: fc.constantFrom(1, -1) }),
  });
  await fc.assert(
    fc.asyncProperty(scenes, async (scene) => {
      const { footing, offM } = await linesIn(scene);
      expect(footing).toBe('cone');
      expect(offM).toBeLessThan(0.04);
    }),
    { seed: 4, numRuns: byDepth(25, 200) },
  );
});

it('does not take a coach’s bright trousers for the cone', async () => {
  const figures = [{ motion: () => 9.9, behindM: -0.8, trousers: [230, 30, 30] as const }];
  const { footing, offM } = await linesIn({ figures, tappedM: [0, 10.2] });
  expect(footing).toBe('cone');
  expect(offM).toBeLessThan(0.04);
});

it('stands a cone on a polished floor, and not on its reflection', async () => {
  const { footing, course } = await linesIn({ track: TRACKS.wood, ground: 'reflections' });
  expect(footing).toBe('cone');
  expect(Math.abs(course.placeOf(lensOf({}, 5)([0, 0, 0])).upM)).toBeLessThan(0.06);
});

it('finds a pair of white cones', async () => {
  const { footing, offM } = await linesIn({ cone: { colour: [245, 245, 245] }, tappedM: [0.3, 9.7] });
  expect(footing).toBe('cone');
  expect(offM).toBeLessThan(0.04);
});

describe.each(Object.entries(TRACKS))('on a %s ground', (_, track) => {
  it('tape across the course is a line, and not a cone', async () => {
    expect(await linesIn({ track, taped: true, tapError: { x: 0, y: 4 } })).toMatchObject({
      footing: 'paint',
      missedCone: false,
    });
  });

  it('lanes along the course are nothing', async () => {
    expect(await linesIn({ track, bare: true })).toMatchObject({ footing: 'nothing', missedCone: false });
  });

  it('a mark far from its cone has missed it', async () => {
    expect(await linesIn({ track, tappedM: [0, 9] })).toMatchObject({ footing: 'nothing', missedCone: true });
  });
});

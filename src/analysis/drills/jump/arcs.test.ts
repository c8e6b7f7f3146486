import fc from 'fast-check';
import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { ArcFinder } from './arcs';
import { GRAVITY } from './gravity';

const FRAME = { width: 108, height: 192 };
const STEP_SEC = 1 / 15;
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

/** A column of blocks that all move at one speed, given in body heights a second and seen in whole pixels. */
const motionOf = (bodyHeight: number, speedAt: (sec: number) => number) => ({
  blockSide: 8,
  steps: range(0, 3, STEP_SEC).map((timeSec) => {
    const upSpeed = Math.round(speedAt(timeSec) * bodyHeight * STEP_SEC) / STEP_SEC;
    const movers = upSpeed === 0 ? [] : range(20, 20 + bodyHeight, 8).map((y) => ({ x: 52, y, upSpeed }));
    return { timeSec, durationSec: STEP_SEC, movers };
  }),
});

/** Gives the finder the motion one step at a time, as a clip does. */
function findArcs({ blockSide, steps }, frame) {
  const motion = { blockSide, steps: [] as typeof steps };
  const finder = new ArcFinder(motion, frame);
  const arcs = steps.flatMap((step) => (motion.steps.push(step), finder.until(step.timeSec - 0.7)));
  return [...arcs, ...finder.until(Infinity)];
}

it('finds one arc, at the apex, for any jump by an athlete of any usable size', () => {
  fc.assert(
    fc.property(between(60, 150), between(1, 2), between(0.18, 0.45), (bodyHeight, apexSec, riseSec) => {
      const speedAt = (sec) => (Math.abs(sec - apexSec) <= riseSec ? GRAVITY * (apexSec - sec) : 0);
      const arcs = findArcs(motionOf(bodyHeight, speedAt), FRAME);
      expect(arcs).toHaveLength(1);
      expect(Math.abs(arcs[0].apexSec - apexSec)).toBeLessThan(0.07);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('finds a jump in video that skips a frame on the way down', () => {
  const apexSec = 1.47;
  const speedAt = (sec) => (Math.abs(sec - apexSec) <= 0.3 ? GRAVITY * (apexSec - sec) : 0);
  const motion = motionOf(100, speedAt);
  const skipped = motion.steps[25];
  // The faster a body moves, the more blocks show it.
  skipped.movers = [44, 52, 60].flatMap((x) =>
    skipped.movers.map(({ y, upSpeed }) => ({ x, y, upSpeed: 1.5 * upSpeed })),
  );
  expect(findArcs(motion, FRAME).map((arc) => arc.apexSec)).toEqual([expect.closeTo(apexSec, 1)]);
});

it.each([
  ['the bob of a walk', (sec) => 0.15 * Math.sin(4 * Math.PI * sec)],
  ['standing up', (sec) => (sec > 1 && sec < 1.5 ? 0.8 : 0)],
  ['a drop and a rise', (sec) => (Math.abs(sec - 1.5) < 0.25 ? GRAVITY * (sec - 1.5) : 0)],
])('finds none in %s', (_, speedAt) => {
  expect(findArcs(motionOf(100, speedAt), FRAME)).toEqual([]);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { steadyTimes } from '../../../../tests/support/paintedClip';
import { type Motion, plus, sprint, steady, sway } from '../../../../tests/support/runMotion';
import { onsetOf } from './onset';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const RUNS = { seed: 4, numRuns: 40 };

const pushes = fc.record({ startSec: between(1, 1.1), topMps: between(4, 9), buildSec: between(0.6, 1) });
const rates = fc.constantFrom(24, 30, 60);

const travelOf = (motion: Motion, fps: number) =>
  steadyTimes(1.7, fps).map((timeSec) => ({ timeSec, ahead: motion(timeSec) / 1.7 }));

it('finds a start between frames, whatever the push, the rate and the sway', () => {
  const sways = fc.tuple(between(0, 0.015), between(0.2, 0.7), between(0, 6.3));
  fc.assert(
    fc.property(pushes, rates, sways, (push, fps, swaying) => {
      const onset = onsetOf(travelOf(plus(sprint(push), sway(...swaying)), fps), 0.9);
      expect(Math.abs(onset!.startSec - push.startSec)).toBeLessThan(0.02);
    }),
    RUNS,
  );
});

it('finds no start in a run that comes out of a walk', () => {
  fc.assert(
    fc.property(pushes, rates, between(0.4, 2), (push, fps, walkMps) => {
      expect(onsetOf(travelOf(plus(sprint(push), steady(0, walkMps)), fps), 0.9)).toBeUndefined();
    }),
    RUNS,
  );
});

it('finds no start in sway alone', () => {
  expect(onsetOf(travelOf(sway(0.06, 1), 30), 0.9)).toBeUndefined();
});

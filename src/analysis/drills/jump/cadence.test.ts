import { deviation, range } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { datingOf } from './cadence';
import { dropIn } from './gravity';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

/** How unevenly frames are dated, in seconds, for a flight that is followed to about a millimetre. */
function datingErrorSec(fps: number, apexSec: number, takenAt: (sec: number) => number) {
  const stamps = range(0, 3, 1 / fps).filter((sec) => Math.abs(sec - apexSec) <= 0.28);
  const path = stamps.map((timeSec, i) => ({
    timeSec,
    drop: dropIn(takenAt(timeSec) - apexSec) + 0.0005 * Math.sin(i * i),
  }));
  const date = datingOf([path]);
  return deviation(stamps, (sec) => date(sec) - takenAt(sec));
}

it('recovers when the frames of a converted video were taken', () => {
  const rates = fc.constantFrom([30, 24], [30, 25], [30, 50], [60, 24], [24, 30], [25, 60]);
  fc.assert(
    fc.property(rates, between(1, 2), between(0.01, 0.99), ([filmed, shown], apexSec, phase) => {
      const takenAt = (sec) => Math.floor(sec * filmed + phase) / filmed;
      expect(datingErrorSec(shown, apexSec, takenAt)).toBeLessThan(0.001);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('leaves true times alone', () => {
  fc.assert(
    fc.property(fc.integer({ min: 15, max: 60 }), between(1, 2), (fps, apexSec) => {
      expect(datingErrorSec(fps, apexSec, (sec) => sec)).toBe(0);
    }),
    { seed: 1, numRuns: 60 },
  );
});

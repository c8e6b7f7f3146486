import fc from 'fast-check';
import { expect, test } from 'vitest';
import { courtFrom } from './court';
import { frameAround, hoopBetween, RIM_WIDTH_M, toRimWidths } from './hoop';

const FRAME = { width: 1280, height: 720 };

const setups = fc.record({
  cameraM: fc.double({ min: 0.8, max: 3, noNaN: true }),
  distanceM: fc.double({ min: 10, max: 14, noNaN: true }),
  pitch: fc.double({ min: -0.1, max: 0.1, noNaN: true }),
  focal: fc.double({ min: 900, max: 1100, noNaN: true }),
  lineM: fc.constantFrom(6.02, 6.75, 7.24),
  side: fc.constantFrom(-1, 1),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
});

/** A pinhole camera that is tilted, which the court's own model ignores. */
function courtSeenBy({ cameraM, distanceM, pitch, focal, lineM, side, order }) {
  const pixelOf = (acrossM, nearerM, heightM) => {
    const [ahead, up] = [distanceM - nearerM, heightM - cameraM];
    const depth = ahead * Math.cos(pitch) + up * Math.sin(pitch);
    const rise = up * Math.cos(pitch) - ahead * Math.sin(pitch);
    return { x: 640 + (focal * side * (acrossM - 2)) / depth, y: 360 - (focal * rise) / depth };
  };
  const hoop = hoopBetween([pixelOf(-RIM_WIDTH_M / 2, 0, 3.05), pixelOf(RIM_WIDTH_M / 2, 0, 3.05)]);
  const floorAt = (bearing, radiusM) =>
    toRimWidths(hoop, pixelOf(radiusM * Math.sin(bearing), radiusM * Math.cos(bearing), 0));
  const marks = order.map((i) => floorAt(0.4 * i, lineM));
  return { court: courtFrom(marks, frameAround(hoop, FRAME)), floorAt };
}

test('a foot a quarter of a metre from the line is on its own side, in any order of taps', () => {
  fc.assert(
    fc.property(setups, fc.double({ min: -0.1, max: 1.7, noNaN: true }), (setup, bearing) => {
      const { court, floorAt } = courtSeenBy(setup);
      expect(court.behindLineM(floorAt(bearing, setup.lineM + 0.25))).toBeGreaterThan(0);
      expect(court.behindLineM(floorAt(bearing, setup.lineM - 0.25))).toBeLessThan(0);
    }),
    { seed: 5, numRuns: 40 },
  );
}, 60_000);

test('far beyond the last mark, a lay-up is still a two and a long shot a three', () => {
  fc.assert(
    fc.property(setups, (setup) => {
      const { court, floorAt } = courtSeenBy(setup);
      expect(court.behindLineM(floorAt(-1.2, 2))).toBeLessThan(0);
      expect(court.behindLineM(floorAt(-1.2, setup.lineM + 1.5))).toBeGreaterThan(0);
    }),
    { seed: 5, numRuns: 20 },
  );
}, 60_000);

test('the line is only in doubt past its last mark', () => {
  const [setup] = fc.sample(setups, { seed: 5, numRuns: 1 });
  const { court, floorAt } = courtSeenBy(setup);
  expect(court.unmarkedM(floorAt(0.7, setup.lineM))).toBe(0);
  expect(court.unmarkedM(floorAt(-0.8, setup.lineM))).toBeGreaterThan(0.5);
});

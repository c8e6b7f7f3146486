import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byDepth } from '../../../../tests/support/depth';
import { type CourtScene, PAINTED_RIM, paintedCourt } from '../../../../tests/support/paintedCourt';
import { hoopBetween, toPixels, toRimWidths } from './hoop';
import { findRim } from './rim';

const TRUE_RIM = hoopBetween(PAINTED_RIM);

/** The marks, and what is found, are in the true rim's widths. */
async function rimFrom([leftX, leftY, rightX, rightY]: number[], scene: Partial<CourtScene> = {}) {
  const ends = [toPixels(TRUE_RIM, { x: leftX, y: leftY }), toPixels(TRUE_RIM, { x: rightX, y: rightY })];
  const rim = await findRim(paintedCourt({ plays: [], durationSec: 0.1, ...scene }), hoopBetween(ends));
  return { ...rim, ...toRimWidths(TRUE_RIM, rim.centre), width: rim.width / TRUE_RIM.width };
}

function expectTheRim({ x, y, width, isSeen }) {
  expect(isSeen).toBe(true);
  expect(Math.hypot(x, y)).toBeLessThan(0.16);
  expect(Math.abs(Math.log(width))).toBeLessThan(0.25);
}

test('careful marks stand', async () => {
  const { x, y, width } = await rimFrom([-0.5, 0, 0.5, 0]);
  expect(Math.hypot(x, y, width - 1)).toBeLessThan(0.03);
});

test('a finger may slip by a third of the rim at each end', async () => {
  const slip = fc.integer({ min: -30, max: 30 }).map((hundredths) => hundredths / 100);
  await fc.assert(
    fc.asyncProperty(slip, slip, slip, slip, async (a, b, c, d) =>
      expectTheRim(await rimFrom([a - 0.5, b, c + 0.5, d])),
    ),
    { seed: 3, numRuns: byDepth(8, 100) },
  );
}, 120_000);

test.each([
  ['too wide', [-0.85, 0, 0.85, 0]],
  ['too narrow', [-0.28, 0, 0.28, 0]],
  ['above it', [-0.3, -0.8, 1, -0.8]],
  ['the width of a backboard', [-1.2, -0.7, 1.2, -0.7]],
])('finds the rim from marks that are %s', async (_, marks) => expectTheRim(await rimFrom(marks)));

test('waits for an athlete who starts in front of the hoop', async () => {
  const inFront = (canvas, sec) =>
    sec < 0.5 && canvas.rectangle({ x: 170, y: 0, width: 120, height: 200 }, [30, 60, 150]);
  expectTheRim(await rimFrom([-0.8, 0, 0.8, 0], { durationSec: 1.5, inFront }));
});

test('marks on a bare wall fit nothing', async () => {
  expect(await rimFrom([-0.5, 0, 0.5, 0], { hasRim: false, hasNet: false })).toMatchObject({ isSeen: false });
});

import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { ballAt } from '../../../../tests/support/paintedCourt';
import { PictureLog } from '../../vision/watch/pictureLog';
import { checkSetup, evidenceOfSetup } from './setup';

const FRAME = { width: 1280, height: 720 };
const RIM = { centre: { x: 600, y: 200 }, width: 40, isSeen: true, isDisputed: false };

/** One shot, measured by a rim that is this many times too wide. */
function sessionOf({ tooWide = 1, ballWidth = 0.55, made = true } = {}): any {
  const approach = range(1.3, 2, 1 / 30).map((timeSec) => {
    const { x, y } = ballAt({ kind: 'swish', atSec: 2 }, timeSec)!;
    return { timeSec, x: x / tooWide, y: y / tooWide, width: ballWidth / tooWide };
  });
  return { shots: [{ made, unclear: false }], approaches: [approach] };
}

const lowFor = (words: RegExp) => [
  expect.objectContaining({ confidence: 'low', advice: expect.stringMatching(words) }),
];

test.each([0.5, 1.8])('a rim %f times its true width does not fit the ball', (tooWide) => {
  expect(evidenceOfSetup(RIM, FRAME, sessionOf({ tooWide }))).toEqual(lowFor(/Check the marks/));
});

test.each([0.55, 0.4])('the true rim fits the fall of a ball that is %f of it across', (ballWidth) => {
  expect(evidenceOfSetup(RIM, FRAME, sessionOf({ ballWidth }))).toEqual([]);
});

test('a rim that makes the ball smaller than any basketball is wrong, however the ball falls', () => {
  expect(evidenceOfSetup(RIM, FRAME, sessionOf({ ballWidth: 0.35 }))).toEqual(lowFor(/Check the marks/));
});

test('a hoop too faint to see is believed only after a clear make', () => {
  const faint = { ...RIM, isSeen: false };
  expect(evidenceOfSetup(faint, FRAME, sessionOf())).toEqual([]);
  expect(evidenceOfSetup(faint, FRAME, sessionOf({ made: false }))).toEqual(lowFor(/Check the marks/));
});

test('a ball tossed past marks that fit nothing is no shot', () => {
  const toss = sessionOf();
  toss.approaches[0] = toss.approaches[0].slice(-4);
  expect(() => checkSetup({ ...RIM, isSeen: false }, FRAME, toss)).toThrow(/No hoop was found/);
  expect(() => checkSetup(RIM, FRAME, toss)).not.toThrow();
});

test('a hoop filmed from close underneath is never trusted, and the advice is to move back', () => {
  const near = { ...RIM, width: 260 };
  expect(evidenceOfSetup(near, FRAME, sessionOf())).toEqual(lowFor(/Move it back/));
  expect(() => checkSetup(near, FRAME, { ...sessionOf(), shots: [] })).toThrow(/Move it back/);
});

test.each([
  [1.8, 'no_shots'],
  [2.6, 'too_dark'],
])('with no shot found in a picture brightened %f times, the cause is %s', (gain, code) => {
  const log = new PictureLog(FRAME.width);
  log.add({ timeSec: 0, scene: 0, correction: { gain, shift: { x: 0, y: 0 } } } as any);
  expect(() => checkSetup(RIM, FRAME, { ...sessionOf(), shots: [], log })).toThrow(
    expect.objectContaining({ code }),
  );
});

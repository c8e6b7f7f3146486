// The whole drill, with the real models, on a painted athlete whose contact times are exact.
import { describe, expect, it } from 'vitest';
import { jumpHeightIn } from '@/lib/jumpHeight';
import { measureInNode } from '../../../../tests/support/nodeAnalysis';
import { steadyTimes } from '../../../../tests/support/paintedClip';
import {
  bounce,
  type Figure,
  jump,
  jumpClip,
  inTurn,
  type Light,
  stand,
} from '../../../../tests/support/paintedJumper';
import { GRAVITY } from './gravity';

const HALF_SECOND = jump(1.012, 0.5);
const BEHIND = { x: 70, floorY: 430, height: 190 };

const measure = (figures: Figure[], times = steadyTimes(2.2, 30), light?: Light): Promise<any> =>
  measureInNode(jumpClip(figures, times, light), { drill: 'vertical_jump', marks: {} });

function expectTwelveInches(outcome) {
  expect(outcome.status).toBe('ready');
  expect(Math.abs(outcome.value - 12.1)).toBeLessThanOrEqual(0.5);
  expect(Math.abs(outcome.value - 12.1)).toBeLessThanOrEqual(outcome.details.margin + 0.05);
  expect(outcome.details.jumps).toHaveLength(1);
}

describe('a flight of half a second', () => {
  it('is timed between frames', async () => {
    const outcome = await measure([{ move: HALF_SECOND }]);
    expectTwelveInches(outcome);
    expect(outcome.confidence).toBe('high');
    expect(outcome.details.margin).toBeLessThanOrEqual(0.7);
    expect(Math.abs(outcome.details.jumps[0].takeoffSec - 1.012)).toBeLessThan(0.008);
    expect(Math.abs(outcome.details.jumps[0].landingSec - 1.512)).toBeLessThan(0.008);
    expect(outcome.details.highlightSec).toBeCloseTo(1.26, 1);
  });

  it.each([
    ['24 fps', steadyTimes(2.2, 24)],
    ['240 fps', steadyTimes(2.2, 240)],
    [
      'a rate that falls from 60 to 24 fps in the air',
      [...steadyTimes(1.2, 60), ...steadyTimes(1, 24).map((sec) => 1.2 + sec)],
    ],
    ['30 fps with every fifth frame dropped', steadyTimes(2.2, 30).filter((_, i) => i % 5 !== 1)],
  ])('reads the same at %s', async (_, times) => {
    expectTwelveInches(await measure([{ move: HALF_SECOND }], times));
  });

  it.each([
    [60, 0.01],
    [24, 0.1],
    [24, 0.6],
    [25, 0.3],
  ])('reads the same when 30 fps is converted to %i, at a phase of %f', async (fps, phase) => {
    const move = (sec) => HALF_SECOND(Math.floor(sec * 30 + phase) / 30);
    expectTwelveInches(await measure([{ move }], steadyTimes(2.2, fps)));
  });

  it('is not stretched by a hard shadow that touches the shoe', async () => {
    expectTwelveInches(await measure([{ move: HALF_SECOND, sun: { x: 0.2, y: 0.3 } }]));
  });

  it('is not shortened by a shadow that is nearly as dark as the shoes', async () => {
    const outcome = await measure([{ move: HALF_SECOND, sun: { x: 0.25, y: 0.05 }, shoe: [50, 50, 50] }]);
    expectTwelveInches(outcome);
    expect(outcome.confidence).not.toBe('low');
  });

  it('is within its margin when a noon shadow never leaves the floor under the feet', async () => {
    const { value, details } = await measure([
      { move: HALF_SECOND, sun: { x: 0.05, y: -0.02 }, shoe: [44, 44, 44] },
    ]);
    expect(Math.abs(value - 12.1)).toBeLessThanOrEqual(details.margin);
  });

  it.each<[string, Light]>([
    ['dim, noisy light', { gain: () => 0.45, noise: 6 }],
    ['flickering light', { gain: (sec) => 1 + 0.07 * Math.sin(20 * Math.PI * sec + 1) }],
    ['an exposure step at take-off', { gain: (sec) => (sec < 1 ? 1 : 0.6) }],
  ])('is measured in %s', async (_, light) => {
    const outcome = await measure([{ move: HALF_SECOND }], undefined, light);
    expectTwelveInches(outcome);
    expect(outcome.confidence).not.toBe('low');
  });

  it('is the athlete’s, when someone behind jumps higher', async () => {
    const figures = [{ move: jump(0.6, 0.7), ...BEHIND }, { move: jump(1.6, 0.5) }];
    expectTwelveInches(await measure(figures, steadyTimes(2.6, 30)));
  });
});

it('lists every jump and reports the best', async () => {
  const move = inTurn(jump(0.8, 0.4), 1.8, inTurn(jump(2.4, 0.75), 3.75, jump(4.3, 0.5)));
  const { value, details } = await measure([{ move }], steadyTimes(5.4, 30));
  expect(Math.abs(value - 27.1)).toBeLessThanOrEqual(0.8);
  const flights = details.jumps.map(({ takeoffSec, landingSec }) => landingSec - takeoffSec);
  expect(flights.map((sec) => Math.round(sec * 20) / 20)).toEqual([0.4, 0.75, 0.5]);
});

it.each([
  ['a tucked landing', jump(1.012, 0.6, { tuck: 0.16 }), /bent legs/],
  ['a landing off a kerb', jump(1.012, 0.55, { box: -0.1 }), /away from where/],
])('has low confidence in %s', async (_, move, finding) => {
  const { confidence, details } = await measure([{ move }]);
  expect(confidence).toBe('low');
  expect(details.weakest.finding).toMatch(finding);
});

it.each([0.035, 0.06, 0.09])(
  'has a margin that holds the true rise with the feet drawn up %f body heights',
  async (tuck) => {
    const { value, confidence, details } = await measure([{ move: jump(1.012, 0.56, { tuck }) }]);
    const riseSec = 0.56 / 2 - tuck / 0.56 / GRAVITY;
    expect(Math.abs(value - jumpHeightIn(2 * riseSec))).toBeLessThanOrEqual(details.margin);
    expect(confidence).toBe(details.margin > 2 ? 'low' : 'medium');
    expect(details.weakest.finding).toMatch(/bent legs/);
  },
);

describe('a stalled camera', () => {
  const except = (fromSec, toSec, durationSec) =>
    steadyTimes(durationSec, 30).filter((sec) => sec < fromSec || sec > toSec);

  it('leaves no confidence in a lower jump when it hid a higher one', async () => {
    const move = inTurn(jump(0.7, 0.4), 1.6, jump(2.2, 0.6));
    const { confidence, details } = await measure([{ move }], except(2.15, 2.65, 3.2));
    expect(confidence).toBe('low');
    expect(details.weakest.finding).toMatch(/stalled/);
  });

  it('is named when it hid the only jump', async () => {
    expect((await measure([{ move: HALF_SECOND }], except(0.95, 1.45, 2.2))).code).toBe('camera_stalled');
  });

  it('costs nothing while the athlete stands still', async () => {
    expect((await measure([{ move: jump(1.8, 0.5) }], except(0.1, 0.5, 2.7))).confidence).toBe('high');
  });
});

it('has no confidence in a jump when the clip ends during a higher one', async () => {
  const move = inTurn(jump(0.7, 0.4), 1.6, jump(2.2, 0.6));
  const { confidence, details } = await measure([{ move }], steadyTimes(2.8, 30));
  expect(confidence).toBe('low');
  expect(details.weakest.finding).toMatch(/may have been higher/);
});

it('gives no height for a fast squat onto tiptoe', async () => {
  expect((await measure([{ move: bounce(1.2) }])).code).toMatch(/^(no_jump|too_small)$/);
});

it('names a choppy video as the cause', async () => {
  expect((await measure([{ move: HALF_SECOND }], steadyTimes(2.2, 4))).code).toBe('too_few_frames');
});

const hanging = (heldSec) => (sec) => HALF_SECOND(sec < 1.26 ? sec : Math.max(1.26, sec - heldSec));

it.each([0.12, 0.34])('has no confident height for a hang of %f s', async (heldSec) => {
  const { confidence = 'low' } = await measure([{ move: hanging(heldSec) }], steadyTimes(2.4, 30));
  expect(confidence).toBe('low');
});

it.each<[string, Figure[], number, string]>([
  ['an empty scene', [], 2.2, 'no_athlete'],
  ['a single frame', [{ move: stand }], 1 / 30, 'no_jump'],
  ['a bystander’s jump', [{ move: HALF_SECOND, ...BEHIND }, { move: stand }], 2.2, 'bystander'],
  ['slow motion', [{ move: (sec) => HALF_SECOND(sec / 2) }], 4.4, 'not_free_flight'],
  ['hanging from a bar', [{ move: hanging(0.25) }], 2.6, 'not_free_flight'],
  ['a landing on a box', [{ move: jump(1.012, 0.5, { box: 0.25 }) }], 2.2, 'uneven_landing'],
  ['feet below the frame', [{ move: HALF_SECOND, floorY: 680 }], 2.2, 'feet_hidden'],
  ['a clip that ends in the air', [{ move: HALF_SECOND }], 1.47, 'cut_off'],
])('refuses %s', async (_, figures, durationSec, code) => {
  expect(await measure(figures, steadyTimes(durationSec, 30))).toMatchObject({ status: 'failed', code });
});

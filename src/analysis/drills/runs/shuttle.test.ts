import { describe, expect, it } from 'vitest';
import { byDepth } from '../../../../tests/support/depth';
import { type Figure, paintedRun, type RunScene } from '../../../../tests/support/paintedRun';
import {
  crossingSec,
  type Motion,
  plus,
  shuttle,
  SHUTTLE_M,
  steady,
  through,
} from '../../../../tests/support/runMotion';
import { timeShuttle } from './index';

const MIDDLE_M = SHUTTLE_M / 2;
const athlete: Figure = { motion: shuttle() };
const run = (more: Partial<RunScene>): RunScene => ({
  figures: [athlete],
  conesM: [0, MIDDLE_M, SHUTTLE_M],
  durationSec: 6.6,
  ...more,
});
const alone = (motion: Motion, more: Partial<RunScene> = {}) => run({ figures: [{ motion }], ...more });
const passing = (motion: Motion) => run({ figures: [athlete, { motion, behindM: 2, shirt: [200, 60, 60] }] });

describe('a shuttle is timed to 0.03 s, with both turns', () => {
  const cases: [string, RunScene, number?][] = [
    ['to the left first', alone(shuttle({ side: -1 }))],
    ['after the phone is nudged', run({ slide: (t) => ({ x: t > 5.2 ? 24 : 0, y: 0 }) })],
  ];
  const moreCases: typeof cases = [
    ['to the right first', run({})],
    [
      'with no middle cone and a turned phone',
      run({ conesM: [0, SHUTTLE_M], camera: { yaw: 7, backM: 10.5 } }),
    ],
    ['from the floor', run({ camera: { upM: 0.12, tilt: -4 } })],
    ['from a little off the middle line', alone(shuttle({ fromM: MIDDLE_M - 0.25 }))],
    ['well behind the cones', run({ figures: [{ ...athlete, behindM: 1.3 }] })],
    [
      'after walking in from a cone',
      alone(plus(shuttle({ startSec: 4 }), through([0, -4], [3.3, 0])), { durationSec: 9.6 }),
      4,
    ],
    ['as someone walks behind the start', passing(steady(MIDDLE_M - 1.2, 1.2))],
    ['as someone walks behind a turn', passing(steady(12.5, -1.2))],
    ['as someone walks behind the finish', passing(steady(MIDDLE_M - 7.2, 1.2))],
    ['with someone standing behind the middle', passing(() => MIDDLE_M + 0.3)],
  ];
  it.each(byDepth(cases, [...cases, ...moreCases]))('%s', async (_, scene, startSec = 1) => {
    const { value, confidence, details } = await timeShuttle(paintedRun(scene));
    const finishSec = crossingSec(scene.figures[0].motion, MIDDLE_M, startSec + 3.8);
    expect(Math.abs(value - (finishSec - startSec))).toBeLessThanOrEqual(0.03);
    expect(confidence).not.toBe('low');
    expect(details.turnsSec).toHaveLength(2);
    [1.5, 3.8].forEach((afterSec, i) =>
      expect(Math.abs(details.turnsSec[i] - startSec - afterSec)).toBeLessThan(0.2),
    );
  });
});

it('lists two shuttles, and gives the faster', async () => {
  const again = (t: number) => shuttle({ startSec: 11, side: -1 })(1.1 * t);
  const motion: Motion = (t) => (t < 9.5 ? shuttle()(t) + through([7.5, 0], [9.3, -3.5])(t) : again(t));
  const { value, details } = await timeShuttle(paintedRun(alone(motion, { durationSec: 15 })));
  expect(details.runs?.map(({ startSec }) => startSec)).toEqual([
    expect.closeTo(1, 1),
    expect.closeTo(10, 1),
  ]);
  expect(details.runs?.map(({ turnsSec }) => turnsSec.length)).toEqual([2, 2]);
  expect(Math.abs(value - (crossingSec(motion, MIDDLE_M, 13.5) - 10))).toBeLessThanOrEqual(0.03);
});

describe('a shuttle is refused', () => {
  const cases: [string, string, RunScene][] = [
    ['short_turn', 'a short first turn', alone(shuttle({ gapsM: [1.6, 0.6] }))],
    [
      'marker_off_cone',
      'markers with no cone or runner near them',
      run({ figures: [], bare: true, durationSec: 2 }),
    ],
  ];
  const moreCases: typeof cases = [
    ['short_turn', 'a short second turn', alone(shuttle({ gapsM: [0.6, 2.5] }))],
    [
      'short_turn',
      'short turns that look long from in front of the cones',
      run({ figures: [{ motion: shuttle({ gapsM: [1.5, 1.5] }), behindM: -0.9 }] }),
    ],
    ['not_at_start', 'a start away from the middle', alone(shuttle({ fromM: 2.5 }))],
    ['finish_not_reached', 'one turn only', alone(through([1, MIDDLE_M], [2.5, 8.6], [4.8, 0.6]))],
    [
      'finish_not_reached',
      'a stop before the middle',
      alone(through([1, MIDDLE_M], [2.5, 8.6], [4.8, 0.6], [6.2, 3.5]), { durationSec: 7.5 }),
    ],
    [
      'implausible_time',
      'faster than anyone',
      alone((t) => shuttle({ startSec: 1.5 })(1.5 * t), { durationSec: 5 }),
    ],
  ];
  it.each(byDepth(cases, [...cases, ...moreCases]))('as %s for %s', async (code, _, scene) => {
    await expect(timeShuttle(paintedRun(scene))).rejects.toMatchObject({ code });
  });
});

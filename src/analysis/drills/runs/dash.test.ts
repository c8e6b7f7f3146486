import { describe, expect, it } from 'vitest';
import { byDepth } from '../../../../tests/support/depth';
import { steadyTimes } from '../../../../tests/support/paintedClip';
import { type Figure, paintedRun, type RunScene } from '../../../../tests/support/paintedRun';
import {
  crossingSec,
  type Motion,
  plus,
  sprint,
  steady,
  sway,
  through,
} from '../../../../tests/support/runMotion';
import { timeDash } from './index';

const athlete: Figure = { motion: sprint() };
const alone = (motion: Motion, more: Partial<RunScene> = {}): RunScene => ({
  figures: [{ motion }],
  ...more,
});
const dash = (more: Partial<RunScene>): RunScene => ({ figures: [athlete], ...more });
const passer = (motion: Motion, more: Partial<Figure> = {}): Figure => ({
  motion,
  behindM: 2.5,
  shirt: [200, 60, 60],
  ...more,
});

const friend = (startSec: number, topMps: number, behindM = 1.6) =>
  passer(sprint({ startSec, topMps }), { behindM });
const FLOOR = { upM: 0.12, tilt: -4 };
const knockAt = (atSec: number, pixels: number) => (t: number) => ({ x: t > atSec ? pixels : 0, y: 0 });
const stalledAt = (fromSec: number, forSec: number) =>
  steadyTimes(4, 30).filter((t) => t <= fromSec || t >= fromSec + forSec);
const frozenAt = (fromSec: number, forSec: number) => (t: number) =>
  t > fromSec && t < fromSec + forSec ? Math.floor(30 * fromSec) / 30 : t;

async function errorOf(scene: RunScene, startSec = 1) {
  const { value, confidence, details } = await timeDash(paintedRun(scene));
  const finishSec = crossingSec(scene.figures[0].motion, scene.conesM?.[1] ?? 10, startSec);
  return { error: Math.abs(value - (finishSec - startSec)), confidence, details };
}

describe('a dash is timed to 0.03 s, above low confidence', () => {
  const cases: [string, RunScene, number?][] = [
    ['from the second marker to the first', dash({ tappedM: [10, 0] })],
    ['with taps a finger’s width off the cones', dash({ tappedM: [0.45, 9.55] })],
    ['from the floor', dash({ camera: FLOOR })],
    ['from the floor, in front of the cones', { figures: [{ ...athlete, behindM: -0.4 }], camera: FLOOR }],
    ['as a coach hides the finish', dash({ figures: [athlete, passer(() => 9.2, { behindM: -1 })] })],
    ['from a three-point stance', { figures: [{ ...athlete, crouchedUntilSec: 1 }] }],
    ['a metre behind the cones', { figures: [{ ...athlete, behindM: 1 }] }],
    [
      'with a trembling phone',
      dash({ slide: (t) => ({ x: 1.2 * Math.sin(9 * t), y: 0.8 * Math.sin(13 * t) }) }),
    ],
    [
      'as someone walks behind the start, the same way',
      dash({ figures: [athlete, passer(steady(-2.7, 1.3))] }),
    ],
  ];
  const moreCases: typeof cases = [
    ['with a faster friend three lanes away', dash({ figures: [athlete, friend(1, 8.6, 4.5)] })],
    ['from left to right', dash({})],
    ['from right to left', dash({ camera: { mirror: -1 } })],
    [
      'after the phone slips',
      alone(sprint({ startSec: 2.5 }), { durationSec: 5.2, slide: knockAt(1, 22) }),
      2.5,
    ],
    ['through a stall halfway', dash({ times: stalledAt(2, 0.5) })],
    [
      'by a slow, small athlete',
      { figures: [{ motion: sprint({ topMps: 4 }), heightM: 1.4 }], durationSec: 5 },
    ],
    ['in front of the cones', { figures: [{ ...athlete, behindM: -0.6 }] }],
    ['with a crooked, off-centre phone', dash({ camera: { offsetM: 1, yaw: -6, roll: 4, tilt: -8 } })],
    ['with a long lens', dash({ camera: { fov: 45, backM: 16 } })],
    ['with taps halfway up the cones', dash({ tapError: { x: 4, y: -7 } })],
    ['with taps below the cones', dash({ tapError: { x: -4, y: 4 } })],
    ['with a phone that creeps', dash({ slide: (t) => ({ x: 2 * Math.max(0, t - 1), y: 0 }) })],
    ['over taped lines', dash({ taped: true })],
    ['with the finish at the frame’s edge', dash({ camera: { offsetM: -1.15 } })],
    ['with a long shadow', dash({ ground: 'shadows' })],
    ['on a shiny floor', dash({ ground: 'reflections' })],
    ['as the exposure hunts', dash({ exposure: (t) => 0.95 + 0.25 * Math.sin(4 * t) })],
    ['in noisy dusk', dash({ exposure: () => 0.25, noise: 8 })],
    ['in a shirt the colour of the wall', { figures: [{ ...athlete, shirt: [165, 155, 145] }] }],
    ['after swaying forwards', alone(plus(sprint(), sway(0.03, 0.7, 2)))],
    ['after swaying backwards', alone(plus(sprint(), sway(0.03, 0.7, 5)))],
    [
      'after a shuffle forwards',
      alone(plus(sprint({ startSec: 1.5, fromM: -0.45 }), through([0.6, 0], [0.95, 0.25]))),
      1.5,
    ],
    ['after only half a second of stillness', alone(sprint({ startSec: 0.5 }), { durationSec: 2.9 }), 0.5],
    ['after standing for most of the clip', alone(sprint({ startSec: 9 }), { durationSec: 11.4 }), 9],
    [
      'after walking in, and before walking back',
      alone((t) => Math.min(sprint({ startSec: 3 })(t) + through([0, -2.5], [2.4, 0])(t), 21 - 1.5 * t), {
        durationSec: 11,
      }),
      3,
    ],
    ['at 24 fps', dash({ times: steadyTimes(4, 24) })],
    ['at 120 fps', dash({ times: steadyTimes(3.5, 120) })],
    [
      'at a variable rate',
      dash({ times: steadyTimes(4, 60).filter((_, i) => [0, 2, 5, 6, 9].includes(i % 11)) }),
    ],
    [
      'with doubled frames',
      dash({ times: steadyTimes(4, 60), shownSec: (t) => Math.floor(t * 30 + 0.01) / 30 }),
    ],
    [
      'as someone walks behind the start, the other way',
      dash({ figures: [athlete, passer(steady(0.2, -1.3))] }),
    ],
    [
      'as two people stroll past the finish',
      dash({
        figures: [
          athlete,
          passer(steady(8.6, 0.8)),
          passer(steady(7.2, 1.5), { behindM: 4, shirt: [60, 60, 160] }),
        ],
      }),
    ],
    [
      'as someone covers the start just as it comes',
      dash({ figures: [athlete, passer(steady(-2.4, 1.2), { behindM: 1.6 })] }),
    ],
    ['as someone walks behind the finish', dash({ figures: [athlete, passer(steady(15, -1.3))] })],
    ['with someone standing behind the start', dash({ figures: [athlete, passer(() => -1.2)] })],
    ['with someone standing behind the finish', dash({ figures: [athlete, passer(() => 11)] })],
    [
      'as a team-mate in the same kit runs the other way',
      dash({ figures: [athlete, passer(steady(18, -6), { shirt: undefined })] }),
    ],
    [
      'after a faster runner passes behind',
      { figures: [{ motion: sprint({ startSec: 2.5 }) }, passer(steady(-5, 9))], durationSec: 5.2 },
      2.5,
    ],
    [
      'after someone crosses close to the lens',
      {
        figures: [{ motion: sprint({ startSec: 2.5 }) }, passer(steady(3.5, 1.5), { behindM: -8 })],
        durationSec: 5.2,
      },
      2.5,
    ],
    [
      'when the phone is picked up afterwards',
      dash({ durationSec: 5, slide: (t) => ({ x: 90 * Math.max(0, t - 3.8), y: 0 }) }),
    ],
  ];
  it.each(byDepth(cases, [...cases, ...moreCases]))('%s', async (_, scene, startSec) => {
    const { error, confidence, details } = await errorOf(scene, startSec);
    expect(error).toBeLessThanOrEqual(Math.min(0.03, details.margin! + 0.005));
    expect(confidence).not.toBe('low');
  });
});

describe('a dash with weaker evidence is still near, and says why', () => {
  const cases: [string, RunScene, RegExp][] = [
    ['a head start', alone(sprint({ fromM: 0.35 })), /away from the line/],
    ['a knock during the run', dash({ slide: knockAt(2, 32) }), /phone moved/],
    ['taped lines', dash({ taped: true }), /no cone/],
    ['frames that freeze at the finish', dash({ shownSec: frozenAt(2.95, 0.3) }), /camera stalled/],
  ];
  const moreCases: typeof cases = [
    ['no pose at the finish', dash({ poseFails: (t) => t > 2 }), /hard to see at the finish/],
    [
      'cones 7 m apart',
      alone(sprint({ topMps: 6 }), { conesM: [0, 7], camera: { backM: 7 } }),
      /gap between the markers/,
    ],
    ['focus lost at the start', dash({ blurred: (t) => Math.abs(t - 1) < 0.4 }), /lost focus/],
  ];
  it.each(byDepth(cases, [...cases, ...moreCases]))('%s', async (_, scene, finding) => {
    const { error, confidence, details } = await errorOf(scene);
    expect(error).toBeLessThanOrEqual(Math.min(0.06, details.margin! + 0.005));
    expect(confidence).not.toBe('high');
    expect(details.weakest.finding).toMatch(finding);
  });

  it('focus lost at the finish, for which no margin can be promised', async () => {
    const { error, confidence, details } = await errorOf(dash({ blurred: (t) => Math.abs(t - 3.1) < 0.4 }));
    expect(error).toBeLessThanOrEqual(Math.min(0.06, details.margin! + 0.005));
    expect(confidence).toBe('low');
    expect(details.weakest.finding).toMatch(/lost focus/);
  });
});

describe('a dash is refused', () => {
  const cases: [string, string, RunScene][] = [
    ['no_athlete', 'an empty course', { figures: [], noise: 10 }],
    ['marker_off_cone', 'a marker over a metre short of its cone', dash({ tappedM: [0, 8.8] })],
    ['camera_stalled', 'frames that freeze at the start', dash({ shownSec: frozenAt(0.9, 0.3) })],
    ['camera_stalled', 'frames that are missing at the start', dash({ times: stalledAt(0.9, 0.3) })],
    ['no_still_start', 'a flying start', alone(steady(-8, 6))],
    ['finish_not_reached', 'a stop 1 m short', alone(through([1, -0.2], [3.6, 9]), { durationSec: 5 })],
    ['not_alone', 'a race with a friend who keeps level', dash({ figures: [athlete, friend(1.05, 7.9)] })],
    ['not_alone', 'a race with a faster friend', dash({ figures: [athlete, friend(0.9, 8.4)] })],
    ['not_side_on', 'a course that slants across the picture', dash({ camera: { roll: 25 } })],
    ['markers_too_close', 'a distant course', dash({ camera: { backM: 45 } })],
  ];
  const moreCases: typeof cases = [
    ['no_athlete', 'something that is not a person', dash({ poseFails: () => true })],
    ['not_at_start', 'a start 2 m down the course', alone(sprint({ fromM: 2 }))],
    [
      'camera_stalled',
      'a stall in which the runner leaves the picture',
      dash({ times: stalledAt(2.8, 0.8) }),
    ],
    [
      'no_still_start',
      'a flying start from just out of frame',
      alone(steady(-8, 6), { camera: { offsetM: 0.8 } }),
    ],
    [
      'no_still_start',
      'a walk that turns into a run',
      alone(plus(sprint({ startSec: 2, topMps: 6 }), steady(-2.4, 1.2)), { durationSec: 5 }),
    ],
    ['no_still_start', 'a run under way as the clip opens', alone(sprint({ startSec: -0.1 }))],
    ['finish_not_reached', 'a clip that ends before the line', dash({ durationSec: 3.1 })],
    ['finish_not_reached', 'an athlete who never sets off', alone(plus(() => -0.2, sway(0.03, 0.5)))],
    ['camera_moved', 'a knock that turns the phone from the finish', dash({ slide: knockAt(0.3, 110) })],
    [
      'camera_moved',
      'a pan that follows the runner',
      dash({ slide: (t) => ({ x: -40 * Math.max(0, t - 1), y: 0 }) }),
    ],
    ['implausible_time', 'faster than anyone', alone(sprint({ topMps: 12, buildSec: 0.45 }))],
    ['implausible_time', 'a walk', alone(sprint({ topMps: 1.6, buildSec: 0.3 }), { durationSec: 8.5 })],
  ];
  it.each(byDepth(cases, [...cases, ...moreCases]))('as %s for %s', async (code, _, scene) => {
    await expect(timeDash(paintedRun(scene))).rejects.toMatchObject({ code });
  });
});

describe('a dash has no confidence', () => {
  const cases: [string, RunScene, RegExp][] = [
    ['with nothing at its markers', dash({ bare: true }), /No cone or line/],
    ['raced from nearer the phone', dash({ figures: [athlete, friend(1, 8, -1.7)] }), /ran beside you/],
  ];
  const moreCases: typeof cases = [
    [
      'with a marker on tape and a cone further on',
      dash({ taped: true, strayConeM: 11.2 }),
      /No cone or line/,
    ],
  ];
  it.each(byDepth(cases, [...cases, ...moreCases]))('%s', async (_, scene, finding) => {
    const { confidence, details } = await errorOf(scene);
    expect(confidence).toBe('low');
    expect(details.weakest.finding).toMatch(finding);
  });
});

describe('two dashes in a clip', () => {
  const out = sprint({ topMps: 6.5 });
  const back = sprint({ startSec: 7, fromM: 0 });
  const motion: Motion = (t) =>
    t < 4.5 ? Math.min(out(t), 11.3) : through([4.5, 11.3], [6, 10.2])(t) - back(t);

  it('are both listed, and the faster is the result', async () => {
    const { value, details } = await timeDash(paintedRun(alone(motion, { durationSec: 9.5 })));
    const runs = [
      { startSec: 1, finishSec: crossingSec(motion, 10, 1) },
      { startSec: 7, finishSec: crossingSec(motion, 0, 7) },
    ];
    const near = runs.map(({ startSec, finishSec }) => ({
      startSec: expect.closeTo(startSec, 1),
      finishSec: expect.closeTo(finishSec, 1),
    }));
    expect(details.runs).toEqual(near);
    expect(details).toMatchObject(near[1]);
    expect(Math.abs(value - (runs[1].finishSec - 7))).toBeLessThanOrEqual(0.03);
  });

  it('give no confidence in the slower when the faster is lost to a stall', async () => {
    const times = steadyTimes(9.5, 30).filter((t) => Math.abs(t - 7.05) > 0.2);
    const { confidence, details } = await timeDash(paintedRun(alone(motion, { times })));
    expect([confidence, details.runs?.length]).toEqual(['low', 1]);
    expect(details.weakest.finding).toMatch(/Another run/);
  });
});

it('reports progress that never goes back', async () => {
  const fractions: number[] = [];
  await timeDash({ ...paintedRun(dash({})), onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

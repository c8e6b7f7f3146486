import { describe, expect, test } from 'vitest';
import { type Canvas, steadyTimes } from '../../../../tests/support/paintedClip';
import {
  type CourtScene,
  PAINTED_RIM,
  paintedCourt,
  type Play,
} from '../../../../tests/support/paintedCourt';
import { distance } from '../../maths/geometry';
import { freeThrows, shootaround } from '.';

const contextOf = (scene: CourtScene, overrides = {}): any => ({
  clip: paintedCourt(scene),
  marks: { rim: PAINTED_RIM },
  onProgress: () => undefined,
  ...overrides,
});

const inTurn = (...kinds: Play['kind'][]): CourtScene => ({
  plays: kinds.map((kind, i) => ({ kind, atSec: 1.5 + 3 * i })),
  durationSec: 3 * kinds.length + 0.6,
});

const measure = (scene: CourtScene) => freeThrows(contextOf(scene));
const runOf = ({ details }) => details.shots.map(({ made }) => (made ? 'make' : 'miss')).join(' ');
const MIXED = inTurn('swish', 'rimOut', 'rimAndIn');
const NO_SHOTS = { code: 'no_shots', message: 'No shots detected' };

function paintPerson(canvas: Canvas, x: number, top: number, head: number): void {
  canvas.capsule({ x, y: top + head }, { x, y: top + head }, head, [70, 45, 35]);
  canvas.capsule({ x, y: top + 4 * head }, { x, y: top + 14 * head }, 2 * head, [30, 60, 150]);
}

describe('free throws', { timeout: 120_000 }, () => {
  test('finds each kind of shot once, and judges it', async () => {
    const scene = inTurn(
      'swish',
      'rimAndIn',
      'bank',
      'rimOut',
      'highRebound',
      'airBall',
      'inFrontOfNet',
      'pass',
    );
    const result = await measure(scene);
    expect(runOf(result)).toBe('make make make miss miss miss miss');
    expect(result).toMatchObject({
      value: 42.9,
      confidence: 'high',
      details: { makes: 3, attempts: 7, unclear: 0 },
    });
    result.details.shots.forEach(({ atSec }, i) =>
      expect(Math.abs(atSec - scene.plays[i].atSec)).toBeLessThan(0.15),
    );
  });

  test('dribbles and passes are no shots', async () => {
    await expect(measure(inTurn('pass', 'dribble'))).rejects.toMatchObject(NO_SHOTS);
  });

  test('a head bobbing past the hoop is no shot', async () => {
    const inFront = (canvas, sec) =>
      paintPerson(canvas, 120 + 50 * sec, 62 - 22 * Math.abs(Math.sin(5 * sec)), 7);
    await expect(measure({ plays: [], durationSec: 4, inFront })).rejects.toMatchObject(NO_SHOTS);
  });

  test.each([1, 2, 4])('a clip of %i frames has no shots', async (count) => {
    await expect(measure({ ...MIXED, times: steadyTimes(count / 30, 30) })).rejects.toMatchObject(NO_SHOTS);
  });

  test('a shot that the clip cuts off at the rim is left out', async () => {
    expect(runOf(await measure({ ...inTurn('swish', 'swish'), durationSec: 4.45 }))).toBe('make');
  });

  test('a second ball arriving during a rebound is its own shot', async () => {
    const plays: Play[] = [
      { kind: 'rimOut', atSec: 1.5 },
      { kind: 'swish', atSec: 2.4 },
      { kind: 'swish', atSec: 3.6 },
    ];
    expect(runOf(await measure({ plays, durationSec: 5 }))).toBe('miss make make');
  });

  const swayingLeaves = (canvas, sec) => {
    for (let i = 0; i < 90; i++) {
      const leaf = {
        x: 130 + ((i * 37) % 90) + 3 * Math.sin(5 * sec + i),
        y: 4 + ((i * 23) % 60) + 2 * Math.cos(7 * sec + 2 * i),
      };
      canvas.capsule(leaf, leaf, 3, [40, 90 + (i % 4) * 12, 40]);
    }
  };

  test.each<[string, Partial<CourtScene>]>([
    ['at 24 fps', { times: steadyTimes(MIXED.durationSec, 24) }],
    ['at 120 fps', { times: steadyTimes(MIXED.durationSec, 120) }],
    ['with dropped frames', { times: steadyTimes(MIXED.durationSec, 30).filter((_, i) => i % 5 !== 3) }],
    ['with a blue ball', { ballColour: [20, 40, 170] }],
    ['with a drifting phone', { shiftAt: (sec) => ({ x: -1.3 * sec, y: 0.6 * sec }) }],
    ['with swaying leaves behind the hoop', { behind: swayingLeaves }],
    [
      'when the athlete starts in front of the lens',
      { inFront: (canvas, sec) => paintPerson(canvas, 225 - 330 * sec ** 2, -30, 22) },
    ],
  ])('gives the same run %s', async (_, change) => {
    const result = await measure({ ...MIXED, ...change });
    expect(runOf(result)).toBe('make miss make');
    expect(result.confidence).not.toBe('low');
  });

  test('finds the hoop again after a knock between shots', async () => {
    const result = await measure({ ...MIXED, shiftAt: (sec) => ({ x: sec > 2.9 ? -48 : 0, y: 0 }) });
    expect(runOf(result)).toBe('make miss make');
    expect(result.confidence).toBe('high');
  });

  test('a knock that repeating scenery disguises is never trusted with a shot missing', async () => {
    const shiftAt = (sec) => ({ x: sec > 2.9 ? -48 : 0, y: 0 });
    const result = await measure({ ...MIXED, shiftAt, repeatingScenery: true });
    const outcome = result.confidence === 'low' ? result.details.weakest.finding : runOf(result);
    expect(outcome).toMatch(/^(The phone moved|make miss make$)/);
  });

  test('a knock as the ball arrives leaves that shot unclear, and says that the phone moved', async () => {
    const result = await measure({ ...MIXED, shiftAt: (sec) => ({ x: sec > 4.6 ? -12 : 0, y: 0 }) });
    expect(result.details.shots.map(({ unclear }) => unclear)).toEqual([false, true, false]);
    expect(result).toMatchObject({
      confidence: 'low',
      details: { weakest: { finding: expect.stringContaining('knocked') } },
    });
  });

  test('says that a shot may be missing when the hoop was covered', async () => {
    const inFront = (canvas, sec) =>
      sec > 3.4 && sec < 5.9 && canvas.rectangle({ x: 180, y: 0, width: 100, height: 200 }, [48, 56, 72]);
    expect(await measure({ ...MIXED, inFront })).toMatchObject({
      confidence: 'low',
      details: { attempts: 2, weakest: { finding: expect.stringMatching(/blocked.*missing/) } },
    });
  });

  test('measures from the rim that it finds, and reports it', async () => {
    const rim = PAINTED_RIM.map(({ x, y }, end) => ({ x: x + 4 + 12 * end, y: y - 12 }));
    const result = await freeThrows(contextOf(MIXED, { marks: { rim } }));
    expect(runOf(result)).toBe('make miss make');
    result.details.foundMarks.rim.forEach((end, i) => expect(distance(end, PAINTED_RIM[i])).toBeLessThan(3));
  });

  test('without a net, balls through the ring are unclear', async () => {
    const result = await measure({
      ...inTurn('inFrontOfNet', 'inFrontOfNet', 'inFrontOfNet'),
      hasNet: false,
    });
    expect(result).toMatchObject({ confidence: 'low', details: { makes: 3, unclear: 3 } });
  });

  test('refuses a rim too small to watch', async () => {
    const rim = [PAINTED_RIM[0], { ...PAINTED_RIM[0], x: PAINTED_RIM[0].x + 4 }];
    await expect(freeThrows(contextOf(MIXED, { marks: { rim } }))).rejects.toMatchObject({
      code: 'rim_too_small',
    });
  });

  test('looks for the rim, then reads each frame once, and reports even progress', async () => {
    const fractions: number[] = [];
    const context = contextOf(inTurn('swish'), { onProgress: (fraction) => fractions.push(fraction) });
    const { clip } = context;
    const read: number[] = [];
    async function* frames(indices) {
      for await (const frame of clip.frames(indices)) yield (read.push(frame.index), frame);
    }
    await freeThrows({ ...context, clip: { ...clip, frames } });
    const all = clip.times.map((_, i) => i);
    expect(read).toEqual([0, ...all]);
    expect(fractions).toEqual(all.map((i) => (i + 1) / all.length));
  });
});

describe('shootaround', { timeout: 120_000 }, () => {
  test('with no line, every shot is a two and no model is needed', async () => {
    expect(await shootaround(contextOf(MIXED))).toMatchObject({
      value: 66.7,
      confidence: 'high',
      details: {
        makes: 2,
        misses: 1,
        threeMakes: 0,
        threeAttempts: 0,
        lineMarked: false,
        shots: Array(3).fill({ rangeUnknown: false }),
      },
    });
  });

  test('a shooter who cannot be found is a two, and lowers the confidence', async () => {
    const arc = [
      { x: 60, y: 180 },
      { x: 40, y: 190 },
      { x: 90, y: 199 },
    ];
    const loadModel = async () => async () => [new Float32Array(100_000).fill(-10)];
    expect(
      await shootaround(contextOf(inTurn('swish'), { marks: { rim: PAINTED_RIM, arc }, loadModel })),
    ).toMatchObject({
      confidence: 'low',
      details: {
        makes: 1,
        threeAttempts: 0,
        lineMarked: true,
        shots: [{ three: false, unclear: false, rangeUnknown: true }],
        weakest: { finding: expect.stringContaining('feet could not be seen') },
      },
    });
  });
});

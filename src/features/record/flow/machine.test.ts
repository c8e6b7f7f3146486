import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import { initialState, STOP_TIMEOUT_SEC, transition } from './machine';
import type { RecordEvent } from './state';

const RECORD: RecordEvent = { type: 'record', marks: {}, previewAspect: 16 / 9 };
const space = (freeBytes: number | null): RecordEvent => ({ type: 'spaceRead', freeBytes });
const tick = (elapsedSec: number): RecordEvent => ({ type: 'ticked', elapsedSec });
const ROLLING: RecordEvent[] = [space(10e9), RECORD, { type: 'skipCountdown' }];
const BACKGROUND: RecordEvent = { type: 'interrupted', by: 'backgrounded' };

const run = (events: RecordEvent[], drill: DrillCode = 'vertical_jump') =>
  events.reduce(transition, initialState(drill));
const stageAfter = (...events: RecordEvent[]) => run(events).stage;

describe('before recording', () => {
  test('the countdown lasts 10 s, and the limit runs from its end', () => {
    expect(stageAfter(space(10e9), RECORD, tick(9))).toEqual({ step: 'countdown', secondsLeft: 1 });
    expect(stageAfter(space(10e9), RECORD, tick(10))).toMatchObject({ step: 'recording', elapsedSec: 0 });
  });

  test('under 200 MB free, recording is blocked, even once the countdown has begun', () => {
    expect(stageAfter(space(199_999_999), RECORD).step).toBe('framing');
    expect(stageAfter(space(200_000_000), RECORD).step).toBe('countdown');
    expect(stageAfter(space(10e9), RECORD, space(1e6)).step).toBe('framing');
  });

  test('a phone that will not report its free space can still record', () => {
    expect(stageAfter(space(null), RECORD).step).toBe('countdown');
  });

  test('the preview’s shape goes to the analyser only with marks', () => {
    expect(run(ROLLING, 'dash_10m').setup.previewAspect).toBe(16 / 9);
    expect(run(ROLLING, 'juggles').setup.previewAspect).toBeUndefined();
  });

  test('whatever is free, the allowed recording fits with room to spare', () => {
    fc.assert(
      fc.property(fc.constantFrom(...DRILL_CODES), fc.integer({ min: 200, max: 5000 }), (drill, freeMb) => {
        const { maxSec, maxBytes } = run([space(freeMb * 1e6)], drill).setup.allowance!;
        expect(maxSec).toBeGreaterThanOrEqual(Math.min(DRILLS[drill].maxClipSec, 120));
        expect(maxSec * 0.625).toBeLessThanOrEqual(freeMb - 100);
        expect(maxBytes).toBeLessThan(Math.min(freeMb * 1e6, 2 ** 31));
      }),
      { seed: 1 },
    );
  });
});

describe('while recording', () => {
  test.each([
    ['vertical_jump', 15],
    ['dash_10m', 20],
    ['shuttle_5105', 20],
    ['free_throws', 600],
    ['shootaround', 600],
    ['freestyle_dribble', 300],
    ['juggles', 300],
  ] as const)('%s stops at %i s', (drill, limit) => {
    expect(run([...ROLLING, tick(limit - 1)], drill).stage).not.toHaveProperty('stop');
    expect(run([...ROLLING, tick(limit)], drill).stage).toHaveProperty('stop');
  });

  test('a clip that the camera ends early, unasked, is not analysed', () => {
    expect(stageAfter(...ROLLING, { type: 'recorded', elapsedSec: 6 })).toEqual({
      step: 'framing',
      interruption: 'cameraError',
    });
    expect(stageAfter(...ROLLING, { type: 'recorded', elapsedSec: 14.8 }).step).toBe('analysing');
  });

  test('backgrounding ends the attempt, unless Stop was pressed first', () => {
    expect(stageAfter(...ROLLING, BACKGROUND)).toEqual({ step: 'framing', interruption: 'backgrounded' });
    const returned = stageAfter(
      ...ROLLING,
      { type: 'stop' },
      BACKGROUND,
      tick(900),
      { type: 'recorded', elapsedSec: 900 },
      BACKGROUND,
    );
    expect(returned.step).toBe('analysing');
  });

  test('a camera that never answers Stop becomes an error', () => {
    const waiting = Array.from({ length: STOP_TIMEOUT_SEC + 1 }, (_, second) => tick(second));
    expect(stageAfter(...ROLLING, { type: 'stop' }, ...waiting)).toEqual({
      step: 'framing',
      interruption: 'cameraError',
    });
  });

  test('a disk that fills stops the recording, which is still analysed', () => {
    expect(stageAfter(...ROLLING, space(150e6))).not.toHaveProperty('stop');
    expect(stageAfter(...ROLLING, space(99e6), { type: 'recorded', elapsedSec: 3 })).toMatchObject({
      step: 'analysing',
      stoppedForSpace: true,
    });
  });
});

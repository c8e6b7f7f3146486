import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DRILL_CODES, DRILLS, type DrillCode } from '@/lib/drills';
import { initialState, STOP_TIMEOUT_SEC, transition } from './machine';
import type { RecordEvent } from './state';

const RECORD: RecordEvent = { type: 'record', marks: {}, previewAspect: 16 / 9, countdownSec: 10 };
const space = (freeBytes: number | null): RecordEvent => ({ type: 'spaceRead', freeBytes });
const tick = (elapsedSec: number): RecordEvent => ({ type: 'ticked', elapsedSec });
const ROLLING: RecordEvent[] = [space(10e9), RECORD, { type: 'skipCountdown' }];
const BACKGROUND: RecordEvent = { type: 'interrupted', by: 'backgrounded' };

const run = (events: RecordEvent[], drill: DrillCode = 'vertical_jump') =>
  events.reduce(transition, initialState(drill));
const stageAfter = (...events: RecordEvent[]) => run(events).stage;

describe('before recording', () => {
  test.each([5, 10, 20])('the countdown lasts the chosen %i s, and the limit runs from its end', (sec) => {
    const counting = [space(10e9), { ...RECORD, countdownSec: sec }];
    expect(stageAfter(...counting, tick(sec - 1))).toMatchObject({ step: 'countdown', secondsLeft: 1 });
    expect(stageAfter(...counting, tick(sec))).toMatchObject({ step: 'recording', elapsedSec: 0 });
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
      take: { stoppedBy: 'diskFull' },
    });
  });
});

describe.each(['free_throws', 'shootaround', 'freestyle_dribble', 'juggles'] as const)(
  'an interrupted %s',
  (drill) => {
    const after = (...events: RecordEvent[]) => run([...ROLLING, tick(240), ...events], drill).stage;

    test.each(['backgrounded', 'cameraError'] as const)('is measured, and says that it was %s', (by) => {
      expect(after({ type: 'interrupted', by })).toMatchObject({ step: 'recording', stop: { by } });
      expect(
        after({ type: 'interrupted', by }, tick(900), { type: 'recorded', elapsedSec: 900 }),
      ).toMatchObject({
        step: 'analysing',
        take: { stoppedBy: by, filmedSec: 240 },
      });
    });

    test('is measured when the camera ends it unasked', () => {
      expect(after({ type: 'recorded', elapsedSec: 240.5 })).toMatchObject({
        take: { stoppedBy: 'cameraError', filmedSec: 240.5 },
      });
    });

    test('names the true cause when the camera returns nothing', () => {
      expect(after(BACKGROUND, { type: 'recordingLost', to: 'cameraError' })).toEqual({
        step: 'framing',
        interruption: 'backgrounded',
      });
    });

    test('did not stop early if Stop came first', () => {
      const stage = after({ type: 'stop' }, BACKGROUND, { type: 'recorded', elapsedSec: 241 });
      expect(stage).toMatchObject({ step: 'analysing', take: { stoppedBy: undefined } });
    });
  },
);

describe('after recording', () => {
  const details = { startSec: 1, finishSec: 3, highlightSec: 3, weakest: { finding: 'A clear view.' } };
  const MEASURED: RecordEvent = {
    type: 'analysed',
    outcome: { status: 'ready', value: 2, confidence: 'high', details },
  };
  const REFUSED: RecordEvent = {
    type: 'analysed',
    outcome: { status: 'failed', code: 'no_run', reason: 'No run' },
  };
  const MOVE: RecordEvent = { type: 'moveMarks' };
  const CANCEL: RecordEvent = { type: 'cancel' };
  const marks = {
    markers: [
      { x: 0.1, y: 0.7 },
      { x: 0.9, y: 0.7 },
    ],
  } as const;
  const AGAIN = { type: 'measureAgain', marks } as RecordEvent;
  const GO_AGAIN: RecordEvent[] = [MEASURED, { type: 'save', goAgain: true }, { type: 'saved' }];
  const FILMED: RecordEvent[] = [
    ...ROLLING,
    { type: 'stop' },
    { type: 'recorded', elapsedSec: 5 },
    { type: 'filesReady', files: { uri: 'clip' } },
  ];
  const after = (...events: RecordEvent[]) => run([...FILMED, ...events], 'dash_10m').stage;

  test.each([MEASURED, REFUSED])(
    'the same clip is measured with moved marks, and Cancel loses nothing',
    (verdict) => {
      expect(after(verdict, MOVE, AGAIN, MEASURED)).toMatchObject({
        step: 'result',
        take: { uri: 'clip', marks },
      });
      expect(after(verdict, MOVE, CANCEL)).toEqual(after(verdict));
      expect(after(verdict, MOVE, AGAIN, CANCEL)).toEqual(after(verdict));
    },
  );

  test('Keep clip stays on through measuring again', () => {
    const stage = after(
      MEASURED,
      { type: 'keepChanged', keep: true },
      MOVE,
      AGAIN,
      REFUSED,
      MOVE,
      AGAIN,
      MEASURED,
    );
    expect(stage).toMatchObject({ step: 'result', take: { keep: true } });
  });

  test('a failure cannot be saved', () => {
    const save: RecordEvent = { type: 'save', goAgain: false };
    expect(after(REFUSED, save, CANCEL)).toEqual(after(REFUSED));
    const refused = [MEASURED, MOVE, AGAIN, REFUSED];
    expect(after(...refused, save)).toEqual(after(...refused));
  });

  test('a result outlives any number of failures with moved marks', () => {
    const detours = [
      [MOVE, AGAIN, REFUSED],
      [MOVE, CANCEL],
      [MOVE, AGAIN, CANCEL],
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...detours)), (more) => {
        expect(after(MEASURED, ...detours[0], ...more.flat(), CANCEL)).toEqual(after(MEASURED));
      }),
      { seed: 1 },
    );
  });

  test('marks cannot be moved in a drill that has none, or once Save has been pressed', () => {
    expect(run([...FILMED, MEASURED, MOVE], 'juggles').stage.step).toBe('result');
    expect(after(MEASURED, { type: 'save', goAgain: false }, { type: 'saveFailed' }, MOVE).step).toBe(
      'result',
    );
  });

  test('marks cannot be moved on a clip that was filmed the other way up', () => {
    const outcome = { status: 'failed', code: 'phone_turned', reason: 'The phone was turned' } as const;
    expect(after({ type: 'analysed', outcome }, MOVE).step).toBe('failed');
  });

  test('going again is called off by the background or a full disk', () => {
    expect(after(...GO_AGAIN, space(10e9))).toEqual({ step: 'framing', goingAgain: true });
    expect(after(...GO_AGAIN, BACKGROUND)).toEqual({ step: 'framing' });
    expect(after(...GO_AGAIN, space(1e6), space(10e9))).toEqual({ step: 'framing' });
  });
});

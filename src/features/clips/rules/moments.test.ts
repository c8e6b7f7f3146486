import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DRILL_CODES, type DrillCode } from '@/lib/drills';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { formatFrameTime, frameNear, seekTimeFor } from './frameSteps';
import { actionOf, momentsOf } from './moments';

const listed = (drill: DrillCode, changes = {}) =>
  momentsOf(drill, { ...sampleResult(drill).details, ...changes }).map(({ within, label, doubt, atSec }) =>
    [within, label, doubt, atSec].filter(Boolean).join(' | '),
  );

test('each kind of finding becomes a moment, as the first release stored it', () => {
  expect(listed('vertical_jump')).toEqual([
    'Jump 1 | Take-off | 3.2',
    'Jump 1 | Landing | 3.75',
    'Jump 2 | Take-off | 7.1',
    'Jump 2 | Landing | 7.7',
  ]);
  expect(listed('dash_10m')).toEqual(['Start | 3.1', 'Finish | 5.14']);
  expect(listed('shuttle_5105')).toEqual(['Start | 2', 'Turn 1 | 3.4', 'Turn 2 | 5.75', 'Finish | 7.12']);
  expect(listed('shootaround').slice(0, 3)).toEqual([
    'Shot 1 | Make | 4',
    'Shot 2 | Miss, three | 13',
    'Shot 3 | Make, three | 22',
  ]);
  expect(listed('freestyle_dribble')).toEqual(['First dribble | 4', 'Last dribble | 77.5']);
  expect(listed('juggles').slice(2)).toEqual(['Streak 2 | First touch | 12', 'Streak 2 | Ends at 23 | 25']);
});

test('every run is listed, and a shot in doubt says why', () => {
  const runs = [
    { startSec: 1, finishSec: 3.2 },
    { startSec: 9, finishSec: 11 },
  ];
  expect(listed('dash_10m', { runs })).toContain('Run 2 | Finish | 11');
  const shots = [
    { atSec: 1, made: true, unclear: true },
    { atSec: 2, made: false, rangeUnknown: true },
  ];
  expect(listed('shootaround', { shots })).toEqual([
    'Shot 1 | Make | unclear | 1',
    'Shot 2 | Miss | feet not seen | 2',
  ]);
});

test('the replay repeats the best try, with a lead on each side', () => {
  expect(actionOf(sampleResult('vertical_jump').details)).toEqual({ fromSec: 5.6, toSec: 9.2 });
  expect(actionOf(sampleResult('juggles').details)).toEqual({ fromSec: 10.5, toSec: 26.5 });
  for (const drill of DRILL_CODES) {
    const { fromSec, toSec } = actionOf(sampleResult(drill).details);
    expect(toSec - fromSec).toBeGreaterThan(3);
  }
});

test('a step lands on the very next frame, and stops at the ends of the clip', () => {
  const rates = fc.constantFrom(24, 29.97, 30, 60);
  fc.assert(
    fc.property(rates, fc.nat(999), fc.constantFrom(-1, 1), (rate, frame, step) => {
      const frames = { frameSec: 1 / rate, durationSec: 1000 / rate };
      const seekSec = seekTimeFor(frameNear(frame / rate, frames, step), frames.frameSec);
      // Android seeks in whole milliseconds.
      expect(Math.floor((Math.floor(seekSec * 1000) / 1000) * rate)).toBe(
        Math.min(999, Math.max(0, frame + step)),
      );
    }),
    { seed: 1 },
  );
});

test('a frame’s time never shows 100 hundredths', () => {
  expect([0, 2.6667, 59.996, 65.37].map(formatFrameTime)).toEqual([
    '0:00.00',
    '0:02.67',
    '1:00.00',
    '1:05.37',
  ]);
});

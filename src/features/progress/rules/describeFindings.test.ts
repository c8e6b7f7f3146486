import { expect, test } from 'vitest';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { describeFindings } from './describeFindings';

test.each([
  [
    'vertical_jump',
    '2 jumps found; Take-off at 3.20 s: 0.55 s in the air; Take-off at 7.10 s: 0.60 s in the air (best)',
  ],
  ['dash_10m', 'Found in the clip; Start: at 3.10 s; Finish: at 5.14 s'],
  [
    'shuttle_5105',
    'Found in the clip; Start: at 2.00 s; Turn 1: at 3.40 s; Turn 2: at 5.75 s; Finish: at 7.12 s',
  ],
  ['free_throws', '10 shots found; Makes: 7; Misses: 3'],
  ['shootaround', '10 shots found; Makes: 7; Misses: 3; 3-pointers: 2/4; Unclear shots: 1'],
  ['freestyle_dribble', '148 bounces found; First: at 0:04; Last: at 1:17'],
  ['juggles', '2 streaks found; 0:04 to 0:08: 8 touches; 0:12 to 0:25: 23 touches (best)'],
] as const)('%s says what was found and when', (drill, expected) => {
  const { heading, rows } = describeFindings(drill, sampleResult(drill).details);
  const lines = rows.map(({ label, value, best }) => `${label}: ${value}${best ? ' (best)' : ''}`);
  expect([heading, ...lines].join('; ')).toBe(expected);
});

import { expect, test } from 'vitest';
import { formatMargin } from '@/lib/formatDrillValue';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { describeFindings } from './describeFindings';

function described(drill, change = {}, units = 'imperial') {
  const { tiles, heading, rows } = describeFindings(
    drill,
    sampleResult(drill).value,
    { ...sampleResult(drill).details, ...change },
    units,
  );
  const line = ({ label, value, note, best }) =>
    `${label}: ${value}${note ? `, ${note}` : ''}${best ? ' (best)' : ''}`;
  return [...tiles.map(line), heading, ...rows.map(line)].join('; ');
}

test.each([
  [
    'vertical_jump',
    'Mean jump: 16.0 in; 2 jumps found; Jump 1: 14.6 in, 0.55 s in the air; Jump 2: 17.4 in, 0.60 s in the air (best)',
  ],
  ['dash_10m', '1 run found'],
  ['shuttle_5105', 'First 5 yd: 1.40 s; Across 10 yd: 2.35 s; Last 5 yd: 1.37 s; 1 run found'],
  ['free_throws', 'Makes: 7; Misses: 3; 10 shots found'],
  ['shootaround', 'Makes: 7; Misses: 3; 3-pointers: 2/4; 10 shots found; Unclear shots: 1'],
  ['freestyle_dribble', 'Dribbles a minute: 120; Time: 1:13; 148 dribbles found'],
  [
    'juggles',
    'All touches: 31; Mean streak: 15.5; 2 streaks found; Streak 1: 8 touches, lasted 4 s; Streak 2: 23 touches, lasted 13 s (best)',
  ],
])('%s gives its training numbers', (drill, expected) => {
  expect(described(drill)).toBe(expected);
});

test('several runs are listed in order, and the quickest is the best', () => {
  const runs = [
    { startSec: 1, finishSec: 3.2 },
    { startSec: 9.1, finishSec: 11.14 },
  ];
  expect(described('dash_10m', { ...runs[1], runs })).toBe(
    'Mean run: 2.12 s; 2 runs found; Run 1: 2.20 s; Run 2: 2.04 s (best)',
  );
});

test('the best jump is listed as the result, whatever its rounded times give', () => {
  const jumps = [
    { takeoffSec: 1, landingSec: 1.5 },
    { takeoffSec: 3, landingSec: 3.599 },
  ];
  expect(described('vertical_jump', { jumps })).toMatch(/Jump 2: 17.4 in, 0.60 s in the air \(best\)$/);
});

test('splits add up to the run’s time, which their own roundings would miss', () => {
  expect(described('shuttle_5105', { startSec: 0, turnsSec: [1.404, 3.708], finishSec: 5.114 })).toBe(
    'First 5 yd: 1.40 s; Across 10 yd: 2.31 s; Last 5 yd: 1.41 s; 1 run found',
  );
});

test.each([
  [false, 'Makes: 7; Misses: 3; 10 shots found'],
  [undefined, 'Makes: 7; Misses: 3; 10 shots found'],
  [true, 'Makes: 7; Misses: 3; 3-pointers: None; 10 shots found'],
])('with no threes taken and lineMarked %s, there is no 0/0', (lineMarked, expected) => {
  expect(described('shootaround', { threeMakes: 0, threeAttempts: 0, unclear: 0, lineMarked })).toBe(
    expected,
  );
});

test('one dribble has no pace, and heights follow the units', () => {
  expect(described('freestyle_dribble', { eventsSec: [4] })).toBe('1 dribble found');
  expect(described('vertical_jump', {}, 'metric')).toMatch(/^Mean jump: 40.6 cm.*Jump 2: 44.2 cm/);
});

test.each([
  ['vertical_jump', 0.5, 'imperial', '± 0.5'],
  ['vertical_jump', 0.41, 'imperial', '± 0.5'],
  ['vertical_jump', 0.5, 'metric', '± 1.3'],
  ['dash_10m', 0.07, 'metric', '± 0.07'],
  ['dash_10m', 0.003, 'imperial', '± 0.01'],
] as const)('a %s margin of %d in %s units reads %s', (drill, margin, units, expected) => {
  expect(formatMargin(drill, margin, units)).toBe(expected);
});

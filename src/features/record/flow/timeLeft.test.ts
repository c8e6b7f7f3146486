import { expect, test } from 'vitest';
import { createTimeLeft, formatTimeLeft } from './timeLeft';

function estimator() {
  let nowMs = 0;
  const timeLeft = createTimeLeft(() => nowMs);
  return (atSec: number, progress: number) => {
    nowMs = atSec * 1000;
    return timeLeft(progress);
  };
}

test('follows the pace, leaving out the time that the models took to load', () => {
  const at = estimator();
  expect([at(0, 0), at(30, 0.125), at(31, 0.13), at(40, 0.25)]).toEqual([
    undefined,
    undefined,
    undefined,
    60,
  ]);
});

test('starts afresh when the analysis restarts', () => {
  const at = estimator();
  expect([at(0, 0.25), at(10, 0.5), at(500, 0), at(501, 0.25), at(506, 0.5)]).toEqual([
    undefined,
    20,
    undefined,
    undefined,
    10,
  ]);
});

test.each([
  [3, 'Almost done'],
  [22, 'About 25 s left'],
  [56, 'About 1 min left'],
  [160, 'About 3 min left'],
])('%i s reads "%s"', (seconds, text) => {
  expect(formatTimeLeft(seconds)).toBe(text);
});

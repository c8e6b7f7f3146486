import { sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bestPath } from './bestPath';

const RULES = {
  maxGapSec: 2,
  rewardOf: ({ reward }) => reward,
  stepCost: (from, to, before) => (before ? Math.abs(to.x - 2 * from.x + before.x) : 1),
};
const totalOf = (path) =>
  sum(path, (one, i) => one.reward - (i > 0 ? RULES.stepCost(path[i - 1], one, path[i - 2]) : 0));

/** The best total of every chain that carries on from this one. */
function bestByTrial(frames, path = []) {
  const last = path.at(-1);
  const next = frames
    .flat()
    .filter(({ timeSec }) => !last || (timeSec > last.timeSec && timeSec - last.timeSec <= RULES.maxGapSec));
  return Math.max(totalOf(path), ...next.map((one) => bestByTrial(frames, [...path, one])));
}

describe('bestPath', () => {
  it('is the best of all chains, when every way is kept', () => {
    const candidate = fc.record({ x: fc.nat(6), reward: fc.integer({ min: -2, max: 5 }) });
    fc.assert(
      fc.property(fc.array(fc.array(candidate, { maxLength: 3 }), { maxLength: 6 }), (untimed) => {
        const frames = untimed.map((some, timeSec) => some.map((one) => ({ ...one, timeSec })));
        expect(totalOf(bestPath(frames, { ...RULES, ways: Infinity }))).toBe(bestByTrial(frames));
      }),
      { seed: 1 },
    );
  });

  it('starts again after a long gap only for more than that costs', () => {
    const frames = [0, 1, 2, 10, 11, 20].map((timeSec) => [{ timeSec, x: 0, reward: 3 }]);
    const timesWith = (restartCost) => bestPath(frames, { ...RULES, restartCost }).map((one) => one.timeSec);
    expect(timesWith(undefined)).toEqual([0, 1, 2]);
    expect(timesWith(4)).toEqual([0, 1, 2, 10, 11]);
  });
});

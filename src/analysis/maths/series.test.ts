import { least, sort } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Recent } from '../vision/recent';
import { during, nearestInTime, stretchesWhere, valueAt } from './series';

const moment = fc.integer({ min: 0, max: 200 });
const series = fc
  .uniqueArray(moment, { minLength: 1 })
  .map((times) => sort(times).map((timeSec) => ({ timeSec })));

it('finds samples by time as a plain search would', () => {
  const agrees = fc.property(series, moment, moment, (samples, fromSec, toSec) => {
    expect(during(samples, { fromSec, toSec })).toEqual(
      samples.filter(({ timeSec }) => timeSec >= fromSec && timeSec <= toSec),
    );
    const atSec = fromSec + 0.25;
    expect(nearestInTime(samples, atSec)).toBe(least(samples, ({ timeSec }) => Math.abs(timeSec - atSec)));
    const inside = Math.min(Math.max(atSec, samples[0].timeSec), samples.at(-1).timeSec);
    expect(valueAt(samples, atSec, ({ timeSec }) => 3 * timeSec)).toBeCloseTo(3 * inside);
  });
  fc.assert(agrees, { seed: 1 });
});

it('gives the unbroken stretches that hold', () => {
  expect(stretchesWhere([1, 2, 0, 0, 3, 0], (value) => value > 0)).toEqual([[1, 2], [3]]);
});

it('keeps a few seconds at a pace, and hands on what has aged out', () => {
  const recent = new Recent<{ timeSec: number; memory: object }>(1, 10);
  const memories = new Set<object>();
  for (let frame = 0; frame < 900; frame++) {
    recent.add(frame / 30, (spare) => ({ timeSec: frame / 30, memory: spare?.memory ?? {} }));
    memories.add(recent.kept.at(-1).memory);
  }
  expect(recent.kept.length).toBeOneOf([10, 11]);
  expect(recent.nearest(29.52).timeSec).toBeCloseTo(29.5);
  expect(memories.size).toBeLessThan(30);
});

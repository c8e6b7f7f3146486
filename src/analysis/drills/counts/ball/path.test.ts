import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { bestPath } from './path';

const at = (frame: number, x: number, y: number, reward: number) => ({
  timeSec: frame / 30,
  x,
  y,
  width: 20,
  reward,
});
const ballIn = (frame: number) => at(frame, 100, 200 - 60 * Math.abs(Math.sin(frame / 5)), 3);

describe('bestPath', () => {
  it('stays with the ball when something far off looks better for a frame', () => {
    const frames = range(40).map((frame) => [
      ballIn(frame),
      ...(frame % 7 === 3 ? [at(frame, 220, 40, 6)] : []),
    ]);
    expect(bestPath(frames)).toEqual(range(40).map(ballIn));
  });

  it('leaves a gap while the ball is hidden, and finds it again however long that was', () => {
    const seen = range(120).filter((frame) => frame < 20 || (frame > 26 && frame < 40) || frame > 100);
    const frames = range(120).map((frame) => [
      at(frame, 160, 210, -0.5),
      ...(seen.includes(frame) ? [ballIn(frame)] : []),
    ]);
    expect(bestPath(frames)).toEqual(seen.map(ballIn));
  });

  it('is empty when nothing looks like a ball', () => {
    expect(bestPath(range(30).map((frame) => [at(frame, 160, 210, -0.5)]))).toEqual([]);
  });
});

import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { ballPath, plainBall } from './path';

const at = (frame: number, x: number, y: number, reward: number) => ({
  timeSec: frame / 30,
  x,
  y,
  width: 20,
  odds: reward,
  reward,
});
const ballIn = (frame: number) => at(frame, 100, 200 - 60 * Math.abs(Math.sin(frame / 5)), 3);

describe('ballPath', () => {
  it('stays with the ball when something far off looks better for a frame', () => {
    const frames = range(40).map((frame) => [
      ballIn(frame),
      ...(frame % 7 === 3 ? [at(frame, 220, 40, 6)] : []),
    ]);
    expect(ballPath(frames)).toEqual(range(40).map(ballIn));
  });

  it('leaves a gap while the ball is hidden, and finds it again however long that was', () => {
    const seen = range(120).filter((frame) => frame < 20 || (frame > 26 && frame < 40) || frame > 100);
    const frames = range(120).map((frame) => [
      at(frame, 160, 210, -0.5),
      ...(seen.includes(frame) ? [ballIn(frame)] : []),
    ]);
    expect(ballPath(frames)).toEqual(seen.map(ballIn));
  });

  it('prefers a faint flying ball to a plain spare, which alone is no path', () => {
    const spareIn = (frame: number) => at(frame, 220, 200, 5);
    expect(ballPath(range(60).map((frame) => [spareIn(frame), ballIn(frame)]))).toEqual(
      range(60).map(ballIn),
    );
    expect(ballPath(range(60).map((frame) => [spareIn(frame)]))).toEqual([]);
  });

  it('is empty when nothing looks like a ball', () => {
    expect(ballPath(range(30).map((frame) => [at(frame, 160, 210, -0.5)]))).toEqual([]);
  });
});

describe('plainBall', () => {
  const [before, ball, stray] = [at(0, 100, 200, 5), at(1, 100, 185, 5), at(1, 220, 40, 7)];

  it('is the one that came on from the frame before, and not a better match far off', () => {
    expect(plainBall([stray, ball], [before])).toBe(ball);
  });

  it('is none while only a stray match is plain', () => {
    expect(plainBall([stray, { ...ball, reward: 1 }], [before])).toBeUndefined();
  });
});

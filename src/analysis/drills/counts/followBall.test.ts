import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { believable } from './followBall';

const BLOCKED = { kind: 'blocked' as const, fromSec: 1, toSec: 2 };
const isBlocked = (timeSec) => timeSec >= BLOCKED.fromSec && timeSec <= BLOCKED.toSec;
const fixesAlong = (yAt) =>
  range(90).map((frame) => ({ timeSec: frame / 30, x: 0, y: yAt(frame / 30), width: 10, odds: 5 }));
const log = { troubles: () => [BLOCKED] };

it('takes nothing that rests in a blocked view for the ball, and keeps a rest in plain view', () => {
  const resting = fixesAlong(() => 0);
  expect(believable(resting, log)).toEqual(resting.filter(({ timeSec }) => !isBlocked(timeSec)));
});

it('keeps a ball that is seen flying past what blocks the view', () => {
  const flying = fixesAlong((timeSec) => 100 * timeSec);
  expect(believable(flying, log)).toEqual(flying);
});

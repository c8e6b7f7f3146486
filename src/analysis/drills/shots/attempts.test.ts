import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ballAt, netSwingAt, PLAYS, type Play } from '../../../../tests/support/paintedCourt';
import { steadyTimes } from '../../../../tests/support/paintedClip';
import { ArcLinker } from './arcs';
import { AttemptLog } from './attempts';
import { GRAVITY } from './hoop';
import { judge } from './verdict';

const LOOKS = { width: 0.55, roundness: 0.75, contrast: 120, crowding: 0 };
const isWatched = ({ x, y }) => Math.abs(x) < 4.5 && y > -4.5 && y < 3.25;

function verdictsOn(
  plays: Play[],
  { fps = 30, side = 1, isSeen = (_ball, _timeSec) => true, jitter = [0] } = {},
) {
  const times = steadyTimes(plays.at(-1)!.atSec + 3, fps);
  const linker = new ArcLinker();
  const arcs = times.flatMap((timeSec, i) => {
    const balls = plays
      .flatMap((play) => ballAt(play, timeSec) ?? [])
      .filter((ball) => isWatched(ball) && isSeen(ball, timeSec));
    const [dx, dy] = [jitter[i % jitter.length], jitter[(i + 3) % jitter.length]];
    return linker.add(
      timeSec,
      balls.map(({ x, y }) => ({ ...LOOKS, timeSec, x: side * x + dx, y: y + dy })),
    );
  });
  const log = new AttemptLog(false);
  [...arcs, ...linker.finish()].forEach((arc) => log.add(arc));
  const net = times.map((timeSec) => ({ timeSec, netStir: 0.05 + 4 * Math.abs(netSwingAt(plays, timeSec)) }));
  return judge(log.attempts, net, false);
}

test('any run of plays gives one verdict for each shot, from either side and at any frame rate', () => {
  const filming = fc.record({
    fps: fc.constantFrom(20, 24, 25, 30),
    side: fc.constantFrom(-1, 1),
    jitter: fc.array(
      fc.integer({ min: -3, max: 3 }).map((n) => n / 100),
      { minLength: 7, maxLength: 7 },
    ),
  });
  const kinds = fc.array(fc.constantFrom(...(Object.keys(PLAYS) as Play['kind'][])), { maxLength: 8 });
  fc.assert(
    fc.property(kinds, filming, fc.integer({ min: 300, max: 500 }), (rest, options, gap) => {
      const plays = ['swish' as const, ...rest].map((kind, i) => ({ kind, atSec: 1.5 + (i * gap) / 100 }));
      const shots = plays.filter(({ kind }) => kind !== 'pass' && kind !== 'dribble');
      expect(verdictsOn(plays, options).map(({ made }) => made)).toEqual(
        shots.map(({ kind }) => 'netSec' in PLAYS[kind]),
      );
    }),
    { seed: 5, numRuns: 150 },
  );
}, 60_000);

const SWISH: Play[] = [{ kind: 'swish', atSec: 1.5 }];

test('a ball hidden inside the net is still a clear make', () => {
  expect(verdictsOn(SWISH, { isSeen: ({ y }) => y < -0.3 || y > 1.1 })).toMatchObject([
    { made: true, unclear: false },
  ]);
});

test('a ball never seen to come out of a swinging net is an unclear make', () => {
  expect(verdictsOn(SWISH, { isSeen: ({ y }) => y < -0.3 })).toMatchObject([{ made: true, unclear: true }]);
});

const underNet = ({ x, y }) => y > 0.5 && x > -1;

test.each([
  ['swish', [{ unclear: false }, { made: true, unclear: true }]],
  ['inFrontOfNet', [{ unclear: false }]],
] as const)('a %s that is only seen under the net counts if the net swings', (kind, verdicts) => {
  const isSeen = (ball, timeSec) => timeSec < 3 || underNet(ball);
  expect(verdictsOn([...SWISH, { kind, atSec: 5 }], { isSeen })).toMatchObject(verdicts);
});

test('when no ball is ever seen in the air, there are no shots', () => {
  expect(verdictsOn(SWISH, { isSeen: underNet })).toEqual([]);
});

test('a ball lost while it rolls round the rim is counted once', () => {
  const arcOf = (timeSec, places) =>
    places.map(([x, y], i) => ({ ...LOOKS, timeSec: timeSec + i / 30, x, y }));
  const falling = (fromY, count) =>
    Array.from({ length: count }, (_, i) => [0, fromY + (GRAVITY * (i / 30) ** 2) / 2]);
  const log = new AttemptLog(false);
  log.add(arcOf(1, falling(-3.5, 17)));
  log.add(arcOf(2.9, falling(-0.7, 18)));
  expect(log.attempts).toMatchObject([{ arcs: { length: 2 } }]);
});

test('a shot that the top of the frame hides is known by its rebound from the rim', () => {
  const isSeen = (_, timeSec) => timeSec >= 1.5;
  expect(verdictsOn([{ kind: 'rimOut', atSec: 1.5 }], { isSeen })).toMatchObject([
    { made: false, unclear: false },
  ]);
});

test('a hand that comes down wide of the hoop is no air ball', () => {
  const hand = steadyTimes(0.35, 30).map((timeSec) => ({
    ...LOOKS,
    timeSec,
    x: -2.8,
    y: -1.8 + 9 * timeSec ** 2,
  }));
  expect(new AttemptLog(false).add(hand)).toBeUndefined();
});

test('a rebound that is not seen going up is not a second shot', () => {
  const isSeen = ({ x, y }) => !(x > -0.6 && x < 0.28 && y < -0.6);
  expect(verdictsOn([{ kind: 'highRebound', atSec: 1.5 }], { isSeen })).toMatchObject([{ made: false }]);
});

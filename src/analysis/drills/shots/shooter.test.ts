import { range } from 'd3-array';
import { expect, test, vi } from 'vitest';
import { Canvas } from '../../../../tests/support/paintedClip';
import { ballAt } from '../../../../tests/support/paintedCourt';
import { wholeFrame } from '../../frames/select';
import { findObjects } from '../../models/objects';
import { bodyIn } from '../../vision/athlete/body';
import type { Court } from './court';
import { boxInPixels, RIM_WIDTH_M, toPixels } from './hoop';
import { findShooter, placeToes } from './shooter';

vi.mock('../../models/objects');
vi.mock('../../vision/athlete/body', async (actual) => ({ ...(await actual()), bodyIn: vi.fn() }));

const hoop = { centre: { x: 300, y: 80 }, width: 16 };
const picture = new Canvas({ width: 384, height: 216 }).picture();
const recent = range(0, 3, 0.1).map((timeSec) => ({ timeSec, picture, inView: wholeFrame(picture) }));
const approach = range(1.6, 2, 1 / 30).map((timeSec) => ({
  ...ballAt({ kind: 'swish', atSec: 2 }, timeSec)!,
  ...{ timeSec, width: 0.55, roundness: 0.8, contrast: 100, crowding: 0 },
}));

const FLOOR_Y = 6.7;
/** The shot left the hands above here. */
const SHOOTER_X = -9.3;

/** Seen from the side, with the line this many rim widths left of the hoop. */
const courtWithLineAt = (lineX: number, unmarkedM = 0): Court => ({
  behindLineM: ({ x }) => (lineX - x) * RIM_WIDTH_M,
  unmarkedM: () => unmarkedM,
  heightM: ({ y }) => (FLOOR_Y - y) * RIM_WIDTH_M,
});

const personAt = (x: number, solesY = FLOOR_Y) => ({
  ...boxInPixels(hoop, { x: x - 0.5, y: 3, width: 1, height: solesY - 3 }),
  score: 0.8,
});

async function place(court: Court, people, toesX: number[] = []) {
  vi.mocked(findObjects).mockResolvedValue({ people, balls: [] });
  const legs = toesX.map((x) => ({ toe: toPixels(hoop, { x, y: FLOOR_Y }) }));
  vi.mocked(bodyIn).mockResolvedValue({ legs } as any);
  const floor = { loadModel: vi.fn(), court, hoop };
  const shooter = await findShooter(floor, approach, recent);
  const placing = shooter?.onLine ? await placeToes(floor, shooter, [picture]) : shooter;
  return placing && { three: placing.three, onLine: placing.onLine };
}

test.each([
  [-7, true],
  [-12, false],
])('with the line at %i, the person under the release decides, not a bystander', async (lineX, three) => {
  const people = [personAt(-5.5), personAt(-13), personAt(SHOOTER_X)];
  expect(await place(courtWithLineAt(lineX), people)).toEqual({ three, onLine: false });
});

test.each([
  ['both toes behind', [-9.6, -9.3], { three: true, onLine: false }],
  ['one toe over', [-9.6, -8.6], { three: false, onLine: false }],
  ['a toe all but touching', [-9.6, -8.95], { three: true, onLine: true }],
])('near the line, with %s', async (_, toesX, placing) => {
  expect(await place(courtWithLineAt(-8.9), [personAt(SHOOTER_X)], toesX)).toEqual(placing);
});

test('feet that seem to be past half court make no three', async () => {
  const court = courtWithLineAt(-8.9);
  const beyondTheHorizon = (feet) => (feet.x < -9.5 ? 65 : court.behindLineM(feet));
  const misread = { ...court, behindLineM: beyondTheHorizon };
  expect(await place(misread, [personAt(SHOOTER_X)], [-9.6, -9.7])).toMatchObject({ onLine: true });
  expect(await place({ ...court, behindLineM: () => 65 }, [personAt(SHOOTER_X)])).toBeUndefined();
});

test('a call is in doubt where the line was not marked', async () => {
  expect(await place(courtWithLineAt(-7, 1.5), [personAt(SHOOTER_X)], [-9.3, -9.3])).toMatchObject({
    onLine: true,
  });
});

test.each([
  ['nobody is under the release', [personAt(-3)]],
  ['the feet are below the frame', [personAt(SHOOTER_X, 8.5)]],
])('there is no call when %s', async (_, people) => {
  expect(await place(courtWithLineAt(-7), people)).toBeUndefined();
});

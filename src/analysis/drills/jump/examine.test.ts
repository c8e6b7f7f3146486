// Scripted poses, with no pixels: what is made of an arc before its soles are read.
import { range } from 'd3-array';
import { expect, it, vi } from 'vitest';
import { bodyNear } from '../../vision/athlete/body';
import { examine } from './examine';
import { dropIn } from './gravity';
import { findStance } from './stance';

vi.mock(import('../../vision/athlete/body'), async (original) => ({
  ...(await original()),
  bodyNear: vi.fn(),
}));
vi.mock(import('./timing'), () => ({ timeFlight: () => ({ apexSec: 1, contacts: [undefined, undefined] }) }));

const HEIGHT = 400;

/** A body that is this many body heights below the apex. */
function bodyAt(drop: number, height = HEIGHT): any {
  const sole = { x: 300, y: 700 + drop * HEIGHT, visibility: 1 };
  const crop = { x: 0, y: 0, width: 600, height: 600 };
  return { height, sole, crop, hips: { x: 300, y: sole.y - 200 }, legs: [{ toe: sole }] };
}

function leapOf(riseSec: number, poseAt: (fromApexSec: number) => any): any {
  vi.mocked(bodyNear).mockImplementation(async (_, picture: any) => poseAt(picture.timeSec - 1));
  const inView = { x: 0, y: 0, width: 720, height: 1280 };
  const stills = range(9, 52).map((i) => ({ timeSec: i / 30, inView, picture: { timeSec: i / 30 } }));
  return { arc: { apexSec: 1, riseSec, bodyHeight: HEIGHT }, stills, top: stills[21], apex: bodyAt(0) };
}

it('finds the stance nearer the apex when an overstated rise leads to a crouch that the model loses', async () => {
  const planted = bodyAt(dropIn(0.2));
  const leap = leapOf(0.52, (sec) => (Math.abs(sec) > 0.45 ? undefined : planted));
  expect(await findStance(leap, -1, 0.52)).toBe(planted);
});

it.each([
  ['a landing on a box is a missed jump', HEIGHT, 'uneven_landing'],
  ['a walk up to the phone is none', 1.7 * HEIGHT, undefined],
])('%s', async (_, height, miss) => {
  const found = await examine(leapOf(0.25, (sec) => (sec < 0 ? bodyAt(0.4, height) : bodyAt(0.1))));
  expect(found && 'miss' in found ? found.miss : found).toBe(miss);
});

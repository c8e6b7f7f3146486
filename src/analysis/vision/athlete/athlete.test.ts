import { describe, expect, it } from 'vitest';
import { loadModel } from '../../../../tests/support/nodeAnalysis';
import { steadyTimes } from '../../../../tests/support/paintedClip';
import { type Figure, jump, jumpClip, stand } from '../../../../tests/support/paintedJumper';
import { bodyNear, cropAround } from './body';
import { likeliestAthlete } from './find';
import { AthleteFollower } from './follow';
import { outlineOf, stanceAt } from './track';

const FRAME = { width: 1000, height: 600 };

async function pictureOf(figures: Figure[], timeSec = 0) {
  for await (const { picture } of jumpClip(figures, [timeSec]).frames([0])) return picture.copy();
  throw new Error('The clip has no frame.');
}

describe('the athlete', () => {
  it.each([
    ['standing', 0],
    ['crouching', 0.75],
  ])('is sized by the limbs when %s', async (_, timeSec) => {
    const picture = await pictureOf([{ move: jump(1, 0.5) }], timeSec);
    const guess = cropAround(outlineOf({ x: 180, floorY: 560, height: 320 }));
    const body = await bodyNear(loadModel, picture, guess, 'poseFull');
    expect(Math.abs(body!.height / 320 - 1)).toBeLessThan(0.12);
    expect(Math.abs(body!.sole.y - 560)).toBeLessThan(12);
  });

  it('is the one in the middle, until someone else is expected', () => {
    const [middle, edge, behind] = [
      { x: 480, floorY: 500, height: 300 },
      { x: 40, floorY: 590, height: 450 },
      { x: 60, floorY: 450, height: 150 },
    ].map(outlineOf);
    expect(likeliestAthlete([edge, middle, behind], FRAME)).toBe(middle);
    expect(likeliestAthlete([behind, middle, edge], FRAME, { ...edge, x: 0 })).toBe(edge);
  });

  it('is placed between near sightings, and not across a long absence', () => {
    const stances = [0, 1, 6].map((timeSec) => ({ timeSec, x: 100 * timeSec, floorY: 500, height: 300 }));
    expect(stanceAt(stances, 0.25)).toMatchObject({ x: 25, leeway: 25 });
    expect(stanceAt(stances, 3.5)).toBeUndefined();
  });

  it('is found once, and looked at ever less often while still', async () => {
    const picture = await pictureOf([{ move: stand }]);
    const follower = new AthleteFollower(loadModel, 'poseFull');
    for (const timeSec of steadyTimes(4, 30)) {
      if (timeSec >= follower.dueSec) await follower.look({ picture, timeSec });
    }
    expect(follower.modelRuns).toBe(follower.stances.length + 1);
    expect(follower.stances.length).toBeLessThan(9);
    for (const { x } of follower.stances) expect(Math.abs(x - 180)).toBeLessThan(25);
  });
});

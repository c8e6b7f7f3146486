import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BallScript, dribblingScript } from '../../../../tests/support/ballScript';
import { byDepth } from '../../../../tests/support/depth';
import { type Filming, filmingsWithin, scriptedPlay } from '../../../../tests/support/scriptedPlay';
import { countDribbles } from './dribble';

const start = () => new BallScript(1).carry(1);
const count = (script: BallScript, filming?: Filming) => countDribbles(scriptedPlay(script, filming));
const NO_DRIBBLES = { code: 'no_dribbles' };

describe('countDribbles', () => {
  it('counts five minutes of mixed dribbling, holds, passes and drops to within 1%', async () => {
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.3), async (filming) => {
        const script = dribblingScript(300, filming.seed);
        const { value } = await count(script, filming);
        expect(Math.abs(value / script.eventsSec.length - 1)).toBeLessThanOrEqual(0.01);
      }),
      { seed: 6, numRuns: byDepth(2, 25) },
    );
  });

  it('times each bounce of a low dribble at five a second', async () => {
    const script = start().dribble(50, 0.2, 0.18);
    const { value, confidence, details } = await count(script);
    expect([value, confidence]).toEqual([50, 'high']);
    details.eventsSec.forEach((timeSec, i) =>
      expect(Math.abs(timeSec - script.eventsSec[i])).toBeLessThan(0.03),
    );
  });

  it('counts a slow dribble whose hops last as long as free ones', async () => {
    expect((await count(start().dribble(20, 0.85, 0.9))).value).toBe(20);
  });

  it('counts a dribble that gets lower and lower', async () => {
    const script = start();
    for (const peak of [0.9, 0.65, 0.45, 0.3, 0.2]) script.dribble(1, 0.6 * Math.sqrt(peak), peak);
    expect((await count(script)).value).toBe(5);
  });

  it('finds nothing in holding, passing between the hands, or setting the ball down and lifting it', async () => {
    const script = start().passBetweenHands(12).carry(2).carry(0.8, 0.3, 0).carry(0.8);
    await expect(count(script)).rejects.toMatchObject(NO_DRIBBLES);
  });

  it('finds nothing in a dropped ball dying out', async () => {
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.3), fc.integer({ min: 60, max: 85 }), async (filming, percent) => {
        const script = start().dieOut(percent / 100);
        await expect(count(script, filming)).rejects.toMatchObject(NO_DRIBBLES);
      }),
      { seed: 6, numRuns: byDepth(25, 100) },
    );
  });

  it('counts a bounce once when the legs hide the floor contact', async () => {
    const script = start().dribble(12, 0.55, 0.7);
    const isHidden = (timeSec: number) => script.eventsSec.some((at) => Math.abs(at - timeSec) < 0.09);
    expect((await count(script, { isHidden })).value).toBe(12);
  });

  it('guesses nothing while the ball is lost, and says so', async () => {
    const script = start().dribble(20, 0.5, 0.7);
    const isHidden = (timeSec: number) =>
      timeSec > script.eventsSec[4] + 0.25 && timeSec < script.eventsSec[12] + 0.25;
    const { value, confidence, details } = await count(script, { isHidden });
    expect([value, confidence]).toEqual([12, 'low']);
    expect(details.weakest.finding).toContain('out of sight');
  });

  it('keeps its promise wherever the view is blocked, and gives the cause', async () => {
    const tenths = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 10);
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.3), tenths(0, 100), tenths(2, 30), async (filming, fromSec, sec) => {
        const script = new BallScript(filming.seed).carry(1).dribble(16, 0.5, 0.7);
        const trouble = { kind: 'blocked', fromSec, toSec: fromSec + sec } as const;
        const { value, confidence, details } = await count(script, { ...filming, trouble });
        expect(Math.abs(value - 16)).toBeLessThanOrEqual({ high: 0, medium: 1.6, low: Infinity }[confidence]);
        if (value < 16) expect(details.weakest.finding).toContain('blocked');
      }),
      { seed: 6, numRuns: byDepth(50, 200) },
    );
  });

  it('refuses juggling, however low, and names that drill', async () => {
    await expect(count(start().juggle(1).keepUp(12, 0.1, 0.35).endStreak('catch'))).rejects.toMatchObject({
      code: 'other_drill',
      message: expect.stringContaining('Juggles'),
    });
  });

  it('does not hold the walk back to the phone against the count', async () => {
    const script = start().dribble(20, 0.5, 0.7).carry(6);
    const isHidden = (timeSec: number) => timeSec > script.nowSec - 4;
    expect((await count(script, { isHidden })).confidence).toBe('high');
  });

  it.each([
    ['feet', { floorY: 800 }],
    ['frames a second', { fps: 12 }],
  ])('has low confidence, naming the %s', async (cause, filming) => {
    const { confidence, details } = await count(start().dribble(20, 0.6, 0.7), filming);
    expect(confidence).toBe('low');
    expect(details.weakest.finding).toContain(cause);
  });
});

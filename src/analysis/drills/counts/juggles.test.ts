import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BallScript, jugglingScript } from '../../../../tests/support/ballScript';
import { byDepth } from '../../../../tests/support/depth';
import { type Filming, filmingsWithin, scriptedPlay } from '../../../../tests/support/scriptedPlay';
import { contactsOf } from './contacts';
import { countJuggles } from './juggles';
import { judged, longestOf } from './streaks';

const start = (seed = 1) => new BallScript(seed).carry(1);
const count = (script: BallScript, filming?: Filming) => countJuggles(scriptedPlay(script, filming));
const lengthsOf = ({ details }) => details.streaks.map(({ touches }) => touches);

describe('countJuggles', () => {
  it('finds every streak between drops, catches and flick-ups, and gives the longest', async () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.03), lengths, async (filming, streaks) => {
        const result = await count(jugglingScript(streaks, filming.seed), filming);
        expect(lengthsOf(result)).toEqual(streaks);
        expect(result.value).toBe(Math.max(...streaks));
      }),
      { seed: 6, numRuns: byDepth(15, 60) },
    );
  });

  it('times each touch, and the ground after the last', async () => {
    const script = jugglingScript([12], 3);
    const { confidence, details } = await count(script);
    expect(confidence).toBe('high');
    details.eventsSec.forEach((timeSec, i) =>
      expect(Math.abs(timeSec - script.eventsSec[i])).toBeLessThan(0.03),
    );
    const landingSec = script.moves.find(({ by }) => by === 'nobody')?.toSec;
    expect(details.groundSec[0]).toBeCloseTo(landingSec ?? NaN, 1);
  });

  const acrossOneBounce = (filming: Filming) =>
    count(start(filming.seed).juggle(6).bounceOnce().juggle(4).endStreak('catch'), filming);

  it('ends a streak at a single bounce, though the ball is kept up straight after', async () => {
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.03), async (filming) => {
        expect(lengthsOf(await acrossOneBounce(filming))).toEqual([6, 4]);
      }),
      { seed: 6, numRuns: byDepth(25, 100) },
    );
  });

  it('is never sure of a streak that runs through a bounce, when the floor is misplaced', async () => {
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.2), async (filming) => {
        const { value, confidence } = await acrossOneBounce(filming);
        expect(value <= 6 || confidence !== 'high').toBe(true);
      }),
      { seed: 6, numRuns: byDepth(50, 200) },
    );
  });

  it('counts headers, and quick low touches', async () => {
    expect((await count(start().juggle(1).keepUp(12, 1.75, 0.15).endStreak('catch'))).value).toBe(13);
    expect((await count(start().juggle(1).keepUp(20, 0.2, 0.12).endStreak('catch'))).value).toBe(21);
  });

  it('takes one soft touch that is kicked up again for no ball dying out', async () => {
    const script = start().juggle(1).keepUp(3, 0.12, 0.35).keepUp(1, 0.12, 0.09).keepUp(3, 0.12, 0.35);
    expect(lengthsOf(await count(script.endStreak('catch')))).toEqual([8]);
  });

  it.each([
    [0.12, 6],
    [0.3, 7],
  ])('a ball that is deadened %f s before a touch makes a streak of %i', (earlySec, touches) => {
    const play = scriptedPlay(start().juggle(1).keepUp(5, 0.7, 0.4).endStreak('catch'));
    const contacts = contactsOf(play.trace, play);
    const deadened = { ...contacts[3], timeSec: contacts[3].timeSec - earlySec, lift: 0.5 };
    expect(longestOf(judged(contacts.toSpliced(3, 0, deadened), play))).toBe(touches);
  });

  it('says so when headers are too small to count', async () => {
    const script = start().juggle(1);
    for (let run = 0; run < 6; run++) script.keepUp(3, 1.75, 0.2).keepUp(6, 1.75, 0.01);
    await expect(count(script.endStreak('catch'))).rejects.toMatchObject({ code: 'small_headers' });
  });

  it('ends a streak at a tap with the hand', async () => {
    const result = await count(start().juggle(7).tapByHand().juggle(4).endStreak('catch'));
    expect(lengthsOf(result)).toEqual([7, 4]);
  });

  it('refuses dribbling, and names that drill', async () => {
    await expect(count(start().dribble(20, 0.5, 0.7))).rejects.toMatchObject({
      code: 'other_drill',
      message: expect.stringContaining('Freestyle dribble'),
    });
  });

  it('counts a streak after a few bounces by hand', async () => {
    expect((await count(start().dribble(4, 0.5, 0.7).juggle(15).endStreak('catch'))).value).toBe(15);
  });

  it('keeps a streak going while the ball is above the picture', async () => {
    const script = start().juggle(5).kickTo(4).juggle(5).endStreak('catch');
    const isHidden = (timeSec: number) => script.at(timeSec).y > 2.2;
    expect(await count(script, { isHidden })).toMatchObject({ value: 10, confidence: 'high' });
  });

  it('keeps a streak going through a gap too short for the ground', async () => {
    await fc.assert(
      fc.asyncProperty(
        filmingsWithin(0.03),
        fc.integer({ min: 0, max: 300 }),
        async (filming, hundredths) => {
          const script = start(filming.seed).juggle(1).keepUp(14, 0.35, 0.35).endStreak('catch');
          const fromSec = script.eventsSec[4] + hundredths / 100;
          const isHidden = (timeSec: number) => timeSec > fromSec && timeSec < fromSec + 0.35;
          expect((await count(script, { ...filming, isHidden })).value).toBe(15);
        },
      ),
      { seed: 6, numRuns: byDepth(25, 100) },
    );
  });

  it('keeps its promise wherever the view is blocked, and for however long', async () => {
    const tenths = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 10);
    await fc.assert(
      fc.asyncProperty(filmingsWithin(0.03), tenths(0, 150), tenths(2, 30), async (filming, fromSec, sec) => {
        const trouble = { kind: 'blocked', fromSec, toSec: fromSec + sec } as const;
        const { value, confidence } = await count(jugglingScript([14, 6], filming.seed), {
          ...filming,
          trouble,
        });
        expect(Math.abs(value - 14)).toBeLessThanOrEqual({ high: 0, medium: 1.4, low: Infinity }[confidence]);
      }),
      { seed: 6, numRuns: byDepth(50, 200) },
    );
  });

  it('does not join two glimpses across a blocked view into one high flight', async () => {
    const [seed, trouble] = [2147483108, { kind: 'blocked', fromSec: 1.2, toSec: 2.9 } as const];
    const result = await count(jugglingScript([14, 6], seed), { seed, sizeError: 0.88, trouble });
    expect(result.confidence).toBe('low');
  });

  it('ends a streak where the ball is lost, and gives the cause', async () => {
    const script = jugglingScript([20], 2);
    const [fromSec, toSec] = [script.eventsSec[11] + 0.2, script.eventsSec[15] - 0.2];
    const lost = await count(script, { isHidden: (timeSec) => timeSec > fromSec && timeSec < toSec });
    expect([lost.value, lost.confidence]).toEqual([12, 'low']);
    expect(lost.details.weakest.finding).toContain('out of sight');
    const blocked = await count(script, { trouble: { kind: 'blocked', fromSec, toSec } });
    expect(blocked.details.weakest.finding).toContain('blocked');
  });

  it('does not hold a loss in a short streak against a long one', async () => {
    const script = start().juggle(1).keepUp(29, 0.35, 0.35).endStreak('catch').juggle(8).endStreak('drop');
    const trouble = { kind: 'blocked', fromSec: script.eventsSec[32], toSec: script.eventsSec[35] } as const;
    expect(await count(script, { trouble })).toMatchObject({ value: 30, confidence: 'high' });
  });

  it('is not sure of a streak whose end was never seen, or that a shaking phone filmed', async () => {
    const script = start().juggle(1).keepUp(19, 0.35, 0.35).endStreak('drop');
    const isHidden = (timeSec: number) => timeSec > script.eventsSec[9] + 0.2;
    expect(await count(script, { isHidden })).toMatchObject({ value: 10, confidence: 'medium' });
    const shaken = await count(script, { trouble: { kind: 'shaken', fromSec: 3, toSec: 6 } });
    expect([shaken.confidence, shaken.details.weakest.finding]).toEqual([
      'medium',
      expect.stringContaining('shaken'),
    ]);
  });

  it.each([
    ['a dropped ball', start().dieOut(0.75)],
    ['passing between the hands', start().passBetweenHands(30)],
  ])('finds nothing in %s', async (_, script) => {
    await expect(count(script)).rejects.toMatchObject({ code: 'no_juggles' });
  });
});

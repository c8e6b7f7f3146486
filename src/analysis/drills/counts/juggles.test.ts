import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BallScript, jugglingScript } from '../../../../tests/support/ballScript';
import { type Filming, filmingsWithin, scriptedPlay } from '../../../../tests/support/scriptedPlay';
import { countJuggles } from './juggles';

const start = () => new BallScript(1).carry(1);
const noJuggles = expect.objectContaining({ code: 'no_juggles' });

describe('countJuggles', () => {
  it('finds every streak between drops, catches and flick-ups, and gives the longest', () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(filmingsWithin(0.03), lengths, (filming, streaks) => {
        const { value, details } = countJuggles(scriptedPlay(jugglingScript(streaks, filming.seed), filming));
        expect(details.streaks.map(({ touches }) => touches)).toEqual(streaks);
        expect(value).toBe(Math.max(...streaks));
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  it('times each touch, and the ground after the last', () => {
    const script = jugglingScript([12], 3);
    const { confidence, details } = countJuggles(scriptedPlay(script));
    expect(confidence).toBe('high');
    details.eventsSec.forEach((timeSec, i) =>
      expect(Math.abs(timeSec - script.eventsSec[i])).toBeLessThan(0.03),
    );
    const landingSec = script.moves.find(({ by }) => by === 'nobody')?.toSec;
    expect(details.groundSec[0]).toBeCloseTo(landingSec ?? NaN, 1);
  });

  const acrossOneBounce = (filming: Filming) => {
    const script = new BallScript(filming.seed ?? 0).carry(1).juggle(6).bounceOnce().juggle(4);
    return countJuggles(scriptedPlay(script.endStreak('catch'), filming));
  };

  it('ends a streak at a single bounce, though the ball is kept up straight after', () => {
    fc.assert(
      fc.property(filmingsWithin(0.03), (filming) => {
        expect(acrossOneBounce(filming).details.streaks.map(({ touches }) => touches)).toEqual([6, 4]);
      }),
      { seed: 6, numRuns: 100 },
    );
  });

  it('is never sure of a streak that runs through a bounce, when the floor is misplaced', () => {
    fc.assert(
      fc.property(filmingsWithin(0.2), (filming) => {
        const { value, confidence } = acrossOneBounce(filming);
        expect(value <= 6 || confidence !== 'high').toBe(true);
      }),
      { seed: 6, numRuns: 200 },
    );
  });

  it('does not take dribbling for a streak', () => {
    const { value, confidence } = countJuggles(scriptedPlay(start().dribble(20, 0.5, 0.7)));
    expect(value).toBeLessThanOrEqual(2);
    expect(confidence).toBe('low');
  });

  it('keeps a streak going while the ball is above the picture', () => {
    const script = start().juggle(5).kickTo(4).juggle(5).endStreak('catch');
    const isHidden = (timeSec: number) => script.at(timeSec).y > 2.2;
    expect(countJuggles(scriptedPlay(script, { isHidden })).value).toBe(10);
  });

  it('ends a streak where the ball is lost, and says so', () => {
    const script = jugglingScript([20], 2);
    const isHidden = (timeSec: number) =>
      timeSec > script.eventsSec[11] + 0.2 && timeSec < script.eventsSec[15] - 0.2;
    const { value, confidence, details } = countJuggles(scriptedPlay(script, { isHidden }));
    expect([value, confidence]).toEqual([12, 'low']);
    expect(details.weakest.finding).toContain('out of sight');
  });

  it('is not sure of a streak whose end was never seen', () => {
    const script = jugglingScript([20], 2);
    const isHidden = (timeSec: number) => timeSec > script.eventsSec[9] + 0.2;
    expect(countJuggles(scriptedPlay(script, { isHidden }))).toMatchObject({
      value: 10,
      confidence: 'medium',
    });
  });

  it.each([
    ['a dropped ball', start().dieOut(0.75)],
    ['passing between the hands', start().passBetweenHands(30)],
  ])('finds nothing in %s', (_, script) => {
    expect(() => countJuggles(scriptedPlay(script))).toThrow(noJuggles);
  });
});

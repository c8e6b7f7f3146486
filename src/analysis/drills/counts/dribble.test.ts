import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BallScript, dribblingScript } from '../../../../tests/support/ballScript';
import { filmingsWithin, scriptedPlay } from '../../../../tests/support/scriptedPlay';
import { countDribbles } from './dribble';

const start = () => new BallScript(1).carry(1);
const noDribbles = expect.objectContaining({ code: 'no_dribbles' });

describe('countDribbles', () => {
  it('counts five minutes of mixed dribbling, holds, passes and drops to within 1%', () => {
    fc.assert(
      fc.property(filmingsWithin(0.3), (filming) => {
        const script = dribblingScript(300, filming.seed);
        const { value } = countDribbles(scriptedPlay(script, filming));
        expect(Math.abs(value / script.eventsSec.length - 1)).toBeLessThanOrEqual(0.01);
      }),
      { seed: 6, numRuns: 25 },
    );
  });

  it('times each bounce of a low dribble at five a second', () => {
    const script = start().dribble(50, 0.2, 0.18);
    const { value, confidence, details } = countDribbles(scriptedPlay(script));
    expect([value, confidence]).toEqual([50, 'high']);
    details.eventsSec.forEach((timeSec, i) =>
      expect(Math.abs(timeSec - script.eventsSec[i])).toBeLessThan(0.03),
    );
  });

  it('counts a slow dribble whose hops last as long as free ones', () => {
    expect(countDribbles(scriptedPlay(start().dribble(20, 0.85, 0.9))).value).toBe(20);
  });

  it('counts a dribble that gets lower and lower', () => {
    const script = start();
    for (const peak of [0.9, 0.65, 0.45, 0.3, 0.2]) script.dribble(1, 0.6 * Math.sqrt(peak), peak);
    expect(countDribbles(scriptedPlay(script)).value).toBe(5);
  });

  it('finds nothing in holding, passing between the hands, or setting the ball down and lifting it', () => {
    const script = start().passBetweenHands(12).carry(2).carry(0.8, 0.3, 0).carry(0.8);
    expect(() => countDribbles(scriptedPlay(script))).toThrow(noDribbles);
  });

  it('finds nothing in a dropped ball dying out', () => {
    fc.assert(
      fc.property(filmingsWithin(0.3), fc.integer({ min: 60, max: 85 }), (filming, percent) => {
        const script = start().dieOut(percent / 100);
        expect(() => countDribbles(scriptedPlay(script, filming))).toThrow(noDribbles);
      }),
      { seed: 6, numRuns: 100 },
    );
  });

  it('counts a bounce once when the legs hide the floor contact', () => {
    const script = start().dribble(12, 0.55, 0.7);
    const isHidden = (timeSec: number) => script.eventsSec.some((at) => Math.abs(at - timeSec) < 0.09);
    expect(countDribbles(scriptedPlay(script, { isHidden })).value).toBe(12);
  });

  it('guesses nothing while the ball is lost, and says so', () => {
    const script = start().dribble(20, 0.5, 0.7);
    const isHidden = (timeSec: number) =>
      timeSec > script.eventsSec[4] + 0.25 && timeSec < script.eventsSec[12] + 0.25;
    const { value, confidence, details } = countDribbles(scriptedPlay(script, { isHidden }));
    expect([value, confidence]).toEqual([12, 'low']);
    expect(details.weakest.finding).toContain('out of sight');
  });

  it('does not hold the walk back to the phone against the count', () => {
    const script = start().dribble(20, 0.5, 0.7).carry(6);
    const isHidden = (timeSec: number) => timeSec > script.nowSec - 4;
    expect(countDribbles(scriptedPlay(script, { isHidden })).confidence).toBe('high');
  });

  it.each([
    ['feet', { floorY: 800 }],
    ['frames a second', { fps: 12 }],
  ])('has low confidence, naming the %s', (cause, filming) => {
    const { confidence, details } = countDribbles(scriptedPlay(start().dribble(20, 0.6, 0.7), filming));
    expect(confidence).toBe('low');
    expect(details.weakest.finding).toContain(cause);
  });
});

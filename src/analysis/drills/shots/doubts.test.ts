import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { evidenceOfShots } from './doubts';

/** A shot every five seconds, but for those that the troubles hide. */
function evidenceOf(durationSec: number, troubles: any[] = [], changes: object[] = []) {
  const shots = range(2, durationSec, 5)
    .filter((atSec) => !troubles.some(({ fromSec, toSec }) => atSec > fromSec && atSec < toSec))
    .map((atSec, i) => ({ atSec, decisive: { fromSec: atSec, toSec: atSec + 0.5 }, ...changes[i] }));
  const log = { frames: [{ timeSec: 0 }, { timeSec: durationSec }] };
  return evidenceOfShots({ shots, log, troubles, strays: [{ fromSec: 9.5, toSec: 9.9 }] } as any);
}

const trouble = (kind: string, fromSec: number, toSec: number) => ({ kind, fromSec, toSec });

test.each([
  ['spoil a three-shot clip', 15, 'low'],
  ['cost a ten-minute clip only its promise of every shot', 600, 'medium'],
])('two hidden seconds %s', (_, durationSec, confidence) => {
  expect(evidenceOf(durationSec, [trouble('blocked', 6, 8)])).toMatchObject({
    confidence,
    finding: expect.stringMatching(/blocked.*missing/),
  });
});

test('two hidden minutes spoil a ten-minute clip', () => {
  expect(evidenceOf(600, [trouble('blocked', 100, 220)]).confidence).toBe('low');
});

test.each([
  ['leaving the phone', trouble('blocked', 0, 1.5), 'high'],
  ['picking it up at the end', trouble('moved', 13.5, 15), 'high'],
  ['a knock between shots', trouble('shaken', 4, 4.5), 'high'],
  ['a short stall with no ball in the air', trouble('stalled', 4, 4.5), 'high'],
  ['a short stall as a ball comes in', trouble('stalled', 10, 10.5), 'low'],
  ['a covered hoop at the end', trouble('blocked', 13.5, 15), 'low'],
  ['a phone that never finds the hoop again', trouble('moved', 9, 15), 'low'],
])('%s', (_, spell, confidence) => {
  expect(evidenceOf(15, [spell]).confidence).toBe(confidence);
});

test('doubts of different kinds add up, and the largest gives the reason', () => {
  const unplaced = { rangeUnknown: true };
  expect(evidenceOf(100, [], [unplaced, unplaced]).confidence).toBe('medium');
  expect(evidenceOf(100, [], [unplaced, unplaced, { unclear: true }])).toMatchObject({
    confidence: 'low',
    finding: 'Your feet could not be seen for 2 shots, counted as twos.',
  });
});

test('too many calls on the line break the promise of one in ten', () => {
  const onLine = (count) => Array(count).fill({ placing: { onLine: true } });
  expect([2, 3].map((count) => evidenceOf(50, [], onLine(count)).confidence)).toEqual(['medium', 'low']);
});

import { expect, test } from 'vitest';
import { compareWithBest } from '@/features/progress/rules/bests';
import { scoreOf } from '@/features/progress/rules/score';
import type { DrillCode } from '@/lib/drills';
import type { Units } from '@/lib/units';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { interruptionAloud, refusalAloud, resultAloud } from './announcement';

const TAKE = { filmedSec: 12, marks: {}, keep: false };

function said(drill: DrillCode, best: number, units: Units = 'imperial', changes = {}) {
  const measurement = { status: 'ready' as const, ...sampleResult(drill), ...changes };
  const comparison = compareWithBest(
    drill,
    scoreOf(measurement),
    scoreOf(sampleResult(drill, 1, best)),
    units,
  );
  return resultAloud(drill, { measurement, take: TAKE }, comparison, units).words;
}

test('a result is said with its unit in full, and how it compares', () => {
  expect(said('dash_10m', 2.25)).toBe('2.04 seconds. New best, by 0.21 seconds.');
  expect(said('vertical_jump', 19)).toBe('17.4 inches. 1.6 inches off your best.');
  expect(said('vertical_jump', 17.4, 'metric')).toBe('44.2 centimetres. Level with your best.');
  expect(said('free_throws', 80)).toBe('7 of 10, 70%. 10.0 points off your best.');
  expect(said('juggles', 22)).toBe('23 touches. New best, by 1 touch.');
});

test('a doubtful number is never said without its doubt', () => {
  expect(said('dash_10m', 2.25, 'imperial', { confidence: 'low' })).toBe('2.04 seconds. Low confidence.');
});

test('a refusal gives its reason, and a camera that gave up says so', () => {
  expect(refusalAloud('Only 1 in 3 frames was sharp.', { ...TAKE, stoppedBy: 'cameraError' })).toEqual({
    sound: 'refusal',
    words: 'Not measured. The recording stopped early. Only 1 in 3 frames was sharp.',
  });
  expect(interruptionAloud('cameraError')?.words).toBe('The camera stopped. Nothing was measured.');
  expect(interruptionAloud('backgrounded')).toBeUndefined();
});

import { sort } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyHistory, bestOf } from '../../../../tests/support/anyScores';
import { compareWithBest } from './bests';
import { scoreOf } from './score';

const dated = (results) => results.map((result) => ({ ...scoreOf(result), recordedAt: result.recordedAt }));
const score = (value, more = {}) => ({
  value,
  confidence: 'high',
  margin: null,
  makes: null,
  attempts: null,
  ...more,
});

test('what a new result is told agrees with the best once it is saved', () => {
  fc.assert(
    fc.property(anyHistory, ({ drill, results }) => {
      const scores = sort(dated(results), ({ recordedAt }) => recordedAt);
      scores.forEach((latest, index) => {
        const before = bestOf(drill, scores.slice(0, index));
        const became = bestOf(drill, scores.slice(0, index + 1)) === latest;
        const { standing } = compareWithBest(drill, latest, before ?? null, 'imperial');
        if (standing !== 'level') return expect(became).toBe(standing === 'first' || standing === 'newBest');
        const margin = Math.max(latest.margin ?? 0, before.margin ?? 0);
        expect(Math.abs(latest.value - before.value)).toBeLessThanOrEqual(margin + 1e-9);
      });
    }),
    { seed: 17, numRuns: 40 },
  );
});

test.each([
  ['dash_10m', score(1.83, { margin: 0.05 }), score(2.04), 'New best, by 0.21 s'],
  ['dash_10m', score(2.25), score(2.04), '0.21 s off your best'],
  ['dash_10m', score(1.99, { margin: 0.05 }), score(2.04), 'Level with your best, within the margin'],
  ['dash_10m', score(2.09), score(2.04, { margin: 0.05 }), 'Level with your best, within the margin'],
  ['dash_10m', score(1.98, { margin: 0.05 }), score(2.04), 'New best, by 0.06 s'],
  ['dash_10m', score(1.2, { confidence: 'low' }), score(2.04), 'A best needs medium or high confidence.'],
  ['vertical_jump', score(18), score(17), 'New best, by 2.5 cm'],
  ['juggles', score(23), score(23), 'Level with your best'],
  ['juggles', score(22), score(23), '1 touch off your best'],
  ['juggles', score(5), null, 'Your first best'],
  ['free_throws', score(80, { attempts: 10 }), score(70, { attempts: 10 }), 'New best, by 10.0 points'],
  ['free_throws', score(70, { attempts: 20 }), score(70, { attempts: 10 }), 'New best, from more shots'],
  [
    'free_throws',
    score(100, { attempts: 9 }),
    null,
    'A best needs 10 shots or more, at medium or high confidence.',
  ],
])('%s: %j against %j reads "%s"', (drill, latest, best, message) => {
  expect(compareWithBest(drill, latest, best, 'metric').message).toBe(message);
});

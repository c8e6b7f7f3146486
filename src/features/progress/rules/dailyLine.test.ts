import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DRILLS } from '@/lib/drills';
import { anyHistory } from '../../../../tests/support/anyScores';
import { inZone } from '../../../../tests/support/timeZone';
import { axisDays, dailyLine, placedByDay, valueAxis } from './dailyLine';
import { scoreOf } from './score';

const dated = (results) => results.map((result) => ({ ...scoreOf(result), recordedAt: result.recordedAt }));
const anyZone = fc.constantFrom('UTC', 'America/New_York', 'Pacific/Kiritimati', 'America/Santiago');

test('each local day with a trusted result has one point: its best, or its pooled shots', () => {
  fc.assert(
    fc.property(anyHistory, anyZone, ({ drill, results }, timeZone) => {
      const calendar = new Intl.DateTimeFormat('sv', { timeZone });
      const trusted = dated(results).filter(({ confidence }) => confidence !== 'low');
      const line = inZone(timeZone, () => dailyLine(drill, dated(results)));

      const days = new Set(trusted.map(({ recordedAt }) => calendar.format(recordedAt)));
      expect(line.map(({ day }) => day)).toEqual([...days].sort());
      for (const { day, value } of line) {
        const ofDay = trusted.filter(({ recordedAt }) => calendar.format(recordedAt) === day);
        const { unit, betterIs } = DRILLS[drill];
        const pooled = (100 * sum(ofDay, (one) => one.makes)) / sum(ofDay, (one) => one.attempts);
        const best = (betterIs === 'lower' ? Math.min : Math.max)(...ofDay.map((one) => one.value));
        if (unit === 'percent') expect(Math.abs(value - pooled)).toBeLessThan(0.0501);
        else expect(value).toBe(best);
      }
    }),
    { seed: 18, numRuns: 40 },
  );
});

test('the axis names distinct days, from the first point’s to the last’s, across clock changes', () => {
  fc.assert(
    fc.property(anyHistory, anyZone, ({ drill, results }, zone) =>
      inZone(zone, () => {
        const line = dailyLine(drill, dated(results));
        fc.pre(line.length > 0);
        const axis = axisDays(line, 3);
        expect([axis[0].day, axis.at(-1).day]).toEqual([line[0].day, line.at(-1).day]);
        expect(new Set(axis.map(({ day }) => day)).size).toBe(axis.length);
        for (const { day, place } of [...axis, ...placedByDay(line)]) {
          expect(place).toBe((Date.parse(day) - Date.parse(line[0].day)) / 86_400_000);
        }
      }),
    ),
    { seed: 19, numRuns: 40 },
  );
});

test('the value axis has no tick that the drill cannot give', () => {
  expect(valueAxis('free_throws', [0, 100]).ticks).toEqual([0, 20, 40, 60, 80, 100]);
  expect(valueAxis('juggles', [3, 4]).ticks).toEqual([3, 4]);
});

test('an axis reads 2.0 beside 2.1, and 20 beside 25', () => {
  expect(valueAxis('dash_10m', [2.16])).toMatchObject({ ticks: [2, 2.1, 2.2, 2.3], decimals: 1 });
  expect(valueAxis('vertical_jump', [15, 30]).decimals).toBe(0);
});

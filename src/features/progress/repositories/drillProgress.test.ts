import { randomUUID } from 'node:crypto';
import Sqlite from 'libsql';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DRILL_CODES, DRILLS } from '@/lib/drills';
import { sampleHistory, sampleResult, type SampleResult } from '../../../../tests/support/sampleResults';
import { connectTo, openTestDatabase, readMigrations } from '../../../../tests/support/testDatabase';
import { seedAdult } from '../../../../tests/support/users';
import { prepareDatabase, type Database } from '@/db/database';
import { drillResults } from '@/db/schema/drillResults';
import {
  CHART_POINTS,
  findBest,
  findResult,
  listAttempts,
  listChartPoints,
  listProgress,
} from './drillProgress';

async function athleteWith(db: Database, results: SampleResult[]) {
  const userId = (await seedAdult(db)).id;
  await db.insert(drillResults).values(results.map((result) => ({ ...result, id: randomUUID(), userId })));
  return userId;
}

test('the latest, the best and the chart agree with the whole history of any drill', async () => {
  const db = await openTestDatabase();
  const histories = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 120, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...DRILL_CODES), histories, async (drill, values) => {
      const history = sampleHistory(drill, values);
      const userId = await athleteWith(db, history);
      const record = DRILLS[drill].betterIs === 'lower' ? Math.min(...values) : Math.max(...values);

      const progress = await listProgress(db, userId);
      expect(progress.map((each) => each.drill)).toEqual([drill]);
      expect(progress[0].recent.map(({ value }) => value)).toEqual(values.slice(-12).reverse());
      expect(progress[0].best).toMatchObject({
        value: record,
        recordedAt: history[values.indexOf(record)].recordedAt,
      });

      const all = history.map(({ recordedAt, value }) => ({ at: recordedAt.getTime(), value }));
      const chart = await listChartPoints(db, userId, drill);
      expect(chart).toHaveLength(Math.min(values.length, CHART_POINTS));
      expect(chart).toEqual(all.filter(({ at }) => chart.some((point) => point.at === at)));
      expect(chart.map(({ value }) => value)).toContain(record);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('only shooting drills come with makes and attempts', async () => {
  const db = await openTestDatabase();
  const drills = ['free_throws', 'shootaround', 'juggles'] as const;
  const userId = await athleteWith(
    db,
    drills.map((drill) => sampleResult(drill)),
  );
  const shares = (await listProgress(db, userId)).map(({ best }) => [best.makes, best.attempts]);
  expect(shares).toEqual([
    [7, 10],
    [7, 10],
    [null, null],
  ]);
});

test('another athlete on the phone sees none of it', async () => {
  const db = await openTestDatabase();
  const owner = await athleteWith(db, [sampleResult('juggles')]);
  const other = (await seedAdult(db)).id;
  const { id } = await findBest(db, owner, 'juggles');
  expect(await findResult(db, owner, id)).toMatchObject({ value: 23 });
  expect(await findResult(db, other, id)).toBeNull();
  expect(await listProgress(db, other)).toEqual([]);
  expect(await listChartPoints(db, other, 'juggles')).toEqual([]);
});

test('Home and the list of attempts neither scan nor sort the history', async () => {
  const sqlite = new Sqlite(':memory:');
  const steps = [];
  const db = await prepareDatabase((source, params) => {
    if (source.includes('from "drill_results"'))
      steps.push(...sqlite.prepare(`explain query plan ${source}`).all(params));
    return connectTo(sqlite)(source, params);
  }, readMigrations());
  const userId = await athleteWith(db, [sampleResult('dash_10m'), sampleResult('juggles')]);
  await listProgress(db, userId);
  await listAttempts(db, userId, 'juggles', 30);

  const plan = steps.map(({ detail }) => detail).join('\n');
  expect(plan).toMatch(/COVERING INDEX drill_results_by_value/);
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});

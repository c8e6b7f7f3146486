import { randomUUID } from 'node:crypto';
import Sqlite from 'libsql';
import { greatest } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleResult, type SampleResult } from '../../../../tests/support/sampleResults';
import { connectTo, openTestDatabase, migrationsOnDisk } from '../../../../tests/support/testDatabase';
import { seedAdult } from '../../../../tests/support/users';
import { prepareDatabase, type Database } from '@/db/database';
import { drillResults } from '@/db/schema/drillResults';
import { keptClipNames } from '@/features/clips/repositories/drillResultWrites';
import { DRILL_CODES } from '@/lib/drills';
import { anyHistory, bestOf } from '../../../../tests/support/anyScores';
import { CHART_SPANS, dailyLine } from '../rules/dailyLine';
import { scoreOf } from '../rules/score';
import { findBest, findResult, listAttempts, listProgress, readLine } from './drillProgress';

async function athleteWith(db: Database, results: SampleResult[]) {
  const userId = (await seedAdult(db)).id;
  await db.insert(drillResults).values(results.map((result) => ({ ...result, id: randomUUID(), userId })));
  return userId;
}

test('the latest, the best and the chart agree with the whole history of any drill', async () => {
  const db = await openTestDatabase();
  await fc.assert(
    fc.asyncProperty(anyHistory, async ({ drill, results }) => {
      const userId = await athleteWith(db, results);
      const scores = results.map((result) => ({ ...scoreOf(result), recordedAt: result.recordedAt }));
      const best = bestOf(drill, scores);
      const whole = dailyLine(drill, scores);

      expect(await listProgress(db, userId)).toMatchObject([
        { drill, latest: greatest(scores, ({ recordedAt }) => recordedAt), best: best ?? null },
      ]);
      for (const span of CHART_SPANS) {
        const line = await readLine(db, userId, drill, span);
        const [sure, most] = { month: [28, 31], quarter: [89, 92], all: [Infinity, Infinity] }[span];
        const within = (days) =>
          whole.filter(({ day }) => Date.parse(whole.at(-1).day) - Date.parse(day) <= days * 86_400_000)
            .length;
        expect(line).toEqual(whole.slice(whole.length - line.length));
        expect(line.length).toBeGreaterThanOrEqual(within(sure));
        expect(line.length).toBeLessThanOrEqual(within(most));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('after 130 daily jumps, two weaker ones today end the line', async () => {
  const db = await openTestDatabase();
  const rising = Array.from({ length: 130 }, (_, day) =>
    sampleResult('vertical_jump', 130 - day, 15 + day / 10),
  );
  const today = [sampleResult('vertical_jump', 0, 12), sampleResult('vertical_jump', 0.001, 13)];
  const line = await readLine(db, await athleteWith(db, [...rising, ...today]), 'vertical_jump', 'all');
  expect(line).toHaveLength(131);
  expect(line.at(-1).value).toBe(13);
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
  expect(await readLine(db, other, 'juggles', 'all')).toEqual([]);
});

test('Home, History and Settings make a few searches, each within one drill or the kept clips', async () => {
  const sqlite = new Sqlite(':memory:');
  const plans = [];
  const db = await prepareDatabase((source, params) => {
    if (source.includes('from "drill_results"'))
      plans.push(sqlite.prepare(`explain query plan ${source}`).all(params));
    return connectTo(sqlite)(source, params);
  }, migrationsOnDisk());
  const perfect = Array.from({ length: 100 }, (_, day) => sampleResult('free_throws', day, 100));
  const userId = await athleteWith(db, [...DRILL_CODES.map((drill) => sampleResult(drill)), ...perfect]);
  await listProgress(db, userId);
  expect(plans).toHaveLength(4);
  await listAttempts(db, userId, 'juggles', 30);
  await keptClipNames(db, userId);

  const plan = plans
    .flat()
    .map(({ detail }) => detail)
    .join('\n');
  expect(plan).toMatch(/INDEX drill_results_by_rank/);
  expect(plan.match(/TEMP B-TREE/g)).toHaveLength(2);
  // Only times that tie for the best are sorted, which reads "FOR RIGHT PART OF" or "FOR LAST 2 TERMS OF".
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE FOR ORDER BY|\(user_id=\?\)/);
});

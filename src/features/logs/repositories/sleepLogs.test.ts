import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sleepLogs } from '@/db/schema/logs';
import { minutesCovered } from '@/lib/healthDays';
import { problems, sleep } from '../../../../tests/support/logEntries';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { seedAdult } from '../../../../tests/support/users';
import { napPeriod, nightOf } from '../rules/sleep';
import { sleepQueries } from './sleepLogs';

async function sleeper(database?) {
  const db = database ?? (await openTestDatabase());
  const { id: userId } = await seedAdult(db);
  const refusal = (error) => (error.issues ? problems({ error }) : Promise.reject(error));
  const save = (entry, id?) => sleepQueries.save(db, userId, entry, id).then(() => ({}), refusal);
  return { db, userId, save, list: () => sleepQueries.list(db, userId, 100) };
}

test('a date has one entry, and a nap cannot run into the next night', async () => {
  const { save } = await sleeper();
  await save(sleep('2024-05-10'));
  expect(await save(sleep('2024-05-10'))).toEqual({ date: 'This date already has an entry' });
  const napFor = (durationMin) => ({
    ...sleep('2024-05-09'),
    naps: [{ start: '2024-05-09T23:00:00Z', durationMin }],
  });
  expect(await save(napFor(76))).toEqual({
    'naps.0.start': expect.stringContaining('overlaps sleep in the entry for'),
  });
  expect(await save(napFor(75))).toEqual({});
});

test('a night that the first release stored twice can still be edited', async () => {
  const { db, userId, save, list } = await sleeper();
  await db.insert(sleepLogs).values([1, 2].map(() => ({ ...sleep(), durationMin: 450, userId })));
  const [entry] = await list();
  expect(await save({ ...entry, quality: 1 }, entry.id)).toEqual({});
  expect(await list()).toMatchObject([{ quality: 1 }, { quality: 4 }]);
});

test('after any adds and edits, no date has two entries and no minute is slept twice', async () => {
  const db = await openTestDatabase();
  const step = fc.record({
    day: fc.integer({ min: 1, max: 4 }),
    night: fc.option(fc.record({ wakeHour: fc.nat(23), hours: fc.integer({ min: 1, max: 16 }) })),
    napHours: fc.array(fc.integer({ min: -24, max: 23 }), { maxLength: 2 }),
    edits: fc.option(fc.nat(3)),
  });
  let saved = 0;
  const holds = fc.asyncProperty(fc.array(step, { maxLength: 10, size: 'max' }), async (steps) => {
    const { save, list } = await sleeper(db);
    for (const { day, night, napHours, edits } of steps) {
      const date = `2024-05-0${day}`;
      const at = (hour) => addMinutes(`${date}T00:00:00Z`, 60 * hour).toISOString();
      const entry = {
        date,
        bedtime: night && at(night.wakeHour - night.hours),
        wakeTime: night && at(night.wakeHour),
        quality: night && 3,
        naps: napHours.map((hour) => ({ start: at(hour), durationMin: 200 })),
      };
      await save(entry, (await list())[edits]?.id);
    }
    const entries = await list();
    const periods = entries.flatMap((entry) => [
      ...(entry.wakeTime ? [nightOf(entry)] : []),
      ...entry.naps.map(napPeriod),
    ]);
    saved += entries.length;
    expect(new Set(entries.map(({ date }) => date)).size).toBe(entries.length);
    expect(minutesCovered(periods)).toBe(
      periods.reduce((total, { start, end }) => total + (end - start) / 60_000, 0),
    );
  });
  await fc.assert(holds, { seed: 9, numRuns: 30 });
  expect(saved).toBeGreaterThan(30);
});

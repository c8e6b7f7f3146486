import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ZodError } from 'zod';
import { body, game, injury, rehab, sleep } from '../../../../tests/support/logEntries';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { seedAdult, seedMinor } from '../../../../tests/support/users';
import { drillResults } from '@/db/schema/drillResults';
import { injuries } from '@/db/schema/logs';
import { users } from '@/db/schema/users';
import { ConsentRequiredError } from '@/db/writeRecord';
import { bodyQueries } from './bodyMeasurements';
import { EntryGoneError } from './entryQueries';
import { gameQueries } from './gameLogs';
import { injuryQueries } from './injuries';
import { rehabQueries } from './rehabSessions';
import { sleepQueries } from './sleepLogs';

const INJURY_ID = 1;

afterEach(() => vi.useRealTimers());

const KINDS = [
  {
    name: 'games',
    queries: gameQueries,
    make: game,
    broken: [{ minutes: -1 }, { stats: { goals: 1 } }, { stats: { dunks: 1 } }],
  },
  {
    name: 'sleep',
    queries: sleepQueries,
    make: sleep,
    broken: [
      { quality: 6 },
      { bedtime: '2024-05-10T08:00:00Z' },
      { bedtime: '2024-05-09T15:44:00Z' },
      { date: '2024-05-09' },
    ],
  },
  {
    name: 'injuries',
    queries: injuryQueries,
    make: injury,
    broken: [
      { painLevel: 11 },
      { bodyArea: ' ' },
      { bodyArea: '\u200b' },
      { status: 'returned' },
      { status: 'returned', returnedDate: '2024-05-09' },
      { status: 'returned', returnedDate: '2999-01-01' },
    ],
  },
  {
    name: 'rehab',
    queries: rehabQueries(INJURY_ID),
    make: rehab,
    broken: [{ painAfter: 11 }, { durationMin: 0 }, { date: '2023-12-31' }],
  },
  {
    name: 'body',
    queries: bodyQueries,
    make: body,
    broken: [{ heightIn: 20 }, { weightLb: 401 }, { weightLb: NaN }],
  },
];

describe.each(KINDS)('$name', ({ name, queries, make, broken }) => {
  async function athleteWithOneEntry() {
    const db = await openTestDatabase();
    const { id: userId } = await seedAdult(db);
    if (name === 'rehab')
      await db.insert(injuries).values({ ...injury('2024-01-01'), id: INJURY_ID, userId });
    await queries.save(db, userId, make('2024-05-10'));
    const [entry] = await queries.list(db, userId, 10);
    return { db, userId, entry };
  }

  test('entries list newest first, up to the limit, and can be edited and deleted', async () => {
    const { db, userId, entry } = await athleteWithOneEntry();
    await queries.save(db, userId, make('2024-05-20'));
    await queries.save(db, userId, make('2024-05-01'));
    expect(await queries.list(db, userId, 2)).toMatchObject([make('2024-05-20'), make('2024-05-10')]);
    await queries.save(db, userId, make('2024-05-25'), entry.id);
    expect(await queries.find(db, userId, entry.id)).toMatchObject(make('2024-05-25'));
    await queries.remove(db, userId, entry.id);
    expect(await queries.list(db, userId, 10)).toMatchObject([make('2024-05-20'), make('2024-05-01')]);
    expect(await db.select().from(drillResults)).toEqual([]);
  });

  test('adding and editing both refuse an entry that breaks a rule, and change nothing', async () => {
    const { db, userId, entry } = await athleteWithOneEntry();
    for (const bad of [
      make('2999-01-01'),
      make('1990-01-01'),
      ...broken.map((change) => ({ ...make('2024-05-10'), ...change })),
    ]) {
      await expect(queries.save(db, userId, bad)).rejects.toThrow(ZodError);
      await expect(queries.save(db, userId, bad, entry.id)).rejects.toThrow(ZodError);
    }
    expect(await queries.list(db, userId, 10)).toEqual([entry]);
  });

  test('an entry that is dated after today, or before birth, can still be edited but not moved to such a date', async () => {
    const { db, userId, entry } = await athleteWithOneEntry();
    await db.update(users).set({ birthDate: '2024-06-01' });
    vi.setSystemTime('2024-05-08T12:00:00Z');
    await queries.save(db, userId, make('2024-05-10'), entry.id);
    await expect(queries.save(db, userId, make('2024-05-11'), entry.id)).rejects.toThrow(ZodError);
    expect(await queries.list(db, userId, 10)).toEqual([entry]);
  });

  test('another athlete cannot see, edit or delete an entry', async () => {
    const { db, userId, entry } = await athleteWithOneEntry();
    const other = await seedMinor(db);
    expect(await queries.list(db, other.id, 10)).toEqual([]);
    expect(await queries.find(db, other.id, entry.id)).toBeNull();
    await expect(queries.save(db, other.id, make('2024-05-11'), entry.id)).rejects.toThrow(EntryGoneError);
    await queries.remove(db, other.id, entry.id);
    expect(await queries.list(db, userId, 10)).toEqual([entry]);
  });

  test('a minor without consent saves nothing', async () => {
    const { db } = await athleteWithOneEntry();
    const minor = await seedMinor(db, { consented: false });
    await expect(queries.save(db, minor.id, make('2024-05-10'))).rejects.toThrow(ConsentRequiredError);
  });

  test('entries go with their athlete', async () => {
    const { db, userId } = await athleteWithOneEntry();
    await db.delete(users).where(eq(users.id, userId));
    await seedAdult(db, userId);
    if (name === 'rehab')
      await db.insert(injuries).values({ ...injury('2024-01-01'), id: INJURY_ID, userId });
    expect(await queries.list(db, userId, 10)).toEqual([]);
  });
});

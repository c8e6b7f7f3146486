import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { drillResults } from '@/db/schema/drillResults';
import { bodyMeasurements, gameLogs, injuries, rehabSessions, sleepLogs } from '@/db/schema/logs';
import { ConsentRequiredError } from '@/db/writeRecord';
import { newPhone, sharedPhone, signUp } from '../../../../tests/support/accountJourneys';
import { exportText, restoreText } from '../../../../tests/support/backupFile';
import { byDepth } from '../../../../tests/support/depth';
import { anyHistory, historyOf } from '../../../../tests/support/histories';
import { rehab } from '../../../../tests/support/logEntries';
import { seedAdult, seedMinor } from '../../../../tests/support/users';
import { describeMerge } from '../rules/describeMerge';
import { countEntries, totalOf, type History } from '../rules/history';
import { historyToText } from '../rules/historyFile';
import { addHistory } from './addHistory';
import { hasHistory, snapshotHistory } from './readHistory';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

const ME = 'user-first';

/** Stores rows without the restore's code. */
async function phoneWith(history?: History) {
  const phone = await newPhone();
  await signUp(phone);
  const { db } = phone;
  const add = async (table, rows = []) => {
    for (const row of rows) await db.insert(table).values({ userId: ME, ...row });
  };
  await add(
    drillResults,
    history?.results.map((result, index) => ({ ...result, id: `result-${index}` })),
  );
  await add(gameLogs, history?.games);
  await add(sleepLogs, history?.sleep);
  await add(bodyMeasurements, history?.body);
  await add(injuries, history?.injuries);
  await add(
    rehabSessions,
    history?.injuries.flatMap(({ sessions }, index) =>
      sessions.map((row) => ({ ...row, injuryId: index + 1 })),
    ),
  );
  return phone;
}

/** Every row in SQLite, read without the export's code. A result's id is its phone's own. */
function rowsOn(phone) {
  const { users: _users, guardian_consents: _consents, ...tables } = phone.contents().tables;
  const rows = (table) =>
    tables[table].map((row) => ({
      ...row,
      ...(row.details && { id: null, details: JSON.parse(row.details) }),
      ...(row.stats && { stats: JSON.parse(row.stats) }),
    }));
  return Object.fromEntries(Object.keys(tables).map((table) => [table, rows(table)]));
}

it('restores any history on an empty phone row for row, and adds nothing a second time', async () => {
  const property = fc.asyncProperty(anyHistory, async (history) => {
    const [old, fresh] = [await phoneWith(history), await phoneWith()];
    const text = await exportText(old.db, ME);
    expect((await restoreText(fresh.db, ME, text)).added).toEqual(countEntries(history));
    expect(rowsOn(fresh)).toEqual(rowsOn(old));

    for (const phone of [old, fresh]) {
      const before = phone.contents();
      expect(await restoreText(phone.db, ME, text)).toMatchObject({
        present: totalOf(countEntries(history)),
        differing: 0,
      });
      expect(phone.contents()).toEqual(before);
    }
  });
  await fc.assert(property, { seed: 18, numRuns: byDepth(40, 400) });
});

it('loses nothing and adds all or nothing, wherever a restore is killed', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(anyHistory, anyHistory, async (inFile, onPhone) => {
    const text = historyToText(inFile, new Date());
    const [phone, spared] = [await phoneWith(onPhone), await phoneWith(onPhone)];
    const before = rowsOn(phone);
    await restoreText(spared.db, ME, text);
    const after = rowsOn(spared);
    for (const table of Object.keys(before)) {
      const kept = before[table].map(({ status: _status, returned_date: _returned, ...row }) => row);
      expect(after[table].slice(0, kept.length)).toMatchObject(kept);
    }

    for (let nth = 0; await phone.killDuring(() => restoreText(phone.db, ME, text), nth); nth++) {
      const committed = nth > 0 && !phone.sqlite.inTransaction;
      await phone.launch();
      outcomes.add(committed);
      expect(rowsOn(phone)).toEqual(committed ? after : before);
      if (committed) break;
    }
    await restoreText(phone.db, ME, text);
    expect(rowsOn(phone)).toEqual(after);
  });
  await fc.assert(property, { seed: 18, numRuns: byDepth(5, 100) });
  expect([...outcomes]).toEqual([false, true]);
});

it('moves more entries than one statement holds, each session to its own injury', async () => {
  const [phone, history] = [await phoneWith(), historyOf(2500)];
  await addHistory(phone.db, ME, history);
  expect(await snapshotHistory(phone.db, ME)).toEqual(history);
});

it('exports one athlete’s results and logs and nothing else, for any account on the same phone', async () => {
  const { phone } = await sharedPhone();
  const text = await exportText(phone.db, 'user-second');
  const { birth_date } = phone.contents().tables.users[0];
  expect(text).not.toMatch(new RegExp(`first|second|mp4|Guardian|example\\.com|connected|${birth_date}`));

  const before = phone.contents();
  const { id } = await seedAdult(phone.db);
  expect(await hasHistory(phone.db, id)).toBe(false);
  expect(Object.values((await restoreText(phone.db, id, text)).added)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(await hasHistory(phone.db, id)).toBe(true);
  expect(await snapshotHistory(phone.db, id)).toEqual(await snapshotHistory(phone.db, 'user-second'));
  for (const [table, rows] of Object.entries(before.tables)) {
    expect(phone.contents().tables[table]).toEqual(expect.arrayContaining(rows));
  }
  expect(phone.contents().tables.drill_results.at(-1)).toMatchObject({ user_id: id, clip_name: null });
});

it('adds nothing for a minor without consent, or when a write fails half-way', async () => {
  const phone = await phoneWith();
  const minor = await seedMinor(phone.db, { consented: false });
  const before = phone.contents();
  await expect(addHistory(phone.db, minor.id, historyOf(10))).rejects.toThrow(ConsentRequiredError);
  phone.sqlite.exec(
    `CREATE TRIGGER fail BEFORE INSERT ON rehab_sessions BEGIN SELECT raise(FAIL, 'full'); END`,
  );
  await expect(addHistory(phone.db, ME, historyOf(10))).rejects.toThrow();
  expect(phone.contents()).toEqual(before);
});

describe('onto a history that has changed since', () => {
  it('keeps the phone’s version of an edited entry, and says so', async () => {
    const edited = historyOf(10);
    edited.games[0].minutes = 40;
    edited.sleep[0].quality = 1;
    edited.injuries[0] = { ...edited.injuries[0], status: 'returned', returnedDate: '2024-06-01' };
    const phone = await phoneWith({ ...edited, body: [], results: edited.results.slice(0, 3) });

    expect(describeMerge(await addHistory(phone.db, ME, historyOf(10)))).toBe(
      'This adds 2 drill results and 1 body measurement to your history. You already have the other 7 entries. ' +
        'This phone has another version of 3 entries, and keeps its own. ' +
        'Kept clips are not in a backup, so results come without their video.',
    );
    expect(await snapshotHistory(phone.db, ME)).toEqual(edited);
  });

  it.each([
    ['is active', { status: 'active' }],
    ['has returned before them', { status: 'returned', returnedDate: '2024-05-13' }],
  ])('adds new sessions to an injury that %s, which moves to rehab', async (_how, standing) => {
    const [early, late] = [historyOf(10), historyOf(10)];
    Object.assign(early.injuries[0], { sessions: [], ...standing });
    Object.assign(late.injuries[0], { status: 'rehab', sessions: [rehab(), rehab('2024-05-14')] });
    const phone = await phoneWith(early);
    expect((await addHistory(phone.db, ME, late)).added).toMatchObject({ injuries: 0, sessions: 2 });
    expect(await snapshotHistory(phone.db, ME)).toEqual(late);
  });
});

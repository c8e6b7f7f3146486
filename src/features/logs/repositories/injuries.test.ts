import fc from 'fast-check';
import { expect, test } from 'vitest';
import { INJURY_STATUSES } from '@/lib/logTerms';
import { injury, problems, rehab } from '../../../../tests/support/logEntries';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { seedAdult } from '../../../../tests/support/users';
import { injuries, rehabSessions } from '@/db/schema/logs';
import { EntryGoneError } from './entryQueries';
import { injuryQueries } from './injuries';
import { rehabQueries } from './rehabSessions';

async function injured(database?) {
  const db = database ?? (await openTestDatabase());
  const { id: userId } = await seedAdult(db);
  await injuryQueries.save(db, userId, injury('2024-05-10'));
  const [{ id }] = await injuryQueries.list(db, userId, 1);
  const current = () => injuryQueries.find(db, userId, id);
  const outcome = (write) =>
    write.then(
      () => ({}),
      (error) => {
        if (!error.issues) throw error;
        return problems({ error });
      },
    );
  return {
    db,
    userId,
    id,
    current,
    sessions: () => rehabQueries(id).list(db, userId, 100),
    edit: async (change) => outcome(injuryQueries.save(db, userId, { ...(await current()), ...change }, id)),
    addSession: (date, sessionId?) => outcome(rehabQueries(id).save(db, userId, rehab(date), sessionId)),
  };
}

test('active, rehab, returned and reopened', async () => {
  const { edit, addSession, current, sessions } = await injured();
  await addSession('2024-05-12');
  expect(await current()).toMatchObject({ status: 'rehab' });
  expect(await edit({ status: 'returned' })).toEqual({ returnedDate: 'Choose the date you returned' });
  expect(await edit({ onsetDate: '2024-05-13' })).toEqual({
    onsetDate: expect.stringContaining('first rehab session'),
  });
  expect(await edit({ status: 'returned', returnedDate: '2024-05-11' })).toEqual({
    returnedDate: expect.stringContaining('last rehab session'),
  });
  await edit({ status: 'returned', returnedDate: '2024-05-20' });
  expect(await addSession('2024-05-21')).toEqual({ date: expect.stringContaining('reopen the injury') });
  expect(await addSession('2024-05-20')).toEqual({});
  expect(await current()).toMatchObject({ status: 'returned', returnedDate: '2024-05-20' });
  await edit({ status: 'active' });
  await addSession('2024-05-22', (await sessions())[0].id);
  expect(await current()).toMatchObject({ status: 'active', returnedDate: null });
});

test('an injury that the first release let return before a session can still be edited', async () => {
  const { db, edit, addSession, sessions } = await injured();
  await addSession('2024-05-20');
  await db.update(injuries).set({ status: 'returned', returnedDate: '2024-05-15' });
  expect(await edit({ painLevel: 0 })).toEqual({});
  expect(await addSession('2024-05-20', (await sessions())[0].id)).toEqual({});
});

test('a session cannot be added to another athlete’s injury', async () => {
  const { db, id, current } = await injured();
  const other = await seedAdult(db);
  await expect(rehabQueries(id).save(db, other.id, rehab())).rejects.toThrow(EntryGoneError);
  expect(await current()).toMatchObject({ status: 'active' });
});

test('an injury shows only its own sessions, and takes only those with it', async () => {
  const { db, userId, id, addSession, sessions } = await injured();
  await injuryQueries.save(db, userId, injury());
  await rehabQueries(id + 1).save(db, userId, rehab());
  await addSession('2024-05-12');
  expect(await sessions()).toMatchObject([{ injuryId: id }]);
  await injuryQueries.remove(db, userId, id);
  expect(await db.select().from(rehabSessions)).toMatchObject([{ injuryId: id + 1 }]);
});

test('any run of edits and sessions follows the states and keeps the dates in order', async () => {
  const db = await openTestDatabase();
  const day = fc.integer({ min: 5, max: 20 }).map((day) => `2024-05-${String(day).padStart(2, '0')}`);
  const step = fc.oneof(
    fc.record({ session: day }),
    fc.record({ status: fc.constantFrom(...INJURY_STATUSES), returnedDate: fc.option(day) }),
    fc.record({ onsetDate: day }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 15, size: 'max' }), async (steps) => {
      const { edit, addSession, current, sessions } = await injured(db);
      let model = { status: 'active', onsetDate: '2024-05-10', returnedDate: null };
      const dates = [];
      for (const { session, ...change } of steps) {
        const next = { ...model, ...change };
        if (session && next.status === 'active') next.status = 'rehab';
        if (next.status !== 'returned') next.returnedDate = null;
        const allowed =
          `${model.status} ${next.status}` !== 'returned rehab' &&
          (next.status !== 'returned' || (next.returnedDate ?? '') >= next.onsetDate) &&
          [...dates, session ?? next.onsetDate].every(
            (date) => date >= next.onsetDate && date <= (next.returnedDate ?? date),
          );

        const refused = await (session ? addSession(session) : edit(change));
        expect(Object.keys(refused).length === 0).toBe(allowed);
        if (allowed) model = next;
        if (allowed && session) dates.push(session);
        expect(await current()).toMatchObject(model);
      }
      expect((await sessions()).map(({ date }) => date)).toEqual(dates.sort().reverse());
    }),
    { seed: 8, numRuns: 60 },
  );
});

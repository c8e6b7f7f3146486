import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { findHealthLink, removeHealthLink } from './healthLinks';
import { ConsentRequiredError } from '@/db/writeRecord';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { seedAdult, seedMinor } from '../../../../tests/support/users';
import { connectHealth, HEALTH_TIMEOUT_MS, viewHealth } from './viewHealth';

afterEach(() => vi.useRealTimers());

const READING = { status: 'read', days: { steps: { '2024-05-10': 8000 } } };
const grantingStore = () => ({
  isAvailable: async () => true,
  requestAccess: vi.fn(async () => {}),
  read: vi.fn(async () => READING),
});

test('the link follows access as it is denied, granted in Settings and taken away', async () => {
  const [db, store] = [await openTestDatabase(), grantingStore()];
  const { id } = await seedAdult(db);
  await connectHealth(store, db, id);

  store.read.mockResolvedValueOnce({ status: 'denied' });
  expect(await viewHealth(store, db, id)).toEqual({ status: 'denied' });
  expect(await findHealthLink(db, id)).toEqual({ userId: id, connected: false, lastReadAt: null });

  expect(await viewHealth(store, db, id)).toEqual(READING);
  const link = await findHealthLink(db, id);
  expect(link).toEqual({ userId: id, connected: true, lastReadAt: expect.any(Date) });

  store.read.mockResolvedValueOnce({ status: 'denied' });
  await viewHealth(store, db, id);
  expect(await findHealthLink(db, id)).toEqual({ ...link, connected: false });
});

test('one athlete’s connection reads nothing for another', async () => {
  const [db, store] = [await openTestDatabase(), grantingStore()];
  await connectHealth(store, db, (await seedAdult(db)).id);
  expect(await viewHealth(store, db, (await seedAdult(db)).id)).toEqual({ status: 'notConnected' });
  expect(store.read).not.toHaveBeenCalled();
});

test('a minor without consent is never shown the permission sheet', async () => {
  const [db, store] = [await openTestDatabase(), grantingStore()];
  const minor = await seedMinor(db, { consented: false });
  await expect(connectHealth(store, db, minor.id)).rejects.toThrow(ConsentRequiredError);
  expect(store.requestAccess).not.toHaveBeenCalled();
});

async function connected() {
  const [db, store] = [await openTestDatabase(), grantingStore()];
  const { id } = await seedAdult(db);
  await connectHealth(store, db, id);
  return { db, store, id };
}

test.each(['isAvailable', 'read'])('a store whose %s never answers is given up on', async (call) => {
  const { db, store, id } = await connected();
  vi.useFakeTimers();
  const viewing = viewHealth({ ...store, [call]: () => new Promise(() => {}) }, db, id);
  await vi.advanceTimersByTimeAsync(HEALTH_TIMEOUT_MS);
  expect(await viewing).toEqual({ status: 'failed' });
});

test('a reading stands when noting it fails', async () => {
  const { db, store, id } = await connected();
  await db.run(
    sql`create trigger full before update on health_links begin select raise(fail, 'disk full'); end`,
  );
  expect(await viewHealth(store, db, id)).toEqual(READING);
  expect(await findHealthLink(db, id)).toMatchObject({ lastReadAt: null });
});

test('nothing is read after Disconnect, even if a read was under way', async () => {
  const { db, store, id } = await connected();
  store.read.mockImplementationOnce(() => removeHealthLink(db, id).then(() => READING));
  await viewHealth(store, db, id);
  expect(await viewHealth(store, db, id)).toEqual({ status: 'notConnected' });
  expect(store.read).toHaveBeenCalledTimes(1);
});

import { expect, test, vi } from 'vitest';
import { findHealthLink } from './healthLinks';
import { ConsentRequiredError } from '@/db/writeRecord';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { seedAdult, seedMinor } from '../../../../tests/support/users';
import { connectHealth, viewHealth } from './viewHealth';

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

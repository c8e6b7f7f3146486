import { MutationObserver, onlineManager, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestDatabase } from '../../tests/support/testDatabase';
import { seedAdult } from '../../tests/support/users';
import { localQueryClient, rereadAfterWrites } from './queryClient';
import { users } from './schema/users';

async function watchUsers(beforeAnswering = Promise.resolve()) {
  const db = await openTestDatabase();
  const client = localQueryClient(() => {});
  onTestFinished(rereadAfterWrites(client));
  const queryFn = async () => (await Promise.all([db.$count(users), beforeAnswering]))[0];
  const observer = new QueryObserver(client, { queryKey: ['users'], queryFn });
  const close = observer.subscribe(() => {});
  const shows = (count: number) =>
    expect.poll(() => observer.getCurrentResult().data, { timeout: 20_000 }).toBe(count);
  return { db, client, close, shows };
}

test('an open query follows a write that does not name it, with no network', async () => {
  onlineManager.setOnline(false);
  onTestFinished(() => onlineManager.setOnline(true));
  const { db, shows } = await watchUsers();
  await shows(0);
  await seedAdult(db);
  await shows(1);
});

test('a write during a query’s first read is not missed', async () => {
  let answer;
  const { db, shows } = await watchUsers(new Promise((resolve) => (answer = resolve)));
  await seedAdult(db);
  answer();
  await shows(1);
});

test('what a screen read leaves the cache when it closes', async () => {
  const { client, close, shows } = await watchUsers();
  await shows(0);
  close();
  await expect.poll(() => client.getQueryCache().getAll(), { timeout: 20_000 }).toEqual([]);
});

test.each([
  [undefined, [expect.stringContaining('could not be saved')]],
  [{ failure: 'The game could not be deleted.' }, ['The game could not be deleted.']],
  [{ failure: null }, []],
])('a failed write with %j announces %j', async (meta, announced) => {
  const announce = vi.fn();
  const mutationFn = () => Promise.reject(new Error('disk full'));
  const write = new MutationObserver(localQueryClient(announce), { mutationFn, meta });
  await expect(write.mutate()).rejects.toThrow('disk full');
  expect(announce.mock.calls.flat()).toEqual(announced);
});

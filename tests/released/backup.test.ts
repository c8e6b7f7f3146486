import { readFileSync, rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { snapshotHistory } from '@/features/backup/repositories/readHistory';
import { exportText, restoreText } from '../support/backupFile';
import { openTestDatabase } from '../support/testDatabase';
import { seedAdult } from '../support/users';
import { copyReleasedPhone, databaseIn, tablesIn } from './releasedPhone';

test('a version 1 backup restores whole', async () => {
  const text = readFileSync('tests/released/backup/version-1.json', 'utf8');
  const { results, games, sleep, injuries, body } = JSON.parse(text);
  const db = await openTestDatabase();
  const { id } = await seedAdult(db);
  await restoreText(db, id, text);
  const restored = JSON.parse(JSON.stringify(await snapshotHistory(db, id)));
  expect(restored).toMatchObject({ results, games, sleep, injuries, body });
  expect([results, games, sleep, injuries, body].every((list) => list.length > 0)).toBe(true);
});

test('what the first release stored exports, and restores under another account', async () => {
  const documents = copyReleasedPhone();
  onTestFinished(() => rmSync(documents, { recursive: true }));
  const { users } = tablesIn(documents);
  const db = await openTestDatabase(databaseIn(documents));
  expect(users).toHaveLength(2);
  for (const { id: owner } of users as { id: string }[]) {
    const { id } = await seedAdult(db);
    await restoreText(db, id, await exportText(db, owner));
    expect(await snapshotHistory(db, id)).toEqual(await snapshotHistory(db, owner));
  }
});

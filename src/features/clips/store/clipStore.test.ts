import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { drillResults } from '@/db/schema/drillResults';
import { ConsentRequiredError } from '@/db/writeRecord';
import { MemoryFiles } from '../../../../tests/support/memoryFiles';
import { sampleResult } from '../../../../tests/support/sampleResults';
import { openTestDatabase } from '../../../../tests/support/testDatabase';
import { seedAdult, seedMinor } from '../../../../tests/support/users';
import { ClipStore } from './clipStore';

async function openStore(file?: string) {
  const db = await openTestDatabase(file);
  const files = new MemoryFiles();
  const clips = new ClipStore(db, files);
  const keep = async (userId: string, id: string, bytes = 100) => {
    const clip = clips.holdNewClip();
    files.sizes.set(`camera/${id}.mp4`, bytes);
    await clip.record(async () => ({ uri: `file:///camera/${id}.mp4` }));
    await clip.save({ ...sampleResult('juggles'), id, userId }, true).finally(() => clip.release());
  };
  await Promise.all(['ana', 'ben'].map((id) => seedAdult(db, id)));
  return { db, files, clips, keep };
}

test('the total is the bytes on disk of one athlete’s clips', async () => {
  const { files, clips, keep } = await openStore();
  await keep('ana', 'a', 100);
  await keep('ana', 'b', 20);
  await keep('ben', 'c', 3);
  expect(await clips.keptTotal('ana')).toEqual({ clips: 2, bytes: 120 });
  files.sizes.delete('kept/a.mp4');
  expect(await clips.keptTotal('ana')).toEqual({ clips: 1, bytes: 20 });
});

test('one athlete cannot delete another’s clip or result', async () => {
  const { db, files, clips, keep } = await openStore();
  await keep('ben', 'c');
  await clips.deleteKeptClips('ana', 'c');
  await clips.deleteResult({ userId: 'ana', id: 'c' });
  expect(files.paths()).toEqual(['kept/c.mp4']);
  expect(await db.$count(drillResults)).toBe(1);
});

test('a minor without consent can save neither a result nor a clip', async () => {
  const { db, files, keep } = await openStore();
  const minor = await seedMinor(db, { consented: false });
  await expect(keep(minor.id, 'a')).rejects.toThrow(ConsentRequiredError);
  expect(files.paths()).toEqual([]);
  expect(await db.$count(drillResults)).toBe(0);
});

test('a deleted result cannot be read from the database file or its log', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'clip-store-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const onDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  const { clips, keep } = await openStore(join(folder, 'test.db'));
  await keep('ana', 'first-attempt');
  await keep('ana', 'second-attempt');
  expect(onDisk()).toContain('first-attempt.mp4');

  await clips.deleteKeptClips('ana', 'first-attempt');
  expect(onDisk()).not.toContain('first-attempt.mp4');
  await clips.deleteResult({ userId: 'ana', id: 'first-attempt' });
  expect(onDisk()).not.toContain('first-attempt');
  expect(onDisk()).toContain('second-attempt.mp4');
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { afterAll, expect, test, vi } from 'vitest';
import { Client } from '../../tests/support/backendClient';
import { readConfig } from '../src/config';
import { Scrubber } from '../src/scrubber';
import { startServer } from '../src/server';

const folder = mkdtempSync(join(tmpdir(), 'own-files-'));
afterAll(() => rmSync(folder, { recursive: true }));

const files = () =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
const filesWith = (text: string) => files().filter((file) => readFileSync(file).includes(text));

test('PGlite opens after a kill in its first start, and its files keep nothing of a deleted account', async () => {
  const env = { PORT: '0', DATA_DIR: folder };
  const first = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], { env, stdio: 'ignore' });
  const exit = once(first, 'exit');
  // The first files appear as PGlite starts to write the new database out.
  while (files().length === 0 && first.exitCode === null) await setTimeout(2);
  first.kill('SIGKILL');
  expect(await exit).toEqual([null, 'SIGKILL']);
  // In place of the 10 s wait for the dead process's lock to go stale.
  rmSync(join(folder, 'in-use'), { recursive: true });

  const server = await startServer(readConfig(env));
  const client = new Client(server.url);
  const [child, other] = [await client.signUp(), await client.signUp()];
  expect(filesWith(child.email)).not.toEqual([]);
  expect((await client.call('DELETE', '/me/sign-up', child.token)).status).toBe(204);
  await server.stop();

  expect([filesWith(child.email), filesWith(child.authSubject)]).toEqual([[], []]);
  expect(filesWith(other.email)).not.toEqual([]);
}, 300_000);

test('deletions that come together share one scrub, 30 s after the first', async () => {
  vi.useFakeTimers();
  const scrub = vi.fn(async () => {});
  const scrubber = new Scrubber(scrub);
  for (const expected of [1, 2]) {
    scrubber.request();
    await vi.advanceTimersByTimeAsync(29_000);
    scrubber.request();
    await vi.advanceTimersByTimeAsync(1000);
    expect(scrub).toHaveBeenCalledTimes(expected);
  }
  await scrubber.finish();
  expect(scrub).toHaveBeenCalledTimes(2);
  vi.useRealTimers();
});

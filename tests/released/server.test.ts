import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readConfig } from '../../server/src/config';
import { startServer, type RunningServer } from '../../server/src/server';
import { everyRow } from '../../server/tests/throwAway';
import { Client } from '../support/backendClient';
import accounts from './0.1.0/server/accounts.json';
import stored from './0.1.0/server/rows.json';

const folder = mkdtempSync(join(tmpdir(), 'released-'));
let server: RunningServer;
let client: Client;

beforeAll(async () => {
  // The day after the folder was written, before its tokens run out.
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-11T12:00Z'), shouldAdvanceTime: true });
  const input = brotliDecompressSync(readFileSync('tests/released/0.1.0/server/data.tar.br'));
  execFileSync('tar', ['-xf', '-'], { cwd: folder, input });
  server = await startServer(readConfig({ PORT: '0', DATA_DIR: folder }));
  client = new Client(server.url);
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

test('every row keeps every value', async () => {
  const rows = (await everyRow(server.db)).map((line) => line.split(/ (.*)/));
  const tables = rows.map(([table, json]) => [table, JSON.parse(json)]);
  expect(stored).toHaveLength(11);
  for (const [table, row] of stored) expect(tables).toContainEqual([table, expect.objectContaining(row)]);
});

test('a phone’s token still works', async () => {
  const reply = await client.call('POST', '/users', accounts.adult.token, {
    birthDate: '1999-03-04',
    units: 'imperial',
  });
  expect(await reply.json()).toMatchObject({
    user: { id: '9ce9c89b-6167-445a-9bf4-c51d8fbccb46', isMinor: false },
  });
});

test('a password still signs in, and finds the profile and the consent', async () => {
  const { email, password } = accounts.minor;
  expect(await client.enter('sign-in', { email, password })).toMatchObject({
    user: { id: '2fe136ec-b43d-4d67-9428-391fc3c27468', birthDate: '2012-02-29', isMinor: true },
    consent: {
      guardianName: 'Test Guardian',
      relationship: 'guardian',
      contactEmail: 'guardian@example.com',
    },
  });
});

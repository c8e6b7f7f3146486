import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { Client } from '../../tests/support/backendClient';
import { throwAwayDatabase } from './throwAway';

const run = promisify(execFile);
const folder = await mkdtemp(join(tmpdir(), 'packed-'));
afterAll(() => rm(folder, { recursive: true }));

const packed = await run('npm', ['pack', '--silent', '--workspace', 'server', '--pack-destination', folder]);
await run('tar', ['-xzf', packed.stdout.trim(), '--strip-components=1'], { cwd: folder });

// In place of an install, which needs the network: only what the package declares can be found.
for (const name of Object.keys(
  JSON.parse(await readFile(join(folder, 'package.json'), 'utf8')).dependencies,
)) {
  const link = join(folder, 'node_modules', name);
  await mkdir(dirname(link), { recursive: true });
  await symlink(
    [resolve('server/node_modules', name), resolve('node_modules', name)].find(existsSync)!,
    link,
  );
}

const node = (env: object, ...args: string[]) =>
  run(process.execPath, ['dist/main.js', ...args], { cwd: folder, env });

async function start(env: object) {
  const server = spawn(process.execPath, ['dist/main.js'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void server.kill());
  const exit = once(server, 'exit');
  const [greeting] = await Promise.race([once(server.stdout, 'data'), exit]);
  const stop = async () => (server.kill(), (await exit)[0]);
  return { client: new Client(String(greeting).trim().split(' ').at(-1)!), stop };
}

it('serves a sign-up from another folder, and keeps it across a restart and a password reset', async () => {
  const database = await throwAwayDatabase();
  onTestFinished(database.remove);
  const env = {
    ...database.settings,
    NODE_ENV: 'production',
    AUTH_SECRET: 's'.repeat(32),
    HOST: '127.0.0.1',
    PORT: '0',
  };

  const first = await start(env);
  const { email, token } = await first.client.signUp();
  await first.client.call('POST', '/users', token, { birthDate: '2000-01-15', units: 'imperial' });
  expect(await first.stop()).toBe(0);

  const password = (await node(env, 'reset-password', email)).stdout.trim().split(' ').at(-1)!;
  const second = await start(env);
  expect((await second.client.enter('sign-in', { email, password })).user?.birthDate).toBe('2000-01-15');
  await second.stop();
}, 300_000);

it('will not start in production without a secret, or on a wrong command', async () => {
  await expect(node({ NODE_ENV: 'production' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('AUTH_SECRET'),
  });
  await expect(node({}, 'delete-account')).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining('Usage'),
  });
});

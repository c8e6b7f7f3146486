import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { checkBundleSettings, readSettings } from '../../config/settings';

const project = mkdtempSync(join(tmpdir(), 'settings-'));
afterAll(() => rmSync(project, { recursive: true }));

const GOOD = { API_URL: 'https://api.example.com', OPERATOR_CONTACT: 'help@example.com' };
const bundle =
  (env, platform = 'ios', dev = false) =>
  () =>
    checkBundleSettings({ dev, platform }, env, project);

test('development builds and the web build need no settings', () => {
  expect(readSettings({ API_URL: ' ' }).apiUrl).toBe('http://localhost:8787');
  for (const build of [bundle({}, 'web'), bundle({}, 'ios', true), bundle({}, 'android', true)])
    expect(build).not.toThrow();
});

test.each(['ios', 'android'])('a release for %s needs both settings', (platform) => {
  expect(bundle({}, platform)).toThrow(/API_URL.*\n.*OPERATOR_CONTACT/);
  expect(bundle({ ...GOOD, OPERATOR_CONTACT: ' ' }, platform)).toThrow('OPERATOR_CONTACT');
  expect(bundle(GOOD, platform)).not.toThrow();
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://LOCALHOST:8787',
  'https://127.0.0.1',
  'https://[::1]',
])('a release refuses %s', (API_URL) => expect(bundle({ ...GOOD, API_URL })).toThrow('API_URL'));

test.each([' https://api.example.com/ ', 'HTTPS://example.com:8443/drills', 'https://localhost.example.com'])(
  'a release takes %s',
  (API_URL) => expect(bundle({ ...GOOD, API_URL })).not.toThrow(),
);

test('a release refuses a settings file that only the bundler would read', ({ onTestFinished }) => {
  const file = join(project, '.env.production');
  writeFileSync(file, '');
  onTestFinished(() => rmSync(file));
  expect(bundle(GOOD)).toThrow('.env.production');
});

test('Metro makes the check before it bundles', () => {
  const script = `require('./metro.config').transformer.getTransformOptions([], { dev: false, platform: 'ios' })`;
  const { status, stderr } = spawnSync(process.execPath, ['-e', script], {
    env: { ...process.env, API_URL: '' },
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('API_URL must be')]);
});

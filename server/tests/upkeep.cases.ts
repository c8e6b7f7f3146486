import { addHours } from 'date-fns/addHours';
import { describe, expect, it, vi } from 'vitest';
import { accountExists, dropExpired } from '../src/accounts';
import { readConfig } from '../src/config';
import { runOperatorCommand } from '../src/operator';
import { athlete, client, db, rows } from './suite';

it('drops a sign-up after 24 unfinished hours, and no other', async () => {
  const accounts = [
    await client.signUp(),
    await athlete(15),
    await athlete(15, { consented: true }),
    await athlete(30),
  ];
  const existing = () => Promise.all(accounts.map(({ authSubject }) => accountExists(db, authSubject)));

  await dropExpired(db, addHours(new Date(), 23));
  expect(await existing()).toEqual([true, true, true, true]);
  await dropExpired(db, addHours(new Date(), 24));
  expect(await existing()).toEqual([false, false, true, true]);
  expect((await rows()).join()).not.toContain(accounts[1].authSubject);
});

it('ends a token after 30 days, and still deletes after a new sign-in', async () => {
  const { token, authSubject, email, password } = await athlete(30);
  const path = `/me?subject=${authSubject}`;
  vi.setSystemTime(addHours(new Date(), 30 * 24 + 2));
  try {
    expect((await client.call('DELETE', path, token)).status).toBe(401);
    await dropExpired(db);
    expect((await rows()).filter((row) => /^(auth_session|oauth_access_token) /.test(row))).toEqual([]);
    const renewed = await client.enter('sign-in', { email, password });
    expect((await client.call('DELETE', path, renewed.token)).status).toBe(204);
    expect(await accountExists(db, authSubject)).toBe(false);
  } finally {
    vi.useRealTimers();
  }
});

describe('the operator', () => {
  it('resets a password, which ends the old one and its sessions', async () => {
    const { token, authSubject, email, password } = await athlete(30);
    const told = await runOperatorCommand(db, 'reset-password', ` ${email.toUpperCase()}`);
    expect((await client.tryPassword({ email, password })).status).toBe(401);
    expect((await client.call('DELETE', '/me', token)).status).toBe(401);
    expect((await client.enter('sign-in', { email, password: told.split(' ').at(-1)! })).authSubject).toBe(
      authSubject,
    );
  });

  it('deletes an account, after which its phone can still finish Delete all', async () => {
    const before = await rows();
    const { token, authSubject, email } = await athlete(15, { consented: true });
    await runOperatorCommand(db, 'delete-account', email);
    expect(await rows()).toEqual(before);
    expect((await client.call('DELETE', `/me?subject=${authSubject}`, token)).status).toBe(204);
    await expect(runOperatorCommand(db, 'delete-account', email)).rejects.toThrow('No account');
  });
});

describe('settings', () => {
  it('needs none in development', () => {
    expect(readConfig({})).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      returnUrls: ['athletedrills://signed-in', 'http://localhost:8081/signed-in'],
    });
  });

  it.each([undefined, '', 'short'])('refuses the secret %j in production', (AUTH_SECRET) => {
    expect(() => readConfig({ NODE_ENV: 'production', AUTH_SECRET })).toThrow('AUTH_SECRET');
  });

  it('allows no web app in production until one is listed', () => {
    const production = { NODE_ENV: 'production', AUTH_SECRET: 's'.repeat(32) };
    expect(readConfig(production).webOrigins).toEqual([]);
    expect(
      readConfig({ ...production, WEB_ORIGINS: 'https://a.example/, https://B.example' }).webOrigins,
    ).toEqual(['https://a.example', 'https://b.example']);
  });
});

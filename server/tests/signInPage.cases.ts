import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { newPerson } from '../../tests/support/backendClient';
import { runOperatorCommand } from '../src/operator';
import { credentialsPage } from '../src/pages/views';
import { client, db, rows } from './suite';

const WEB_APP = 'http://localhost:8081';
const signedQuery = async () => (await client.authorize()).page.search;

describe('redirects', () => {
  it.each(['athletedrills://signed-in', `${WEB_APP}/signed-in`])(
    'returns to %s, with the state and no cookie',
    async (address) => {
      const { page } = await client.authorize({ redirect_uri: address });
      expect(await (await fetch(page)).text()).toContain('help@example.com');
      const response = await client.submit('sign-up', page.search, newPerson());
      expect(response.headers.get('Location')).toMatch(new RegExp(`^${address}\\?code=\\w+&state=state`));
      expect(response.headers.getSetCookie()).toEqual([]);
    },
  );

  it.each([
    'https://example.com/signed-in',
    'http://localhost:9/signed-in',
    `${WEB_APP}/other`,
    'athletedrills://other',
  ])('does not return to %s', async (address) => {
    const { page } = await client.authorize({ redirect_uri: address });
    expect(page.origin + page.pathname).toBe(`${client.url}/sign-in-problem`);
  });

  it('needs PKCE', async () => {
    const { page } = await client.authorize({ code_challenge_method: 'plain' });
    expect(page.searchParams.get('error')).toBe('invalid_request');
  });

  it('creates no account from a page whose query was changed or lost', async () => {
    const before = await rows();
    for (const search of [(await signedQuery()).replace('state=state', 'state=other'), '']) {
      expect((await client.submit('sign-up', search, newPerson())).status).toBe(400);
    }
    expect(await rows()).toEqual(before);
  });

  it('lets only the listed web app read the API', async () => {
    const allowed = async (Origin: string) =>
      (await fetch(`${client.url}/health`, { headers: { Origin } })).headers.get(
        'Access-Control-Allow-Origin',
      );
    expect(await allowed(WEB_APP)).toBe(WEB_APP);
    expect(await allowed('https://example.com')).toBeNull();
  });
});

describe('passwords', () => {
  it('reads an email address whatever its case and spaces', async () => {
    const { email, password, authSubject } = await client.signUp();
    expect((await client.enter('sign-in', { email: ` ${email.toUpperCase()} `, password })).authSubject).toBe(
      authSubject,
    );
  });

  it('shows each error beside its field, and what was typed as text', async () => {
    const before = await rows();
    const response = await client.submit('sign-up', await signedQuery(), {
      email: '"><b>',
      password: 'short',
    });
    const page = await response.text();
    expect(response.status).toBe(400);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"');
    expect(page).toMatch(/email-note[^>]*>\s*Enter an email address/);
    expect(page).toMatch(/password-note[^>]*>\s*Use at least 8 characters/);
    expect(await rows()).toEqual(before);
  });

  it('makes no account unless the password is typed the same twice', async () => {
    const before = await rows();
    const person = newPerson();
    const response = await client.submit('sign-up', await signedQuery(), {
      ...person,
      repeated: `${person.password} `,
    });
    expect(response.status).toBe(400);
    expect(await response.text()).toMatch(/repeated-note[^>]*>\s*The two passwords differ/);
    expect(await rows()).toEqual(before);
  });

  it('names no address for a forgotten password when it has none', async () => {
    const page = String(await credentialsPage({ purpose: 'sign-in', oauthQuery: 'a=b' }));
    expect(page).toContain('Contact whoever gave you this app.');
    expect(page).not.toMatch(/Repeat password|>\s*false/);
  });

  it('makes one account from a sign-up that is sent several times', async () => {
    const person = newPerson();
    const entries = await Promise.all([1, 2, 3].map(() => client.enter('sign-up', person)));
    expect(new Set(entries.map(({ authSubject }) => authSubject)).size).toBe(1);
    expect((await rows()).filter((row) => row.includes(person.email))).toHaveLength(1);
  });

  it('does not hand an account over to a second sign-up', async () => {
    const { email } = await client.signUp();
    const before = await rows();
    expect((await client.submit('sign-up', await signedQuery(), { ...newPerson(), email })).status).toBe(409);
    expect(await rows()).toEqual(before);
  });

  it('checks five guesses, then refuses even the right password, on either page, for that address only', async () => {
    const [{ email, password }, other] = [await client.signUp(), await client.signUp()];
    const guesses = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7].map(() => client.tryPassword({ ...newPerson(), email })),
    );
    expect(guesses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 401, 429, 429]);
    expect((await client.tryPassword({ email: email.toUpperCase(), password })).status).toBe(429);
    expect((await client.submit('sign-up', await signedQuery(), { email, password })).status).toBe(429);
    expect((await client.tryPassword({ email: other.email, password: other.password })).status).toBe(303);

    const told = await runOperatorCommand(db, 'reset-password', email);
    expect((await client.tryPassword({ email, password: told.split(' ').at(-1)! })).status).toBe(303);
  });

  it('counts no right password, however many are sent together', async () => {
    const { email, password } = await client.signUp();
    const tries = await Promise.all(Array.from({ length: 8 }, () => client.tryPassword({ email, password })));
    expect(tries.map(({ status }) => status)).toEqual(Array(8).fill(303));
  });
});

describe('a fault in the server', () => {
  const FAILED = 'athletedrills://signed-in?error=server_error&state=state';

  async function withoutTable<Result>(table: string, work: () => Promise<Result>) {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    await db.execute(sql.raw(`ALTER TABLE ${table} RENAME TO lost`));
    return work().finally(() => db.execute(sql.raw(`ALTER TABLE lost RENAME TO ${table}`)));
  }

  it.each(['auth_user', 'auth_password', 'auth_session', 'auth_code'])(
    'at %s goes back to the app as an error, from either page, and counts as no guess',
    async (table) => {
      const [{ email, password }, search] = [await client.signUp(), await signedQuery()];
      const answers = await withoutTable(table, () =>
        Promise.all([
          client.submit('sign-up', search, newPerson()),
          ...Array.from({ length: 5 }, () => client.submit('sign-in', search, { email, password })),
        ]),
      );
      expect(answers.map(({ headers }) => headers.get('Location'))).toEqual(Array(6).fill(FAILED));
      expect((await client.tryPassword({ email, password })).headers.get('Location')).toContain('?code=');
    },
  );

  it('shows a page when there is no listed address to go back to', async () => {
    const search = (await signedQuery()).replace('athletedrills', 'other');
    const response = await withoutTable('auth_user', () => client.submit('sign-in', search, newPerson()));
    expect([response.status, response.headers.get('Location')]).toEqual([500, null]);
    expect(await response.text()).toContain('Start again from the app');
  });
});

it('stores no password, token, IP address or browser name', async () => {
  const person = newPerson();
  const headers = { 'User-Agent': 'TestBrowser', 'X-Forwarded-For': '203.0.113.9' };
  await fetch(`${client.url}/sign-up${await signedQuery()}`, {
    method: 'POST',
    headers,
    body: new URLSearchParams({ ...person, repeated: person.password }),
    redirect: 'manual',
  });
  const { token } = await client.enter('sign-in', person);
  const held = (await rows()).join('\n');
  expect(held).toContain(person.email);
  for (const secret of [person.password, token, '127.0.0.1', ...Object.values(headers)])
    expect(held).not.toContain(secret);
});

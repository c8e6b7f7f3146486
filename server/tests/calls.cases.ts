import fc from 'fast-check';
import { subYears } from 'date-fns/subYears';
import { describe, expect, it } from 'vitest';
import { dayAt, daysAfter } from '@/lib/calendar';
import { newPerson } from '../../tests/support/backendClient';
import { athlete, born, client, consent, rows } from './suite';

const adult = { birthDate: born(30), units: 'metric' };
const together = <T>(work: () => Promise<T>) => Promise.all(Array.from({ length: 6 }, work));
const countIn = async (table: string) => (await rows()).filter((row) => row.startsWith(`${table} `)).length;

describe('POST /auth/session', () => {
  it('says how far a sign-up got, at each later sign-in', async () => {
    const account = await client.signUp();
    expect(account).toMatchObject({ user: null, consent: null });

    await client.call('POST', '/users', account.token, { birthDate: born(15), units: 'metric' });
    const user = { birthDate: born(15), isMinor: true, units: 'metric' };
    expect(await client.enter('sign-in', { email: account.email, password: account.password })).toMatchObject(
      { authSubject: account.authSubject, user, consent: null },
    );

    const given = consent({ guardianName: '  Zoë O’Neil <b> ', contactEmail: ' Zoe@Example.com ' });
    await client.call('POST', '/consents', account.token, given);
    expect(
      (await client.enter('sign-in', { email: account.email, password: account.password })).consent,
    ).toEqual({
      ...given,
      id: expect.any(String),
      guardianName: 'Zoë O’Neil <b>',
      contactEmail: 'zoe@example.com',
    });
  });

  it('gives one working token however often the same grant is sent', async () => {
    const grant = await client.grant('sign-up', newPerson());
    const tokensBefore = await countIn('oauth_access_token');
    const exchange = async () =>
      (await (await client.call('POST', '/auth/session', undefined, grant)).json()).token;
    const tokens = [...(await together(exchange)), await exchange()];

    expect(new Set(tokens).size).toBe(1);
    expect(await countIn('oauth_access_token')).toBe(tokensBefore + 1);
    expect((await client.call('POST', '/users', tokens[0], adult)).status).toBe(200);
  });

  it('refuses a code with the wrong verifier or return address', async () => {
    const grant = await client.grant('sign-up', newPerson());
    for (const change of [
      { codeVerifier: 'x'.repeat(64) },
      { redirectUri: 'http://localhost:8081/signed-in' },
      { code: 'x' },
    ]) {
      const response = await client.call('POST', '/auth/session', undefined, { ...grant, ...change });
      expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_code']);
    }
  });
});

describe('POST /users', () => {
  it.each(['Etc/GMT+12', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
    'turns 13 and 18 on the birthday in %s, whatever isMinor claims',
    async (zone) => {
      const day = new Intl.DateTimeFormat('sv', { timeZone: zone }).format();
      const send = async (token: string, years: number, daysShort: number, isMinor: boolean) => {
        const birthDate = daysAfter(dayAt(subYears(`${day}T12:00`, years)), daysShort);
        const body = { birthDate, today: day, isMinor, units: 'imperial' };
        return (await client.call('POST', '/users', token, body)).json();
      };
      const [first, second, third] = await Promise.all([client.signUp(), client.signUp(), client.signUp()]);
      const before = await rows();
      expect(await send(first.token, 13, 1, true)).toEqual({
        code: 'too_young',
        message: 'Not available under 13',
      });
      expect(await rows()).toEqual(before);
      expect((await send(first.token, 13, 0, false)).user.isMinor).toBe(true);
      expect((await send(second.token, 18, 1, false)).user.isMinor).toBe(true);
      expect((await send(third.token, 18, 0, true)).user.isMinor).toBe(false);
    },
  );

  it('keeps the first birthdate', async () => {
    const { token } = await athlete(15);
    const before = await rows();
    expect((await client.call('POST', '/users', token, adult)).status).toBe(409);
    expect(await rows()).toEqual(before);
  });
});

describe('POST /consents', () => {
  it('needs a minor on record', async () => {
    for (const { token } of [await client.signUp(), await athlete(30)]) {
      expect((await client.call('POST', '/consents', token, consent())).status).toBe(409);
    }
  });

  it('takes a correction, and keeps it when the first call arrives late', async () => {
    const { token } = await athlete(15);
    const first = consent({ consentedAt: new Date(Date.now() - 20_000).toISOString() });
    const corrected = consent({ guardianName: 'Corrected', relationship: 'guardian', contactEmail: null });
    const send = async (body: object) => (await client.call('POST', '/consents', token, body)).json();
    await send(first);
    expect((await send(corrected)).consent).toMatchObject(corrected);
    expect((await send(first)).consent).toMatchObject(corrected);
  });

  it('takes a blank email as none', async () => {
    const response = await client.call(
      'POST',
      '/consents',
      (await athlete(15)).token,
      consent({ contactEmail: ' ' }),
    );
    expect((await response.json()).consent.contactEmail).toBeNull();
  });
});

it('stores one row and gives one answer for repeated and concurrent calls', async () => {
  const { token } = await client.signUp();
  for (const [path, table, body] of [
    ['/users', 'athletes', { birthDate: born(15), units: 'imperial' }],
    ['/consents', 'guardian_consents', consent()],
  ] as const) {
    const before = await countIn(table);
    const send = async () => (await client.call('POST', path, token, body)).text();
    expect(new Set([...(await together(send)), await send()]).size).toBe(1);
    expect(await countIn(table)).toBe(before + 1);
  }
});

const codeOf = async (response: Response) => [response.status, (await response.json()).code];

describe('GET /me', () => {
  it('gives the profile to its owner alone, and tells a deleted account from a dead token', async () => {
    const [{ token, authSubject, email }, other] = [await athlete(30), await client.signUp()];
    const ask = (as?: string) => client.call('GET', `/me?subject=${authSubject}`, as);
    expect(await (await ask(token)).json()).toMatchObject({ authSubject, email, user: { isMinor: false } });
    expect(await codeOf(await ask(other.token))).toEqual([403, 'wrong_account']);
    expect(await codeOf(await ask())).toEqual([401, 'sign_in_required']);
    await client.call('DELETE', '/me', token);
    expect(await codeOf(await ask(token))).toEqual([410, 'account_gone']);
  });
});

describe('DELETE /me/sign-up', () => {
  const drop = ({ authSubject, token }: { authSubject: string; token?: string }) =>
    client.call('DELETE', `/me/sign-up?subject=${authSubject}`, token);

  it('drops its owner’s unfinished sign-up, and can be repeated', async () => {
    const before = await rows();
    for (const account of [await client.signUp(), await athlete(15)]) {
      expect((await drop({ authSubject: account.authSubject })).status).toBe(401);
      expect([(await drop(account)).status, (await drop(account)).status]).toEqual([204, 204]);
    }
    expect(await rows()).toEqual(before);
  });

  it.each([
    ['/users', () => client.signUp(), adult],
    ['/consents', () => athlete(15), consent()],
  ])('spares an account finished by %s, also from the first release’s app', async (path, start, body) => {
    const leftover = await start();
    const finisher = await client.enter('sign-in', { email: leftover.email, password: leftover.password });
    await client.call('POST', path, finisher.token, body);
    const before = await rows();

    for (const phone of [leftover, finisher]) {
      expect(await codeOf(await drop(phone))).toEqual([409, 'already_finished']);
    }
    const released = await client.call('DELETE', `/me?subject=${leftover.authSubject}`, leftover.token);
    expect(released.status).toBe(401);
    expect(await rows()).toEqual(before);
    expect((await client.call('GET', '/me', finisher.token)).status).toBe(200);
  });

  it('never both finishes and drops a sign-up', async () => {
    for (const account of await together(() => athlete(15))) {
      const answers = await Promise.all([
        client.call('POST', '/consents', account.token, consent()),
        drop(account),
      ]);
      expect(['200,409', '401,204']).toContain(answers.map(({ status }) => status).join());
    }
  });
});

describe('DELETE /me', () => {
  it('leaves nothing of the person, spares everyone else, and can be repeated', async () => {
    await athlete(16, { consented: true });
    const before = await rows();
    const { token, authSubject, email, password } = await athlete(15, { consented: true });
    const unusedGrant = await client.grant('sign-in', { email, password });

    const remove = async () => (await client.call('DELETE', `/me?subject=${authSubject}`, token)).status;
    expect(new Set([...(await together(remove)), await remove()])).toEqual(new Set([204]));
    expect(await rows()).toEqual(before);
    expect((await client.call('POST', '/users', token, adult)).status).toBe(401);
    expect((await client.call('POST', '/auth/session', undefined, unusedGrant)).status).toBe(400);
    expect((await client.tryPassword({ email, password })).status).toBe(401);
  });

  it('leaves nothing when it races a write', async () => {
    const before = await rows();
    const { token } = await client.signUp();
    const [removal, ...writes] = await Promise.all([
      client.call('DELETE', '/me', token),
      ...Array.from({ length: 6 }, () => client.call('POST', '/users', token, adult)),
    ]);
    expect(removal.status).toBe(204);
    expect(writes.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await rows()).toEqual(before);
  });

  it('deletes nobody for another athlete’s token, or for none', async () => {
    const [owner, other] = [await athlete(30), await athlete(30)];
    const before = await rows();
    const path = `/me?subject=${owner.authSubject}`;
    expect((await client.call('DELETE', path, other.token)).status).toBe(403);
    expect((await client.call('DELETE', path, 'unknown')).status).toBe(401);
    expect((await client.call('DELETE', path)).status).toBe(401);
    expect((await client.call('DELETE', '/me')).status).toBe(401);
    expect(await rows()).toEqual(before);
  });
});

describe('bad input', async () => {
  const { token } = await athlete(15);

  it.each([
    ['/users', '{"birthDate":', 400, 'must be JSON'],
    ['/users', [], 400, 'body'],
    ['/users', { ...adult, birthDate: '2001-02-29' }, 400, 'birthDate'],
    ['/users', { ...adult, birthDate: '2999-01-01' }, 400, 'in the past'],
    ['/users', { ...adult, birthDate: '0201-01-01' }, 400, 'Check the year'],
    ['/users', { ...adult, units: 'cubits' }, 400, 'units'],
    ['/users', { ...adult, today: born(-3) }, 400, 'date on this phone'],
    ['/users', { ...adult, authSubject: 'someone-else' }, 400, 'authSubject'],
    ['/consents', consent({ guardianName: '  ' }), 400, 'guardianName'],
    ['/consents', consent({ guardianName: 'a\0b' }), 400, 'guardianName'],
    ['/consents', consent({ guardianName: '\u200b' }), 400, 'guardianName'],
    ['/consents', consent({ contactEmail: 'nobody' }), 400, 'contactEmail'],
    ['/consents', consent({ consented: false }), 400, 'Consent is needed'],
    ['/consents', consent({ consentedAt: '1970-01-01T00:00:00Z' }), 400, 'date on this phone'],
    ['/consents', consent({ guardianName: 'a'.repeat(16 * 1024) }), 413, '16 KB'],
    ['/auth/sign-up/email', newPerson(), 404, 'no such call'],
  ])('%s refuses case %# and changes nothing', async (path, body, status, message) => {
    const before = await rows();
    const response = await client.call('POST', path, token, body);
    expect([response.status, (await response.json()).message]).toEqual([
      status,
      expect.stringContaining(message),
    ]);
    expect(await rows()).toEqual(before);
  });

  it('refuses an oversized body that does not state its length', async () => {
    const body = new Blob([JSON.stringify(consent({ guardianName: 'a'.repeat(20_000) }))]).stream();
    const response = await fetch(`${client.url}/consents`, { method: 'POST', body, duplex: 'half' });
    expect(response.status).toBe(413);
  });

  it('answers any value in any field with a 4xx', async () => {
    const before = await rows();
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant('\0'));
    const call = fc.oneof(
      fc.tuple(fc.constant('/users'), fc.record({ birthDate: value, today: value, units: value })),
      fc.tuple(fc.constant('/consents'), fc.record({ guardianName: value, consentedAt: value }).map(consent)),
      fc.tuple(
        fc.constant('/auth/session'),
        fc.record({ code: value, codeVerifier: value, redirectUri: fc.constant('a://b') }),
      ),
    );
    const refused = fc.asyncProperty(call, async ([path, body]) => {
      expect((await client.call('POST', path, token, body)).status).toBe(400);
    });
    await fc.assert(refused, { seed: 7, numRuns: 150 });
    expect(await rows()).toEqual(before);
  });
});

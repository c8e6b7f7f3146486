// Does over HTTP what the app and a person at the sign-in page do.
import { createHash, randomUUID } from 'node:crypto';
import { AUTHORIZE_PATH, OAUTH_CLIENT_ID, OAUTH_SCOPE, PHONE_RETURN_URL } from '@/lib/signIn';
import type { SessionReply, SessionRequest } from '@/lib/accountSchemas';

export interface Person {
  email: string;
  password: string;
}

export const newPerson = (): Person => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

export class Client {
  constructor(readonly url: string) {}

  call(method: string, path: string, token?: string, body?: unknown): Promise<Response> {
    return fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  /** Resolves with where the authorization request was sent on to. */
  async authorize(overrides: Record<string, string> = {}) {
    const codeVerifier = randomUUID() + randomUUID();
    const query = new URLSearchParams({
      client_id: OAUTH_CLIENT_ID,
      response_type: 'code',
      scope: OAUTH_SCOPE,
      redirect_uri: PHONE_RETURN_URL,
      state: 'state',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...overrides,
    });
    const response = await fetch(`${this.url}${AUTHORIZE_PATH}?${query}`, { redirect: 'manual' });
    return { codeVerifier, page: new URL(response.headers.get('Location')!, this.url) };
  }

  submit(
    purpose: 'sign-in' | 'sign-up',
    search: string,
    person: Person & { repeated?: string },
  ): Promise<Response> {
    const body = new URLSearchParams({ repeated: person.password, ...person });
    return fetch(`${this.url}/${purpose}${search}`, { method: 'POST', body, redirect: 'manual' });
  }

  async tryPassword(person: Person): Promise<Response> {
    return this.submit('sign-in', (await this.authorize()).page.search, person);
  }

  async grant(purpose: 'sign-in' | 'sign-up', person: Person): Promise<SessionRequest> {
    const { codeVerifier, page } = await this.authorize();
    const response = await this.submit(purpose, page.search, person);
    if (response.status !== 303) throw new Error(`${purpose} answered ${response.status}`);
    const code = new URL(response.headers.get('Location')!).searchParams.get('code')!;
    return { code, codeVerifier, redirectUri: PHONE_RETURN_URL };
  }

  async enter(purpose: 'sign-in' | 'sign-up', person: Person): Promise<SessionReply & Person> {
    const response = await this.call('POST', '/auth/session', undefined, await this.grant(purpose, person));
    if (!response.ok) throw new Error(`POST /auth/session answered ${response.status}`);
    return { ...((await response.json()) as SessionReply), ...person };
  }

  signUp(): Promise<SessionReply & Person> {
    return this.enter('sign-up', newPerson());
  }
}

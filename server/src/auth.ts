import { getOAuthProviderApi, oauthProvider } from '@better-auth/oauth-provider';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { createAuthEndpoint, isAPIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { z } from 'zod';
import { OAUTH_CLIENT_ID, OAUTH_SCOPE } from '@/lib/signIn';
import { ServerRefusal, type SessionRequest } from '@/lib/accountSchemas';
import type { Config } from './config';
import type { Database } from './db/connect';
import * as schema from './db/schema';
import { logFailure } from './logFailure';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
/** Parent Info states this. */
const SESSION_SEC = 30 * 24 * 60 * 60;
/** Time enough to choose a password, or to fetch a parent. */
const SIGN_IN_PAGE_SEC = 60 * 60;

export interface Credentials {
  email: string;
  password: string;
  /** The signed query that the sign-in page was opened with. */
  oauthQuery: string;
}

/** Whose token a call carries, and from which sign-in. */
export interface Caller {
  subject: string;
  sessionId: string;
}

export function signInRequired(): ServerRefusal {
  return new ServerRefusal('sign_in_required', 'Your sign-in has run out. Sign in again.');
}

/** The parts of better-auth that are in use. It is never given a caller's headers, address or cookies. */
export interface Auth {
  /** Answers an authorization request with a redirect, to the sign-in page if all is well. */
  authorize(url: string): Promise<Response>;
  /** These two resolve with the URL that returns to the app, and reject with better-auth's APIError. */
  signIn(credentials: Credentials): Promise<string>;
  signUp(credentials: Credentials): Promise<string>;
  /** These two resolve with null when refused. */
  exchangeCode(grant: SessionRequest): Promise<string | null>;
  callerOf(token: string): Promise<Caller | null>;
}

async function registerApp(db: Database, redirectUris: string[]): Promise<void> {
  const client = {
    id: OAUTH_CLIENT_ID,
    clientId: OAUTH_CLIENT_ID,
    redirectUris,
    tokenEndpointAuthMethod: 'none',
    grantTypes: ['authorization_code'],
    requirePKCE: true,
    skipConsent: true,
  };
  await db
    .insert(schema.oauthClient)
    .values(client)
    .onConflictDoUpdate({ target: schema.oauthClient.id, set: client });
}

export function isWrongPassword(error: unknown): boolean {
  return isAPIError(error) && error.body?.code === 'INVALID_EMAIL_OR_PASSWORD';
}

function nullIfRefused(error: unknown): null {
  if (isAPIError(error) && error.statusCode < 500) return null;
  throw error;
}

export async function createAuth(db: Database, config: Config): Promise<Auth> {
  await registerApp(db, config.returnUrls);

  const provider = oauthProvider({
    loginPage: '/sign-in',
    consentPage: '/sign-in',
    scopes: [OAUTH_SCOPE],
    grantTypes: ['authorization_code'],
    disableJwtPlugin: true,
    accessTokenExpiresIn: SESSION_SEC,
    signedQueryExpiresIn: SIGN_IN_PAGE_SEC,
    cachedTrustedClients: new Set([OAUTH_CLIENT_ID]),
    // By default, a listed loopback address would stand for every port.
    validateRedirectUri: (uri) => config.returnUrls.includes(uri),
  });
  const readToken = createAuthEndpoint(
    { method: 'POST', body: z.object({ token: z.string() }) },
    async (ctx) => getOAuthProviderApi(ctx, provider.options).requireActiveAccessToken(ctx.body.token),
  );
  const { api, handler } = betterAuth({
    baseURL: config.publicUrl,
    basePath: '/auth',
    secret: config.secret,
    database: drizzleAdapter(db, { provider: 'pg', schema, transaction: true }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
    },
    session: { expiresIn: SESSION_SEC },
    plugins: [provider, { id: 'bearer-token', endpoints: { readToken } }],
    onAPIError: { errorURL: '/sign-in-problem' },
    // Its limiter counts by IP address, and its log names email addresses.
    rateLimit: { enabled: false },
    advanced: { ipAddress: { disableIpTracking: true } },
    logger: {
      level: 'error',
      log: (_level, _message, ...details) => details.filter((d) => d instanceof Error).forEach(logFailure),
    },
    telemetry: { enabled: false },
  });

  const enter = async (
    call: typeof api.signInEmail | typeof api.signUpEmail,
    { oauthQuery, ...credentials }: Credentials,
  ): Promise<string> => {
    const body = { ...credentials, name: '', oauth_query: oauthQuery };
    return z.object({ url: z.string() }).parse(await call({ body, headers: new Headers() })).url;
  };

  return {
    authorize: (url) => handler(new Request(url)),
    signIn: (credentials) => enter(api.signInEmail, credentials),
    signUp: (credentials) => enter(api.signUpEmail, credentials),
    exchangeCode: ({ code, codeVerifier, redirectUri }) =>
      api
        .oauth2Token({
          body: {
            grant_type: 'authorization_code',
            client_id: OAUTH_CLIENT_ID,
            code,
            code_verifier: codeVerifier,
            redirect_uri: redirectUri,
          },
        })
        .then((tokens) => tokens.access_token, nullIfRefused),
    callerOf: (token) =>
      api
        .readToken({ body: { token } })
        .then(({ sub, sid }) => (sub ? { subject: sub, sessionId: String(sid) } : null), nullIfRefused),
  };
}

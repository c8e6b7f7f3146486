import { isAPIError } from 'better-auth/api';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { AUTHORIZE_PATH } from '@/lib/signIn';
import { emailSchema } from '@/lib/accountSchemas';
import { findSubject } from '../accounts';
import { isWrongPassword, PASSWORD_LENGTH, type Auth, type Credentials } from '../auth';
import type { Config } from '../config';
import type { Database } from '../db/connect';
import { logFailure } from '../logFailure';
import { limitGuesses, LockedOut } from './limitGuesses';
import { styleRoutes } from './style';
import { credentialsPage, problemPage, type FormErrors, type Purpose } from './views';

const WRONG_CREDENTIALS =
  'Wrong email address or password. If you are new, or deleted your account, create one below.';

const FORM_SCHEMAS = {
  'sign-in': z.object({
    email: emailSchema,
    password: z
      .string('Enter your password')
      .min(1, 'Enter your password')
      .max(PASSWORD_LENGTH.max, WRONG_CREDENTIALS),
  }),
  'sign-up': z
    .object({
      email: emailSchema,
      password: z
        .string('Choose a password')
        .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters`)
        .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters`),
      repeated: z.string('Type the password again'),
    })
    .refine(({ password, repeated }) => password === repeated, {
      path: ['repeated'],
      error: 'The two passwords differ. Type both again.',
    })
    .transform(({ email, password }) => ({ email, password })),
};

/** better-auth reports some of its own failures as a 4xx, so a status alone does not blame the caller. */
function isBadLink(error: unknown): boolean {
  return isAPIError(error) && error.statusCode === 400 && !error.body?.code?.startsWith('FAILED_TO');
}

/** Hands the failure to the app. Closing an error page would look to it like a cancelled sign-in. */
function returnFailure(c: Context, returnUrls: string[]): Response | Promise<Response> {
  const { redirect_uri: returnUrl, state = '' } = c.req.query();
  if (!returnUrls.includes(returnUrl)) return c.html(problemPage(), 500);
  return c.redirect(`${returnUrl}?${new URLSearchParams({ error: 'server_error', state })}`, 303);
}

export function signInRoutes(db: Database, auth: Auth, { operatorContact, returnUrls }: Config): Hono {
  const signIn = limitGuesses(db, auth.signIn);
  // A form that is sent twice finds its own account, so it signs in.
  const signUp = (credentials: Credentials): Promise<string> =>
    auth.signUp(credentials).catch(async (error: unknown) => {
      const mayBeTaken = isAPIError(error) && error.statusCode === 422;
      if (mayBeTaken && (await findSubject(db, credentials.email))) return signIn(credentials);
      throw error;
    });

  const submit = async (c: Context, purpose: Purpose): Promise<Response> => {
    const oauthQuery = new URL(c.req.url).search.slice(1);
    if (!oauthQuery) return c.html(problemPage(), 400);
    const typed = await c.req.parseBody().catch((): Record<string, unknown> => ({}));
    const email = typeof typed.email === 'string' ? typed.email : '';
    const showAgain = (errors: FormErrors, status: 400 | 401 | 409 | 429): Response | Promise<Response> =>
      c.html(credentialsPage({ purpose, oauthQuery, operatorContact, email, errors }), status);

    const form = FORM_SCHEMAS[purpose].safeParse(typed);
    if (!form.success) return showAgain(z.flattenError(form.error).fieldErrors, 400);
    try {
      return c.redirect(await (purpose === 'sign-in' ? signIn : signUp)({ ...form.data, oauthQuery }), 303);
    } catch (error) {
      if (error instanceof LockedOut) {
        c.header('Retry-After', String(error.secondsLeft));
        return showAgain({ password: [error.message] }, 429);
      }
      if (isBadLink(error)) return c.html(problemPage(), 400);
      if (!isWrongPassword(error)) throw error;
      if (purpose === 'sign-in') return showAgain({ password: [WRONG_CREDENTIALS] }, 401);
      return showAgain({ email: ['That email address already has an account. Sign in instead.'] }, 409);
    }
  };

  const routes = new Hono()
    .route('/', styleRoutes())
    .onError((error, c) => {
      logFailure(error);
      return returnFailure(c, returnUrls);
    })
    .get(AUTHORIZE_PATH, async (c) => {
      const answer = await auth.authorize(c.req.url);
      return answer.status >= 500 ? returnFailure(c, returnUrls) : answer;
    })
    .get('/sign-in-problem', (c) => c.html(problemPage(), 400));
  for (const purpose of ['sign-in', 'sign-up'] as const) {
    routes.post(`/${purpose}`, (c) => submit(c, purpose));
    routes.get(`/${purpose}`, (c) => {
      const oauthQuery = new URL(c.req.url).search.slice(1);
      return oauthQuery
        ? c.html(credentialsPage({ purpose, oauthQuery, operatorContact }))
        : c.html(problemPage(), 400);
    });
  }
  return routes;
}

import { isAPIError } from 'better-auth/api';
import { Hono, type Context } from 'hono';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { z } from 'zod';
import { AUTHORIZE_PATH } from '@/lib/signIn';
import { emailSchema } from '@/lib/accountSchemas';
import { PASSWORD_LENGTH, type Auth, type Credentials } from '../auth';
import type { Config } from '../config';
import { styleRoutes } from './style';
import { credentialsPage, problemPage, type FormErrors, type Purpose } from './views';

const GUESS_LIMIT = { guesses: 5, minutes: 15 };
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
  'sign-up': z.object({
    email: emailSchema,
    password: z
      .string('Choose a password')
      .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters`)
      .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters`),
  }),
};

/** Counts by email address, in memory, and before the check, so that guesses sent together count too. */
function limitGuesses(signIn: Auth['signIn']): Auth['signIn'] {
  const guesses = new RateLimiterMemory({ points: GUESS_LIMIT.guesses, duration: GUESS_LIMIT.minutes * 60 });
  return async (credentials) => {
    await guesses.consume(credentials.email);
    const returnUrl = await signIn(credentials);
    await guesses.delete(credentials.email);
    return returnUrl;
  };
}

function statusOf(error: unknown): number | undefined {
  return isAPIError(error) ? error.statusCode : undefined;
}

export function signInRoutes(auth: Auth, { operatorContact }: Config): Hono {
  const signIn = limitGuesses(auth.signIn);
  // A form that is sent twice finds its own account, so it signs in.
  const signUp = (credentials: Credentials): Promise<string> =>
    auth.signUp(credentials).catch((error: unknown) => {
      if (statusOf(error) === 422) return signIn(credentials);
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
      if (error instanceof RateLimiterRes) {
        c.header('Retry-After', String(Math.ceil(error.msBeforeNext / 1000)));
        return showAgain(
          { password: [`Too many wrong passwords. Try again in ${GUESS_LIMIT.minutes} minutes.`] },
          429,
        );
      }
      if (statusOf(error) === 400) return c.html(problemPage(), 400);
      if (statusOf(error) !== 401) throw error;
      if (purpose === 'sign-in') return showAgain({ password: [WRONG_CREDENTIALS] }, 401);
      return showAgain({ email: ['That email address already has an account. Sign in instead.'] }, 409);
    }
  };

  const routes = new Hono()
    .route('/', styleRoutes())
    .get(AUTHORIZE_PATH, (c) => auth.authorize(c.req.url))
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

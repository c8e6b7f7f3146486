import { sql } from 'drizzle-orm';
import { Hono, type Context } from 'hono';
import type { z } from 'zod';
import {
  consentRequestSchema,
  ServerRefusal,
  sessionRequestSchema,
  userRequestSchema,
  type SessionRequest,
} from '@/lib/accountSchemas';
import { accountExists, deleteAccount } from './accounts';
import { createAthlete, readProfile, recordConsent } from './athletes';
import type { Auth } from './auth';
import type { Database } from './db/connect';

/** Covers a retry after the app's 15 s timeout. */
const REPEAT_WINDOW_MS = 60_000;

export function signInRequired(): ServerRefusal {
  return new ServerRefusal('sign_in_required', 'Your sign-in has run out. Sign in again.');
}

async function readBody<Schema extends z.ZodType>(c: Context, schema: Schema): Promise<z.output<Schema>> {
  const body: unknown = await c.req.json().catch(() => {
    throw new ServerRefusal('invalid_request', 'The body must be JSON.');
  });
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new ServerRefusal('invalid_request', faults.join('; '));
}

/** A code works once, and a second use revokes its token. A caller who repeats the whole grant is only retrying. */
function repeatableExchange(auth: Auth): Auth['exchangeCode'] {
  const recent = new Map<string, Promise<string | null>>();
  return (grant: SessionRequest) => {
    const key = JSON.stringify(grant);
    const earlier = recent.get(key);
    if (earlier) return earlier;

    const exchange = auth.exchangeCode(grant);
    const forget = (): boolean => recent.delete(key);
    recent.set(key, exchange);
    exchange.then((token) => (token ? setTimeout(forget, REPEAT_WINDOW_MS).unref() : forget()), forget);
    return exchange;
  };
}

export function apiRoutes(db: Database, auth: Auth): Hono {
  const exchangeCode = repeatableExchange(auth);

  const callerOf = async (c: Context): Promise<string | null> => {
    const token = c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    return token ? auth.subjectOf(token) : null;
  };
  const requireCaller = async (c: Context): Promise<string> => {
    const caller = await callerOf(c);
    if (!caller) throw signInRequired();
    return caller;
  };

  return new Hono()
    .get('/health', async (c) => {
      await db.execute(sql`SELECT 1`);
      return c.json({ status: 'ok' });
    })
    .post('/auth/session', async (c) => {
      const token = await exchangeCode(await readBody(c, sessionRequestSchema));
      const subject = token && (await auth.subjectOf(token));
      if (!subject) throw new ServerRefusal('invalid_code', 'That code is wrong, used or out of date.');
      return c.json({ token, ...(await readProfile(db, subject)) });
    })
    .post('/users', async (c) =>
      c.json(await createAthlete(db, await requireCaller(c), await readBody(c, userRequestSchema))),
    )
    .post('/consents', async (c) =>
      c.json(await recordConsent(db, await requireCaller(c), await readBody(c, consentRequestSchema))),
    )
    .delete('/me', async (c) => {
      const caller = await callerOf(c);
      // A token dies with its account, so a retry can only tell "gone" from "signed out" by naming the account.
      const subject = c.req.query('subject') ?? caller;
      if (subject === null) throw signInRequired();
      if (!/^\w+$/.test(subject)) throw new ServerRefusal('invalid_request', 'subject: not an authSubject');

      if (subject === caller) await deleteAccount(db, subject);
      else if (await accountExists(db, subject)) {
        throw caller ? new ServerRefusal('wrong_account', 'That is a different account.') : signInRequired();
      }
      return c.body(null, 204);
    });
}

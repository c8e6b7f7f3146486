import { sql } from 'drizzle-orm';
import { Hono, type Context } from 'hono';
import type { z } from 'zod';
import {
  consentRequestSchema,
  isFinished,
  ServerRefusal,
  sessionRequestSchema,
  userRequestSchema,
  type SessionRequest,
} from '@/lib/accountSchemas';
import { accountExists, deleteAccount, deleteSignUp } from './accounts';
import { createAthlete, findProfile, readProfile, recordConsent } from './athletes';
import { signInRequired, type Auth, type Caller } from './auth';
import type { Database } from './db/connect';

/** Covers a retry after the app's 15 s timeout. */
const REPEAT_WINDOW_MS = 60_000;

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

interface NamedAccount {
  subject: string;
  /** How to refuse a caller who does not hold this account's token. */
  notTheirs?: ServerRefusal;
}

export function apiRoutes(db: Database, auth: Auth, onDeletion: () => void): Hono {
  const exchangeCode = repeatableExchange(auth);

  const callerOf = async (c: Context): Promise<Caller | null> => {
    const token = c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    return token ? auth.callerOf(token) : null;
  };
  const requireCaller = async (c: Context): Promise<Caller> => {
    const caller = await callerOf(c);
    if (!caller) throw signInRequired();
    return caller;
  };
  /** A token dies with its account, so a caller can tell "gone" from "signed out" only by naming the account. */
  const accountNamed = async (c: Context): Promise<NamedAccount> => {
    const caller = await callerOf(c);
    const subject = c.req.query('subject') ?? caller?.subject;
    if (subject === undefined) throw signInRequired();
    if (!/^\w+$/.test(subject)) throw new ServerRefusal('invalid_request', 'subject: not an authSubject');
    if (subject === caller?.subject) return { subject };
    return {
      subject,
      notTheirs: caller
        ? new ServerRefusal('wrong_account', 'That is a different account.')
        : signInRequired(),
    };
  };

  return new Hono()
    .get('/health', async (c) => {
      await db.execute(sql`SELECT 1`);
      return c.json({ status: 'ok' });
    })
    .post('/auth/session', async (c) => {
      const token = await exchangeCode(await readBody(c, sessionRequestSchema));
      const caller = token && (await auth.callerOf(token));
      if (!caller) throw new ServerRefusal('invalid_code', 'That code is wrong, used or out of date.');
      return c.json({ token, ...(await readProfile(db, caller.subject)) });
    })
    .post('/users', async (c) =>
      c.json(await createAthlete(db, await requireCaller(c), await readBody(c, userRequestSchema))),
    )
    .post('/consents', async (c) =>
      c.json(await recordConsent(db, await requireCaller(c), await readBody(c, consentRequestSchema))),
    )
    .get('/me', async (c) => {
      const { subject, notTheirs } = await accountNamed(c);
      const profile = await findProfile(db, subject);
      if (!profile) throw new ServerRefusal('account_gone', 'This account has been deleted.');
      if (notTheirs) throw notTheirs;
      return c.json(profile);
    })
    .delete('/me', async (c) => {
      const { subject, notTheirs } = await accountNamed(c);
      if (notTheirs && (await accountExists(db, subject))) throw notTheirs;
      if (!notTheirs && (await deleteAccount(db, subject))) onDeletion();
      return c.body(null, 204);
    })
    .delete('/me/sign-up', async (c) => {
      const { subject, notTheirs } = await accountNamed(c);
      if (!notTheirs && (await deleteSignUp(db, subject))) onDeletion();
      const profile = await findProfile(db, subject);
      if (!profile) return c.body(null, 204);
      if (notTheirs && !isFinished(profile)) throw notTheirs;
      throw new ServerRefusal('already_finished', 'This sign-up was already finished, so the account stays.');
    });
}

import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ServerRefusal, type RefusalCode } from '@/lib/accountSchemas';
import { apiRoutes } from './api';
import { createAuth } from './auth';
import type { Config } from './config';
import type { Database } from './db/connect';
import { logFailure } from './logFailure';
import { signInRoutes } from './pages/routes';

const MAX_BODY_KB = 16;

const STATUSES: Record<RefusalCode, ContentfulStatusCode> = {
  invalid_request: 400,
  invalid_code: 400,
  wrong_clock: 400,
  sign_in_required: 401,
  wrong_account: 403,
  too_young: 403,
  not_found: 404,
  conflict: 409,
  already_finished: 409,
  account_gone: 410,
  too_large: 413,
};

function refuse(c: Context, { code, message }: ServerRefusal): Response {
  return c.json({ code, message }, STATUSES[code]);
}

function answerFailure(error: Error, c: Context): Response {
  if (error instanceof ServerRefusal) return refuse(c, error);
  if (error instanceof HTTPException) return error.getResponse();
  logFailure(error);
  return c.json({ code: 'server_error', message: 'The server failed. Try again.' }, 500);
}

export async function createApp(db: Database, config: Config, onDeletion: () => void): Promise<Hono> {
  const auth = await createAuth(db, config);
  return new Hono()
    .use(
      secureHeaders({
        // It would cut the web app off from its sign-in popup.
        crossOriginOpenerPolicy: false,
        contentSecurityPolicy: {
          defaultSrc: ["'none'"],
          styleSrc: ["'self'"],
          fontSrc: ["'self'"],
          frameAncestors: ["'none'"],
          baseUri: ["'none'"],
        },
      }),
      cors({ origin: config.webOrigins }),
      bodyLimit({
        maxSize: MAX_BODY_KB * 1024,
        onError: (c) => refuse(c, new ServerRefusal('too_large', `The body is over ${MAX_BODY_KB} KB.`)),
      }),
      (c, next) => {
        c.header('Cache-Control', 'no-store');
        return next();
      },
    )
    .route('/', apiRoutes(db, auth, onDeletion))
    .route('/', signInRoutes(db, auth, config))
    .notFound((c) => refuse(c, new ServerRefusal('not_found', 'There is no such call.')))
    .onError(answerFailure);
}

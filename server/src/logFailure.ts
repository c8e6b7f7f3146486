import { DrizzleQueryError } from 'drizzle-orm';

/** A failed query's own message lists its values, which are personal, so only its cause is logged. */
export function logFailure(failure: unknown): void {
  const error = failure instanceof DrizzleQueryError ? failure.cause : failure;
  console.error(error instanceof Error ? error.stack : error);
}

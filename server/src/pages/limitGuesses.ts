import { RateLimiterMemory } from 'rate-limiter-flexible';
import { pluralise } from '@/lib/pluralise';
import { findPasswordHash } from '../accounts';
import { isWrongPassword, type Auth, type Credentials } from '../auth';
import type { Database } from '../db/connect';

const GUESS_LIMIT = { guesses: 5, minutes: 15 };

export class LockedOut extends Error {
  constructor(readonly secondsLeft: number) {
    super(`Too many wrong passwords. Try again in ${pluralise(Math.ceil(secondsLeft / 60), 'minute')}.`);
  }
}

/** Counts wrong passwords in memory, by email address. */
export function limitGuesses(db: Database, signIn: Auth['signIn']): Auth['signIn'] {
  const guesses = new RateLimiterMemory({ points: GUESS_LIMIT.guesses, duration: GUESS_LIMIT.minutes * 60 });
  const lastInLine = new Map<string, Promise<unknown>>();

  const attempt = async (credentials: Credentials): Promise<string> => {
    // The count belongs to the stored password, so the operator's reset, from another process, starts a new one.
    const key = `${credentials.email} ${await findPasswordHash(db, credentials.email)}`;
    const count = await guesses.get(key);
    if (count?.remainingPoints === 0) throw new LockedOut(Math.ceil(count.msBeforeNext / 1000));
    const returnUrl = await signIn(credentials).catch(async (error: unknown) => {
      if (isWrongPassword(error)) await guesses.penalty(key);
      throw error;
    });
    await guesses.delete(key);
    return returnUrl;
  };

  // One address's attempts take turns, so that guesses sent together cannot outrun the count.
  return (credentials) => {
    const { email } = credentials;
    const turn = Promise.allSettled([lastInLine.get(email)]).then(() => attempt(credentials));
    lastInLine.set(email, turn);
    return turn.finally(() => lastInLine.get(email) === turn && lastInLine.delete(email));
  };
}

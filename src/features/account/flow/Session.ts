import { clearSession, readSession } from '../repositories/localSession';
import type { AccountParts } from './types';

/** Who is signed in on this phone, and their token. */
export class Session {
  constructor(private readonly parts: Pick<AccountParts, 'tokens' | 'onChange'>) {}

  async subject(): Promise<string> {
    const session = await readSession();
    if (!session) throw new Error('Nobody is signed in');
    return session.authSubject;
  }

  /** A token that is lost counts as an expired one: the server asks for a new sign-in. */
  async token(): Promise<string> {
    return (await this.parts.tokens.read().catch(() => null)) ?? '';
  }

  async forget(): Promise<void> {
    await clearSession();
    await this.parts.tokens.clear();
  }

  /** Forgets it, and shows Welcome. */
  async end(): Promise<void> {
    await this.forget();
    this.parts.onChange({ step: 'welcome' });
  }
}

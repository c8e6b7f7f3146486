import type { Database } from '@/db/database';
import { eraseUser, findUser, storeUser } from '../repositories/users';
import type { User } from '@/db/schema/users';
import { ServerRefusal, type Guardian, type Profile } from '@/lib/accountSchemas';
import { ageGroupOf } from '@/lib/age';
import { today } from '@/lib/calendar';
import {
  clearSession,
  clearUserSettings,
  readSession,
  writeSession,
  type LocalSession,
} from '../repositories/localSession';
import type { AccountServer, TokenStore } from '@/services/account/types';

export type AccountState =
  | { step: 'starting' | 'welcome' | 'birthdate' | 'consent' | 'deleting' }
  | { step: 'tooYoung'; accountDeleted: boolean }
  | { step: 'ready'; user: User; deletionFailed?: boolean }
  | { step: 'broken'; error: unknown };

export interface AccountParts {
  db: Database;
  server: AccountServer;
  tokens: TokenStore;
  /** `dropAttempts` deletes every clip that no saved result names. */
  clips: { dropAttempts(): Promise<unknown> };
  onChange: (state: AccountState) => void;
}

/** Sign-up, sign-out and Delete all. The app may be killed between any two steps: `resume` carries on. */
export class AccountFlow {
  constructor(private readonly parts: AccountParts) {}

  async resume(): Promise<void> {
    try {
      const session = await readSession();
      // With no session, a token is a leftover: the iOS keychain outlives an uninstall.
      if (!session) return await this.endSession();
      const { authSubject, step } = session;
      if (step === 'birthdate' || step === 'consent') return this.parts.onChange({ step });
      if (step === 'wiping') return await this.wipe(authSubject);
      if (step === 'ready') return await this.open(authSubject);
      this.parts.onChange({ step: 'deleting' });
      await this.deleteAll().catch(() => this.open(authSubject, true));
    } catch (error) {
      this.parts.onChange({ step: 'broken', error });
    }
  }

  /** Resolves with false when the athlete cancels. */
  async signIn(): Promise<boolean> {
    const reply = await this.parts.server.signIn();
    if (!reply) return false;
    try {
      await this.parts.tokens.write(reply.token);
      await this.advance(reply);
    } catch (error) {
      await this.endSession();
      throw error;
    }
    return true;
  }

  async submitBirthDate(birthDate: string): Promise<void> {
    const day = today();
    const ageGroup = ageGroupOf(birthDate, day);
    if (ageGroup === 'tooYoung') {
      return this.parts.onChange({ step: 'tooYoung', accountDeleted: await this.dropSignUp() });
    }
    const user = { birthDate, today: day, isMinor: ageGroup === 'minor', units: 'imperial' as const };
    await this.sendSignUpStep((token) => this.parts.server.createUser(token, user));
  }

  async submitConsent(guardian: Guardian): Promise<void> {
    const consent = { ...guardian, consentedAt: new Date().toISOString() };
    await this.sendSignUpStep((token) => this.parts.server.recordConsent(token, consent));
  }

  async cancelSignUp(): Promise<void> {
    await this.dropSignUp();
    this.parts.onChange({ step: 'welcome' });
  }

  async signOut(): Promise<void> {
    await this.endSession();
    await this.parts.clips.dropAttempts();
  }

  /** Rejects, with nothing lost from the phone, unless the server confirms that the account has gone. */
  async deleteAll(): Promise<void> {
    const { authSubject } = await this.session();
    await writeSession({ authSubject, step: 'deletingAccount' });
    try {
      await this.parts.server.deleteAccount(await this.token(), authSubject);
    } catch (error) {
      await writeSession({ authSubject, step: 'ready' });
      throw error;
    }
    await this.wipe(authSubject).catch((error: unknown) => this.parts.onChange({ step: 'broken', error }));
  }

  /** Gets a new token for the athlete who is signed in. Resolves with false when they cancel. */
  async renewSignIn(): Promise<boolean> {
    const reply = await this.parts.server.signIn();
    if (!reply) return false;
    if (reply.authSubject !== (await this.session()).authSubject) {
      throw new ServerRefusal('wrong_account', 'That is a different account.');
    }
    await this.parts.tokens.write(reply.token);
    return true;
  }

  private async sendSignUpStep(send: (token: string) => Promise<Profile>): Promise<void> {
    try {
      await this.advance(await send(await this.token()));
    } catch (error) {
      // The server is at another step than we are, and a new sign-in says which.
      if (error instanceof ServerRefusal && ['sign_in_required', 'conflict'].includes(error.code)) {
        await this.endSession();
      }
      throw error;
    }
  }

  /** Goes to the first step that the profile lacks. The database gets nothing until none is left. */
  private async advance({ authSubject, user, consent }: Profile): Promise<void> {
    if (!user || (user.isMinor && !consent)) {
      const step = user ? 'consent' : 'birthdate';
      await writeSession({ authSubject, step });
      return this.parts.onChange({ step });
    }
    await storeUser(
      this.parts.db,
      { ...user, authSubject, createdAt: new Date(user.createdAt) },
      consent && { ...consent, userId: user.id, consented: true, consentedAt: new Date(consent.consentedAt) },
    );
    await writeSession({ authSubject, step: 'ready' });
    await this.open(authSubject);
  }

  private async open(authSubject: string, deletionFailed = false): Promise<void> {
    const user = await findUser(this.parts.db, authSubject);
    if (!user) return this.endSession();
    this.parts.onChange({ step: 'ready', user, deletionFailed });
  }

  /** Resolves with whether the server deleted the account. If not, it drops it by itself after a day. */
  private async dropSignUp(): Promise<boolean> {
    const { authSubject } = await this.session();
    const token = await this.token();
    await this.forgetSession();
    return this.parts.server.deleteAccount(token, authSubject).then(
      () => true,
      () => false,
    );
  }

  private async wipe(authSubject: string): Promise<void> {
    await writeSession({ authSubject, step: 'wiping' });
    this.parts.onChange({ step: 'deleting' });
    const user = await findUser(this.parts.db, authSubject);
    if (user) await clearUserSettings(user.id);
    await eraseUser(this.parts.db, authSubject);
    await this.parts.clips.dropAttempts();
    await this.endSession();
  }

  private async endSession(): Promise<void> {
    await this.forgetSession();
    this.parts.onChange({ step: 'welcome' });
  }

  private async forgetSession(): Promise<void> {
    await clearSession();
    await this.parts.tokens.clear();
  }

  private async session(): Promise<LocalSession> {
    const session = await readSession();
    if (!session) throw new Error('Nobody is signed in');
    return session;
  }

  /** A token that is lost counts as an expired one: the server asks for a new sign-in. */
  private async token(): Promise<string> {
    return (await this.parts.tokens.read().catch(() => null)) ?? '';
  }
}

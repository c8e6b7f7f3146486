import { isFinished, isRefusal, ServerRefusal, type Guardian, type Profile } from '@/lib/accountSchemas';
import { ageGroupOf } from '@/lib/age';
import { today } from '@/lib/calendar';
import { addNotes, readNotes, type AccountNotes } from '../repositories/accountNotes';
import { readSession, writeSession, type LocalSession } from '../repositories/localSession';
import { findUser, storeUser } from '../repositories/users';
import { Deletions } from './Deletions';
import { Session } from './Session';
import type { AccountParts, RefusedAccount } from './types';

/** Signing in, up and out. The app may be killed between any two steps: `resume` carries on. */
export class AccountFlow {
  readonly deletions: Deletions;
  private readonly session: Session;

  constructor(private readonly parts: AccountParts) {
    this.session = new Session(parts);
    this.deletions = new Deletions(parts, this.session);
  }

  /** Shows a screen from what the phone knows, and only then asks the server what it may have missed. */
  async resume(): Promise<void> {
    try {
      const saved = await readSession();
      // With no session, a token is a leftover: the iOS keychain outlives an uninstall.
      await (saved ? this.resumeAt(saved) : this.session.end());
      await this.deletions.settle();
    } catch (error) {
      this.parts.onChange({ step: 'broken', error });
    }
  }

  /** Resolves with false when the athlete cancels. */
  async signIn(): Promise<boolean> {
    const reply = await this.parts.server.signIn();
    if (!reply) return false;
    try {
      const seenHere = await findUser(this.parts.db, reply.authSubject);
      await this.parts.tokens.write(reply.token);
      await this.advance(reply, seenHere ? {} : { signedUpElsewhere: true });
    } catch (error) {
      await this.session.end();
      throw error;
    }
    return true;
  }

  async submitBirthDate(birthDate: string): Promise<void> {
    const day = today();
    const ageGroup = ageGroupOf(birthDate, day);
    if (ageGroup === 'tooYoung')
      return this.parts.onChange({ step: 'tooYoung', account: await this.refuse() });
    const user = { birthDate, today: day, isMinor: ageGroup === 'minor', units: 'imperial' as const };
    await this.advance(await this.askDuringSignUp((token) => this.parts.server.createUser(token, user)));
  }

  async submitConsent(guardian: Guardian): Promise<void> {
    const consent = { ...guardian, consentedAt: new Date().toISOString() };
    await this.advance(
      await this.askDuringSignUp((token) => this.parts.server.recordConsent(token, consent)),
    );
  }

  /** Rejects unless the server confirms that the account has gone. */
  async cancelSignUp(): Promise<void> {
    const authSubject = await this.session.subject();
    await this.askDuringSignUp((token) => this.parts.server.dropSignUp(token, authSubject));
    await this.session.end();
  }

  /** Also leaves a sign-up that could not be cancelled. */
  async signOut(): Promise<void> {
    await this.session.end();
    await this.parts.clips.dropAttempts();
    await this.deletions.settle();
  }

  /** Gets a new token for the athlete who is signed in. Resolves with false when they cancel. */
  async renewSignIn(): Promise<boolean> {
    const reply = await this.parts.server.signIn();
    if (!reply) return false;
    if (reply.authSubject !== (await this.session.subject())) {
      throw new ServerRefusal('wrong_account', 'That is a different account.');
    }
    await this.parts.tokens.write(reply.token);
    return true;
  }

  private async resumeAt({ authSubject, step }: LocalSession): Promise<void> {
    if (step === 'wiping') return this.deletions.wipe(authSubject);
    if (step === 'deletingAccount') {
      this.parts.onChange({ step: 'deleting' });
      return this.deletions.deleteAll().catch(async () => {
        await this.open(authSubject);
        this.parts.onNews('deletionFailed');
      });
    }
    if (step === 'ready') {
      const notes = await this.open(authSubject);
      // The first release kept no email address.
      if (notes && !notes.email) await this.catchUp();
      return;
    }
    this.parts.onChange({ step });
    if ((await this.catchUp()) === 'ended') this.parts.onNews('signUpEnded');
  }

  private async askDuringSignUp<Reply>(ask: (token: string) => Promise<Reply>): Promise<Reply> {
    try {
      return await ask(await this.session.token());
    } catch (error) {
      if (isRefusal(error, 'sign_in_required')) await this.session.end();
      if (isRefusal(error, 'conflict', 'already_finished')) await this.catchUp();
      throw error;
    }
  }

  /** Moves to the server's step, which a lost reply or another phone may have changed. Offline, it stays. */
  private async catchUp(): Promise<'ended' | void> {
    const before = await readSession();
    if (!before) return;
    const [answer] = await Promise.allSettled([
      this.parts.server.readProfile(await this.session.token(), before.authSubject),
    ]);
    const now = await readSession();
    // The athlete moved on while the server was being asked.
    if (now?.authSubject !== before.authSubject || now.step !== before.step) return;

    if (answer.status === 'fulfilled') return this.advance(answer.value).catch(console.warn);
    // A finished account's records stay open, whatever has become of the account.
    if (now.step === 'ready' || !isRefusal(answer.reason, 'sign_in_required', 'account_gone')) return;
    await this.session.end();
    return 'ended';
  }

  /** Goes to the first step that the profile lacks. The phone keeps nothing of it until none is left. */
  private async advance(profile: Profile, notes: AccountNotes = {}): Promise<void> {
    const { authSubject, email, user, consent } = profile;
    if (!user || !isFinished(profile)) {
      const step = user ? 'consent' : 'birthdate';
      await writeSession({ authSubject, step });
      return this.parts.onChange({ step });
    }
    await storeUser(
      this.parts.db,
      { ...user, authSubject, createdAt: new Date(user.createdAt) },
      consent && { ...consent, userId: user.id, consented: true, consentedAt: new Date(consent.consentedAt) },
    );
    await addNotes(user.id, { email, ...notes });
    await writeSession({ authSubject, step: 'ready' });
    await this.open(authSubject);
  }

  private async open(authSubject: string): Promise<AccountNotes | void> {
    const user = await findUser(this.parts.db, authSubject);
    if (!user) return this.session.end();
    const notes = await readNotes(user.id);
    this.parts.onChange({ step: 'ready', user, ...notes });
    return notes;
  }

  /** The phone forgets an under-13 first, so that it keeps nothing whatever the server answers. */
  private async refuse(): Promise<RefusedAccount> {
    const [authSubject, token] = [await this.session.subject(), await this.session.token()];
    await this.session.forget();
    return this.parts.server.dropSignUp(token, authSubject).then(
      () => 'deleted',
      (error: unknown) => (isRefusal(error, 'already_finished') ? 'finished' : 'unreached'),
    );
  }
}

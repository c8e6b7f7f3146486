import { Mutex } from 'async-mutex';
import { isRefusal, ServerRefusal } from '@/lib/accountSchemas';
import { eraseAthlete } from '../repositories/athletesOnPhone';
import { readSession, writeSession } from '../repositories/localSession';
import {
  forgetUnansweredDeletion,
  listUnansweredDeletions,
  noteUnansweredDeletion,
  type UnansweredDeletion,
} from '../repositories/unansweredDeletions';
import type { Session } from './Session';
import type { AccountParts } from './types';

/** A call that the app gave up on may still be on its way, so until then "the account exists" settles nothing. */
const LATEST_ARRIVAL_MS = 10 * 60_000;

/** Every way in which an athlete's records leave the phone. */
export class Deletions {
  private readonly turns = new Mutex();

  constructor(
    private readonly parts: AccountParts,
    private readonly session: Session,
  ) {}

  /** Rejects, with nothing lost from the phone, unless the server confirms that the account has gone. */
  deleteAll(): Promise<void> {
    return this.turns.runExclusive(async () => {
      const authSubject = await this.session.subject();
      await writeSession({ authSubject, step: 'deletingAccount' });
      try {
        await this.parts.server.deleteAccount(await this.session.token(), authSubject);
      } catch (error) {
        if (!(error instanceof ServerRefusal)) await noteUnansweredDeletion(authSubject);
        await writeSession({ authSubject, step: 'ready' });
        throw error;
      }
      await this.wipe(authSubject);
    });
  }

  /** For an athlete who is signed in, and whose account has gone. */
  async wipe(authSubject: string): Promise<void> {
    try {
      await writeSession({ authSubject, step: 'wiping' });
      this.parts.onChange({ step: 'deleting' });
      await eraseAthlete(this.parts.db, authSubject);
      await this.parts.clips.dropAttempts();
      await this.session.end();
      this.parts.onNews('deletionFinished');
    } catch (error) {
      this.parts.onChange({ step: 'broken', error });
    }
  }

  /** Needs no network, and leaves the account on the server. */
  removeSignedOut(authSubject: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      if ((await readSession())?.authSubject === authSubject) throw new Error('That athlete is signed in');
      await this.erase(authSubject);
    });
  }

  /** Asks what became of each unanswered Delete all, and finishes those that arrived. It never rejects. */
  async settle(): Promise<void> {
    const unanswered = await listUnansweredDeletions().catch(() => []);
    await Promise.allSettled(unanswered.map((deletion) => this.settleOne(deletion)));
  }

  private async settleOne({ authSubject, sentAtMs }: UnansweredDeletion): Promise<void> {
    const exists = await this.parts.server.readProfile(await this.session.token(), authSubject).then(
      () => true,
      (error: unknown) => {
        if (isRefusal(error, 'sign_in_required', 'wrong_account')) return true;
        if (isRefusal(error, 'account_gone')) return false;
        throw error;
      },
    );
    await this.turns.runExclusive(async () => {
      const noted = await listUnansweredDeletions();
      // It was settled, or sent again, while the server was being asked.
      if (!noted.some((now) => now.authSubject === authSubject && now.sentAtMs === sentAtMs)) return;
      if (exists) {
        if (Math.abs(Date.now() - sentAtMs) > LATEST_ARRIVAL_MS) await forgetUnansweredDeletion(authSubject);
        return;
      }
      const signedIn = (await readSession())?.authSubject;
      if (signedIn === authSubject) return this.wipe(authSubject);
      await this.erase(authSubject);
      // Another athlete would take the news for their own.
      if (signedIn === undefined) this.parts.onNews('deletionFinished');
    });
  }

  /** It spares an attempt that is on screen, which is another athlete's. */
  private async erase(authSubject: string): Promise<void> {
    await eraseAthlete(this.parts.db, authSubject);
    await this.parts.clips.sweep();
  }
}

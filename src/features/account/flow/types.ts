import type { Database } from '@/db/database';
import type { User } from '@/db/schema/users';
import type { AccountServer, TokenStore } from '@/services/account/types';
import type { AccountNotes } from '../repositories/accountNotes';

/** What became of an under-13's account. `unreached` ones are dropped by the server after a day. */
export type RefusedAccount = 'deleted' | 'unreached' | 'finished';

export type AccountState =
  | { step: 'starting' | 'welcome' | 'birthdate' | 'consent' | 'deleting' }
  | { step: 'tooYoung'; account: RefusedAccount }
  | ({ step: 'ready'; user: User } & AccountNotes)
  | { step: 'broken'; error: unknown };

/** Something that happened without the athlete's asking for it just then. */
export type AccountNews = 'deletionFailed' | 'deletionFinished' | 'signUpEnded';

export interface AccountParts {
  db: Database;
  server: AccountServer;
  tokens: TokenStore;
  /** Both delete the clips that no saved result names. `dropAttempts` takes those on screen too. */
  clips: Record<'sweep' | 'dropAttempts', () => Promise<unknown>>;
  onChange: (state: AccountState) => void;
  onNews: (news: AccountNews) => void;
}

import type { ConsentRequest, Profile, SessionReply, UserRequest } from '@/lib/accountSchemas';

/** Each call rejects with a ServerRefusal when it is turned down, and with another error when unanswered. */
export interface AccountServer {
  /** Resolves with null when the athlete cancels. */
  signIn(): Promise<SessionReply | null>;
  createUser(token: string, user: UserRequest): Promise<Profile>;
  recordConsent(token: string, consent: ConsentRequest): Promise<Profile>;
  /** Also succeeds when that subject's account has already gone. */
  deleteAccount(token: string, authSubject: string): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

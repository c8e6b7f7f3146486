import type { ConsentRequest, Profile, SessionReply, UserRequest } from '@/lib/accountSchemas';

/** Nothing came back, or something that was not the server's answer. The call may still have taken effect. */
export class NoAnswer extends Error {}

/** The server, or its proxy, answered that it had failed. */
export class ServerFault extends Error {}

/** The sign-in page came back with an error. */
export class SignInFailed extends Error {}

/** Each call rejects with a ServerRefusal when it is turned down, and otherwise with one of the above. */
export interface AccountServer {
  /** Resolves with null when the athlete cancels. */
  signIn(): Promise<SessionReply | null>;
  createUser(token: string, user: UserRequest): Promise<Profile>;
  recordConsent(token: string, consent: ConsentRequest): Promise<Profile>;
  /** Refused as `account_gone`, with or without a token, once the account has been deleted. */
  readProfile(token: string, authSubject: string): Promise<Profile>;
  /** These two also succeed when the account has already gone. This one refuses a finished account. */
  dropSignUp(token: string, authSubject: string): Promise<void>;
  deleteAccount(token: string, authSubject: string): Promise<void>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

import type { AccountServer } from '@/services/account/types';
import { isFinished, ServerRefusal, type Profile } from '@/lib/accountSchemas';
import { ageGroupOf } from '@/lib/age';

/** Signs in as one subject, with no network. A subject's token is its name. */
export function fixedSubjectServer(
  subject: () => string,
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>,
): AccountServer {
  const key = (authSubject: string) => `standIn.profile.${authSubject}`;
  const read = (authSubject: string): Profile =>
    JSON.parse(storage.getItem(key(authSubject)) ?? 'null') ?? {
      authSubject,
      email: `${authSubject}@example.com`,
      user: null,
      consent: null,
    };
  const update = (authSubject: string, change: Partial<Profile>) => {
    storage.setItem(key(authSubject), JSON.stringify({ ...read(authSubject), ...change }));
    return read(authSubject);
  };

  return {
    signIn: async () => ({ token: subject(), ...update(subject(), {}) }),
    createUser: async (token, { birthDate, today, units }) =>
      update(token, {
        user: {
          id: `user-${token}`,
          birthDate,
          units,
          isMinor: ageGroupOf(birthDate, today) !== 'adult',
          createdAt: new Date().toISOString(),
        },
      }),
    recordConsent: async (token, { guardianName, relationship, contactEmail, consentedAt }) =>
      update(token, {
        consent: { id: `consent-${token}`, guardianName, relationship, contactEmail, consentedAt },
      }),
    readProfile: async (token, authSubject) => {
      if (!storage.getItem(key(authSubject))) throw new ServerRefusal('account_gone', 'It has gone.');
      if (token !== authSubject) throw new ServerRefusal('sign_in_required', 'Sign in again.');
      return read(authSubject);
    },
    dropSignUp: async (_token, authSubject) => {
      if (isFinished(read(authSubject))) throw new ServerRefusal('already_finished', 'It was finished.');
      storage.removeItem(key(authSubject));
    },
    deleteAccount: async (_token, authSubject) => storage.removeItem(key(authSubject)),
  };
}

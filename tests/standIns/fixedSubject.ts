import type { AccountServer } from '@/services/account/types';
import type { Profile } from '@/lib/accountSchemas';
import { ageGroupOf } from '@/lib/age';

/** Signs in as one subject, with no network. A subject's token is its name. */
export function fixedSubjectServer(
  subject: () => string,
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>,
): AccountServer {
  const key = (authSubject: string) => `standIn.profile.${authSubject}`;
  const read = (authSubject: string): Profile =>
    JSON.parse(storage.getItem(key(authSubject)) ?? 'null') ?? { authSubject, user: null, consent: null };
  const update = (authSubject: string, change: Partial<Profile>) => {
    storage.setItem(key(authSubject), JSON.stringify({ ...read(authSubject), ...change }));
    return read(authSubject);
  };

  return {
    signIn: async () => ({ token: subject(), ...read(subject()) }),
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
    deleteAccount: async (_token, authSubject) => storage.removeItem(key(authSubject)),
  };
}

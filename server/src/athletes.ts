import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { ServerRefusal, type ConsentRequest, type Profile, type UserRequest } from '@/lib/accountSchemas';
import { ageGroupOf, MINIMUM_AGE } from '@/lib/age';
import { dayOf } from '@/lib/calendar';
import type { Database } from './db/connect';
import { athletes, guardianConsents } from './db/schema';

/** Time zones run from UTC-12 to UTC+14. The extra hour on each side is for a clock that has drifted. */
const CLOCK_RANGE = { behindHours: 13, aheadHours: 15 };

function requireSaneClock(day: string): void {
  const utcDayIn = (hours: number): string => dayOf(addHours(new Date(), hours).toISOString());
  const [earliest, latest] = [utcDayIn(-CLOCK_RANGE.behindHours), utcDayIn(CLOCK_RANGE.aheadHours)];
  if (day < earliest || day > latest) {
    throw new ServerRefusal('wrong_clock', 'The date on this phone is wrong. Set it and try again.');
  }
}

export async function readProfile(db: Database, authSubject: string): Promise<Profile> {
  const [found] = await db
    .select({ user: athletes, consent: guardianConsents })
    .from(athletes)
    .leftJoin(guardianConsents, eq(guardianConsents.athleteId, athletes.id))
    .where(eq(athletes.authSubject, authSubject));
  if (!found) return { authSubject, user: null, consent: null };

  const { id, birthDate, isMinor, units, createdAt } = found.user;
  const user = { id, birthDate, isMinor, units, createdAt: createdAt.toISOString() };
  if (!found.consent) return { authSubject, user, consent: null };
  const { athleteId: _, consentedAt, ...consent } = found.consent;
  return { authSubject, user, consent: { ...consent, consentedAt: consentedAt.toISOString() } };
}

/** The first birthdate stands, so a minor cannot come back with an older one. */
export async function createAthlete(
  db: Database,
  authSubject: string,
  { birthDate, today, units }: UserRequest,
): Promise<Profile> {
  requireSaneClock(today);
  const ageGroup = ageGroupOf(birthDate, today);
  if (ageGroup === 'tooYoung') throw new ServerRefusal('too_young', `Not available under ${MINIMUM_AGE}`);

  await db
    .insert(athletes)
    .values({ authSubject, birthDate, units, isMinor: ageGroup === 'minor' })
    .onConflictDoNothing();
  const profile = await readProfile(db, authSubject);
  if (profile.user?.birthDate !== birthDate) {
    throw new ServerRefusal('conflict', 'Another date of birth is already on record. Sign in again.');
  }
  return profile;
}

/** The first consent stands, with its time. */
export async function recordConsent(
  db: Database,
  authSubject: string,
  { guardianName, relationship, contactEmail, ...request }: ConsentRequest,
): Promise<Profile> {
  const consentedAt = new Date(request.consentedAt);
  requireSaneClock(consentedAt.toISOString().slice(0, 10));
  const { user } = await readProfile(db, authSubject);
  if (!user) throw new ServerRefusal('conflict', 'A date of birth must be given before consent.');
  if (!user.isMinor) throw new ServerRefusal('conflict', 'An adult needs no guardian consent.');

  await db
    .insert(guardianConsents)
    .values({ athleteId: user.id, guardianName, relationship, contactEmail, consentedAt })
    .onConflictDoNothing();
  return readProfile(db, authSubject);
}

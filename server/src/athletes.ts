import { addHours } from 'date-fns/addHours';
import { eq, lte } from 'drizzle-orm';
import {
  isFinished,
  ServerRefusal,
  type ConsentRequest,
  type Profile,
  type UserRequest,
} from '@/lib/accountSchemas';
import { ageGroupOf, MINIMUM_AGE } from '@/lib/age';
import { dayOf } from '@/lib/calendar';
import { endOtherSignIns, lockAccounts } from './accounts';
import { signInRequired, type Caller } from './auth';
import type { Database } from './db/connect';
import { athletes, guardianConsents, user as signInAccounts } from './db/schema';

/** Time zones run from UTC-12 to UTC+14. The extra hour on each side is for a clock that has drifted. */
const CLOCK_RANGE = { behindHours: 13, aheadHours: 15 };

function requireSaneClock(day: string): void {
  const utcDayIn = (hours: number): string => dayOf(addHours(new Date(), hours).toISOString());
  const [earliest, latest] = [utcDayIn(-CLOCK_RANGE.behindHours), utcDayIn(CLOCK_RANGE.aheadHours)];
  if (day < earliest || day > latest) {
    throw new ServerRefusal('wrong_clock', 'The date on this phone is wrong. Set it and try again.');
  }
}

/** Null when the account does not exist. */
export async function findProfile(db: Database, authSubject: string): Promise<Profile | null> {
  const [found] = await db
    .select({ email: signInAccounts.email, user: athletes, consent: guardianConsents })
    .from(signInAccounts)
    .leftJoin(athletes, eq(athletes.authSubject, signInAccounts.id))
    .leftJoin(guardianConsents, eq(guardianConsents.athleteId, athletes.id))
    .where(eq(signInAccounts.id, authSubject));
  if (!found) return null;
  const blank = { authSubject, email: found.email, user: null, consent: null };
  if (!found.user) return blank;

  const { id, birthDate, isMinor, units, createdAt } = found.user;
  const user = { id, birthDate, isMinor, units, createdAt: createdAt.toISOString() };
  if (!found.consent) return { ...blank, user };
  const { athleteId: _, consentedAt, ...consent } = found.consent;
  return { ...blank, user, consent: { ...consent, consentedAt: consentedAt.toISOString() } };
}

/** For a caller whose token was good a moment ago. */
export async function readProfile(db: Database, authSubject: string): Promise<Profile> {
  const profile = await findProfile(db, authSubject);
  if (!profile) throw signInRequired();
  return profile;
}

function signUpStep(
  db: Database,
  caller: Caller,
  write: (tx: Database, before: Profile) => PromiseLike<unknown>,
): Promise<Profile> {
  return db.transaction(async (tx) => {
    await lockAccounts(tx, eq(signInAccounts.id, caller.subject));
    const before = await readProfile(tx, caller.subject);
    await write(tx, before);
    const after = await readProfile(tx, caller.subject);
    if (isFinished(after) && !isFinished(before)) await endOtherSignIns(tx, caller);
    return after;
  });
}

/** The first birthdate stands, so a minor cannot come back with an older one. */
export async function createAthlete(
  db: Database,
  caller: Caller,
  { birthDate, today, units }: UserRequest,
): Promise<Profile> {
  requireSaneClock(today);
  const ageGroup = ageGroupOf(birthDate, today);
  if (ageGroup === 'tooYoung') throw new ServerRefusal('too_young', `Not available under ${MINIMUM_AGE}`);

  return signUpStep(db, caller, (tx, { user }) => {
    if (user && user.birthDate !== birthDate) {
      throw new ServerRefusal('conflict', 'Another date of birth is already on record.');
    }
    const athlete = { authSubject: caller.subject, birthDate, units, isMinor: ageGroup === 'minor' };
    return tx.insert(athletes).values(athlete).onConflictDoNothing();
  });
}

/** The consent that was given last stands: a guardian who got no reply may correct it and send it again. */
export async function recordConsent(
  db: Database,
  caller: Caller,
  { guardianName, relationship, contactEmail, ...request }: ConsentRequest,
): Promise<Profile> {
  const consent = { guardianName, relationship, contactEmail, consentedAt: new Date(request.consentedAt) };
  requireSaneClock(dayOf(consent.consentedAt.toISOString()));

  return signUpStep(db, caller, (tx, { user }) => {
    if (!user) throw new ServerRefusal('conflict', 'A date of birth must be given before consent.');
    if (!user.isMinor) throw new ServerRefusal('conflict', 'An adult needs no guardian consent.');
    return tx
      .insert(guardianConsents)
      .values({ athleteId: user.id, ...consent })
      .onConflictDoUpdate({
        target: guardianConsents.athleteId,
        set: consent,
        setWhere: lte(guardianConsents.consentedAt, consent.consentedAt),
      });
  });
}

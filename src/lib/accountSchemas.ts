// The backend's requests and replies. The forms and the server both validate with these.
import { z } from 'zod';
import { wholeYearsBetween } from './age';
import { UNIT_SYSTEMS } from './units';
import { hasLetter } from './visibleText';

const OLDEST_AGE = 120;
const MAX_NAME_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

const RELATIONSHIPS = ['parent', 'guardian'] as const;

const unitsSchema = z.enum(UNIT_SYSTEMS);

export const emailSchema = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'That email address is too long')
  .pipe(z.email('Enter an email address like name@example.com'));

export const sessionRequestSchema = z.strictObject({
  code: z.string().min(1),
  codeVerifier: z.string().min(1),
  redirectUri: z.url(),
});

/** `today` is YYYY-MM-DD. It is refused as a birthdate because an untouched date picker holds it. */
export function birthDateSchema(today: string): z.ZodISODate {
  return z.iso
    .date({ error: 'Enter your date of birth', abort: true })
    .refine((birthDate) => birthDate < today, 'A date of birth must be in the past')
    .refine(
      (birthDate) => wholeYearsBetween(birthDate, today) <= OLDEST_AGE,
      'Check the year of your date of birth',
    );
}

export const userRequestSchema = z
  .strictObject({
    birthDate: z.string(),
    /** The date where the athlete is, which decides whether a birthday has come. UTC's by default. */
    today: z.iso.date().default(() => new Date().toISOString().slice(0, 10)),
    /** Accepted, but never believed: the server works it out. */
    isMinor: z.boolean().optional(),
    units: unitsSchema,
  })
  .superRefine(({ birthDate, today }, context) => {
    const message = birthDateSchema(today).safeParse(birthDate).error?.issues[0].message;
    if (message) context.addIssue({ code: 'custom', path: ['birthDate'], message });
  });

export const guardianSchema = z.strictObject({
  guardianName: z
    .string()
    .trim()
    .refine(hasLetter, 'Enter your name')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
    .regex(/^[^\p{Cc}\p{Zl}\p{Zp}]*$/u, 'Enter your name on one line'),
  relationship: z.enum(RELATIONSHIPS),
  contactEmail: z
    .string()
    .trim()
    .nullish()
    .transform((email) => email || null)
    .pipe(emailSchema.nullable()),
  consented: z.boolean().refine(Boolean, 'Consent is needed to continue'),
});

export const consentRequestSchema = guardianSchema.extend({
  consented: guardianSchema.shape.consented.default(true),
  consentedAt: z.iso.datetime({ offset: true }),
});

/** Everything that the server holds about an athlete. Each call that stores something answers with it. */
export const profileSchema = z.object({
  authSubject: z.string().min(1),
  email: z.string(),
  user: z
    .object({
      id: z.string(),
      birthDate: z.iso.date(),
      isMinor: z.boolean(),
      units: unitsSchema,
      createdAt: z.iso.datetime(),
    })
    .nullable(),
  consent: z
    .object({
      id: z.string(),
      guardianName: z.string(),
      relationship: z.enum(RELATIONSHIPS),
      contactEmail: z.string().nullable(),
      consentedAt: z.iso.datetime(),
    })
    .nullable(),
});

export const sessionReplySchema = profileSchema.extend({ token: z.string().min(1) });

const REFUSAL_CODES = [
  'invalid_request',
  'invalid_code',
  'sign_in_required',
  'wrong_account',
  'too_young',
  'wrong_clock',
  'conflict',
  'already_finished',
  'account_gone',
  'too_large',
  'not_found',
] as const;

export const refusalSchema = z.object({ code: z.enum(REFUSAL_CODES), message: z.string() });

export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type UserRequest = z.infer<typeof userRequestSchema>;
export type Guardian = z.infer<typeof guardianSchema>;
export type ConsentRequest = z.infer<typeof consentRequestSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type SessionReply = z.infer<typeof sessionReplySchema>;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A sign-up ends with the birthdate for an adult, and with consent for a minor. */
export function isFinished({ user, consent }: Profile): boolean {
  return user !== null && (!user.isMinor || consent !== null);
}

/** The server understood a call and turned it down. The message is fit to show. */
export class ServerRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is ServerRefusal {
  return error instanceof ServerRefusal && codes.includes(error.code);
}

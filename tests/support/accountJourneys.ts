// Ways to bring an AccountPhone to where a test starts. Mock async-storage as `{}`.
import { vi } from 'vitest';
import { NoAnswer, type AccountServer } from '@/services/account/types';
import { AccountPhone } from './accountPhone';
import { bornAgo } from './birthDate';

export const guardian = {
  guardianName: 'Test Guardian',
  relationship: 'parent',
  contactEmail: null,
  consented: true,
} as const;
export const offline = new NoAnswer('Network Error');
export const newPhone = () => new AccountPhone().launch();
export const EMPTY = (await newPhone()).contents();

/** Answers whichever questions are left, as a 15-year-old. */
export async function signUp(phone: AccountPhone) {
  if (phone.state.step === 'welcome') await phone.flow.signIn();
  if (phone.state.step === 'birthdate') await phone.flow.submitBirthDate(bornAgo(15));
  if (phone.state.step === 'consent') await phone.flow.submitConsent(guardian);
}

/** The second athlete is signed in. `firstOnly` is what the phone held before they came. */
export async function sharedPhone() {
  const phone = await newPhone();
  await signUp(phone);
  await phone.fill();
  await phone.flow.signOut();
  const firstOnly = phone.contents();
  phone.subject = 'second';
  await signUp(phone);
  await phone.fill();
  return { phone, firstOnly };
}

/** The next such call takes effect on the server, and fails on the phone. */
export function loseReply(phone: AccountPhone, call: keyof AccountServer) {
  const arrive = phone.server[call];
  vi.spyOn(phone.server, call).mockImplementationOnce(async (...sent) => {
    await arrive(...sent);
    throw offline;
  });
}

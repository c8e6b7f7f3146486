import { bornAgo as born } from '../../../../tests/support/birthDate';
import { travelTo } from '../../../../tests/support/timeZone';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ServerRefusal } from '@/lib/accountSchemas';
import { AccountPhone } from '../../../../tests/support/accountPhone';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

const guardian = {
  guardianName: 'Test Guardian',
  relationship: 'parent',
  contactEmail: null,
  consented: true,
} as const;
const offline = new Error('Network Error');
const newPhone = () => new AccountPhone().launch();
const EMPTY = (await newPhone()).contents();

/** Answers whichever questions are left, as a 15-year-old. */
async function signUp(phone: AccountPhone) {
  if (phone.state.step === 'welcome') await phone.flow.signIn();
  if (phone.state.step === 'birthdate') await phone.flow.submitBirthDate(born(15));
  if (phone.state.step === 'consent') await phone.flow.submitConsent(guardian);
}

/** The second athlete is signed in. `firstOnly` is what the phone held before they came. */
async function sharedPhone() {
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

afterEach(() => {
  vi.useRealTimers();
  travelTo();
});

describe('sign-up', () => {
  it.each([
    // The last moment of 14 June there, and so either side of it in UTC.
    ['Pacific/Kiritimati', '2027-06-14T09:59:59Z'],
    ['Asia/Kathmandu', '2027-06-14T18:14:59Z'],
    ['UTC', '2027-06-14T23:59:59Z'],
    ['America/Los_Angeles', '2027-06-15T06:59:59Z'],
    ['Pacific/Pago_Pago', '2027-06-15T10:59:59Z'],
  ])('turns 13 and 18 at midnight in %s', async (zone, lastMoment) => {
    travelTo(zone);
    const stepFor = async (birthDate: string, laterMs: number) => {
      vi.setSystemTime(Date.parse(lastMoment) + laterMs);
      const phone = await newPhone();
      await phone.flow.signIn();
      await phone.flow.submitBirthDate(birthDate);
      return phone.state.step;
    };
    expect([await stepFor('2014-06-15', 0), await stepFor('2014-06-15', 1000)]).toEqual([
      'tooYoung',
      'consent',
    ]);
    expect([await stepFor('2009-06-15', 0), await stepFor('2009-06-15', 1000)]).toEqual(['consent', 'ready']);
  });

  it('keeps nothing of an under-13 even offline, and says that the account is still to go', async () => {
    const phone = await newPhone();
    vi.spyOn(phone.server, 'deleteAccount').mockRejectedValue(offline);
    await phone.flow.signIn();
    await phone.flow.submitBirthDate(born(12));
    expect(phone.state).toEqual({ step: 'tooYoung', accountDeleted: false });
    expect(phone.contents()).toEqual(EMPTY);
  });

  it('ends with one user and one consent, wherever it is killed', async () => {
    const resumedAt = new Set();
    for (let nth = 0; ; nth++) {
      const phone = await newPhone();
      if (!(await phone.killDuring(() => signUp(phone), nth))) break;
      await phone.launch();
      resumedAt.add(phone.state.step);
      if (phone.state.step === 'welcome') expect(phone.contents()).toEqual(EMPTY);
      if (phone.state.step === 'ready') expect(phone.contents().tables.guardian_consents).toHaveLength(1);
      await signUp(phone);
      expect(phone.state.step).toBe('ready');
      expect(phone.contents()).toMatchObject({
        tables: { users: [{}], guardian_consents: [{}] },
        token: 'first',
      });
    }
    expect([...resumedAt]).toEqual(['welcome', 'birthdate', 'consent', 'ready']);
  });

  it('stores one row of each when a step is sent twice at once', async () => {
    const phone = await newPhone();
    await phone.flow.signIn();
    await phone.flow.submitBirthDate(born(15));
    await Promise.all([phone.flow.submitConsent(guardian), phone.flow.submitConsent(guardian)]);
    expect(phone.contents().tables).toMatchObject({ users: [{}], guardian_consents: [{}] });
  });

  it('stays on its step while the server is down, and starts again once the server has dropped it', async () => {
    const phone = await newPhone();
    await phone.flow.signIn();
    await phone.flow.submitBirthDate(born(15));
    vi.spyOn(phone.server, 'recordConsent')
      .mockRejectedValueOnce(offline)
      .mockRejectedValueOnce(new ServerRefusal('sign_in_required', ''));
    await expect(phone.flow.submitConsent(guardian)).rejects.toBe(offline);
    expect(phone.state.step).toBe('consent');
    await expect(phone.flow.submitConsent(guardian)).rejects.toThrow();
    expect(phone.state.step).toBe('welcome');
    expect(phone.contents()).toEqual(EMPTY);
  });
});

describe('a returning athlete', () => {
  it('finds their records after signing out, with no question asked', async () => {
    const { phone } = await sharedPhone();
    const before = phone.contents();
    await phone.flow.signOut();
    expect((await phone.launch()).state.step).toBe('welcome');
    await phone.flow.signIn();
    expect(phone.state).toMatchObject({ step: 'ready', user: { authSubject: 'second' } });
    expect(phone.contents()).toEqual(before);
  });

  it('can record on a new phone, on the consent that the server holds', async () => {
    const old = await newPhone();
    await signUp(old);
    const phone = await newPhone();
    phone.serverRecords.set(...[...old.serverRecords][0]);
    await phone.flow.signIn();
    await phone.fill();
    expect(phone.contents().tables.game_logs).toHaveLength(1);
  });

  it('opens the app with no token and no server', async () => {
    const { phone } = await sharedPhone();
    phone.token = null;
    for (const call of Object.keys(phone.server)) vi.spyOn(phone.server, call).mockRejectedValue(offline);
    expect((await phone.launch()).state).toMatchObject({ step: 'ready', deletionFailed: false });
  });

  it('opens the app on a phone too full to write a setting', async () => {
    const { phone } = await sharedPhone();
    vi.spyOn(phone.settings, 'set').mockImplementation(() => {
      throw new Error('No space left');
    });
    expect((await phone.launch()).state.step).toBe('ready');
  });

  it('does not inherit the token that a keychain kept through a reinstall', async () => {
    const phone = new AccountPhone();
    phone.token = 'left over';
    expect((await phone.launch()).contents()).toEqual(EMPTY);
  });
});

it('leaves no clip of an attempt that is on screen at sign-out', async () => {
  const { phone } = await sharedPhone();
  const kept = phone.files.paths();
  const clip = phone.clips.holdNewClip();
  await clip.record(
    async () => (phone.files.sizes.set('camera/attempt.mp4', 500), { uri: 'file:///camera/attempt.mp4' }),
  );
  await clip.still(1);
  expect(phone.files.paths()).toHaveLength(kept.length + 2);
  await phone.flow.signOut();
  expect(phone.files.paths()).toEqual(kept);
});

describe('Delete all', () => {
  it('empties every table of this athlete, and of nobody else', async () => {
    const { phone, firstOnly } = await sharedPhone();
    for (const rows of Object.values(phone.contents().tables)) expect(rows).toHaveLength(2);
    await phone.flow.deleteAll();
    expect(phone.state.step).toBe('welcome');
    expect(phone.contents()).toEqual(firstOnly);
    expect([...phone.serverRecords.keys()]).toEqual([expect.stringContaining('first')]);
  });

  it('keeps everything when the call fails, and does not try again unasked', async () => {
    const { phone } = await sharedPhone();
    const before = phone.contents();
    vi.spyOn(phone.server, 'deleteAccount').mockRejectedValueOnce(offline);
    await expect(phone.flow.deleteAll()).rejects.toBe(offline);
    await phone.launch();
    expect(phone.contents()).toEqual(before);
  });

  it('is all or nothing after the next launch, wherever it is killed', async () => {
    const outcomes = new Set();
    for (let nth = 0; ; nth++) {
      const { phone, firstOnly } = await sharedPhone();
      const before = phone.contents();
      if (!(await phone.killDuring(() => phone.flow.deleteAll(), nth))) break;
      await phone.launch();
      const accountGone = phone.serverRecords.size === 1;
      outcomes.add(accountGone);
      expect(phone.contents()).toEqual(accountGone ? firstOnly : before);
      expect(phone.state.step).toBe(accountGone ? 'welcome' : 'ready');
    }
    expect([...outcomes]).toEqual([false, true]);
  });

  it('after a kill and an offline launch, wipes if the server had confirmed, and otherwise says so', async () => {
    const seen = new Set();
    for (let nth = 0; ; nth++) {
      const { phone, firstOnly } = await sharedPhone();
      const before = phone.contents();
      if (!(await phone.killDuring(() => phone.flow.deleteAll(), nth))) break;
      const accountGone = phone.serverRecords.size === 1;
      vi.spyOn(phone.server, 'deleteAccount').mockRejectedValue(offline);
      const { state } = await phone.launch();
      seen.add(state.step);
      expect(phone.contents()).toEqual(state.step === 'welcome' ? firstOnly : before);
      if (state.step === 'welcome') expect(accountGone).toBe(true);
      else if (accountGone) expect(state).toMatchObject({ deletionFailed: true });
    }
    expect([...seen]).toEqual(['ready', 'welcome']);
  });
});

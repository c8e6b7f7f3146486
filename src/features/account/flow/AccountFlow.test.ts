import { bornAgo } from '../../../../tests/support/birthDate';
import { travelTo } from '../../../../tests/support/timeZone';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ServerRefusal } from '@/lib/accountSchemas';
import { userKey } from '@/lib/userKey';
import { ServerFault } from '@/services/account/types';
import {
  EMPTY,
  guardian,
  loseReply,
  newPhone,
  offline,
  sharedPhone,
  signUp,
} from '../../../../tests/support/accountJourneys';
import { AccountPhone } from '../../../../tests/support/accountPhone';
import { describeFailure } from '../rules/wording';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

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
    vi.spyOn(phone.server, 'dropSignUp').mockRejectedValue(offline);
    await phone.flow.signIn();
    await phone.flow.submitBirthDate(bornAgo(12));
    expect(phone.state).toEqual({ step: 'tooYoung', account: 'unreached' });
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
    await phone.flow.submitBirthDate(bornAgo(15));
    await Promise.all([phone.flow.submitConsent(guardian), phone.flow.submitConsent(guardian)]);
    expect(phone.contents().tables).toMatchObject({ users: [{}], guardian_consents: [{}] });
  });

  it('stays on its step while the server is down, and starts again once the server has dropped it', async () => {
    const phone = await newPhone();
    await phone.flow.signIn();
    await phone.flow.submitBirthDate(bornAgo(15));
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
    expect([old.state, phone.state].map((state) => state.signedUpElsewhere)).toEqual([undefined, true]);
  });

  it('learns the email address that the first release did not keep', async () => {
    const { phone } = await sharedPhone();
    phone.settings.delete(userKey('user-second', 'account'));
    expect((await phone.launch()).state).toMatchObject({ step: 'ready', email: 'second@example.com' });
  });

  it('keeps their records open when the account was deleted from elsewhere', async () => {
    const { phone } = await sharedPhone();
    phone.settings.delete(userKey('user-second', 'account'));
    phone.serverRecords.clear();
    const before = phone.contents();
    expect((await phone.launch()).state.step).toBe('ready');
    expect(phone.contents()).toEqual(before);
  });

  it('opens the app with no token and no server', async () => {
    const { phone } = await sharedPhone();
    phone.token = null;
    for (const call of Object.keys(phone.server)) vi.spyOn(phone.server, call).mockRejectedValue(offline);
    expect((await phone.launch()).state).toMatchObject({ step: 'ready', email: 'second@example.com' });
    expect(phone.news).toEqual([]);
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

describe('a sign-up screen that was left open', () => {
  /** The same account stops at a step on one phone, and is finished on another. */
  async function leftAt(step: 'birthdate' | 'consent') {
    const other = await newPhone();
    await signUp(other);
    const phone = await newPhone();
    await phone.flow.signIn();
    if (step === 'consent') await phone.flow.submitBirthDate(bornAgo(15));
    phone.serverRecords.set(...[...other.serverRecords][0]);
    return phone;
  }

  it('cannot delete the finished account', async () => {
    const phone = await leftAt('consent');
    await expect(phone.flow.cancelSignUp()).rejects.toMatchObject({ code: 'already_finished' });
    expect([phone.serverRecords.size, phone.state.step]).toEqual([1, 'ready']);
  });

  it('cannot delete it with an under-13 date either', async () => {
    const phone = await leftAt('birthdate');
    await phone.flow.submitBirthDate(bornAgo(12));
    expect([phone.serverRecords.size, phone.state]).toEqual([1, { step: 'tooYoung', account: 'finished' }]);
    expect(phone.contents()).toEqual(EMPTY);
  });

  it('asks the server at launch, and stays only if there is no answer', async () => {
    const phone = await leftAt('consent');
    vi.spyOn(phone.server, 'readProfile').mockRejectedValueOnce(offline);
    expect((await phone.launch()).state.step).toBe('consent');
    expect((await phone.launch()).state.step).toBe('ready');

    const signedOut = await leftAt('consent');
    signedOut.token = 'ended by the server';
    expect([(await signedOut.launch()).state.step, signedOut.news]).toEqual(['welcome', ['signUpEnded']]);
    expect(signedOut.contents()).toEqual(EMPTY);
  });

  it('ignores an answer that comes after the athlete has left', async () => {
    const phone = await leftAt('consent');
    const { readProfile } = phone.server;
    vi.spyOn(phone.server, 'readProfile').mockImplementation(async (...asked) => {
      await phone.flow.signOut();
      return readProfile(...asked);
    });
    expect((await phone.launch()).state.step).toBe('welcome');
    expect(phone.contents()).toEqual(EMPTY);
  });
});

describe('with a poor connection', () => {
  async function atConsent() {
    const phone = await newPhone();
    await phone.flow.signIn();
    await phone.flow.submitBirthDate(bornAgo(15));
    return phone;
  }

  it('“Delete and leave” reports that it failed, and can be tried again', async () => {
    const phone = await atConsent();
    vi.spyOn(phone.server, 'dropSignUp').mockRejectedValueOnce(offline);
    await expect(phone.flow.cancelSignUp()).rejects.toBe(offline);
    expect([phone.serverRecords.size, phone.state.step]).toEqual([1, 'consent']);
    await phone.flow.cancelSignUp();
    expect([phone.serverRecords.size, phone.contents()]).toEqual([0, EMPTY]);
  });

  it('a guardian’s correction after a lost reply is the consent that is kept', async () => {
    const phone = await atConsent();
    loseReply(phone, 'recordConsent');
    await expect(phone.flow.submitConsent(guardian)).rejects.toBe(offline);
    await phone.flow.submitConsent({ ...guardian, guardianName: 'Corrected' });
    expect(phone.contents().tables.guardian_consents).toMatchObject([{ guardian_name: 'Corrected' }]);
  });

  it('each failure is put down to its own cause, and none is called “not saved”', () => {
    const messages = [offline, new ServerFault(), new Error('disk full')].map(describeFailure);
    expect(messages.map((message) => /connection|Our server|free space/.exec(message)?.[0])).toEqual([
      'connection',
      'Our server',
      'free space',
    ]);
    expect(messages.join()).not.toContain('not saved');
  });
});

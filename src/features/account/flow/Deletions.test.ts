import { afterEach, describe, expect, it, vi } from 'vitest';
import { EMPTY, loseReply, offline, sharedPhone } from '../../../../tests/support/accountJourneys';
import { listAthletes } from '../repositories/athletesOnPhone';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
afterEach(() => vi.useRealTimers());

describe('Delete all', () => {
  it('empties every table of this athlete, and of nobody else', async () => {
    const { phone, firstOnly } = await sharedPhone();
    for (const rows of Object.values(phone.contents().tables)) expect(rows).toHaveLength(2);
    await phone.flow.deletions.deleteAll();
    expect(phone.state.step).toBe('welcome');
    expect(phone.contents()).toEqual(firstOnly);
    expect([...phone.serverRecords.keys()]).toEqual([expect.stringContaining('first')]);
  });

  it('keeps everything when the call fails, and does not try again unasked', async () => {
    const { phone } = await sharedPhone();
    const before = phone.contents();
    vi.spyOn(phone.server, 'deleteAccount').mockRejectedValueOnce(offline);
    await expect(phone.flow.deletions.deleteAll()).rejects.toBe(offline);
    vi.setSystemTime(Date.now() + 3_600_000);
    await phone.launch();
    expect(phone.contents()).toEqual(before);
  });

  it('is all or nothing after the next launch, wherever it is killed', async () => {
    const outcomes = new Set();
    for (let nth = 0; ; nth++) {
      const { phone, firstOnly } = await sharedPhone();
      const before = phone.contents();
      if (!(await phone.killDuring(() => phone.flow.deletions.deleteAll(), nth))) break;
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
      if (!(await phone.killDuring(() => phone.flow.deletions.deleteAll(), nth))) break;
      const accountGone = phone.serverRecords.size === 1;
      for (const call of Object.keys(phone.server)) vi.spyOn(phone.server, call).mockRejectedValue(offline);
      const { state } = await phone.launch();
      seen.add(state.step);
      if (state.step === 'ready') phone.settings.delete('unansweredDeletion.second');
      expect(phone.contents()).toEqual(state.step === 'welcome' ? firstOnly : before);
      if (state.step === 'welcome') expect(accountGone).toBe(true);
      else if (accountGone) expect(phone.news).toEqual(['deletionFailed']);
    }
    expect([...seen]).toEqual(['ready', 'welcome']);
  });
});

describe('Delete all, when its reply is lost', () => {
  async function afterLostReply() {
    const shared = await sharedPhone();
    loseReply(shared.phone, 'deleteAccount');
    await expect(shared.phone.flow.deletions.deleteAll()).rejects.toBe(offline);
    expect(shared.phone.state.step).toBe('ready');
    return shared;
  }

  it.each([
    ['the server is next asked', (phone) => phone.flow.deletions.settle()],
    ['the app is launched', (phone) => phone.launch()],
    ['the athlete signs out', (phone) => phone.flow.signOut()],
  ])('finishes when %s', async (_when, act) => {
    const { phone, firstOnly } = await afterLostReply();
    await act(phone);
    expect([phone.state.step, phone.news]).toEqual(['welcome', ['deletionFinished']]);
    expect(phone.contents()).toEqual(firstOnly);
  });

  it('finishes after an offline sign-out, without disturbing the next athlete', async () => {
    const { phone, firstOnly } = await afterLostReply();
    vi.spyOn(phone.server, 'readProfile').mockRejectedValueOnce(offline);
    await phone.flow.signOut();
    expect(phone.contents().tables.users).toHaveLength(2);
    phone.subject = 'first';
    await phone.flow.signIn();
    await phone.launch();
    expect([phone.state, phone.news]).toMatchObject([{ step: 'ready', email: 'first@example.com' }, []]);
    expect(phone.contents()).toMatchObject({ tables: firstOnly.tables, files: firstOnly.files });
  });

  it('finishes when the call arrives after the app has already asked', async () => {
    const { phone, firstOnly } = await sharedPhone();
    vi.spyOn(phone.server, 'deleteAccount').mockRejectedValueOnce(offline);
    await expect(phone.flow.deletions.deleteAll()).rejects.toBe(offline);
    await phone.flow.deletions.settle();
    await phone.server.deleteAccount('second', 'second');
    expect((await phone.launch()).contents()).toEqual(firstOnly);
  });

  it('finishes wherever the finishing is killed', async () => {
    for (let nth = 0; ; nth++) {
      const { phone, firstOnly } = await afterLostReply();
      if (!(await phone.killDuring(() => phone.flow.signOut(), nth))) return expect(nth).toBeGreaterThan(10);
      expect((await phone.launch()).contents()).toEqual(firstOnly);
    }
  });
});

describe('removing data from Welcome', () => {
  it('takes one signed-out athlete’s rows, settings and clips, with no server', async () => {
    const { phone, firstOnly } = await sharedPhone();
    await expect(phone.flow.deletions.removeSignedOut('second')).rejects.toThrow('signed in');
    await phone.flow.signOut();
    for (const call of Object.keys(phone.server)) vi.spyOn(phone.server, call).mockRejectedValue(offline);

    await phone.flow.deletions.removeSignedOut('second');
    expect(phone.contents()).toEqual(firstOnly);
    await phone.flow.deletions.removeSignedOut('first');
    expect(phone.contents()).toEqual(EMPTY);
  });

  it('leaves nothing, or still lists the athlete, wherever it is killed', async () => {
    const listed = new Set();
    for (let nth = 0; ; nth++) {
      const { phone, firstOnly } = await sharedPhone();
      await phone.flow.signOut();
      if (!(await phone.killDuring(() => phone.flow.deletions.removeSignedOut('second'), nth))) break;
      await phone.launch();
      const { length } = await listAthletes(phone.db);
      listed.add(length);
      if (length === 2) await phone.flow.deletions.removeSignedOut('second');
      expect(phone.contents()).toEqual(firstOnly);
    }
    expect([...listed]).toEqual([2, 1]);
  });
});

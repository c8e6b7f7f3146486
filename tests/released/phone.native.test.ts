import { readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabase } from '@/db/openDatabase';
import { AccountFlow } from '@/features/account/flow/AccountFlow';
import { openStorage } from '@/features/clips/store/openStorage';
import { findHealthLink } from '@/features/health/repositories/healthLinks';
import { bodyQueries } from '@/features/logs/repositories/bodyMeasurements';
import { gameQueries } from '@/features/logs/repositories/gameLogs';
import { injuryQueries } from '@/features/logs/repositories/injuries';
import { rehabQueries } from '@/features/logs/repositories/rehabSessions';
import { sleepQueries } from '@/features/logs/repositories/sleepLogs';
import { findResult, listAttempts } from '@/features/progress/repositories/drillProgress';
import { loadUnits } from '@/features/settings/repositories/unitsSetting';
import { tokenStore } from '@/services/account/tokenStore';
import { copyReleasedPhone, RELEASED_PHONE, releasedSettings, tablesIn } from './releasedPhone';

// The native modules are replaced by a real folder, so the app's own file and key names are tested too.
const mockDocuments = copyReleasedPhone();
const mockKeychain = { ...releasedSettings.secureStore };

jest.mock('expo-sqlite', () => {
  const { connectTo } = jest.requireActual('../support/testDatabase');
  const Sqlite = jest.requireActual('libsql');
  return {
    openDatabaseAsync: async (name) => {
      const run = connectTo(new Sqlite(`${mockDocuments}/SQLite/${name}`));
      return {
        prepareAsync: async (source) => ({
          executeForRawResultAsync: async (params) => ({ getAllAsync: () => run(source, params) }),
          finalizeAsync: async () => {},
        }),
      };
    },
  };
});
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  function Entry(parent, name) {
    const uri = `${parent.uri}/${name}`;
    const size = fs.statSync(uri, { throwIfNoEntry: false })?.size;
    const list = () => fs.readdirSync(uri).map((inside) => Entry({ uri }, inside));
    return { uri, name, size, list, exists: size !== undefined, delete: () => fs.rmSync(uri) };
  }
  const Paths = {
    get document() {
      return { uri: mockDocuments };
    },
    get cache() {
      return { uri: `${mockDocuments}/cache` };
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain[key] ?? null,
  deleteItemAsync: async (key) => delete mockKeychain[key],
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: async () => {} }));

const stored = tablesIn(mockDocuments);
const [adultId, minorId] = stored.users.map(({ id }) => id as string);
let db, clips, account;

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(releasedSettings.asyncStorage));
  ({ db, clips } = await openStorage(openDatabase));
  const onChange = (state) => (account = state);
  const server = { readProfile: () => Promise.reject(new Error('Offline')) };
  await new AccountFlow({ db, clips, server, tokens: tokenStore, onChange }).resume();
});
afterAll(() => rmSync(mockDocuments, { recursive: true }));

test('every row keeps every value', () => {
  expect(Object.values(stored).map((rows) => rows.length > 0)).toEqual(Array(9).fill(true));
  expect(tablesIn(mockDocuments)).toMatchObject(stored);
});

test('the athlete is still signed in, offline, with their units', async () => {
  expect(account).toMatchObject({
    step: 'ready',
    user: { id: minorId, birthDate: '2012-02-29', isMinor: true },
  });
  expect(await tokenStore.read()).toBe(releasedSettings.secureStore.sessionToken);
  expect([await loadUnits(minorId), await loadUnits(adultId)]).toEqual(['metric', undefined]);
});

test('each result is listed and opens, for its own athlete only', async () => {
  expect(new Set(stored.drill_results.map((row) => row.drill_code)).size).toBe(7);
  for (const {
    id,
    user_id,
    drill_code,
    recorded_at,
    value,
    confidence,
    details,
  } of stored.drill_results as any[]) {
    const summary = { id, value, confidence, recordedAt: new Date(recorded_at) };
    expect(await listAttempts(db, user_id, drill_code, 10)).toContainEqual(expect.objectContaining(summary));
    expect(await findResult(db, user_id, id)).toMatchObject({ ...summary, details: JSON.parse(details) });
    expect(await findResult(db, user_id === minorId ? adultId : minorId, id)).toBeNull();
  }
});

test('the kept clip outlives the launch’s sweep', async () => {
  const name = stored.drill_results.find((row) => row.clip_name)!.clip_name as string;
  const original = readFileSync(join(RELEASED_PHONE, 'clips', name));
  const uri = await clips.holdKeptClip(name).uri();
  expect([basename(uri), readFileSync(uri)]).toEqual([name, original]);
  expect(await clips.keptTotal(minorId)).toEqual({ clips: 1, bytes: original.length });
});

test('the logs read as they were entered', async () => {
  expect(await gameQueries.list(db, minorId, 10)).toMatchObject([
    {
      date: '2024-05-11',
      sport: 'football',
      opponent: 'São João “B”',
      minutes: 90,
      stats: { goals: 2, saves: 0 },
    },
    { date: '2024-05-10', sport: 'basketball', stats: { points: 14, rebounds: 6, assists: 1 } },
  ]);
  expect(await sleepQueries.list(db, minorId, 10)).toMatchObject([
    {
      bedtime: '2024-05-09T22:30:00-04:00',
      durationMin: 495,
      naps: [{ start: '2024-05-10T14:00:00-04:00', durationMin: 25 }],
    },
  ]);
  const injuries = await injuryQueries.list(db, minorId, 10);
  expect(injuries).toMatchObject([
    { bodyArea: 'Ankle', status: 'rehab', returnedDate: null },
    { bodyArea: 'Lower back', status: 'returned', returnedDate: '2024-03-20' },
  ]);
  expect(await rehabQueries(injuries[0].id).list(db, minorId, 10)).toMatchObject([
    { date: '2024-05-12', durationMin: 30, notes: 'Band work', painAfter: 3 },
  ]);
  expect(await bodyQueries.list(db, minorId, 10)).toMatchObject([
    { heightIn: 172 / 2.54, weightLb: 61 / 0.45359237 },
  ]);
  expect(await bodyQueries.list(db, adultId, 10)).toMatchObject([{ heightIn: 74, weightLb: 190 }]);
  expect([await findHealthLink(db, minorId), await findHealthLink(db, adultId)]).toMatchObject([
    { connected: true, lastReadAt: expect.any(Date) },
    { connected: false, lastReadAt: null },
  ]);
});

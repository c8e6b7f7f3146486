import { parseISO } from 'date-fns/parseISO';
import { travelTo } from '../../../tests/support/timeZone';
import { healthStore } from './store.android';

// The library's own JavaScript runs. Its native module is replaced with replies as its Kotlin builds them.
const mockNative = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
  aggregateGroupByPeriod: jest.fn(),
};
jest.mock('react-native-health-connect', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  NativeModules.HealthConnect = new Proxy({}, { get: (_target, name) => mockNative[name] });
  const select = jest.spyOn(Platform, 'select').mockImplementation((options) => options.android);
  const library = jest.requireActual('react-native-health-connect');
  select.mockRestore();
  return library;
});
jest.mock('expo-linking', () => ({ sendIntent: jest.fn(), openSettings: jest.fn() }));

const read = (recordType) => ({ accessType: 'read', recordType });
const ALL = ['SleepSession', 'Steps', 'ActiveCaloriesBurned'].map(read);

// Instant.toString() is UTC, with no fraction for a whole second.
const instant = (local) => parseISO(`2024-03-${local}`).toISOString().replace('.000', '');
const stage = (from, to, stage) => ({ startTime: instant(from), endTime: instant(to), stage });
const session = (from, to, stages = []) => ({
  startTime: instant(from),
  endTime: instant(to),
  title: null,
  notes: null,
  stages,
  metadata: { id: from, dataOrigin: 'com.example.watch' },
});
// LocalDateTime.toString() has no offset, and drops zero seconds.
const day = (date, result) => ({
  startTime: `2024-03-${date}T00:00`,
  endTime: `2024-03-${Number(date) + 1}T00:00`,
  result,
});

beforeEach(() => {
  jest.resetAllMocks();
  travelTo('America/New_York');
  jest.useFakeTimers({ now: Date.parse('2024-03-14T16:00:00Z') });
  mockNative.getGrantedPermissions.mockImplementation(async () => {
    if (mockNative.initialize.mock.calls.length === 0) throw new Error('CLIENT_NOT_INITIALIZED');
    return ALL;
  });
  mockNative.readRecords.mockResolvedValue({ records: [], pageToken: null });
  mockNative.aggregateGroupByPeriod.mockResolvedValue([]);
});
afterAll(() => travelTo());

test.each([
  [1, false],
  [2, false],
  [3, true],
])('SDK status %i is available: %s', async (status, available) => {
  mockNative.getSdkStatus.mockResolvedValue(status);
  expect(await healthStore.isAvailable()).toBe(available);
});

test('it asks to read three types, and to write none', async () => {
  await healthStore.requestAccess();
  expect(mockNative.initialize).toHaveBeenCalled();
  expect(mockNative.requestPermission).toHaveBeenCalledWith(ALL);
});

test('only what was granted is read', async () => {
  mockNative.getGrantedPermissions.mockResolvedValue([]);
  expect(await healthStore.read('2024-03-01')).toEqual({ status: 'denied' });
  mockNative.getGrantedPermissions.mockResolvedValue([
    read('Steps'),
    { accessType: 'write', recordType: 'SleepSession' },
  ]);
  expect(await healthStore.read('2024-03-01')).toEqual({ status: 'read', days: { steps: {} } });
  expect(mockNative.readRecords).not.toHaveBeenCalled();
});

test.each([null, ''])(
  'sleep is read to the last page (token %j), with overlaps counted once',
  async (lastToken) => {
    const staged = session('09T22:00', '10T07:00', [
      stage('09T22:00', '09T22:30', 1),
      stage('09T22:30', '09T23:45', 4),
      stage('09T23:45', '10T04:00', 5),
      stage('10T04:00', '10T06:00', 6),
      stage('10T06:00', '10T07:00', 3),
    ]);
    const pages = {
      first: { records: [staged], pageToken: 'second' },
      second: {
        records: [
          session('10T05:00', '10T06:30'),
          session('11T23:00', '12T07:00', [stage('12T03:00', '12T03:20', 1)]),
        ],
        pageToken: 'third',
      },
      third: {
        records: [session('13T00:00', '13T06:00', [stage('13T00:00', '13T06:00', 0)])],
        pageToken: lastToken,
      },
    };
    mockNative.readRecords.mockImplementation(async (_type, { pageToken = 'first' }) => pages[pageToken]);

    const { days } = await healthStore.read('2024-03-10');
    // 22:30 to 06:30, on the night that the clocks went forward.
    expect(days.sleepMin).toEqual({ '2024-03-10': 420, '2024-03-12': 460, '2024-03-13': 360 });
    expect(mockNative.readRecords.mock.calls[0][1].timeRangeFilter).toEqual({
      operator: 'between',
      startTime: '2024-03-09T05:00:00.000Z',
      endTime: '2024-03-15T04:00:00.000Z',
    });
  },
);

test('a day with no origin has no total, a recorded zero stays, and energy is in kilocalories', async () => {
  const dataOrigins = ['com.example.watch', 'android'];
  const energy = (kcal) => ({
    inCalories: kcal * 1000,
    inKilocalories: kcal,
    inJoules: kcal * 4184,
    inKilojoules: kcal * 4.184,
  });
  mockNative.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) =>
    recordType === 'Steps'
      ? [
          day(10, { COUNT_TOTAL: 8412, dataOrigins }),
          day(11, { COUNT_TOTAL: 0, dataOrigins: [] }),
          day(12, { COUNT_TOTAL: 0, dataOrigins }),
        ]
      : [
          day(10, { ACTIVE_CALORIES_TOTAL: energy(512.5), dataOrigins }),
          day(11, { ACTIVE_CALORIES_TOTAL: energy(0), dataOrigins: [] }),
        ],
  );
  const { days } = await healthStore.read('2024-03-10');
  expect(days.steps).toEqual({ '2024-03-10': 8412, '2024-03-12': 0 });
  expect(days.energyKcal).toEqual({ '2024-03-10': 512.5 });
  expect(mockNative.aggregateGroupByPeriod).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2024-03-10T05:00:00.000Z',
      endTime: '2024-03-15T04:00:00.000Z',
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
});

test('the settings link falls back to the app’s page where Health Connect is missing', async () => {
  const linking = jest.requireMock('expo-linking');
  linking.sendIntent
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('Could not launch Intent'));
  await healthStore.settings.open();
  expect(linking.openSettings).not.toHaveBeenCalled();
  await healthStore.settings.open();
  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

import * as library from '@kingstinct/react-native-healthkit';
import { parseISO } from 'date-fns/parseISO';
import { travelTo } from '../../../tests/support/timeZone';
import { healthStore } from './store.ios';

// The enums are the library's own. The calls are replaced with replies as its Swift builds them.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailableAsync: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));
const healthKit = jest.mocked(library);

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';

const at = (local) => parseISO(`2024-03-${local}`);
const sample = (from, to, value) => ({
  categoryType: SLEEP,
  uuid: from,
  startDate: at(from),
  endDate: at(to),
  value,
  metadata: {},
});
const day = (date, sumQuantity?) => ({
  startDate: at(date),
  endDate: at(date + 1),
  sumQuantity,
  sources: [],
});

beforeEach(() => {
  jest.resetAllMocks();
  travelTo('Asia/Tokyo');
  jest.useFakeTimers({ now: Date.parse('2024-03-14T03:00:00Z') });
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  healthKit.queryCategorySamples.mockResolvedValue([]);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});
afterAll(() => travelTo());

test('it asks to read three types, and to share none', async () => {
  await healthStore.requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: [SLEEP, STEPS, ENERGY] });
});

test('nothing is queried before the permission sheet has been answered', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
  expect(await healthStore.read('2024-03-10')).toEqual({ status: 'denied' });
  expect(healthKit.queryCategorySamples).not.toHaveBeenCalled();
  expect(healthKit.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
});

test('empty replies may be a denial', async () => {
  expect(await healthStore.read('2024-03-10')).toEqual({ status: 'emptyOrDenied' });
});

test('sleep is the union of the asleep values, from the evening before and with no limit', async () => {
  healthKit.queryCategorySamples.mockResolvedValue([
    sample('10T05:00', '10T06:30', 5),
    sample('10T03:00', '10T03:15', 2),
    sample('10T03:15', '10T06:00', 1),
    sample('09T23:40', '10T03:00', 4),
    sample('09T22:30', '09T23:40', 3),
    sample('09T22:00', '10T07:30', 0),
    sample('08T23:00', '09T07:00', 1),
  ]);
  expect(await healthStore.read('2024-03-10')).toEqual({
    status: 'read',
    days: { sleepMin: { '2024-03-10': 465 }, steps: {}, energyKcal: {} },
  });
  expect(healthKit.queryCategorySamples).toHaveBeenCalledWith(SLEEP, {
    limit: 0,
    filter: { date: { startDate: at('09'), endDate: at('15') } },
  });
});

test('totals are by local day, and a day with no sum has none', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockImplementation(
    async (type, _statistics, _anchor, _interval, { unit }) =>
      type === STEPS ? [day(10, { unit, quantity: 8412 }), day(11)] : [day(12, { unit, quantity: 512.5 })],
  );
  const { days } = await healthStore.read('2024-03-10');
  expect(days).toEqual({ sleepMin: {}, steps: { '2024-03-10': 8412 }, energyKcal: { '2024-03-12': 512.5 } });
  expect(healthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    ENERGY,
    ['cumulativeSum'],
    at(10),
    { day: 1 },
    {
      unit: 'kcal',
      filter: { date: { startDate: at(10), endDate: at(15) } },
    },
  );
});

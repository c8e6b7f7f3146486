import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis as Sleep,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { openSettings } from 'expo-linking';
import { dayAt } from '@/lib/calendar';
import { measuresWithData, readingSpan, sleepByWakingDay, type DailyTotals } from '@/lib/healthDays';
import { periodBetween } from '@/lib/periods';
import type { HealthReading, HealthStore } from './types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const ACCESS = { toRead: [SLEEP, STEPS, ENERGY] } as const;

const ASLEEP = [Sleep.asleepUnspecified, Sleep.asleepCore, Sleep.asleepDeep, Sleep.asleepREM];

async function readSleep(firstDay: string): Promise<DailyTotals> {
  const { sleepStart, end } = readingSpan(firstDay);
  // A limit of 0 returns every sample.
  const samples = await queryCategorySamples(SLEEP, {
    limit: 0,
    filter: { date: { startDate: sleepStart, endDate: end } },
  });
  const asleep = samples.filter((sample) => ASLEEP.includes(sample.value));
  return sleepByWakingDay(
    asleep.map((sample) => periodBetween(sample.startDate, sample.endDate)),
    firstDay,
  );
}

/** HealthKit's statistics count once what both the phone and the watch recorded. */
async function readTotals(
  type: typeof STEPS | typeof ENERGY,
  unit: 'count' | 'kcal',
  firstDay: string,
): Promise<DailyTotals> {
  const { start, end } = readingSpan(firstDay);
  const options = { unit, filter: { date: { startDate: start, endDate: end } } };
  const days = await queryStatisticsCollectionForQuantity(
    type,
    ['cumulativeSum'],
    start,
    { day: 1 },
    options,
  );
  return Object.fromEntries(
    days.flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity ? [[dayAt(startDate), sumQuantity.quantity]] : [],
    ),
  );
}

async function read(firstDay: string): Promise<HealthReading> {
  // A query made before the permission sheet has been answered crashes.
  if ((await getRequestStatusForAuthorization(ACCESS)) !== AuthorizationRequestStatus.unnecessary) {
    return { status: 'denied' };
  }
  const [sleepMin, steps, energyKcal] = await Promise.all([
    readSleep(firstDay),
    readTotals(STEPS, 'count', firstDay),
    readTotals(ENERGY, 'kcal', firstDay),
  ]);
  const days = { sleepMin, steps, energyKcal };
  return measuresWithData(days).includes(true) ? { status: 'read', days } : { status: 'emptyOrDenied' };
}

export const healthStore: HealthStore = {
  isAvailable: isHealthDataAvailableAsync,
  requestAccess: async () => {
    await requestAuthorization(ACCESS);
  },
  read,
  settings: {
    open: openSettings,
    directions: 'In Settings, go to Privacy & Security, then Health, and choose this app.',
  },
};

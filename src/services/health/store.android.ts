import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType as Stage,
  type AggregateResult,
  type RecordResult,
} from 'react-native-health-connect';
import { dayOf } from '@/lib/calendar';
import { readingSpan, sleepByWakingDay, type DailyTotals, type HealthDays } from '@/lib/healthDays';
import { periodBetween, without, type Period } from '@/lib/periods';
import type { HealthReading, HealthStore } from './types';

const RECORD_TYPES = ['SleepSession', 'Steps', 'ActiveCaloriesBurned'] as const;
const ASLEEP: number[] = [Stage.SLEEPING, Stage.LIGHT, Stage.DEEP, Stage.REM];

/** Health Connect is an app up to Android 13, and part of the system from Android 14 (API 34). */
const SETTINGS_ACTION =
  Number(Platform.Version) >= 34
    ? 'android.health.connect.action.HEALTH_HOME_SETTINGS'
    : 'androidx.health.ACTION_HEALTH_CONNECT_SETTINGS';

interface Times {
  startTime: string;
  endTime: string;
}

function between(start: Date, end: Date): Times & { operator: 'between' } {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

function periodOf({ startTime, endTime }: Times): Period {
  return periodBetween(startTime, endTime);
}

/** A session with no sleep stages counts whole, less any time that it marks as awake. */
function timeAsleep(session: RecordResult<'SleepSession'>): Period[] {
  const stages = session.stages?.filter(({ stage }) => stage !== Stage.UNKNOWN) ?? [];
  const asleep = stages.filter(({ stage }) => ASLEEP.includes(stage));
  return asleep.length > 0 ? asleep.map(periodOf) : without(periodOf(session), stages.map(periodOf));
}

async function readSleep(firstDay: string): Promise<DailyTotals> {
  const { sleepStart, end } = readingSpan(firstDay);
  const asleep: Period[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('SleepSession', { timeRangeFilter: between(sleepStart, end), pageToken });
    asleep.push(...page.records.flatMap(timeAsleep));
    // After the last page it is null, or empty on some versions.
    pageToken = page.pageToken;
  } while (pageToken);
  return sleepByWakingDay(asleep, firstDay);
}

/** Health Connect's aggregates count once what several apps recorded. */
async function readTotals<Type extends 'Steps' | 'ActiveCaloriesBurned'>(
  recordType: Type,
  totalOf: (result: AggregateResult<Type>) => number,
  firstDay: string,
): Promise<DailyTotals> {
  const { start, end } = readingSpan(firstDay);
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: between(start, end),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A day with no data reads 0, from no origin. Start times are local.
  const recorded = days.filter(({ result }) => result.dataOrigins.length > 0 || totalOf(result) > 0);
  return Object.fromEntries(recorded.map(({ startTime, result }) => [dayOf(startTime), totalOf(result)]));
}

async function read(firstDay: string): Promise<HealthReading> {
  await initialize();
  const granted = await getGrantedPermissions();
  const [sleep, steps, energy] = RECORD_TYPES.map((type) =>
    granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
  if (!sleep && !steps && !energy) return { status: 'denied' };

  const days: HealthDays = {};
  if (sleep) days.sleepMin = await readSleep(firstDay);
  if (steps) days.steps = await readTotals('Steps', (result) => result.COUNT_TOTAL, firstDay);
  if (energy) {
    days.energyKcal = await readTotals(
      'ActiveCaloriesBurned',
      (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
      firstDay,
    );
  }
  return { status: 'read', days };
}

export const healthStore: HealthStore = {
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
  requestAccess: async () => {
    await initialize();
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
  },
  read,
  settings: {
    // The intent has no receiver where Health Connect is not installed.
    open: () => sendIntent(SETTINGS_ACTION).catch(openSettings),
    directions:
      'Health Connect must be installed and up to date. In it, go to App permissions and choose this app.',
  },
};

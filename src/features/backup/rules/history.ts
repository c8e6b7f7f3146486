import { sum } from 'd3-array';
import type { DrillResult } from '@/db/schema/drillResults';
import type { BodyMeasurement, GameLog, Injury, RehabSession, SleepLog } from '@/db/schema/logs';

/** Columns that mean something on one phone only, or that never vary. */
export const LOCAL_COLUMNS = ['id', 'userId', 'injuryId', 'clipName', 'source'] as const;

export type Portable<Row> = Omit<Row, (typeof LOCAL_COLUMNS)[number]>;
export type InjuryWithSessions = Portable<Injury> & { sessions: Portable<RehabSession>[] };

/** One athlete's results and logs, in the order in which they were saved. */
export interface History {
  results: Portable<DrillResult>[];
  games: Portable<GameLog>[];
  sleep: Portable<SleepLog>[];
  injuries: InjuryWithSessions[];
  body: Portable<BodyMeasurement>[];
}

export const ENTRY_NOUNS = {
  results: ['drill result', 'drill results'],
  games: ['game', 'games'],
  sleep: ['sleep entry', 'sleep entries'],
  injuries: ['injury', 'injuries'],
  sessions: ['rehab session', 'rehab sessions'],
  body: ['body measurement', 'body measurements'],
} as const;

export type EntryCounts = Record<keyof typeof ENTRY_NOUNS, number>;

export function countEntries({ results, games, sleep, injuries, body }: History): EntryCounts {
  return {
    results: results.length,
    games: games.length,
    sleep: sleep.length,
    injuries: injuries.length,
    sessions: sum(injuries, ({ sessions }) => sessions.length),
    body: body.length,
  };
}

export function totalOf(counts: EntryCounts): number {
  return sum(Object.values(counts));
}

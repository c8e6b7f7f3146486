import type { LogKind } from './logKind';
import { BodySummary, GameSummary, InjurySummary, RehabSummary, SleepSummary } from './summaries';
import { bodyQueries } from '../repositories/bodyMeasurements';
import { gameQueries } from '../repositories/gameLogs';
import { injuryQueries } from '../repositories/injuries';
import { rehabQueries } from '../repositories/rehabSessions';
import { sleepQueries } from '../repositories/sleepLogs';
import type { BodyMeasurement, GameLog, Injury, RehabSession, SleepLog } from '@/db/schema/logs';
import type { BodyEntry } from '../rules/body';
import type { GameEntry } from '../rules/game';
import type { InjuryEntry } from '../rules/injury';
import type { RehabEntry } from '../rules/rehab';
import type { SleepEntry } from '../rules/sleep';

export const GAMES: LogKind<GameLog, GameEntry> = {
  key: 'game',
  noun: 'game',
  queries: gameQueries,
  dateOf: ({ date }) => date,
  Summary: GameSummary,
  empty: { title: 'No games yet', help: 'Keep your stat line from each game.' },
};

export const SLEEP: LogKind<SleepLog, SleepEntry> = {
  key: 'sleep',
  noun: 'sleep',
  queries: sleepQueries,
  dateOf: ({ date }) => date,
  Summary: SleepSummary,
  empty: { title: 'No sleep yet', help: 'Log last night, and any naps.' },
};

export const INJURIES: LogKind<Injury, InjuryEntry> = {
  key: 'injury',
  noun: 'injury',
  queries: injuryQueries,
  dateOf: ({ onsetDate }) => onsetDate,
  Summary: InjurySummary,
  empty: { title: 'No injuries', help: 'Follow soreness or an injury from its first day to your return.' },
  alsoDeleted: 'Its rehab sessions are deleted with it.',
};

export const BODY: LogKind<BodyMeasurement, BodyEntry> = {
  key: 'measurement',
  noun: 'measurement',
  queries: bodyQueries,
  dateOf: ({ date }) => date,
  Summary: BodySummary,
  empty: { title: 'No measurements yet', help: 'Log your height and weight over time.' },
};

export function rehabOf(injuryId: number): LogKind<RehabSession, RehabEntry> {
  return {
    key: `rehab of ${injuryId}`,
    noun: 'rehab session',
    queries: rehabQueries(injuryId),
    dateOf: ({ date }) => date,
    Summary: RehabSummary,
    empty: { title: 'No sessions yet', help: 'Log each one, with your pain afterwards.' },
  };
}

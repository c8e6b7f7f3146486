import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GAME_SPORTS, INJURY_SIDES, INJURY_STATUSES, type Nap, type StatLine } from '../../lib/logTerms';
import { users } from './users';

// Dates are YYYY-MM-DD. Each list reads its first page straight from its (user, date) index.

const id = integer('id').primaryKey({ autoIncrement: true });
const userId = text('user_id')
  .notNull()
  .references(() => users.id, { onDelete: 'cascade' });

export const gameLogs = sqliteTable(
  'game_logs',
  {
    id,
    userId,
    date: text('date').notNull(),
    sport: text('sport', { enum: GAME_SPORTS }).notNull(),
    opponent: text('opponent').notNull(),
    minutes: integer('minutes').notNull(),
    stats: text('stats', { mode: 'json' }).$type<StatLine>().notNull(),
    source: text('source', { enum: ['manual'] })
      .notNull()
      .default('manual'),
  },
  (table) => [index('game_logs_by_date').on(table.userId, table.date)],
);

export const sleepLogs = sqliteTable(
  'sleep_logs',
  {
    id,
    userId,
    /** The day of waking. */
    date: text('date').notNull(),
    /** ISO 8601 with its UTC offset, so that a night still reads the same in another time zone. These four are null for naps alone. */
    bedtime: text('bedtime'),
    wakeTime: text('wake_time'),
    durationMin: integer('duration_min'),
    quality: integer('quality'),
    naps: text('naps', { mode: 'json' }).$type<Nap[]>().notNull(),
  },
  (table) => [index('sleep_logs_by_date').on(table.userId, table.date)],
);

export const injuries = sqliteTable(
  'injuries',
  {
    id,
    userId,
    bodyArea: text('body_area').notNull(),
    side: text('side', { enum: INJURY_SIDES }).notNull(),
    description: text('description').notNull(),
    onsetDate: text('onset_date').notNull(),
    painLevel: integer('pain_level').notNull(),
    status: text('status', { enum: INJURY_STATUSES }).notNull(),
    returnedDate: text('returned_date'),
  },
  (table) => [index('injuries_by_onset').on(table.userId, table.onsetDate)],
);

export const rehabSessions = sqliteTable(
  'rehab_sessions',
  {
    id,
    injuryId: integer('injury_id')
      .notNull()
      .references(() => injuries.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    durationMin: integer('duration_min').notNull(),
    notes: text('notes').notNull(),
    painAfter: integer('pain_after').notNull(),
  },
  (table) => [index('rehab_sessions_by_date').on(table.injuryId, table.date)],
);

export const bodyMeasurements = sqliteTable(
  'body_measurements',
  {
    id,
    userId,
    date: text('date').notNull(),
    heightIn: real('height_in').notNull(),
    weightLb: real('weight_lb').notNull(),
  },
  (table) => [index('body_measurements_by_date').on(table.userId, table.date)],
);

/** All that is kept about the health store. A row means that the athlete has pressed Connect. */
export const healthLinks = sqliteTable('health_links', {
  userId: text('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Whether the last attempt to read had access. */
  connected: integer('connected', { mode: 'boolean' }).notNull(),
  lastReadAt: integer('last_read_at', { mode: 'timestamp_ms' }),
});

export type GameLog = typeof gameLogs.$inferSelect;
export type SleepLog = typeof sleepLogs.$inferSelect;
export type Injury = typeof injuries.$inferSelect;
export type RehabSession = typeof rehabSessions.$inferSelect;
export type BodyMeasurement = typeof bodyMeasurements.$inferSelect;
export type HealthLink = typeof healthLinks.$inferSelect;

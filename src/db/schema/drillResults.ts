import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DrillDetails } from '@/analysis/contract';

import { DRILL_CODES } from '../../lib/drills';
import { users } from './users';

/** Null unless the drill is shooting. An index holds it, and serves only queries that spell it the same. */
export const shotsTaken = sql<
  number | null
>`(case drill_code when 'shootaround' then (details ->> 'makes') + (details ->> 'misses') else details ->> 'attempts' end)`;

/** Saved, camera-verified results. An attempt that is analysing, failed or unsaved has no row. */
export const drillResults = sqliteTable(
  'drill_results',
  {
    id: text('id').primaryKey(),
    userId: text('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    drillCode: text('drill_code', { enum: DRILL_CODES }).notNull(),
    recordedAt: integer('recorded_at', { mode: 'timestamp_ms' }).notNull(),
    value: real('value').notNull(),
    confidence: text('confidence', { enum: ['low', 'medium', 'high'] }).notNull(),
    details: text('details', { mode: 'json' }).$type<DrillDetails>().notNull(),
    /** The kept clip's file name. Not a URI, because iOS moves the app's folder on an update. */
    clipName: text('clip_name').unique(),
    source: text('source', { enum: ['verified'] })
      .notNull()
      .default('verified'),
  },
  (table) => [
    index('drill_results_by_drill').on(table.userId, table.drillCode, table.recordedAt, table.value),
    // It holds all that decides a best, so that passing ties and misreadings reads no rows.
    index('drill_results_by_rank').on(
      table.userId,
      table.drillCode,
      table.value,
      shotsTaken,
      sql`recorded_at desc`,
      table.confidence,
    ),
  ],
);

export type DrillResult = typeof drillResults.$inferSelect;
export type NewDrillResult = typeof drillResults.$inferInsert;

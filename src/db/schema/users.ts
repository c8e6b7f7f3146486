import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every other table hangs from this one with ON DELETE CASCADE, so deleting a user leaves nothing. */
export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  authSubject: text('auth_subject').notNull().unique(),
  /** YYYY-MM-DD */
  birthDate: text('birth_date').notNull(),
  /** As it was at sign-up. */
  isMinor: integer('is_minor', { mode: 'boolean' }).notNull(),
  /** As they were at sign-up. A later choice is a setting on this phone. */
  units: text('units', { enum: ['imperial', 'metric'] })
    .notNull()
    .default('imperial'),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});

export const guardianConsents = sqliteTable('guardian_consents', {
  id: text('id').primaryKey(),
  userId: text('user_id')
    .notNull()
    .unique()
    .references(() => users.id, { onDelete: 'cascade' }),
  guardianName: text('guardian_name').notNull(),
  relationship: text('relationship', { enum: ['parent', 'guardian'] }).notNull(),
  contactEmail: text('contact_email'),
  consented: integer('consented', { mode: 'boolean' }).notNull(),
  consentedAt: integer('consented_at', { mode: 'timestamp_ms' }).notNull(),
});

export type User = typeof users.$inferSelect;
export type GuardianConsent = typeof guardianConsents.$inferSelect;

import { boolean, date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { user } from './authTables';
import { instant } from './columns';

export const athletes = pgTable('athletes', {
  id: uuid().primaryKey().defaultRandom(),
  authSubject: text()
    .notNull()
    .unique()
    .references(() => user.id, { onDelete: 'cascade' }),
  birthDate: date().notNull(),
  /** As it was at sign-up. */
  isMinor: boolean().notNull(),
  units: text({ enum: ['imperial', 'metric'] }).notNull(),
  createdAt: instant().notNull().defaultNow(),
});

export const guardianConsents = pgTable('guardian_consents', {
  id: uuid().primaryKey().defaultRandom(),
  athleteId: uuid()
    .notNull()
    .unique()
    .references(() => athletes.id, { onDelete: 'cascade' }),
  guardianName: text().notNull(),
  relationship: text({ enum: ['parent', 'guardian'] }).notNull(),
  contactEmail: text(),
  consentedAt: instant().notNull(),
});

// The tables that better-auth expects. It names the sign-in account `user`, and its password `account`.
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

const row = { id: text().primaryKey(), createdAt: instant().notNull(), updatedAt: instant().notNull() };

export const user = pgTable('auth_user', {
  ...row,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
});

export const session = pgTable(
  'auth_session',
  {
    ...row,
    userId: text()
      .notNull()
      .references(() => user.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    // Always empty: better-auth is never shown a request's headers.
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

export const account = pgTable('auth_password', {
  ...row,
  userId: text()
    .notNull()
    .unique()
    .references(() => user.id, { onDelete: 'cascade' }),
  accountId: text().notNull(),
  providerId: text().notNull(),
  password: text(),
  accessToken: text(),
  refreshToken: text(),
  idToken: text(),
  accessTokenExpiresAt: instant(),
  refreshTokenExpiresAt: instant(),
  scope: text(),
});

/** Authorization codes that have not been exchanged yet. `value` is JSON that names the user. */
export const verification = pgTable(
  'auth_code',
  { ...row, identifier: text().notNull(), value: text().notNull(), expiresAt: instant().notNull() },
  (table) => [index().on(table.identifier)],
);

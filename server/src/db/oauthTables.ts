// The tables that better-auth's OAuth provider expects. Only the client and the access tokens hold rows.
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { session, user } from './authTables';
import { instant } from './columns';

const row = { id: text().primaryKey(), createdAt: instant() };

const grant = {
  ...row,
  clientId: text().notNull(),
  userId: text().references(() => user.id, { onDelete: 'cascade' }),
  referenceId: text(),
  resources: text().array(),
  requestedUserInfoClaims: text().array(),
  scopes: text().array().notNull(),
};

const token = {
  ...grant,
  token: text().notNull(),
  sessionId: text().references(() => session.id, { onDelete: 'cascade' }),
  authorizationCodeId: text(),
  expiresAt: instant().notNull(),
  revoked: instant(),
  confirmation: jsonb(),
};

export const oauthClient = pgTable('oauth_client', {
  ...row,
  updatedAt: instant(),
  clientId: text().notNull().unique(),
  clientSecret: text(),
  clientDiscoveryId: text(),
  disabled: boolean(),
  skipConsent: boolean(),
  enableEndSession: boolean(),
  subjectType: text(),
  scopes: text().array(),
  clientCredentialsScopes: text().array(),
  userId: text(),
  name: text(),
  uri: text(),
  icon: text(),
  contacts: text().array(),
  tos: text(),
  policy: text(),
  softwareId: text(),
  softwareVersion: text(),
  softwareStatement: text(),
  redirectUris: text().array().notNull(),
  postLogoutRedirectUris: text().array(),
  backchannelLogoutUri: text(),
  backchannelLogoutSessionRequired: boolean(),
  tokenEndpointAuthMethod: text(),
  applicationType: text(),
  jwks: text(),
  jwksUri: text(),
  grantTypes: text().array(),
  responseTypes: text().array(),
  requirePKCE: boolean(),
  dpopBoundAccessTokens: boolean(),
  referenceId: text(),
  metadata: jsonb(),
});

export const oauthAccessToken = pgTable(
  'oauth_access_token',
  { ...token, token: text().notNull().unique(), refreshId: text() },
  (table) => [index().on(table.userId), index().on(table.sessionId), index().on(table.authorizationCodeId)],
);

export const oauthRefreshToken = pgTable('oauth_refresh_token', {
  ...token,
  rotatedAt: instant(),
  rotationReplayResponse: text(),
  rotationReplayExpiresAt: instant(),
  authTime: instant(),
});

export const oauthConsent = pgTable('oauth_consent', { ...grant, updatedAt: instant() });

export const oauthResource = pgTable('oauth_resource', {
  ...row,
  updatedAt: instant(),
  identifier: text().notNull().unique(),
  name: text().notNull(),
  accessTokenTtl: integer(),
  refreshTokenTtl: integer(),
  signingAlgorithm: text(),
  signingKeyId: text(),
  allowedScopes: text().array(),
  customClaims: jsonb(),
  dpopBoundAccessTokensRequired: boolean(),
  disabled: boolean(),
  policyVersion: integer(),
  metadata: jsonb(),
});

export const oauthClientResource = pgTable('oauth_client_resource', {
  ...row,
  clientId: text().notNull(),
  resourceId: text().notNull(),
  metadata: jsonb(),
});

export const oauthClientAssertion = pgTable('oauth_client_assertion', {
  id: text().primaryKey(),
  expiresAt: instant().notNull(),
});

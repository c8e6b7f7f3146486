export * from './athleteTables';
export * from './authTables';
export * from './oauthTables';

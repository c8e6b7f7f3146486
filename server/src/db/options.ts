import { packageFile } from '../packageFile';

export const NAMING = { casing: 'snake_case' } as const;
export const MIGRATIONS = { migrationsFolder: packageFile('drizzle') };

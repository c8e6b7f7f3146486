import { eq } from 'drizzle-orm';
import { bodyRule, type BodyEntry } from '../rules/body';
import { bodyMeasurements } from '@/db/schema/logs';
import { entryQueries } from './entryQueries';

export const bodyQueries = entryQueries({
  table: bodyMeasurements,
  date: bodyMeasurements.date,
  ownedBy: (userId) => eq(bodyMeasurements.userId, userId),
  toRow: (entry: BodyEntry, write) => ({ ...bodyRule('imperial', write).parse(entry), userId: write.userId }),
});

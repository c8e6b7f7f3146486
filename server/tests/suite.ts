import { DateTime } from 'luxon';
import { afterAll } from 'vitest';
import { Client } from '../../tests/support/backendClient';
import { everyRow, throwAwayServer } from './throwAway';

export const born = (years: number) => DateTime.utc().minus({ years, days: 7 }).toISODate();
export const consent = (change = {}) => ({
  guardianName: 'Test Guardian',
  relationship: 'parent',
  contactEmail: 'guardian@example.com',
  consentedAt: new Date().toISOString(),
  ...change,
});

/** A server for one test file. */
export async function serverSuite(settings?: Record<string, string>) {
  const server = await throwAwayServer(settings);
  afterAll(server.stop);
  const client = new Client(server.url);

  const athlete = async (age: number, { consented = false } = {}) => {
    const account = await client.signUp();
    await client.call('POST', '/users', account.token, { birthDate: born(age), units: 'imperial' });
    if (consented) await client.call('POST', '/consents', account.token, consent());
    return account;
  };
  return { db: server.db, client, athlete, rows: () => everyRow(server.db) };
}

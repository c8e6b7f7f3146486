import { bornAgo } from '../../tests/support/birthDate';
import { afterAll } from 'vitest';
import { Client } from '../../tests/support/backendClient';
import { everyRow, throwAwayServer } from './throwAway';

const server = await throwAwayServer({ OPERATOR_CONTACT: 'help@example.com' });
afterAll(server.stop);

export const { db } = server;
export const client = new Client(server.url);
export const rows = () => everyRow(db);

export const born = bornAgo;
export const consent = (change = {}) => ({
  guardianName: 'Test Guardian',
  relationship: 'parent',
  contactEmail: 'guardian@example.com',
  consentedAt: new Date().toISOString(),
  ...change,
});

export async function athlete(age: number, { consented = false } = {}) {
  const account = await client.signUp();
  await client.call('POST', '/users', account.token, { birthDate: born(age), units: 'imperial' });
  if (consented) await client.call('POST', '/consents', account.token, consent());
  return account;
}

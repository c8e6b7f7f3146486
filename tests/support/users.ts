import { randomUUID } from 'node:crypto';
import { bornAgo } from './birthDate';
import type { Database } from '@/db/database';
import { guardianConsents, users, type User } from '@/db/schema/users';

async function seedUser(db: Database, age: number, id: string): Promise<User> {
  const user = {
    id,
    authSubject: `subject-${id}`,
    birthDate: bornAgo(age),
    isMinor: age < 18,
    units: 'imperial' as const,
    createdAt: new Date(),
  };
  await db.insert(users).values(user);
  return user;
}

export function seedAdult(db: Database, id: string = randomUUID()): Promise<User> {
  return seedUser(db, 25, id);
}

export async function seedMinor(db: Database, { consented = true } = {}): Promise<User> {
  const user = await seedUser(db, 15, randomUUID());
  if (consented) {
    await db.insert(guardianConsents).values({
      id: randomUUID(),
      userId: user.id,
      guardianName: 'Test Guardian',
      relationship: 'parent',
      consented,
      consentedAt: new Date(),
    });
  }
  return user;
}

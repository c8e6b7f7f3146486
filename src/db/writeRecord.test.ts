import { expect, it, vi } from 'vitest';
import { openTestDatabase } from '../../tests/support/testDatabase';
import { seedAdult, seedMinor } from '../../tests/support/users';
import { guardianConsents } from './schema/users';
import { ConsentRequiredError, writeRecord } from './writeRecord';

it('writes for an adult, and for a minor with consent', async () => {
  const db = await openTestDatabase();
  for (const { id } of [await seedAdult(db), await seedMinor(db)]) {
    expect(await writeRecord(db, id, async () => 'written')).toBe('written');
  }
});

it('writes nothing for a minor whose consent is missing, another’s or false, or for nobody', async () => {
  const db = await openTestDatabase();
  const write = vi.fn();
  const [withConsent, without] = [await seedMinor(db), await seedMinor(db, { consented: false })];
  await expect(writeRecord(db, without.id, write)).rejects.toThrow(ConsentRequiredError);
  await expect(writeRecord(db, 'nobody', write)).rejects.toThrow(ConsentRequiredError);
  await db.update(guardianConsents).set({ consented: false });
  await expect(writeRecord(db, withConsent.id, write)).rejects.toThrow(ConsentRequiredError);
  expect(write).not.toHaveBeenCalled();
});

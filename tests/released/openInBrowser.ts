import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { homeTab } from '../browser/support/account';
import { button } from '../browser/support/app';
import { runSql } from '../browser/support/results';
import { openTestDatabase } from '../support/testDatabase';
import { copyReleasedPhone, databaseIn, RELEASED_PHONE, releasedSettings, tablesIn } from './releasedPhone';

const literal = (value: unknown) =>
  typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);

/** A browser keeps SQLite's file in a form of its own, so the rows are migrated here and then copied in. */
async function migratedRows(): Promise<string[]> {
  const documents = copyReleasedPhone();
  await openTestDatabase(databaseIn(documents));
  const { users, injuries, ...children } = tablesIn(documents);
  rmSync(documents, { recursive: true });
  return Object.entries({ users, injuries, ...children }).flatMap(([table, rows]) =>
    rows.map(
      (row) => `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.values(row).map(literal)})`,
    ),
  );
}

/** Loads the test build with all that the released phone holds, and lands on its athlete's Home. */
export async function openReleasedPhone(page: Page): Promise<void> {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  for (const statement of await migratedRows()) await runSql(page, statement);
  const folder = join(RELEASED_PHONE, 'clips');
  const clips = readdirSync(folder).map((name) => ({ name, bytes: [...readFileSync(join(folder, name))] }));
  const settings = { ...releasedSettings.asyncStorage, ...releasedSettings.secureStore };
  await page.evaluate(
    async (phone) => {
      Object.assign(localStorage, phone.settings);
      let kept = await navigator.storage.getDirectory();
      for (const name of ['clips', 'kept']) kept = await kept.getDirectoryHandle(name, { create: true });
      for (const { name, bytes } of phone.clips) {
        const file = await kept.getFileHandle(name, { create: true });
        await new Blob([new Uint8Array(bytes)]).stream().pipeTo(await file.createWritable());
      }
    },
    { settings, clips },
  );
  await page.reload();
  await expect(homeTab(page)).toBeVisible();
}

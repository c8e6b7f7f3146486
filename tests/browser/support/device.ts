import type { Page } from '@playwright/test';

/** The keys of the settings, the session and the token. */
export function storedSettings(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).sort());
}

/** The bytes of SQLite's files, as text, which shows deleted rows as well as live ones. Leaves the app. */
export async function databaseText(page: Page): Promise<string> {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const text = await page.evaluate(async () => {
    const read = async (handle): Promise<string> => {
      if (handle.kind === 'file') return (await handle.getFile()).text();
      return (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
    };
    return read(await navigator.storage.getDirectory());
  });
  if (!text.includes('guardian_consents')) throw new Error('The database was not found');
  return text;
}

import type { Locator, Page } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { SQLiteAsyncDialect, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { daysAfter, today } from '@/lib/calendar';
import { button, openTab } from './app';
import { runSql } from './results';

export const daysAgo = (days: number) => daysAfter(today(), -days);

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea, select'));

/** The rows of the list on screen. */
export const entries = (page: Page) => page.getByRole('button').filter({ hasText: 'Logged' });

export async function openSegment(page: Page, name: string) {
  await openTab(page, 'Log');
  await page.getByRole('tab', { name }).click();
}

export async function fillForm(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    if (label === 'Quality') await page.getByRole('radio', { name: value }).click();
    else if (['Sport', 'Side', 'Status'].includes(label))
      await field(page, label).selectOption({ label: value });
    else await field(page, label).fill(value);
  }
}

export async function saveForm(page: Page, values: Record<string, string> = {}) {
  await fillForm(page, values);
  await button(page, 'Save').click();
}

export async function addEntry(page: Page, noun: string, values: Record<string, string>) {
  await button(page, `Add ${noun}`).click();
  await saveForm(page, values);
}

/** Logs 7 h 30 min, waking yesterday. No clock changes between these times. */
export async function logLastNight(page: Page) {
  await openSegment(page, 'Sleep');
  await addEntry(page, 'sleep', { Date: daysAgo(1), Bedtime: '04:00', 'Wake time': '11:30', Quality: '4' });
  await entries(page).waitFor();
}

/** The error that sits beside a field. */
export const errorAt = (page: Page, label: string) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('..').getByRole('alert');

export async function swipeLeft(row: Locator, distance = 170) {
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.move(x + width - 30, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 30 - distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** Stores rows for the only user, as if they had been logged earlier. */
export async function seedLog(page: Page, table: SQLiteTable, rows: object[]) {
  const owned = rows.map((row) => ({ ...row, userId: sql`(select id from users)` }));
  const insert = drizzle(async () => ({ rows: [] }))
    .insert(table)
    .values(owned);
  await runSql(page, new SQLiteAsyncDialect().sqlToQuery(insert.getSQL().inlineParams()).sql);
}

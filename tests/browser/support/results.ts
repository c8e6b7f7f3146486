import type { Page } from '@playwright/test';
import type { SampleResult } from '../../support/sampleResults';

export function runSql(page: Page, statement: string): Promise<unknown[][]> {
  return page.evaluate((source) => (globalThis as any).runSql(source), statement);
}

/** Saves results for the only user, as if they had been recorded earlier. */
export async function seedResults(page: Page, results: SampleResult[]): Promise<void> {
  const rows = results.map(
    ({ drillCode, recordedAt, value, confidence, details }) =>
      `(hex(randomblob(16)), (select id from users), '${drillCode}', ${recordedAt.getTime()}, ${value}, '${confidence}', '${JSON.stringify(details)}')`,
  );
  await runSql(
    page,
    `insert into drill_results (id, user_id, drill_code, recorded_at, value, confidence, details) values ${rows}`,
  );
}

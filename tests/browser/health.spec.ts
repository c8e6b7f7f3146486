import { openAsAdult } from './support/account';
import { button, expect, openTab, setStandIn, shown, test } from './support/app';
import { daysAgo, logLastNight } from './support/logs';
import { runSql } from './support/results';

const READING = {
  status: 'read',
  days: {
    sleepMin: { [daysAgo(1)]: 437 },
    steps: { [daysAgo(1)]: 18_437, [daysAgo(2)]: 0 },
    energyKcal: { [daysAgo(1)]: 612.4, [daysAgo(13)]: 305 },
  },
};

const cellsOn = (page, days) =>
  page
    .getByRole('row')
    .nth(days + 1)
    .getByRole('cell');

/** Every row of every table but the link's, and the browser's own storage. */
async function everythingStored(page) {
  const tables = await runSql(
    page,
    "select name from sqlite_master where type = 'table' and name <> 'health_links'",
  );
  return {
    rows: await Promise.all(tables.map(([name]) => runSql(page, `select * from "${name}"`))),
    browser: await page.context().storageState({ indexedDB: true }),
    session: await page.evaluate(() => ({ ...sessionStorage })),
  };
}

test('watch data shows beside logged sleep, and none of it is stored, logged or sent', async ({
  page,
  context,
}) => {
  await openAsAdult(page);
  await setStandIn(page, 'health', READING);
  await logLastNight(page);
  await openTab(page, 'Health');
  await expect(button(page, 'Connect')).toBeVisible();
  expect(await page.evaluate('healthCalls')).toEqual([]);

  const before = await everythingStored(page);
  const emitted = [];
  context.on('request', (request) => emitted.push(request.url()));
  page.on('websocket', (socket) => emitted.push(socket.url()));
  page.on('console', (message) => emitted.push(message.text()));
  await button(page, 'Connect').click();

  await expect(page.getByRole('columnheader')).toHaveText([
    'Day',
    'Logged sleep',
    'Watch sleep',
    'Steps',
    'Active kcal',
  ]);
  await expect(page.getByRole('row')).toHaveCount(15);
  await expect(cellsOn(page, 1)).toHaveText([/\d/, '7h 30m', '7h 17m', '18,437', '612']);
  await expect(cellsOn(page, 2)).toHaveText([/\d/, '–', '–', '0', '–']);
  await expect(cellsOn(page, 13)).toHaveText([/\d/, '–', '–', '–', '305']);

  await openTab(page, 'Home');
  await expect(page.getByText('18,437')).toHaveCount(0);
  expect(await everythingStored(page)).toEqual(before);
  const links = await runSql(page, 'select * from health_links');
  expect(links).toEqual([['user-athlete', 1, expect.closeTo(Date.now(), -6)]]);
  expect(emitted).toEqual([]);
});

test('each visit reads again, so the tab follows what the health store allows', async ({ page }) => {
  const revisit = async (reply) => {
    await openTab(page, 'Home');
    await setStandIn(page, 'health', reply);
    await openTab(page, 'Health');
  };
  await openAsAdult(page);
  await revisit(undefined);
  await expect(shown(page, 'Health data is not available')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(page.getByRole('columnheader')).toHaveText(['Day', 'Logged sleep']);

  await revisit({ status: 'emptyOrDenied' });
  await button(page, 'Connect').click();
  await expect(shown(page, 'No data, or access is off')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open settings' })).toBeVisible();

  await revisit({ status: 'read', days: { steps: READING.days.steps } });
  await expect(page.getByRole('columnheader')).toHaveText(['Day', 'Logged sleep', 'Steps']);
  await expect(page.getByRole('link', { name: 'Open settings' })).toBeVisible();

  await revisit('error');
  await expect(shown(page, 'Health data could not be read')).toBeVisible();
  await setStandIn(page, 'health', READING);
  await button(page, 'Try again').click();
  await expect(page.getByRole('columnheader')).toHaveCount(5);
});

test('logged sleep does not wait for the store, the headings stay in sight, and Disconnect stops the reading', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openAsAdult(page);
  await setStandIn(page, 'health', READING);
  await logLastNight(page);
  await openTab(page, 'Health');
  await button(page, 'Connect').click();
  await page.getByRole('row').last().scrollIntoViewIfNeeded();
  await expect(page.getByRole('columnheader', { name: 'Steps' })).toBeInViewport();
  await expect(shown(page, 'Last 14 days')).not.toBeInViewport();

  await openTab(page, 'Home');
  await setStandIn(page, 'health', 'silent');
  await openTab(page, 'Health');
  await expect(shown(page, 'Checking the health store…')).toBeVisible();
  await expect(cellsOn(page, 1)).toHaveText([/\d/, '7h 30m']);
  await expect(shown(page, 'Health data could not be read')).toBeVisible();

  await button(page, 'Disconnect').click();
  await expect(button(page, 'Connect')).toBeVisible();
  expect(await runSql(page, 'select * from health_links')).toEqual([]);
});

import { bodyMeasurements, gameLogs, injuries, sleepLogs } from '@/db/schema/logs';
import { body, game, injury, sleep } from '../support/logEntries';
import { openAsAdult } from './support/account';
import {
  asksBeforeClosing,
  button,
  dialogButton,
  expect,
  goBack,
  neverIdle,
  openTab,
  shown,
  test,
} from './support/app';
import {
  addEntry,
  daysAgo,
  entries,
  errorAt,
  field,
  fillForm,
  openSegment,
  saveForm,
  seedLog,
  swipeLeft,
} from './support/logs';
import { runSql } from './support/results';

test.beforeEach(({ page }) => openAsAdult(page));

test('a swipe edits or deletes, a tap opens, and deleting asks first', async ({ page }) => {
  await seedLog(page, gameLogs, [game()]);
  await openSegment(page, 'Games');
  await expect(entries(page)).toHaveCount(1);

  await swipeLeft(entries(page));
  await button(page, 'Edit').click();
  await expect(field(page, 'Points')).toHaveValue('14');
  await saveForm(page, { 'Opponent (optional)': `<b>O'Neil</b>`, Points: '1' });
  await expect(entries(page)).toHaveText([/vs <b>O'Neil<\/b>.*1 point · 6 rebounds/]);

  // A swipe too short to open springs back, and the row takes taps again.
  await swipeLeft(entries(page), 20);
  await expect(button(page, 'Edit')).toHaveCount(0);
  await entries(page).click();
  await button(page, 'Delete game').click();
  await dialogButton(page, 'Cancel').click();
  await goBack(page);
  await expect(entries(page)).toHaveCount(1);

  await swipeLeft(entries(page));
  await button(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect(shown(page, 'No games yet')).toBeVisible();
});

test('what was typed survives going back and a failed save, and a double tap saves once', async ({
  page,
}) => {
  await openSegment(page, 'Games');
  await button(page, 'Add game').click();
  expect(await asksBeforeClosing(page)).toBe(false);
  await fillForm(page, { 'Minutes played': '31' });
  await expect.poll(() => asksBeforeClosing(page)).toBe(true);
  await goBack(page);
  await dialogButton(page, 'Keep editing').click();

  await runSql(
    page,
    "create trigger full before insert on game_logs begin select raise(fail, 'disk full'); end",
  );
  await saveForm(page);
  await expect(shown(page, /could not be saved/)).toBeVisible();
  await expect(field(page, 'Minutes played')).toHaveValue('31');

  await runSql(page, 'drop trigger full');
  await button(page, 'Save').dblclick();
  await expect(entries(page)).toHaveText([/31 min/]);

  await entries(page).click();
  await fillForm(page, { 'Minutes played': '5' });
  await goBack(page);
  await dialogButton(page, 'Discard').click();
  await expect(entries(page)).toHaveText([/31 min/]);
});

test('a night across midnight is saved with its naps', async ({ page }) => {
  await openSegment(page, 'Sleep');
  await button(page, 'Add sleep').click();
  await button(page, 'Add nap').click();
  await button(page, 'Add nap').click();
  await saveForm(page, {
    Date: '2024-05-10',
    Bedtime: '11:00',
    'Wake time': '07:00',
    'Nap 2 start': '14:00',
    'Nap 2 minutes': '25',
  });
  await expect(errorAt(page, 'Wake time')).toContainText('at most 16 hours');
  await expect(errorAt(page, 'Quality')).toHaveText('Rate your sleep from 1 to 5');
  await expect(errorAt(page, 'Nap 1 start')).toHaveText('Choose a time');

  await button(page, 'Remove nap 1').click();
  await fillForm(page, { Bedtime: '23:00', Quality: '4' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveForm(page);
  await expect(entries(page)).toHaveText([
    /^8 h.*11:00\sPM to 7:00\sAM · Quality 4\/5 · 1 nap, 25 min.*May 10, 2024/,
  ]);
});

test('metric entry works, and an edit in other units changes no value', async ({ page }) => {
  const useUnits = async (name) => {
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name }).click();
    await openSegment(page, 'Body');
  };
  const stored = () => runSql(page, 'select height_in, weight_lb from body_measurements');
  await useUnits('Metric');
  await addEntry(page, 'measurement', { 'Height (cm)': '1,80', 'Weight (kg)': '72,5' });
  await expect(errorAt(page, 'Height (cm)')).toHaveText('Height must be between 91.5 and 243.8 cm');
  await saveForm(page, { 'Height (cm)': '180' });
  await expect(entries(page)).toHaveText([/180\.0 cm · 72\.5 kg/]);
  const before = await stored();

  await useUnits('Imperial');
  await entries(page).click();
  await expect(field(page, 'Height (in)')).toHaveValue('70.87');
  await saveForm(page, { Date: '2024-05-10' });
  await expect(entries(page)).toHaveText([/70\.9 in · 159\.8 lb.*May 10, 2024/]);
  expect(await stored()).toEqual(before);
});

test('onset and rehab dates stay in order, and deleting an injury returns to the list', async ({ page }) => {
  await seedLog(page, injuries, [injury('2024-05-10')]);
  await openSegment(page, 'Injuries');
  await entries(page).click();
  await addEntry(page, 'rehab session', { Date: '2024-05-09', Minutes: '20', 'Pain after': '2' });
  await expect(errorAt(page, 'Date')).toContainText('cannot be before the onset');
  await saveForm(page, { Date: '2024-05-11' });

  await button(page, 'Edit or change status').click();
  await saveForm(page, { 'Onset date': '2024-05-12' });
  await expect(errorAt(page, 'Onset date')).toContainText('cannot be after the first rehab session');

  await button(page, 'Delete injury').click();
  await dialogButton(page, 'Delete').click();
  await expect(shown(page, 'No injuries')).toBeVisible();
});

test('a long list draws only the rows nearby, scrolls to its oldest, and keeps its place after an edit', async ({
  page,
}) => {
  await neverIdle(page);
  await page.reload();
  await openTab(page, 'Log');
  const games = Array.from({ length: 130 }, (_, days) => ({
    ...game(daysAgo(days)),
    opponent: `Team ${days}`,
  }));
  await seedLog(page, gameLogs, games);
  await openSegment(page, 'Games');
  await expect(entries(page).first()).toContainText('Team 0');

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    await expect(shown(page, 'Basketball vs Team 129')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 90_000 });
  expect(await entries(page).count()).toBeLessThan(80);

  await shown(page, 'Basketball vs Team 128').click();
  await saveForm(page, { 'Opponent (optional)': 'Edited' });
  await expect(shown(page, 'Basketball vs Edited')).toBeInViewport();
  expect(await entries(page).count()).toBeLessThan(80);
});

test('adding sleep for a date that has an entry opens it, and asks before typed times go', async ({
  page,
}) => {
  await seedLog(page, sleepLogs, [{ ...sleep('2024-05-10'), durationMin: 450 }]);
  await openSegment(page, 'Sleep');
  await button(page, 'Add sleep').click();
  await fillForm(page, { Date: '2024-05-10' });
  await expect(field(page, 'Wake time')).toHaveValue('07:45');
  await fillForm(page, { Date: '2024-05-08' });
  await expect(field(page, 'Wake time')).toHaveValue('');

  await fillForm(page, { Bedtime: '23:00', Date: '2024-05-10' });
  await dialogButton(page, 'Keep editing').click();
  await expect(field(page, 'Date')).toHaveValue('2024-05-08');
  await expect(field(page, 'Bedtime')).toHaveValue('23:00');

  await page.getByRole('radio', { name: 'Naps only' }).click();
  await button(page, 'Add nap').click();
  await saveForm(page, { 'Nap 1 start': '14:00', 'Nap 1 minutes': '25' });
  await expect(shown(page, /^Saved for .*May 8, 2024/)).toBeVisible();
  await expect(entries(page)).toHaveText([/^7 h 30 min/, /^1 nap, 25 min/]);
});

test('a change of sport asks before it erases stats, and a weigh-in offers the last height', async ({
  page,
}) => {
  await seedLog(page, gameLogs, [game()]);
  await seedLog(page, bodyMeasurements, [body()]);
  await openSegment(page, 'Games');
  await entries(page).click();
  await saveForm(page, { Sport: 'Football' });
  await expect(shown(page, /no place for 14 points, 6 rebounds/)).toBeVisible();
  await dialogButton(page, 'Erase and save').click();
  await expect(entries(page)).toHaveText([/^Football.*28 min · 1 assist/]);

  await openSegment(page, 'Body');
  await addEntry(page, 'measurement', { Date: '1990-01-01', 'Weight (lb)': '150,35' });
  await expect(errorAt(page, 'Date')).toHaveText('This date is before you were born');
  await saveForm(page, { Date: daysAgo(0) });
  await expect(shown(page, '70.0 in · 150.4 lb')).toBeVisible();
});

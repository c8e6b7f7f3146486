import type { Page } from '@playwright/test';
import { sampleHistory, sampleResult } from '../../support/sampleResults';
import { bornYearsAgo, enterBirthDate, giveConsent } from './account';
import { button, goBack, openTab, setStandIn, shown } from './app';
import { addEntry, daysAgo, entries, logLastNight, openSegment, saveForm } from './logs';
import { openCamera, save, startRecording } from './record';
import { seedResults } from './results';

/** Called on each screen, once the text that names it shows. */
export type Visit = (name: string) => Promise<void>;

export async function tourEveryScreen(page: Page, visit: Visit): Promise<void> {
  const stop = async (name: string, text: string | RegExp) => {
    await shown(page, text).first().waitFor();
    await visit(name);
  };
  for (const leg of [onboarding, progress, recording, logs, settings]) await leg(page, stop);
}

type Stop = (name: string, text: string | RegExp) => Promise<void>;
const open = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function onboarding(page: Page, stop: Stop) {
  await page.goto('/');
  await stop('welcome', 'Sign in');
  await button(page, 'Sign in').click();
  await stop('birthdate', 'Date of birth');
  await enterBirthDate(page, bornYearsAgo(12));
  await stop('under-13', 'Close');
  await button(page, 'Close').click();
  await button(page, 'Sign in').click();
  await enterBirthDate(page, bornYearsAgo(15));
  await stop('consent', 'Relationship');
  await giveConsent(page);
}

async function progress(page: Page, stop: Stop) {
  await stop('home-empty', /^No drills yet/);
  await seedResults(page, [
    ...sampleHistory('vertical_jump', [14.2, 15, 14.8, 16.2, 15.9, 18, 17.4]),
    ...sampleHistory('dash_10m', [2.2, 2.12, 2.15, 2.04]),
    sampleResult('freestyle_dribble'),
  ]);
  await stop('home', 'Vertical jump');
  await open(page, 'Vertical jump');
  await stop('history', 'Personal best');
  await open(page, /^17\.4/);
  await stop('attempt', 'Delete attempt');
  await button(page, 'Delete attempt').click();
  await stop('confirmation', 'Delete this attempt?');
  await button(page, 'Cancel').click();
  await goBack(page);
  await goBack(page);
}

async function recording(page: Page, stop: Stop) {
  const film = async () => {
    await startRecording(page);
    await button(page, 'Stop').click();
  };
  await openTab(page, 'Record');
  await stop('setup', 'Set up');
  await openCamera(page, 'shootaround');
  await stop('camera', /^Add more points/);
  await setStandIn(page, 'analyser', { hold: true });
  await film();
  await stop('analyzing', 'Analyzing');
  const outcome = { status: 'failed', code: 'no_shots', reason: 'No shots detected' };
  await setStandIn(page, 'analyser', { outcome });
  await stop('failed', outcome.reason);
  await button(page, 'Move marks').click();
  await stop('move-marks', 'Measure again');
  await button(page, 'Cancel').click();
  await setStandIn(page, 'analyser', {});
  await button(page, 'Retake').click();
  await film();
  await stop('result', 'Keep clip');
  await save(page, { keep: true });
  await open(page, 'Shootaround');
  await open(page, /^70\.0/);
  await stop('attempt-with-clip', 'Delete clip');
  await goBack(page);
  await goBack(page);
}

async function logs(page: Page, stop: Stop) {
  await openTab(page, 'Log');
  await stop('log-empty', 'Add game');
  for (const [segment, noun] of Object.entries({
    Games: 'game',
    Sleep: 'sleep',
    Injuries: 'injury',
    Body: 'measurement',
  })) {
    await openSegment(page, segment);
    await button(page, `Add ${noun}`).click();
    await shown(page, noun === 'sleep' ? 'What to log' : `New ${noun}`).waitFor();
    // Saving it blank shows the errors too.
    await saveForm(page);
    await stop(`${noun}-form`, noun === 'sleep' ? 'What to log' : `New ${noun}`);
    await goBack(page);
  }
  await logLastNight(page);
  await stop('log', 'Logged');
  await openSegment(page, 'Injuries');
  await addEntry(page, 'injury', { 'Body area': 'Ankle', 'Onset date': daysAgo(5), Pain: '6' });
  await entries(page).click();
  await stop('injury', 'Add rehab session');
  await button(page, 'Add rehab session').click();
  await stop('rehab-form', 'Pain after');
  await goBack(page);
  await goBack(page);

  const yesterday = (value: number) => ({ [daysAgo(1)]: value });
  const days = { sleepMin: yesterday(437), steps: yesterday(18_437), energyKcal: yesterday(612) };
  await setStandIn(page, 'health', { status: 'read', days });
  await openTab(page, 'Health');
  await stop('health-connect', 'Connect');
  await button(page, 'Connect').click();
  await stop('health', /18,437/);
}

async function settings(page: Page, stop: Stop) {
  await openTab(page, 'Settings');
  await stop('settings', 'Units');
  await open(page, 'Parent Info');
  await stop('parent-info', /^What leaves the phone/);
  await setStandIn(page, 'databaseFails', true);
  await page.reload();
  await stop('problem', 'Try again');
}

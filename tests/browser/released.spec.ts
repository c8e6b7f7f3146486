import { openReleasedPhone } from '../released/openInBrowser';
import { expect, openTab, shown, test } from './support/app';
import { keptClipsRow } from './support/record';

test('the screens show what release 0.1.0 stored', async ({ page }) => {
  await openReleasedPhone(page);
  await expect(shown(page, /44\.2/).first()).toBeVisible();
  await openTab(page, 'Log');
  await expect(shown(page, /São João/)).toBeVisible();
  await expect(await keptClipsRow(page)).toContainText('1 clip');
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { describeFindings } from '@/features/progress/rules/describeFindings';
import { shotsOf } from '@/features/progress/rules/score';
import { shootingPercent } from '@/lib/shootingPercent';
import { openFile } from '../../../../tests/support/backupFile';
import { byDepth } from '../../../../tests/support/depth';
import { historyOf } from '../../../../tests/support/histories';
import { historyFromFile, historyToText, MOST_FILE_BYTES, UnusableFile } from './historyFile';

const TEXT = readFileSync('tests/released/backup/version-1.json', 'utf8');
const HISTORY = await openFile(TEXT);

function edited(change: (file) => unknown): string {
  const file = JSON.parse(TEXT);
  change(file);
  return JSON.stringify(file);
}
const resultOf = (file, drill: string) => file.results.find(({ drillCode }) => drillCode === drill);

it.each([
  ['a UTF-8 byte-order mark', `\ufeff${TEXT}`],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['a Windows code page', Buffer.from(historyToText(HISTORY, new Date()), 'latin1')],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['other spacing, unescaped', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  [
    'its keys in another order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(TEXT)).reverse())),
  ],
])('reads a file that was saved again with %s', async (_how, contents) => {
  expect(await openFile(contents)).toEqual(HISTORY);
});

it('calls a file cut short wherever it is cut', async () => {
  for (let length = 1; length < TEXT.trimEnd().length; length += length < 60 ? 1 : 7) {
    await expect(openFile(TEXT.slice(0, length))).rejects.toThrow('cut short');
  }
});

it.each([
  ['', 'is empty'],
  ['date,opponent\n2024-05-10,Eastside', 'not a backup'],
  ['{"format": "other", "version": 1}', 'not a backup'],
  ['null', 'not a backup'],
  [Buffer.from(JSON.stringify(JSON.parse(TEXT)), 'latin1').filter((byte) => byte >= 32), 'Save it as UTF-8'],
  [readFileSync('src/assets/icon.png'), 'not a backup'],
  ['{"format": "athlete-drill-tracking-backup", "version": 2, "history": {}}', 'newer version'],
  [edited((file) => delete file.games), 'In its outline, games'],
  [edited((file) => (file.body[0].heightIn = 20)), 'body measurement 1, heightIn: Height must be between'],
  [edited((file) => (file.games[1].date = '2999-01-01')), /game 2.*future/],
  [edited((file) => (file.games[0] = null)), 'In game 1'],
  [edited((file) => (file.sleep[0].wakeTime = 'soon')), 'sleep entry 1, wakeTime'],
  [edited((file) => (file.sleep[0].bedtime = '2024-05-10')), 'sleep entry 1, bedtime'],
  [edited((file) => (file.body[0].date = '0024-05-10')), 'Check the year'],
  [edited((file) => (file.injuries.find((one) => one.sessions[0]).sessions[0].date = '2020-01-01')), 'onset'],
  [edited((file) => (file.results[2].recordedAt = '2999-01-01T00:00:00Z')), /drill result 3.*future/],
  [edited((file) => (file.results[0].drillCode = 'long_jump')), 'drill result 1, drillCode'],
  [edited((file) => (resultOf(file, 'free_throws').value = 170)), 'value'],
  [edited((file) => (resultOf(file, 'free_throws').details.attempts = 0)), 'do not add up'],
  [edited((file) => (resultOf(file, 'vertical_jump').details.jumps = [null])), 'details jumps 1'],
])('refuses file %# and names the cause', async (contents, cause) => {
  await expect(openFile(contents)).rejects.toThrow(UnusableFile);
  await expect(openFile(contents)).rejects.toThrow(cause);
});

it('neither reads nor writes a file over the limit', async () => {
  const text = vi.fn();
  await expect(historyFromFile({ size: 4e9, text })).rejects.toThrow('at 4.00 GB. A backup is at most 50 MB');
  expect(text).not.toHaveBeenCalled();

  const history = historyOf(10);
  history.games[0].opponent = 'a'.repeat(MOST_FILE_BYTES);
  expect(() => historyToText(history, new Date())).toThrow('over 50 MB');
});

it('takes no clip, id or other drill’s findings from a file', async () => {
  const extras = { id: 'x', userId: 'x', clipName: 'x.mp4', source: 'manual' };
  const text = edited((file) => (Object.assign(resultOf(file, 'dash_10m'), extras).details.jumps = 5));
  expect(await openFile(text)).toEqual(HISTORY);
});

it('restores a result that was recorded while the phone’s date was ahead', async () => {
  const history = historyOf(10);
  history.results[0].recordedAt = new Date('2999-01-01T12:00Z');
  expect(await openFile(historyToText(history, new Date()))).toEqual(history);
});

it('with any one value changed, refuses the file or gives results that can be shown', async () => {
  const pathsIn = (value, path = []) => [
    path,
    ...(value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => (Number(key) > 8 ? [] : pathsIn(value[key], [...path, key])))
      : []),
  ];
  const paths = pathsIn(JSON.parse(TEXT)).slice(1);
  const values = fc.oneof(fc.constantFrom(undefined, null, -1, 0, 1e300, '', [], {}), fc.jsonValue());
  const seen = new Set();
  const property = fc.asyncProperty(fc.constantFrom(...paths), values, async (path, value) => {
    const text = edited(
      (file) => (path.slice(0, -1).reduce((at, key) => at[key], file)[path.at(-1)] = value),
    );
    const opened = await openFile(text).catch((error) => expect(error).toBeInstanceOf(UnusableFile) && null);
    seen.add(Boolean(opened));
    for (const { drillCode, value: measured, details } of opened?.results ?? []) {
      describeFindings(drillCode, measured, details, 'metric');
      const { makes, attempts } = shotsOf(details);
      if (attempts !== null) shootingPercent(makes, attempts);
    }
  });
  await fc.assert(property, { seed: 18, numRuns: byDepth(500, 20_000) });
  expect(seen.size).toBe(2);
});

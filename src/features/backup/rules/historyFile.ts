// The backup file. docs/backup.md describes it, and every version that was released must keep opening.
import { z } from 'zod';
import { dayAt, dayOf, EARLIEST_DAY, today } from '@/lib/calendar';
import { formatBytes } from '@/lib/formatBytes';
import type { PickedFile } from '@/services/backup/types';
import { ENTRY_CHECKS } from './entries';
import { ENTRY_NOUNS, type History } from './history';

const FILE_KIND = 'athlete-drill-tracking-backup';
const NEWEST_VERSION = 1;
/** The file is held in memory several times over while it is read. */
export const MOST_FILE_BYTES = 50_000_000;

/** A byte-order mark, and the zeros that UTF-16 puts between ASCII characters, as UTF-8 reads them. */
const ENCODING_MARKS = /^[\ufeff\ufffd]+|\0/g;

const LISTS = Object.keys(ENTRY_CHECKS) as (keyof History)[];

/** The message names the cause, and is fit to show. */
export class UnusableFile extends Error {}

const kindRule = z.object({ format: z.literal(FILE_KIND) });
const versionRule = z.object({ version: z.int().min(1) });
const list = z.array(z.unknown());
const contentsRule = z.object({
  lastDay: z.iso.date(),
  results: list,
  games: list,
  sleep: list,
  injuries: list,
  body: list,
});

const later = (day: string, other: string): string => (other > day ? other : day);

/** A result's day is taken in UTC, so that it is the same on every phone. */
function daysOf(entry: History[keyof History][number]): string[] {
  if ('recordedAt' in entry) return [dayOf(entry.recordedAt.toISOString())];
  if ('date' in entry) return [entry.date];
  return [entry.onsetDate, entry.returnedDate ?? entry.onsetDate, ...entry.sessions.map(({ date }) => date)];
}

/** Escaped text reads the same whatever encoding an editor saves it in. */
function asAscii(json: string): string {
  return json.replace(/[^ -~\n]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function historyFileName(now: Date): string {
  return `drill-history-${dayAt(now)}.json`;
}

/** JSON with one entry a line. It refuses to make a file that could not be restored for its size. */
export function historyToText(history: History, now: Date): string {
  const lastDay = LISTS.flatMap((name) => history[name].flatMap(daysOf)).reduce(later, dayAt(now));
  const head = { format: FILE_KIND, version: NEWEST_VERSION, exportedAt: now, lastDay };
  const fields = [
    ...Object.entries(head).map(([name, value]) => `"${name}": ${JSON.stringify(value)}`),
    ...LISTS.map((name) => `"${name}": [${history[name].map((entry) => `\n${JSON.stringify(entry)}`)}\n]`),
  ];
  const text = asAscii(`{\n${fields.join(',\n')}\n}\n`);
  if (text.length > MOST_FILE_BYTES) {
    throw new UnusableFile(
      `Your history is over ${formatBytes(MOST_FILE_BYTES)}, the most that a backup holds. Delete some old attempts first.`,
    );
  }
  return text;
}

const damaged = (where: string, problem: string): UnusableFile =>
  new UnusableFile(`This backup is damaged or was edited. In ${where}: ${problem}`);

/** Turns a rule's complaint into a refusal that says where the fault is. */
function checkIn<Checked>(where: string, check: () => Checked): Checked {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    const [{ path, message }] = error.issues;
    const field = path.map((step) => (typeof step === 'number' ? step + 1 : String(step))).join(' ');
    throw damaged(field ? `${where}, ${field}` : where, message);
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new UnusableFile('This file is empty. Copy the backup here again.');
  try {
    return JSON.parse(text);
  } catch {
    const start = text.slice(0, 200).replace(/\s/g, '');
    if (!text.includes(`"${FILE_KIND}"`) && !`{"format":"${FILE_KIND}"`.startsWith(start)) return null;
    throw new UnusableFile('This backup is cut short or damaged. Copy it here again, or export a new one.');
  }
}

function openContents(text: string): z.output<typeof contentsRule> {
  const json = parseJson(text);
  if (!kindRule.safeParse(json).success) throw new UnusableFile('This file is not a backup from this app.');
  if (text.includes('\ufffd')) {
    throw new UnusableFile('This backup was saved in an encoding that spoils its letters. Save it as UTF-8.');
  }
  if (checkIn('its outline', () => versionRule.parse(json)).version > NEWEST_VERSION) {
    throw new UnusableFile('This backup is from a newer version of the app. Update the app to restore it.');
  }
  return checkIn('its outline', () => contentsRule.parse(json));
}

function checkEntry(name: keyof History, entry: unknown, index: number, lastDay: string): unknown {
  const where = `${ENTRY_NOUNS[name][0]} ${index + 1}`;
  const checked = checkIn(where, () => ENTRY_CHECKS[name](entry));
  for (const day of daysOf(checked)) {
    if (day < EARLIEST_DAY) throw damaged(where, 'Check the year');
    if (day > lastDay) throw damaged(where, 'The date cannot be in the future');
  }
  return checked;
}

/** Rejects with an `UnusableFile` unless all of the file can be restored. One that is too large is not read. */
export async function historyFromFile(file: PickedFile): Promise<History> {
  if (file.size > MOST_FILE_BYTES) {
    throw new UnusableFile(
      `This file is too large, at ${formatBytes(file.size)}. A backup is at most ${formatBytes(MOST_FILE_BYTES)}.`,
    );
  }
  const contents = openContents((await file.text()).replace(ENCODING_MARKS, ''));
  // The exporting phone's date may have been ahead of this one's.
  const lastDay = later(contents.lastDay, today());
  const lists = LISTS.map((name) => [
    name,
    contents[name].map((entry, index) => checkEntry(name, entry, index, lastDay)),
  ]);
  return Object.fromEntries(lists);
}

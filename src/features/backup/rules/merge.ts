// What a backup adds to the history that a phone already has. No entry on the phone is replaced or removed.
import { group } from 'd3-array';
import { statusAfterRehabSession } from '@/features/logs/rules/injury';
import { countEntries, totalOf, type EntryCounts, type History, type InjuryWithSessions } from './history';

export interface MergeSummary {
  added: EntryCounts;
  /** Entries of the file that the phone has already. */
  present: number;
  /** Those of them that read differently on the phone. */
  differing: number;
}

/** The sessions that an injury gains, and how it stands with them. */
type LaterRehab = Pick<InjuryWithSessions, 'sessions' | 'status' | 'returnedDate'>;

export interface Merge extends MergeSummary {
  additions: History;
  /** For injuries that the phone has, by their place in its list. */
  laterRehab: Map<number, LaterRehab>;
}

interface Matching<Entry> {
  missing: Entry[];
  /** Each entry that the phone has, with its place in the phone's list. */
  found: Map<Entry, number>;
  differing: number;
}

/** The same text whatever order the keys are in. */
function contentOf(entry: object): string {
  return JSON.stringify(entry, (name, value: unknown) => {
    if (name === 'sessions') return undefined;
    if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
  });
}

/**
 * Rows have no id that holds across phones, so equal entries pair up first, and then those about the same
 * event, which is how an edited entry is recognised. Each pairs once, so twins stay twins.
 */
function match<Entry extends object>(
  inFile: Entry[],
  onPhone: Entry[],
  eventOf: (entry: Entry) => string,
): Matching<Entry> {
  const found = new Map<Entry, number>();
  const pairBy = (keyOf: (entry: Entry) => string): number => {
    const taken = new Set(found.values());
    const free = [...onPhone.keys()].filter((place) => !taken.has(place)).reverse();
    if (free.length === 0) return 0;
    const candidates = group(free, (place) => keyOf(onPhone[place]));
    for (const entry of inFile) {
      const place = found.has(entry) ? undefined : candidates.get(keyOf(entry))?.pop();
      if (place !== undefined) found.set(entry, place);
    }
    return found.size - taken.size;
  };
  pairBy(contentOf);
  const differing = pairBy(eventOf);
  return { missing: inFile.filter((entry) => !found.has(entry)), found, differing };
}

const dateOf = ({ date }: { date: string }): string => date;

/** A session may not follow a return, so one that would brings the file's own status and return date with it. */
function afterSessions(
  sessions: LaterRehab['sessions'],
  onPhone: LaterRehab,
  inFile: LaterRehab,
): LaterRehab {
  const { status, returnedDate } = onPhone;
  const followsReturn = returnedDate !== null && sessions.some(({ date }) => date > returnedDate);
  return followsReturn
    ? { sessions, status: inFile.status, returnedDate: inFile.returnedDate }
    : { sessions, status: statusAfterRehabSession(status), returnedDate };
}

export function mergeHistories(file: History, phone: History): Merge {
  const matched = {
    results: match(file.results, phone.results, (at) => `${at.drillCode} ${at.recordedAt.getTime()}`),
    games: match(file.games, phone.games, (game) => `${game.date} ${game.sport} ${game.opponent}`),
    sleep: match(file.sleep, phone.sleep, dateOf),
    injuries: match(
      file.injuries,
      phone.injuries,
      (hurt) => `${hurt.onsetDate} ${hurt.side} ${hurt.bodyArea}`,
    ),
    body: match(file.body, phone.body, dateOf),
  };
  const additions = {
    results: matched.results.missing,
    games: matched.games.missing,
    sleep: matched.sleep.missing,
    injuries: matched.injuries.missing,
    body: matched.body.missing,
  };
  const added = countEntries(additions);
  let differing = Object.values(matched).reduce((total, list) => total + list.differing, 0);

  const laterRehab: Merge['laterRehab'] = new Map();
  for (const [injury, place] of matched.injuries.found) {
    const sessions = match(injury.sessions, phone.injuries[place].sessions, dateOf);
    if (sessions.missing.length > 0)
      laterRehab.set(place, afterSessions(sessions.missing, phone.injuries[place], injury));
    added.sessions += sessions.missing.length;
    differing += sessions.differing;
  }
  return {
    additions,
    laterRehab,
    added,
    differing,
    present: totalOf(countEntries(file)) - totalOf(added),
  };
}

import fc from 'fast-check';
import type { History } from '@/features/backup/rules/history';
import { daysAfter } from '@/lib/calendar';
import { DRILL_CODES, type DrillCode } from '@/lib/drills';
import { GAME_SPORTS, GAME_STATS, INJURY_SIDES, INJURY_STATUSES } from '@/lib/logTerms';
import { body, game, injury, rehab, sleep } from './logEntries';
import { sampleResult } from './sampleResults';

/** Half of them drill results, and the rest logs of every kind. `entries` is a multiple of 10. */
export function historyOf(entries: number): History {
  const days = Array.from({ length: entries / 10 }, (_, index) => daysAfter('2024-05-10', -index));
  return {
    results: Array.from({ length: entries / 2 }, (_, index) =>
      sampleResult(DRILL_CODES[index % DRILL_CODES.length], index / 5),
    ),
    games: days.map((day) => game(day)),
    sleep: days.map((day) => ({ ...sleep(day), durationMin: 450 })),
    injuries: days.map((day) => ({ ...injury(day), sessions: [rehab(day)] })),
    body: days.map((day) => body(day)),
  };
}

// Few days and few small numbers, so that twins and entries for the same day are common.
// The last was logged while the phone's date was ahead, and the first is before any test athlete's birth.
const anyDay = fc.constantFrom('1950-05-01', '2024-05-02', '2024-05-03', '2124-05-04');
const upTo = (max: number, min = 0): fc.Arbitrary<number> =>
  fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
const anyText = fc
  .oneof(fc.constant(''), fc.string({ unit: 'grapheme', maxLength: 4 }), fc.constant('a"\\\n\u2028\';--'))
  .map((text) => text.trim());
const between = (min: number, max: number): fc.Arbitrary<number> => fc.double({ min, max, noNaN: true });
const some = <Entry>(entry: fc.Arbitrary<Entry>): fc.Arbitrary<Entry[]> =>
  fc
    .array(fc.tuple(entry, fc.boolean()), { maxLength: 4 })
    .map((pairs) => pairs.flatMap(([one, twice]) => (twice ? [one, structuredClone(one)] : [one])));

const point = { x: 0.25, y: 1 / 3 };
const run = { startSec: 1, finishSec: 3.5 };
const shot = { atSec: 2, made: true, unclear: true };
/** Every field that the first release did not record. */
const LATER_FIELDS: Partial<Record<DrillCode, object>> = {
  vertical_jump: { margin: 0.8 },
  dash_10m: { margin: 0.05, runs: [run, run], foundMarks: { markers: [point, point] } },
  shuttle_5105: { margin: 0.1, runs: [{ ...run, turnsSec: [2, 3] }] },
  free_throws: { shots: [shot], foundMarks: { rim: [point, point] } },
  shootaround: {
    lineMarked: true,
    shots: [{ ...shot, three: false, rangeUnknown: true }],
    foundMarks: { rim: [point, point], arc: [point, point, point] },
  },
};

const anyResult = fc
  .tuple(
    fc.constantFrom(...DRILL_CODES),
    upTo(3),
    fc.constantFrom('low' as const, 'medium' as const, 'high' as const),
    fc.boolean(),
  )
  .map(([drill, daysAgo, confidence, isLater]) => {
    const result = sampleResult(drill, daysAgo);
    const later = isLater && { frameSec: 1 / 30, ...LATER_FIELDS[drill] };
    return { ...result, confidence, details: { ...result.details, ...later } };
  });

const anyGame = fc.constantFrom(...GAME_SPORTS).chain((sport) =>
  fc.record({
    date: anyDay,
    sport: fc.constant(sport),
    opponent: anyText,
    minutes: upTo(300),
    stats: fc.dictionary(fc.constantFrom(...GAME_STATS[sport]), upTo(300), { noNullPrototype: true }),
  }),
);

const anySleep = fc
  .tuple(anyDay, fc.constantFrom('Z', '-04:00', '+05:45'), upTo(5, 1), fc.option(upTo(360, 1)))
  .map(([date, zone, quality, napMin]) => ({
    date,
    bedtime: `${daysAfter(date, -1)}T22:30:00${zone}`,
    wakeTime: `${date}T06:45:00${zone}`,
    durationMin: 495,
    quality,
    naps: napMin ? [{ start: `${date}T14:00:00${zone}`, durationMin: napMin }] : [],
  }));

const anyNaps = anyDay.map((date) => ({
  date,
  bedtime: null,
  wakeTime: null,
  durationMin: null,
  quality: null,
  naps: [{ start: `${daysAfter(date, -1)}T15:00:00+01:00`, durationMin: 20 }],
}));

const anyInjury = fc.tuple(anyDay, fc.constantFrom(...INJURY_STATUSES)).chain(([onsetDate, status]) => {
  const sinceOnset = upTo(3).map((days) => daysAfter(onsetDate, days));
  return fc.record({
    bodyArea: fc.constantFrom('Ankle', 'Épaule'),
    side: fc.constantFrom(...INJURY_SIDES),
    description: anyText,
    onsetDate: fc.constant(onsetDate),
    painLevel: upTo(10),
    status: fc.constant(status),
    returnedDate: status === 'returned' ? sinceOnset : fc.constant(null),
    sessions: some(
      fc.record({ date: sinceOnset, durationMin: upTo(600, 1), notes: anyText, painAfter: upTo(10) }),
    ),
  });
});

/** Whatever a release could store, which includes two nights for one date and a session after a return. */
export const anyHistory: fc.Arbitrary<History> = fc.record({
  results: some(anyResult),
  games: some(anyGame),
  sleep: some(fc.oneof(anySleep, anyNaps)),
  injuries: some(anyInjury),
  body: some(fc.record({ date: anyDay, heightIn: between(36, 96), weightLb: between(60, 400) })),
});

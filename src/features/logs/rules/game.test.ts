import { afterEach, expect, test, vi } from 'vitest';
import { game, problems } from '../../../../tests/support/logEntries';
import { inZone } from '../../../../tests/support/timeZone';
import { describeStats, gameRule, gameValues, readGame, statsErased } from './game';

afterEach(() => vi.useRealTimers());

const typed = (change, stats = {}) => {
  const values = gameValues(game());
  return gameRule().safeParse(readGame({ ...values, ...change, stats: { ...values.stats, ...stats } }));
};

test('only the chosen sport’s stats are kept, and a blank is not a zero', () => {
  const { data } = typed(
    { sport: 'football', opponent: ' Rovers ' },
    { goals: ' 2 ', saves: '0', shots: ' ', steals: 'x' },
  );
  expect(data).toMatchObject({ opponent: 'Rovers' });
  expect(data.stats).toEqual({ goals: 2, assists: 1, saves: 0 });
});

test('each bad field gets its own message', () => {
  expect(
    problems(typed({ date: '', minutes: '', opponent: 'x'.repeat(81) }, { points: '2.5', blocks: '-1' })),
  ).toEqual({
    date: 'Choose a date',
    opponent: 'Use 80 characters or fewer',
    minutes: 'Enter a whole number from 0 to 300',
    'stats.points': 'Enter a whole number from 0 to 300',
    'stats.blocks': 'Enter a whole number from 0 to 300',
  });
});

test('a day that does not exist, or a two-digit year, is refused', () => {
  expect(problems(typed({ date: '2023-02-29' }))).toEqual({ date: 'Choose a date' });
  expect(problems(typed({ date: '0024-05-10' }))).toEqual({ date: 'Check the year' });
});

test('the future starts at local midnight', () => {
  vi.setSystemTime('2024-05-10T23:30:00Z');
  expect(inZone('Asia/Tokyo', () => problems(typed({ date: '2024-05-11' })))).toEqual({});
  expect(inZone('America/Chicago', () => problems(typed({ date: '2024-05-11' })))).toEqual({
    date: 'The date cannot be in the future',
  });
});

test('a change of sport names the saved stats that it would erase', () => {
  const erased = (sport) => describeStats('basketball', statsErased(typed({ sport }).data, game()));
  expect(erased('football')).toEqual(['14 points', '6 rebounds']);
  expect(erased('basketball')).toEqual([]);
});

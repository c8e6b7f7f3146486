import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { problems } from '../../../../tests/support/logEntries';
import { inZone } from '../../../../tests/support/timeZone';
import { sleepRule } from './sleep';
import { readSleep, sleepValues } from './sleepValues';

afterEach(() => vi.useRealTimers());

const typed = (date, bedtime, wakeTime, naps = []) =>
  sleepRule().safeParse(readSleep({ date, night: 'logged', bedtime, wakeTime, quality: '3', naps }));

/** Days on which the clocks changed, by an hour or half of one, at night or at midnight. */
const CLOCK_CHANGES = [
  ['America/New_York', '2024-03-10'],
  ['America/New_York', '2024-11-03'],
  ['Europe/London', '2024-03-31'],
  ['Europe/London', '2024-10-27'],
  ['Australia/Lord_Howe', '2024-04-07'],
  ['Australia/Lord_Howe', '2024-10-06'],
  ['America/Santiago', '2024-04-07'],
  ['America/Santiago', '2024-09-08'],
  ['Asia/Kathmandu', '2024-01-01'],
];

const WALL_CLOCKS = new Map(
  CLOCK_CHANGES.map(([timeZone]) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);
/** "2024-03-10 07:00". */
const wallClock = (time, zone) => WALL_CLOCKS.get(zone).format(time);
const happensTwice = (time, zone) =>
  [-60, -30, 30, 60].some((shift) => wallClock(addMinutes(time, shift), zone) === wallClock(time, zone));

/** A real night near a clock change, as two instants. A repeated clock time could mean either, so those are left out. */
const anyNight = (minutes) =>
  fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -240, max: 1200 }), minutes)
    .map(([[zone, day], wakeMin, minutes]) => {
      const wake = addMinutes(
        inZone(zone, () => new Date(`${day}T00:00`)),
        wakeMin,
      );
      return { zone, wake, bed: addMinutes(wake, -minutes), minutes };
    })
    .filter(({ zone, bed, wake }) => !happensTwice(bed, zone) && !happensTwice(wake, zone));
function logNight({ zone, bed, wake }) {
  const [[, bedtime], [date, wakeTime]] = [bed, wake].map((time) => wallClock(time, zone).split(' '));
  return inZone(zone, () => typed(date, bedtime, wakeTime));
}

test.each([
  ['2024-03-09', 480],
  ['2024-03-10', 420],
  ['2024-11-03', 540],
])('23:00 to 07:00 in New York, waking on %s, is %i minutes', (date, minutes) => {
  expect(inZone('America/New_York', () => typed(date, '23:00', '07:00').data.durationMin)).toBe(minutes);
});

test('the clock times of any real night give back its instants and length', () => {
  fc.assert(
    fc.property(anyNight(fc.integer({ min: 1, max: 960 })), (night) => {
      const { data } = logNight(night);
      expect(Date.parse(data.bedtime)).toBe(night.bed.getTime());
      expect(Date.parse(data.wakeTime)).toBe(night.wake.getTime());
      expect(data).toMatchObject({
        date: wallClock(night.wake, night.zone).slice(0, 10),
        durationMin: night.minutes,
      });
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('more than 16 real hours is refused', () => {
  fc.assert(
    fc.property(anyNight(fc.integer({ min: 961, max: 1300 })), (night) => {
      expect(problems(logNight(night)).wakeTime).toMatch('at most 16 hours');
    }),
    { seed: 5 },
  );
});

test('editing the quality in another time zone moves no time', () => {
  fc.assert(
    fc.property(
      anyNight(fc.integer({ min: 1, max: 960 })),
      fc.constantFrom(...CLOCK_CHANGES),
      (night, [zone]) => {
        const before = logNight(night).data;
        const after = inZone(zone, () =>
          sleepRule({ before }).parse(readSleep({ ...sleepValues(before), quality: '5' }, before)),
        );
        expect(after).toEqual({ ...before, quality: 5 });
      },
    ),
    { seed: 6 },
  );
});

test('a time that happens twice is read as the first', () => {
  expect(inZone('America/New_York', () => typed('2024-11-03', '01:30', '07:00').data.bedtime)).toBe(
    '2024-11-03T01:30:00-04:00',
  );
});

test('equal, missing and future times are named at their fields', () => {
  vi.setSystemTime('2024-05-10T06:00:00Z');
  inZone('UTC', () => {
    expect(problems(typed('2024-05-09', '07:00', '07:00'))).toEqual({
      wakeTime: 'Wake time must be after bedtime',
    });
    expect(problems(typed('2024-05-09', '', ''))).toEqual({
      bedtime: 'Choose a time',
      wakeTime: 'Choose a time',
    });
    expect(problems(typed('', '23:00', '07:00'))).toEqual({ date: 'Choose a date' });
    expect(problems(typed('2024-05-10', '23:00', '07:00'))).toEqual({
      wakeTime: 'This time is still in the future',
    });
    expect(problems(typed('2024-05-11', '23:00', '07:00'))).toEqual({
      date: 'The date cannot be in the future',
    });
  });
});

test('naps need a start and a length, and may touch other sleep but not overlap it', () => {
  const naps = [
    { start: '06:30', durationMin: '20' },
    { start: '14:00', durationMin: '30' },
    { start: '14:30', durationMin: '30' },
    { start: '14:59', durationMin: '10' },
    { start: '', durationMin: '' },
    { start: '18:00', durationMin: '9'.repeat(400) },
  ];
  expect(problems(typed('2024-05-10', '23:00', '07:00', naps))).toEqual({
    'naps.0.start': 'This nap overlaps the night or another nap',
    'naps.3.start': 'This nap overlaps the night or another nap',
    'naps.4.start': 'Choose a time',
    'naps.4.durationMin': 'Enter a whole number from 1 to 360',
    'naps.5.durationMin': 'Enter a whole number from 1 to 360',
  });
});

test('a nap needs no night, but an entry needs one or the other', () => {
  const napsOnly = (naps) =>
    sleepRule().safeParse(readSleep({ ...sleepValues(undefined, '2024-05-10'), night: 'none', naps }));
  const { data } = inZone('UTC', () => napsOnly([{ day: 'same', start: '14:00', durationMin: '25' }]));
  expect(data).toEqual({
    date: '2024-05-10',
    bedtime: null,
    wakeTime: null,
    durationMin: null,
    quality: null,
    naps: [{ start: '2024-05-10T14:00:00Z', durationMin: 25 }],
  });
  expect(sleepRule().parse(readSleep(sleepValues(data), data))).toEqual(data);
  expect(problems(napsOnly([]))).toEqual({ night: 'Add a nap, or log the night' });
});

test('yesterday’s nap is logged with last night, and no nap ends in the future', () => {
  vi.setSystemTime('2024-05-10T09:00:00Z');
  const withNap = (day, start, durationMin = '30') =>
    inZone('UTC', () => typed('2024-05-10', '23:00', '07:00', [{ day, start, durationMin }]));
  expect(problems(withNap('same', '14:00'))).toEqual({
    'naps.0.start': expect.stringContaining('“Day before”'),
  });
  expect(withNap('before', '14:00').data.naps).toEqual([{ start: '2024-05-09T14:00:00Z', durationMin: 30 }]);
  expect(problems(withNap('before', '22:45'))).toEqual({
    'naps.0.start': 'This nap overlaps the night or another nap',
  });
  expect(problems(withNap('same', '08:30'))).toEqual({});
  expect(problems(withNap('same', '08:30', '31'))).toEqual({
    'naps.0.durationMin': 'This nap would end in the future',
  });
});

test('after a flight west, a night dated tomorrow is edited in the zone that it was slept in', () => {
  vi.setSystemTime('2024-05-10T02:00:00Z');
  const before = inZone('Asia/Tokyo', () => typed('2024-05-10', '23:00', '07:00').data);
  const change = { wakeTime: '07:30', naps: [{ day: 'same', start: '09:00', durationMin: '20' }] };
  expect(
    inZone('Pacific/Honolulu', () =>
      sleepRule({ before }).parse(readSleep({ ...sleepValues(before), ...change }, before)),
    ),
  ).toEqual({
    ...before,
    wakeTime: '2024-05-10T07:30:00+09:00',
    durationMin: 510,
    naps: [{ start: '2024-05-10T09:00:00+09:00', durationMin: 20 }],
  });
});

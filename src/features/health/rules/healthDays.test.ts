import fc from 'fast-check';
import { periodBetween } from '@/lib/periods';
import { afterEach, expect, test, vi } from 'vitest';
import { sleep } from '../../../../tests/support/logEntries';
import { inZone } from '../../../../tests/support/timeZone';
import { firstShownDay, readingSpan, shownDays, sleepByWakingDay } from '@/lib/healthDays';
import { loggedSleepByDay } from './loggedSleep';

afterEach(() => vi.useRealTimers());

const asleep = (...spans) => spans.map((span) => periodBetween(...span.split('/')));

test('the tab shows 14 local days, and reads between local midnights across a clock change', () => {
  vi.setSystemTime('2024-03-15T02:00:00Z');
  inZone('America/New_York', () => {
    expect(new Set(shownDays()).size).toBe(14);
    expect([shownDays()[0], firstShownDay()]).toEqual(['2024-03-14', '2024-03-01']);
    expect(readingSpan('2024-03-01')).toEqual({
      sleepStart: new Date('2024-02-29T05:00:00Z'),
      start: new Date('2024-03-01T05:00:00Z'),
      end: new Date('2024-03-15T04:00:00Z'),
    });
  });
});

test('a night broken before midnight counts whole on the day of waking, and a nap on its own day', () => {
  const stretches = asleep(
    '2024-05-08T23:00/2024-05-09T06:00',
    '2024-05-09T15:00/2024-05-09T15:30',
    '2024-05-09T22:00/2024-05-09T23:30',
    '2024-05-09T23:50/2024-05-10T06:50',
  );
  expect(sleepByWakingDay(stretches, '2024-05-09')).toEqual({ '2024-05-09': 450, '2024-05-10': 510 });
  expect(sleepByWakingDay(stretches, '2024-05-10')).toEqual({ '2024-05-10': 510 });
});

test('however sources overlap or are ordered, each minute asleep counts once', () => {
  const origin = Date.parse('2024-05-09T00:00');
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4000), fc.nat(500))), (spans) => {
      const minutes = new Set(
        spans.flatMap(([start, length]) => Array.from({ length }, (_, i) => start + i)),
      );
      const stretches = spans.map(([start, length]) => ({
        start: origin + start * 60_000,
        end: origin + (start + length) * 60_000,
      }));
      const totals = Object.values(sleepByWakingDay(stretches, '2024-05-09'));
      expect(totals.reduce((sum, total) => sum + total, 0)).toBe(minutes.size);
      expect(totals).not.toContain(0);
    }),
    { seed: 7 },
  );
});

test('logged sleep adds naps, and counts a night logged twice once', () => {
  const napped = { ...sleep(), naps: [{ start: '2024-05-10T14:00:00Z', durationMin: 25 }] };
  expect(loggedSleepByDay([sleep(), napped, sleep('2024-05-08')])).toEqual({
    '2024-05-10': 475,
    '2024-05-08': 450,
  });
});

test('of two overlapping nights only the later entry counts, and a nap counts on its own day', () => {
  const corrected = { ...sleep(), bedtime: '2024-05-10T02:00:00Z', wakeTime: '2024-05-10T09:00:00Z' };
  const napped = {
    ...sleep('2024-05-12'),
    bedtime: null,
    wakeTime: null,
    naps: [{ start: '2024-05-11T14:00:00Z', durationMin: 25 }],
  };
  expect(loggedSleepByDay([napped, corrected, sleep()])).toEqual({ '2024-05-10': 420, '2024-05-11': 25 });
});

import { expect, test } from 'vitest';
import { describeByDate } from './wording';

test('two accounts that were made on one day read differently', () => {
  const [first, second] = [10, 15].map((minute) => describeByDate(new Date(2026, 4, 10, 18, minute)));
  expect(first).not.toBe(second);
});

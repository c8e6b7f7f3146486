import { expect, test } from 'vitest';
import { formatBytes } from './formatBytes';

test.each([
  [0, '0 MB'],
  [12, '1 KB'],
  [999_499, '999 KB'],
  [999_500, '1 MB'],
  [9_440_000, '9.4 MB'],
  [200e6, '200 MB'],
  [999_950_000, '1.00 GB'],
])('%i bytes read "%s"', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

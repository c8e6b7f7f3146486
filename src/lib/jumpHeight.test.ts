import { expect, test } from 'vitest';
import { jumpHeightIn } from './jumpHeight';

test.each([
  [0, 0],
  [0.4, 7.7],
  [0.5, 12.1],
  [0.6, 17.4],
  [0.75, 27.1],
  [1, 48.3],
])('%f s in the air is %f in', (flightSec, inches) => {
  expect(jumpHeightIn(flightSec)).toBe(inches);
});

import { expect, it } from 'vitest';
import { Possession } from './possession';

/** `a` is a sighting nearer the athlete, and `n` one nearer a neighbour. */
it.each([
  ['a neighbour who had it from the start', 'nn', 1],
  ['one stray flight', 'aaaannnaa', -1],
  ['a ball that strays now and then', 'anananan', -1],
  ['a neighbour who takes over, however long the athlete had it', 'aaaaaaaannnn', 11],
])('%s: %s changes hands at sighting %i', (_, sightings, at) => {
  const possession = new Possession();
  expect([...sightings].findIndex((one) => possession.changesHands(one === 'n'))).toBe(at);
});

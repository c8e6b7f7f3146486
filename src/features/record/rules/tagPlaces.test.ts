import { expect, test } from 'vitest';
import { tagPlaces } from './tagPlaces';

const size = { width: 360, height: 202 };
const rim = [
  { x: 198, y: 101 },
  { x: 223, y: 101 },
];

test('the tags of a rim lean apart, and hang below it near the top', () => {
  const high = rim.map(({ x }) => ({ x, y: 50 }));
  expect(tagPlaces('free_throws', high, size)).toEqual([
    { x: 171, y: 92 },
    { x: 250, y: 92 },
  ]);
});

test('a tag takes another stalk only when it would hide an earlier one', () => {
  const line = [
    { x: 72, y: 110 },
    { x: 180, y: 110 },
  ];
  expect(tagPlaces('shootaround', [...rim, ...line], size).slice(2)).toEqual([
    { x: 72, y: 68 },
    { x: 180, y: 91 },
  ]);
});

import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { RANGE_BYTES } from '../protocol';
import { inBlocks } from './blockCache';

const file = Buffer.alloc(8.5 * RANGE_BYTES).map((_, i) => i % 251);

/** Every third answer is late, so that answers come out of order. */
function counted() {
  const asked: number[] = [];
  async function read(start: number, end: number) {
    if (asked.push(end - start) % 3 === 0) await setTimeout(2);
    return file.subarray(start, end);
  }
  return { asked, source: inBlocks({ size: file.length, read }) };
}

it('gives exactly the bytes asked for, in any order', async () => {
  const { source } = counted();
  const place = fc.oneof(
    fc.nat(file.length),
    fc.nat(8).map((block) => block * RANGE_BYTES),
  );
  await fc.assert(
    fc.asyncProperty(place, place, async (a, b) => {
      const [start, end] = [Math.min(a, b), Math.max(a, b)];
      expect(Buffer.compare(await source.read(start, end), file.subarray(start, end))).toBe(0);
    }),
    { seed: 1 },
  );
});

it('asks once for each MiB that it streams, and forgets old ones', async () => {
  const { asked, source } = counted();
  for (let at = 0; at < file.length; at += 30_000) await source.read(at, Math.min(file.length, at + 30_000));
  expect(asked).toEqual([...Array(8).fill(RANGE_BYTES), RANGE_BYTES / 2]);
  await source.read(0, 1);
  expect(asked).toHaveLength(12);
});

it('reads two blocks ahead without waiting for them', async () => {
  const starts = [];
  const read = (start, end) =>
    starts.push(start / RANGE_BYTES) > 1
      ? new Promise<never>(() => {})
      : Promise.resolve(file.subarray(start, end));
  await inBlocks({ size: file.length, read }).read(0, 100);
  expect(starts).toEqual([0, 1, 2]);
});

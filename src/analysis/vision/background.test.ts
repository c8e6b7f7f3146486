import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { backgroundOf, BackgroundStream, foregroundOf } from './background';
import { gridOver } from './view';

const GRID = gridOver({ x: 0, y: 0, width: 8, height: 1 }, 1);
const row = (level) => new Uint8Array(8).fill(level);
const wall = (changes = {}) => ({ ...GRID, y: row(100), u: row(128), v: row(128), ...changes });
const withThingAt = (cell, level = 200) => wall({ y: row(100).with(cell, level) });
const movedCells = (view, background) =>
  [...foregroundOf(view, background).data].flatMap((weight, cell) => (weight > 0 ? [cell] : []));

describe('backgroundOf', () => {
  it('keeps no trace of whatever is in fewer than half of the samples', () => {
    const passers = fc.array(fc.integer({ min: 110, max: 255 }), { maxLength: 3 });
    fc.assert(
      fc.property(passers, (levels) => {
        const samples = [wall(), wall(), ...levels.map((level) => withThingAt(3, level)), wall(), wall()];
        expect(backgroundOf(samples)).toEqual(backgroundOf([wall()]));
      }),
      { seed: 1 },
    );
  });

  it('tolerates more change in a cell that is never still', () => {
    const background = backgroundOf([80, 100, 120, 90, 110].map((level) => withThingAt(2, level)));
    expect(movedCells(withThingAt(2, 125), background)).toEqual([]);
    expect(movedCells(withThingAt(6, 125), background)).toEqual([6]);
  });
});

describe('foregroundOf', () => {
  it('sees a thing that differs in colour alone', () => {
    const { data, share } = foregroundOf(wall({ v: row(128).with(5, 150) }), backgroundOf([wall()]));
    expect([...data]).toEqual([0, 0, 0, 0, 0, 255, 0, 0]);
    expect(share).toBe(1 / 8);
  });
});

describe('BackgroundStream', () => {
  function streamed(frames, sampling, viewAt) {
    const stream = new BackgroundStream(sampling);
    const seen = [];
    const read = (due) => seen.push(...due.map(({ view, background }) => movedCells(view, background)));
    for (let i = 0; i < frames; i++) {
      read(stream.add(i / 10, (spare) => Object.assign(spare ?? {}, viewAt(i))));
    }
    read(stream.finish());
    return seen;
  }

  it.each([6, 60])('gives out each of %i views once, in order', (frames) => {
    const seen = streamed(frames, { everySec: 0.3, before: 2, after: 2 }, (i) => withThingAt(i % 8));
    expect(seen).toEqual(Array.from({ length: frames }, (_, i) => [i % 8]));
  });

  it('by looking ahead, sees the end of a long wait and leaves no ghost after it', () => {
    const seen = streamed(100, { everySec: 0.5, before: 0, after: 6 }, (i) =>
      i < 50 ? withThingAt(1) : wall(),
    );
    expect(seen.slice(40, 50)).toEqual(Array(10).fill([1]));
    expect(seen.slice(50).flat()).toEqual([]);
  });
});

import { range } from 'd3-array';
import { scratch } from '../frames/memory';
import type { Plane } from '../frames/types';
import type { View } from './view';

/** What a view shows when nothing is passing through it. */
export interface Background extends View {
  /** For each cell, the change that noise, swaying leaves or a trembling edge can explain. */
  tolerance: Uint8Array;
  /** What a level of colour counts for, beside one of brightness. */
  colourWeight: number;
}

/** How surely each cell shows something else: 0 up to its tolerance, and 255 from twice that. */
export interface Foreground extends Plane {
  /** Each cell's difference in brightness and colour, in levels. */
  change: Uint8Array;
  /** The share of the view that is more likely foreground than not. */
  share: number;
}

/** Colour differences are smaller than brightness ones, and shadows do not cause them. At dusk they are mostly noise, so they count for less once that passes so many levels. */
const COLOUR = { weight: 2, mostGrain: 20 };
/** What a codec adds to a still picture, as a share of the view's brightest level, and at the least. */
const NOISE = { share: 0.045, levels: 5 };
/** A cell must change by this many times the spread of its usual levels. */
const RESTLESS_MARGIN = 2;
/** The share of a cell by which an edge may slip in a steadied view. */
const EDGE_SLIP = 0.2;
/** A cell whose samples all lie within this many levels never changed, and needs no sorting. */
const UNCHANGED_LEVELS = 3;

/** Without branches, which noise would make unpredictable. */
const lesser = (a: number, b: number): number => b + ((a - b) & ((a - b) >> 31));
const greater = (a: number, b: number): number => a - ((a - b) & ((a - b) >> 31));
const gap = (a: number, b: number): number => ((a - b) ^ ((a - b) >> 31)) - ((a - b) >> 31);

const spreadScratch = scratch(Int32Array);
const colourSpreadScratch = scratch(Int32Array);

/** The middle of each cell's tightest majority of samples. That majority's range is added to `spreads`. */
function usualLevels(planes: Uint8Array[], spreads: Int32Array): Uint8Array {
  const levels = new Uint8Array(spreads.length);
  const sorted = new Int32Array(planes.length);
  const half = planes.length >> 1;
  for (let cell = 0; cell < levels.length; cell++) {
    let lowest = 255;
    let highest = 0;
    for (let i = 0; i < planes.length; i++) {
      lowest = lesser(lowest, planes[i][cell]);
      highest = greater(highest, planes[i][cell]);
    }
    if (highest - lowest <= UNCHANGED_LEVELS) {
      levels[cell] = (lowest + highest + 1) >> 1;
      continue;
    }
    for (let count = 0; count < planes.length; count++) {
      let level = planes[count][cell];
      for (let at = 0; at < count; at++) {
        const there = sorted[at];
        sorted[at] = lesser(there, level);
        level = greater(there, level);
      }
      sorted[count] = level;
    }
    let low = 0;
    for (let at = 1; at + half < planes.length; at++) {
      if (sorted[at + half] - sorted[at] < sorted[low + half] - sorted[low]) low = at;
    }
    levels[cell] = sorted[low + (half >> 1)];
    spreads[cell] += sorted[low + half] - sorted[low];
  }
  return levels;
}

/** The median spread, which is the sensor's noise: most of a view is still. */
function grainOf(spreads: Int32Array): number {
  const counts = new Int32Array(256);
  for (let cell = 0; cell < spreads.length; cell++) counts[lesser(255, spreads[cell])]++;
  let grain = 0;
  for (let stiller = counts[0]; stiller < spreads.length / 2;) stiller += counts[++grain];
  return grain;
}

/** From views of one grid. Whatever is in fewer than half of them leaves no trace. */
export function backgroundOf(samples: readonly View[]): Background {
  const [{ width, height, step, box }] = samples;
  const [spreads, colourSpreads] = [spreadScratch(width * height), colourSpreadScratch(width * height)];
  const [y, u, v] = (['y', 'u', 'v'] as const).map((channel) =>
    usualLevels(
      samples.map((view) => view[channel]),
      channel === 'y' ? spreads : colourSpreads,
    ),
  );
  const colourWeight = Math.min(COLOUR.weight, COLOUR.mostGrain / grainOf(colourSpreads));
  for (let cell = 0; cell < y.length; cell++) spreads[cell] += colourWeight * colourSpreads[cell];
  let brightest = 0;
  for (let cell = 0; cell < y.length; cell++) brightest = greater(brightest, y[cell]);
  const noise = Math.max(NOISE.levels, NOISE.share * brightest);
  // A few samples can agree by luck, so no cell is taken to be stiller than the grain.
  const grain = grainOf(spreads);
  const tolerance = new Uint8Array(y.length);
  for (let cell = 0, last = y.length - 1; cell <= last; cell++) {
    const across = gap(y[greater(cell - 1, 0)], y[lesser(cell + 1, last)]);
    const down = gap(y[cell < width ? cell : cell - width], y[cell + width > last ? cell : cell + width]);
    const slip = (EDGE_SLIP * (across + down)) / 2;
    tolerance[cell] = Math.min(255, noise + RESTLESS_MARGIN * greater(spreads[cell], grain) + slip);
  }
  return { width, height, step, box, y, u, v, tolerance, colourWeight };
}

const weightScratch = scratch(Uint8Array);
const changeScratch = scratch(Uint8Array);

/** Foregrounds share memory, so making one ends the last. */
export function foregroundOf({ width, height, y, u, v }: View, background: Background): Foreground {
  const { y: usualY, u: usualU, v: usualV, tolerance } = background;
  const [data, change] = [weightScratch(y.length), changeScratch(y.length)];
  const sixteenths = Math.round(16 * background.colourWeight);
  let sure = 0;
  for (let cell = 0; cell < y.length; cell++) {
    const colour = gap(u[cell], usualU[cell]) + gap(v[cell], usualV[cell]);
    const levels = lesser(255, gap(y[cell], usualY[cell]) + (Math.imul(sixteenths, colour) >> 4));
    change[cell] = levels;
    if (levels <= tolerance[cell]) continue;
    data[cell] = Math.min(255, (255 * (levels - tolerance[cell])) / tolerance[cell]);
    sure += data[cell] >> 7;
  }
  return { width, height, data, change, share: sure / y.length };
}

/** A frame's background comes from the sample nearest to it, and so many before and after that one. */
export interface Sampling {
  everySec: number;
  before: number;
  after: number;
}

interface Waiting {
  timeSec: number;
  view: View;
}

/** Its view is valid until the next `add`. */
export interface Backed extends Waiting {
  background: Background;
}

/** Gives each view of a stream its background. They come out late, because a background needs later views too. */
export class BackgroundStream {
  private samples: Waiting[] = [];
  private readonly waiting: Waiting[] = [];
  private readonly spares: View[] = [];
  private background?: Background;

  constructor(private readonly sampling: Sampling) {}

  /** `make` may take over the memory of a view that has been given out. */
  add(timeSec: number, make: (spare?: View) => View): Backed[] {
    const { everySec, before, after } = this.sampling;
    const frame = { timeSec, view: make(this.spares.pop()) };
    this.waiting.push(frame);
    // A hair early, so that rounding does not cost a frame when the rates divide evenly.
    if (timeSec - (this.samples.at(-1)?.timeSec ?? -Infinity) < 0.99 * everySec) return [];
    this.samples = [...this.samples, frame].slice(-(before + 1 + after));
    if (this.samples.length <= before + after) return [];
    this.background = backgroundOf(this.samples.map(({ view }) => view));
    return this.release(this.background, this.samples[before].timeSec + everySec / 2);
  }

  /** The views still waiting. In a stream too short to fill the samples, they are spread over what there is. */
  finish(): Backed[] {
    const { waiting, sampling } = this;
    if (waiting.length === 0) return [];
    const count = sampling.before + 1 + sampling.after;
    const spread = range(count).map((i) => waiting[Math.floor((i * waiting.length) / count)].view);
    return this.release(this.background ?? backgroundOf(spread), Infinity);
  }

  private release(background: Background, untilSec: number): Backed[] {
    const due = this.waiting.splice(0, this.waiting.filter(({ timeSec }) => timeSec <= untilSec).length);
    this.spares.push(...due.filter((frame) => !this.samples.includes(frame)).map(({ view }) => view));
    return due.map((frame) => ({ ...frame, background }));
  }
}

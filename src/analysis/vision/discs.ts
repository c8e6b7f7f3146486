import type { Point } from '../contract';
import { scratch } from '../frames/memory';
import type { Plane } from '../frames/types';
import { clamp, distance } from '../maths/geometry';

/** In a plane's pixels, whose centres lie at the halves. */
export interface Disc extends Point {
  width: number;
}

export interface FoundDisc extends Disc {
  /** The weight of its core less the charge for weight around it: 1 for a solid disc that stands alone. */
  roundness: number;
}

export interface DiscQuery {
  /** The widths to try, in the plane's pixels. */
  widths: readonly number[];
  most: number;
  minRoundness: number;
  /** What solid surroundings take off the roundness: over 1 for a ball in the open, less for one against a body. */
  surroundCost: number;
  /** In disc widths: a weaker disc nearer than this to another is the same one. */
  apart: number;
}

const SOLID = 255;
/** In disc widths: half the side of a square that a disc just fills, and of the square that holds its surroundings. */
const CORE = 0.42;
const SURROUND = 0.85;
/** In disc widths: takes in the whole of a ball whose centre or width is a little off. */
const CENTRING_REACH = 0.7;

const sumsScratch = scratch(Int32Array);
const roundnessScratch = scratch(Float32Array);

/**
 * Finds round patches in a plane of weights, from 0 for surely not a ball to 255 for surely one. The weight may
 * be movement or colour. Searches share memory, so making one ends the last.
 */
export class DiscSearch {
  /** Of the weights above and left of each pixel, with a leading row and column of zeros. */
  private readonly sums: Int32Array;
  private readonly weighted: number[] = [];

  constructor(private readonly weights: Plane) {
    const { width, height, data } = weights;
    const sums = (this.sums = sumsScratch((width + 1) * (height + 1)));
    for (let row = 0, pixel = 0; row < height; row++) {
      for (let at = (row + 1) * (width + 1) + 1, end = at + width, run = 0; at < end; at++, pixel++) {
        if (data[pixel] > 0) this.weighted.push(pixel);
        run += data[pixel];
        sums[at] = sums[at - width - 1] + run;
      }
    }
  }

  /** In solid pixels: the weight in the square that reaches this many whole pixels each way from a pixel. */
  weightAround(column: number, row: number, reach: number): number {
    const { width, height } = this.weights;
    const left = column > reach ? column - reach : 0;
    const right = column + reach < width ? column + reach + 1 : width;
    const top = (row > reach ? row - reach : 0) * (width + 1);
    const bottom = (row + reach < height ? row + reach + 1 : height) * (width + 1);
    const { sums } = this;
    return (sums[bottom + right] - sums[bottom + left] - sums[top + right] + sums[top + left]) / SOLID;
  }

  /** Roundest first, each at the middle of a pixel and of one of the widths asked for. */
  find(query: DiscQuery): FoundDisc[] {
    const peaks = query.widths.flatMap((width) => this.peaksOf(width, query));
    const kept: FoundDisc[] = [];
    for (const disc of peaks.sort((a, b) => b.roundness - a.roundness)) {
      if (kept.length === query.most) break;
      const isApart = (other: Disc): boolean =>
        distance(disc, other) > (query.apart * (disc.width + other.width)) / 2;
      if (kept.every(isApart)) kept.push(disc);
    }
    return kept;
  }

  /**
   * Takes the centre and width from the weights themselves, to a fraction of a pixel. `level` is the weighted mean
   * of `levels`, a plane of the same size, over the disc.
   */
  centred(disc: Disc, levels = this.weights.data): Disc & { level: number } {
    const { width, height, data } = this.weights;
    const reach = CENTRING_REACH * disc.width;
    const span = (centre: number, length: number): number[] =>
      [centre - reach, centre + reach].map((edge) => clamp(Math.floor(edge), 0, length - 1));
    const [[left, right], [top, bottom]] = [span(disc.x, width), span(disc.y, height)];
    let [total, x, y, level] = [0, 0, 0, 0];
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        if ((column + 0.5 - disc.x) ** 2 + (row + 0.5 - disc.y) ** 2 > reach ** 2) continue;
        const weight = data[row * width + column];
        total += weight;
        x += weight * (column + 0.5);
        y += weight * (row + 0.5);
        level += weight * levels[row * width + column];
      }
    }
    return {
      x: x / total,
      y: y / total,
      width: 2 * Math.sqrt(total / SOLID / Math.PI),
      level: level / total,
    };
  }

  private peaksOf(discWidth: number, { minRoundness, surroundCost }: DiscQuery): FoundDisc[] {
    const { width, height } = this.weights;
    const core = Math.max(1, Math.round(CORE * discWidth - 0.5));
    const surround = Math.max(core + 2, Math.round(SURROUND * discWidth - 0.5));
    const coreArea = (2 * core + 1) ** 2;
    const ringArea = (2 * surround + 1) ** 2 - coreArea;
    // A spare row above and below lets every pixel be compared with its neighbours.
    const found = roundnessScratch(width * (height + 2));
    const round: number[] = [];
    for (const pixel of this.weighted) {
      const row = (pixel / width) | 0;
      const inside = this.weightAround(pixel - row * width, row, core);
      if (inside < minRoundness * coreArea) continue;
      const ring = this.weightAround(pixel - row * width, row, surround) - inside;
      const roundness = inside / coreArea - (surroundCost * ring) / ringArea;
      if (roundness < minRoundness) continue;
      found[pixel + width] = roundness;
      round.push(pixel + width);
    }
    return round
      .filter(
        (at) => found[at] >= Math.max(found[at - 1], found[at + 1], found[at - width], found[at + width]),
      )
      .map((at) => ({
        x: (at % width) + 0.5,
        y: Math.floor(at / width) - 0.5,
        width: discWidth,
        roundness: found[at],
      }));
  }
}

import { cross, range } from 'd3-array';
import type { Point } from '../../contract';
import { wholeFrame } from '../../frames/select';
import type { Frame, Plane, Size } from '../../frames/types';
import { middleOf } from '../../maths/series';
import { brightnessOf, type Grid, gridOver, toPixel } from '../../vision/view';

/**
 * Every second frame at 24 to 30 fps, which puts three or four steps inside the shortest flight. Over a shorter
 * step, a frame that is a little early or late would misstate a speed by half.
 */
const MIN_STEP_SEC = 0.055;
/** Across skipped frames, the search reaches no further than it does for a step this long. */
const MAX_SEARCHED_SEC = 0.133;
/** An athlete a quarter as tall as the frame still covers several blocks. */
const THUMBNAIL_HEIGHT = 192;
/** Two words. */
const BLOCK_SIDE = 8;
/** In frame heights a second: an elite take-off by someone who fills the frame. */
const MAX_RISE_SPEED = 2;
/** Enough for a jump that drifts, as a share of that speed. Walking past finds no match, which suits. */
const MAX_DRIFT = 0.15;
/** In levels: compression changes a still block by less. */
const MIN_CHANGE = 3;
/** A shift must explain at least half of a block's change. */
const MAX_UNEXPLAINED = 0.5;
/** A shift that is a pixel off explains less, so the rough search allows this much more. */
const ROUGH_SLACK = 2.1;
const STILL: Point = { x: 0, y: 0 };
const NEIGHBOURS = cross([0, -1, 1], [0, -1, 1], (x, y) => ({ x, y }));

/** A block that moved up or down. Its centre is in upright pixels, and its speed in upright pixels a second. */
export interface MovingBlock extends Point {
  upSpeed: number;
}

export interface MotionStep {
  /** Midway between the two frames compared. */
  timeSec: number;
  durationSec: number;
  movers: MovingBlock[];
}

export interface Motion {
  /** In upright pixels. */
  blockSide: number;
  steps: MotionStep[];
}

/** A picture that is read four levels at a time, which halves the scan's cost. */
type Thumbnail = Plane & { words: DataView };

const EVEN_BYTES = 0x00ff00ff;

/** The differences of two pairs of levels, each pair in one half of a word. A ninth bit takes the borrow, and gives the sign. */
function gapsOf(a: number, b: number): number {
  const steps = ((a & EVEN_BYTES) | 0x01000100) - (b & EVEN_BYTES);
  const negative = (~steps >>> 8) & 0x00010001;
  return ((steps & EVEN_BYTES) ^ Math.imul(negative, 255)) + negative;
}

const fourGapsOf = (a: number, b: number): number => gapsOf(a, b) + gapsOf(a >> 8, b >> 8);

/** Summed differences between a block and the earlier picture, given up once they pass `limit`. */
function mismatch(now: Thumbnail, before: Thumbnail, block: Point, shift: Point, limit = Infinity): number {
  const { width, height, words } = now;
  const left = block.x - shift.x;
  const top = block.y - shift.y;
  if (left < 0 || top < 0 || left + BLOCK_SIDE > width || top + BLOCK_SIDE > height) return Infinity;
  const earlier = before.words;
  // Points hold doubles, which would make every index below one.
  let at = (block.y * width + block.x) | 0;
  let from = (top * width + left) | 0;
  let total = 0;
  for (let row = 0; row < BLOCK_SIDE && total < limit; row++, at += width, from += width) {
    const gaps =
      fourGapsOf(words.getInt32(at, true), earlier.getInt32(from, true)) +
      fourGapsOf(words.getInt32(at + 4, true), earlier.getInt32(from + 4, true));
    total += (gaps & 0xffff) + (gaps >> 16);
  }
  return total;
}

/** Tries every other shift, then the ones around the best. Undefined when none gets under `limit`. */
function bestShift(
  now: Thumbnail,
  before: Thumbnail,
  block: Point,
  shifts: Point[],
  limit: number,
): Point | undefined {
  let rough: Point | undefined;
  let least = limit * ROUGH_SLACK;
  for (const shift of shifts) {
    const total = mismatch(now, before, block, shift, least);
    if (total >= least) continue;
    rough = shift;
    least = total;
  }
  if (!rough) return undefined;

  let best: Point | undefined;
  least = limit;
  for (const step of NEIGHBOURS) {
    const shift = { x: rough.x + step.x, y: rough.y + step.y };
    const total = mismatch(now, before, block, shift, least);
    if (total >= least) continue;
    best = shift;
    least = total;
  }
  return best;
}

/** Every other shift that a jumping body could make, up to twice this reach, shortest first. */
function shiftsWithin(reach: number): Point[] {
  const span = (steps: number): number[] => range(-steps, steps + 1).map((step) => 2 * step);
  const shifts = cross(span(Math.floor(MAX_DRIFT * reach)), span(reach), (x, y) => ({ x, y }));
  return shifts.sort((a, b) => a.x ** 2 + a.y ** 2 - b.x ** 2 - b.y ** 2);
}

function blocksOf({ width, height }: Size): Point[] {
  const starts = (length: number): number[] => range(0, length - BLOCK_SIDE + 1, BLOCK_SIDE);
  return cross(starts(width), starts(height), (x, y) => ({ x, y }));
}

/** What moves up or down, and how fast, as the frames go by. It runs no model. */
export class MotionScan implements Motion {
  readonly steps: MotionStep[] = [];
  readonly blockSide: number;
  private readonly grid: Grid;
  private readonly blocks: Point[];
  private readonly shifts: Point[][] = [];
  private last?: { plane: Thumbnail; timeSec: number };
  private spare?: Plane;

  constructor(frame: Size) {
    this.grid = gridOver(wholeFrame(frame), frame.height / THUMBNAIL_HEIGHT);
    this.blocks = blocksOf(this.grid);
    this.blockSide = BLOCK_SIDE * this.grid.step;
  }

  add({ timeSec, picture }: Pick<Frame, 'timeSec' | 'picture'>): void {
    const { last } = this;
    const durationSec = timeSec - (last?.timeSec ?? -Infinity);
    if (durationSec < MIN_STEP_SEC) return;
    const { width, height, data } = brightnessOf(picture, this.grid, this.spare);
    const plane = { width, height, data, words: new DataView(data.buffer) };
    [this.last, this.spare] = [{ plane, timeSec }, last?.plane];
    if (!last) return;
    const movers = this.moversBetween(last.plane, plane, durationSec);
    this.steps.push({ timeSec: timeSec - durationSec / 2, durationSec, movers });
  }

  private moversBetween(before: Thumbnail, now: Thumbnail, durationSec: number): MovingBlock[] {
    const { blocks, grid } = this;
    const changes = blocks.map((block) => mismatch(now, before, block, STILL));
    // Most of the picture is scenery, which changes only by its noise.
    const noise = middleOf(changes);
    const reach = Math.floor((MAX_RISE_SPEED * now.height * Math.min(durationSec, MAX_SEARCHED_SEC)) / 2);
    const shifts = (this.shifts[reach] ??= shiftsWithin(reach));
    const movers: MovingBlock[] = [];
    blocks.forEach((block, i) => {
      const change = changes[i] - noise;
      if (change <= Math.max(noise, MIN_CHANGE * BLOCK_SIDE ** 2)) return;
      const shift = bestShift(now, before, block, shifts, noise + MAX_UNEXPLAINED * change);
      if (!shift?.y) return;
      const { x, y } = toPixel(grid, { x: block.x + BLOCK_SIDE / 2, y: block.y + BLOCK_SIDE / 2 });
      movers.push({ x, y, upSpeed: (-shift.y * grid.step) / durationSec });
    });
    return movers;
  }
}

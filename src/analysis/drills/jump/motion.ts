import { cross, mean, range } from 'd3-array';
import type { Point } from '../../contract';
import { wholeFrame } from '../../frames/select';
import type { Clip, Plane, Size } from '../../frames/types';
import { cameraShiftFrom } from '../../tracking/cameraShift';

/**
 * Every second frame at 24 to 30 fps, which puts three or four steps inside the shortest flight. Over a shorter
 * step, a frame that is a little early or late would misstate a speed by half.
 */
const MIN_STEP_SEC = 0.055;
/** Across skipped frames, the search reaches no further than it does for a step this long. */
const MAX_SEARCHED_SEC = 0.133;
/** An athlete a quarter as tall as the frame still covers several blocks. */
const THUMBNAIL_HEIGHT = 192;
const BLOCK_SIDE = 8;
const BLOCK_AREA = BLOCK_SIDE ** 2;
/** In frame heights a second: an elite take-off by someone who fills the frame. */
const MAX_RISE_SPEED = 2;
/** Enough for a jump that drifts, in frame heights a second. Walking past finds no match, which suits. */
const MAX_DRIFT_SPEED = 0.3;
/** The mean change that noise can make in a block, as a share of the picture's mean brightness. */
const NOISE_SHARE = 0.03;
/** A shift must explain at least half of a block's change. */
const MAX_UNEXPLAINED = 0.5;
/** A shift that is a pixel off explains less, so the rough search allows this much more. */
const ROUGH_SLACK = 2.1;
/** A longer shift has to be clearly better, or plain cloth and floor would match anywhere. */
const LONGER_SHIFT_GAIN = 0.9;
const STILL: Point = { x: 0, y: 0 };
const NEIGHBOURS = cross([0, -1, 1], [0, -1, 1], (x, y) => ({ x, y }));
/** With change across more of the picture's width than one athlete covers, the camera may have moved. */
const CAMERA_MOVED_SHARE = 0.6;
const MIN_AGREEMENT = 0.4;
/** Scenery that moved by part of a pixel matches at either whole shift beside it. */
const MIN_SHIFT = 0.9;
const CAMERA_REACH = { x: 4, y: 4 };

/** A block that moved up or down. Its centre is in upright pixels, and its speed in upright pixels a second. */
export interface Mover extends Point {
  upSpeed: number;
}

export interface MotionStep {
  /** Midway between the two frames compared. */
  timeSec: number;
  durationSec: number;
  movers: Mover[];
}

export interface Motion {
  /** In upright pixels. */
  blockSide: number;
  steps: MotionStep[];
}

/** Summed differences between a block and the earlier picture, given up once they pass `limit`. */
function mismatch(now: Plane, before: Plane, block: Point, shift: Point, limit = Infinity): number {
  const { width, height, data } = now;
  const left = block.x - shift.x;
  const top = block.y - shift.y;
  if (left < 0 || top < 0 || left + BLOCK_SIDE > width || top + BLOCK_SIDE > height) return Infinity;
  const earlier = before.data;
  // Points hold doubles, which would make every index below one.
  const back = (shift.y * width + shift.x) | 0;
  const first = (block.y * width + block.x) | 0;
  let total = 0;
  for (let row = 0; row < BLOCK_SIDE && total < limit; row++) {
    for (let at = (first + row * width) | 0, end = at + BLOCK_SIDE; at < end; at++) {
      total += Math.abs(data[at] - earlier[at - back]);
    }
  }
  return total;
}

/** Tries every other shift, then the ones around the best. Undefined when none gets under `limit`. */
function bestShift(
  now: Plane,
  before: Plane,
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
    least = LONGER_SHIFT_GAIN * total;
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

/** Every other shift that a jumping body could make, shortest first. */
function shiftsWithin({ height }: Plane, durationSec: number): Point[] {
  const span = (speed: number): number[] => {
    const reach = Math.floor((speed * height * Math.min(durationSec, MAX_SEARCHED_SEC)) / 2);
    return range(-reach, reach + 1).map((step) => 2 * step);
  };
  const shifts = cross(span(MAX_DRIFT_SPEED), span(MAX_RISE_SPEED), (x, y) => ({ x, y }));
  return shifts.sort((a, b) => a.x ** 2 + a.y ** 2 - b.x ** 2 - b.y ** 2);
}

function blocksOf({ width, height }: Size): Point[] {
  const starts = (length: number): number[] => range(0, length - BLOCK_SIDE + 1, BLOCK_SIDE);
  return cross(starts(width), starts(height), (x, y) => ({ x, y }));
}

function cameraShift(before: Plane, now: Plane, changed: Point[]): Point {
  if (new Set(changed.map(({ x }) => x)).size * BLOCK_SIDE <= CAMERA_MOVED_SHARE * now.width) return STILL;
  const { shift, agreement } = cameraShiftFrom(before)(now, { reach: CAMERA_REACH });
  return agreement >= MIN_AGREEMENT ? shift : STILL;
}

/** In the thumbnails' own pixels. */
function moversBetween(before: Plane, now: Plane, blocks: Point[], durationSec: number): Mover[] {
  const brightness = mean(blocks, ({ x, y }) => now.data[y * now.width + x]) ?? 0;
  const noise = BLOCK_AREA * NOISE_SHARE * brightness;
  const changed = blocks.filter((block) => mismatch(now, before, block, STILL) > noise);
  if (changed.length === 0) return [];

  const camera = cameraShift(before, now, changed);
  const scenery = { x: Math.round(camera.x), y: Math.round(camera.y) };
  const shifts = shiftsWithin(now, durationSec);
  return changed.flatMap((block) => {
    const change = mismatch(now, before, block, scenery);
    if (change <= noise || change === Infinity) return [];
    const shift = bestShift(now, before, block, shifts, MAX_UNEXPLAINED * change);
    if (!shift || Math.abs(shift.y - camera.y) < MIN_SHIFT) return [];
    const upSpeed = (camera.y - shift.y) / durationSec;
    return { x: block.x + BLOCK_SIDE / 2, y: block.y + BLOCK_SIDE / 2, upSpeed };
  });
}

function scannedFrames({ times }: Clip): number[] {
  const indices = [0];
  times.forEach((timeSec, index) => {
    if (timeSec - times[indices[indices.length - 1]] >= MIN_STEP_SEC) indices.push(index);
  });
  return indices;
}

/** What moves up or down, and how fast, all through the clip. It runs no model. */
export async function scanMotion(clip: Clip, onProgress: (fraction: number) => void): Promise<Motion> {
  const scale = clip.height / THUMBNAIL_HEIGHT;
  const size = { width: Math.round(clip.width / scale), height: THUMBNAIL_HEIGHT };
  const blocks = blocksOf(size);
  const steps: MotionStep[] = [];
  let last: { plane: Plane; timeSec: number } | undefined;
  for await (const { index, timeSec, picture } of clip.frames(scannedFrames(clip))) {
    const plane = picture.luma(wholeFrame(clip), size);
    if (last) {
      const durationSec = timeSec - last.timeSec;
      const movers = moversBetween(last.plane, plane, blocks, durationSec).map(({ x, y, upSpeed }) => ({
        x: x * scale,
        y: y * scale,
        upSpeed: upSpeed * scale,
      }));
      steps.push({ timeSec: timeSec - durationSec / 2, durationSec, movers });
    }
    last = { plane, timeSec };
    onProgress(index / clip.times.length);
  }
  return { blockSide: BLOCK_SIDE * scale, steps };
}

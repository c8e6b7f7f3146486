import { mean, median, sort } from 'd3-array';
import { frameIndices } from '../../frames/select';
import type { Plane } from '../../frames/types';
import { fitRobustly } from '../../maths/fit';
import { clamp } from '../../maths/geometry';
import { changeBetween } from '../../tracking/repeats';
import type { DrillContext } from '../types';
import { type Body, bodyIn, cropAround } from './body';
import type { Course } from './course';
import { alongAt, between, type Leg } from './legs';
import { gridOver } from './view';

/** Frames are read this long to each side of the survey's crossing: over a step, so that a foot touches down. */
const WATCH_SEC = 0.13;
const READ_HZ = 60;
const MIN_POSE_GAP_SEC = 0.025;
const MIN_POSES = 3;
/** A runner changes a view of the finish by far more than this many levels, so a frame under it is a repeat. */
const REPEAT_CHANGE = 0.03;
const CHANGE_CELLS_PER_M = 16;
/** The pose model's scatter on a far runner's chest. */
const CHEST_NOISE_M = 0.03;
/** The two lowest feet in the picture are on the ground. */
const FOOTFALLS = 2;
/** The correction rests on the phone's height, which is assumed, so it is not carried further than this. */
const MAX_BEHIND_M = 1;
/** A chest further than this from the outline that was followed belongs to someone else. */
const SAME_PERSON_M = 0.5;

export interface Sighting {
  timeSec: number;
  body: Body;
}

export interface Crossing {
  atSec: number;
  /** How far the chest's fitted line could be off, in time. */
  doubtSec: number;
  /** How far behind the cones the feet landed, and the time that allowing for it added. */
  behindM: number;
  parallaxSec: number;
  heightM: number;
}

/** Poses of the runner in the frames around a moment. */
export async function watchFinish(
  { clip, people, onProgress }: DrillContext,
  course: Course,
  { path }: Leg,
  roughSec: number,
): Promise<Sighting[]> {
  const [fromSec, toSec] = [roughSec - WATCH_SEC, roughSec + WATCH_SEC];
  const indices = frameIndices(clip, { fromSec: fromSec - 1 / READ_HZ, toSec, maxHz: READ_HZ });
  const outlines = between(path, fromSec - WATCH_SEC, toSec);
  const grid = gridOver(
    cropAround(course, alongAt(path, roughSec), outlines),
    course.pixelsPerM,
    CHANGE_CELLS_PER_M,
  );
  const sightings: Sighting[] = [];
  let before: Plane | undefined;
  let posedSec = -Infinity;
  for await (const { index, timeSec, picture } of clip.frames([
    ...(indices[0] > 0 ? [indices[0] - 1] : []),
    ...indices,
  ])) {
    const plane = picture.luma(grid.box, grid);
    const fresh = before !== undefined && changeBetween(before, plane) > REPEAT_CHANGE;
    before = plane;
    onProgress((indices.indexOf(index) + 1) / indices.length);
    if (!fresh || timeSec - posedSec < MIN_POSE_GAP_SEC) continue;
    posedSec = timeSec;
    const alongM = alongAt(path, timeSec);
    const body = await bodyIn(people, picture, cropAround(course, alongM, outlines));
    if (body && Math.abs(course.placeOf(body.chest).alongM - alongM) < SAME_PERSON_M)
      sightings.push({ timeSec, body });
  }
  return sightings;
}

/** When the chest crossed a line that runs square to the course. Undefined when too little was seen. */
export function crossingOf(course: Course, sightings: Sighting[], lineM: number): Crossing | undefined {
  if (sightings.length < MIN_POSES) return undefined;
  const behindM =
    mean(sort(sightings.map(({ body }) => course.behindOf(body.sole))).slice(0, FOOTFALLS)) ?? 0;
  const allowedM = clamp(behindM, -MAX_BEHIND_M, MAX_BEHIND_M);
  const [allowed, flat] = [allowedM, 0].map((depthM) => {
    const chests = sightings.map(({ timeSec, body }) => ({
      x: timeSec,
      y: course.placeOf(body.chest, depthM).alongM,
    }));
    const line = fitRobustly(chests, 1, CHEST_NOISE_M);
    if (!line) return undefined;
    const speedMps = line.slopeAt(line.origin);
    return {
      atSec: line.origin + (lineM - line.at(line.origin)) / speedMps,
      scatterSec: line.rms / Math.abs(speedMps),
    };
  });
  if (!allowed || !flat || !Number.isFinite(allowed.atSec)) return undefined;
  const unseenSec = Math.max(
    0,
    sightings[0].timeSec - allowed.atSec,
    allowed.atSec - sightings[sightings.length - 1].timeSec,
  );
  return {
    atSec: allowed.atSec,
    doubtSec: allowed.scatterSec + unseenSec / 2,
    behindM,
    parallaxSec: allowed.atSec - flat.atSec,
    heightM: (median(sightings, ({ body }) => body.height) ?? 0) / course.pixelsPerM,
  };
}

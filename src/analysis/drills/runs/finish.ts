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
import type { Lines } from './lines';
import { gridOver } from './view';

/** The runner is watched for over a step, so that a foot touches down, and until this long after the line. */
const WATCH_SEC = 0.26;
const PAST_LINE_SEC = 0.11;
/** The pose is unreliable with the trunk nearer the frame's edge than this. */
const EDGE_M = 0.4;
const READ_HZ = 60;
const MIN_POSE_GAP_SEC = 0.025;
const MIN_POSES = 3;
/** A runner changes a view of the finish by far more than this many levels, so a frame under it is a repeat. */
const REPEAT_CHANGE = 0.03;
const CHANGE_CELLS_PER_M = 16;
/** The pose model's scatter on a far runner's chest. */
const CHEST_NOISE_M = 0.03;
/** A chest further than this from the outline that was followed belongs to someone else. */
const SAME_PERSON_M = 0.5;
/** The two lowest feet in the picture are on the ground. */
const FOOTFALLS = 2;
/**
 * Runners pass about this far to either side of the cones. Their feet show how far to within the second
 * figure when the cones were found, and to within the third from a bare tap.
 */
const LANE_SPREAD_M = 0.5;
const DEPTH_ERROR_M = { onCones: 0.2, tapped: 0.4 };
/** The correction rests on the phone's height, which is assumed, so it is not carried further than this. */
const MAX_BEHIND_M = 1.2;

export interface Sighting {
  timeSec: number;
  body: Body;
}

/** What the poses at the finish say about the runner. */
export interface Runner {
  heightM: number;
  /** How far behind the cones the feet seemed to land, and how much of that to believe. */
  seemsBehindM: number;
  behindM: number;
}

export interface Crossing {
  atSec: number;
  /** How far the chest's fitted line could be off, in time. */
  doubtSec: number;
}

/** Poses of the runner in the frames around a moment. Empty when too few are clear to fit a line to. */
export async function watchFinish(
  { clip, people, onProgress }: DrillContext,
  course: Course,
  { path }: Leg,
  roughSec: number,
): Promise<Sighting[]> {
  const inFrame = (alongM: number): boolean => {
    const { x } = course.pixelOf({ alongM, upM: 1 });
    return Math.min(x, clip.width - x) > EDGE_M * course.pixelsPerM;
  };
  const lastClear = path.findLast(({ timeSec, alongM }) => timeSec < roughSec + WATCH_SEC && inFrame(alongM));
  const toSec = Math.min(roughSec + PAST_LINE_SEC, lastClear?.timeSec ?? roughSec);
  const watched = frameIndices(clip, { fromSec: toSec - WATCH_SEC, toSec, maxHz: READ_HZ });
  // The frame before shows whether the first one is a repeat.
  const indices = watched[0] > 0 ? [watched[0] - 1, ...watched] : watched;
  const outlines = between(path, toSec - 2 * WATCH_SEC, toSec);
  const finishArea = cropAround(course, alongAt(path, toSec - WATCH_SEC / 2), outlines);
  const grid = gridOver(finishArea, course.pixelsPerM, CHANGE_CELLS_PER_M);

  const sightings: Sighting[] = [];
  let before: Plane | undefined;
  let posedSec = -Infinity;
  for await (const { index, timeSec, picture } of clip.frames(indices)) {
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
  return sightings.length >= MIN_POSES ? sightings : [];
}

export function runnerOf({ course, onCones }: Lines, sightings: Sighting[]): Runner | undefined {
  const seemsBehindM = mean(
    sort(sightings.map(({ body }) => course.behindOf(body.sole))).slice(0, FOOTFALLS),
  );
  const height = median(sightings, ({ body }) => body.height);
  if (seemsBehindM === undefined || height === undefined) return undefined;
  const trust = 1 / (1 + (DEPTH_ERROR_M[onCones ? 'onCones' : 'tapped'] / LANE_SPREAD_M) ** 2);
  const behindM = trust * clamp(seemsBehindM, -MAX_BEHIND_M, MAX_BEHIND_M);
  return { heightM: height / course.pixelsPerM, seemsBehindM, behindM };
}

/** When the chest crossed a line that runs square to the course, between frames. */
export function crossingOf(
  course: Course,
  sightings: Sighting[],
  { lineM, behindM }: { lineM: number; behindM: number },
): Crossing | undefined {
  const chests = sightings.map(({ timeSec, body }) => ({
    x: timeSec,
    y: course.placeOf(body.chest, behindM).alongM,
  }));
  const line = fitRobustly(chests, 1, CHEST_NOISE_M);
  const speedMps = line?.slopeAt(line.origin);
  if (!line || !speedMps) return undefined;
  const atSec = line.origin + (lineM - line.at(line.origin)) / speedMps;
  const unseenSec = Math.max(0, chests[0].x - atSec, atSec - chests[chests.length - 1].x);
  // Carrying the line past the frames that were seen is good to about a quarter of the time carried.
  return { atSec, doubtSec: line.rms / Math.abs(speedMps) + unseenSec / 4 };
}

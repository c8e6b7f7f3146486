import { frameIndices, sizeWithin, wholeFrame } from '../../frames/select';
import type { Plane } from '../../frames/types';
import type { DrillContext } from '../types';
import type { Course } from './course';
import { type Mover, moverFinder } from './movers';
import { foregroundOf, sceneryOf } from './scenery';
import { gridOver, readView, type View } from './view';

/** A sprinter covers under a metre between looks at this rate, which is enough to keep hold of them. */
const SURVEY_HZ = 10;
/** A trunk is five cells wide. */
const CELLS_PER_M = 16;
/** The strip reaches this far past the cones, and this high: well over a head, in case the course is short. */
const RUN_OFF_M = 3;
const STRIP_TOP_M = 3.2;
/**
 * The scenery is what the next few seconds mostly show. Looking ahead keeps an athlete visible for the last
 * second of any wait, however long, and leaves no ghost of them on the line.
 */
const LOOK_AHEAD_SEC = 3;
const SCENERY_VIEWS = 7;
const SCENERY_LASTS_SEC = 0.5;
/** Whole-frame thumbnails, to see whether the phone moved. */
const THUMBNAIL_EVERY_SEC = 0.25;
const THUMBNAIL_SIDE = 256;

export interface Thumbnail {
  timeSec: number;
  plane: Plane;
}

export interface Survey {
  /** For each frame that was looked at, in order. */
  movers: Mover[][];
  thumbnails: Thumbnail[];
}

/** One cheap pass over the whole clip, to see who moves along the course and when. */
export async function surveyCourse({ clip, onProgress }: DrillContext, course: Course): Promise<Survey> {
  const strip = course.boxOf(
    { alongM: -RUN_OFF_M, upM: 0.3 },
    { alongM: course.lengthM + RUN_OFF_M, upM: STRIP_TOP_M },
  );
  const grid = gridOver(strip, course.pixelsPerM, CELLS_PER_M);
  const findMovers = moverFinder(course, grid);
  const survey: Survey = { movers: [], thumbnails: [] };
  const waiting: { timeSec: number; view: View }[] = [];

  function settleUntil(untilSec: number): void {
    const step = (waiting.length - 1) / (SCENERY_VIEWS - 1);
    const scenery = sceneryOf(
      Array.from({ length: SCENERY_VIEWS }, (_, i) => waiting[Math.round(i * step)].view),
    );
    const due = waiting.filter(({ timeSec }) => timeSec < untilSec).length;
    for (const { timeSec, view } of waiting.splice(0, due)) {
      survey.movers.push(findMovers(timeSec, view, foregroundOf(view, scenery)));
    }
  }

  const indices = frameIndices(clip, { maxHz: SURVEY_HZ });
  const thumbnailed = new Set(
    frameIndices({ times: indices.map((index) => clip.times[index]) }, { maxHz: 1 / THUMBNAIL_EVERY_SEC }),
  );
  let seen = 0;
  for await (const { timeSec, picture } of clip.frames(indices)) {
    if (waiting.length > 0 && timeSec - waiting[0].timeSec > LOOK_AHEAD_SEC) {
      settleUntil(waiting[0].timeSec + SCENERY_LASTS_SEC);
    }
    waiting.push({ timeSec, view: readView(picture, grid) });
    if (thumbnailed.has(seen)) {
      survey.thumbnails.push({
        timeSec,
        plane: picture.luma(wholeFrame(clip), sizeWithin(clip, THUMBNAIL_SIDE)),
      });
    }
    onProgress(++seen / indices.length);
  }
  if (waiting.length > 0) settleUntil(Infinity);
  return survey;
}

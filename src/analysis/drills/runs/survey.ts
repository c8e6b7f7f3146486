import { sort } from 'd3-array';
import { frameIndices } from '../../frames/select';
import type { Clip } from '../../frames/types';
import { type Backed, backgroundOf, BackgroundStream } from '../../vision/background';
import { gridOver, type View, viewOf } from '../../vision/view';
import type { Watch } from '../../vision/watch';
import type { Course } from './course';
import { figuresIn } from './figures';
import { type Mover, moverFinder } from './movers';

/** Every frame that the app records, so that each has its own steadying when the start is looked at closely. */
const WATCH_HZ = 30;
/** A sprinter covers under a metre between looks at this rate, which is enough to keep hold of them. */
const SURVEY_HZ = 10;
/** The strip reaches this far past the cones, and this high: well over a head, in case the course is short. */
const RUN_OFF_M = 3;
const STRIP = { fromM: 0.3, toM: 3.2, cellsPerM: 16 };
/** The ground holds a cone under any fair mark, and shows a flat one three cells high. */
const GROUND = { fromM: -0.5, toM: 0.9, cellsPerM: 64 };
/**
 * The background is what the next three seconds mostly show. Looking ahead keeps an athlete visible for the last
 * second of any wait, however long, and leaves no ghost of them on the line.
 */
const SAMPLING = { everySec: 0.5, before: 0, after: 6 };
/** A runner is at a cone in at most two of this many views of the ground. A long clip keeps no more than `kept`. */
const GROUND_VIEWS = { used: 5, kept: 20 };

export interface Survey {
  /** For each look, in order. */
  movers: Mover[][];
  /** The ground along the course at about this moment, without whoever was passing. */
  groundAt(timeSec: number): View;
}

/** The one pass over the clip, to see who moves along the course and when. */
export async function surveyCourse(clip: Clip, watch: Watch, course: Course): Promise<Survey> {
  const [strip, ground] = [STRIP, GROUND].map(({ fromM, toM, cellsPerM }) =>
    gridOver(
      course.boxOf({ alongM: -RUN_OFF_M, upM: fromM }, { alongM: course.lengthM + RUN_OFF_M, upM: toM }),
      course.pixelsPerM / cellsPerM,
    ),
  );
  const lengthSec = clip.times[clip.times.length - 1] - clip.times[0];
  const groundHz = Math.min(1 / SAMPLING.everySec, GROUND_VIEWS.kept / lengthSec);
  const watched = frameIndices(clip, { maxHz: WATCH_HZ }).map((index) => clip.times[index]);
  const [lookTimes, groundTimes] = [SURVEY_HZ, groundHz].map(
    (maxHz) => new Set(frameIndices({ times: watched }, { maxHz }).map((at) => watched[at])),
  );

  const findMovers = moverFinder(course, strip);
  const stream = new BackgroundStream(SAMPLING);
  const looks: { timeSec: number; movers: Omit<Mover, 'look'>[] }[] = [];
  const grounds: { timeSec: number; view: View }[] = [];
  const take = ({ timeSec, view, background }: Backed): unknown =>
    looks.push({ timeSec, movers: findMovers(timeSec, view, figuresIn(view, background)) });

  watch.focus = strip.box;
  for await (const { timeSec, picture } of watch.frames(WATCH_HZ)) {
    if (lookTimes.has(timeSec)) stream.add(timeSec, (spare) => viewOf(picture, strip, spare)).forEach(take);
    if (groundTimes.has(timeSec)) grounds.push({ timeSec, view: viewOf(picture, ground) });
  }
  stream.finish().forEach(take);
  return {
    movers: watch.log
      .withoutRepeats(looks)
      .map(({ movers }, look) => movers.map((one) => ({ ...one, look }))),
    groundAt(atSec) {
      const nearest = sort(grounds, ({ timeSec }) => Math.abs(timeSec - atSec)).slice(0, GROUND_VIEWS.used);
      return backgroundOf(nearest.map(({ view }) => view));
    },
  };
}

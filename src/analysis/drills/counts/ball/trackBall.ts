import { greatest, median, sort, sum } from 'd3-array';
import type { Point } from '../../../contract';
import { frameIndices, sizeWithin, wholeFrame } from '../../../frames/select';
import type { Plane } from '../../../frames/types';
import { distance } from '../../../maths/geometry';
import { changeBetween, withoutRepeats } from '../../../tracking/repeats';
import type { DrillContext } from '../../types';
import { type Stance, stanceAt } from '../athlete';
import type { Sighting } from '../survey';
import { type Appearance, learnAppearance, type RatedDisc } from './appearance';
import { coloursOf, type DiscInView, likeness, type Palette, paletteFor } from './colours';
import { roundness, settled } from './discs';
import { bestPath, type Candidate } from './path';
import { changeAt } from './traits';
import { toFrame, type View, viewAround } from './view';

/** The ball in one frame, in upright pixels. */
export interface BallFix extends Point {
  timeSec: number;
  width: number;
  /** Log odds that it is the ball, by its looks alone. */
  odds: number;
}

/** Six frames a bounce at the fastest dribbling. */
const TRACKING_HZ = 30;
/** Views are held for this long, so that the ball's looks can be learned from its own path. */
const STRETCH_SEC = 8;
/** Per group of examples: enough to cover spin and blur. */
const MAX_EXAMPLES = 20;
/** Sightings less like the typical one than this are shoes, faces or another ball. */
const MIN_LIKENESS = 0.35;
/** A ball in play has left its place after this long. */
const MOVE_SEC = 0.13;
/** In ball widths a second. Things that are not the ball are mostly slower, so only a faster ball is learned from. */
const LEARNING_SPEED = 2.5;
const REWARD = { base: 1.5, moving: 4, maxOdds: 3 };

interface Spot extends Candidate, DiscInView {
  disc: RatedDisc;
}

/** The sightings that agree in colour with the most typical one, each fitted to its outline. */
function agreeing(sightings: Sighting[], palette: Palette): Sighting[] {
  const fitted = sightings.map(({ view, disc, score }) => {
    const fit = {
      view,
      score,
      disc: settled(disc, (one) => roundness({ view, gain: palette.gain }, one), [0.7]),
    };
    return { ...fit, colours: coloursOf(palette, fit) };
  });
  const surest = sort(fitted, ({ score }) => -score).slice(0, MAX_EXAMPLES);
  const typical = greatest(surest, (one) =>
    sum(surest, (other) => other.score ** 2 * likeness(one.colours, other.colours)),
  );
  return fitted
    .filter(({ colours }) => typical && likeness(colours, typical.colours) >= MIN_LIKENESS)
    .map(({ view, disc, score }) => ({ view, disc, score }));
}

function pathThrough(views: View[], appearance: Appearance, radius: number): Spot[] {
  const frames = views.map((view, index) => {
    const { timeSec } = view.stance;
    const scene = appearance.sceneOf(view);
    const neighbours = [-1, 1].flatMap((way) => {
      let at = index;
      while (views[at] && Math.abs(views[at].stance.timeSec - timeSec) < MOVE_SEC) at += way;
      return views[at] ?? [];
    });
    return appearance.rate(scene).flatMap((disc) => {
      const moving = Math.min(1, ...neighbours.map((other) => changeAt(scene, disc, other)));
      const reward = REWARD.base + Math.min(disc.odds, REWARD.maxOdds) + REWARD.moving * (moving - 0.3);
      return reward > -1
        ? { ...toFrame(view, disc), timeSec, width: 2 * radius * view.step, reward, view, disc }
        : [];
    });
  });
  return bestPath(frames);
}

/** Evenly spaced spots where the ball was moving. */
function examplesFrom(path: Spot[]): DiscInView[] {
  const moving = path.filter((spot, i) =>
    [path[i - 1], path[i + 1]].every((other) => {
      const elapsedSec = Math.abs(other?.timeSec - spot.timeSec);
      return elapsedSec < MOVE_SEC && distance(other, spot) / spot.width / elapsedSec > LEARNING_SPEED;
    }),
  );
  const stride = Math.ceil(moving.length / MAX_EXAMPLES);
  return moving.filter((_, i) => i % stride === 0).map(({ view, disc }) => ({ view, disc }));
}

/** The athlete's surroundings in every frame, a stretch at a time. */
async function* stretchesOf({ clip, onProgress }: DrillContext, stances: Stance[]): AsyncGenerator<View[]> {
  const indices = frameIndices(clip, { maxHz: TRACKING_HZ }).filter((index) =>
    stanceAt(stances, clip.times[index]),
  );
  const endSec = clip.times[indices.at(-1) ?? 0];
  let stretch: { view: View; timeSec: number; change: number }[] = [];
  let previous: Plane | undefined;
  for await (const { index, timeSec, picture } of clip.frames(indices)) {
    const small = picture.luma(wholeFrame(picture), sizeWithin(picture, 96));
    const view = viewAround(picture, stanceAt(stances, timeSec) as Stance);
    stretch.push({ view, timeSec, change: previous ? changeBetween(previous, small) : Infinity });
    previous = small;
    onProgress(index / clip.times.length);
    const isFull = timeSec - stretch[0].timeSec >= STRETCH_SEC && endSec - timeSec > STRETCH_SEC / 2;
    if (!isFull && timeSec < endSec) continue;
    yield withoutRepeats(stretch).map((frame) => frame.view);
    stretch = [];
  }
}

/** The second pass: follows the sighted ball through every frame, by its learned looks and a ball's motion. */
export async function trackBall(
  context: DrillContext,
  stances: Stance[],
  sightings: Sighting[],
): Promise<BallFix[]> {
  const palette = paletteFor(sightings.map(({ view }) => view));
  const known = agreeing(sightings, palette);
  const radius =
    median(
      known,
      ({ view, disc }) =>
        (disc.radius * view.stance.height) /
        (stanceAt(stances, view.stance.timeSec)?.height ?? view.stance.height),
    ) ?? 0;
  const fixes: BallFix[] = [];
  let followed: DiscInView[] = [];
  for await (const views of stretchesOf(context, stances)) {
    const middleSec = views[views.length >> 1].stance.timeSec;
    const nearby = sort(known, ({ view }) => Math.abs(view.stance.timeSec - middleSec)).slice(
      0,
      MAX_EXAMPLES,
    );
    let path: Spot[] = [];
    // The detector sees mostly a slow, sharp ball. A first path adds the fast, blurred one.
    for (let round = followed.length > 0 ? 1 : 0; round < 2; round++) {
      path = pathThrough(views, learnAppearance(palette, [nearby, followed], radius), radius);
      followed = examplesFrom(path);
    }
    fixes.push(...path.map(({ timeSec, x, y, width, disc }) => ({ timeSec, x, y, width, odds: disc.odds })));
  }
  return fixes;
}

import { greatest, median, quantile, sort, sum } from 'd3-array';
import { frameIndices, sizeWithin, wholeFrame } from '../../../frames/select';
import type { Plane } from '../../../frames/types';
import { distance } from '../../../maths/geometry';
import { changeBetween, withoutRepeats } from '../../../tracking/repeats';
import type { DrillContext } from '../../types';
import { type Stance, stanceAt } from '../athlete';
import type { Sighting } from '../survey';
import { type BallFix, unbrokenRuns } from '../trace';
import { type Appearance, learnAppearance, type RatedDisc } from './appearance';
import { coloursOf, type DiscInView, likeness, type Palette, paletteFor } from './colours';
import { roundness, settled } from './discs';
import { bestPath, type Candidate } from './path';
import { changeAt } from './traits';
import { toFrame, type View, viewAround, viewMemory } from './view';

/** Six frames a bounce at the fastest dribbling. */
const TRACKING_HZ = 30;
/** Views are held for this long, so that the ball's looks can be learned from its own path. */
const STRETCH_SEC = 8;
/** The ball's looks are learned again this often, and whenever it is found in less than this share of a stretch. */
const RELEARN_SEC = 20;
const MIN_FOUND_SHARE = 0.6;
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
      disc: settled(disc, (one) => roundness({ view, palette }, one), [0.7]),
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

/** In the pixels of the second pass's views, which are scaled by a steadier height than the sightings'. */
function radiusOf(sightings: Sighting[], stances: Stance[]): number {
  const rescaled = ({ view: { stance }, disc }: Sighting): number =>
    (disc.radius * stance.height) / (stanceAt(stances, stance.timeSec) ?? stance).height;
  return median(sightings, rescaled) ?? 0;
}

/** While the ball is away the path settles for a shoe or a hand, which seldom looks right for long. */
const looksLikeBall = (run: Spot[]): boolean => (quantile(run, 0.7, ({ disc }) => disc.odds) ?? 0) > 0;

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
  return unbrokenRuns(bestPath(frames), MOVE_SEC).filter(looksLikeBall).flat();
}

/** Copies of evenly spaced spots where the ball was moving. */
function examplesFrom(path: Spot[]): DiscInView[] {
  const moving = path.filter((spot, i) =>
    [path[i - 1], path[i + 1]].every((other) => {
      const elapsedSec = Math.abs(other?.timeSec - spot.timeSec);
      return elapsedSec < MOVE_SEC && distance(other, spot) / spot.width / elapsedSec > LEARNING_SPEED;
    }),
  );
  const stride = Math.ceil(moving.length / MAX_EXAMPLES);
  return moving.filter((_, i) => i % stride === 0).map(({ view, disc }) => structuredClone({ view, disc }));
}

/** The athlete's surroundings in every frame, a stretch at a time. Each stretch overwrites the last. */
async function* stretchesOf({ clip, onProgress }: DrillContext, stances: Stance[]): AsyncGenerator<View[]> {
  const indices = frameIndices(clip, { maxHz: TRACKING_HZ }).filter((index) =>
    stanceAt(stances, clip.times[index]),
  );
  const endSec = clip.times[indices.at(-1) ?? 0];
  let stretch: { view: View; timeSec: number; change: number }[] = [];
  const memories: Uint8Array[] = [];
  let previous: Plane | undefined;
  for await (const { index, timeSec, picture } of clip.frames(indices)) {
    const small = picture.luma(wholeFrame(picture), sizeWithin(picture, 96));
    const view = viewAround(
      picture,
      stanceAt(stances, timeSec) as Stance,
      (memories[stretch.length] ??= viewMemory()),
    );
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
  const radius = radiusOf(known, stances);
  const fixes: BallFix[] = [];
  let followed: DiscInView[] = [];
  let learned: { appearance: Appearance; atSec: number } | undefined;
  for await (const views of stretchesOf(context, stances)) {
    const atSec = views[views.length >> 1].stance.timeSec;
    const nearby = sort(known, ({ view }) => Math.abs(view.stance.timeSec - atSec)).slice(0, MAX_EXAMPLES);
    const relearn = (): Appearance => {
      learned = { appearance: learnAppearance(palette, [nearby, followed], radius), atSec };
      return learned.appearance;
    };
    const current = learned && atSec - learned.atSec < RELEARN_SEC ? learned.appearance : undefined;
    let path = pathThrough(views, current ?? relearn(), radius);
    // The detector sees mostly a slow, sharp ball in one light. A first path adds the fast, blurred one.
    const isRough = followed.length === 0 || path.length < MIN_FOUND_SHARE * views.length;
    const examples = examplesFrom(path);
    if (examples.length > 0) {
      followed = examples;
      if (isRough) path = pathThrough(views, relearn(), radius);
    }
    fixes.push(...path.map(({ timeSec, x, y, width }) => ({ timeSec, x, y, width })));
  }
  return fixes;
}

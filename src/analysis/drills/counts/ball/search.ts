import { scratch } from '../../../frames/memory';
import { type Disc, DiscSearch } from '../../../vision/discs';
import { binOf, weightOfMotion } from './colours';
import { ballnessOn, outlineAt, RING, type Tinted } from './traits';

/** Enough for the ball, both shoes, both hands, a head and some scenery. The ball often lies against the body. */
const QUERY = { most: 7, minRoundness: 0.02, surroundCost: 0.7, apart: 0.5 };
/** Even a half-hidden ball stands out by more than this share of the strongest patch. */
const MIN_SHARE_OF_BEST = 0.12;
/** The ball's size in the picture strays this far from the athlete's scale as it comes nearer or goes away. */
const SIZE_STRAY = 1.25;
/** In cells: the first covers the coarse search's error. */
const SETTLING_STEPS = [1.5, 0.7];

/** Out of 255. Leaving out fainter cells spares the search most of the view. */
const MIN_WEIGHT = 10;

const weightScratch = scratch(Uint8Array);

/** Climbs from a rough disc to the nearby one that fits best. */
export function settled(start: Disc, fitOf: (disc: Disc) => number): Disc {
  let [best, bestFit] = [start, fitOf(start)];
  const consider = (x: number, y: number, width: number): void => {
    if (width > start.width * SIZE_STRAY || width < start.width / SIZE_STRAY) return;
    const disc = { x, y, width };
    const fit = fitOf(disc);
    if (fit > bestFit) [best, bestFit] = [disc, fit];
  };
  for (const step of SETTLING_STEPS) {
    for (const way of [-step, step]) consider(best.x, best.y + way, best.width);
    for (const way of [-step, step]) consider(best.x + way, best.y, best.width);
    for (const way of [-step, step]) consider(best.x, best.y, best.width + way);
  }
  return best;
}

/** The places that might be a ball of this size in body heights, in the cells of the glimpse's view. */
export function discsIn(tinted: Tinted, size: number): Disc[] {
  const { colours, glimpse } = tinted;
  const { view, coarse, motion, bodyHeight } = glimpse;
  const width = (size * bodyHeight) / view.step;
  const data = weightScratch(coarse.y.length);
  for (let cell = 0; cell < data.length; cell++) {
    const weight = colours ? colours[binOf(coarse, cell)] * weightOfMotion(motion[cell]) : motion[cell];
    if (weight >= MIN_WEIGHT) data[cell] = weight;
  }
  const search = new DiscSearch({ width: coarse.width, height: coarse.height, data });
  const found = search.find({ ...QUERY, widths: [width / 2] });
  const fitOf = (disc: Disc): number =>
    outlineAt(glimpse, disc) +
    ballnessOn(tinted, disc, RING.rim) -
    QUERY.surroundCost * ballnessOn(tinted, disc, RING.outside);
  return found
    .filter(({ roundness }) => roundness >= MIN_SHARE_OF_BEST * found[0].roundness)
    .map(({ x, y }) => settled({ x: 2 * x, y: 2 * y, width }, fitOf));
}

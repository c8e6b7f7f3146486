import { cross, greatest, range, sort } from 'd3-array';
import type { Clip, Picture } from '../../frames/types';
import { distance, lerp, plus, squareAround } from '../../maths/geometry';
import { Watch } from '../../vision/watch';
import { OPENING_SEC } from '../../vision/watch/pictureLog';
import { type Hoop, isCloseUp, toPixels } from './hoop';
import { hoopLikenessIn, type Ring } from './rimLook';

/** The hoop to measure by. */
export interface Rim extends Hoop {
  /** Whether anything near the marks looked like a hoop. If not, this is the marks' own. */
  isSeen: boolean;
  /** It is not where the athlete said, and not plain enough to overrule them. */
  isDisputed: boolean;
  /** When it came into sight, if the first frame did not show it. */
  uncoveredSec?: number;
}

/** The rim is at most this many of its widths from the marks, and so many doublings wider or narrower. */
const SEARCH = { reach: 1.3, octaves: 1.5 };
/** The first search's steps, in rim widths and doublings. A ring is thin, so it is easily missed up and down. */
const STEP = { across: 0.16, down: 0.06, octaves: 0.25 };
/** From the rim's own level, a phone on the floor, and close underneath. */
const OPENNESS = [0.05, 0.2, 0.38, 0.55];
const ROUGH_OPENNESS = 0.12;
/** Any smudge can look like a hoop that is smaller. */
const MIN_RIM_PIXELS = 12;
const MOST_REFINED = 20;
/** In rim widths: how far a finger slips, and how far the search itself errs. */
const SLIP = 0.2;
const SEARCH_ERROR = 0.15;
/** The likeness that a slip of that size costs, with ever less for each further one. */
const SLIP_COST = 0.06;
/** Other things in a gym reach the first likeness. Only a red rim with its net reaches the second. */
const LIKENESS = { seen: 0.3, plain: 0.5 };
/** Marks that are off by more rim widths than this were put on something else. */
const MISPLACED = 0.55;

/** How far one hoop's ends are from another's, in their mean width. */
const slipBetween = (a: Hoop, b: Hoop): number =>
  Math.hypot(distance(a.centre, b.centre), (a.width - b.width) / 2) / Math.sqrt(a.width * b.width);

interface Candidate {
  ring: Ring;
  likeness: number;
  worth: number;
}

/** The likeliest hoop among those within half a doubling of this width. */
function likeliestOfWidth(picture: Picture, marked: Hoop, width: number): Candidate | undefined {
  const reach = Math.min(marked.width, SEARCH.reach * width);
  const likenessOf = hoopLikenessIn(picture, squareAround(marked.centre, 2 * (reach + 1.2 * width)), width);
  function weigh(ring: Ring): Candidate {
    const likeness = likenessOf(ring);
    return {
      ring,
      likeness,
      worth: likeness - SLIP_COST * Math.log1p((slipBetween(ring, marked) / SLIP) ** 2),
    };
  }
  function refine(from: Candidate, share: number): Candidate {
    const { ring } = from;
    const nearby = [-share, share].flatMap((by) => [
      { ...ring, centre: toPixels(ring, { x: by * STEP.across, y: 0 }) },
      { ...ring, centre: toPixels(ring, { x: 0, y: by * STEP.down }) },
      { ...ring, width: ring.width * 2 ** (by * STEP.octaves) },
    ]);
    const moves = [...nearby, ...OPENNESS.map((openness) => ({ ...ring, openness }))].map(weigh);
    const best = greatest(moves, ({ worth }) => worth) ?? from;
    return best.worth > from.worth ? refine(best, share) : from;
  }
  const rough = range(STEP.octaves / 2 - 0.5, 0.5, STEP.octaves).flatMap((octave) => {
    const size = width * 2 ** octave;
    const offsets = (step: number): number[] => range(-reach, reach, step * size);
    if (size < MIN_RIM_PIXELS) return [];
    return cross(offsets(STEP.across), offsets(STEP.down), (x, y) =>
      weigh({ centre: plus(marked.centre, { x, y }), width: size, openness: ROUGH_OPENNESS }),
    );
  });
  const hopeful = sort(rough, ({ worth }) => -worth).filter(({ likeness }) => likeness > 0);
  const refined = hopeful.slice(0, MOST_REFINED).map((each) => [0.5, 0.25].reduce(refine, each));
  return greatest(refined, ({ worth }) => worth);
}

function rimNear(picture: Picture, marked: Hoop): Rim {
  const found = range(0.5 - SEARCH.octaves, SEARCH.octaves).flatMap(
    (octave) => likeliestOfWidth(picture, marked, marked.width * 2 ** octave) ?? [],
  );
  const best = greatest(found, ({ worth }) => worth);
  if (!best || best.likeness < LIKENESS.seen) return { ...marked, isSeen: false, isDisputed: false };
  const { ring, likeness } = best;
  const slip = slipBetween(ring, marked);
  // Careful marks are more exact than the search, so they stand unless it differs by more than its own error.
  const trust = 1 / (1 + (SEARCH_ERROR / slip) ** 4);
  return {
    centre: {
      x: lerp(marked.centre.x, ring.centre.x, trust),
      y: lerp(marked.centre.y, ring.centre.y, trust),
    },
    width: lerp(marked.width, ring.width, trust),
    isSeen: true,
    isDisputed: slip > MISPLACED && likeness < LIKENESS.plain,
  };
}

/** From the first frame, or from a second or two later if the athlete was still in the way. */
export async function findRim(clip: Clip, marked: Hoop): Promise<Rim> {
  // From close underneath, the marks are the better guide, and the ring's own parts look like smaller hoops.
  if (isCloseUp(marked, clip)) return { ...marked, isSeen: true, isDisputed: false };
  let rim: Rim = { ...marked, isSeen: false, isDisputed: false };
  for await (const { picture, index, timeSec } of new Watch(clip, () => undefined).frames(1)) {
    rim = rimNear(picture, marked);
    if (rim.isSeen && !rim.isDisputed) return index > 0 ? { ...rim, uncoveredSec: timeSec } : rim;
    if (timeSec - clip.times[0] > OPENING_SEC) break;
  }
  return rim;
}

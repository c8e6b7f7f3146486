import { median } from 'd3-array';
import { centreOf, distance } from '../../../maths/geometry';
import { evenlyChosen, lengthOf, type Timed } from '../../../maths/series';
import type { Detection } from '../../../models/objects';
import { toCell, toPixel } from '../../../vision/view';
import { arcsOf } from '../flights';
import { GRAVITY } from '../trace';
import { agreeing, type Appearance, learnAppearance, UNKNOWN_BALL } from './appearance';
import type { Example } from './colours';
import type { Glimpse } from './glimpses';
import { type Candidate, MOVE_SEC, movingOn } from './path';
import { settled } from './search';
import { movementOf, outlineAt } from './traits';

/** One sighting may be anything round, and the most are enough to cover spin and blur. */
export const EXAMPLES = { fewest: 2, enough: 6, most: 16 };
/** In body heights: a full-size ball by a teenager. */
const USUAL_SIZE = 0.135;
/** The detector seldom gives this score to anything else. */
const SURE_SCORE = 0.3;
/** No hand, foot or runner's head falls freely for this long, this often in a few seconds. */
const PLAIN_FLIGHTS = { count: 4, minSec: 0.35, gravityError: 0.35 };
/** In log odds: what a candidate earns for being there, for its looks at the most, and for moving; and the least worth keeping. */
const REWARD = { base: 0.3, maxOdds: 3, moving: 4, least: -1 };

export interface SeenBall extends Detection, Timed {
  /** A ball on the floor may be a spare, of another colour. */
  isInPlay: boolean;
}

export type Spot = Candidate & Example;

/** Copies, which outlast the glimpses. */
const examplesOf = (spots: Spot[]): Example[] =>
  evenlyChosen(spots, EXAMPLES.most).map(({ glimpse, disc }) => structuredClone({ glimpse, disc }));

/** What is known of the ball's looks: from the detector's sightings, which are few but sure, and from its own path. */
export class Lessons {
  sightings: (Example & Pick<SeenBall, 'score' | 'isInPlay'>)[] = [];
  /** Whether a second ball has been seen near the athlete. */
  hasTwin = false;
  private followed: Example[] = [];
  private appearance: Appearance = UNKNOWN_BALL;
  private size = USUAL_SIZE;
  private lastLearned?: Example;

  /** The ball in play comes first. */
  sight(glimpse: Glimpse, [seen, ...others]: SeenBall[]): void {
    this.hasTwin ||= others.some(
      (one) => one.score >= SURE_SCORE && distance(centreOf(one), centreOf(seen)) > seen.width,
    );
    const { view } = glimpse;
    const rough = { ...toCell(view, centreOf(seen)), width: Math.min(seen.width, seen.height) / view.step };
    const disc = settled(rough, (one) => outlineAt(glimpse, one));
    const sighting = { glimpse: structuredClone(glimpse), disc, score: seen.score, isInPlay: seen.isInPlay };
    const all = [...this.sightings, sighting];
    const inPlay = all.filter(({ isInPlay }) => isInPlay);
    this.sightings = (inPlay.length > EXAMPLES.fewest ? inPlay : all).slice(-EXAMPLES.most);
  }

  /** The detector misses a ball that is the colour of what lies behind it, but a round thing that keeps flying is one. */
  sightFlights(path: Spot[]): void {
    const trace = path.map((spot) => ({ ...spot, rise: -spot.y / path[0].width, height: 0, aside: 0 }));
    const flights = arcsOf(trace).filter(
      (arc) =>
        lengthOf(arc) >= PLAIN_FLIGHTS.minSec &&
        lengthOf(arc) / arc.moments.length < MOVE_SEC / 2 &&
        Math.abs(arc.gravity / GRAVITY - 1) < PLAIN_FLIGHTS.gravityError,
    );
    if (flights.length < PLAIN_FLIGHTS.count) return;
    const flying = new Set(flights.flatMap(({ moments }) => moments));
    this.sightings = examplesOf(trace.filter((spot) => flying.has(spot))).map((one) => ({
      ...one,
      score: 0,
      isInPlay: true,
    }));
  }

  /** The detector sees mostly a slow, sharp ball in one light, so the path adds the moving one. False if there is nothing new to learn. */
  follow(path: Spot[]): boolean {
    const moving = movingOn(path);
    this.followed = [...this.followed, ...examplesOf(moving)].slice(-EXAMPLES.most);
    return moving.length > 0 || this.sightings.at(-1) !== this.lastLearned;
  }

  learn(): void {
    this.lastLearned = this.sightings.at(-1);
    const known = agreeing(this.sightings);
    this.size =
      median(known, ({ glimpse, disc }) => (disc.width * glimpse.view.step) / glimpse.bodyHeight) ??
      USUAL_SIZE;
    this.appearance = learnAppearance(
      [known, this.followed].filter((group) => group.length > 0),
      this.size,
      this.hasTwin,
    );
  }

  /** The places that might be the ball. `other` is a glimpse from a moment away. */
  spotsIn(glimpse: Glimpse, other: Glimpse): Spot[] {
    const { timeSec, view, bodyHeight } = glimpse;
    return this.appearance(glimpse, this.size).flatMap(({ odds, disc }) => {
      const reward =
        REWARD.base + Math.min(odds, REWARD.maxOdds) + REWARD.moving * movementOf(glimpse, disc, other);
      if (reward < REWARD.least) return [];
      const { x, y } = toPixel(view, disc);
      return { timeSec, x, y, width: this.size * bodyHeight, odds, reward, glimpse, disc };
    });
  }
}

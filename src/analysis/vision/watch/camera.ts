import { ascending, extent, max, quantileSorted, sort, sum } from 'd3-array';
import type { Point } from '../../contract';
import { wholeFrame } from '../../frames/select';
import type { Box, Picture, Plane } from '../../frames/types';
import { centreOf, clamp, distance, minus, plus, shifted, times } from '../../maths/geometry';
import { matchPatch } from '../match';
import { brightnessOf, gridOver, halved } from '../view';
import { cornersIn, type Landmark, landmarksIn, matchLandmark } from './landmarks';

/** Samples along the frame's longer side, and parts to a side, for placing the view finely. */
const FINE = { samples: 512, parts: 6 };
/** The same for searches, with their reach in samples: as far as a shake goes in one frame, and a third of the frame. */
const NEAR = { samples: 128, parts: 4, reach: 4 };
const FAR = { samples: 80, parts: 3, reach: 24 };
const MIN_SCORE = 0.7;
/** In samples: matches this close tell of one movement. */
const AGREEMENT = 0.75;
/** In fine samples: a smaller movement is the matches' own noise, and a still phone must stay exactly still. */
const STILL_WITHIN = 0.1;
const MIN_WITNESSES = 3;
/** Fewer of the usual landmarks than this may agree by chance. */
const MIN_GRIP = 1 / 3;
/** While this many landmarks lie in place, the rest are not looked at. */
const ENOUGH_IN_PLACE = 10;
/** Lost focus dulls every landmark, and a passing athlete only some. */
const SHARPEST_SHARE = 0.75;
/** A share of the frame's width. People are narrow, so only what moves as one across this much is the scenery. */
const MIN_BREADTH = 0.4;

/** How the picture has moved: a shift at its centre, with a little zoom and roll about it. */
interface Motion {
  shift: Point;
  zoom: number;
  roll: number;
}

/** A place, and how far from the expected one it was found. */
interface Witness {
  place: Point;
  miss: Point;
}

const shiftAt = ({ shift, zoom, roll }: Motion, { x, y }: Point): Point => ({
  x: shift.x + zoom * x - roll * y,
  y: shift.y + roll * x + zoom * y,
});

const meanOf = (points: Point[]): Point => times(points.reduce(plus), 1 / points.length);

/** The least-squares change of motion that removes the misses. */
function fitMotion(witnesses: Witness[]): Motion {
  const middle = meanOf(witnesses.map(({ place }) => place));
  const arms = witnesses.map(({ place, miss }) => ({ arm: minus(place, middle), miss }));
  const leverage = sum(arms, ({ arm }) => arm.x ** 2 + arm.y ** 2);
  const zoom = sum(arms, ({ arm, miss }) => arm.x * miss.x + arm.y * miss.y) / leverage;
  const roll = sum(arms, ({ arm, miss }) => arm.x * miss.y - arm.y * miss.x) / leverage;
  const shift = meanOf(witnesses.map(({ miss }) => miss));
  return { shift: shiftAt({ shift, zoom, roll }, times(middle, -1)), zoom, roll };
}

/** Averages four samples into one, since a plain resampling this coarse would alias. */
const coarsely = (picture: Picture, box: Box, step: number): Plane =>
  halved(brightnessOf(picture, gridOver(box, step / 2)));

/** The first picture, coarse enough to search in. */
interface Chart {
  step: number;
  reach: number;
  plane: Plane;
  patches: Box[];
}

function chartOf(picture: Picture, { samples, parts, reach }: typeof NEAR): Chart {
  const step = Math.max(picture.width, picture.height) / samples;
  const plane = coarsely(picture, wholeFrame(picture), step);
  return { step, reach, plane, patches: cornersIn(plane, parts) };
}

/** Follows the camera from one picture of the scenery. */
export class CameraFollower {
  /** The share of its usual landmarks that the latest picture showed in place. */
  grip = 1;
  /** Fine detail in the latest picture, over that in the first. */
  sharpness = 1;
  private motion: Motion = { shift: { x: 0, y: 0 }, zoom: 0, roll: 0 };
  private usualWitnesses = 0;
  private readonly frame: Box;
  private readonly landmarks: Landmark[];
  private readonly fineStep: number;
  private readonly near: Chart;
  private readonly far: Chart;

  constructor(first: Picture) {
    const longerSide = Math.max(first.width, first.height);
    this.frame = wholeFrame(first);
    this.fineStep = Math.max(1, longerSide / FINE.samples);
    this.landmarks = sort(landmarksIn(first, this.fineStep, FINE.parts), ({ texture }) => -texture);
    [this.near, this.far] = [chartOf(first, NEAR), chartOf(first, FAR)];
  }

  /** How far the scenery at a place has moved, in upright pixels. */
  shiftAt(place: Point): Point {
    return shiftAt(this.motion, minus(place, centreOf(this.frame)));
  }

  /** Whether the scenery was found. Otherwise the camera is taken to be where it was. */
  follow(picture: Picture, mayLookFar: boolean): boolean {
    if (!this.isBroad(this.landmarks.map(({ centre }) => centre))) return false;
    if (this.placeFinely(picture, this.motion) || this.placeNear(picture, this.motion)) return true;
    const guess = mayLookFar ? this.search(picture, this.far, this.motion)?.motion : undefined;
    return guess !== undefined && this.placeNear(picture, guess);
  }

  private isBroad(places: Point[]): boolean {
    const [left = 0, right = 0] = extent(places, ({ x }) => x);
    return places.length >= MIN_WITNESSES && right - left >= MIN_BREADTH * this.frame.width;
  }

  /** The largest group that moved as one and is too broad to be a person. */
  private sceneryAmong(witnesses: Witness[], step: number): Witness[] {
    const groups = witnesses.map(({ miss }) =>
      witnesses.filter((other) => distance(other.miss, miss) <= AGREEMENT * step),
    );
    const largestFirst = groups.sort((a, b) => b.length - a.length);
    return largestFirst.find((group) => this.isBroad(group.map(({ place }) => place))) ?? [];
  }

  /** The landmarks that were found near a guess, strongest first. */
  private witnessesOf(picture: Picture, guess: Motion): { witnesses: Witness[]; isStill: boolean } {
    const witnesses: Witness[] = [];
    const sharpnesses: number[] = [];
    let inPlace = 0;
    for (const landmark of this.landmarks) {
      const place = minus(landmark.centre, centreOf(this.frame));
      const expected = shiftAt(guess, place);
      const { shift, score, sharpness } = matchLandmark(landmark, picture, expected);
      // The fainter corners may be only noise.
      if (2 * sharpnesses.length < this.landmarks.length) sharpnesses.push(sharpness);
      if (score < MIN_SCORE) continue;
      witnesses.push({ place, miss: minus(shift, expected) });
      if (distance(shift, expected) <= STILL_WITHIN * this.fineStep && ++inPlace === ENOUGH_IN_PLACE) break;
    }
    this.sharpness = quantileSorted(sharpnesses.sort(ascending), SHARPEST_SHARE) ?? 1;
    const isStill = inPlace >= Math.max(MIN_WITNESSES, Math.min(ENOUGH_IN_PLACE, 0.6 * witnesses.length));
    return { witnesses, isStill };
  }

  private placeFinely(picture: Picture, guess: Motion): boolean {
    const { witnesses, isStill } = this.witnessesOf(picture, guess);
    const scenery = isStill ? witnesses : this.sceneryAmong(witnesses, this.fineStep);
    this.usualWitnesses = Math.max(this.usualWitnesses, scenery.length);
    this.grip = scenery.length / clamp(this.usualWitnesses, 1, isStill ? ENOUGH_IN_PLACE : Infinity);
    // A few landmarks match anywhere by chance, but not just where they were.
    if (isStill && guess === this.motion) return true;
    if (scenery.length === 0 || this.grip < MIN_GRIP) return false;
    const change = fitMotion(scenery);
    const furthest = max(scenery, ({ place }) => distance(shiftAt(change, place), { x: 0, y: 0 })) ?? 0;
    const { shift, zoom, roll } = guess;
    const moved = { shift: plus(shift, change.shift), zoom: zoom + change.zoom, roll: roll + change.roll };
    this.motion = furthest > STILL_WITHIN * this.fineStep ? moved : guess;
    return true;
  }

  private placeNear(picture: Picture, guess: Motion): boolean {
    const found = this.search(picture, this.near, guess);
    if (!found) return false;
    if (this.placeFinely(picture, found.motion)) return true;
    // A blurred picture has no fine landmarks left, so the coarse ones must do.
    if (found.share < MIN_GRIP) return false;
    if (distance(found.motion.shift, this.motion.shift) > this.near.step / 4) this.motion = found.motion;
    return true;
  }

  private search(
    picture: Picture,
    chart: Chart,
    guess: Motion,
  ): { motion: Motion; share: number } | undefined {
    const { step, reach, patches } = chart;
    const plane = coarsely(picture, shifted(this.frame, guess.shift), step);
    const witnesses = patches.flatMap((patch) => {
      const { shift, score } = matchPatch(chart.plane, patch, plane, { reach: { x: reach, y: reach } });
      // The best place at the search's edge is only the nearest to a better one beyond it.
      const isPeak = Math.max(Math.abs(shift.x), Math.abs(shift.y)) !== reach;
      return score >= MIN_SCORE && isPeak
        ? [{ place: times(centreOf(patch), step), miss: times(shift, step) }]
        : [];
    });
    const scenery = this.sceneryAmong(witnesses, step);
    if (scenery.length === 0) return undefined;
    const shift = plus(guess.shift, meanOf(scenery.map(({ miss }) => miss)));
    return { motion: { ...guess, shift }, share: scenery.length / patches.length };
  }
}

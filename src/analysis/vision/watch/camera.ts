import { extent, greatest, max, median, sort, sum } from 'd3-array';
import type { Point } from '../../contract';
import { wholeFrame } from '../../frames/select';
import type { Box, Picture, Plane } from '../../frames/types';
import { centreOf, distance, minus, plus, shifted, times } from '../../maths/geometry';
import { matchPatch } from '../../tracking/match';
import { brightnessOf, gridOver } from '../view';
import { cornersIn, type Landmark, landmarksIn, matchLandmark } from './landmarks';

/** Samples along the frame's longer side, and parts to a side: to place the view finely, and to search for it. */
const FINE = { samples: 512, parts: 6 };
const COARSE = { samples: 128, parts: 4 };
/** Shares of the longer side: a shake moves the view less in one frame, and a knock that keeps the drill in view. */
const REACH = { near: 0.025, far: 0.25 };
const MIN_SCORE = 0.7;
/** In samples: matches this close tell of one movement. */
const AGREEMENT = 0.75;
/** In fine samples: a smaller movement is the matches' own noise, and a still phone must stay exactly still. */
const STILL_WITHIN = 0.1;
const MIN_WITNESSES = 3;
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
function coarsely(picture: Picture, box: Box, step: number): Plane {
  const fine = brightnessOf(picture, gridOver(box, step / 2));
  const [width, height] = [fine.width >> 1, fine.height >> 1];
  const data = new Uint8Array(width * height);
  for (let row = 0, i = 0; row < height; row++) {
    for (let column = 0, at = 2 * row * fine.width; column < width; column++, at += 2) {
      data[i++] =
        (fine.data[at] + fine.data[at + 1] + fine.data[at + fine.width] + fine.data[at + fine.width + 1]) >>
        2;
    }
  }
  return { width, height, data };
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
  private readonly coarse: { step: number; plane: Plane; patches: Box[] };

  constructor(first: Picture) {
    const longerSide = Math.max(first.width, first.height);
    this.frame = wholeFrame(first);
    this.fineStep = Math.max(1, longerSide / FINE.samples);
    this.landmarks = sort(landmarksIn(first, this.fineStep, FINE.parts), ({ texture }) => -texture);
    const step = longerSide / COARSE.samples;
    const plane = coarsely(first, this.frame, step);
    this.coarse = { step, plane, patches: cornersIn(plane, COARSE.parts) };
  }

  /** How far the scenery at a place has moved, in upright pixels. */
  shiftAt(place: Point): Point {
    return shiftAt(this.motion, minus(place, centreOf(this.frame)));
  }

  /** Whether the scenery was found. Otherwise the camera is taken to be where it was. */
  follow(picture: Picture, mayLookFar: boolean): boolean {
    if (!this.isBroad(this.landmarks.map(({ centre }) => centre))) return false;
    return (
      this.placeFinely(picture, this.motion) ||
      this.search(picture, REACH.near) ||
      (mayLookFar && this.search(picture, REACH.far))
    );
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
    const broad = groups.filter((group) => this.isBroad(group.map(({ place }) => place)));
    return greatest(broad, ({ length }) => length) ?? [];
  }

  private placeFinely(picture: Picture, guess: Motion): boolean {
    const matches = this.landmarks.map((landmark) => {
      const place = minus(landmark.centre, centreOf(this.frame));
      const expected = shiftAt(guess, place);
      const { shift, score, sharpness } = matchLandmark(landmark, picture, expected);
      return { place, miss: minus(shift, expected), score, sharpness };
    });
    // The fainter corners may be only noise.
    this.sharpness = median(matches.slice(0, (matches.length + 1) >> 1), ({ sharpness }) => sharpness) ?? 1;
    const witnesses = matches.filter(({ score }) => score >= MIN_SCORE);
    const stillWithin = STILL_WITHIN * this.fineStep;
    const inPlace = witnesses.filter(({ miss }) => Math.hypot(miss.x, miss.y) <= stillWithin);
    const isStill = inPlace.length >= Math.max(MIN_WITNESSES, 0.6 * witnesses.length);
    const scenery = isStill ? witnesses : this.sceneryAmong(witnesses, this.fineStep);
    this.usualWitnesses = Math.max(this.usualWitnesses, scenery.length);
    this.grip = scenery.length / Math.max(1, this.usualWitnesses);
    // A few landmarks match anywhere by chance, but not just where they were.
    const holdsStill = isStill && guess === this.motion;
    if (scenery.length === 0 || (this.grip < 1 / 3 && !holdsStill)) return false;
    const change = isStill ? undefined : fitMotion(scenery);
    const furthest = change
      ? max(scenery, ({ place }) => distance(shiftAt(change, place), { x: 0, y: 0 }))
      : 0;
    this.motion =
      change && (furthest ?? 0) > stillWithin
        ? {
            shift: plus(guess.shift, change.shift),
            zoom: guess.zoom + change.zoom,
            roll: guess.roll + change.roll,
          }
        : guess;
    return true;
  }

  private search(picture: Picture, reachShare: number): boolean {
    const { step, plane: first, patches } = this.coarse;
    const plane = coarsely(picture, shifted(this.frame, this.motion.shift), step);
    const reach = Math.round(reachShare * COARSE.samples);
    const witnesses = patches.flatMap((patch) => {
      const { shift, score } = matchPatch(first, patch, plane, { reach: { x: reach, y: reach } });
      return score >= MIN_SCORE ? [{ place: times(centreOf(patch), step), miss: times(shift, step) }] : [];
    });
    const scenery = this.sceneryAmong(witnesses, step);
    if (scenery.length === 0) return false;
    const miss = meanOf(scenery.map((witness) => witness.miss));
    const guess = { ...this.motion, shift: plus(this.motion.shift, miss) };
    if (this.placeFinely(picture, guess)) return true;
    // A blurred picture has no fine landmarks left, so most of the coarse ones must agree.
    if (scenery.length < patches.length / 2) return false;
    if (Math.hypot(miss.x, miss.y) > step / 4) this.motion = guess;
    return true;
  }
}

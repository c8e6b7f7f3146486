// Small corners of the scenery, which show where the camera points and how sharp its picture is.
import { cross, greatest, range } from 'd3-array';
import type { Point } from '../../contract';
import { wholeFrame } from '../../frames/select';
import type { Box, Picture, Plane } from '../../frames/types';
import { centreOf, minus, shifted, times } from '../../maths/geometry';
import { patternOf } from '../match';
import { brightnessOf, gridOver, toPixel } from '../view';

/** In samples. */
const SIDE = 12;
const SIZE = { width: SIDE, height: SIDE };
/** Mean squared slope, in grey levels, that a corner needs in its weaker direction: above a codec's ripples. */
const MIN_TEXTURE = 2;
/** In samples: a slide that ends with a smaller step than this has arrived. */
const SETTLED = 0.15;
const MOST_SLIDES = 4;
/** From a correlation this low, sliding leads nowhere. */
const HOPELESS = 0.3;

interface Slopes {
  xx: number;
  yy: number;
  xy: number;
}

export interface Landmark {
  box: Box;
  centre: Point;
  /** Upright pixels to a sample. */
  step: number;
  texture: number;
  pattern: Float32Array;
  norm: number;
  /** For each sample, how a difference there moves the match: Lucas and Kanade's least squares, solved once. */
  pullX: Float32Array;
  pullY: Float32Array;
  crispness: number;
}

export interface LandmarkMatch {
  /** In upright pixels. */
  shift: Point;
  /** Normalised correlation. */
  score: number;
  /** Fine detail now over fine detail then. */
  sharpness: number;
}

/** The smaller eigenvalue of the slopes' moments. An edge or a blank wall scores nothing; a corner scores well. */
const weakerOf = ({ xx, yy, xy }: Slopes): number => (xx + yy - Math.hypot(xx - yy, 2 * xy)) / 2;

function slopesIn({ width, data }: Plane, patch: Box): Slopes {
  let xx = 0;
  let yy = 0;
  let xy = 0;
  for (let row = patch.y + 1; row < patch.y + SIDE - 1; row++) {
    for (let at = row * width + patch.x + 1, end = at + SIDE - 2; at < end; at++) {
      const across = (data[at + 1] - data[at - 1]) / 2;
      const down = (data[at + width] - data[at - width]) / 2;
      xx += across * across;
      yy += down * down;
      xy += across * down;
    }
  }
  return { xx, yy, xy };
}

/** The most corner-like patch in each part of a plane, so that one moving person cannot outvote the scenery. */
export function cornersIn(plane: Plane, partsPerSide: number): (Box & { texture: number })[] {
  const startsIn = (length: number): number[][] => {
    const startOf = (i: number): number => Math.round(1 + (i * (length - SIDE - 1)) / partsPerSide);
    return range(partsPerSide).map((i) => range(startOf(i), startOf(i + 1), SIDE / 2));
  };
  const rated = (x: number, y: number): Box & { texture: number } => {
    const patch = { x, y, width: SIDE, height: SIDE };
    return { x, y, width: SIDE, height: SIDE, texture: weakerOf(slopesIn(plane, patch)) / SIDE ** 2 };
  };
  return cross(startsIn(plane.width), startsIn(plane.height)).flatMap(([xs, ys]) => {
    const best = greatest(cross(xs, ys, rated), ({ texture }) => texture);
    return best && best.texture >= MIN_TEXTURE ? [best] : [];
  });
}

/** Squared steps between neighbours over squared brightness, so that exposure does not change it. */
function crispnessOf(data: Uint8Array): number {
  let steps = 0;
  let total = 0;
  for (let row = 0; row < SIDE - 1; row++) {
    for (let at = row * SIDE, end = at + SIDE - 1; at < end; at++) {
      const across = data[at + 1] - data[at];
      const down = data[at + SIDE] - data[at];
      steps += across * across + down * down;
      total += data[at];
    }
  }
  return steps / (total * total + 1);
}

function landmarkAt(picture: Picture, box: Box, texture: number): Landmark {
  const plane = picture.luma(box, SIZE);
  const whole = wholeFrame(plane);
  const { values: pattern, norm } = patternOf(plane, whole);
  const { xx, yy, xy } = slopesIn(plane, whole);
  const determinant = xx * yy - xy * xy;
  const [pullX, pullY] = [new Float32Array(pattern.length), new Float32Array(pattern.length)];
  for (let row = 1; row < SIDE - 1; row++) {
    for (let at = row * SIDE + 1, end = at + SIDE - 2; at < end; at++) {
      const across = (pattern[at + 1] - pattern[at - 1]) / 2;
      const down = (pattern[at + SIDE] - pattern[at - SIDE]) / 2;
      pullX[at] = (yy * across - xy * down) / determinant;
      pullY[at] = (xx * down - xy * across) / determinant;
    }
  }
  const crispness = crispnessOf(plane.data);
  return {
    box,
    centre: centreOf(box),
    step: box.width / SIDE,
    texture,
    pattern,
    norm,
    pullX,
    pullY,
    crispness,
  };
}

export function landmarksIn(picture: Picture, step: number, partsPerSide: number): Landmark[] {
  const grid = gridOver(wholeFrame(picture), step);
  return cornersIn(brightnessOf(picture, grid), partsPerSide).map((corner) =>
    landmarkAt(
      picture,
      { ...toPixel(grid, corner), width: SIDE * step, height: SIDE * step },
      corner.texture,
    ),
  );
}

const samples = new Uint8Array(SIDE * SIDE);

/** How well the samples match, and how far they lie past the match, in samples. */
function compare({ pattern, norm, pullX, pullY }: Landmark): Point & { score: number } {
  let total = 0;
  let squares = 0;
  let product = 0;
  for (let i = 0; i < samples.length; i++) {
    total += samples[i];
    squares += samples[i] * samples[i];
    product += samples[i] * pattern[i];
  }
  const mean = total / samples.length;
  const spread = Math.sqrt(squares - total * mean);
  if (!(spread > 0)) return { x: 0, y: 0, score: 0 };
  let x = 0;
  let y = 0;
  for (let i = 0; i < samples.length; i++) {
    const difference = ((samples[i] - mean) * norm) / spread - pattern[i];
    x += pullX[i] * difference;
    y += pullY[i] * difference;
  }
  return { x, y, score: product / (norm * spread) };
}

/** Slides from a guess to where the landmark is, to a fraction of a pixel. It reaches a sample or two. */
export function matchLandmark(landmark: Landmark, picture: Picture, guess: Point): LandmarkMatch {
  const match = { shift: guess, score: 0, sharpness: 0 };
  for (let slide = 0; slide < MOST_SLIDES; slide++) {
    picture.luma(shifted(landmark.box, match.shift), SIZE, samples);
    const past = compare(landmark);
    if (slide > 0 && past.score < match.score) break;
    match.sharpness = crispnessOf(samples) / landmark.crispness;
    match.score = past.score;
    match.shift = minus(match.shift, times(past, landmark.step));
    if (past.x ** 2 + past.y ** 2 < SETTLED ** 2 || past.score < HOPELESS) break;
  }
  return match;
}

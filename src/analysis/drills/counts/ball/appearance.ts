import { median, range, sum, transpose } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import { distance, sigmoid } from '../../../maths/geometry';
import { ballColours, type DiscInView, type Palette } from './colours';
import { discsIn, type Scene } from './discs';
import { shapeOf, toneOf } from './traits';
import type { Disc, View } from './view';

/** Log odds for each of `shapeOf`'s traits, the tone's distance from the ball's, and a constant. A clip's own examples adjust them. */
const USUAL_WEIGHTS = [2, 5, -3, -1.5, 8, -1.5, -4.5];
/** How far, in log odds, examples can easily move a weight. */
const WEIGHT_SLACK = 2;
const FITTING_ROUNDS = 4;
/** Light and blur alone move each part of `toneOf` by this many levels. */
const MIN_TONE_SPREAD = [12, 3.5, 3.5, 6];

export interface RatedDisc extends Disc {
  /** Log odds that it is the ball. */
  odds: number;
}

/** What has been learned of this clip's ball. */
export interface Appearance {
  sceneOf(view: View): Scene;
  /** The places in a scene that might be the ball. */
  rate(scene: Scene): RatedDisc[];
}

const dot = (a: number[], b: number[]): number => a.reduce((total, value, i) => total + value * b[i], 0);

/** Logistic regression by Newton's method, drawn towards `USUAL_WEIGHTS`. */
function fitWeights(balls: number[][], others: number[][]): number[] {
  let weights = USUAL_WEIGHTS;
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    const curvature = weights.map((_, i) => weights.map((__, j) => (i === j ? WEIGHT_SLACK ** -2 : 0)));
    const slope = weights.map((weight, i) => (USUAL_WEIGHTS[i] - weight) / WEIGHT_SLACK ** 2);
    [...balls, ...others].forEach((traits, row) => {
      const chance = sigmoid(dot(weights, traits));
      // A floor under the curvature keeps a step from overshooting on a badly misjudged example.
      const steepness = Math.max(0.02, chance * (1 - chance));
      traits.forEach((trait, i) => {
        slope[i] += ((row < balls.length ? 1 : 0) - chance) * trait;
        traits.forEach((other, j) => (curvature[i][j] += steepness * trait * other));
      });
    });
    const step = solve(new Matrix(curvature), Matrix.columnVector(slope)).to1DArray();
    weights = weights.map((weight, i) => weight + step[i]);
  }
  return weights;
}

/** Returns how unusual a tone is among these, growing slowly so that a half-hidden ball is not ruled out. */
function strangenessAmong(tones: number[][]): (tone: number[]) => number {
  const parts = transpose<number>(tones);
  const usual = parts.map((levels) => median(levels) ?? 0);
  const spread = parts.map((levels, i) =>
    Math.hypot(MIN_TONE_SPREAD[i], 1.5 * (median(levels, (level) => Math.abs(level - usual[i])) ?? 0)),
  );
  return (tone) => Math.log1p(sum(range(tone.length), (i) => ((tone[i] - usual[i]) / spread[i]) ** 2) / 4);
}

/** Learns from groups of known balls, each group counting equally, and from whatever else their views hold. */
export function learnAppearance(palette: Palette, groups: DiscInView[][], radius: number): Appearance {
  const balls = groups.flat();
  const scenesBy =
    (colours: Uint8Array) =>
    (view: View): Scene => ({ view, palette, colours });
  const othersIn = (scene: Scene, ball: Disc): Disc[] =>
    discsIn(scene, radius).filter((disc) => distance(disc, ball) > 1.2 * radius);

  const roughSceneOf = scenesBy(ballColours(palette, groups, []));
  const lookAlikes = balls.flatMap(({ view, disc }) =>
    othersIn(roughSceneOf(view), disc)
      .slice(0, 2)
      .map((other) => ({ view, disc: other })),
  );
  const sceneOf = scenesBy(ballColours(palette, groups, lookAlikes));

  const examples = balls.map(({ view, disc }) => ({ scene: sceneOf(view), disc }));
  const strangeness = strangenessAmong(examples.map(({ scene, disc }) => toneOf(scene, disc)));
  const traitsOf = (scene: Scene, disc: Disc): number[] => [
    ...shapeOf(scene, disc),
    strangeness(toneOf(scene, disc)),
    1,
  ];
  const weights = fitWeights(
    examples.map(({ scene, disc }) => traitsOf(scene, disc)),
    examples.flatMap(({ scene, disc }) => othersIn(scene, disc).map((other) => traitsOf(scene, other))),
  );
  return {
    sceneOf,
    rate: (scene) =>
      discsIn(scene, radius).map((disc) => ({ ...disc, odds: dot(weights, traitsOf(scene, disc)) })),
  };
}

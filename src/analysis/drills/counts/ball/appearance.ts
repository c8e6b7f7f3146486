import { median, range, sort, sum, transpose } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import { distance, sigmoid } from '../../../maths/geometry';
import type { Disc } from '../../../vision/discs';
import { ballColours, type ColourTable, type Example } from './colours';
import type { Glimpse } from './glimpses';
import { discsIn } from './search';
import { shapeOf, type Tinted, toneOf } from './traits';

/** Log odds for each of `shapeOf`'s traits, the tone's distance from the ball's, and a constant. A clip's own examples adjust them. */
const USUAL_WEIGHTS = [2, 5, -3, -1.5, 8, -1.5, -4.5];
/** How far, in log odds, examples can easily move a weight. */
const WEIGHT_SLACK = 2;
const FITTING_ROUNDS = 4;
/** Light and blur alone move each part of `toneOf` by this many levels. */
const MIN_TONE_SPREAD = [12, 3.5, 3.5, 6];
/** Five spreads from the usual tone: a shoe, a face or another ball. */
const MAX_STRANGENESS = 2;
/** In log odds. Where there is a second ball, what looks this nearly like the first is no counter-example. */
const TWIN_ODDS = 2;

export interface RatedDisc {
  disc: Disc;
  /** Log odds that it is the ball. */
  odds: number;
}

/** What has been learned of this clip's ball: it gives the places in a glimpse that might be it. Its size is in body heights. */
export type Appearance = (glimpse: Glimpse, size: number) => RatedDisc[];

interface Lesson {
  colours: ColourTable;
  ballTraits: number[][];
  /** For each ball, the other discs in its glimpse. */
  others: (Example & { traits: number[] })[][];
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

const toneIn = ({ glimpse, disc }: Example): number[] => toneOf(glimpse, disc);

/** Those that are like the surer half in tone. */
export function agreeing<One extends Example & { score: number }>(sightings: One[]): One[] {
  const surest = sort(sightings, ({ score }) => -score).slice(0, (sightings.length >> 1) + 1);
  const strangeness = strangenessAmong(surest.map(toneIn));
  return sightings.filter((one) => one === surest[0] || strangeness(toneIn(one)) <= MAX_STRANGENESS);
}

/** Learns from groups of known balls, and from whatever else their glimpses hold. */
export function learnAppearance(groups: Example[][], size: number, hasTwin: boolean): Appearance {
  const balls = groups.flat();
  const strangeness = strangenessAmong(balls.map(toneIn));
  const traitsOf = (tinted: Tinted, disc: Disc): number[] => [
    ...shapeOf(tinted, disc),
    strangeness(toneOf(tinted.glimpse, disc)),
    1,
  ];

  const lessonWith = (lookAlikes: Example[]): Lesson => {
    const colours = ballColours(groups, lookAlikes);
    const ballTraits = balls.map(({ glimpse, disc }) => traitsOf({ glimpse, colours }, disc));
    const twinOdds = (median(ballTraits, (traits) => dot(USUAL_WEIGHTS, traits)) ?? 0) - TWIN_ODDS;
    const others = balls.map(({ glimpse, disc: ball }) =>
      discsIn({ glimpse, colours }, size)
        .filter((disc) => distance(disc, ball) > 0.6 * ball.width)
        .map((disc) => ({ glimpse, disc, traits: traitsOf({ glimpse, colours }, disc) }))
        .filter(({ traits }) => !hasTwin || dot(USUAL_WEIGHTS, traits) < twinOdds),
    );
    return { colours, ballTraits, others };
  };
  const { colours, ballTraits, others } = lessonWith(
    lessonWith([]).others.flatMap((some) => some.slice(0, 2)),
  );
  const weights = fitWeights(
    ballTraits,
    others.flat().map(({ traits }) => traits),
  );
  return (glimpse) => {
    const tinted = { glimpse, colours };
    return discsIn(tinted, size).map((disc) => ({ disc, odds: dot(weights, traitsOf(tinted, disc)) }));
  };
}

/** Before its colours are known, a ball is anything round that moves. */
export const UNKNOWN_BALL: Appearance = (glimpse, size) =>
  discsIn({ glimpse }, size).map((disc) => ({
    disc,
    odds: dot(USUAL_WEIGHTS, [...shapeOf({ glimpse }, disc), 0, 1]),
  }));

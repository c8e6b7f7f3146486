import { cross, range, sum } from 'd3-array';
import type { Course, Place, Sightline } from './course';

/** Most athletes have no tripod: the phone is on the floor, a bag, a chair, or held at the chest. */
const PHONE_UP_M = [0.1, 0.1, 0.5, 0.9, 1.2, 1.5];
const LANES_M = range(-2.975, 3, 0.05);
/** "Close beside the cones": clear of them by a shoulder's width, and seldom over a metre off. As a log-normal. */
const BESIDE = { usualM: 0.4, spread: 0.6 };
/** A painted line can be run over anywhere. */
const OVER_PAINT_M = 0.6;
/** How often someone else, or a shadow, makes a cone seem hidden. */
const HIDDEN_BY_CHANCE = 0.05;
/** Legs that pass in front of a cone this tall nearly always hide it. A flat one is stepped over. */
const TALL_CONE = { heightM: 0.2, hidden: 0.9 };

/** Something whose true place is known to within `errorM`, and where it seemed to be. */
export interface Clue {
  axis: keyof Place;
  spot: Place;
  seenM: number;
  errorM: number;
}

/** What the start cone showed as the athlete's legs went by it. */
export interface ConePass {
  heightM: number;
  hidden: boolean;
}

export interface Estimate {
  mean: number;
  deviation: number;
}

/** Averages a quantity over every sightline, by how well each explains the clip. */
export type Lane = (valueFrom: (sightline: Sightline) => number) => Estimate;

/** Student's t with four degrees of freedom, so that one misread foot cannot decide. */
const chanceOf = (deviations: number): number => (1 + deviations ** 2 / 4) ** -2.5;

function chanceOfLane(behindM: number, pass: ConePass | undefined): number {
  if (!pass) return chanceOf(behindM / OVER_PAINT_M);
  const beside = Math.exp(-((Math.log(Math.abs(behindM) / BESIDE.usualM) / BESIDE.spread) ** 2) / 2);
  const inFront = TALL_CONE.hidden * Math.min(1, pass.heightM / TALL_CONE.heightM);
  const hidden = behindM > 0 ? HIDDEN_BY_CHANCE : inFront;
  return (beside / Math.abs(behindM)) * (pass.hidden ? hidden : 1 - hidden);
}

/**
 * An athlete who runs beyond the cones lines up with the finish late. From waist height their feet show how far
 * beyond. From the floor they do not, and it rests on which side of the cone they passed and where they were set.
 */
export function laneFrom(course: Course, clues: Clue[], pass: ConePass | undefined): Lane {
  const sightlines = cross(LANES_M, PHONE_UP_M, (behindM, phoneUpM) => ({ behindM, phoneUpM }));
  const chances = sightlines.map((sightline) =>
    clues.reduce(
      (chance, { axis, spot, seenM, errorM }) =>
        chance * chanceOf((course.seenAt(spot, sightline)[axis] - seenM) / errorM),
      chanceOfLane(sightline.behindM, pass),
    ),
  );
  const meanOf = (values: number[]): number => sum(values, (value, i) => value * chances[i]) / sum(chances);
  return (valueFrom) => {
    const values = sightlines.map(valueFrom);
    const mean = meanOf(values);
    return { mean, deviation: Math.sqrt(meanOf(values.map((value) => (value - mean) ** 2))) };
  };
}

import type { Point } from '../../contract';
import type { Picture } from '../../frames/types';
import { findCone } from './cones';
import { type Course, courseBetween } from './course';
import type { RunRules } from './rules';

/** How far from a tap its cone may be, and how far from the picture's midpoint the shuttle's middle cone. */
const TAP_REACH_M = 0.25;
const MIDDLE_REACH_M = 0.6;

export interface Lines {
  course: Course;
  /** Whether both markers were moved onto cones, which makes them exact and proves that they are not stale. */
  onCones: boolean;
  /** Undefined for a shuttle with no cone on its middle line. */
  finishM?: number;
}

/** Corrects the athlete's taps from a picture in which nobody stands at the cones. */
export function linesIn(picture: Picture, tapped: Course, rules: RunRules): Lines {
  const coneNear = (point: Point, reachM: number): Point | undefined =>
    findCone(picture, point, reachM, tapped.pixelsPerM);
  const [first, second] = tapped.markers.map((tap) => coneNear(tap, TAP_REACH_M));
  const course = courseBetween(
    [first ?? tapped.markers[0], second ?? tapped.markers[1]],
    rules.lengthM,
    picture,
  );
  const onCones = Boolean(first && second);
  if (rules.turns === 0) return { course, onCones, finishM: rules.finishM };
  const middle = coneNear(course.pixelOf({ alongM: rules.finishM, upM: 0 }), MIDDLE_REACH_M);
  return { course, onCones, finishM: middle && course.placeOf(middle).alongM };
}

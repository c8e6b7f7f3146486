import { cross, greatest, quantile, range } from 'd3-array';
import type { Point } from '../../contract';
import type { Size } from '../../frames/types';
import { distance } from '../../maths/geometry';
import { cellAt, toCell, type View } from '../../vision/view';
import { type Cone, conesIn } from './cones';
import { type Course, courseBetween } from './course';
import type { RunRules } from './rules';

/** How far a finger lands from a cone's foot: to either side, on its tip, or under it. */
const SLIP_M = { along: 0.6, up: 0.4 };
/** Further than this above or below the marks, a line or a cone is no part of the course. */
const ON_COURSE_M = 0.2;
/** With less colour than this, in levels, a cone is white: so are shoes and litter. */
const MIN_VIVIDNESS = 15;
/** A white cone is believed only as one of a pair, and when it is taller than a scrap of paint looks. */
const MIN_WHITE_HEIGHT_M = 0.12;
/** A line across the course: half the length that must show, and a width that clears its paint. */
const PAINT_M = { halfLength: 0.25, clear: 0.08 };
/** It slants in the picture by at least this, from knee height. Lanes run level. */
const MIN_PAINT_SLANT_RAD = 0.14;
/** In levels of brightness, along four fifths of that length. Video keeps too little colour for a thin line. */
const MIN_PAINT_CONTRAST = 15;
/** How far from the true line a mark may be left, by what was found at it. */
const SLACK_M = { cone: 0.015, paint: 0.15, nothing: 0.5 };

/** What the less certain mark rests on. */
export type Footing = keyof typeof SLACK_M;

export interface Lines {
  /** Between the cones, where they were found. */
  course: Course;
  footing: Footing;
  /** One deviation of the finish line's place. */
  slackM: number;
  /** Those on the drill's lines: the marked two, and a shuttle's middle one. */
  cones: Cone[];
  middleM?: number;
  /** A mark has no cone, while one stands elsewhere on the course. */
  missedCone: boolean;
}

/** The place nearest to a mark on a painted or taped line, which leans towards the middle of the picture. */
function paintNear(mark: Point, inwards: number, ground: View, pixelsPerM: number): Point | undefined {
  const slants = range(MIN_PAINT_SLANT_RAD, Math.PI / 2, MIN_PAINT_SLANT_RAD / 3);
  const offsetsM = range(-ON_COURSE_M, ON_COURSE_M, ground.step / pixelsPerM / 2);
  const candidates = cross(slants, offsetsM, (slant, offsetM) => {
    const [cos, sin] = [Math.cos(slant), Math.sin(slant)];
    const pixelAt = (alongM: number, asideM: number): Point => ({
      x: mark.x + inwards * pixelsPerM * (alongM * cos + (offsetM + asideM) * sin),
      y: mark.y - pixelsPerM * (alongM * sin - (offsetM + asideM) * cos),
    });
    const contrasts = range(-1, 1.1, 0.2).map((share) => {
      const [near, on, far] = [-PAINT_M.clear, 0, PAINT_M.clear].map((asideM) => {
        const { x, y } = toCell(ground, pixelAt(share * PAINT_M.halfLength, asideM));
        return ground.y[cellAt(ground, x, y)];
      });
      return Math.max(on - Math.max(near, far), Math.min(near, far) - on);
    });
    // A line shows evenly along its length. A lane that is crossed shows in one place.
    const [weak = 0, strong = 0] = [0.2, 0.9].map((share) => quantile(contrasts, share));
    return { at: pixelAt(0, 0), contrast: weak >= strong / 2 ? weak : 0 };
  });
  const best = greatest(candidates, ({ contrast }) => contrast);
  return best && best.contrast >= MIN_PAINT_CONTRAST ? best.at : undefined;
}

/** The largest and most vivid cone within a slip of a place, with nearer ones preferred. */
function coneNear(alongM: number, cones: Cone[], course: Course): Cone | undefined {
  function slipOf({ foot }: Cone): number {
    const place = course.placeOf(foot);
    return Math.max(Math.abs(place.alongM - alongM) / SLIP_M.along, Math.abs(place.upM) / SLIP_M.up);
  }
  const inReach = cones.filter((cone) => slipOf(cone) <= 1);
  return greatest(inReach, (cone) => (cone.vividness * cone.areaM2) / (1 + (2 * slipOf(cone)) ** 2));
}

/** Moves the athlete's marks onto the things that they meant, in a view of the empty ground. */
export function linesOn(ground: View, marked: Course, rules: RunRules, frame: Size): Lines {
  const all = conesIn(ground, marked);
  const vivid = all.filter(({ vividness }) => vividness >= MIN_VIVIDNESS);
  const endsAmong = (cones: Cone[]): (Cone | undefined)[] =>
    [0, rules.lengthM].map((alongM) => coneNear(alongM, cones, marked));
  const tall = all.filter(({ heightM }) => heightM >= MIN_WHITE_HEIGHT_M);
  const likely = !endsAmong(vivid).some(Boolean) && endsAmong(tall).every(Boolean) ? tall : vivid;
  const ends = endsAmong(likely);
  const [first, second] = marked.markers.map(
    (mark, end) =>
      ends[end]?.foot ?? paintNear(mark, (end ? -1 : 1) * marked.direction, ground, marked.pixelsPerM),
  );
  const course = courseBetween(
    [first ?? marked.markers[0], second ?? marked.markers[1]],
    rules.lengthM,
    frame,
  );

  const middle = rules.turns > 0 ? coneNear(rules.lengthM / 2, likely, course) : undefined;
  const cones = [...ends, middle].filter((cone) => cone !== undefined);
  const [one, other] = ends;
  const onCones = one && other && (middle || rules.turns === 0);
  const footing = onCones ? 'cone' : first && second ? 'paint' : 'nothing';
  const isStray = (cone: Cone): boolean =>
    Math.abs(course.placeOf(cone.foot).upM) <= ON_COURSE_M &&
    cones.every(({ foot }) => distance(foot, cone.foot) > SLIP_M.along * course.pixelsPerM);
  return {
    course,
    footing,
    slackM: SLACK_M[footing],
    cones,
    middleM: middle && course.placeOf(middle.foot).alongM,
    missedCone: !(one && other) && vivid.some(isStray),
  };
}

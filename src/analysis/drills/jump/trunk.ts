import { least, max, sort, sum } from 'd3-array';
import type { Point } from '../../contract';
import type { Plane } from '../../frames/types';
import { fitPolynomial } from '../../maths/fit';
import { midpoint } from '../../maths/geometry';
import { matchPatch } from '../../vision/match';
import type { Body } from '../../vision/athlete/body';
import { brightnessOf, gridOver } from '../../vision/view';
import { dropIn, GRAVITY } from './gravity';
import type { Still } from './stance';

/** Where a part of the body is in one still, in body heights from its place near the apex. */
export interface TrunkLevel {
  timeSec: number;
  drop: number;
}

/** The body's own parabola, which no shadow touches and no tuck lengthens. */
export interface Fall {
  apexSec: number;
  /** How far the body's parts differ about that time. */
  errorSec: number;
  /** How fast the body fell, over how fast gravity would take an athlete of typical height. */
  gravityShare: number;
}

/** In body heights: the patch that is followed, narrow enough to hold no scenery, and how far it may be from where gravity puts it. */
const PATCH = { width: 0.11, height: 0.16 };
const REACH = { x: 0.025, y: 0.05 };
const CELLS_PER_BODY = 80;
const MIN_SCORE = 0.5;
/** In body heights: no patch is followed more exactly. */
const LEVEL_NOISE = 0.0005;
/** A part that falls this share faster or slower than the freest is following an arm or the scenery. */
const MAX_STRAY = 0.25;
/** A parabola fits fewer levels than this whatever they are. */
const MIN_LEVELS = 5;

/** Follows a part of the body from the apex, both ways, for as long as it keeps its shape. */
function pathOf(stills: Still[], top: Still, apexSec: number, part: Point, bodyHeight: number): TrunkLevel[] {
  const inCells = (bodyHeights: number): number => Math.round(bodyHeights * CELLS_PER_BODY);
  const reach = { x: inCells(REACH.x), y: inCells(REACH.y) };
  const patch = {
    x: reach.x + 1,
    y: reach.y + 1,
    width: inCells(PATCH.width),
    height: inCells(PATCH.height),
  };
  const step = bodyHeight / CELLS_PER_BODY;
  const [width, height] = [(patch.width + 2 * patch.x) * step, (patch.height + 2 * patch.y) * step];
  const planeAt = ({ picture }: Still, x: number, y: number): Plane =>
    brightnessOf(picture, gridOver({ x: x - width / 2, y: y - height / 2, width, height }, step));

  const atTop = planeAt(top, part.x, part.y);
  const path = [{ timeSec: top.timeSec, drop: 0 }];
  for (const side of [-1, 1]) {
    let { x, y } = part;
    for (let at = stills.indexOf(top) + side; stills[at]; at += side) {
      const [from, to] = [stills[at - side], stills[at]];
      y += bodyHeight * (dropIn(to.timeSec - apexSec) - dropIn(from.timeSec - apexSec));
      const { shift, score } = matchPatch(atTop, patch, planeAt(to, x, y), { reach });
      if (score < MIN_SCORE) break;
      [x, y] = [x + shift.x * step, y + shift.y * step];
      path.push({ timeSec: to.timeSec, drop: (y - part.y) / bodyHeight });
    }
  }
  return sort(path, ({ timeSec }) => timeSec);
}

/** The paths of several parts of a body through the stills of its flight. `top` is the still that it was seen in. */
export function trunkPaths(airborne: Still[], top: Still, apexSec: number, body: Body): TrunkLevel[][] {
  const { head, shoulders, chest, hips, height } = body;
  const parts = [head, midpoint(shoulders, chest), midpoint(chest, hips), hips];
  return parts.map((part) => pathOf(airborne, top, apexSec, part, height));
}

/** The fall that the parts agree on. Swinging arms, loose cloth and scenery each lead some of them astray. */
export function fallOf(paths: TrunkLevel[][]): Fall | undefined {
  const longest = max(paths, ({ length }) => length) ?? 0;
  const fits = paths.flatMap((path) => {
    const samples = path.map(({ timeSec, drop }) => ({ x: timeSec, y: drop }));
    const fit = path.length >= Math.max(MIN_LEVELS, 0.8 * longest) && fitPolynomial(samples, 2);
    if (!fit || fit.coefficients[2] <= 0) return [];
    const [, slope, bend] = fit.coefficients;
    const weight = 1 / (fit.rms ** 2 + LEVEL_NOISE ** 2);
    return { apexSec: fit.origin - slope / (2 * bend), gravityShare: (2 * bend) / GRAVITY, weight };
  });
  const freest = least(fits, ({ gravityShare }) => Math.abs(gravityShare - 1))?.gravityShare ?? 1;
  const free = fits.filter(({ gravityShare }) => Math.abs(gravityShare / freest - 1) <= MAX_STRAY);
  if (free.length === 0) return undefined;
  const meanOf = (value: (fit: (typeof fits)[number]) => number): number =>
    sum(free, (fit) => fit.weight * value(fit)) / sum(free, ({ weight }) => weight);
  const apexSec = meanOf((fit) => fit.apexSec);
  const errorSec = Math.sqrt(meanOf((fit) => (fit.apexSec - apexSec) ** 2));
  return { apexSec, errorSec, gravityShare: meanOf((fit) => fit.gravityShare) };
}

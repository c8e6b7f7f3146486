import { bisector, cross, least, range, sum } from 'd3-array';
import type { Point } from '../../contract';
import type { Box } from '../../frames/types';
import { centreOf, lerp } from '../../maths/geometry';
import { RIM_WIDTH_M } from './hoop';

/** Between the school line (6.0 m) and the professional one (7.2 m). The marks, not this, place the line. */
const LINE_RADIUS_M = { usual: 6.6, spread: 0.6 };
/** What is usual, and by how much it varies: the rim's height as its taps scale it, and the phone's, in metres. */
const RIM_HEIGHT_M = { usual: 3.05, spread: 0.45 };
const CAMERA_HEIGHT_M = { usual: 1.3, spread: 1 };
/** A phone's main lens, in lengths of the frame's longer side. */
const FOCAL_LENGTH = 0.78;
/** How far the marks may lie from a circle, as a share of its radius. */
const MARK_SPREAD = 0.035;
/** Past its last mark the line is a guess, which strays by up to this much for each radian around the hoop. */
const STRAY_M = 1;

/** A place on the floor, from under the rim. The bearing is 0 towards the camera. */
interface Spot {
  bearing: number;
  radiusM: number;
}

interface Heights {
  rimM: number;
  cameraM: number;
}

const horizonOf = ({ rimM, cameraM }: Heights): number => (rimM - cameraM) / RIM_WIDTH_M;

/** From the picture to the floor, for a level camera. */
function floorMap(frame: Box, heights: Heights): (point: Point) => Spot {
  const axisX = centreOf(frame).x;
  const hoopDistanceM = FOCAL_LENGTH * Math.max(frame.width, frame.height) * RIM_WIDTH_M;
  return ({ x, y }) => {
    const belowHorizonM = RIM_WIDTH_M * (y - horizonOf(heights));
    // Above the horizon there is no floor: such a point is taken as ten times as far as the hoop.
    const depth = 1 / Math.max(belowHorizonM / heights.cameraM, 0.1);
    const acrossM = ((x - axisX) * depth + axisX) * RIM_WIDTH_M;
    const nearerM = (1 - depth) * hoopDistanceM;
    return { bearing: Math.atan2(acrossM, nearerM), radiusM: Math.hypot(acrossM, nearerM) };
  };
}

/** The heights that best put the marks on a circle around the hoop, without being far from the usual ones. */
function likeliestHeights(marks: readonly Point[], frame: Box): Heights {
  const oddness = (value: number, { usual, spread }: typeof RIM_HEIGHT_M): number =>
    ((value - usual) / spread) ** 2;
  function misfit(heights: Heights): number {
    const radiiM = marks.map(floorMap(frame, heights)).map(({ radiusM }) => radiusM);
    const lineM = sum(radiiM) / radiiM.length;
    const offCircle = sum(radiiM, (radiusM) => ((radiusM / lineM - 1) / MARK_SPREAD) ** 2);
    return (
      offCircle +
      oddness(lineM, LINE_RADIUS_M) +
      oddness(heights.rimM, RIM_HEIGHT_M) +
      oddness(heights.cameraM, CAMERA_HEIGHT_M)
    );
  }
  const candidates = cross(range(1.5, 4.5, 0.04), range(0.1, 5, 0.05), (rimM, cameraM) => ({
    rimM,
    cameraM,
  }));
  return least(candidates, misfit) ?? candidates[0];
}

const byBearing = bisector((spot: Spot) => spot.bearing);

/** The floor as the athlete's marks show it. All points are in rim widths. */
export interface Court {
  /** How many metres behind the three-point line a place on the floor is: negative inside it. */
  behindLineM(feet: Point): number;
  /** How far off that may be because the line was not marked this far round. */
  unmarkedM(feet: Point): number;
  /** How high above the floor a point is, given how much larger things look there than at the hoop. */
  heightM(point: Point, scale: number): number;
}

/** On the floor the line is nearly a circle, so it is joined up, and carried past its last marks, there. */
export function courtFrom(marks: readonly Point[], frame: Box): Court {
  const heights = likeliestHeights(marks, frame);
  const toFloor = floorMap(frame, heights);
  const line = marks.map(toFloor).sort((a, b) => a.bearing - b.bearing);
  return {
    behindLineM(feet) {
      const { bearing, radiusM } = toFloor(feet);
      const next = byBearing.left(line, bearing);
      const [from, to] = [line[Math.max(0, next - 1)], line[Math.min(line.length - 1, next)]];
      const share = from === to ? 0 : (bearing - from.bearing) / (to.bearing - from.bearing);
      return radiusM - lerp(from.radiusM, to.radiusM, share);
    },
    unmarkedM(feet) {
      const { bearing } = toFloor(feet);
      return STRAY_M * Math.max(0, line[0].bearing - bearing, bearing - line[line.length - 1].bearing);
    },
    heightM: ({ y }, scale) => heights.cameraM + ((horizonOf(heights) - y) * RIM_WIDTH_M) / scale,
  };
}

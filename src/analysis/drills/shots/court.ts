import { bisector, cross, least, range, sum } from 'd3-array';
import type { Point } from '../../contract';
import type { Box } from '../../frames/types';
import { centreOf, lerp } from '../../maths/geometry';
import { RIM_WIDTH_M } from './hoop';

/** Between the school line (6.0 m) and the professional one (7.2 m). The marks, not this, place the line. */
const LINE_RADIUS_M = 6.6;
/** What is usual, and by how much it varies: the rim's height as its taps scale it, and the phone's, in metres. */
const RIM_HEIGHT_M = { usual: 3.05, spread: 0.45 };
const CAMERA_HEIGHT_M = { usual: 1.3, spread: 1 };
/** A phone's main lens, in lengths of the frame's longer side. */
const FOCAL_LENGTH = 0.78;
/** How far the marks may lie from a circle, as a share of its radius. */
const MARK_SPREAD = 0.06;

/** A place on the floor, from under the rim. The bearing is 0 towards the camera. */
interface Spot {
  bearing: number;
  radiusM: number;
}

/** From the picture to the floor, for a level camera at this height. */
function floorMap(frame: Box, rimHeightM: number, cameraHeightM: number): (point: Point) => Spot {
  const axisX = centreOf(frame).x;
  const hoopDistanceM = FOCAL_LENGTH * Math.max(frame.width, frame.height) * RIM_WIDTH_M;
  const horizonY = (rimHeightM - cameraHeightM) / RIM_WIDTH_M;
  return ({ x, y }) => {
    // Above the horizon there is no floor: such a point is taken as very far away.
    const depth = cameraHeightM / Math.max(RIM_WIDTH_M * (y - horizonY), 0.1 * cameraHeightM);
    const acrossM = ((x - axisX) * depth + axisX) * RIM_WIDTH_M;
    const nearerM = (1 - depth) * hoopDistanceM;
    return { bearing: Math.atan2(acrossM, nearerM), radiusM: Math.hypot(acrossM, nearerM) };
  };
}

function likeliestFloorMap(marks: readonly Point[], frame: Box): (point: Point) => Spot {
  const oddness = (value: number, { usual, spread }: typeof RIM_HEIGHT_M): number =>
    ((value - usual) / spread) ** 2;
  const misfit = ([rimM, cameraM]: [number, number]): number =>
    oddness(rimM, RIM_HEIGHT_M) +
    oddness(cameraM, CAMERA_HEIGHT_M) +
    sum(
      marks.map(floorMap(frame, rimM, cameraM)),
      ({ radiusM }) => (Math.log(radiusM / LINE_RADIUS_M) / MARK_SPREAD) ** 2,
    );
  const heights = least(cross(range(1.5, 4.5, 0.04), range(0.1, 5, 0.05)), misfit);
  return floorMap(frame, ...(heights ?? [RIM_HEIGHT_M.usual, CAMERA_HEIGHT_M.usual]));
}

const byBearing = bisector((spot: Spot) => spot.bearing);

/**
 * Returns a function that says how many metres behind the three-point line a place on the floor is. On the
 * floor the line is nearly a circle, so it is joined up, and carried past its last marks, there and not in
 * the picture. All arguments are in rim widths.
 */
export function threePointLine(marks: readonly Point[], frame: Box): (feet: Point) => number {
  const toFloor = likeliestFloorMap(marks, frame);
  const line = marks.map(toFloor).sort((a, b) => a.bearing - b.bearing);
  return (feet) => {
    const { bearing, radiusM } = toFloor(feet);
    const next = byBearing.left(line, bearing);
    const [from, to] = [line[Math.max(0, next - 1)], line[Math.min(line.length - 1, next)]];
    const share = from === to ? 0 : (bearing - from.bearing) / (to.bearing - from.bearing);
    return radiusM - lerp(from.radiusM, to.radiusM, share);
  };
}

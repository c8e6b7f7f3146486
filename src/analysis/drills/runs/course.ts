import { MAX_SLANT_RAD, MIN_SPAN_SHARE } from '@/lib/markerLimits';
import type { Point } from '../../contract';
import type { Box, Size } from '../../frames/types';
import { clamp, distance } from '../../maths/geometry';
import { refusal } from './refusals';

/** Phones' main cameras see 63 to 73 degrees along the long side of a video. */
const FIELD_OF_VIEW_RAD = (68 * Math.PI) / 180;
/** Waist height, as the setup card asks. It scales only the small correction for running beside the cones. */
const CAMERA_HEIGHT_M = 1.15;

export interface Place {
  /** From the first marker towards the second. */
  alongM: number;
  upM: number;
  /** Beyond the cones' line, as seen from the phone. */
  behindM?: number;
}

/** A pinhole camera that faces the course squarely, with its roll, tilt and distance taken from the markers. */
export interface Course {
  markers: [Point, Point];
  lengthM: number;
  /** On the cones' line. */
  pixelsPerM: number;
  /** 1 when the second marker is to the right of the first, otherwise -1. */
  direction: number;
  /** Where a pixel lies, given how far behind the cones' line it is. */
  placeOf(point: Point, behindM?: number): Place;
  /** How far behind the cones' line a pixel on the ground is. */
  behindOf(ground: Point): number;
  pixelOf(place: Place): Point;
  /** The upright box that holds the rectangle between two places. */
  boxOf(from: Place, to: Place): Box;
}

function turn([a, b]: readonly [number, number], angle: number): [number, number] {
  return [a * Math.cos(angle) - b * Math.sin(angle), a * Math.sin(angle) + b * Math.cos(angle)];
}

export function courseBetween([first, second]: [Point, Point], lengthM: number, frame: Size): Course {
  const longSide = Math.max(frame.width, frame.height);
  if (distance(first, second) < MIN_SPAN_SHARE * longSide) throw refusal('markers_too_close');
  const roll = Math.atan((second.y - first.y) / (second.x - first.x));
  if (Math.abs(roll) > MAX_SLANT_RAD) throw refusal('not_side_on');

  const focal = longSide / 2 / Math.tan(FIELD_OF_VIEW_RAD / 2);
  const pixelsPerM = distance(first, second) / lengthM;
  const direction = Math.sign(second.x - first.x);
  const levelled = ({ x, y }: Point): [number, number] =>
    turn([(x - frame.width / 2) / focal, (y - frame.height / 2) / focal], -roll);
  const lineSlope = levelled(first)[1];
  const rangeM = (focal / pixelsPerM) * Math.hypot(1, lineSlope);
  const tilt = Math.asin(clamp(CAMERA_HEIGHT_M / rangeM, 0, 1)) - Math.atan(lineSlope);
  const lineDepthM = Math.sqrt(rangeM ** 2 - CAMERA_HEIGHT_M ** 2);

  /** Metres sideways and down for each metre straight out from the phone. */
  function rayOf(point: Point): { side: number; down: number } {
    const [x, y] = levelled(point);
    const [out, down] = turn([1, y], tilt);
    return { side: x / out, down: down / out };
  }
  const firstSideM = rayOf(first).side * lineDepthM;

  function pixelOf({ alongM, upM, behindM = 0 }: Place): Point {
    const [out, down] = turn([lineDepthM + behindM, CAMERA_HEIGHT_M - upM], -tilt);
    const [x, y] = turn([(firstSideM + direction * alongM) / out, down / out], roll);
    return { x: frame.width / 2 + focal * x, y: frame.height / 2 + focal * y };
  }

  return {
    markers: [first, second],
    lengthM,
    pixelsPerM,
    direction,
    pixelOf,
    placeOf(point, behindM = 0) {
      const { side, down } = rayOf(point);
      const depthM = lineDepthM + behindM;
      return {
        alongM: direction * (side * depthM - firstSideM),
        upM: CAMERA_HEIGHT_M - down * depthM,
        behindM,
      };
    },
    behindOf: (ground) => CAMERA_HEIGHT_M / Math.max(0, rayOf(ground).down) - lineDepthM,
    boxOf(from, to) {
      const corners = [from, to, { ...from, upM: to.upM }, { ...to, upM: from.upM }].map(pixelOf);
      const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
      const [x, y] = [Math.max(0, Math.min(...xs)), Math.max(0, Math.min(...ys))];
      const [right, bottom] = [
        Math.min(frame.width, Math.max(...xs)),
        Math.min(frame.height, Math.max(...ys)),
      ];
      return { x, y, width: right - x, height: bottom - y };
    },
  };
}

import { extent } from 'd3-array';
import { MAX_SLANT_RAD, MIN_SPAN_SHARE } from '@/lib/markerLimits';
import type { Point } from '../../contract';
import type { Box, Size } from '../../frames/types';
import { clamp, distance } from '../../maths/geometry';
import { refusal } from './refusals';

/** Phones' main cameras see 63 to 73 degrees along the long side of a video. */
const FIELD_OF_VIEW_RAD = (68 * Math.PI) / 180;

/** A place on the upright plane through the cones. Anything off that plane has the place that it lines up with. */
export interface Place {
  /** From the first marker towards the second. */
  alongM: number;
  upM: number;
}

/** The two things that the markers do not show. */
export interface Sightline {
  /** How far beyond the cones the athlete runs, as seen from the phone. */
  behindM: number;
  phoneUpM: number;
}

export interface Course {
  markers: [Point, Point];
  lengthM: number;
  pixelsPerM: number;
  /** 1 when the second marker is to the right of the first, otherwise -1. */
  direction: number;
  placeOf(pixel: Point): Place;
  pixelOf(place: Place): Point;
  /** The upright box, inside the frame, that holds the rectangle between two places. */
  boxOf(from: Place, to: Place): Box;
  /** Where a spot in the athlete's lane seems to be, through a pinhole camera that faces the course squarely. */
  seenAt(spot: Place, sightline: Sightline): Place;
}

export function courseBetween([first, second]: [Point, Point], lengthM: number, frame: Size): Course {
  const longSide = Math.max(frame.width, frame.height);
  if (distance(first, second) < MIN_SPAN_SHARE * longSide) throw refusal('markers_too_close');
  const roll = Math.atan((second.y - first.y) / (second.x - first.x));
  if (Math.abs(roll) > MAX_SLANT_RAD) throw refusal('not_side_on');

  const pixelsPerM = distance(first, second) / lengthM;
  const direction = Math.sign(second.x - first.x);
  const [cos, sin] = [Math.cos(roll), Math.sin(roll)];
  const placeOf = ({ x, y }: Point): Place => ({
    alongM: (direction * ((x - first.x) * cos + (y - first.y) * sin)) / pixelsPerM,
    upM: ((x - first.x) * sin - (y - first.y) * cos) / pixelsPerM,
  });
  const pixelOf = ({ alongM, upM }: Place): Point => ({
    x: first.x + pixelsPerM * (direction * alongM * cos + upM * sin),
    y: first.y + pixelsPerM * (direction * alongM * sin - upM * cos),
  });
  const aim = placeOf({ x: frame.width / 2, y: frame.height / 2 });
  const rangeM = longSide / 2 / Math.tan(FIELD_OF_VIEW_RAD / 2) / pixelsPerM;

  return {
    markers: [first, second],
    lengthM,
    pixelsPerM,
    direction,
    placeOf,
    pixelOf,
    boxOf(from, to) {
      const corners = [from, to, { ...from, upM: to.upM }, { ...to, upM: from.upM }].map(pixelOf);
      const [x = 0, right = 0] = extent(corners, (corner) => clamp(corner.x, 0, frame.width));
      const [y = 0, bottom = 0] = extent(corners, (corner) => clamp(corner.y, 0, frame.height));
      return { x, y, width: right - x, height: bottom - y };
    },
    seenAt({ alongM, upM }, { behindM, phoneUpM }) {
      const dip = Math.asin(phoneUpM / Math.hypot(rangeM, aim.upM)) - Math.atan(aim.upM / rangeM);
      const shrink = rangeM / (rangeM + behindM * Math.cos(dip) - upM * Math.sin(dip));
      return {
        alongM: aim.alongM + shrink * (alongM - aim.alongM),
        upM: aim.upM + shrink * (upM * Math.cos(dip) + behindM * Math.sin(dip) - aim.upM),
      };
    },
  };
}

import { DRILLS, type DrillCode } from '@/lib/drills';
import type { Marks, Point } from './contract';
import type { Size } from './frames/types';

export const ARC_POINTS = { min: 3, max: 7 };

const isFraction = (value: number): boolean => value >= 0 && value <= 1;

/** What is wrong with these marks for this drill, if anything. */
export function marksProblem(drill: DrillCode, { markers, rim, arc }: Marks): string | undefined {
  const needs = DRILLS[drill].marks;
  if (needs === 'markers' && markers?.length !== 2) return 'This drill needs two markers.';
  if (needs.startsWith('rim') && rim?.length !== 2) return 'This drill needs the rim’s two ends.';
  if (arc && (arc.length < ARC_POINTS.min || arc.length > ARC_POINTS.max)) {
    return `The three-point line takes ${ARC_POINTS.min} to ${ARC_POINTS.max} points.`;
  }
  const points = [markers, rim, arc].flatMap((some) => some ?? []);
  if (!points.every(({ x, y }) => isFraction(x) && isFraction(y))) {
    return 'Marks are fractions of the frame, from 0 to 1.';
  }
  return undefined;
}

export function scaleMarks({ markers, rim, arc }: Marks, { width, height }: Size): Marks {
  const scale = ({ x, y }: Point): Point => ({ x: x * width, y: y * height });
  return {
    ...(markers && { markers: [scale(markers[0]), scale(markers[1])] }),
    ...(rim && { rim: [scale(rim[0]), scale(rim[1])] }),
    ...(arc && { arc: arc.map(scale) }),
  };
}

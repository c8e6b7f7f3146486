import type { Point } from '../../contract';
import { nearestInTime } from '../../maths/series';
import type { Watch } from '../../vision/watch';
import type { DrillContext } from '../types';
import type { Lines } from './lines';
import type { RunRules } from './rules';

/** What every close look at a clip starts from. */
export interface RunScene {
  context: DrillContext;
  watch: Watch;
  rules: RunRules;
  lines: Lines;
  /** When the lines were seen. */
  linesSec: number;
}

/** How far inside the picture's nearer side a steadied pixel was at a moment. Negative once the phone has turned from it. */
export function insideM({ context, watch, lines }: RunScene, { x }: Point, timeSec: number): number {
  const filmedX = x + (nearestInTime(watch.log.frames, timeSec)?.correction.shift.x ?? 0);
  return Math.min(filmedX, context.clip.width - filmedX) / lines.course.pixelsPerM;
}

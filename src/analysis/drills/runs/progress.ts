import { lerp } from '../../maths/geometry';
import type { DrillContext } from '../types';

/** A context whose progress fills only part of the whole. */
export const stageOf = (context: DrillContext, from: number, to: number): DrillContext => ({
  ...context,
  onProgress: (fraction) => context.onProgress(lerp(from, to, fraction)),
});

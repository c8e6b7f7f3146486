import type { AnalysisRequest, Measurement } from './contract';
import { DRILL_ANALYSES } from './drills';
import type { DrillContext } from './drills/types';
import { marksProblem, scaleMarks } from './marks';
import { usualGapSec } from './maths/series';
import { Refusal } from './refusal';

export type Workbench = Pick<DrillContext, 'clip' | 'loadModel' | 'onProgress'>;

/** Encoders round a side to a multiple of 16, which changes the shape by less than this. */
const SAME_SHAPE = 0.02;

/** Throws a `Refusal` when there is nothing to measure. */
export async function measureClip(request: AnalysisRequest, workbench: Workbench): Promise<Measurement> {
  const { drill, marks, previewAspect } = request;
  const { clip } = workbench;
  const problem = marksProblem(drill, marks);
  if (problem) throw new Refusal('bad_marks', problem);
  if (previewAspect && Math.abs(clip.width / clip.height / previewAspect - 1) > SAME_SHAPE) {
    throw new Refusal('phone_turned', 'The phone was turned after the marks were placed. Place them again.');
  }
  const analyse = DRILL_ANALYSES[drill];
  const context = { ...workbench, marks: scaleMarks(marks, clip) };
  const { details, ...measurement } = await analyse(context);
  const inFractions = { width: 1 / clip.width, height: 1 / clip.height };
  return {
    ...measurement,
    details: {
      ...details,
      ...(details.foundMarks && { foundMarks: scaleMarks(details.foundMarks, inFractions) }),
      frameSec: usualGapSec(clip.times),
    },
  };
}

import type { AnalysisRequest, OpenAnalyser } from '@/analysis/contract';
import { TaskRunner } from './taskRunner';

export const openAnalyser: OpenAnalyser = (expectedDrill, until) => {
  const runner = new TaskRunner(expectedDrill, until);
  return ({ drill, marks, previewAspect, ...job }) =>
    runner.run<AnalysisRequest>({ drill, marks, previewAspect }, job);
};

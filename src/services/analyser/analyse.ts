import type { Analyser, AnalysisRequest } from '@/analysis/contract';
import { runTask } from './runTask';

export const analyse: Analyser = ({ drill, marks, previewAspect, ...job }) =>
  runTask<AnalysisRequest>({ drill, marks, previewAspect }, job);

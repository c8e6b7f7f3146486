import type { DrillCode } from '@/lib/drills';
import type { Marks, Measurement } from '../contract';
import type { Clip } from '../frames/types';
import type { ModelLoader } from '../models/types';

export interface DrillContext {
  clip: Clip;
  /** Checked for this drill, and in upright pixels. */
  marks: Marks;
  loadModel: ModelLoader;
  /** From 0 to 1, in step with the time spent. Call it on every frame: hosts take silence for a hang. */
  onProgress: (fraction: number) => void;
}

/** Throws a `Refusal` when the clip holds no measurable drill. */
export type Drill<Code extends DrillCode> = (context: DrillContext) => Promise<Measurement<Code>>;

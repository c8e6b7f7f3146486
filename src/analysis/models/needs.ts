import type { TaskKind } from '../protocol';
import type { ModelKey } from './types';

/** The models that are compiled before the clip arrives, in order of first use. Any other is compiled when called. */
export const MODELS_FOR: Record<TaskKind, readonly ModelKey[]> = {
  vertical_jump: ['objectDetector', 'poseFull'],
  dash_10m: ['poseFull'],
  shuttle_5105: ['poseFull'],
  free_throws: [],
  shootaround: ['objectDetector'],
  freestyle_dribble: ['objectDetector', 'poseLite'],
  juggles: ['objectDetector', 'poseLite'],
  decode: [],
  pose: ['poseFull'],
};

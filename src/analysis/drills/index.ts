import type { DrillCode } from '@/constants/drills';
import { freeThrows, shootaround } from './shots';
import type { Drill } from './types';

export const DRILL_ANALYSES: { [Code in DrillCode]?: Drill<Code> } = {
  free_throws: freeThrows,
  shootaround,
};

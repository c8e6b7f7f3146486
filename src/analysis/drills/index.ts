import type { DrillCode } from '@/constants/drills';
import type { Drill } from './types';

export const DRILL_ANALYSES: { [Code in DrillCode]?: Drill<Code> } = {};

import type { DrillCode } from '@/lib/drills';
import { freestyleDribble, juggles } from './counts';
import { freeThrows, shootaround } from './shots';
import { timeDash, timeShuttle } from './runs';
import { measureJump } from './jump';
import type { Drill } from './types';

export const DRILL_ANALYSES: { [Code in DrillCode]: Drill<Code> } = {
  vertical_jump: measureJump,
  dash_10m: timeDash,
  shuttle_5105: timeShuttle,
  free_throws: freeThrows,
  shootaround,
  freestyle_dribble: freestyleDribble,
  juggles,
};

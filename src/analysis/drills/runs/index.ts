import { measured } from '../../evidence';
import type { Drill } from '../types';
import { DASH, SHUTTLE } from './rules';
import { timeRun } from './timeRun';

export const timeDash: Drill<'dash_10m'> = async (context) => {
  const { timeSec, startSec, finishSec, evidence } = await timeRun(context, DASH);
  return measured<'dash_10m'>(timeSec, { startSec, finishSec, highlightSec: finishSec }, evidence);
};

export const timeShuttle: Drill<'shuttle_5105'> = async (context) => {
  const { timeSec, evidence, ...moments } = await timeRun(context, SHUTTLE);
  return measured<'shuttle_5105'>(timeSec, { ...moments, highlightSec: moments.finishSec }, evidence);
};

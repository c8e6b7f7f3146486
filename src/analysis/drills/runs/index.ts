import type { Dash, DrillFindings, Measurement } from '../../contract';
import { measured } from '../../evidence';
import { roundTo } from '../../maths/geometry';
import type { Drill } from '../types';
import { ALL_CLEAR } from './confidence';
import { DASH, SHUTTLE } from './rules';
import type { TimedRun } from './timeAttempt';
import { type TimedRuns, timeRuns } from './timeRuns';

function measurementOf<Code extends 'dash_10m' | 'shuttle_5105'>(
  { best, runs, foundMarks }: TimedRuns,
  momentsOf: (run: TimedRun) => DrillFindings[Code],
): Measurement<Code> {
  const { timeSec, margin, finishSec, evidence } = best;
  const findings = {
    ...momentsOf(best),
    margin,
    runs: runs.map(momentsOf),
    highlightSec: finishSec,
    foundMarks,
  };
  return measured<Code>(roundTo(timeSec, 2), findings, [ALL_CLEAR, ...evidence]);
}

const endsOf = ({ startSec, finishSec }: Dash): Dash => ({ startSec, finishSec });

export const timeDash: Drill<'dash_10m'> = async (context) =>
  measurementOf<'dash_10m'>(await timeRuns(context, DASH), endsOf);

export const timeShuttle: Drill<'shuttle_5105'> = async (context) =>
  measurementOf<'shuttle_5105'>(await timeRuns(context, SHUTTLE), (run) => ({
    ...endsOf(run),
    turnsSec: run.turnsSec,
  }));

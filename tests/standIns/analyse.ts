import type { Analyser, DrillFindings, OpenAnalyser, Outcome } from '@/analysis/contract';
import { measured } from '@/analysis/evidence';
import type { DrillCode } from '@/lib/drills';
import { openAnalyser as openRealAnalyser } from '@/services/analyser/analyse';
import { jumpHeightIn } from '@/lib/jumpHeight';
import { shootingPercent } from '@/lib/shootingPercent';
import { standInSetting } from './settings';

/** `setStandIn(page, 'analyser', ...)` takes 'real', or this. With no setting, a drill gets its fixed value. */
export interface FixedAnalysis {
  outcome?: Outcome;
  /** Stays half done until it is cancelled, or until the setting changes. */
  hold?: boolean;
}

const FLIGHT_SEC = 0.5;
const STEP_MS = 100;
const seconds = (count: number) => Array.from({ length: count }, (_, i) => i + 1);
const SHOTS = seconds(10).map((atSec) => ({ atSec, made: atSec > 3, three: atSec >= 2 && atSec <= 5 }));

const FIXED: { [Code in DrillCode]: [value: number, findings: DrillFindings[Code]] } = {
  vertical_jump: [jumpHeightIn(FLIGHT_SEC), { jumps: [{ takeoffSec: 0.5, landingSec: 0.5 + FLIGHT_SEC }] }],
  dash_10m: [2.15, { startSec: 0.5, finishSec: 2.65 }],
  shuttle_5105: [5.2, { startSec: 0.5, turnsSec: [1.9, 4.3], finishSec: 5.7 }],
  free_throws: [shootingPercent(7, 10), { makes: 7, attempts: 10, unclear: 0, shots: SHOTS }],
  shootaround: [
    shootingPercent(7, 10),
    { makes: 7, misses: 3, threeMakes: 2, threeAttempts: 4, unclear: 0, shots: SHOTS },
  ],
  freestyle_dribble: [42, { eventsSec: seconds(42) }],
  juggles: [
    12,
    { eventsSec: seconds(12), groundSec: [13], streaks: [{ touches: 12, startSec: 1, endSec: 12 }] },
  ],
};

export function fixedOutcome(drill: DrillCode): Outcome {
  const [value, findings] = FIXED[drill];
  return measured(value, { ...findings, highlightSec: 0.5 }, [
    { confidence: 'high', finding: 'A clear view.' },
  ]);
}

const setting = () => standInSetting<FixedAnalysis | 'real'>('analyser') ?? {};

const analyseFixed: Analyser = async (job) => {
  const fixed = () => setting() as FixedAnalysis;
  job.onProgress(0.5);
  do {
    await new Promise((resolve) => setTimeout(resolve, STEP_MS));
    job.signal.throwIfAborted();
  } while (fixed().hold);
  return fixed().outcome ?? fixedOutcome(job.drill);
};

export const openAnalyser: OpenAnalyser = (drill, until) =>
  setting() === 'real' ? openRealAnalyser(drill, until) : analyseFixed;

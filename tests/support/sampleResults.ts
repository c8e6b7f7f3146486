import type { Confidence, DrillDetails, DrillFindings } from '@/analysis/contract';
import type { DrillCode } from '@/lib/drills';

const times = (count: number, step: number) => Array.from({ length: count }, (_, index) => 4 + index * step);
const SHOTS = times(10, 9).map((atSec, index) => ({
  atSec,
  made: index % 3 !== 1,
  three: index < 5 && index > 0,
}));

const SAMPLES: { [Code in DrillCode]: { value: number; findings: DrillFindings[Code] } } = {
  vertical_jump: {
    value: 17.4,
    findings: {
      jumps: [
        { takeoffSec: 3.2, landingSec: 3.75 },
        { takeoffSec: 7.1, landingSec: 7.7 },
      ],
    },
  },
  dash_10m: { value: 2.04, findings: { startSec: 3.1, finishSec: 5.14 } },
  shuttle_5105: { value: 5.12, findings: { startSec: 2, turnsSec: [3.4, 5.75], finishSec: 7.12 } },
  free_throws: {
    value: 70,
    findings: {
      makes: 7,
      attempts: 10,
      unclear: 0,
      shots: SHOTS.map(({ atSec, made }) => ({ atSec, made })),
    },
  },
  shootaround: {
    value: 70,
    findings: { makes: 7, misses: 3, threeMakes: 2, threeAttempts: 4, unclear: 1, shots: SHOTS },
  },
  freestyle_dribble: { value: 148, findings: { eventsSec: times(148, 0.5) } },
  juggles: {
    value: 23,
    findings: {
      eventsSec: times(31, 0.6),
      groundSec: [9],
      streaks: [
        { touches: 8, startSec: 4, endSec: 8.2 },
        { touches: 23, startSec: 12, endSec: 25 },
      ],
    },
  },
};

const DAY_MS = 86_400_000;

export interface SampleResult {
  drillCode: DrillCode;
  value: number;
  recordedAt: Date;
  confidence: Confidence;
  details: DrillDetails;
}

/** A saved result of a drill, less its id and user. */
export function sampleResult(
  drillCode: DrillCode,
  daysAgo = 0,
  value = SAMPLES[drillCode].value,
): SampleResult {
  const weakest = { finding: 'The picture was dark.', advice: 'Film in brighter light.' };
  return {
    drillCode,
    value,
    recordedAt: new Date(Date.UTC(2026, 5, 30, 12) - daysAgo * DAY_MS),
    confidence: 'medium',
    details: { ...SAMPLES[drillCode].findings, weakest, highlightSec: 4 },
  };
}

/** One result a day, oldest first. */
export function sampleHistory(drill: DrillCode, values: number[]): SampleResult[] {
  return values.map((value, index) => sampleResult(drill, values.length - 1 - index, value));
}

import type { Confidence } from '../../contract';
import type { Evidence } from '../../evidence';

/** What a timed run's confidence rests on. Each is zero at best. */
export interface Doubts {
  /** How far the athlete's height, by the markers' scale, lies outside the human range, as a share. */
  scale: number;
  eliteBySec: number;
  cameraShiftM: number;
  offMarkM: number;
  turnGapM: number;
  startSec: number;
  finishSec: number;
  /** How far to the side of the cones the athlete finished, where that shifts the crossing. */
  offLineM: number;
}

interface Check {
  medium: number;
  low: number;
  finding: string;
  advice: string;
}

/** Medium is where the time could be off by about 0.03 s, and low by about 0.08 s. */
const CHECKS: Record<keyof Doubts, Check> = {
  scale: {
    medium: 0,
    low: 0.1,
    finding: 'Next to your height, the gap between the markers looks wrong.',
    advice: 'Measure between the cones again, and run close beside them.',
  },
  eliteBySec: {
    medium: 0,
    low: 0,
    finding: 'That time would be world class.',
    advice: 'Measure between the cones again.',
  },
  cameraShiftM: {
    medium: 0.05,
    low: 0.12,
    finding: 'The phone moved a little.',
    advice: 'Prop it on something solid. Do not hold it.',
  },
  offMarkM: {
    medium: 0.3,
    low: 0.5,
    finding: 'You seemed to start away from the line.',
    advice: 'Set up right at the line.',
  },
  turnGapM: {
    medium: 0.9,
    low: 1.1,
    finding: 'One turn may have been short of its line.',
    advice: 'Touch each line before you turn.',
  },
  startSec: {
    medium: 0.04,
    low: 0.1,
    finding: 'Your first movement was hard to pin down.',
    advice: 'Hold still for a second, then go in one sharp push.',
  },
  finishSec: {
    medium: 0.02,
    low: 0.05,
    finding: 'You were hard to see at the finish.',
    advice: 'Leave room in the picture past the finish, and keep other people clear of it.',
  },
  offLineM: {
    medium: 0.9,
    low: 1.6,
    finding: 'You seemed to finish well to the side of the cone.',
    advice: 'Run close beside the cones, and put each marker at the foot of its cone.',
  },
};

const ALL_CLEAR: Evidence = {
  confidence: 'high',
  finding: 'Your start and your finish were both seen clearly.',
};

export function evidenceFrom(doubts: Doubts): [Evidence, ...Evidence[]] {
  const pieces = (Object.keys(CHECKS) as (keyof Doubts)[]).map((key) => {
    const { medium, low, finding, advice } = CHECKS[key];
    const confidence: Confidence = doubts[key] > low ? 'low' : doubts[key] > medium ? 'medium' : 'high';
    return { confidence, finding, advice };
  });
  return [ALL_CLEAR, ...pieces];
}

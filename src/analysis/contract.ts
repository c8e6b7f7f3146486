import type { DrillCode } from '@/constants/drills';

/** In marks, fractions (0 to 1) of the upright frame. Inside the analysis, upright pixels. */
export interface Point {
  x: number;
  y: number;
}

export interface Marks {
  /** Dash: start and finish. Shuttle: the two outer cones. */
  markers?: [Point, Point];
  /** The rim's two ends. */
  rim?: [Point, Point];
  /** 3 to 7 points along the three-point line; absent when the court has none. */
  arc?: Point[];
}

export type Confidence = 'low' | 'medium' | 'high';

/** The piece of evidence that set the confidence, in words for the athlete. */
export interface WeakestEvidence {
  finding: string;
  /** How to improve it. Absent when there is nothing to improve. */
  advice?: string;
}

export interface Shot {
  atSec: number;
  made: boolean;
}

/** What each drill found. Times are seconds on the clip's own timestamps. */
export interface DrillFindings {
  vertical_jump: { jumps: { takeoffSec: number; landingSec: number }[] };
  dash_10m: { startSec: number; finishSec: number };
  shuttle_5105: { startSec: number; turnsSec: number[]; finishSec: number };
  free_throws: { makes: number; attempts: number; unclear: number; shots: Shot[] };
  shootaround: {
    makes: number;
    misses: number;
    threeMakes: number;
    threeAttempts: number;
    unclear: number;
    shots: (Shot & { three: boolean })[];
  };
  freestyle_dribble: { eventsSec: number[] };
  juggles: {
    eventsSec: number[];
    groundSec: number[];
    streaks: { touches: number; startSec: number; endSec: number }[];
  };
}

export type DrillDetails<Code extends DrillCode = DrillCode> = DrillFindings[Code] & {
  weakest: WeakestEvidence;
  /** The moment that best shows the attempt, for its still. */
  highlightSec: number;
};

export interface Measurement<Code extends DrillCode = DrillCode> {
  status: 'ready';
  value: number;
  confidence: Confidence;
  details: DrillDetails<Code>;
}

export interface Failure {
  status: 'failed';
  code: string;
  /** Names the cause, in words for the athlete. */
  reason: string;
}

export type Outcome<Code extends DrillCode = DrillCode> = Measurement<Code> | Failure;

export interface AnalysisRequest {
  drill: DrillCode;
  marks: Marks;
  /** Width over height of the preview that the marks were placed on. A clip of another shape is refused. */
  previewAspect?: number;
}

export interface AnalysisJob extends AnalysisRequest {
  /** A `file:` URI on phones, a `blob:` URL on web. */
  clipUri: string;
  signal: AbortSignal;
  /** From 0 to 1. It starts again from 0 when a host has to restart the analysis. */
  onProgress: (fraction: number) => void;
}

/** Resolves with an outcome, whatever goes wrong. Rejects only when the signal aborts. */
export type Analyser = (job: AnalysisJob) => Promise<Outcome>;

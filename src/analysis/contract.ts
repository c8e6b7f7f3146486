import type { DrillCode } from '@/lib/drills';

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

// Results are stored with their details. An optional field is one that the first release did not record.

export interface Shot {
  atSec: number;
  made: boolean;
  /** It may have gone the other way. */
  unclear?: boolean;
}

export interface RangedShot extends Shot {
  three: boolean;
  /** The shooter's feet could not be placed, so it counts as a two. */
  rangeUnknown?: boolean;
}

export interface Dash {
  startSec: number;
  finishSec: number;
}

export interface Shuttle extends Dash {
  turnsSec: number[];
}

/** In the value's unit. The truth lies within it at least 9 times in 10. */
interface Margin {
  margin?: number;
}

/** What each drill found. Times are seconds on the clip's own timestamps. */
export interface DrillFindings {
  vertical_jump: Margin & { jumps: { takeoffSec: number; landingSec: number }[] };
  /** The best run, and every run in order. */
  dash_10m: Margin & Dash & { runs?: Dash[] };
  shuttle_5105: Margin & Shuttle & { runs?: Shuttle[] };
  free_throws: { makes: number; attempts: number; unclear: number; shots: Shot[] };
  shootaround: {
    makes: number;
    misses: number;
    threeMakes: number;
    threeAttempts: number;
    /** False when the athlete marked no three-point line. */
    lineMarked?: boolean;
    unclear: number;
    shots: RangedShot[];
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
  /** Where the analysis found the marked things, as fractions of the clip's first frame. */
  foundMarks?: Marks;
  /** The usual time from one frame to the next. */
  frameSec?: number;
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

/**
 * Gets one attempt's analyser ready, before there is a clip. Call that as often as needed, with the attempt's
 * clip and any marks. `until` ends the attempt: it closes the analyser and cancels its work.
 */
export type OpenAnalyser = (drill: DrillCode, until: AbortSignal) => Analyser;

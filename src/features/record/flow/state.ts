import type { AnalysisRequest, Marks, Measurement, Outcome } from '@/analysis/contract';
import type { Allowance } from '@/lib/recordingAllowance';

/** Why an attempt ended before it could be analysed. */
export type Interruption = 'backgrounded' | 'cameraError' | 'diskFull';

/** What holds from one step to the next. `marks` and `previewAspect` are those of the latest Record. */
export interface Setup extends AnalysisRequest {
  /** Absent until free space has been read; null when there is too little. */
  allowance?: Allowance | null;
}

export interface Recording {
  step: 'recording';
  limit: Allowance;
  elapsedSec: number;
  /** Present once the camera has been told to stop. The wait leaves out time for which the app was suspended. */
  stop?: { waitedSec: number; forSpace: boolean };
}

export interface Analysing {
  step: 'analysing';
  progress: number;
  secondsLeft?: number;
  stoppedForSpace: boolean;
}

export interface Reviewing {
  step: 'result';
  measurement: Measurement;
  stoppedForSpace: boolean;
  stillUri?: string;
  keep: boolean;
  save: 'unsaved' | 'saving' | 'failed';
}

export type Stage =
  | { step: 'framing'; interruption?: Interruption }
  | { step: 'countdown'; secondsLeft: number }
  | Recording
  | Analysing
  | Reviewing
  | { step: 'failed'; reason: string }
  | { step: 'closed'; saved: boolean };

export interface RecordState {
  setup: Setup;
  stage: Stage;
}

/** What the athlete, the screen or the phone does. */
export type RecordAction =
  | { type: 'record'; marks: Marks; previewAspect: number }
  | { type: 'keepChanged'; keep: boolean }
  | { type: 'interrupted'; by: Interruption }
  | { type: 'skipCountdown' | 'stop' | 'cancel' | 'retake' | 'save' | 'leave' };

/** What the flow's own work reports. */
export type RecordReport =
  | { type: 'spaceRead'; freeBytes: number | null }
  | { type: 'ticked'; elapsedSec: number }
  | { type: 'recorded'; elapsedSec: number }
  | { type: 'progressed'; progress: number; secondsLeft?: number }
  | { type: 'analysed'; outcome: Outcome }
  | { type: 'stillReady'; uri: string }
  | { type: 'saved' | 'saveFailed' };

export type RecordEvent = RecordAction | RecordReport;

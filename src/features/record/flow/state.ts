import type { AnalysisRequest, Failure, Marks, Measurement, Outcome } from '@/analysis/contract';
import type { Allowance } from '@/lib/recordingAllowance';

/** What stopped a countdown or a recording before the athlete did. */
export type Interruption = 'backgrounded' | 'cameraError' | 'diskFull';

/** What holds from one step to the next. `marks` and `previewAspect` are those of the latest Record. */
export interface Setup extends AnalysisRequest {
  /** Absent until free space has been read; null when there is too little. */
  allowance?: Allowance | null;
}

export interface AtCamera {
  step: 'framing';
  interruption?: Interruption;
  /** After "Save and go again": the countdown starts as soon as the camera has. */
  goingAgain?: true;
}

export interface CountingDown {
  step: 'countdown';
  lengthSec: number;
  secondsLeft: number;
}

export interface Recording {
  step: 'recording';
  limit: Allowance;
  elapsedSec: number;
  /** Present once the camera has been told to stop. The wait leaves out time for which the app was suspended. */
  stop?: { waitedSec: number; by?: Interruption };
}

/** What is known of a finished recording. It passes from step to step for as long as the clip is on screen. */
export interface Take {
  filmedSec: number;
  stoppedBy?: Interruption;
  /** As the athlete placed them for the latest analysis. */
  marks: Marks;
  keep: boolean;
  uri?: string;
  stillUri?: string;
}

export interface Reviewing {
  step: 'result';
  take: Take;
  measurement: Measurement;
  save: 'unsaved' | 'saving' | 'failed';
  /** Where the latest press of Save leads. */
  goAgain?: boolean;
}

export interface Refused {
  step: 'failed';
  take: Take;
  failure: Failure;
  /** What the clip gave before its marks were moved, which Cancel returns to. */
  earlier?: Reviewing;
}

export type Verdict = Reviewing | Refused;

export interface Analysing {
  step: 'analysing';
  take: Take;
  progress: number;
  secondsLeft?: number;
  /** When measuring again: what Cancel returns to. */
  earlier?: Verdict;
}

export interface MovingMarks {
  step: 'marking';
  take: Take;
  earlier: Verdict;
}

export type Stage =
  | AtCamera
  | CountingDown
  | Recording
  | Analysing
  | Verdict
  | MovingMarks
  | { step: 'closed'; saved: boolean };

export interface RecordState {
  setup: Setup;
  stage: Stage;
}

/** What the athlete, the screen or the phone does. */
export type RecordAction =
  | { type: 'record'; marks: Marks; previewAspect: number; countdownSec: number }
  | { type: 'measureAgain'; marks: Marks }
  | { type: 'keepChanged'; keep: boolean }
  | { type: 'save'; goAgain: boolean }
  | { type: 'interrupted'; by: Interruption }
  | { type: 'skipCountdown' | 'stop' | 'cancel' | 'retake' | 'moveMarks' | 'leave' };

/** What the flow's own work reports. */
export type RecordReport =
  | { type: 'spaceRead'; freeBytes: number | null }
  | { type: 'ticked'; elapsedSec: number }
  | { type: 'recorded'; elapsedSec: number }
  | { type: 'recordingLost'; to: Interruption }
  | { type: 'progressed'; progress: number; secondsLeft?: number }
  | { type: 'analysed'; outcome: Outcome }
  | { type: 'filesReady'; files: Pick<Take, 'uri' | 'stillUri'> }
  | { type: 'saved' | 'saveFailed' };

export type RecordEvent = RecordAction | RecordReport;

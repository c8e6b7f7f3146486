import { DRILLS, type DrillCode } from '@/lib/drills';
import { isDiskNearlyFull, recordingAllowance } from '@/lib/recordingAllowance';
import type { Analysing, RecordEvent, Recording, RecordState, Reviewing, Setup, Stage } from './state';

export const COUNTDOWN_SEC = 10;
/** A camera may stop itself this long before our own clock reaches the limit. */
const LIMIT_SLACK_SEC = 1;
/** expo-camera can leave a recording unanswered for ever. Closing a ten-minute file takes far less. */
export const STOP_TIMEOUT_SEC = 20;

const FRAMING: Stage = { step: 'framing' };
const CAMERA_FAILED: Stage = { step: 'framing', interruption: 'cameraError' };

export function initialState(drill: DrillCode): RecordState {
  return { setup: { drill, marks: {} }, stage: FRAMING };
}

/** The steps in which a clip exists. Leaving them, by any event, deletes it unless a saved result names it. */
export function holdsClip({ step }: Stage): boolean {
  return step === 'recording' || step === 'analysing' || step === 'result';
}

function nextSetup({ setup, stage }: RecordState, event: RecordEvent): Setup {
  if (event.type === 'spaceRead' && !holdsClip(stage)) {
    return { ...setup, allowance: recordingAllowance(DRILLS[setup.drill].maxClipSec, event.freeBytes) };
  }
  if (event.type !== 'record' || stage.step !== 'framing') return setup;
  // The clip's shape matters only if marks were placed on the preview.
  const previewAspect = DRILLS[setup.drill].marks === 'none' ? undefined : event.previewAspect;
  return { ...setup, marks: event.marks, previewAspect };
}

function duringFraming(stage: Stage, { allowance }: Setup, event: RecordEvent): Stage {
  if (event.type === 'record' && allowance) return { step: 'countdown', secondsLeft: COUNTDOWN_SEC };
  if (event.type === 'interrupted' && event.by === 'cameraError') return CAMERA_FAILED;
  return event.type === 'retake' ? FRAMING : stage;
}

function duringCountdown(stage: Stage, { allowance }: Setup, event: RecordEvent): Stage {
  if (!allowance || event.type === 'cancel') return FRAMING;
  if (event.type === 'interrupted') return { step: 'framing', interruption: event.by };
  if (event.type === 'ticked' && event.elapsedSec < COUNTDOWN_SEC) {
    return { step: 'countdown', secondsLeft: COUNTDOWN_SEC - event.elapsedSec };
  }
  const begins = event.type === 'ticked' || event.type === 'skipCountdown';
  return begins ? { step: 'recording', limit: allowance, elapsedSec: 0 } : stage;
}

function stopped(stage: Recording, forSpace = false): Recording {
  return stage.stop ? stage : { ...stage, stop: { waitedSec: 0, forSpace } };
}

function duringRecording(stage: Recording, event: RecordEvent): Stage {
  switch (event.type) {
    case 'stop':
      return stopped(stage);
    case 'spaceRead':
      return isDiskNearlyFull(event.freeBytes) ? stopped(stage, true) : stage;
    case 'ticked': {
      if (stage.stop) {
        const stop = { ...stage.stop, waitedSec: stage.stop.waitedSec + 1 };
        return stop.waitedSec > STOP_TIMEOUT_SEC ? CAMERA_FAILED : { ...stage, stop };
      }
      const later = { ...stage, elapsedSec: event.elapsedSec };
      return event.elapsedSec >= stage.limit.maxSec ? stopped(later) : later;
    }
    case 'recorded':
      // A call or a lock can cut a clip short with no error. Half a drill must not become a result.
      if (!stage.stop && event.elapsedSec < stage.limit.maxSec - LIMIT_SLACK_SEC) {
        return CAMERA_FAILED;
      }
      return { step: 'analysing', progress: 0, stoppedForSpace: stage.stop?.forSpace ?? false };
    case 'interrupted':
      return event.by === 'backgrounded' && stage.stop ? stage : { step: 'framing', interruption: event.by };
    default:
      return stage;
  }
}

function duringAnalysis(stage: Analysing, event: RecordEvent): Stage {
  switch (event.type) {
    case 'progressed':
      return { ...stage, progress: event.progress, secondsLeft: event.secondsLeft };
    case 'analysed': {
      const { outcome } = event;
      if (outcome.status === 'failed') return { step: 'failed', reason: outcome.reason };
      const { stoppedForSpace } = stage;
      return { step: 'result', measurement: outcome, stoppedForSpace, keep: false, save: 'unsaved' };
    }
    case 'cancel':
      return FRAMING;
    default:
      return stage;
  }
}

function duringReview(stage: Reviewing, event: RecordEvent): Stage {
  if (event.type === 'stillReady') return { ...stage, stillUri: event.uri };
  if (stage.save === 'saving') {
    if (event.type === 'saved') return { step: 'closed', saved: true };
    return event.type === 'saveFailed' ? { ...stage, save: 'failed' } : stage;
  }
  if (event.type === 'keepChanged') return { ...stage, keep: event.keep };
  if (event.type === 'save') return { ...stage, save: 'saving' };
  return event.type === 'retake' ? FRAMING : stage;
}

function nextStage(stage: Stage, setup: Setup, event: RecordEvent): Stage {
  if (stage.step === 'closed') return stage;
  if (event.type === 'leave') return { step: 'closed', saved: false };
  switch (stage.step) {
    case 'framing':
      return duringFraming(stage, setup, event);
    case 'countdown':
      return duringCountdown(stage, setup, event);
    case 'recording':
      return duringRecording(stage, event);
    case 'analysing':
      return duringAnalysis(stage, event);
    case 'result':
      return duringReview(stage, event);
    case 'failed':
      return event.type === 'retake' ? FRAMING : stage;
  }
}

/** Pure. An event that means nothing in the current step returns the same state. */
export function transition(state: RecordState, event: RecordEvent): RecordState {
  const setup = nextSetup(state, event);
  const stage = nextStage(state.stage, setup, event);
  return setup === state.setup && stage === state.stage ? state : { setup, stage };
}
